/** One row of the manual log: its cells, then what they add up to, or what is wrong with them. */
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { STROKE_WORDS } from '../../data/labels';
import type { UpdateTyping } from '../../hooks/forms/useLogForm';
import type { CellProblem } from '../../logForm/problems';
import { entryOfRow, gapFieldOf, isBlank, lapOfRow, repsOf } from '../../logForm/rows';
import { type Column, columnOf, focusedIn } from '../../logForm/typing';
import type { ExtentField, LogRow, RowField } from '../../models/logForm';
import type { Pool } from '../../models/swim';
import { space } from '../../theme';
import { formatClock } from '../../utils/format';
import FieldNote from '../common/FieldNote';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Stack from '../common/Stack';
import LogCell from './LogCell';
import { COLUMN_WEIGHTS, FIELD_WORDS, rowSummary, showEntry } from './logWords';

export interface RowSheetTarget {
    kind: 'stroke' | 'more';
    index: number;
}

export interface LogRowViewProps {
    index: number;
    row: LogRow;
    pool: Pool;
    extent: ExtentField;
    estimateSec: number | null;
    focus: { field: RowField; ghost: string } | null;
    problems: readonly CellProblem[];
    update: UpdateTyping;
    onOpen(target: RowSheetTarget): void;
}

export const CELL_GAP = 3;

const FIRST_HINT = 'A row for each set. Times are optional.';

function LogRowView({
    index,
    row,
    pool,
    extent,
    estimateSec,
    focus,
    problems,
    update,
    onOpen,
}: LogRowViewProps) {
    const name = `Row ${index + 1}`;
    const cellOf = (column: Column, usual: RowField) => {
        const isFocused = focus !== null && columnOf(focus.field) === column;
        const field = isFocused ? focus.field : usual;
        const entry = entryOfRow(row, field, pool);
        const standIn = field === 'reps' ? String(repsOf(row)) : isFocused ? focus.ghost : '';
        const isEstimate = field === 'time' && !entry && !standIn && estimateSec !== null;
        return (
            <LogCell
                name={`${name} ${FIELD_WORDS[field].name}${isFocused && focus.ghost ? ', suggested' : ''}`}
                text={
                    isEstimate
                        ? `≈${formatClock(estimateSec)}`
                        : showEntry(field, entry || standIn, isFocused)
                }
                prefix={field === 'sendOff' ? 'on' : undefined}
                weight={COLUMN_WEIGHTS[column]}
                isFaint={field === 'reps' ? isBlank(row) : !entry}
                isFocused={isFocused}
                isWrong={problems.some(({ cell }) => cell.row !== null && columnOf(cell.field) === column)}
                onPress={() => update((typing) => focusedIn(typing, index, column))}
            />
        );
    };
    return (
        <Stack>
            <Row style={styles.cells}>
                {cellOf('reps', 'reps')}
                <LogCell
                    name={`${name} stroke`}
                    text={STROKE_WORDS[lapOfRow(row, pool).stroke].label}
                    weight={COLUMN_WEIGHTS.stroke}
                    isFaint={isBlank(row)}
                    onPress={() => onOpen({ kind: 'stroke', index })}
                />
                {cellOf('extent', extent)}
                {cellOf('time', 'time')}
                {cellOf('strokes', 'strokes')}
                {cellOf('gap', gapFieldOf(row, pool) ?? 'rest')}
            </Row>
            <Row gap="xs">
                <Stack grow style={styles.note}>
                    <FieldNote
                        hint={rowSummary(row, pool) || (index === 0 ? FIRST_HINT : '')}
                        problem={problems.map(({ message }) => message).join(' ')}
                    />
                </Stack>
                {focus && (
                    <IconButton
                        icon="dots-horizontal"
                        ink="accent"
                        label={`More for row ${index + 1}`}
                        onPress={() => onOpen({ kind: 'more', index })}
                    />
                )}
            </Row>
        </Stack>
    );
}

// A key changes one row, and the others keep the same `row`, so comparing them is quick.
export default memo(LogRowView, isEqual);

const styles = StyleSheet.create({ cells: { gap: CELL_GAP }, note: { padding: space.xs } });
