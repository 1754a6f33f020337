/** The sheets that change a whole log form. */
import { withRemarks } from '../../analysis/corrections/marks';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import RemarksSheet from '../corrections/RemarksSheet';
import PoolSheet from '../pickers/PoolSheet';
import StartSheet from '../pickers/StartSheet';
import EarlierSwimSheet from './EarlierSwimSheet';

export type LogSheetName = 'date' | 'pool' | 'note' | 'earlier';

interface LogSheetsProps {
    name: LogSheetName;
    editor: LogEditor;
    onClose(): void;
}

export default function LogSheets({ name, editor, onClose }: LogSheetsProps) {
    const { form, change } = editor;
    switch (name) {
        case 'date':
            return (
                <StartSheet
                    start={form}
                    onChoose={(start) => change({ ...form, ...start, startAssumed: false })}
                    onClose={onClose}
                />
            );
        case 'pool':
            return (
                <PoolSheet
                    pool={form.pool}
                    onChoose={(pool) => change({ ...form, pool })}
                    onClose={onClose}
                />
            );
        case 'note':
            return (
                <RemarksSheet
                    remarks={form}
                    onChange={(remarks) => change(withRemarks(form, remarks))}
                    onClose={onClose}
                />
            );
        case 'earlier':
            return <EarlierSwimSheet editor={editor} onClose={onClose} />;
    }
}
