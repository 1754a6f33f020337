/** The way to connect, and to clear away what an earlier connection left. */
import type { StravaActions } from '../../hooks/mutations/useStrava';
import { useKeptClientId, useStravaWorkoutCount } from '../../hooks/queries/useStravaStatus';
import type { KeyValueStore } from '../../services/dependencies';
import { formatCount } from '../../utils/format';
import Button from '../common/Button';
import ConfirmButton from '../common/ConfirmButton';
import Loaded from '../common/Loaded';
import Notice from '../common/Notice';
import ConnectForm from './ConnectForm';

export default function NotConnected({ secrets, strava }: { secrets: KeyValueStore; strava: StravaActions }) {
    const workoutCount = useStravaWorkoutCount();
    const keptClientId = useKeptClientId(secrets);
    const workouts = workoutCount > 0 && (
        <Notice
            icon="sync-off"
            ink="accent"
            title={`${formatCount(workoutCount, 'workout')} from Strava`}
            text="Strava’s terms ask that you remove them once you have disconnected."
        >
            <ConfirmButton
                label="Remove Strava workouts"
                consequence="Every swim that was synced is deleted from this phone, with any edits that you made to it. They stay on Strava."
                confirmLabel="Yes, remove them"
                onConfirm={strava.removeWorkouts}
            />
        </Notice>
    );
    return (
        <Loaded query={keptClientId}>
            {(clientId) => (
                <>
                    {clientId !== null && (
                        <Notice
                            icon="link-variant-off"
                            title="Disconnected"
                            text={`Your client ID (${clientId}) and secret are still on this phone, so you only need to sign in again.`}
                        >
                            <Button label="Connect again" onPress={() => strava.connect()} />
                            <ConfirmButton
                                label="Forget my ID and secret"
                                consequence="They are deleted from this phone, and you can enter others."
                                confirmLabel="Yes, forget them"
                                onConfirm={strava.disconnect}
                            />
                        </Notice>
                    )}
                    {workouts}
                    {clientId === null && <ConnectForm onConnect={strava.connect} />}
                </>
            )}
        </Loaded>
    );
}
