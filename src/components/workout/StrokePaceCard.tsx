/** How far and how fast a swim went in each stroke. */
import { pacePer100 } from '../../analysis/metrics';
import { lengthsByStroke, strokeTotalsOf } from '../../analysis/strokeTotals';
import { STROKE_WORDS } from '../../data/labels';
import type { CheckedLap } from '../../models/doubt';
import { type Pool, STROKES } from '../../models/swim';
import { formatMetresIn, formatMetricPaceIn } from '../../utils/format';
import { sumBy } from '../../utils/maths';
import { capitalised } from '../../utils/words';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import Stack from '../common/Stack';

interface StrokePaceCardProps {
    laps: readonly CheckedLap[];
    pool: Pool;
}

export default function StrokePaceCard({ laps, pool }: StrokePaceCardProps) {
    const totals = strokeTotalsOf(lengthsByStroke(laps), pool);
    const swum = STROKES.flatMap((stroke) =>
        totals[stroke] ? { name: capitalised(STROKE_WORDS[stroke].name), ...totals[stroke] } : [],
    );
    if (swum.length === 0) return null;
    const allMetres = sumBy(swum, ({ metres }) => metres);
    return (
        <Card>
            <Heading title="Pace by stroke" term="pace">
                <AppText variant="caption" ink="secondary">{`per 100 ${pool.unit}`}</AppText>
            </Heading>
            {swum.map(({ name, metres, timeSec }) => (
                <Stack key={name} gap="xs">
                    <Row>
                        <AppText variant="label" grow>
                            {name}
                            <AppText
                                variant="caption"
                                ink="secondary"
                            >{` · ${formatMetresIn(metres, pool.unit)}`}</AppText>
                        </AppText>
                        <Stack>
                            <AppText variant="strong" tabular>
                                {formatMetricPaceIn(pacePer100(timeSec, metres), pool.unit)}
                            </AppText>
                        </Stack>
                    </Row>
                    {swum.length > 1 && (
                        <ProgressBar
                            label={`${name}, share of the distance`}
                            share={metres / allMetres}
                            height={5}
                        />
                    )}
                </Stack>
            ))}
        </Card>
    );
}
