/** Amounts as bars from zero, with the last one, or the touched one, picked out. */
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { useColors } from '../../hooks/ui/useTheme';
import { formatNumber } from '../../utils/format';
import Bars from './Bars';
import ChartFrame, { PLOT_HEIGHT } from './ChartFrame';

interface BarChartProps {
    amounts: readonly number[];
    summary: string;
    ends: readonly [string, string];
    readoutOf(slot: number): string;
}

const MARGIN = 10;

export default function BarChart({ amounts, summary, ends, readoutOf }: BarChartProps) {
    const colors = useColors();
    const [touched, setTouched] = useState<number | null>(null);
    const most = Math.max(...amounts);
    const topOf = scaleLinear([0, most], [PLOT_HEIGHT, MARGIN]);
    const labelOf = (tick: number) => (tick > 0 && most >= 100_000 ? `${tick / 1000}k` : formatNumber(tick));
    const colorOf = (amount: number, slot: number) => {
        if (amount === 0) return colors.line;
        return slot === (touched ?? amounts.length - 1) ? colors.accent : colors.accentMuted;
    };
    return (
        <ChartFrame
            summary={summary}
            ticks={topOf.ticks(3).map((tick) => ({ y: topOf(tick), label: labelOf(tick) }))}
            ends={ends}
            slots={amounts.length}
            touched={touched}
            readout={touched === null ? undefined : readoutOf(touched)}
            onTouch={setTouched}
        >
            {(slotWidth) => (
                <Bars
                    slotWidth={slotWidth}
                    bars={amounts.map((amount, slot) => ({
                        top: topOf(amount),
                        color: colorOf(amount, slot),
                    }))}
                />
            )}
        </ChartFrame>
    );
}
