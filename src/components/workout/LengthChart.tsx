/** A bar for each length, taller when faster, in the colour of its lap's zone. */
import { useMemo, useState } from 'react';
import { lengthsOrAverages } from '../../analysis/metrics/laps';
import { lapDistance, pacePer100 } from '../../analysis/metrics/totals';
import { lapZone } from '../../analysis/metrics/zones';
import { STROKE_WORDS } from '../../data/labels';
import { useColors } from '../../hooks/ui/useTheme';
import type { CheckedLap } from '../../models/doubt';
import type { Reference } from '../../models/pace';
import type { Pool } from '../../models/swim';
import type { Palette } from '../../theme';
import { formatClock, formatCount, formatPace, formatSplit } from '../../utils/format';
import Bars from '../charts/Bars';
import ChartFrame from '../charts/ChartFrame';
import AppText from '../common/AppText';
import Heading from '../common/Heading';
import { dotted, estimateMark } from '../session/blockWords';
import { paceScale } from '../session/paceScale';

interface LengthChartProps {
    laps: readonly CheckedLap[];
    pool: Pool;
    reference: Reference | null;
}

/** Against the median pace. One stray length must not flatten all the others. */
const WIDEST_SCALE = { fast: 0.6, slow: 1.8 };

const MOST_SLOTS = 140;
const HEADROOM = 8;

function plot(laps: readonly CheckedLap[], pool: Pool, reference: Reference | null, colors: Palette) {
    const lengths = laps.flatMap((lap, lapIndex) => {
        const zone = reference && lapZone(lap, pool, reference.secPer100M);
        const plain = lapIndex % 2 ? colors.accentEnd : colors.accent;
        const lapColor = zone ? colors.zones[zone] : reference ? colors.secondary : plain;
        return lengthsOrAverages(lap).map((length) => ({
            ...length,
            lapIndex,
            mark: estimateMark([lap]) || (lap.lengths.length === 0 ? 'average ' : ''),
            pace: pacePer100(length.timeSec, lapDistance(lap, pool) / lap.lengthCount),
            color: length.doubted ? colors.gold : lapColor,
        }));
    });
    const sure = lengths.filter(({ doubted }) => !doubted);
    const paces = new Float64Array((sure.length > 0 ? sure : lengths).map(({ pace }) => pace)).sort();
    const [quickest = 0, usual = 0, slowest = 0] = [paces[0], paces[paces.length >> 1], paces.at(-1)];
    const { topOf, ticks } = paceScale(
        Math.max(quickest, usual * WIDEST_SCALE.fast),
        Math.min(slowest, usual * WIDEST_SCALE.slow),
        HEADROOM,
    );
    return {
        // An empty slot marks each rest, while there is room for one.
        bars: lengths.flatMap((length, index) => {
            const bar = { ...length, top: topOf(length.pace) };
            const rests =
                (lengths[index + 1]?.lapIndex ?? 0) > length.lapIndex && laps[length.lapIndex]?.restSec !== 0;
            return rests && lengths.length + laps.length <= MOST_SLOTS
                ? [bar, { ...bar, color: 'none' }]
                : [bar];
        }),
        lengthCount: lengths.length,
        ticks,
        summary: `Pace over ${formatCount(lengths.length, 'length')}: from ${formatClock(quickest)} to ${formatClock(slowest)} per 100, usually ${formatClock(usual)}.`,
    };
}

export default function LengthChart({ laps, pool, reference }: LengthChartProps) {
    const colors = useColors();
    const [touched, setTouched] = useState<number | null>(null);
    const { bars, lengthCount, ticks, summary } = useMemo(
        () => plot(laps, pool, reference, colors),
        [laps, pool, reference, colors],
    );
    const bar = bars[touched ?? -1];
    const readout =
        bar &&
        dotted([
            `Lap ${bar.lapIndex + 1}`,
            STROKE_WORDS[bar.stroke].word,
            bar.mark + formatSplit(bar.timeSec),
            formatPace(bar.pace, pool.unit),
            bar.strokeCount && formatCount(bar.strokeCount, 'stroke'),
            bar.doubted && 'in doubt',
        ]);
    return (
        <>
            <Heading title="Length by length" term="length" />
            <AppText variant="caption" ink={bar ? 'text' : 'secondary'} accessibilityLiveRegion="polite">
                {readout ??
                    `${laps.some((lap) => lap.lengths.length > 0) ? 'Pace' : 'Lap averages'} per 100. Taller is faster.`}
            </AppText>
            <ChartFrame
                summary={summary}
                ticks={ticks}
                ends={['Start', `Length ${lengthCount}`]}
                slots={bars.length}
                touched={bar ? touched : null}
                onTouch={setTouched}
            >
                {(slotWidth) => <Bars bars={bars} slotWidth={slotWidth} />}
            </ChartFrame>
        </>
    );
}
