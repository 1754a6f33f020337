/** The ways in which a file's dates could be written. */
import type { DateQuestion, FileAnswers } from '../../../models/fileReading';
import Pills from '../../common/Pills';

type Way = DateQuestion['choices'][number];

interface DateChoicesProps {
    question: DateQuestion;
    answers: FileAnswers;
    onAnswer(answers: FileAnswers): unknown;
}

const LABELS: Record<Way, string> = {
    'day-first': 'Day first',
    'month-first': 'Month first',
    'year-first': 'Year first',
    until: 'Finishing time',
    offset: 'Time zone',
};

export function dateQuestionWords({ about, example }: DateQuestion): string {
    return about === 'dash' ? `What follows the dash in ${example}?` : `What comes first in ${example}?`;
}

export default function DateChoices({ question: { about, choices }, answers, onAnswer }: DateChoicesProps) {
    const answerOf = (way: Way): FileAnswers =>
        way === 'until' || way === 'offset' ? { dash: way } : { dateOrder: way };
    return (
        <Pills<Way>
            name="How the dates are written"
            choices={choices}
            chosen={answers[about] ?? null}
            labelOf={(way) => LABELS[way]}
            onChoose={(way) => onAnswer(answerOf(way))}
        />
    );
}
