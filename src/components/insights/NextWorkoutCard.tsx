/** The saved plan, with the way to log it, or else the way to make one. */
import { STROKE_WORDS } from '../../data/labels';
import { useTask } from '../../hooks/mutations/useTask';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { Plan } from '../../models/plan';
import { planTitle } from '../../planner/words';
import { clearNextPlan } from '../../services/database/plans';
import { formatMinutes, formatPool } from '../../utils/format';
import { capitalised } from '../../utils/words';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmButton from '../common/ConfirmButton';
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

    const remove = () => run('Removing', ({ database }) => database.write(clearNextPlan));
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
            <Row wrap spread>
                <Button compact look="link" label="Plan another" onPress={openPlanner} />
                <ConfirmButton
                    label="Remove plan"
                    consequence="The plan goes, with any times that you have typed for it."
                    confirmLabel="Yes, remove it"
                    onConfirm={remove}
                />
            </Row>
        </Card>
    );
}
