/** The saved plan, with the way to log it, or else the way to make one. */
import { planTitle } from '../../analysis/planner/words';
import { STROKE_WORDS } from '../../data/labels';
import { useRoutes } from '../../hooks/useRoutes';
import { useTask } from '../../hooks/useTask';
import type { Plan } from '../../models/plan';
import { showToast } from '../../hooks/toasts';
import { clearNextPlan, saveNextPlan } from '../../services/database/plans';
import { formatMinutes, formatPool } from '../../utils/format';
import { capitalised } from '../../utils/words';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Heading from '../common/Heading';
import Row from '../common/Row';
import Stack from '../common/Stack';
import PlanSets from '../planner/PlanSets';

export default function NextWorkoutCard({ plan }: { plan: Plan | null }) {
    const routes = useRoutes();
    const run = useTask();
    const openPlanner = () => routes.navigate('Planner');
    if (!plan) {
        return (
            <Card look="hero">
                <Heading title="Next workout" />
                <Stack gap="xs">
                    <AppText variant="heading">Nothing planned yet</AppText>
                    <AppText variant="small" ink="secondary">
                        Pick a goal and a distance, and get a session written for your own paces.
                    </AppText>
                </Stack>
                <Button label="Plan a workout" onPress={openPlanner} />
            </Card>
        );
    }

    const restore = () =>
        run('Restoring', ({ database, now }) => database.write((sql) => saveNextPlan(sql, plan, now())));
    const remove = () =>
        run('Removing', async ({ database }) => {
            await database.write(clearNextPlan);
            showToast('Plan removed', { label: 'Undo', onPress: restore });
        });
    return (
        <Card look="hero">
            <Heading title="Next workout" />
            <Stack>
                <AppText variant="heading">{planTitle(plan)}</AppText>
                <AppText variant="caption" ink="secondary">
                    {`${capitalised(STROKE_WORDS[plan.stroke].name)} · ${formatPool(plan.pool)} pool · about ${formatMinutes(plan.estimatedSec)}`}
                </AppText>
            </Stack>
            <Divider />
            <PlanSets plan={plan} />
            <Button label="Log this workout" onPress={() => routes.navigate('Log', { kind: 'plan' })} />
            <Row wrap>
                <Button grow compact look="link" label="Plan another" onPress={openPlanner} />
                <Button grow compact look="link" label="Remove plan" onPress={remove} />
            </Row>
        </Card>
    );
}
