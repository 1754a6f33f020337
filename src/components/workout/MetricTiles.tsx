/** A workout's five metrics. */
import { allLengthsOf } from '../../analysis/metrics/laps';
import { distanceOf, efficiencyOf, movingSecOf, paceOf } from '../../analysis/metrics/totals';
import { useProfile } from '../../hooks/queries/useProfile';
import type { Recording } from '../../models/swim';
import { DASH, formatClock, formatNumber } from '../../utils/format';
import Row from '../common/Row';
import Stack from '../common/Stack';
import StatTile from '../common/StatTile';

export default function MetricTiles({ swim }: { swim: Recording }) {
    const { unit } = swim.pool;
    const isUsualUnit = useProfile().unit === unit;
    const efficiency = efficiencyOf(allLengthsOf(swim.laps));
    return (
        <Stack gap="sm">
            <Row wrap>
                <StatTile
                    label="Distance"
                    term="distance"
                    value={formatNumber(distanceOf(swim))}
                    unit={unit}
                />
                <StatTile
                    label="Moving time"
                    term="moving-time"
                    value={formatClock(movingSecOf(swim.laps))}
                />
            </Row>
            <Row wrap>
                <StatTile
                    label="Pace"
                    term="pace"
                    value={formatClock(paceOf(swim))}
                    unit={isUsualUnit ? '/100' : `/100 ${unit}`}
                />
                <StatTile
                    label="SWOLF"
                    term="swolf"
                    value={efficiency ? formatNumber(efficiency.swolf) : DASH}
                />
                <StatTile
                    label="Strokes"
                    term="stroke-count"
                    value={efficiency ? formatNumber(efficiency.strokesPerLength, 1) : DASH}
                    unit={efficiency ? '/len' : undefined}
                />
            </Row>
        </Stack>
    );
}
