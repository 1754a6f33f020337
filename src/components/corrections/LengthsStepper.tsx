/** A lap's number of lengths, to nudge or key in. */
import { MAX_LENGTHS_PER_SWIM } from '../../models/limits';
import Stepper from '../pickers/Stepper';

interface LengthsStepperProps {
    lengthCount: number;
    most?: number;
    onChange(lengthCount: number): void;
}

export default function LengthsStepper({
    lengthCount,
    most = MAX_LENGTHS_PER_SWIM,
    onChange,
}: LengthsStepperProps) {
    return (
        <Stepper
            name="Lengths"
            unit={lengthCount === 1 ? 'length' : 'lengths'}
            value={lengthCount}
            range={{ min: 1, max: most }}
            step={1}
            onChange={onChange}
        />
    );
}
