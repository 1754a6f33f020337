/** What can be done with a whole row: split, repeat, insert above, move or remove it. */
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { rowAt, withoutRow, withRowMoved, withRowRepeated, withRowSplit } from '../../logForm/edits';
import { lapOfRow, repsOf } from '../../logForm/rows';
import { afterNewRow, type Column, focusedIn, focusedOn, type Typing } from '../../logForm/typing';
import type { LogForm } from '../../models/logForm';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import type { RowSheetTarget } from './LogRowView';
import StrokeSheet from './StrokeSheet';

interface RowSheetProps {
    editor: LogEditor;
    target: RowSheetTarget;
    onClose(): void;
}

const MOST_TO_SPLIT = 100;

export default function RowSheet({ editor, target: { kind, index }, onClose }: RowSheetProps) {
    if (kind === 'stroke') return <StrokeSheet editor={editor} place={index} onClose={onClose} />;

    const { form, update } = editor;
    const row = rowAt(form, index);
    const reps = repsOf(row);
    const finish = (change: (typing: Typing) => Typing) => {
        onClose();
        update(change);
    };
    const goOnIn = (changed: LogForm, place: number, column: Column) =>
        finish((typing) => focusedIn({ ...typing, form: changed }, place, column));
    const moveTo = (to: number) => goOnIn(withRowMoved(form, index, to), to, 'reps');
    return (
        <Sheet title={`Row ${index + 1}`} onClose={onClose}>
            <ListGroup>
                {reps > 1 && reps <= MOST_TO_SPLIT && (
                    <ListRow
                        icon="arrow-split-horizontal"
                        label={`Split into ${reps} rows`}
                        detail="To give each repeat its own time"
                        onPress={() => goOnIn(withRowSplit(form, index), index, 'time')}
                    />
                )}
                {lapOfRow(row, form.pool).lengthCount > 0 && (
                    <ListRow
                        icon="content-copy"
                        label="Repeat it below"
                        onPress={() => goOnIn(withRowRepeated(form, index), index + 1, 'time')}
                    />
                )}
                <ListRow
                    icon="plus"
                    label="Insert a row above"
                    onPress={() => finish((typing) => afterNewRow(typing, index))}
                />
                {index > 0 && <ListRow icon="arrow-up" label="Move up" onPress={() => moveTo(index - 1)} />}
                {index < form.rows.length - 1 && (
                    <ListRow icon="arrow-down" label="Move down" onPress={() => moveTo(index + 1)} />
                )}
                <ListRow
                    icon="trash-can-outline"
                    ink="danger"
                    label="Remove it"
                    onPress={() =>
                        finish((typing) => focusedOn({ ...typing, form: withoutRow(form, index) }, null))
                    }
                />
            </ListGroup>
        </Sheet>
    );
}
