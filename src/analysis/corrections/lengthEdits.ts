/** Changes to a swim's timed lengths, whether offered for a doubt or made by hand. */
import { maxBy } from 'es-toolkit/array';
import type { Span } from '../../models/doubt';
import type { Lap, Length, Stroke } from '../../models/swim';
import { roundFloatError } from '../../utils/maths';
import { labelledAsCounted, lapOfLengths, strokeOfLengths } from '../metrics/laps';

function replaceLap(laps: readonly Lap[], lapIndex: number, replace: (lap: Lap) => Lap[]): Lap[] {
    return laps.flatMap((lap, index) => (index === lapIndex ? replace(lap) : lap));
}

/** What is left of a lap once its lengths have changed. It keeps its marks, and its stroke if it had only one. */
function lapWith(lap: Lap, lengths: readonly Length[], restSec = lap.restSec): Lap[] {
    if (lengths.length === 0) return [];
    const { stroke, ...figures } = lapOfLengths(lengths, restSec);
    const isReadAgain = (lap.stroke === 'mixed' || lap.stroke === 'im') && lengths.length !== lap.lengthCount;
    return [{ ...lap, ...figures, stroke: isReadAgain ? stroke : lap.stroke, confirmed: lap.confirmed }];
}

function replaceSpan(laps: readonly Lap[], span: Span, replace: (lengths: Length[]) => Length[]): Lap[] {
    const end = span.first + span.count;
    return replaceLap(laps, span.lap, (lap) =>
        lapWith(lap, [
            ...lap.lengths.slice(0, span.first),
            ...replace(lap.lengths.slice(span.first, end)),
            ...lap.lengths.slice(end),
        ]),
    );
}

/** Replaces each length of a span with any number of others. */
export function editLengths(laps: readonly Lap[], span: Span, edit: (length: Length) => Length[]): Lap[] {
    return replaceSpan(laps, span, (lengths) => lengths.flatMap(edit));
}

/** Unless the swimmer set a stroke, the longest piece had the most strokes for the watch to tell it by. */
export function joinedLength(pieces: readonly Length[]): Length {
    const { timeSec, strokeCount } = lapOfLengths(pieces, null);
    const telling = pieces.find((piece) => piece.strokeByHand) ?? maxBy(pieces, (piece) => piece.timeSec);
    return { stroke: 'mixed', ...telling, timeSec, strokeCount, confirmed: false };
}

export function joinLengths(laps: readonly Lap[], span: Span): Lap[] {
    return replaceSpan(laps, span, (pieces) => {
        const { strokeCount, ...length } = joinedLength(pieces);
        const counts = laps[span.lap]?.countedPerLength ? pieces.length : 1;
        return [{ ...length, strokeCount: strokeCount && roundFloatError(strokeCount / counts) }];
    });
}

export function splitLength(laps: readonly Lap[], span: Span, parts: number): Lap[] {
    const isPerLength = laps[span.lap]?.countedPerLength;
    const wholeShare = (total: number, part: number) =>
        Math.floor((total * (part + 1)) / parts) - Math.floor((total * part) / parts);
    return editLengths(laps, span, ({ timeSec, strokeCount, ...length }) =>
        Array.from({ length: parts }, (_, part) => ({
            ...length,
            timeSec: timeSec / parts,
            strokeCount: strokeCount === null || isPerLength ? strokeCount : wholeShare(strokeCount, part),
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
        ...lapWith(lap, before, restSec),
        ...lapWith(lap, after),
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

/** The lap is read again from its lengths, of which the others go on counting as the stroke that they did. */
export function setLengthStroke(laps: readonly Lap[], span: Span, stroke: Stroke): Lap[] {
    const isAimedAt = (index: number) => index >= span.first && index < span.first + span.count;
    return replaceLap(laps, span.lap, (lap) => {
        const lengths = labelledAsCounted(lap).map((length, index) =>
            isAimedAt(index) ? { ...length, stroke, strokeByHand: true } : length,
        );
        return [{ ...lap, stroke: strokeOfLengths(lengths), lengths }];
    });
}
