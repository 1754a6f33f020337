/** The sheet for whichever part of a swim is being corrected by hand. */
import { type Amendable, inPool } from '../../analysis/corrections/amend';
import PoolSheet from '../pickers/PoolSheet';
import type { CorrectionProps, CorrectionTarget } from './corrections';
import LapSheet from './LapSheet';
import LengthSheet from './LengthSheet';

interface CorrectionSheetProps<S> extends CorrectionProps<S> {
    target: CorrectionTarget;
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
    const finish = (changed: S) => {
        onClose();
        onChange(changed);
    };
    const common = { swim, onChange: finish, onClose };
    return target.kind === 'lap' ? (
        <LapSheet {...common} index={target.lap} />
    ) : (
        <LengthSheet {...common} lap={target.lap} first={target.first} />
    );
}
