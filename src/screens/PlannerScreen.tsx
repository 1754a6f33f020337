/** The planner, opened empty or around a briefing's next step. */
import Loaded from '../components/common/Loaded';
import Planner, { PLANNER_TITLE } from '../components/planner/Planner';
import { usePlannerStart } from '../hooks/queries/usePlan';
import type { RouteProps } from '../navigation/routes';

export default function PlannerScreen({ route }: RouteProps<'Planner'>) {
    return (
        <Loaded query={usePlannerStart()} screenTitle={PLANNER_TITLE}>
            {(start) => <Planner start={start} focusSet={route.params?.focusSet} />}
        </Loaded>
    );
}
