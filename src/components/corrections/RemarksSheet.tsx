/** Asks for a swim's note and effort. However it is closed, what was written is kept. */
import { useState } from 'react';
import { MAX_NOTE_LENGTH } from '../../models/limits';
import type { Remarks } from '../../models/swim';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';
import EffortChoices from '../pickers/EffortChoices';

interface RemarksSheetProps {
    remarks: Remarks;
    onChange(remarks: Remarks): unknown;
    onClose(): void;
}

export default function RemarksSheet({ remarks, onChange, onClose }: RemarksSheetProps) {
    const [note, setNote] = useState(remarks.note ?? '');
    const [effort, setEffort] = useState(remarks.effort);
    const finish = () => {
        onClose();
        if (note.trim() !== (remarks.note ?? '') || effort !== remarks.effort) onChange({ note, effort });
    };
    return (
        <Sheet title="Note and effort" onClose={finish}>
            <TextField
                multiline
                label="Note"
                placeholder="Anything to remember?"
                autoCapitalize="sentences"
                autoCorrect
                maxLength={MAX_NOTE_LENGTH}
                defaultValue={remarks.note}
                onChangeText={setNote}
            />
            <EffortChoices effort={effort} onChoose={setEffort} />
            <Button label="Done" onPress={finish} />
        </Sheet>
    );
}
