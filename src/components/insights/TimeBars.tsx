/** Times side by side, the quicker the longer its bar. */
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import type { TimeChart } from '../../models/briefing';
import { radius } from '../../theme';
import { formatSplit } from '../../utils/format';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Stack from '../common/Stack';

/** The scale spans at least this share of the quickest time, so that even swimming looks even. */
const LEAST_SPAN = 0.15;
const SHORTEST_BAR = 0.25;

export default function TimeBars({ title, bars }: TimeChart) {
    const colors = useColors();
    const times = bars.map(({ timeSec }) => timeSec);
    const quickestSec = Math.min(...times);
    const spanSec = Math.max(Math.max(...times) - quickestSec, quickestSec * LEAST_SPAN);
    const shareOf = (timeSec: number) => 1 - ((timeSec - quickestSec) / spanSec) * (1 - SHORTEST_BAR);
    return (
        <Stack gap="xs">
            <Row spread wrap>
                <AppText variant="label">{title}</AppText>
                <AppText variant="caption" ink="secondary">
                    Longer is quicker
                </AppText>
            </Row>
            {bars.map(({ label, timeSec }) => (
                <Row key={label} accessible>
                    <AppText variant="caption" ink="secondary" style={styles.label}>
                        {label}
                    </AppText>
                    <View style={styles.track}>
                        <View
                            style={[
                                styles.bar,
                                { width: `${shareOf(timeSec) * 100}%`, backgroundColor: colors.accent },
                                timeSec > quickestSec && styles.slower,
                            ]}
                        />
                    </View>
                    <AppText variant="label" tabular align="right" style={styles.time}>
                        {formatSplit(timeSec)}
                    </AppText>
                </Row>
            ))}
        </Stack>
    );
}

const styles = StyleSheet.create({
    label: { minWidth: 56 },
    track: { flex: 1 },
    bar: { height: 10, borderRadius: radius.round },
    slower: { opacity: 0.55 },
    time: { minWidth: 52 },
});
