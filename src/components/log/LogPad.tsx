/** The number pad under the manual log, with the name and value of the cell that it is typing into. */
import { View } from 'react-native';
import { useFlag } from '../../hooks/app/useFlag';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { FormReading } from '../../logForm/readForm';
import { entryKindOf } from '../../logForm/rows';
import {
    afterChoosingExtent,
    afterChoosingGap,
    afterKey,
    afterNext,
    afterTakingGhost,
    entryAt,
    focusedOn,
    ghostOf,
} from '../../logForm/typing';
import {
    type Cell,
    EXTENT_FIELDS,
    type ExtentField,
    GAP_FIELDS,
    type GapField,
    type LogForm,
} from '../../models/logForm';
import { column, radius, space, TOUCH_TARGET } from '../../theme';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Pills from '../common/Pills';
import Row from '../common/Row';
import Stack from '../common/Stack';
import NumberPad from '../pickers/NumberPad';
import { FIELD_WORDS, showCell, showEntry, showTotal } from './logWords';

interface LogPadProps {
    editor: LogEditor;
    reading: FormReading;
    cell: Cell;
    bottomInset: number;
}

function promptFor(form: LogForm, { row, field }: Cell): string {
    if (row === null) return 'Total time, with rests';
    if (row === 'whole') return 'Time in the pool';
    if (field === 'reps') return 'How many times you swam it';
    if (field === 'strokes') return 'Strokes per length (optional)';
    return `Time for each ${entryAt(form, { row, field: 'distance' }) || 'lap'} (140 is 1:40)`;
}

const labelOf = (field: Cell['field']) => FIELD_WORDS[field].label;

/** What the cell takes. Where that can be said in two ways, it is a choice, which is remembered. */
function Prompt({ editor: { form, update }, cell }: Pick<LogPadProps, 'editor' | 'cell'>) {
    const styles = useStyles();
    const [, rememberExtent] = useFlag('logDistanceAs');
    const [, rememberGap] = useFlag('logRestAs');
    const extent = EXTENT_FIELDS.find((field) => field === cell.field);
    const gap = GAP_FIELDS.find((field) => field === cell.field);
    if (!extent && !gap) {
        return (
            <AppText variant="small" ink="secondary" maxFontSizeMultiplier={1.3}>
                {promptFor(form, cell)}
            </AppText>
        );
    }
    return (
        <View style={styles.choice}>
            {extent && (
                <Pills<ExtentField>
                    name="Count by"
                    choices={EXTENT_FIELDS}
                    chosen={extent}
                    labelOf={labelOf}
                    onChoose={(field) => {
                        if (cell.row !== 'whole') rememberExtent(field);
                        update((typing) => afterChoosingExtent(typing, field));
                    }}
                />
            )}
            {gap && (
                <Pills<GapField>
                    name="Between repeats"
                    choices={GAP_FIELDS}
                    chosen={gap}
                    labelOf={labelOf}
                    onChoose={(field) => {
                        rememberGap(field);
                        update((typing) => afterChoosingGap(typing, field));
                    }}
                />
            )}
        </View>
    );
}

export default function LogPad({ editor, reading, cell, bottomInset }: LogPadProps) {
    const styles = useStyles();
    const { typing, form, update } = editor;
    const hide = () => update((before) => focusedOn(before, null));
    useAndroidBack(hide);
    const ghost = ghostOf(typing);
    return (
        <View style={[styles.pad, { paddingBottom: bottomInset + space.md }]}>
            <Row spread aria-live="polite" collapsable={false} style={styles.prompt}>
                <Prompt editor={editor} cell={cell} />
                <Stack>
                    {ghost ? (
                        <Chip
                            icon="check"
                            ink="accent"
                            label={`Use ${showEntry(cell.field, ghost)}`}
                            onPress={() => update(afterTakingGhost)}
                        />
                    ) : (
                        <AppText variant="title" maxFontSizeMultiplier={1.3}>
                            {cell.row === null ? showTotal(form, reading, true) : showCell(form, cell, true)}
                        </AppText>
                    )}
                </Stack>
            </Row>
            <NumberPad
                kind={entryKindOf(cell)}
                onKey={(key) => update((before) => afterKey(before, key))}
                enterLabel={afterNext(typing).focus ? 'Next' : 'Done'}
                onEnter={() => update(afterNext)}
                onHide={hide}
            />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    pad: {
        ...column,
        gap: 6,
        paddingTop: 6,
        paddingHorizontal: space.md,
        borderTopLeftRadius: radius.button,
        borderTopRightRadius: radius.button,
        backgroundColor: colors.card,
    },
    prompt: { minHeight: TOUCH_TARGET, paddingHorizontal: space.xs },
    choice: { minWidth: 190, flexShrink: 1, marginLeft: -space.xs },
}));
