/** What a log form comes to so far. */
import { distanceOf, movingSecOf, pacePer100 } from '../../analysis/metrics/totals';
import type { LogForm } from '../../models/logForm';
import type { Lap } from '../../models/swim';
import { DASH, formatClock, formatNumber, formatPace } from '../../utils/format';
import AppText from '../common/AppText';
import Figure from '../common/Figure';

interface RunningTotalsProps {
    form: LogForm;
    laps: readonly Lap[];
}

export default function RunningTotals({ form: { pool, totalsOnly }, laps }: RunningTotalsProps) {
    const distance = distanceOf({ pool, laps });
    const movingSec = movingSecOf(laps);
    const pace =
        distance > 0 && laps.every((lap) => lap.timeSec > 0) ? pacePer100(movingSec, distance) : null;
    if (totalsOnly) return <Figure value={pace ? formatClock(pace) : DASH} unit={`/100 ${pool.unit}`} />;

    const isEstimated = laps.some((lap) => lap.timeEstimated);
    const lead = isEstimated ? '≈ ' : `${formatClock(movingSec)} moving · `;
    return (
        <>
            <Figure value={formatNumber(distance)} unit={pool.unit} />
            {pace !== null && (
                <AppText variant="caption" ink="secondary" maxFontSizeMultiplier={1.3}>
                    {lead + formatPace(pace, pool.unit)}
                </AppText>
            )}
        </>
    );
}
