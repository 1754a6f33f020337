/** The last session: its score and its briefing's headline. */
import { pacePer100 } from '../../analysis/metrics/totals';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { WorkoutLine } from '../../models/views';
import { formatRecentDay } from '../../utils/dates';
import { formatClock, formatDistance } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Icon from '../common/Icon';
import Row from '../common/Row';
import ScoreRing from '../common/ScoreRing';
import Stack from '../common/Stack';

interface LastSwimCardProps {
    swim: WorkoutLine & { headline: string };
    today: number;
}

export default function LastSwimCard({ swim, today }: LastSwimCardProps) {
    const routes = useRoutes();
    const { id, startAt, score, headline, distance, unit, movingSec } = swim;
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
