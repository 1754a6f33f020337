/** The manual log: sets or just the total, what they come to, Save, and the number pad. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLogForm } from '../../hooks/forms/useLogForm';
import type { LogStart } from '../../hooks/forms/useLogStart';
import { withTotalsOnly } from '../../logForm/edits';
import { readForm } from '../../logForm/readForm';
import { readyToType } from '../../logForm/typing';
import { column, space } from '../../theme';
import Button from '../common/Button';
import ConfirmButton from '../common/ConfirmButton';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import Pills from '../common/Pills';
import Row from '../common/Row';
import Screen from '../common/Screen';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import DuplicatePrompt from '../duplicates/DuplicatePrompt';
import CountingChoice from './CountingChoice';
import JustTheTotal from './JustTheTotal';
import LogChips from './LogChips';
import LogPad from './LogPad';
import LogSheets, { type LogSheetName } from './LogSheets';
import LogTable from './LogTable';
import QuestionSheet from './QuestionSheet';
import RunningTotals from './RunningTotals';

interface ManualLogProps {
    title: string;
    start: LogStart;
}

export default function ManualLog({ title, start }: ManualLogProps) {
    const editor = useLogForm(start);
    const { bottom } = useSafeAreaInsets();
    const [sheet, setSheet] = useState<LogSheetName | null>(null);
    const { form, question, duplicate, update } = editor;
    const reading = readForm(form);
    // The pad would otherwise take what a keyboard types into the sheet.
    const focus = sheet ? null : editor.typing.focus;
    // A stored swim of many laps has more to lose than its total.
    const canBeATotal = !start.workout || start.fresh.whole.original !== undefined;

    const above = (
        <Stack gap="md">
            {canBeATotal && (
                <Pills
                    name="What to log"
                    choices={[false, true]}
                    chosen={form.totalsOnly}
                    labelOf={(totalsOnly) => (totalsOnly ? 'Just the total' : 'Sets')}
                    onChoose={(totalsOnly) =>
                        update((typing) => readyToType({ ...typing, form: withTotalsOnly(form, totalsOnly) }))
                    }
                />
            )}
            <LogChips form={form} onOpen={setSheet} />
            {editor.isRestored && (
                <ListRow icon="pencil-outline" label="Your unsaved draft">
                    <ConfirmButton
                        label="Start again"
                        consequence="What you typed here is discarded."
                        confirmLabel="Discard the draft"
                        onConfirm={editor.startAgain}
                    />
                </ListRow>
            )}
        </Stack>
    );
    const actions = start.subject.kind === 'new' && (
        <IconButton icon="history" label="Start from an earlier swim" onPress={() => setSheet('earlier')} />
    );
    return (
        <Screen title={title} actions={actions} ownScrolling aboveBar>
            {form.totalsOnly ? (
                <JustTheTotal editor={editor} reading={reading} above={above} />
            ) : (
                <LogTable
                    editor={editor}
                    reading={reading}
                    above={above}
                    below={reading.laps.some((lap) => lap.strokeCount) && <CountingChoice editor={editor} />}
                />
            )}
            <Row style={[styles.totals, !focus && { paddingBottom: bottom + space.lg }]}>
                <Stack grow>
                    <RunningTotals form={form} laps={reading.laps} />
                </Stack>
                <Stack grow>
                    <Button label="Save workout" onPress={editor.save} />
                </Stack>
            </Row>
            {focus && <LogPad editor={editor} reading={reading} cell={focus} bottomInset={bottom} />}
            {sheet && <LogSheets name={sheet} editor={editor} onClose={() => setSheet(null)} />}
            {question && (
                <QuestionSheet editor={editor} question={question} onPickDate={() => setSheet('date')} />
            )}
            {duplicate && (
                <Sheet title="Already in your log?" onClose={editor.dismissDuplicate}>
                    <DuplicatePrompt
                        duplicate={duplicate}
                        onChoose={(choice) => editor.store(form, choice)}
                    />
                </Sheet>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    totals: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
