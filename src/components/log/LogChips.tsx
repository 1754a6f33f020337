/** A typed swim's date, pool and total time. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { useToday } from '../../hooks/ui/useToday';
import { formatRecentDay, formatStart } from '../../utils/dates';
import { formatClock, formatPool } from '../../utils/format';
import Chip from '../common/Chip';
import FieldNote from '../common/FieldNote';
import Row from '../common/Row';
import DateSheet from '../pickers/DateSheet';
import PoolSheet from '../pickers/PoolSheet';
import { showEntry } from './logWords';

interface LogChipsProps {
    editor: LogEditor;
    /** Null until every row has a time. */
    elapsedSec: number | null;
}

export default function LogChips({
    editor: { form, focus, problems, change, focusOn },
    elapsedSec,
}: LogChipsProps) {
    const today = useToday();
    const [asking, setAsking] = useState<'date' | 'pool' | null>(null);
    const close = () => setAsking(null);
    const ask = (what: 'date' | 'pool') => {
        // The pad would otherwise take what is typed into the sheet.
        focusOn(null);
        setAsking(what);
    };
    const isTypingTotal = focus?.field === 'duration';
    const total =
        form.duration === '' && elapsedSec !== null
            ? formatClock(elapsedSec)
            : showEntry('duration', form.duration, isTypingTotal);
    const problem = problems.find(({ cell }) => cell.field === 'duration')?.message;
    return (
        <>
            <Row wrap style={styles.chips}>
                <Chip
                    name="Date"
                    icon="calendar-outline"
                    label={formatStart(form, today, formatRecentDay)}
                    onPress={() => ask('date')}
                />
                <Chip name="Pool" icon="pool" label={formatPool(form.pool)} onPress={() => ask('pool')} />
                <Chip
                    icon="timer-outline"
                    label={`Total ${total}`}
                    ink={problem ? 'danger' : isTypingTotal ? 'accent' : 'text'}
                    onPress={() => focusOn({ row: null, field: 'duration' })}
                />
            </Row>
            <FieldNote problem={problem} />
            {asking === 'date' && (
                <DateSheet
                    startAt={form.startAt}
                    onChoose={(startAt) => change({ ...form, startAt, hasClockTime: true })}
                    onClose={close}
                />
            )}
            {asking === 'pool' && (
                <PoolSheet pool={form.pool} onChoose={(pool) => change({ ...form, pool })} onClose={close} />
            )}
        </>
    );
}

const styles = StyleSheet.create({ chips: { rowGap: 10 } });
