/** What has to be said or asked about one file: why it was refused, its date order, or what its strokes count. */
import { lengthCountOf } from '../../analysis/metrics/totals';
import type { Importer } from '../../hooks/forms/useImport';
import type { DateOrder, StrokesPer } from '../../models/fileReading';
import type { FileOutcome } from '../../services/import/readFiles';
import { formatNumber } from '../../utils/format';
import { sumBy } from '../../utils/maths';
import Notice from '../common/Notice';
import Pills from '../common/Pills';

interface FileQuestionsProps {
    outcome: FileOutcome;
    importer: Importer;
}

const DATE_ORDERS: Record<DateOrder, string> = { 'day-first': 'Day first', 'month-first': 'Month first' };
const STROKES_PER: Record<StrokesPer, string> = { lap: 'Per lap', length: 'Per length' };

function strokesPerLength({ swims }: FileOutcome): string {
    const laps = swims.flatMap((swim) => swim.laps).filter((lap) => lap.strokeCount);
    return formatNumber(sumBy(laps, (lap) => lap.strokeCount ?? 0) / lengthCountOf(laps), 1);
}

export default function FileQuestions({ outcome, importer }: FileQuestionsProps) {
    const { file, refusal, unclearDate, strokesPer, dateOrder } = outcome;
    return (
        <>
            {refusal !== null && (
                <Notice icon="alert-circle-outline" ink="danger" title={file.name} text={refusal} />
            )}
            {(unclearDate !== null || dateOrder) && (
                <Notice
                    icon="calendar-question"
                    ink={unclearDate === null ? 'accent' : 'gold'}
                    title="Which comes first, the day or the month?"
                    text={
                        unclearDate === null
                            ? file.name
                            : `${file.name} has the date ${unclearDate}, which could be either.`
                    }
                >
                    <Pills<DateOrder>
                        name="Date order"
                        choices={['day-first', 'month-first']}
                        chosen={dateOrder}
                        labelOf={(order) => DATE_ORDERS[order]}
                        onChoose={(order) => order === dateOrder || importer.setDateOrder(outcome, order)}
                    />
                </Notice>
            )}
            {strokesPer && (
                <Notice
                    icon="waves"
                    ink="accent"
                    title={`${strokesPerLength(outcome)} strokes per length`}
                    text={`That is with the strokes in ${file.name} counted:`}
                >
                    <Pills<StrokesPer>
                        name="Strokes column"
                        choices={['lap', 'length']}
                        chosen={strokesPer}
                        labelOf={(per) => STROKES_PER[per]}
                        onChoose={(per) => per === strokesPer || importer.switchStrokes(outcome)}
                    />
                </Notice>
            )}
        </>
    );
}
