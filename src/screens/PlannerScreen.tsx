/** The planner, opened empty or around a briefing's next step. */
import Loaded from '../components/common/Loaded';
import Planner, { PLANNER_TITLE } from '../components/planner/Planner';
import { useCurrentPaces } from '../hooks/useCurrentPaces';
import type { RouteProps } from '../navigation/routes';

export default function PlannerScreen({ route }: RouteProps<'Planner'>) {
    return (
        <Loaded query={useCurrentPaces()} screenTitle={PLANNER_TITLE}>
            {({ paces, usualMetres }) => (
                <Planner heart={route.params?.heart} paces={paces} usualMetres={usualMetres} />
            )}
        </Loaded>
    );
}
