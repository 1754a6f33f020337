/** The planner, opened empty or around a briefing's next step. */
import Loaded from '../components/common/Loaded';
import Planner, { PLANNER_TITLE } from '../components/planner/Planner';
import { useServices } from '../hooks/app/useServices';
import { useReadOnce } from '../hooks/queries/useRead';
import type { RouteProps } from '../navigation/routes';
import { loadCurrentPaces } from '../services/database/currentPaces';

export default function PlannerScreen({ route }: RouteProps<'Planner'>) {
    const { now } = useServices();
    const query = useReadOnce((sql) => loadCurrentPaces(sql, now()));
    return (
        <Loaded query={query} screenTitle={PLANNER_TITLE}>
            {({ paces, usualMetres }) => (
                <Planner focusSet={route.params?.focusSet} paces={paces} usualMetres={usualMetres} />
            )}
        </Loaded>
    );
}
