/** A Swim Score inside the ring that it fills. */
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';
import { useEntrance } from '../../hooks/ui/useEntrance';
import { useColors } from '../../hooks/ui/useTheme';
import AppText from './AppText';

interface ScoreRingProps {
    score: number;
    size: number;
    /** Fills from empty. */
    animated?: boolean;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Its one dash is `filled` long, and slides into view. */
function FillingArc({ filled, ...arc }: CircleProps & { filled: number }) {
    const entrance = useEntrance();
    return (
        <AnimatedCircle
            {...arc}
            animatedProps={useAnimatedProps(() => ({ strokeDashoffset: filled * (1 - entrance.get()) }))}
        />
    );
}

export default function ScoreRing({ score, size, animated = false }: ScoreRingProps) {
    const colors = useColors();
    const strokeWidth = size * 0.09;
    const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
    const around = 2 * Math.PI * ring.r;
    const filled = (around * score) / 100;
    const arc: CircleProps = {
        ...ring,
        stroke: colors.accent,
        strokeLinecap: 'round',
        strokeDasharray: [filled, around],
    };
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
                    {animated ? <FillingArc {...arc} filled={filled} /> : <Circle {...arc} />}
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
