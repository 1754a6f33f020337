/** A bar for each swim of a set: as wide as its distance, taller when faster, in the colour of its zone. */
import { sumBy } from 'es-toolkit/math';
import { useMemo, useState } from 'react';
import { G, Rect, Text } from 'react-native-svg';
import { paceOf } from '../../analysis/metrics/totals';
import { roundsOf, workOf } from '../../analysis/session/blocks';
import { useColors } from '../../hooks/ui/useTheme';
import type { Reference } from '../../models/pace';
import type { SwumBlock } from '../../models/session';
import type { Pool } from '../../models/swim';
import { fonts } from '../../theme';
import { formatClock, formatCount } from '../../utils/format';
import ChartFrame, { PLOT_HEIGHT } from '../charts/ChartFrame';
import { dotted, nameSwim, repeatTime, timeOf, zoneOfRepeat } from './blockWords';
import { isWorthCharting, paceScale } from './paceScale';

interface SetChartProps {
    blocks: readonly SwumBlock[];
    pool: Pool;
    reference: Reference | null;
}

const BARS = { least: 3, most: 100, gap: 3, lowest: 12, corner: 4 };
const LABEL = { size: 11, width: 27, height: 16 };
const MOST_NAMED_ROUNDS = 4;

/** The room between two rounds or lines, as a share of the set's distance. */
const BREAK_SHARE = 0.025;

/** The plot is cut into this many slots, which a touch picks from. */
const SLOTS = 400;

function plot({ blocks, pool, reference }: SetChartProps) {
    const groups = blocks.flatMap(roundsOf);
    const distance = sumBy(groups.flat(), (repeat) => repeat.distance);
    const breakDistance = distance * Math.min(BREAK_SHARE, 0.15 / groups.length);
    const slotsPerDistance = SLOTS / (distance + breakDistance * (groups.length - 1));
    let swum = 0;
    const bars = groups.flatMap((group, breaks) =>
        group.map((repeat) => {
            const start = (swum + breaks * breakDistance) * slotsPerDistance;
            swum += repeat.distance;
            const pace = paceOf({ laps: repeat.swum, pool });
            const zone = zoneOfRepeat(repeat, pool, reference);
            return { repeat, pace, zone, start, slots: repeat.distance * slotsPerDistance };
        }),
    );
    const paces = bars.filter(({ repeat }) => repeat.trusted && !repeat.easy).map(({ pace }) => pace);
    const [quickest, slowest] = [Math.min(...paces), Math.max(...paces)];

    const rounds =
        blocks.length === 1 && groups.length > 1
            ? groups.map((_, index) => `Round ${index + 1}`)
            : ['Pace per 100. Taller is faster.'];
    return {
        bars,
        ...paceScale(quickest, slowest, LABEL.height),
        ends: rounds.filter(
            (_, index) => rounds.length <= MOST_NAMED_ROUNDS || index % (rounds.length - 1) === 0,
        ),
        summary: `Pace over ${formatCount(paces.length, 'swim')}: from ${formatClock(quickest)} to ${formatClock(slowest)} per 100.`,
    };
}

function Chart({ blocks, pool, reference }: SetChartProps) {
    const colors = useColors();
    const [touchedSlot, setTouchedSlot] = useState<number | null>(null);
    const { bars, topOf, ticks, ends, summary } = useMemo(
        () => plot({ blocks, pool, reference }),
        [blocks, pool, reference],
    );
    const touched =
        touchedSlot === null ? undefined : bars.find(({ start, slots }) => touchedSlot < start + slots);
    const readout =
        touched &&
        dotted([
            nameSwim(touched.repeat.distance, touched.repeat.stroke),
            timeOf(touched.repeat.swum),
            touched.zone && `Z${touched.zone}`,
        ]);
    return (
        <ChartFrame
            summary={summary}
            ticks={ticks}
            ends={ends}
            slots={SLOTS}
            touched={touched ? touched.start + touched.slots / 2 - 0.5 : null}
            readout={readout}
            onTouch={setTouchedSlot}
        >
            {(slotWidth) =>
                bars.map(({ repeat, pace, zone, start, slots }) => {
                    const room = slots * slotWidth;
                    const width = room - Math.min(BARS.gap, room / 4);
                    const middle = start * slotWidth + room / 2;
                    const top = Math.min(topOf(pace), PLOT_HEIGHT - BARS.lowest);
                    const plain = reference || !repeat.trusted ? colors.secondary : colors.accent;
                    return (
                        <G key={repeat.laps.first} opacity={repeat.easy || !repeat.trusted ? 0.5 : 1}>
                            <Rect
                                x={middle - width / 2}
                                y={top}
                                width={width}
                                height={PLOT_HEIGHT - top}
                                rx={Math.min(BARS.corner, width / 2)}
                                fill={zone ? colors.zones[zone] : plain}
                            />
                            {room >= LABEL.width && repeat.trusted && !repeat.easy && (
                                <Text
                                    x={middle}
                                    y={top - 4}
                                    textAnchor="middle"
                                    fontFamily={fonts.semibold}
                                    fontSize={LABEL.size}
                                    fill={colors.text}
                                >
                                    {repeatTime(repeat.timeSec)}
                                </Text>
                            )}
                        </G>
                    );
                })
            }
        </ChartFrame>
    );
}

/** Draws nothing for a set with too few measured swims to show a shape, or too many to tell apart. */
export default function SetChart(props: SetChartProps) {
    const measured = workOf(props.blocks).filter((repeat) => repeat.trusted);
    const count = sumBy(props.blocks, ({ repeats }) => repeats.length);
    if (measured.length < BARS.least || count > BARS.most) return null;
    const laps = measured.flatMap(({ swum }) => swum);
    return isWorthCharting(laps, props.pool) ? <Chart {...props} /> : null;
}
