/** How one unbroken swim was paced. Its figures are as swum, and a verdict must hold without the push-off too. */
import { chunk } from 'es-toolkit/array';
import { mean, sumBy } from 'es-toolkit/math';
import type { LongSwim } from '../../models/insight';
import type { Repeat } from '../../models/session';
import { median, roundFloatError } from '../../utils/maths';
import { allLengthsOf } from '../metrics/laps';
import { firstOf, isEven, isSlower, thirds } from './times';

const LEAST_SPLITS = 4;
const CHANGE = { negative: 0.01, positive: 0.03, fastStart: 0.06 };

/** Splits this near their mean are level, and one this much slower than the one before is a lurch. */
const LEVEL = 0.035;
const LURCH = 0.05;

const totalSec = (times: readonly number[]) => roundFloatError(sumBy(times, (timeSec) => timeSec));

/** The equal parts that have a time of their own: lengths, or else laps swum with no rest between. */
function piecesOf({ swum }: Repeat): number[] {
    if (swum.every((lap) => lap.lengths.length > 0)) return allLengthsOf(swum).map(({ timeSec }) => timeSec);
    return swum.every((lap) => lap.lengthCount === swum[0]?.lengthCount)
        ? swum.map((lap) => lap.timeSec)
        : [];
}

function timesOf(pieces: readonly number[], piecesPerSplit: number) {
    const half = Math.floor(pieces.length / 2);
    return {
        splits: chunk(pieces, piecesPerSplit)
            .filter((split) => split.length === piecesPerSplit)
            .map(totalSec),
        firstHalfSec: totalSec(pieces.slice(0, half)),
        lastHalfSec: totalSec(pieces.slice(-half)),
    };
}

type Times = ReturnType<typeof timesOf>;

function isFastStart({ splits }: Times): boolean {
    const rest = splits.slice(1);
    return (
        isSlower(mean(rest), firstOf(splits), CHANGE.fastStart) &&
        isSlower(Math.min(...rest), firstOf(splits), 0) &&
        isEven(rest, LURCH) &&
        !isSlower(mean(thirds(rest).last), mean(thirds(rest).first), CHANGE.positive)
    );
}

const halvesOf = (splits: readonly number[]) =>
    [splits.slice(0, splits.length >> 1), splits.slice(-(splits.length >> 1))] as const;

/** A second half that swings about was not built, whatever its total. */
function isNegative({ splits, firstHalfSec, lastHalfSec }: Times): boolean {
    const [, late] = halvesOf(splits);
    const lurches = late.some((split, index) => isSlower(split, late[index - 1] ?? split, LURCH));
    return isSlower(firstHalfSec, lastHalfSec, CHANGE.negative) && !lurches;
}

/** Most of the late splits must be slower, so that one stop at a wall is no fade. */
function isPositive({ splits, firstHalfSec, lastHalfSec }: Times): boolean {
    const [early, late] = halvesOf(splits);
    return (
        isSlower(lastHalfSec, firstHalfSec, CHANGE.positive) &&
        late.filter((split) => isSlower(split, median(early), CHANGE.positive / 2)).length * 2 > late.length
    );
}

function pacingOf(asSwum: Times, withoutPushOff: Times): LongSwim['pacing'] {
    const holds = (test: (times: Times) => boolean) => test(asSwum) && test(withoutPushOff);
    if (holds(isFastStart)) return 'fast-start';
    if (holds(isPositive)) return 'positive';
    if (holds(isNegative)) return 'negative';
    return isEven(asSwum.splits.slice(1), LEVEL) && isEven(asSwum.splits, CHANGE.fastStart)
        ? 'even'
        : 'uneven';
}

const changesStroke = ({ swum, stroke }: Repeat) =>
    stroke === 'mixed' && allLengthsOf(swum).some((length) => length.stroke !== 'mixed');

/** Null for a swim that is short, a medley, or whose 100s were not timed. One that changes stroke has no trend. */
export function longSwimOf(repeat: Repeat): LongSwim | null {
    const pieces = piecesOf(repeat);
    const pieceDistance = repeat.distance / pieces.length;
    const piecesPerSplit = Math.max(1, Math.round(100 / pieceDistance));
    if (repeat.stroke === 'im' || pieces.length < piecesPerSplit * LEAST_SPLITS) return null;

    const asSwum = timesOf(pieces, piecesPerSplit);
    // A watch times the first length short, as it starts with a push from rest.
    const hasPushOff = repeat.swum[0]?.lengths.length !== 0;
    const opening = hasPushOff ? Math.max(...pieces.slice(0, 2)) : firstOf(pieces);
    return {
        distance: repeat.distance,
        stroke: repeat.stroke,
        laps: repeat.laps,
        splitDistance: roundFloatError(pieceDistance * piecesPerSplit),
        halfDistance: roundFloatError(pieceDistance * Math.floor(pieces.length / 2)),
        ...asSwum,
        pacing: changesStroke(repeat)
            ? 'uneven'
            : pacingOf(asSwum, timesOf([opening, ...pieces.slice(1)], piecesPerSplit)),
    };
}
