/** False turns: one length that the watch counted as two or three. */
import type { Doubt } from '../../models/doubt';
import { isTechniqueWork, type Lap, type Length } from '../../models/swim';
import { median } from '../../utils/maths';
import { joinedLength } from '../corrections/lengthEdits';
import { isNear, type UsualLength, usualWithin, type Yardstick } from './usualLength';

const MOST_PIECES = 3;
const SHORT_PIECE = 0.75;
const LEAST_TIME = 0.65;

/** How much of a usual length's time and strokes the pieces may add up to. Either pair will do. */
const ALLOWANCES = [
    { time: 1.35, strokes: 1.4 },
    { time: 1.5, strokes: 1.2 },
];

/** With no strokes to go by, two lengths of a sprint must not pass for one. */
const ALLOWANCE_BY_TIME_ALONE = 1.15;

const SEVERAL = 3;

/** Keeps a swim of thousands of single lengths quick. */
const MOST_TO_COMPARE = 60;

const mayJoin = (length: Length) => !length.confirmed && !isTechniqueWork(length.stroke);

function addsUpToOne({ timeSec, strokeCount }: Length, usual: UsualLength): boolean {
    const time = timeSec / usual.timeSec;
    const strokes = (strokeCount ?? NaN) / usual.strokeCount;
    if (time < LEAST_TIME) return false;
    if (Number.isNaN(strokes)) return time <= ALLOWANCE_BY_TIME_ALONE;
    return ALLOWANCES.some((most) => time <= most.time && strokes <= most.strokes);
}

/** Of all the ways to join a lap's lengths, the one that leaves them closest to usual. */
export function falseTurnsIn({ lengths }: Lap, lap: number, yardstick: Yardstick): Doubt[] {
    const isShort = (length: Length) =>
        length.timeSec < yardstick.usualFor(length.stroke).timeSec * SHORT_PIECE;
    if (!lengths.some(isShort)) return [];

    const usualFor = usualWithin(lengths, yardstick);
    let best = { oddness: 0, joins: [] as Doubt[] };
    const bestBefore = [best];
    for (let end = 1; end <= lengths.length; end++) {
        best = { oddness: Infinity, joins: [] };
        for (let count = 1; count <= MOST_PIECES; count++) {
            const first = end - count;
            const before = bestBefore[first];
            if (!before) break;
            const pieces = lengths.slice(first, end);
            const joined = joinedLength(pieces);
            const usual = usualFor(joined.stroke);
            if (count > 1 && !(pieces.every(mayJoin) && addsUpToOne(joined, usual))) continue;

            const oddness = before.oddness + Math.log(joined.timeSec / usual.timeSec) ** 2;
            if (oddness >= best.oddness) continue;
            const join: Doubt = { kind: 'false-turn', lap, first, count, usualSec: usual.timeSec };
            best = { oddness, joins: count > 1 ? [...before.joins, join] : before.joins };
        }
        bestBefore.push(best);
    }
    return best.joins;
}

/** Where the lengths are in pieces but short laps agree with each other, each lap was one length. */
function agreedLapSec(laps: readonly Lap[], { inPieces }: Yardstick): number | null {
    if (!inPieces || laps.length < SEVERAL) return null;
    const lapSec = median(laps.map((lap) => lap.timeSec));
    const isOneLength = ({ lengths, timeSec, stroke }: Lap) =>
        lengths.length <= MOST_PIECES && stroke !== 'mixed' && isNear(timeSec, lapSec);
    return laps.every(isOneLength) ? lapSec : null;
}

/**
 * For a swimmer who rests at every wall, the one-length laps say what a length can take, in whatever
 * stroke. Gives the time of those that a lap resembles, or null.
 */
export function singleLengthMatcher(laps: readonly Lap[], yardstick: Yardstick): (lap: Lap) => number | null {
    const singles = laps.filter((lap) => lap.lengths.length === 1);
    const restsAtEveryWall = singles.length * 2 > laps.length;
    const lapSec = restsAtEveryWall ? null : agreedLapSec(laps, yardstick);
    const step = Math.ceil(singles.length / MOST_TO_COMPARE);
    const samples = singles.filter((_, index) => index % step === 0);
    return (lap) => {
        if (lap.lengths.length > MOST_PIECES || !lap.lengths.every(mayJoin)) return null;
        if (!restsAtEveryWall) return lapSec;
        const alike = samples.filter(
            (single) =>
                single !== lap &&
                isNear(lap.timeSec, single.timeSec) &&
                (lap.strokeCount ?? 0) <= (single.strokeCount ?? 0) * 1.4,
        );
        return alike.length >= SEVERAL ? median(alike.map((single) => single.timeSec)) : null;
    };
}
