/** The Strava screen where there is secure storage: connecting, or syncing and disconnecting. */
import { useStrava } from '../../hooks/mutations/useStrava';
import { useDay } from '../../hooks/ui/useDay';
import type { StravaLink } from '../../models/strava';
import type { StravaDependencies } from '../../services/dependencies';
import Button from '../common/Button';
import ConfirmButton from '../common/ConfirmButton';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';
import Screen from '../common/Screen';
import { lastSyncWords } from './lastSyncWords';
import NotConnected from './NotConnected';
import SyncQuestions from './SyncQuestions';

interface StravaPanelProps {
    parts: StravaDependencies;
    link: StravaLink | null;
}

export default function StravaPanel({ parts, link }: StravaPanelProps) {
    const today = useDay();
    const strava = useStrava(parts);
    const { report, syncing } = strava;
    const footer = Boolean(link ?? report.result ?? report.problem) && (
        <>
            {report.result !== undefined && (
                <Notice icon="check-circle-outline" ink="accent" title={report.result} />
            )}
            {report.problem !== undefined && (
                <Notice icon="alert-circle-outline" ink="danger" title={report.problem} />
            )}
            {syncing && (
                <Notice
                    icon="sync"
                    ink="accent"
                    title="Syncing"
                    text="You can use the rest of the app meanwhile."
                >
                    <ProgressBar label="Syncing with Strava" share={syncing.shareDone} />
                    <Button compact look="secondary" label="Stop" onPress={syncing.stop} />
                </Notice>
            )}
            {link && (
                <Button label="Sync now" icon="sync" disabled={syncing !== null} onPress={strava.sync} />
            )}
        </>
    );
    return (
        <Screen title="Strava" footer={footer}>
            {link ? (
                <>
                    <ListRow icon="link-variant" label="Connected" detail={lastSyncWords(link, today)} />
                    <SyncQuestions questions={report.questions ?? []} onAnswer={strava.answer} />
                    <Notice
                        icon="information-outline"
                        ink="accent"
                        title="What a sync brings"
                        text="Your pool swims, with their laps and rests. Strava has no strokes or length times, so for SWOLF and records, import the watch’s own file instead."
                    />
                    {!syncing && (
                        <ConfirmButton
                            label="Disconnect"
                            consequence="Your tokens and client secret are deleted from this phone. Your workouts are kept, and you can remove them next."
                            confirmLabel="Yes, disconnect"
                            onConfirm={strava.disconnect}
                        />
                    )}
                </>
            ) : (
                <NotConnected secrets={parts.secrets} strava={strava} />
            )}
        </Screen>
    );
}
