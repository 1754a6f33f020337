/** The next workout, to be read through goggles. */
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Loaded from '../components/common/Loaded';
import Screen from '../components/common/Screen';
import Poolside from '../components/planner/Poolside';
import { usePlanState } from '../hooks/queries/usePlan';
import { useRoutes } from '../hooks/ui/useRoutes';

const TITLE = 'Next workout';

export default function PoolsideScreen() {
    const routes = useRoutes();
    return (
        <Loaded query={usePlanState()} screenTitle={TITLE}>
            {(state) =>
                state && !state.doneBy ? (
                    <Poolside plan={state.plan} />
                ) : (
                    <Screen title={TITLE}>
                        <EmptyState
                            icon="clipboard-text-outline"
                            title="Nothing planned"
                            text="Plan a workout, and follow it here at the pool."
                        >
                            <Button label="Plan a workout" onPress={() => routes.replace('Planner')} />
                        </EmptyState>
                    </Screen>
                )
            }
        </Loaded>
    );
}
