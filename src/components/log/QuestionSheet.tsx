/** Asks about something in a typed swim that is possible, but more likely a slip. */
import { useDependencies } from '../../hooks/app/useDependencies';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { useDay } from '../../hooks/ui/useDay';
import { type Question, withRestsIncluded } from '../../logForm/questions';
import { pointedAt } from '../../logForm/typing';
import { dayOfSwim, formatDay, formatRecentDay, onPhoneClock } from '../../utils/days';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';
import Sheet from '../common/Sheet';

interface QuestionSheetProps {
    editor: LogEditor;
    question: Question;
    onPickDate(): void;
}

export default function QuestionSheet({ editor, question, onPickDate }: QuestionSheetProps) {
    const { form, answer, update, dismissQuestion } = editor;
    const { now } = useDependencies();
    const today = useDay();
    const leaveFor = (next: () => void) => () => {
        dismissQuestion();
        next();
    };
    return (
        <Sheet title={question.text} onClose={dismissQuestion}>
            {question.kind === 'slip' && (
                <>
                    <AppText ink="secondary">{question.reason}</AppText>
                    <Row wrap>
                        <Button grow look="secondary" label="It’s right" onPress={() => answer(form)} />
                        <Button
                            grow
                            label="Change it"
                            onPress={leaveFor(() => update((typing) => pointedAt(typing, question.cell)))}
                        />
                    </Row>
                </>
            )}
            {question.kind === 'non-stop' && (
                <>
                    <AppText ink="secondary">
                        Only a non-stop swim can set a record and your reference pace.
                    </AppText>
                    <Row wrap>
                        <Button
                            grow
                            look="secondary"
                            label="Non-stop"
                            onPress={() => answer({ ...form, nonStop: true })}
                        />
                        <Button
                            grow
                            look="secondary"
                            label="With rests"
                            onPress={() => answer(withRestsIncluded(form))}
                        />
                    </Row>
                </>
            )}
            {question.kind === 'day' && (
                <>
                    <AppText ink="secondary">{`You began typing it on ${formatDay(dayOfSwim(form), today)}.`}</AppText>
                    <Row wrap>
                        <Button
                            grow
                            look="secondary"
                            label={formatRecentDay(dayOfSwim(form), today)}
                            onPress={() => answer({ ...form, startAssumed: false })}
                        />
                        <Button
                            grow
                            look="secondary"
                            label="Today"
                            onPress={() => answer({ ...form, ...onPhoneClock(now()), startAssumed: false })}
                        />
                    </Row>
                    <Button compact look="link" label="Another day" onPress={leaveFor(onPickDate)} />
                </>
            )}
        </Sheet>
    );
}
