/** Strava: connect, sync and disconnect. */
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Loaded from '../components/common/Loaded';
import Screen from '../components/common/Screen';
import StravaPanel from '../components/strava/StravaPanel';
import { useDependencies } from '../hooks/app/useDependencies';
import { useStravaStatus } from '../hooks/queries/useStravaStatus';
import { useRoutes } from '../hooks/ui/useRoutes';

export default function StravaScreen() {
    const { strava } = useDependencies();
    const routes = useRoutes();
    const status = useStravaStatus();
    if (!strava) {
        return (
            <Screen title="Strava">
                <EmptyState
                    icon="cellphone-lock"
                    title="Strava needs the phone app"
                    text="A browser has no secure place to keep the connection. Files import here just as well."
                >
                    <Button label="Import a file" onPress={() => routes.replace('Import')} />
                </EmptyState>
            </Screen>
        );
    }
    return (
        <Loaded query={status} screenTitle="Strava">
            {(state) => <StravaPanel parts={strava} {...state} />}
        </Loaded>
    );
}
