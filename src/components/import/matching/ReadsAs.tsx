/** What a sheet comes to with its columns as they are matched, or what is still in the way. */
import { StyleSheet } from 'react-native';
import { distanceOf, paceOf } from '../../../analysis/metrics/totals';
import { useProfile } from '../../../hooks/queries/useProfile';
import { useDay } from '../../../hooks/ui/useDay';
import { DateAnswerNeeded, type FileAnswers, type ImportedSwim } from '../../../models/fileReading';
import type { FileOutcome } from '../../../services/import/readFiles';
import { space } from '../../../theme';
import { type Day, formatStart } from '../../../utils/days';
import { formatClock, formatDistance, formatPace } from '../../../utils/format';
import AppText from '../../common/AppText';
import Heading from '../../common/Heading';
import ListGroup from '../../common/ListGroup';
import Stack from '../../common/Stack';
import DateChoices, { dateQuestionWords } from '../files/DateChoices';
import QuestionRow from '../files/QuestionRow';
import SkippedRows, { hasSkippedRows } from '../files/SkippedRows';
import { swimsLine } from '../importWords';

interface ReadsAsProps {
    missing: readonly string[];
    reading: FileOutcome | undefined;
    onAnswer(answers: FileAnswers): void;
}

function firstSwimLine(swim: ImportedSwim, isOnly: boolean, today: Day): string {
    const { unit } = swim.pool;
    const start = formatStart({ ...swim, startAt: swim.startAt ?? 0 }, today);
    const figures = `${formatDistance(distanceOf(swim), unit)} in ${formatClock(swim.durationSec)}`;
    return `${isOnly ? '' : 'The first is '}${start}: ${figures}, at ${formatPace(paceOf(swim), unit)}`;
}

export default function ReadsAs({ missing, reading: latest, onAnswer }: ReadsAsProps) {
    const { unit } = useProfile();
    const today = useDay();
    const reading = missing.length === 0 ? latest : undefined;
    const { swims = [], refusal, answers = {}, open } = reading ?? {};
    const asked = refusal instanceof DateAnswerNeeded ? refusal.question : null;

    const needed = missing.map((field) =>
        field === 'distance' ? 'the distance or the lengths' : `the ${field}`,
    );
    const obstacle =
        missing.length > 0
            ? `Say which column holds ${needed.join(', and which ')}.`
            : asked
              ? 'Its dates can be read in more than one way.'
              : refusal?.message;
    return (
        <ListGroup>
            <Stack gap="xs" style={styles.summary} aria-live="polite" collapsable={false}>
                <Heading title="Reads as" />
                <AppText variant="strong">
                    {swims[0] ? swimsLine(swims, unit) : obstacle ? 'No swims yet' : 'Reading…'}
                </AppText>
                <AppText variant="small" ink={obstacle ? 'gold' : 'secondary'}>
                    {swims[0] ? firstSwimLine(swims[0], swims.length === 1, today) : obstacle}
                </AppText>
            </Stack>
            {(asked ? [asked] : (open?.dates ?? [])).map((question) => (
                <QuestionRow
                    key={question.about}
                    icon="calendar-question"
                    isOpen={question === asked}
                    question={dateQuestionWords(question)}
                >
                    <DateChoices question={question} answers={answers} onAnswer={onAnswer} />
                </QuestionRow>
            ))}
            {reading && hasSkippedRows(reading) && <SkippedRows files={[reading]} />}
        </ListGroup>
    );
}

const styles = StyleSheet.create({ summary: { padding: space.md, paddingTop: space.lg } });
