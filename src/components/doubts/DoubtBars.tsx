/** The doubted lengths among their neighbours, as bars of the figure that raised the doubt. */
import { clamp } from 'es-toolkit/math';
import { View } from 'react-native';
import { allLengthsOf } from '../../analysis/metrics/laps';
import { lengthCountOf } from '../../analysis/metrics/totals';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { Doubt } from '../../models/doubt';
import type { Lap } from '../../models/swim';
import { median } from '../../utils/maths';
import AppText from '../common/AppText';
import Stack from '../common/Stack';

interface DoubtBarsProps {
    laps: readonly Lap[];
    doubt: Doubt;
}

const BARS = 20;
const HEIGHT = 64;
const LEAST_HEIGHT = 3;

/** Against the median. Any taller, and the ordinary bars would vanish. */
const TALLEST = 3;

function seriesOf({ laps, doubt }: DoubtBarsProps) {
    const byStrokes = doubt.kind === 'phantom' || doubt.kind === 'too-many-strokes';
    return {
        name: byStrokes ? 'Strokes in each length' : 'Time for each length',
        values: allLengthsOf(laps).map((length) => (byStrokes ? (length.strokeCount ?? 0) : length.timeSec)),
        first: lengthCountOf(laps.slice(0, doubt.lap)) + doubt.first,
        count: doubt.count,
    };
}

export default function DoubtBars(props: DoubtBarsProps) {
    const styles = useStyles();
    const { name, values, first, count } = seriesOf(props);
    // Averages would be a row of equal bars.
    if (!props.laps[props.doubt.lap]?.lengths.length) return null;

    const from = clamp(first - BARS / 2 + 1, 0, Math.max(0, values.length - BARS));
    const shown = values.slice(from, from + BARS);
    const full = Math.min(Math.max(...shown), median(shown.filter(Boolean)) * TALLEST);
    return (
        <Stack gap="xs" aria-hidden>
            <View style={styles.bars}>
                {shown.map((value, offset) => {
                    const isDoubted = from + offset >= first && from + offset < first + count;
                    const height = clamp((value / full) * HEIGHT, LEAST_HEIGHT, HEIGHT);
                    return (
                        <View key={offset} style={[styles.bar, isDoubted && styles.doubted, { height }]} />
                    );
                })}
            </View>
            <AppText variant="caption" ink="secondary" align="center">
                {name}
            </AppText>
        </Stack>
    );
}

const useStyles = themedStyles((colors) => ({
    bars: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 3 },
    bar: { flex: 1, maxWidth: 28, borderRadius: 4, backgroundColor: colors.line },
    doubted: { backgroundColor: colors.gold },
}));
