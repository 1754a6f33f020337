/** Building laps from lengths, and finding the swimming that went on without a break. */
import type { CheckedLap, CheckedLength } from '../../models/doubt';
import { type Lap, type Length, MEDLEY_ORDER, type Stroke } from '../../models/swim';
import { type NonEmpty, runsOf } from '../../utils/lists';
import { roundFloatError } from '../../utils/maths';

/** A watch mislabels the odd length, so up to one in this many may differ from the lap's stroke. */
const LENGTHS_PER_STRAY_LABEL = 10;

function isMedley(lengths: readonly Length[]): boolean {
    const legLengths = lengths.length / MEDLEY_ORDER.length;
    return (
        Number.isInteger(legLengths) &&
        lengths.every((length, index) => length.stroke === MEDLEY_ORDER[Math.floor(index / legLengths)])
    );
}

export function strokeOfLengths(lengths: readonly Length[]): Stroke {
    const needed = lengths.length - Math.floor(lengths.length / LENGTHS_PER_STRAY_LABEL);
    const counts: Partial<Record<Stroke, number>> = {};
    for (const { stroke } of lengths) {
        counts[stroke] = (counts[stroke] ?? 0) + 1;
        if (counts[stroke] !== needed) continue;
        if (!lengths.some((length) => length.strokeByHand && length.stroke !== stroke)) return stroke;
    }
    return isMedley(lengths) ? 'im' : 'mixed';
}

/** The lap that one or more timed lengths add up to. */
export function lapOfLengths(lengths: readonly Length[], restSec: number | null): Lap {
    let timeSec = 0;
    let strokeCount: number | null = null;
    for (const length of lengths) {
        timeSec += length.timeSec;
        if (length.strokeCount !== null) strokeCount = (strokeCount ?? 0) + length.strokeCount;
    }
    return {
        stroke: strokeOfLengths(lengths),
        lengthCount: lengths.length,
        timeSec: roundFloatError(timeSec),
        strokeCount: strokeCount && roundFloatError(strokeCount),
        restSec,
        lengths,
        confirmed: false,
    };
}

/** The same lap as another number of lengths. A counted total of strokes stays, and so does a count per length. */
export function withLengthCount(lap: Lap, lengthCount: number): Lap {
    if (lengthCount === lap.lengthCount) return lap;
    const strokeCount =
        lap.countedPerLength && lap.strokeCount
            ? roundFloatError((lap.strokeCount / lap.lengthCount) * lengthCount)
            : lap.strokeCount;
    return { ...lap, lengthCount, strokeCount, lengths: [] };
}

/** A lap's timed lengths, or equal ones where it has none. */
export function lengthsOrAverages(lap: CheckedLap): readonly CheckedLength[] {
    if (lap.lengths.length > 0) return lap.lengths;
    return new Array<CheckedLength>(lap.lengthCount).fill({
        stroke: lap.stroke,
        timeSec: lap.timeSec / lap.lengthCount,
        strokeCount: lap.strokeCount === null ? null : lap.strokeCount / lap.lengthCount,
        confirmed: false,
        ...(lap.doubted && { doubted: true }),
    });
}

/** The same for a run of laps. `flatMap` takes several times as long. */
export function allLengthsOf(laps: readonly CheckedLap[]): CheckedLength[] {
    const lengths: CheckedLength[] = [];
    for (const lap of laps) lengths.push(...lengthsOrAverages(lap));
    return lengths;
}

/** A length counts as its lap's stroke, whatever stray label it has. Only in a mixed lap does its own stand. */
export function strokeWithin(lap: Pick<Lap, 'stroke'>, length: Length): Stroke {
    return lap.stroke === 'mixed' ? length.stroke : lap.stroke;
}

/** A lap's timed lengths with stray labels put right, so that they count the same in any other lap. */
export function labelledAsCounted(lap: Lap): readonly Length[] {
    if (lap.stroke === 'im') return lap.lengths;
    return lap.lengths.map((length) => ({ ...length, stroke: strokeWithin(lap, length) }));
}

/** Laps join into one unbroken swim only when the rest between them is known to be 0. */
export function unbrokenRuns<L extends Lap>(laps: readonly L[]): NonEmpty<L>[] {
    return runsOf(laps, (previous) => previous.restSec === 0);
}
