/** Asks for a row's stroke, and any kit that it was swum with. */
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { rowAt, withRow } from '../../logForm/edits';
import { lapOfRow } from '../../logForm/rows';
import type { RowPlace } from '../../models/logForm';
import FieldNote from '../common/FieldNote';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import { KIT_EFFECT } from '../corrections/corrections';
import KitChoices from '../pickers/KitChoices';
import StrokeChoices from '../pickers/StrokeChoices';

interface StrokeSheetProps {
    editor: LogEditor;
    place: RowPlace;
    onClose(): void;
}

export default function StrokeSheet({ editor: { form, change }, place, onClose }: StrokeSheetProps) {
    const lap = lapOfRow(rowAt(form, place), form.pool);
    return (
        <Sheet title="Stroke and kit" onClose={onClose}>
            <StrokeChoices
                stroke={lap.stroke}
                onChoose={(stroke) => {
                    change(withRow(form, place, { stroke }));
                    onClose();
                }}
            />
            <Stack>
                <KitChoices kit={lap.kit} onChoose={(kit) => change(withRow(form, place, { kit }))} />
                <FieldNote hint={KIT_EFFECT} />
            </Stack>
        </Sheet>
    );
}
