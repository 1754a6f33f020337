/** Changes to a swim's timed lengths, whether offered for a doubt or made by hand. */
import type { Span } from '../../models/doubt';
import { type Lap, type Length, MEDLEY_ORDER, type Stroke } from '../../models/swim';
import { maxBy, roundFloatError } from '../../utils/maths';
import { lapOfLengths } from '../metrics/laps';

function replaceLap(laps: readonly Lap[], lapIndex: number, replace: (lap: Lap) => Lap[]): Lap[] {
    return laps.flatMap((lap, index) => (index === lapIndex ? replace(lap) : lap));
}

function replaceSpan(laps: readonly Lap[], span: Span, replace: (lengths: Length[]) => Length[]): Lap[] {
    return replaceLap(laps, span.lap, ({ lengths, restSec, confirmed }) => {
        const end = span.first + span.count;
        const edited = [
            ...lengths.slice(0, span.first),
            ...replace(lengths.slice(span.first, end)),
            ...lengths.slice(end),
        ];
        return edited.length > 0 ? [{ ...lapOfLengths(edited, restSec), confirmed }] : [];
    });
}

/** Replaces each length of a span with any number of others. */
export function editLengths(laps: readonly Lap[], span: Span, edit: (length: Length) => Length[]): Lap[] {
    return replaceSpan(laps, span, (lengths) => lengths.flatMap(edit));
}

/** The longest piece had the most strokes for the watch to tell the stroke by. */
export function joinedLength(pieces: readonly Length[]): Length {
    const { timeSec, strokeCount } = lapOfLengths(pieces, null);
    const stroke = maxBy(pieces, (piece) => piece.timeSec)?.stroke ?? 'mixed';
    return { stroke, timeSec, strokeCount, confirmed: false };
}

export function joinLengths(laps: readonly Lap[], span: Span): Lap[] {
    return replaceSpan(laps, span, (pieces) => [joinedLength(pieces)]);
}

export function splitLength(laps: readonly Lap[], span: Span, parts: number): Lap[] {
    const wholeShare = (total: number, part: number) =>
        Math.floor((total * (part + 1)) / parts) - Math.floor((total * part) / parts);
    return editLengths(laps, span, ({ stroke, timeSec, strokeCount }) =>
        Array.from({ length: parts }, (_, part) => ({
            stroke,
            timeSec: timeSec / parts,
            strokeCount: strokeCount === null ? null : wholeShare(strokeCount, part),
            confirmed: false,
        })),
    );
}

/** Ends the lap at a length, of which only `swumSec` was swimming. With none, the length goes. */
export function makeExcessARest(laps: readonly Lap[], span: Span, swumSec: number): Lap[] {
    const lap = laps[span.lap];
    const length = lap?.lengths[span.first];
    if (!lap || !length) return [...laps];

    const before = [
        ...lap.lengths.slice(0, span.first),
        ...(swumSec > 0 ? [{ ...length, timeSec: swumSec }] : []),
    ];
    const after = lap.lengths.slice(span.first + 1);
    const restSec = roundFloatError(length.timeSec - swumSec + (after.length > 0 ? 0 : (lap.restSec ?? 0)));
    const edited = replaceLap(laps, span.lap, () => [
        ...(before.length > 0 ? [lapOfLengths(before, restSec)] : []),
        ...(after.length > 0 ? [lapOfLengths(after, lap.restSec)] : []),
    ]);
    if (before.length > 0) return edited;
    return replaceLap(edited, span.lap - 1, (earlier) => [
        { ...earlier, restSec: (earlier.restSec ?? 0) + restSec },
    ]);
}

/** The time of a length that was never swum was spent resting, so no record can run across it. */
export function deleteLength(laps: readonly Lap[], span: Span): Lap[] {
    return makeExcessARest(laps, span, 0);
}

export function setLengthStroke(laps: readonly Lap[], span: Span, stroke: Stroke): Lap[] {
    return editLengths(laps, span, (length) => [{ ...length, stroke }]);
}

/** A lap in another stroke, with its timed lengths relabelled to match. */
export function lapInStroke(lap: Lap, stroke: Stroke): Lap {
    const legOf = (index: number) =>
        MEDLEY_ORDER[Math.floor((index * MEDLEY_ORDER.length) / lap.lengthCount)];
    const lengths = lap.lengths.map((length, index) => ({
        ...length,
        stroke: stroke === 'im' ? (legOf(index) ?? stroke) : stroke,
    }));
    return { ...lap, stroke, lengths };
}
