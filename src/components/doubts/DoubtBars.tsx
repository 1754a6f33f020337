/** The doubted lengths among their neighbours, each as tall as the time that it took. */
import { View } from 'react-native';
import { allLengthsOf } from '../../analysis/metrics/laps';
import { lengthCountOf } from '../../analysis/metrics/totals';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { Span } from '../../models/doubt';
import type { Lap } from '../../models/swim';
import { clamp, median } from '../../utils/maths';

interface DoubtBarsProps {
    laps: readonly Lap[];
    span: Span;
}

const BARS = 20;
const HEIGHT = 64;

/** Against the median. Any taller, and the ordinary lengths would vanish. */
const TALLEST = 3;

export default function DoubtBars({ laps, span }: DoubtBarsProps) {
    const styles = useStyles();
    const times = allLengthsOf(laps).map((length) => length.timeSec);
    const first = lengthCountOf(laps.slice(0, span.lap)) + span.first;
    const from = clamp(first - BARS / 2 + 1, 0, Math.max(0, times.length - BARS));
    const shown = times.slice(from, from + BARS);
    const fullSec = Math.min(Math.max(...shown), median(shown) * TALLEST);
    return (
        <View aria-hidden style={styles.bars}>
            {shown.map((timeSec, offset) => {
                const isDoubted = from + offset >= first && from + offset < first + span.count;
                return (
                    <View
                        key={offset}
                        style={[
                            styles.bar,
                            isDoubted && styles.doubted,
                            { height: Math.min(1, timeSec / fullSec) * HEIGHT },
                        ]}
                    />
                );
            })}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    bars: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 3 },
    bar: { flex: 1, maxWidth: 28, borderRadius: 4, backgroundColor: colors.line },
    doubted: { backgroundColor: colors.gold },
}));
