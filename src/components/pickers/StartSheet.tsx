/** Asks when a swim started, by the clock at its pool. */
import { useState } from 'react';
import { useDependencies } from '../../hooks/app/useDependencies';
import type { Start } from '../../models/swim';
import { startProblem } from '../../models/validation';
import { offsetAt, pickerInstantOf, startOfPicked } from '../../utils/wallClock';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import Sheet from '../common/Sheet';
import DateTimeInput from './DateTimeInput';

interface StartSheetProps {
    start: Start | null;
    onChoose(start: Start): unknown;
    onClose(): void;
}

export default function StartSheet({ start, onChoose, onClose }: StartSheetProps) {
    const now = useDependencies().now();
    const [instant, setInstant] = useState(start ? pickerInstantOf(start) : now);
    const picked = startOfPicked(instant, start);
    const problem = startProblem(picked.startAt, now);
    const latest = pickerInstantOf({ startAt: now, utcOffsetMin: offsetAt(now, start) });
    return (
        <Sheet title="When did you swim?" onClose={onClose}>
            <DateTimeInput instant={instant} latest={latest} onChange={setInstant} />
            <FieldNote hint="When you started, by the clock at the pool." problem={problem} />
            <Button
                label="Done"
                disabled={problem !== null}
                onPress={() => {
                    onClose();
                    onChoose(picked);
                }}
            />
        </Sheet>
    );
}
