/** A swim's total time, which is its laps and rests added up until it is typed. */
import { StyleSheet } from 'react-native';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import type { FormReading } from '../../logForm/readForm';
import { focusedOn } from '../../logForm/typing';
import { DURATION_CELL } from '../../models/logForm';
import AppText from '../common/AppText';
import Row from '../common/Row';
import LogCell from './LogCell';
import { FIELD_WORDS, showTotal } from './logWords';

interface TotalCellProps {
    editor: LogEditor;
    reading: FormReading;
}

export default function TotalCell({ editor: { typing, form, problems, update }, reading }: TotalCellProps) {
    const isFocused = typing.focus?.field === 'duration';
    return (
        <Row>
            <AppText aria-hidden variant="caption" ink="secondary" maxFontSizeMultiplier={1.3}>
                {FIELD_WORDS.duration.label}
            </AppText>
            <Row style={styles.cell}>
                <LogCell
                    name={FIELD_WORDS.duration.label}
                    text={showTotal(form, reading, isFocused)}
                    weight={1}
                    isFaint={reading.totalSec === null}
                    isFocused={isFocused}
                    isWrong={problems.some(({ cell }) => cell.row === null)}
                    onPress={() => update((before) => focusedOn(before, DURATION_CELL))}
                />
            </Row>
        </Row>
    );
}

const styles = StyleSheet.create({ cell: { width: 84 } });
