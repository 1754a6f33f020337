/** Asks about each synced swim that may be in the log already, one at a time. */
import type { DuplicateChoice } from '../../models/duplicate';
import type { Question } from '../../services/strava/sync';
import Button from '../common/Button';
import ConfirmButton from '../common/ConfirmButton';
import Row from '../common/Row';
import DuplicatePrompt from '../duplicates/DuplicatePrompt';

interface SyncQuestionsProps {
    questions: readonly Question[];
    onAnswer(questions: readonly Question[], choice: DuplicateChoice): unknown;
}

export default function SyncQuestions({ questions, onAnswer }: SyncQuestionsProps) {
    const [first] = questions;
    if (!first) return null;
    const count = questions.length;
    return (
        <DuplicatePrompt
            duplicate={first.duplicate}
            swim={first.swim}
            onChoose={(choice) => onAnswer([first], choice)}
        >
            {count > 1 && (
                <Row wrap spread>
                    <Button
                        compact
                        look="link"
                        label={`Skip all ${count}`}
                        onPress={() => onAnswer(questions, 'skip')}
                    />
                    <ConfirmButton
                        label={`Replace all ${count}`}
                        consequence="Strava’s swims take the place of those in your log. Only your notes and efforts are kept."
                        confirmLabel="Yes, replace them"
                        onConfirm={() => onAnswer(questions, 'replace')}
                    />
                </Row>
            )}
        </DuplicatePrompt>
    );
}
