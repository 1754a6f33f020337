/** The last session: its score and its briefing's headline. */
import { briefingOf } from '../../analysis/briefing/briefingOf';
import { distanceOf, movingSecOf, pacePer100 } from '../../analysis/metrics/totals';
import { useProfile } from '../../hooks/queries/useProfile';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { WorkoutDetail } from '../../models/views';
import { formatRecentDay } from '../../utils/dates';
import { formatClock, formatDistance } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Icon from '../common/Icon';
import Row from '../common/Row';
import ScoreRing from '../common/ScoreRing';
import Stack from '../common/Stack';

interface LastSwimCardProps extends WorkoutDetail {
    today: number;
}

export default function LastSwimCard({ workout, analysis, today }: LastSwimCardProps) {
    const routes = useRoutes();
    const {
        id,
        startAt,
        pool: { unit },
    } = workout;
    const { headline } = briefingOf(workout, analysis, useProfile().unit);
    const [score, distance, movingSec] = [
        analysis.score.total,
        distanceOf(workout),
        movingSecOf(workout.laps),
    ];
    const figures = [
        formatDistance(distance, unit),
        formatClock(movingSec),
        `${formatClock(pacePer100(movingSec, distance))} /100`,
    ];
    return (
        <Card onPress={() => routes.navigate('Workout', { id })}>
            <Heading title={`Last swim · ${formatRecentDay(startAt, today)}`}>
                <Icon name="chevron-right" />
            </Heading>
            <Row gap="lg">
                <ScoreRing score={score} size={84} />
                <Stack grow gap="xs">
                    <AppText variant="strong">{headline}</AppText>
                    <AppText variant="caption" ink="secondary">
                        {figures.join(' · ')}
                    </AppText>
                </Stack>
            </Row>
        </Card>
    );
}
