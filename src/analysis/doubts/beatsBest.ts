/** Laps that are too quick for this swimmer: well beyond the best that they have ever done. */
import { sumBy } from 'es-toolkit/math';
import type { Doubt } from '../../models/doubt';
import type { BestLap, DoubtSummary } from '../../models/summary';
import { RACE_STROKES, type Stroke, STROKES } from '../../models/swim';
import { DAY_MS } from '../../utils/days';
import { joined } from '../../utils/lists';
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
/** At all, but for rounding. */
const LEAST_SHARE_IF_MIXED = 0.9999;
const LONG_LAP = { metres: 180, leastShare: 0.97 };

/** Of the latest twenty, as some may be known only by their totals. */
const SWIMS_WITH_LAPS = 15;
const LIKE_LAPS = 5;
const DAYS_THAT_CONFIRM = 3;
const STILL_TELLING_MS = 365 * DAY_MS;

function bandOf(metres: number): Band {
    let index = BANDS.length - 1;
    while (index > 0 && metres >= (BANDS[index - 1] as Band).fromMetres) index--;
    return BANDS[index] as Band;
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

/** Only such a lap can be doubted for beating an all-time best. Most are settled by their own band. */
export function isQuickEnoughToDoubt(
    { stroke, metres, secPer100M }: Omit<BestLap, 'count'>,
    bests: History['bests'],
): boolean {
    const pace = secPer100M / (stroke === 'mixed' ? LEAST_SHARE_IF_MIXED : LEAST_SHARE);
    return (
        pace < (bests.get(bandOf(metres).keys[stroke]) ?? Infinity) && pace < bestEver(stroke, metres, bests)
    );
}

function countLikeLaps(swims: readonly DoubtSummary[], stroke: Stroke, { fromMetres }: Band): number {
    return sumBy(swims, ({ bestLaps }) =>
        bestLaps.reduce(
            (count, lap) => (lap.stroke === stroke && lap.metres >= fromMetres ? lap.count : count),
            0,
        ),
    );
}

/** A miscount doesn't give the same time day after day. Without this, an imported history would never improve again. */
function isRepeatedOften(
    { stroke, secPer100M }: Omit<BestLap, 'count'>,
    band: Band,
    swims: readonly DoubtSummary[],
): boolean {
    const isAlike = (other: BestLap) =>
        other.stroke === stroke &&
        other.metres >= band.fromMetres &&
        Math.abs(other.secPer100M / secPer100M - 1) <= 1 - LEAST_SHARE;
    const days = swims
        .filter((swim) => swim.doubtedBests.some(isAlike))
        .map((swim) => Math.floor(swim.startAt / DAY_MS));
    return new Set(days).size >= DAYS_THAT_CONFIRM;
}

type Finding = Omit<Extract<Doubt, { kind: 'beats-best' }>, 'lap' | 'first' | 'count'>;

function beats(
    pace: number,
    bestSecPer100M: number,
    share: number,
    against: Finding['against'],
): Finding | null {
    return pace < bestSecPer100M * share ? { kind: 'beats-best', bestSecPer100M, against } : null;
}

/** A long lap of mixed strokes would set the reference pace, so it is held against today's form too. */
function beatsRecentForm(pace: number, lately: readonly DoubtSummary[]): Finding | null {
    const bestLaps = joined(lately.map((swim) => swim.bestLaps));
    const long = bestLaps.filter(({ stroke, metres }) => stroke !== 'mixed' && metres >= LONG_LAP.metres);
    if (long.length < LIKE_LAPS) return null;
    return beats(pace, Math.min(...long.map((lap) => lap.secPer100M)), LONG_LAP.leastShare, 'recent-form');
}

export function beatsBest(
    lap: Omit<BestLap, 'count'>,
    startAt: number,
    { recent, bests }: History<DoubtSummary>,
    usualSecPer100M: number,
): Finding | null {
    const { stroke, metres, secPer100M: pace } = lap;
    const isQuickLongMix =
        stroke === 'mixed' && metres >= LONG_LAP.metres && pace < usualSecPer100M * LEAST_SHARE;
    if (recent.length < LATEST_SWIMS || !(isQuickLongMix || isQuickEnoughToDoubt(lap, bests))) return null;
    if (recent.filter((swim) => swim.bestLaps.length > 0).length < SWIMS_WITH_LAPS) return null;

    const lately = swimsSince(recent, startAt - STILL_TELLING_MS);
    const band = bandOf(metres);
    const ownBest = bestEver(stroke, metres, bests);
    const anyBest = Math.min(ownBest, ...RACE_STROKES.map((other) => bestEver(other, metres, bests)));
    const knowsStrokes =
        pace < anyBest && RACE_STROKES.some((other) => countLikeLaps(lately, other, band) >= LIKE_LAPS);
    if (stroke === 'mixed') {
        // Miscounted lengths are mislabelled too, and no mix of strokes outruns the quickest one.
        const found =
            (knowsStrokes && beats(pace, anyBest, LEAST_SHARE_IF_MIXED, 'any-stroke')) ||
            (isQuickLongMix && beatsRecentForm(pace, lately));
        if (found) return found;
    }
    if (isRepeatedOften(lap, band, lately)) return null;
    if (countLikeLaps(lately, stroke, band) >= LIKE_LAPS) return beats(pace, ownBest, LEAST_SHARE, 'stroke');
    // Only freestyle can be seldom swum and yet far quicker than the rest.
    return stroke !== 'free' && knowsStrokes ? beats(pace, anyBest, LEAST_SHARE, 'any-stroke') : null;
}
