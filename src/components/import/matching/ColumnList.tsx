/** A sheet's columns, each with a few of its values and what it is taken to hold. */
import { uniq } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ColumnMatch, ColumnUse } from '../../../models/columnMatch';
import type { Unit } from '../../../models/swim';
import type { Table } from '../../../services/import/csv/table';
import { samplesOf } from '../../../services/import/sheet/columnContents';
import { columnNameOf } from '../../../services/import/sheet/matchedCells';
import { space } from '../../../theme';
import { formatCount } from '../../../utils/format';
import AppText from '../../common/AppText';
import Button from '../../common/Button';
import Chip from '../../common/Chip';
import ListGroup from '../../common/ListGroup';
import Stack from '../../common/Stack';
import Tap from '../../common/Tap';
import ColumnSheet from './ColumnSheet';
import { nameOfUse } from './fieldWords';

interface ColumnListProps {
    table: Table;
    match: ColumnMatch;
    poolUnit: Unit;
    /** Something is still to be found among the columns, so none is folded away. */
    isSearching: boolean;
    onChange(column: number, use: ColumnUse | null): void;
}

/** In a wider sheet, the columns that the guess left out start folded away. */
const MOST_SHOWN_AT_FIRST = 6;
const LONGEST_SHOWN = 120;

export default function ColumnList({ table, match, poolUnit, isSearching, onChange }: ColumnListProps) {
    const columns = useMemo(
        () =>
            table.header.cells
                .map((_, index) => ({
                    index,
                    heading: columnNameOf(table.header, index).slice(0, LONGEST_SHOWN),
                    samples: uniq(samplesOf(table.rows, index))
                        .slice(0, 3)
                        .join(' · ')
                        .slice(0, LONGEST_SHOWN),
                }))
                .filter(({ samples }) => samples !== ''),
        [table],
    );
    const [folded, setFolded] = useState(() =>
        isSearching || columns.length <= MOST_SHOWN_AT_FIRST
            ? []
            : columns.filter(({ index }) => !match.columns[index]),
    );
    const [asked, setAsked] = useState<(typeof columns)[number] | null>(null);
    return (
        <>
            <ListGroup>
                {columns
                    .filter((column) => !folded.includes(column))
                    .map((column) => {
                        const use = match.columns[column.index] ?? null;
                        const label = nameOfUse(use, poolUnit);
                        return (
                            <Tap
                                key={column.index}
                                aria-label={`${column.heading}: ${label}`}
                                onPress={() => setAsked(column)}
                                style={styles.column}
                            >
                                <Stack style={styles.words}>
                                    <AppText variant="label" numberOfLines={2}>
                                        {column.heading}
                                    </AppText>
                                    <AppText variant="caption" ink="secondary" numberOfLines={1}>
                                        {column.samples}
                                    </AppText>
                                </Stack>
                                <Chip opens label={label} ink={use ? 'accent' : 'secondary'} />
                            </Tap>
                        );
                    })}
                {folded.length > 0 && (
                    <Button
                        compact
                        look="link"
                        label={`Show ${formatCount(folded.length, 'column')} left out`}
                        onPress={() => setFolded([])}
                    />
                )}
            </ListGroup>
            {asked && (
                <ColumnSheet
                    heading={asked.heading}
                    samples={asked.samples}
                    use={match.columns[asked.index] ?? null}
                    onChange={(use) => onChange(asked.index, use)}
                    onClose={() => setAsked(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    column: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-start',
        gap: space.sm,
        padding: space.md,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
});
