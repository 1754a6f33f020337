/** What every chart has: a labelled scale, a labelled base line, a text summary, and a value on touch. */
import { clamp } from 'es-toolkit/math';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { themedStyles, useColors } from '../../hooks/ui/useTheme';
import { radius, space } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';

interface ChartFrameProps {
    summary: string;
    ticks: readonly { y: number; label: string }[];
    /** Spread along the base line, from its start to its end. */
    ends: readonly string[];
    /** The plot is this many equal slots wide. */
    slots: number;
    touched: number | null;
    /** The touched slot in words, which take the place of the end labels. */
    readout?: string;
    /** Null when the touch turns out to be a scroll. */
    onTouch(slot: number | null): void;
    children(slotWidth: number): ReactNode;
}

export const PLOT_HEIGHT = 116;
const SCALE_WIDTH = 48;
/** Room on both sides, so that a dot in the first or the last slot is not cut off. */
const BLEED = 10;
const AXIS_TEXT = { variant: 'caption', ink: 'secondary', maxFontSizeMultiplier: 1.1 } as const;

export default function ChartFrame({
    summary,
    ticks,
    ends,
    slots,
    touched,
    readout,
    onTouch,
    children,
}: ChartFrameProps) {
    const colors = useColors();
    const styles = useStyles();
    const [width, setWidth] = useState(0);
    const slotWidth = width / slots;
    const touch = ({ nativeEvent }: GestureResponderEvent) =>
        onTouch(clamp(Math.floor(nativeEvent.locationX / slotWidth), 0, slots - 1));
    const touchedX = ((touched ?? 0) + 0.5) * slotWidth;
    return (
        <View accessible role="img" aria-label={summary} style={styles.chart}>
            {ticks.map(({ y, label }) => (
                <AppText key={y} {...AXIS_TEXT} style={[styles.tick, { top: y - 9 }]}>
                    {label}
                </AppText>
            ))}
            <View
                // A browser reports no width while the screen is covered by another.
                onLayout={({ nativeEvent }) =>
                    nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
                }
                onStartShouldSetResponder={() => true}
                onResponderGrant={touch}
                onResponderMove={touch}
                onResponderTerminate={() => onTouch(null)}
                style={styles.plot}
            >
                {width > 0 && (
                    <Svg
                        width={width + 2 * BLEED}
                        height={PLOT_HEIGHT}
                        viewBox={`${-BLEED} 0 ${width + 2 * BLEED} ${PLOT_HEIGHT}`}
                        style={styles.drawing}
                    >
                        {ticks.map(({ y }) => (
                            <Line
                                key={y}
                                x1={0}
                                x2={width}
                                y1={y}
                                y2={y}
                                stroke={colors.line}
                                strokeDasharray="3 4"
                            />
                        ))}
                        {children(slotWidth)}
                        {touched !== null && (
                            <Line x1={touchedX} x2={touchedX} y1={0} y2={PLOT_HEIGHT} stroke={colors.text} />
                        )}
                    </Svg>
                )}
            </View>
            {touched !== null && readout ? (
                <Row gap="none" style={styles.base}>
                    <View style={{ flexGrow: touched + 0.5 }} />
                    <AppText
                        {...AXIS_TEXT}
                        variant="badge"
                        ink="text"
                        numberOfLines={1}
                        style={styles.readout}
                    >
                        {readout}
                    </AppText>
                    <View style={{ flexGrow: slots - touched - 0.5 }} />
                </Row>
            ) : (
                <Row spread style={styles.base}>
                    {ends.map((label, index) => (
                        <AppText key={index} {...AXIS_TEXT}>
                            {label}
                        </AppText>
                    ))}
                </Row>
            )}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    chart: { gap: 2, paddingLeft: SCALE_WIDTH },
    tick: { position: 'absolute', left: 0 },
    plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
    drawing: { position: 'absolute', left: -BLEED },
    base: { minHeight: space.xl },
    readout: {
        paddingHorizontal: space.sm,
        paddingVertical: 3,
        borderRadius: radius.small,
        backgroundColor: colors.raised,
    },
}));
