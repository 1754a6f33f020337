/** Asks when a swim started. */
import { useState } from 'react';
import { useServices } from '../../hooks/app/useServices';
import { startProblem } from '../../models/validation';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import Sheet from '../common/Sheet';
import DateTimeInput from './DateTimeInput';

interface DateSheetProps {
    startAt: number | null;
    onChoose(startAt: number): unknown;
    onClose(): void;
}

export default function DateSheet({ startAt, onChoose, onClose }: DateSheetProps) {
    const now = useServices().now();
    const [instant, setInstant] = useState(startAt ?? now);
    const problem = startProblem(instant, now);
    return (
        <Sheet title="When did you swim?" onClose={onClose}>
            <DateTimeInput instant={instant} latest={now} onChange={setInstant} />
            <FieldNote hint="The time at which you started." problem={problem} />
            <Button
                label="Done"
                disabled={problem !== null}
                onPress={() => {
                    onClose();
                    onChoose(instant);
                }}
            />
        </Sheet>
    );
}
