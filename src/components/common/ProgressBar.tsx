/** A bar that fills to a share, and stops at full. */
import { clamp } from 'es-toolkit/math';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntrance } from '../../hooks/ui/useEntrance';
import { themedStyles, useColors } from '../../hooks/ui/useTheme';
import { radius } from '../../theme';

interface ProgressBarProps {
    label: string;
    share: number;
    height?: number;
    animated?: boolean;
}

export default function ProgressBar({ label, share, height = 10, animated = false }: ProgressBarProps) {
    const colors = useColors();
    const styles = useStyles();
    const percent = clamp(share, 0, 1) * 100;
    const entrance = useEntrance(animated);
    const growing = useAnimatedStyle(() => ({ transform: [{ scaleX: entrance.get() }] }));
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            style={[styles.track, { height }]}
        >
            <Animated.View style={[styles.fill, { width: `${percent}%` }, growing]}>
                <LinearGradient
                    colors={[colors.accentEnd, colors.accent]}
                    start={{ x: 0, y: 0 }}
                    end={{ x: 1, y: 0 }}
                    style={StyleSheet.absoluteFill}
                />
            </Animated.View>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    track: { borderRadius: radius.round, backgroundColor: colors.line, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: radius.round, overflow: 'hidden', transformOrigin: 'left' },
}));
