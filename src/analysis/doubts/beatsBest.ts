/** Laps that are too quick for this swimmer: well beyond the best that they have ever done. */
import type { Doubt } from '../../models/doubt';
import type { BestLap, DoubtSummary } from '../../models/summary';
import { RACE_STROKES, type Stroke } from '../../models/swim';
import { DAY_MS } from '../../utils/days';
import { sumBy } from '../../utils/maths';
import { type History, LATEST_SWIMS, swimsSince } from '../history/history';

/** Laps are compared in bands, which start just under 50, 75, 100, 150, 200, 300, 400, 500, 800 and 1,500 yd. */
const BANDS_FROM_METRES = [1350, 720, 450, 360, 270, 180, 135, 90, 68, 45, 0];

/** A lap that beats the best by more than this is a doubt. */
const MOST_GAIN = 0.06;

/** Of the latest twenty, as some may be known only by their totals. */
const SWIMS_WITH_LAPS = 15;
const LIKE_LAPS = 5;
const STILL_TELLING_MS = 365 * DAY_MS;

const ANY_STROKE = [...RACE_STROKES, 'mixed'] as const;

const bandOf = (metres: number) => BANDS_FROM_METRES.find((from) => metres >= from) ?? 0;
const keyOf = (stroke: Stroke, band: number) => `${stroke} ${band}+`;

/** A swim's best paces, to be kept among the all-time bests. */
export function lapPaceValues(bestLaps: readonly BestLap[]): Record<string, number> {
    const values: Record<string, number> = {};
    // A stroke's best laps come slowest first, so the last in a band stands.
    for (const { stroke, metres, secPer100M } of bestLaps) values[keyOf(stroke, bandOf(metres))] = secPer100M;
    return values;
}

type Finding = Omit<Extract<Doubt, { kind: 'beats-best' }>, 'lap' | 'first' | 'count'>;

export function beatsBest(
    { stroke, metres, secPer100M }: Omit<BestLap, 'count'>,
    startAt: number,
    { recent, bests }: History<DoubtSummary>,
): Finding | null {
    const band = bandOf(metres);
    if (recent.length < LATEST_SWIMS || secPer100M >= (bests.get(keyOf(stroke, band)) ?? Infinity))
        return null;
    if (recent.filter((swim) => swim.bestLaps.length > 0).length < SWIMS_WITH_LAPS) return null;

    const lately = swimsSince(recent, startAt - STILL_TELLING_MS);
    const lapsLately = (of: Stroke) =>
        sumBy(lately, ({ bestLaps }) =>
            Math.max(0, ...bestLaps.map((lap) => (lap.stroke === of && lap.metres >= band ? lap.count : 0))),
        );
    const bands = BANDS_FROM_METRES.filter((from) => from >= band);
    const bestIn = (of: Stroke) => Math.min(...bands.map((from) => bests.get(keyOf(of, from)) ?? Infinity));
    const against = (strokes: readonly Stroke[], mostGain: number): Finding | null => {
        const bestSecPer100M = Math.min(...strokes.map(bestIn));
        return secPer100M < bestSecPer100M * (1 - mostGain)
            ? { kind: 'beats-best', bestSecPer100M, inAnyStroke: strokes.length > 1 }
            : null;
    };

    const knowsStrokes = sumBy(RACE_STROKES, lapsLately) >= LIKE_LAPS;
    // Miscounted lengths are mislabelled too, and no mix of strokes outruns the quickest one.
    if (stroke === 'mixed' && knowsStrokes) return against(ANY_STROKE, 0);
    if (lapsLately(stroke) >= LIKE_LAPS) return against([stroke], MOST_GAIN);
    // Only freestyle can be seldom swum and yet far quicker than the rest.
    return stroke !== 'free' && knowsStrokes ? against(ANY_STROKE, MOST_GAIN) : null;
}
