/** One row of the manual log: its cells, then what they add up to, or what is wrong with them. */
import { StyleSheet } from 'react-native';
import { distanceOfLengths, pacePer100 } from '../../analysis/metrics/totals';
import { repsTimesDistance } from '../../analysis/sets/names';
import { STROKE_WORDS } from '../../data/labels';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { hasOpenTarget, isSameCell } from '../../logForm/edits';
import { type FilledRow, lapOfRow } from '../../logForm/rows';
import type { Pool } from '../../models/swim';
import { space } from '../../theme';
import { formatClock, formatPace } from '../../utils/format';
import FieldNote from '../common/FieldNote';
import Row from '../common/Row';
import Stack from '../common/Stack';
import LogCell from './LogCell';
import { COLUMNS, showEntry } from './logWords';

interface LogRowViewProps {
    editor: LogEditor;
    index: number;
    filled: FilledRow;
    onPickStroke(): void;
}

function summaryOf(row: FilledRow, pool: Pool): string {
    const lap = lapOfRow(row);
    const distance = distanceOfLengths(lap.lengthCount, pool);
    const parts = [
        distance > 0
            ? `${repsTimesDistance(Number(row.reps), distance)} ${pool.unit}`
            : 'A lap is the lengths between two rests',
        distance > 0 && lap.timeSec > 0 && formatPace(pacePer100(lap.timeSec, distance), pool.unit),
        hasOpenTarget(row) && `target ${formatClock(row.targetSec)}`,
        row.original?.lengths.length && lap.lengths.length === 0 && 'replaces its timed lengths',
    ];
    return parts.filter(Boolean).join(' · ');
}

export default function LogRowView({
    editor: { form, focus, problems, focusOn },
    index,
    filled,
    onPickStroke,
}: LogRowViewProps) {
    const own = problems.filter(({ cell }) => cell.row === index);
    return (
        <Stack gap="xs">
            <Row style={styles.cells}>
                {COLUMNS.map(({ field, name, weight }) => {
                    const common = {
                        name: `Row ${index + 1} ${name}`,
                        weight,
                        isGhost: !form.rows[index]?.[field],
                    };
                    if (field === 'stroke')
                        return (
                            <LogCell
                                key={field}
                                {...common}
                                text={STROKE_WORDS[filled.stroke].label}
                                onPress={onPickStroke}
                            />
                        );
                    const cell = { row: index, field };
                    const isFocused = isSameCell(focus, cell);
                    return (
                        <LogCell
                            key={field}
                            {...common}
                            text={showEntry(field, filled[field], isFocused)}
                            isFocused={isFocused}
                            isWrong={own.some((problem) => isSameCell(problem.cell, cell))}
                            onPress={() => focusOn(cell)}
                        />
                    );
                })}
            </Row>
            <Stack style={styles.note}>
                <FieldNote
                    hint={summaryOf(filled, form.pool)}
                    problem={own.map(({ message }) => message).join(' ')}
                />
            </Stack>
        </Stack>
    );
}

const styles = StyleSheet.create({ cells: { gap: 3 }, note: { paddingHorizontal: space.xs } });
