/** Marks the kit that some laps were swum with. */
import { useState } from 'react';
import type { Amendable } from '../../analysis/corrections/amend';
import { withKit } from '../../analysis/corrections/marks';
import type { LapRange } from '../../models/session';
import { KITS } from '../../models/swim';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import Sheet from '../common/Sheet';
import KitChoices from '../pickers/KitChoices';
import { type CorrectionProps, KIT_EFFECT } from './corrections';

interface KitSheetProps<S> extends CorrectionProps<S> {
    laps: LapRange;
    title: string;
}

export default function KitSheet<S extends Amendable>({
    swim,
    laps,
    title,
    onChange,
    onClose,
}: KitSheetProps<S>) {
    const swum = swim.laps.slice(laps.first, laps.last + 1);
    const [kit, setKit] = useState(() =>
        KITS.filter((piece) => swum.some((lap) => lap.kit?.includes(piece))),
    );
    const apply = () => {
        onClose();
        onChange(withKit(swim, laps, kit));
    };
    return (
        <Sheet title={title} onClose={onClose}>
            <KitChoices kit={kit} onChoose={setKit} />
            <FieldNote hint={KIT_EFFECT} />
            <Button label="Apply" onPress={apply} />
        </Sheet>
    );
}
