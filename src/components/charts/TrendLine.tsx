/** A line through the weeks, with a gap where a week has no value. */
import { area, line } from 'd3-shape';
import { Circle, Path } from 'react-native-svg';
import { useColors } from '../../hooks/ui/useTheme';
import { PLOT_HEIGHT } from './ChartFrame';

interface TrendLineProps {
    /** One a slot, measured down from the top of the plot. */
    tops: readonly (number | null)[];
    slotWidth: number;
}

export default function TrendLine({ tops, slotWidth }: TrendLineProps) {
    const colors = useColors();
    const xOf = (_: unknown, slot: number) => (slot + 0.5) * slotWidth;
    const yOf = (top: number | null) => top ?? 0;
    const isKnown = (top: number | null) => top !== null;
    return (
        <>
            <Path
                d={area(xOf, PLOT_HEIGHT, yOf).defined(isKnown)(tops) ?? ''}
                fill={colors.accent}
                fillOpacity={0.12}
            />
            <Path
                d={line(xOf, yOf).defined(isKnown)(tops) ?? ''}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
                strokeLinejoin="round"
            />
            {tops.map(
                (top, slot) =>
                    top !== null && (
                        <Circle
                            key={slot}
                            cx={xOf(top, slot)}
                            cy={top}
                            r={slotWidth > 10 ? 3.5 : 2}
                            fill={colors.accent}
                        />
                    ),
            )}
        </>
    );
}
