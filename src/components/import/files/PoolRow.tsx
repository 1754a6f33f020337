/** A pool, which opens the choice of another. */
import { useState } from 'react';
import type { Pool } from '../../../models/swim';
import { formatPool } from '../../../utils/format';
import ListRow from '../../common/ListRow';
import PoolSheet from '../../pickers/PoolSheet';

interface PoolRowProps {
    pool: Pool;
    /** What the file doesn't say, until the swimmer has. */
    unsaid: 'pool' | 'unit' | null;
    onChoose(pool: Pool): unknown;
}

export default function PoolRow({ pool, unsaid, onChoose }: PoolRowProps) {
    const [isOpen, setOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="pool"
                ink={unsaid ? 'gold' : 'accent'}
                label={`${formatPool(pool)} pool${unsaid ? '?' : ''}`}
                detail={unsaid ? `The file names no ${unsaid}` : undefined}
                onPress={() => setOpen(true)}
            />
            {isOpen && <PoolSheet pool={pool} onChoose={onChoose} onClose={() => setOpen(false)} />}
        </>
    );
}
