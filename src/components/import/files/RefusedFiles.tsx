/** The files of an import that can't be read: a few with their reasons, or a count that opens the list. */
import { useState } from 'react';
import type { FileOutcome } from '../../../services/import/readFiles';
import { formatCount } from '../../../utils/format';
import ListGroup from '../../common/ListGroup';
import ListRow from '../../common/ListRow';
import ReasonsSheet from './ReasonsSheet';

const SHOWN_IN_FULL = 2;

export default function RefusedFiles({ files }: { files: readonly FileOutcome[] }) {
    const [isOpen, setOpen] = useState(false);
    const reasons = files.map(({ name, refusal }) => ({ name, reason: refusal?.message ?? '' }));
    const title = `${formatCount(files.length, 'file')} not read`;
    if (files.length <= SHOWN_IN_FULL) {
        return (
            <ListGroup>
                {reasons.map(({ name, reason }, index) => (
                    <ListRow
                        key={index}
                        icon="alert-circle-outline"
                        ink="danger"
                        label={name}
                        detail={reason}
                    />
                ))}
            </ListGroup>
        );
    }
    return (
        <>
            <ListRow
                icon="alert-circle-outline"
                ink="danger"
                label={title}
                detail="See why"
                onPress={() => setOpen(true)}
            />
            {isOpen && <ReasonsSheet title={title} reasons={reasons} onClose={() => setOpen(false)} />}
        </>
    );
}
