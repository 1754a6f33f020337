/** How many rows were left out and why, which opens the list of them. */
import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import type { SkippedRow } from '../../../models/fileReading';
import type { FileOutcome } from '../../../services/import/readFiles';
import { formatCount } from '../../../utils/format';
import ListRow from '../../common/ListRow';
import { skippedLine } from '../importWords';
import ReasonsSheet from './ReasonsSheet';

/** Rows that may have been swims come before hundreds of runs. */
const urgencyOf = ({ kind }: SkippedRow) => (kind === 'unreadable' ? 0 : kind === 'other-sport' ? 2 : 1);

export const hasSkippedRows = (file: FileOutcome) => file.skippedRows.length > 0;

export default function SkippedRows({ files }: { files: readonly FileOutcome[] }) {
    const [isOpen, setOpen] = useState(false);
    const rows = files.flatMap(({ skippedRows }) => skippedRows);
    const title = `${formatCount(rows.length, 'row')} left out`;
    const named = () =>
        files.flatMap(({ name, skippedRows }) =>
            skippedRows.map((row) => ({
                ...row,
                name: `Row ${row.row}${files.length > 1 ? ` of ${name}` : ''}`,
            })),
        );
    return (
        <>
            <ListRow
                icon="table-row-remove"
                ink={rows.every(({ kind }) => kind === 'other-sport') ? 'accent' : 'gold'}
                label={title}
                detail={skippedLine(rows)}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <ReasonsSheet
                    title={title}
                    reasons={sortBy(named(), [urgencyOf])}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}
