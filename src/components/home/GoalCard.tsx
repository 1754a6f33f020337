/** Progress towards the weekly goal, or the offer to set one. */
import { goalProgress } from '../../analysis/progress/goals';
import { useProfile } from '../../hooks/queries/useProfile';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { WeeklyGoal } from '../../models/profile';
import type { WorkoutLine } from '../../models/views';
import { formatGoal, formatMinutes, formatNumber } from '../../utils/format';
import { fromMetres } from '../../utils/units';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Heading from '../common/Heading';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

interface GoalCardProps {
    goal: WeeklyGoal | null;
    swims: readonly WorkoutLine[];
}

export default function GoalCard({ goal, swims }: GoalCardProps) {
    const { unit } = useProfile();
    const routes = useRoutes();
    const open = () => routes.navigate('Goal');
    if (!goal) {
        return (
            <ListRow
                icon="target"
                label="Set a weekly goal"
                detail="A distance or a time to reach by Sunday"
                onPress={open}
            />
        );
    }

    const { done, share, percent } = goalProgress(goal, swims);
    const left = goal.target - done;
    const toGo = formatGoal(
        { ...goal, target: goal.type === 'time' ? Math.max(60, left) : Math.max(1, left) },
        unit,
    );
    return (
        <Card onPress={open}>
            <Heading title="Weekly goal">
                <Icon name="chevron-right" />
            </Heading>
            <Row spread wrap>
                <Figure
                    value={goal.type === 'time' ? formatMinutes(done) : formatNumber(fromMetres(done, unit))}
                    unit={`/ ${formatGoal(goal, unit)}`}
                />
                <AppText variant="title" ink="accent">{`${percent}%`}</AppText>
            </Row>
            <ProgressBar label="Weekly goal" share={share} animated />
            <AppText variant="caption" ink="secondary">
                {share < 1 ? `${toGo} to go by Sunday` : 'Goal reached for this week'}
            </AppText>
        </Card>
    );
}
