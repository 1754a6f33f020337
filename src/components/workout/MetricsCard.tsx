/** A workout's five metrics, and its heart rate where it has one. */
import { StyleSheet, useWindowDimensions } from 'react-native';
import { allLengthsOf } from '../../analysis/metrics/laps';
import { distanceOf, efficiencyOf, movingSecOf, paceOf } from '../../analysis/metrics/totals';
import { heartRateOf } from '../../analysis/session/blocks';
import type { TermKey } from '../../data/glossary';
import { useProfile } from '../../hooks/queries/useProfile';
import { isTechniqueWork, type Recording } from '../../models/swim';
import { space } from '../../theme';
import { DASH, formatClock, formatNumber } from '../../utils/format';
import { listed } from '../../utils/words';
import AppText from '../common/AppText';
import Card from '../common/Card';
import HelpLabel from '../common/HelpLabel';
import Row from '../common/Row';
import Stack from '../common/Stack';
import { estimateMark } from '../session/blockWords';

interface Metric {
    label: string;
    term: TermKey;
    value: string;
    unit?: string;
}

const THREE_COLUMNS_FROM = 350;

/** Where kick or drill makes the whole swim's pace slower than the swimming was. */
function fullStrokeNote({ laps, pool }: Recording): string | null {
    const swum = laps.filter(({ stroke }) => !isTechniqueWork(stroke));
    if (swum.length === 0) return null;
    const pace = paceOf({ laps: swum, pool });
    if (Math.round(pace) >= Math.round(paceOf({ laps, pool }))) return null;
    const leftOut = listed([...new Set(laps.map(({ stroke }) => stroke).filter(isTechniqueWork))]);
    return `Full-stroke pace ${estimateMark(swum)}${formatClock(pace)} per 100, without the ${leftOut}.`;
}

export default function MetricsCard({ swim }: { swim: Recording }) {
    const { laps, pool, totalsOnly } = swim;
    const { width, fontScale } = useWindowDimensions();
    const cellWidth = width / fontScale < THREE_COLUMNS_FROM ? '50%' : '33.3%';
    const isUsualUnit = useProfile().unit === pool.unit;
    const efficiency = efficiencyOf(allLengthsOf(laps));
    const heartRate = heartRateOf(laps);
    // With no rest known, the estimates share out the whole of the swim's total.
    const includesRests = totalsOnly || laps.every((lap) => lap.timeEstimated && lap.restSec === null);
    const about = includesRests ? '' : estimateMark(laps);
    const time = formatClock(movingSecOf(laps));
    const note = includesRests ? 'The time and the pace include any rests.' : fullStrokeNote(swim);
    const metrics: Metric[] = [
        { label: 'Distance', term: 'distance', value: formatNumber(distanceOf(swim)), unit: pool.unit },
        includesRests
            ? { label: 'Time', term: totalsOnly ? 'totals-only' : 'duration', value: time }
            : { label: 'Moving time', term: 'moving-time', value: about + time },
        {
            label: 'Pace',
            term: 'pace',
            value: about + formatClock(paceOf(swim)),
            unit: isUsualUnit ? '/100' : `/100 ${pool.unit}`,
        },
        {
            label: 'SWOLF',
            term: 'swolf',
            value: efficiency
                ? estimateMark(laps.filter((lap) => lap.strokeCount)) + formatNumber(efficiency.swolf)
                : DASH,
        },
        {
            label: 'Strokes',
            term: 'stroke-count',
            value: efficiency ? formatNumber(efficiency.strokesPerLength, 1) : DASH,
            unit: efficiency ? '/len' : undefined,
        },
    ];
    if (heartRate)
        metrics.push({
            label: 'Heart rate',
            term: 'heart-rate',
            value: formatNumber(heartRate),
            unit: 'bpm',
        });

    return (
        <Card>
            <Row wrap gap="none" style={styles.grid}>
                {metrics.map(({ label, term, value, unit }) => (
                    <Stack key={label} style={[styles.cell, { minWidth: cellWidth }]}>
                        <HelpLabel term={term}>{label}</HelpLabel>
                        <AppText variant="heading">
                            {unit ? `${value} ` : value}
                            {unit && (
                                <AppText variant="caption" ink="secondary">
                                    {unit}
                                </AppText>
                            )}
                        </AppText>
                    </Stack>
                ))}
            </Row>
            {note && (
                <AppText variant="caption" ink="secondary">
                    {note}
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    grid: { marginBottom: -space.md, alignItems: 'flex-start', marginRight: -space.sm },
    cell: { maxWidth: '100%', paddingRight: space.xs, paddingBottom: space.md, gap: 2 },
});
