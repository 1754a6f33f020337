/** Laps that are too quick for this swimmer: well beyond the best that they have ever done. */
import type { Doubt } from '../../models/doubt';
import type { BestLap, DoubtSummary } from '../../models/summary';
import { RACE_STROKES, type Stroke, STROKES } from '../../models/swim';
import { DAY_MS } from '../../utils/days';
import { sumBy } from '../../utils/maths';
import { type History, LATEST_SWIMS, swimsSince } from '../history/history';

type KeyByStroke = Record<Stroke, string>;

/** Laps are compared in bands, which start just under 1,500, 800, 500, 400, 300, 200, 150, 100, 75 and 50 yd. */
const BANDS = [1350, 720, 450, 360, 270, 180, 135, 90, 68, 45, 0].map((fromMetres) => ({
    fromMetres,
    keys: Object.fromEntries(STROKES.map((stroke) => [stroke, `${stroke} ${fromMetres}+`])) as KeyByStroke,
}));
type Band = (typeof BANDS)[number];

/** A lap in less than this share of the best time is a doubt. */
const LEAST_SHARE = 0.94;

/** Of the latest twenty, as some may be known only by their totals. */
const SWIMS_WITH_LAPS = 15;
const LIKE_LAPS = 5;
const STILL_TELLING_MS = 365 * DAY_MS;

function bandOf(metres: number): Band {
    return BANDS.find(({ fromMetres }) => metres >= fromMetres) as Band;
}

/** A swim's best paces, to be kept among the all-time bests. */
export function lapPaceValues(bestLaps: readonly BestLap[]): Record<string, number> {
    const values: Record<string, number> = {};
    // A stroke's best laps come slowest first, so the last in a band stands.
    for (const { stroke, metres, secPer100M } of bestLaps) values[bandOf(metres).keys[stroke]] = secPer100M;
    return values;
}

/** In the lap's band or a longer one. */
function bestEver(stroke: Stroke, metres: number, bests: History['bests']): number {
    let best = Infinity;
    for (const band of BANDS) {
        const pace = bests.get(band.keys[stroke]);
        if (pace !== undefined && pace < best) best = pace;
        if (metres >= band.fromMetres) break;
    }
    return best;
}

function countLikeLaps(swims: readonly DoubtSummary[], stroke: Stroke, { fromMetres }: Band): number {
    return sumBy(swims, ({ bestLaps }) =>
        Math.max(
            0,
            ...bestLaps.map((lap) => (lap.stroke === stroke && lap.metres >= fromMetres ? lap.count : 0)),
        ),
    );
}

type Finding = Omit<Extract<Doubt, { kind: 'beats-best' }>, 'lap' | 'first' | 'count'>;

export function beatsBest(
    { stroke, metres, secPer100M }: Omit<BestLap, 'count'>,
    startAt: number,
    { recent, bests }: History<DoubtSummary>,
): Finding | null {
    if (recent.length < LATEST_SWIMS) return null;
    const ownBest = bestEver(stroke, metres, bests);
    if (secPer100M >= ownBest * (stroke === 'mixed' ? 1 : LEAST_SHARE)) return null;
    if (recent.filter((swim) => swim.bestLaps.length > 0).length < SWIMS_WITH_LAPS) return null;

    const lately = swimsSince(recent, startAt - STILL_TELLING_MS);
    const band = bandOf(metres);
    const knowsStrokes = sumBy(RACE_STROKES, (other) => countLikeLaps(lately, other, band)) >= LIKE_LAPS;
    // Miscounted lengths are mislabelled too, and no mix of strokes outruns the quickest one.
    const isMixOfKnown = stroke === 'mixed' && knowsStrokes;
    if (!isMixOfKnown && countLikeLaps(lately, stroke, band) >= LIKE_LAPS) {
        const isBeyond = secPer100M < ownBest * LEAST_SHARE;
        return isBeyond ? { kind: 'beats-best', bestSecPer100M: ownBest, inAnyStroke: false } : null;
    }

    // Only freestyle can be seldom swum and yet far quicker than the rest.
    if (stroke === 'free' || !knowsStrokes) return null;
    const bestSecPer100M = Math.min(ownBest, ...RACE_STROKES.map((other) => bestEver(other, metres, bests)));
    return secPer100M < bestSecPer100M * (isMixOfKnown ? 1 : LEAST_SHARE)
        ? { kind: 'beats-best', bestSecPer100M, inAnyStroke: true }
        : null;
}
