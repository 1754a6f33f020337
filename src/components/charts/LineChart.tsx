/** One unbroken line through some values, with better up. It runs straight across the slots that have none. */
import { scaleLinear } from 'd3-scale';
import { area, curveBasis, curveLinear, line } from 'd3-shape';
import { meanBy } from 'es-toolkit/math';
import { useState } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../../hooks/ui/useTheme';
import ChartFrame, { PLOT_HEIGHT } from './ChartFrame';

export interface ChartPoint {
    value: number;
    /** An `aside` doesn't compare with the others, so it is a grey dot off the line. */
    mark?: 'current' | 'record' | 'aside';
}

interface LineChartProps {
    /** One a slot. At least one is not null. */
    points: readonly (ChartPoint | null)[];
    better: 'lower' | 'higher';
    summary: string;
    ends: readonly [string, string];
    show(value: number): string;
    readoutOf(slot: number): string;
}

const MARGIN = 10;

/** Joining more points than this shows only noise, so the line then follows their running average. */
const CROWD = 30;

const isCompared = ({ mark }: ChartPoint) => mark !== 'aside';

/** The scale spans at least this, so that a change of one point doesn't fill the chart. */
const LEAST_SPAN = 4;

function scaleFor(values: readonly number[], better: LineChartProps['better']) {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const padding = Math.max(0, LEAST_SPAN - (most - least)) / 2;
    const range = [PLOT_HEIGHT - 1.5 * MARGIN, MARGIN];
    return scaleLinear([least - padding, most + padding], better === 'higher' ? range : range.reverse());
}

interface Plotted extends ChartPoint {
    x: number;
    y: number;
}

const xOf = ({ x }: Plotted) => x;
const yOf = ({ y }: Plotted) => y;

/** All the dots of one look are one path, so that hundreds cost little. */
function Dots({ at, size, color }: { at: readonly Plotted[]; size: number; color: string }) {
    const dots = at.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h.01`).join('');
    return dots ? <Path d={dots} stroke={color} strokeWidth={size} strokeLinecap="round" /> : null;
}

/** Each point as the mean of its neighbours, over about a seventh of the line. */
function smoothed(points: readonly Plotted[]): Plotted[] {
    const reach = Math.round(points.length / 14);
    const stride = Math.ceil(points.length / (2 * CROWD));
    return points.flatMap((point, index) =>
        index % stride === 0 || index === points.length - 1
            ? { ...point, y: meanBy(points.slice(Math.max(0, index - reach), index + reach + 1), yOf) }
            : [],
    );
}

function Plot({ plotted, slotWidth }: { plotted: readonly Plotted[]; slotWidth: number }) {
    const colors = useColors();
    const marked = (mark: ChartPoint['mark']) => plotted.filter((point) => point.mark === mark);
    const compared = plotted.filter(isCompared);
    const isCrowded = compared.length > CROWD;
    const course = isCrowded ? smoothed(compared) : compared;
    const curve = isCrowded ? curveBasis : curveLinear;
    const dotSize = slotWidth > 10 ? 7 : 4;
    return (
        <>
            <Path
                d={area(xOf, PLOT_HEIGHT, yOf).curve(curve)(course) ?? ''}
                fill={colors.accent}
                fillOpacity={0.1}
            />
            <Dots at={marked('aside')} size={dotSize - 1} color={colors.secondary} />
            <Dots at={compared} size={dotSize} color={isCrowded ? colors.accentMuted : colors.accent} />
            <Path
                d={line(xOf, yOf).curve(curve)(course) ?? ''}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
                strokeLinejoin="round"
            />
            <Dots at={marked('record')} size={9} color={colors.gold} />
            <Dots at={marked('current')} size={17} color={colors.card} />
            <Dots at={marked('current')} size={12} color={colors.accent} />
        </>
    );
}

export default function LineChart({ points, better, summary, ends, show, readoutOf }: LineChartProps) {
    const [touched, setTouched] = useState<number | null>(null);
    const known = points.flatMap((point, slot) => (point ? { ...point, slot } : []));
    const topOf = scaleFor(
        known.map(({ value }) => value),
        better,
    );
    return (
        <ChartFrame
            summary={summary}
            ticks={topOf.ticks(3).map((tick) => ({ y: topOf(tick), label: show(tick) }))}
            ends={known.filter(isCompared).length > CROWD ? [ends[0], 'Line: average', ends[1]] : ends}
            slots={points.length}
            touched={touched}
            readout={touched === null ? undefined : readoutOf(touched)}
            onTouch={setTouched}
        >
            {(slotWidth) => {
                const plotted = known.map((point) => ({
                    ...point,
                    x: (point.slot + 0.5) * slotWidth,
                    y: topOf(point.value),
                }));
                return <Plot plotted={plotted} slotWidth={slotWidth} />;
            }}
        </ChartFrame>
    );
}
