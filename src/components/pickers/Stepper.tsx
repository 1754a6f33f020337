/** A number to nudge up or down, or to tap and key in. */
import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isWithin, type Range } from '../../models/limits';
import { formatNumber } from '../../utils/format';
import { roundTo } from '../../utils/maths';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Tap from '../common/Tap';
import NumberEntry from './NumberEntry';

interface StepperProps {
    name: string;
    value: number;
    unit: string;
    range: Range;
    step: number;
    large?: boolean;
    onChange(value: number): void;
}

export default function Stepper({ name, value, unit, range, step, large, onChange }: StepperProps) {
    const [isKeying, setKeying] = useState(false);
    const shown = `${formatNumber(value)} ${unit}`;
    const bounds = `${formatNumber(range.min)} to ${formatNumber(range.max)} ${unit}`;
    const steps = roundTo(value / step, 6);
    const moveTo = (count: number) => onChange(clamp(count * step, range.min, range.max));
    return (
        <Row gap="xs">
            <IconButton
                raised
                repeatable
                icon="minus"
                label={`${name}: less`}
                disabled={value <= range.min}
                onPress={() => moveTo(Math.ceil(steps) - 1)}
            />
            <Tap aria-label={`${name}: ${shown}`} onPress={() => setKeying(true)} style={styles.value}>
                <AppText
                    variant={large ? 'display' : 'strong'}
                    maxFontSizeMultiplier={1.3}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    align="center"
                >
                    {shown}
                </AppText>
            </Tap>
            <IconButton
                raised
                repeatable
                icon="plus"
                label={`${name}: more`}
                disabled={value >= range.max}
                onPress={() => moveTo(Math.floor(steps) + 1)}
            />
            {isKeying && (
                <Sheet title={name} onClose={() => setKeying(false)}>
                    <NumberEntry
                        kind="large"
                        unit={unit}
                        hint={`From ${bounds}`}
                        problemOf={(keyed) => (isWithin(keyed, range) ? null : `Enter ${bounds}.`)}
                        onDone={(keyed) => {
                            setKeying(false);
                            onChange(keyed);
                        }}
                    />
                </Sheet>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    value: { flexGrow: 1, flexShrink: 1, minWidth: 76 },
});
