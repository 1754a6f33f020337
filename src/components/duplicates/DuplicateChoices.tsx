/** Skip, Keep both or Replace, as a choice that stands until the swims are saved. */
import { DUPLICATE_CHOICES, type DuplicateChoice } from '../../models/duplicate';
import Pills from '../common/Pills';
import { CHOICE_LABELS } from './duplicateWords';

interface DuplicateChoicesProps {
    /** Null when it stands for several swims whose choices differ. */
    chosen: DuplicateChoice | null;
    onChoose(choice: DuplicateChoice): unknown;
}

export default function DuplicateChoices(props: DuplicateChoicesProps) {
    return (
        <Pills
            {...props}
            name="What to do"
            choices={DUPLICATE_CHOICES}
            labelOf={(choice) => CHOICE_LABELS[choice]}
        />
    );
}
