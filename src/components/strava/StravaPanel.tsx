/** The Strava screen where there is secure storage: connecting, or syncing and disconnecting. */
import { useStrava } from '../../hooks/mutations/useStrava';
import { useToday } from '../../hooks/ui/useToday';
import type { StravaLink } from '../../services/database/stravaLink';
import type { StravaDependencies } from '../../services/dependencies';
import Button from '../common/Button';
import ConfirmButton from '../common/ConfirmButton';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import ConnectForm from './ConnectForm';
import { lastSyncWords } from './lastSyncWords';

interface StravaPanelProps {
    parts: StravaDependencies;
    link: StravaLink | null;
    hasHistory: boolean;
}

export default function StravaPanel({ parts, link, hasHistory }: StravaPanelProps) {
    const today = useToday();
    const { report, connect, sync, disconnect, removeWorkouts } = useStrava(parts);
    const footer = Boolean(link ?? report.result ?? report.problem) && (
        <>
            {report.result !== undefined && (
                <Notice icon="check-circle-outline" ink="accent" title={report.result} />
            )}
            {report.problem !== undefined && (
                <Notice icon="alert-circle-outline" ink="danger" title={report.problem} />
            )}
            {link && <Button label="Sync now" icon="sync" onPress={sync} />}
        </>
    );
    return (
        <Screen title="Strava" footer={footer}>
            {link ? (
                <>
                    <ListRow icon="link-variant" label="Connected" detail={lastSyncWords(link, today)} />
                    <Notice
                        icon="information-outline"
                        ink="accent"
                        title="What a sync brings"
                        text="Your pool swims, with their laps and rests. Strava has no strokes or length times, so for SWOLF and records, import the watch’s own file instead."
                    />
                    <ConfirmButton
                        label="Disconnect"
                        consequence="Your tokens and client secret are deleted from this phone. Your workouts are kept, and you can remove them next."
                        confirmLabel="Yes, disconnect"
                        onConfirm={disconnect}
                    />
                </>
            ) : (
                <>
                    {hasHistory && (
                        <Notice
                            icon="sync-off"
                            ink="accent"
                            title="Workouts from Strava"
                            text="Strava’s terms ask that you remove them once you have disconnected."
                        >
                            <ConfirmButton
                                label="Remove Strava workouts"
                                consequence="Every swim that was synced is deleted from this phone, with any edits that you made to it. They stay on Strava."
                                confirmLabel="Yes, remove them"
                                onConfirm={removeWorkouts}
                            />
                        </Notice>
                    )}
                    <ConnectForm onConnect={connect} />
                </>
            )}
        </Screen>
    );
}
