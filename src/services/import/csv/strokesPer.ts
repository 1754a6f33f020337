/** Tells whether a CSV's `strokes` column holds each lap's total or a count per length. */
import { Refusal } from '../../../models/errors';
import type { FileReading, StrokesPer } from '../../../models/fileReading';
import { STROKES_PER_LENGTH } from '../../../models/limits';
import type { Lap, Recording, Stroke } from '../../../models/swim';
import { recordingProblem } from '../../../models/validation';
import { groupBy } from '../../../utils/lists';
import { meanBy, median, sumBy } from '../../../utils/maths';

export interface StrokeSample {
    written: number;
    stroke: Stroke;
    lengthCount: number;
    poolMetres: number;
}

const FEWEST_STROKES_PER_25_M = 6;

/** Laps must differ by about half in length before their counts can show a trend. */
const LEAST_LOG_SPREAD = 0.15;

const per25M = ({ written, poolMetres }: StrokeSample) => (written * 25) / poolMetres;

/** Totals double when the lengths do, a slope of 1 on log scales. Counts per length have a slope of 0. */
function staysLevel(samples: readonly StrokeSample[]): boolean {
    const size = (sample: StrokeSample) => Math.log(sample.lengthCount);
    // Each stroke has its own count, so each is compared with itself.
    const middles = new Map(
        [...groupBy(samples, ({ stroke }) => stroke)].map(([stroke, own]) => [stroke, meanBy(own, size)]),
    );
    const offset = (sample: StrokeSample) => size(sample) - (middles.get(sample.stroke) ?? 0);
    if (samples.every((sample) => Math.abs(offset(sample)) < LEAST_LOG_SPREAD)) return false;
    const slope =
        sumBy(samples, (sample) => offset(sample) * Math.log(per25M(sample))) /
        sumBy(samples, (sample) => offset(sample) ** 2);
    return slope < 0.5;
}

export function guessStrokesPer(samples: readonly StrokeSample[]): StrokesPer {
    const asTotals = median(samples.map((sample) => per25M(sample) / sample.lengthCount));
    if (asTotals < FEWEST_STROKES_PER_25_M) return 'length';
    return samples.every(({ written }) => written <= STROKES_PER_LENGTH.max) && staysLevel(samples)
        ? 'length'
        : 'lap';
}

/** The same swims, with whatever was changed in the preview, as if the column were read the other way. */
export function switchStrokesPer<R extends FileReading>(reading: R): R {
    const strokesPer = reading.strokesPer === 'lap' ? 'length' : 'lap';
    const recount = (lap: Lap) => ({
        ...lap,
        strokeCount:
            lap.strokeCount &&
            (strokesPer === 'length' ? lap.strokeCount * lap.lengthCount : lap.strokeCount / lap.lengthCount),
    });
    const recounted = <S extends Recording>(swim: S) => ({ ...swim, laps: swim.laps.map(recount) });
    const swims = reading.swims.map((swim) => ({
        ...recounted(swim),
        recorded: swim.recorded && recounted(swim.recorded),
    }));
    if (swims.some(recordingProblem))
        throw new Refusal(`That would be over ${STROKES_PER_LENGTH.max} strokes a length.`);
    return { ...reading, swims, strokesPer };
}
