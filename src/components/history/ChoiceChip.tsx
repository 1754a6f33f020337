/** A chip that names what is chosen, and opens the other choices where there are any. */
import { useState } from 'react';
import Chip from '../common/Chip';
import ChoiceSheet, { type ChoiceProps } from './ChoiceSheet';

export default function ChoiceChip<T>(choice: ChoiceProps<T>) {
    const [isOpen, setOpen] = useState(false);
    const hasOthers = choice.choices.length > 1;
    return (
        <>
            <Chip
                name={choice.name}
                label={choice.labelOf(choice.chosen)}
                opens={hasOthers}
                onPress={hasOthers ? () => setOpen(true) : undefined}
            />
            {isOpen && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
        </>
    );
}
