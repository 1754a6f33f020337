/** Corrects a lap by hand: its stroke, and its number of lengths where they were not timed. */
import { useState } from 'react';
import { lapInStroke } from '../../analysis/corrections/lengthEdits';
import { MAX_LENGTHS_PER_SWIM } from '../../models/limits';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import Sheet from '../common/Sheet';
import Stepper from '../pickers/Stepper';
import StrokeChoices from '../pickers/StrokeChoices';
import type { CorrectionProps } from './corrections';

interface LapSheetProps extends CorrectionProps {
    index: number;
}

const LENGTHS = { min: 1, max: MAX_LENGTHS_PER_SWIM };

export default function LapSheet({ laps, index, onCorrect, onClose }: LapSheetProps) {
    const [lap, setLap] = useState(laps[index]);
    if (!lap) return null;
    return (
        <Sheet title={`Lap ${index + 1}`} onClose={onClose}>
            <StrokeChoices stroke={lap.stroke} onChoose={(stroke) => setLap(lapInStroke(lap, stroke))} />
            {lap.lengths.length === 0 ? (
                <Stepper
                    name="Lengths"
                    unit={lap.lengthCount === 1 ? 'length' : 'lengths'}
                    value={lap.lengthCount}
                    range={LENGTHS}
                    step={1}
                    onChange={(lengthCount) => setLap({ ...lap, lengthCount })}
                />
            ) : (
                <FieldNote hint="To join, split or delete a length, tap that length." />
            )}
            <Button
                label="Apply"
                disabled={lap === laps[index]}
                onPress={() => onCorrect(laps.map((other, at) => (at === index ? lap : other)))}
            />
        </Sheet>
    );
}
