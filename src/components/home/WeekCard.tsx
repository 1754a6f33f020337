/** The week so far: its total, the goal's progress where there is one, and each day. */
import type { GoalProgress } from '../../analysis/progress/goals';
import type { SwimWeek } from '../../analysis/progress/week';
import { useProfile } from '../../hooks/queries/useProfile';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { formatGoal, formatMinutes, formatNumber } from '../../utils/format';
import { fromMetres } from '../../utils/units';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Icon from '../common/Icon';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import DayBars from './DayBars';

function Goal({ goal, done, share, percent, isReached }: GoalProgress) {
    const { unit } = useProfile();
    const routes = useRoutes();
    const value = goal.type === 'time' ? formatMinutes(done) : formatNumber(fromMetres(done, unit));
    const target = formatGoal(goal, unit);
    return (
        <Tap
            aria-label={`Weekly goal: ${value} of ${target}, ${percent}%`}
            onPress={() => routes.navigate('Goal')}
        >
            <Stack gap="sm">
                <Row spread wrap>
                    <Figure large value={value} unit={`/\u00A0${target}`} />
                    <Row gap="xs">
                        {isReached && <Icon name="check-circle" ink="accent" />}
                        <AppText variant="title" ink="accent">{`${percent}%`}</AppText>
                    </Row>
                </Row>
                <ProgressBar label="Weekly goal" share={share} animated />
            </Stack>
        </Tap>
    );
}

export default function WeekCard({ days, totals, progress }: SwimWeek) {
    const { unit } = useProfile();
    return (
        <Card>
            {progress ? (
                <Goal {...progress} />
            ) : (
                <Figure large value={formatNumber(fromMetres(totals.metres, unit))} unit={unit} />
            )}
            <DayBars days={days} />
        </Card>
    );
}
