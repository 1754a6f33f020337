/** A typed swim's date, pool and note. */
import { StyleSheet } from 'react-native';
import { useDay } from '../../hooks/ui/useDay';
import type { LogForm } from '../../models/logForm';
import { formatRecentDay, formatStart } from '../../utils/days';
import { formatPool } from '../../utils/format';
import Chip from '../common/Chip';
import Row from '../common/Row';
import type { LogSheetName } from './LogSheets';

interface LogChipsProps {
    form: LogForm;
    onOpen(sheet: LogSheetName): void;
}

export default function LogChips({ form, onOpen }: LogChipsProps) {
    const today = useDay();
    const hasRemarks = Boolean(form.note ?? form.effort);
    return (
        <Row wrap style={styles.chips}>
            <Chip
                name="Date"
                icon="calendar-outline"
                label={formatStart(form, today, formatRecentDay)}
                onPress={() => onOpen('date')}
            />
            <Chip name="Pool" icon="pool" label={formatPool(form.pool)} onPress={() => onOpen('pool')} />
            <Chip
                icon={hasRemarks ? 'check' : 'note-text-outline'}
                ink={hasRemarks ? 'accent' : 'text'}
                label="Note"
                onPress={() => onOpen('note')}
            />
        </Row>
    );
}

const styles = StyleSheet.create({ chips: { rowGap: 10 } });
