/** Everything that changes the saved plan. */
import type { Plan, PoolsidePlace } from '../../models/plan';
import { clearNextPlan, repeatPlan, saveNextPlan, savePlace } from '../../services/database/plans';
import { buzz } from '../../services/device/haptics';
import { useRoutes } from '../ui/useRoutes';
import { useTask } from './useTask';

export function usePlanActions() {
    const routes = useRoutes();
    const run = useTask();
    return {
        save: (plan: Plan) =>
            run('Saving', async ({ database, now }) => {
                await database.write((sql) => saveNextPlan(sql, plan, now()));
                buzz('save');
                routes.popTo('Tabs', { screen: 'Insights' });
            }),
        remove: () => run('Removing', ({ database }) => database.write(clearNextPlan)),
        repeat: () => run('Saving', ({ database, now }) => database.write((sql) => repeatPlan(sql, now()))),
        moveTo: (place: PoolsidePlace) =>
            run('Saving', ({ database }) => database.write((sql) => savePlace(sql, place))),
    };
}
