/** The Strava screen where there is secure storage: connecting, or syncing and disconnecting. */
import { useState } from 'react';
import { useStrava } from '../../hooks/useStrava';
import { useToday } from '../../hooks/useToday';
import type { StravaParts } from '../../services/appParts';
import type { StravaLink } from '../../services/database/stravaLink';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import Sheet from '../common/Sheet';
import ConnectForm from './ConnectForm';
import { lastSyncWords } from './lastSyncWords';

interface StravaPanelProps {
    parts: StravaParts;
    link: StravaLink | null;
    hasHistory: boolean;
}

export default function StravaPanel({ parts, link, hasHistory }: StravaPanelProps) {
    const today = useToday();
    const { report, connect, sync, disconnect, removeWorkouts } = useStrava(parts);
    const [isConfirming, setConfirming] = useState(false);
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
                    <Button
                        compact
                        look="dangerLink"
                        label="Disconnect"
                        onPress={() => setConfirming(true)}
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
                            <Button
                                compact
                                look="secondary"
                                label="Remove Strava workouts"
                                onPress={removeWorkouts}
                            />
                        </Notice>
                    )}
                    <ConnectForm onConnect={connect} />
                </>
            )}
            {isConfirming && (
                <Sheet title="Disconnect from Strava?" onClose={() => setConfirming(false)}>
                    <AppText ink="secondary">
                        Your tokens and client secret are deleted from this phone. Your workouts are kept, and
                        you can remove them next.
                    </AppText>
                    <Button
                        look="danger"
                        label="Yes, disconnect"
                        onPress={() => {
                            setConfirming(false);
                            return disconnect();
                        }}
                    />
                </Sheet>
            )}
        </Screen>
    );
}
