/** A swim's note and effort, and the way to change them. */
import { useState } from 'react';
import { withRemarks } from '../../analysis/corrections/marks';
import { EFFORT } from '../../models/limits';
import type { Remarks } from '../../models/swim';
import ListRow from '../common/ListRow';
import RemarksSheet from './RemarksSheet';

interface RemarksRowProps<S> {
    swim: S;
    onChange(swim: S): unknown;
}

export default function RemarksRow<S extends Remarks>({ swim, onChange }: RemarksRowProps<S>) {
    const [isOpen, setOpen] = useState(false);
    const felt = swim.effort ? `Felt ${swim.effort} of ${EFFORT.max}` : undefined;
    return (
        <>
            <ListRow
                icon="note-text-outline"
                label={swim.note ?? 'Add a note'}
                detail={felt ?? (swim.note ? undefined : 'And how hard it felt')}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <RemarksSheet
                    remarks={swim}
                    onChange={(remarks) => onChange(withRemarks(swim, remarks))}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}
