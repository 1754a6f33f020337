/** A bar that fills to a share, and stops at full. */
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useGrowth } from '../../hooks/ui/useGrowth';
import { useColors } from '../../hooks/ui/useTheme';
import { clamp } from '../../utils/maths';

interface ProgressBarProps {
    label: string;
    share: number;
    height?: number;
    animated?: boolean;
}

export default function ProgressBar({ label, share, height = 10, animated = false }: ProgressBarProps) {
    const colors = useColors();
    const gradientId = useId();
    const percent = clamp(share, 0, 1) * 100;
    const bar = { height, rx: height / 2 };
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
        >
            <Svg width="100%" height={height}>
                <Defs>
                    <LinearGradient id={gradientId}>
                        <Stop offset="0" stopColor={colors.accentEnd} />
                        <Stop offset="1" stopColor={colors.accent} />
                    </LinearGradient>
                </Defs>
                <Rect {...bar} width="100%" fill={colors.line} />
                <Rect {...bar} width={`${percent * useGrowth(animated)}%`} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}
