/** The number pad under the manual log, with the name and value of the cell that it is typing into. */
import { View } from 'react-native';
import { distanceOfLengths } from '../../analysis/metrics/totals';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { themedStyles } from '../../hooks/ui/useTheme';
import { entryAt } from '../../logForm/edits';
import type { Cell, LogForm } from '../../models/logForm';
import { column, radius, space } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Stack from '../common/Stack';
import NumberPad from '../pickers/NumberPad';
import { showEntry } from './logWords';

interface LogPadProps {
    editor: LogEditor;
    cell: Cell;
    bottomInset: number;
}

function promptFor(form: LogForm, { row, field }: Cell): string {
    if (row === null) return 'Total time, with rests';
    const each =
        Math.round(distanceOfLengths(Number(entryAt(form, { row, field: 'lengths' })), form.pool)) || 'lap';
    return {
        reps: 'How many times you swam it',
        lengths: 'Lengths in each lap',
        time: `Time for each ${each} (140 is 1:40)`,
        strokes: 'Strokes per length (optional)',
        rest: `Rest after each ${each} (optional)`,
    }[field];
}

export default function LogPad({ editor: { form, press, next, focusOn }, cell, bottomInset }: LogPadProps) {
    const styles = useStyles();
    const hide = () => focusOn(null);
    useAndroidBack(hide);
    return (
        <View style={[styles.pad, { paddingBottom: bottomInset + space.md }]}>
            <Row spread aria-live="polite" style={styles.prompt}>
                <AppText variant="small" ink="secondary" maxFontSizeMultiplier={1.3}>
                    {promptFor(form, cell)}
                </AppText>
                <Stack>
                    <AppText variant="title" maxFontSizeMultiplier={1.3}>
                        {showEntry(cell.field, entryAt(form, cell), true)}
                    </AppText>
                </Stack>
            </Row>
            <NumberPad onKey={press} enterLabel="Next" onEnter={next} onHide={hide} />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    pad: {
        ...column,
        gap: space.sm,
        paddingTop: space.sm,
        paddingHorizontal: space.md,
        borderTopLeftRadius: radius.button,
        borderTopRightRadius: radius.button,
        backgroundColor: colors.card,
    },
    prompt: { paddingHorizontal: space.xs },
}));
