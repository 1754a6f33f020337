/** Why a file gave no swims, and the way on where there is one. */
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { BadRows, DateAnswerNeeded } from '../../../models/fileReading';
import type { FileGroup } from '../../../services/import/batch';
import { formatDayAs } from '../../../utils/days';
import { formatCount } from '../../../utils/format';
import Button from '../../common/Button';
import Notice from '../../common/Notice';
import type { ImportStep } from '../importStep';
import { nameOfGroup } from '../importWords';
import DateChoices, { dateQuestionWords } from './DateChoices';

interface StoppedFileProps extends ImportStep {
    files: FileGroup;
    children?: ReactNode;
}

export default function StoppedFile({ importer, onMatch, files, children }: StoppedFileProps) {
    const [{ refusal, answers, opened }] = files;
    if (refusal instanceof DateAnswerNeeded) {
        const days = refusal.question.days.map((day) => formatDayAs(day, 'd MMMM yyyy'));
        return (
            <Notice
                icon="calendar-question"
                title={dateQuestionWords(refusal.question)}
                text={`${days.length > 1 ? `It could be ${days.join(' or ')}. ` : ''}Nothing in ${nameOfGroup(files)} says which.`}
            >
                <DateChoices
                    question={refusal.question}
                    answers={answers}
                    onAnswer={(given) => importer.answer(files, given)}
                />
                {children}
            </Notice>
        );
    }
    const badRows = sumBy(files, (file) =>
        file.refusal instanceof BadRows && file.refusal.canBeSkipped ? file.refusal.rows.length : 0,
    );
    return (
        <Notice
            icon="alert-circle-outline"
            ink={children ? 'gold' : 'danger'}
            title={nameOfGroup(files)}
            text={refusal?.message}
        >
            {badRows > 0 ? (
                <Button
                    compact
                    look="secondary"
                    label={`Go on without ${formatCount(badRows, 'bad row')}`}
                    onPress={() => importer.answer(files, { skipsBadRows: true })}
                />
            ) : (
                opened?.sheet && (
                    <Button
                        compact
                        look="secondary"
                        label="Match its columns"
                        onPress={() => onMatch(files)}
                    />
                )
            )}
            {children}
        </Notice>
    );
}
