/** What a file that was read leaves open, as the rows of a `ListGroup`. Each answer holds for all its swims. */
import { uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import type { FileAnswers } from '../../../models/fileReading';
import type { FileGroup } from '../../../services/import/batch';
import { formatNumber } from '../../../utils/format';
import ListRow from '../../common/ListRow';
import UnitPills from '../../pickers/UnitPills';
import type { ImportStep } from '../importStep';
import { matchLine } from '../matching/fieldWords';
import DateChoices, { dateQuestionWords } from './DateChoices';
import PoolRow from './PoolRow';
import QuestionRow from './QuestionRow';
import SkippedRows, { hasSkippedRows } from './SkippedRows';
import StrokesQuestion from './StrokesQuestion';

const present = (rows: (ReactElement | false | undefined)[]) => rows.flatMap((row) => row || []);

export function poolRows({ importer }: ImportStep, files: FileGroup): ReactElement[] {
    const [{ answers }] = files;
    const pool = files.find(({ open }) => open.pool)?.open.pool;
    const unitless = uniqBy(
        files.flatMap(({ open }) => open.unitless ?? []),
        ({ length }) => length,
    );
    return present([
        pool && (
            <PoolRow
                key="pool"
                pool={pool}
                unsaid={answers.pool ? null : 'pool'}
                onChoose={(chosen) => importer.answer(files, { pool: chosen })}
            />
        ),
        ...unitless.map(({ length, unit }) => (
            <QuestionRow
                key={length}
                icon="ruler"
                isOpen={!answers.units?.[length]}
                question={`Is the pool of ${formatNumber(length, 2)} in metres or yards?`}
            >
                <UnitPills
                    unit={unit}
                    onChoose={(chosen) =>
                        importer.answer(files, { units: { ...answers.units, [length]: chosen } })
                    }
                />
            </QuestionRow>
        )),
    ]);
}

export function readingRows({ importer, onMatch }: ImportStep, files: FileGroup): ReactElement[] {
    const onAnswer = (answers: FileAnswers) => importer.answer(files, answers);
    const [{ answers, open }] = files;
    const dates = uniqBy(
        files.flatMap((file) => file.open.dates ?? []),
        ({ about }) => about,
    );
    const counted = files.find((file) => file.open.strokesPer ?? file.open.strokeCounting);
    const cutShort = files.find(({ isCutShort }) => isCutShort);
    return present([
        ...dates.map((question) => (
            <QuestionRow
                key={question.about}
                icon="calendar-question"
                isOpen={false}
                question={dateQuestionWords(question)}
            >
                <DateChoices question={question} answers={answers} onAnswer={onAnswer} />
            </QuestionRow>
        )),
        files.some(hasSkippedRows) && <SkippedRows key="skipped" files={files} />,
        cutShort && (
            <ListRow
                key="cut"
                icon="alert-circle-outline"
                ink="gold"
                label={`The end of ${cutShort.name} is damaged`}
                detail="The swimming before it is whole."
            />
        ),
        counted && <StrokesQuestion key="strokes" file={counted} onAnswer={onAnswer} />,
        open.match && (
            <ListRow
                key="columns"
                icon="table-column"
                label="Columns"
                detail={matchLine(open.match)}
                onPress={() => onMatch(files)}
            />
        ),
    ]);
}
