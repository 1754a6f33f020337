/** Bars that stand on the base line. Each colour is one path, so that hundreds of bars cost little. */
import { Path } from 'react-native-svg';
import { groupBy } from '../../utils/lists';
import { PLOT_HEIGHT } from './ChartFrame';

interface BarsProps {
    /** One a slot. `top` is measured down from the top of the plot. */
    bars: readonly { top: number; color: string }[];
    slotWidth: number;
}

const WIDEST = 36;
const ROUNDEST = 5;
const LOWEST = 2;

export default function Bars({ bars, slotWidth }: BarsProps) {
    const width = slotWidth < 2 ? slotWidth : Math.min(WIDEST, slotWidth * 0.74);
    const outline = ({ top, slot }: { top: number; slot: number }) => {
        const height = Math.max(LOWEST, PLOT_HEIGHT - top);
        const r = Math.min(ROUNDEST, width / 2, height);
        const left = (slot + 0.5) * slotWidth - width / 2;
        return `M${left} ${PLOT_HEIGHT}v${r - height}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}V${PLOT_HEIGHT}z`;
    };
    const byColor = groupBy(
        bars.map((bar, slot) => ({ ...bar, slot })),
        (bar) => bar.color,
    );
    return [...byColor].map(([color, same]) => (
        <Path key={color} d={same.map(outline).join('')} fill={color} />
    ));
}
