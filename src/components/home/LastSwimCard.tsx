/** The last session: its score, its briefing's headline, and any records that it broke. */
import { briefingOf } from '../../analysis/briefing/briefingOf';
import { isBroken } from '../../analysis/history/records';
import { distanceOf } from '../../analysis/metrics/totals';
import { KIND_NAMES } from '../../analysis/session/notation';
import { STROKE_WORDS } from '../../data/labels';
import { useProfile } from '../../hooks/queries/useProfile';
import { useDay } from '../../hooks/ui/useDay';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { Effort } from '../../models/record';
import type { WorkoutDetail } from '../../models/views';
import { dayOfSwim, formatRecentDay } from '../../utils/days';
import { formatClock, formatDistance, formatEffort, formatNumber } from '../../utils/format';
import { listed } from '../../utils/words';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Icon from '../common/Icon';
import Row from '../common/Row';
import ScoreRing from '../common/ScoreRing';
import Stack from '../common/Stack';

const MOST_RECORDS_NAMED = 3;
const eventOf = ({ distance, stroke }: Effort) => `${formatNumber(distance)} ${STROKE_WORDS[stroke].word}`;

function recordWords(records: readonly Effort[]): string {
    if (records.length > MOST_RECORDS_NAMED) return `${records.length} new records`;
    const [first, second] = records;
    return first && !second
        ? `New ${eventOf(first)} record, ${formatEffort(first)}`
        : `New records at ${listed(records.map(eventOf))}`;
}

export default function LastSwimCard({ workout, analysis }: WorkoutDetail) {
    const routes = useRoutes();
    const day = formatRecentDay(dayOfSwim(workout), useDay());
    const { headline } = briefingOf(workout, analysis, useProfile().unit);
    const { kind } = analysis.session;
    const records = analysis.records.filter(isBroken);
    const figures = [
        formatDistance(distanceOf(workout), workout.pool.unit),
        kind ? `${KIND_NAMES[kind]} day` : formatClock(workout.durationSec),
    ];
    return (
        <Card look="hero" onPress={() => routes.navigate('Workout', { id: workout.id })}>
            <Heading title={`Last swim · ${day}`}>
                <Icon name="chevron-right" />
            </Heading>
            <Row gap="lg">
                <ScoreRing score={analysis.score.total} size={84} />
                <Stack grow gap="xs">
                    <AppText variant="heading">{headline}</AppText>
                    <AppText variant="caption" ink="secondary">
                        {figures.join(' · ')}
                    </AppText>
                </Stack>
            </Row>
            {records.length > 0 && (
                <Row>
                    <Icon name="trophy" size={18} ink="gold" />
                    <AppText variant="label" ink="gold">
                        {recordWords(records)}
                    </AppText>
                </Row>
            )}
        </Card>
    );
}
