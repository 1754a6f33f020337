/** How far and how fast a swim went in each stroke. */
import { strokeTotalsOf } from '../../analysis/metrics/strokeTotals';
import { pacePer100 } from '../../analysis/metrics/totals';
import { STROKE_WORDS } from '../../data/labels';
import type { CheckedLap } from '../../models/doubt';
import { type Pool, STROKES } from '../../models/swim';
import { formatMetresIn, formatMetricPaceIn } from '../../utils/format';
import { capitalised } from '../../utils/words';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Row from '../common/Row';

interface StrokePaceCardProps {
    laps: readonly CheckedLap[];
    pool: Pool;
}

export default function StrokePaceCard({ laps, pool }: StrokePaceCardProps) {
    const totals = strokeTotalsOf(laps, pool);
    const swum = STROKES.flatMap((stroke) =>
        totals[stroke] ? { name: capitalised(STROKE_WORDS[stroke].name), ...totals[stroke] } : [],
    );
    // With one stroke it would only repeat the metrics.
    if (swum.length < 2) return null;
    return (
        <Card>
            <Heading title="Pace by stroke" term="pace">
                <AppText variant="caption" ink="secondary">{`per 100 ${pool.unit}`}</AppText>
            </Heading>
            {swum.map(({ name, metres, timeSec }) => (
                <Row key={name} wrap gap="lg">
                    <AppText variant="label" grow>
                        {name}
                    </AppText>
                    <AppText variant="caption" ink="secondary">
                        {formatMetresIn(metres, pool.unit)}
                    </AppText>
                    <AppText variant="strong" tabular>
                        {formatMetricPaceIn(pacePer100(timeSec, metres), pool.unit)}
                    </AppText>
                </Row>
            ))}
        </Card>
    );
}
