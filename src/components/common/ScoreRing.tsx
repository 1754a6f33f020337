/** A Swim Score inside the ring that it fills. */
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useGrowth } from '../../hooks/ui/useGrowth';
import { useColors } from '../../hooks/ui/useTheme';
import AppText from './AppText';

interface ScoreRingProps {
    score: number;
    size: number;
    /** Fills from empty. */
    animated?: boolean;
}

export default function ScoreRing({ score, size, animated = false }: ScoreRingProps) {
    const colors = useColors();
    const share = (useGrowth(animated) * score) / 100;
    const strokeWidth = size * 0.09;
    const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
    const around = 2 * Math.PI * ring.r;
    return (
        <View
            accessible
            role="img"
            aria-label={`Swim Score ${score}`}
            style={[styles.ring, { width: size, height: size }]}
        >
            <View style={styles.fromTheTop}>
                <Svg width={size} height={size}>
                    <Circle {...ring} stroke={colors.line} />
                    <Circle
                        {...ring}
                        stroke={colors.accent}
                        strokeLinecap="round"
                        strokeDasharray={[around * share, around]}
                    />
                </Svg>
            </View>
            <AppText
                variant="title"
                allowFontScaling={false}
                style={{ fontSize: size * 0.34, lineHeight: size * 0.44 }}
            >
                {score}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
    fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
