/** Tells whether a sheet's strokes column holds each lap's total or a count per length. */
import { meanBy, sumBy } from 'es-toolkit/math';
import type { StrokesPer } from '../../../models/fileReading';
import { STROKES_PER_LENGTH } from '../../../models/limits';
import type { Lap, Pool, Stroke } from '../../../models/swim';
import { groupBy } from '../../../utils/lists';
import { median } from '../../../utils/maths';
import { poolMetres } from '../../../utils/units';

interface StrokeSample {
    written: number;
    stroke: Stroke;
    lengthCount: number;
    pool: Pool;
}

const FEWEST_STROKES_PER_25_M = 6;

/** Laps must differ by about half in length before their counts can show a trend. */
const LEAST_LOG_SPREAD = 0.15;

const per25M = ({ written, pool }: StrokeSample) => (written * 25) / poolMetres(pool);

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

/** Takes laps whose `strokeCount` is as written. Undefined when none has one. */
export function guessStrokesPer(
    swims: readonly { pool: Pool; laps: readonly { lap: Lap }[] }[],
): StrokesPer | undefined {
    const samples = swims.flatMap(({ laps, pool }) =>
        laps.flatMap(({ lap: { strokeCount: written, lengthCount, stroke } }) =>
            written ? { written, lengthCount, stroke, pool } : [],
        ),
    );
    if (samples.length === 0) return undefined;
    const asTotals = median(samples.map((sample) => per25M(sample) / sample.lengthCount));
    if (asTotals < FEWEST_STROKES_PER_25_M) return 'length';
    return samples.every(({ written }) => written <= STROKES_PER_LENGTH.max) && staysLevel(samples)
        ? 'length'
        : 'lap';
}
