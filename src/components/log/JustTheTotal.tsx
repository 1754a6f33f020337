/** A swim as a distance and a time. */
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { KIT_NAMES } from '../../data/kit';
import { STROKE_WORDS } from '../../data/labels';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { themedStyles } from '../../hooks/ui/useTheme';
import { type FormReading, hasOwnTotal } from '../../logForm/readForm';
import { entryOfRow, lapOfRow } from '../../logForm/rows';
import { columnOf, focusedIn } from '../../logForm/typing';
import { radius, space } from '../../theme';
import { formatNumber } from '../../utils/format';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import FieldNote from '../common/FieldNote';
import { pageContent } from '../common/Page';
import Row from '../common/Row';
import Tap from '../common/Tap';
import CheckChip from '../pickers/CheckChip';
import { FIELD_WORDS, showCell } from './logWords';
import StrokeSheet from './StrokeSheet';
import TotalCell from './TotalCell';
import TotalProblem from './TotalProblem';

interface JustTheTotalProps {
    editor: LogEditor;
    reading: FormReading;
    above: ReactNode;
}

/** Here the pad leaves little room above it. */
const SHORT_SCREEN = 700;

export default function JustTheTotal({ editor, reading, above }: JustTheTotalProps) {
    const styles = useStyles();
    const { typing, form, problems, update, change } = editor;
    const { whole, pool, nonStop } = form;
    const isShort = useWindowDimensions().height < SHORT_SCREEN;
    const { focus } = typing;
    const [isAskingStroke, setAskingStroke] = useState(false);
    const { stroke, kit = [] } = lapOfRow(whole, pool);
    const lengths = Number(entryOfRow(whole, 'lengths', pool));
    const own = problems.filter(({ cell }) => cell.row === 'whole');

    const tileOf = (field: 'distance' | 'time', unit: string, caption: string) => {
        const column = columnOf(field);
        const isFocused = focus?.row === 'whole' && columnOf(focus.field) === column;
        const isWrong = own.some(({ cell }) => cell.row !== null && columnOf(cell.field) === column);
        const entry = entryOfRow(whole, field, pool);
        const text = showCell(form, { row: 'whole', field }, isFocused);
        return (
            <Tap
                aria-label={`${FIELD_WORDS[field].label}: ${text} ${unit}`.trim()}
                onPress={() => update((before) => focusedIn(before, 'whole', column))}
                style={[
                    styles.tile,
                    isShort && styles.short,
                    isFocused && styles.focused,
                    isWrong && styles.wrong,
                ]}
            >
                <AppText variant="caption" ink="secondary">
                    {FIELD_WORDS[field].label}
                </AppText>
                <AppText
                    variant="display"
                    ink={entry ? 'text' : 'secondary'}
                    maxFontSizeMultiplier={1.2}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                >
                    {text}
                    <AppText variant="small" ink="secondary">
                        {unit && ` ${unit}`}
                    </AppText>
                </AppText>
                <AppText variant="caption" ink="secondary">
                    {caption}
                </AppText>
            </Tap>
        );
    };
    return (
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={[pageContent, styles.content]}>
            {above}
            <Row style={styles.tiles}>
                {tileOf(
                    'distance',
                    pool.unit,
                    lengths > 0
                        ? `${formatNumber(lengths, 1)} ${lengths === 1 ? 'length' : 'lengths'}`
                        : 'or count lengths',
                )}
                {tileOf('time', '', nonStop ? 'with no rests' : 'rests included')}
            </Row>
            <FieldNote problem={own.map(({ message }) => message).join(' ')} />
            <Row wrap>
                <Chip
                    opens
                    name="Stroke"
                    label={[
                        STROKE_WORDS[stroke].label,
                        ...kit.map((piece) => KIT_NAMES[piece].toLowerCase()),
                    ].join(', ')}
                    onPress={() => setAskingStroke(true)}
                />
                <CheckChip
                    label="I swam it non-stop"
                    isChecked={nonStop}
                    onChange={(isOn) => change({ ...form, nonStop: isOn })}
                />
            </Row>
            {nonStop && <FieldNote hint="A non-stop swim can set a record and your reference pace." />}
            {hasOwnTotal(form) && <TotalCell editor={editor} reading={reading} />}
            <TotalProblem editor={editor} />
            {isAskingStroke && (
                <StrokeSheet editor={editor} place="whole" onClose={() => setAskingStroke(false)} />
            )}
        </ScrollView>
    );
}

const useStyles = themedStyles((colors) => ({
    content: { paddingBottom: space.sm },
    tiles: { alignItems: 'stretch' },
    tile: {
        flex: 1,
        gap: 2,
        paddingVertical: space.lg,
        paddingLeft: space.lg,
        paddingRight: space.xs,
        borderRadius: radius.card,
        borderWidth: 2,
        borderColor: colors.raised,
        backgroundColor: colors.card,
    },
    short: { paddingVertical: space.xs },
    focused: { borderColor: colors.accent },
    wrong: { borderColor: colors.danger },
}));
