/** The next workout in two lines, for Home. It opens the poolside view. */
import { PLAN_GOAL_NAMES } from '../../data/labels';
import { usePlanState } from '../../hooks/queries/usePlan';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { totalDistance } from '../../planner/blocks';
import { stageOf } from '../../planner/poolside';
import { durationOf } from '../../planner/targets';
import { mainSetTitle, progressWords } from '../../planner/words';
import { formatDistance, formatMinutes } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Icon from '../common/Icon';
import Stack from '../common/Stack';

const TITLES = { planned: 'Next workout', 'under-way': 'Workout under way', over: 'Ready to log' };

export default function NextWorkoutTile() {
    const routes = useRoutes();
    const state = usePlanState().data;
    if (!state || state.doneBy) return null;

    const { plan } = state;
    const stage = stageOf(plan);
    const figures =
        stage !== 'planned'
            ? [`${progressWords(plan)} ${plan.pool.unit} done`]
            : [
                  formatDistance(totalDistance(plan.blocks), plan.pool.unit),
                  formatMinutes(durationOf(plan.blocks).totalSec),
              ];
    return (
        <Card onPress={() => routes.navigate('Poolside')}>
            <Heading title={TITLES[stage]}>
                <Icon name="chevron-right" />
            </Heading>
            <Stack>
                <AppText variant="strong">{mainSetTitle(plan)}</AppText>
                <AppText variant="small" ink="secondary">
                    {[PLAN_GOAL_NAMES[plan.goal], ...figures].join(' · ')}
                </AppText>
            </Stack>
        </Card>
    );
}
