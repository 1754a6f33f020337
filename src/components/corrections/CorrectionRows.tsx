/** The corrections that concern a whole swim: its pool, and the way back to how it was recorded. */
import { useState } from 'react';
import { type Amendable, asRecorded } from '../../analysis/corrections/amend';
import { distanceOf } from '../../analysis/metrics/totals';
import { formatDistance, formatPool } from '../../utils/format';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import CorrectionSheet from './CorrectionSheet';

interface CorrectionRowsProps<S> {
    swim: S;
    onChange(swim: S): unknown;
    /** The preview asks for the pool itself, as part of the recording. */
    inPreview?: boolean;
}

export default function CorrectionRows<S extends Amendable>({
    swim,
    onChange,
    inPreview,
}: CorrectionRowsProps<S>) {
    const [isAskingPool, setAskingPool] = useState(false);
    const { pool, recorded } = swim;
    if (inPreview && !recorded) return null;
    return (
        <Section title="Corrections">
            <ListGroup>
                {!inPreview && (
                    <ListRow
                        icon="pool"
                        label="Change the pool"
                        value={formatPool(pool)}
                        onPress={() => setAskingPool(true)}
                    />
                )}
                {recorded && (
                    <ListRow
                        icon="backup-restore"
                        label="Back to as recorded"
                        detail={`Undoes every fix, edit and mark, back to ${formatDistance(distanceOf(recorded), recorded.pool.unit)}`}
                        onPress={() => onChange(asRecorded(swim))}
                    />
                )}
            </ListGroup>
            {isAskingPool && (
                <CorrectionSheet
                    swim={swim}
                    target={{ kind: 'pool' }}
                    onChange={onChange}
                    onClose={() => setAskingPool(false)}
                />
            )}
        </Section>
    );
}
