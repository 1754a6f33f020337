/** The sheet for whichever part of a swim is being corrected by hand. */
import { amend, type Amendable, inPool } from '../../analysis/corrections/amend';
import type { Lap } from '../../models/swim';
import PoolSheet from '../pickers/PoolSheet';
import type { CorrectionTarget } from './corrections';
import LapSheet from './LapSheet';
import LengthSheet from './LengthSheet';

interface CorrectionSheetProps<S> {
    swim: S;
    target: CorrectionTarget;
    onChange(swim: S): unknown;
    onClose(): void;
}

export default function CorrectionSheet<S extends Amendable>({
    swim,
    target,
    onChange,
    onClose,
}: CorrectionSheetProps<S>) {
    if (target.kind === 'pool') {
        return (
            <PoolSheet pool={swim.pool} onChoose={(pool) => onChange(inPool(swim, pool))} onClose={onClose} />
        );
    }
    const onCorrect = (laps: readonly Lap[]) => {
        onClose();
        onChange(amend(swim, { laps }));
    };
    const common = { laps: swim.laps, onCorrect, onClose };
    return target.kind === 'lap' ? (
        <LapSheet {...common} index={target.lap} />
    ) : (
        <LengthSheet {...common} lap={target.lap} first={target.first} />
    );
}
