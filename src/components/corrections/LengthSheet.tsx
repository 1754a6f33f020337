/** Corrects one timed length by hand: join, split, delete, or change its stroke. */
import { amend, type Amendable } from '../../analysis/corrections/amend';
import {
    deleteLength,
    joinLengths,
    setLengthStroke,
    splitLength,
} from '../../analysis/corrections/lengthEdits';
import { lengthCountOf } from '../../analysis/metrics/totals';
import type { Lap } from '../../models/swim';
import { formatCount, formatSplit } from '../../utils/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import StrokeChoices from '../pickers/StrokeChoices';
import type { CorrectionProps } from './corrections';

interface LengthSheetProps<S> extends CorrectionProps<S> {
    lap: number;
    first: number;
}

const ACTION = { grow: true, compact: true, look: 'secondary' } as const;

export default function LengthSheet<S extends Amendable>({
    swim,
    lap,
    first,
    onChange,
    onClose,
}: LengthSheetProps<S>) {
    const { laps } = swim;
    const onCorrect = (corrected: readonly Lap[]) => onChange(amend(swim, { laps: corrected }));
    const lengths = laps[lap]?.lengths ?? [];
    const length = lengths[first];
    if (!length) return null;
    const span = { lap, first, count: 1 };
    const joinFrom = (index: number) => onCorrect(joinLengths(laps, { lap, first: index, count: 2 }));
    return (
        <Sheet title={`Lap ${lap + 1}, length ${first + 1}`} onClose={onClose}>
            <AppText ink="secondary">
                {`${formatSplit(length.timeSec)}${length.timeSec < 59.95 ? ' s' : ''}${length.strokeCount ? ` and ${formatCount(length.strokeCount, 'stroke')}` : ''}. You can always go back to how it was recorded.`}
            </AppText>
            <StrokeChoices
                stroke={length.stroke}
                withMedley={false}
                onChoose={(stroke) => onCorrect(setLengthStroke(laps, span, stroke))}
            />
            <Row wrap>
                <Button
                    {...ACTION}
                    label="Join with previous"
                    icon="arrow-collapse-left"
                    disabled={first === 0}
                    onPress={() => joinFrom(first - 1)}
                />
                <Button
                    {...ACTION}
                    label="Join with next"
                    icon="arrow-collapse-right"
                    disabled={first === lengths.length - 1}
                    onPress={() => joinFrom(first)}
                />
                <Button
                    {...ACTION}
                    label="Split in two"
                    icon="arrow-split-vertical"
                    onPress={() => onCorrect(splitLength(laps, span, 2))}
                />
                <Button
                    {...ACTION}
                    label="Delete length"
                    icon="trash-can-outline"
                    disabled={lengthCountOf(laps) === 1}
                    onPress={() => onCorrect(deleteLength(laps, span))}
                />
            </Row>
        </Sheet>
    );
}
