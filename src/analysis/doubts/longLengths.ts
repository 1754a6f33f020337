/** Lengths that hold too much: a missed turn, a rest, or more strokes than anyone takes. */
import { clamp } from 'es-toolkit/math';
import type { Doubt, Span } from '../../models/doubt';
import { STROKES_PER_LENGTH } from '../../models/limits';
import { isTechniqueWork, type Lap, type Length } from '../../models/swim';
import { median } from '../../utils/maths';
import { isNear, type Yardstick } from './usualLength';

const MISSED_TURN = { time: 1.7, strokes: 1.6, lengthsToGoBy: 12, mostParts: 4 };

/** Three times the time and the strokes is plain enough with only a few lengths to go by. */
const TWO_MISSED_TURNS = 2.6;

const REST_INSIDE = { time: 2, strokes: 1.3, leastSec: 20 };

/** With no strokes counted, a slow length may well be kick. */
const REST_BY_TIME_ALONE = 4;

/** The quickest that a hard lap's lengths run, against the swim's usual one. */
const SPRINT = 0.8;
const NEIGHBOURS = 2;

/** In a quick lap, two lengths take less than twice the usual time. */
function localSec(lap: Lap, index: number, length: Length, usualSec: number): number {
    const around = lap.lengths
        .slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1)
        .filter((other) => other !== length && other.stroke === length.stroke);
    return clamp(median(around.map((other) => other.timeSec)) || usualSec, usualSec * SPRINT, usualSec);
}

/** A stroke that is swum little may simply be slow, if its other lengths take as long. */
function isJustASlowStroke(length: Length, { lengths, knows }: Yardstick): boolean {
    return (
        !knows(length.stroke) &&
        lengths.some(
            (other) =>
                other !== length && other.stroke === length.stroke && isNear(other.timeSec, length.timeSec),
        )
    );
}

function slowLengthDoubt(length: Length, lap: Lap, span: Span, yardstick: Yardstick): Doubt | null {
    const { timeSec: usualSec, strokeCount: usualStrokes } = yardstick.usualFor(length.stroke);
    const time = length.timeSec / usualSec;
    const strokes = (length.strokeCount ?? NaN) / usualStrokes;
    if (time < MISSED_TURN.time * SPRINT || isJustASlowStroke(length, yardstick)) return null;

    if (
        yardstick.agreed &&
        (Math.min(time, strokes) >= TWO_MISSED_TURNS ||
            yardstick.lengths.length >= MISSED_TURN.lengthsToGoBy) &&
        strokes >= MISSED_TURN.strokes &&
        length.timeSec >= localSec(lap, span.first, length, usualSec) * MISSED_TURN.time
    ) {
        const parts = clamp(Math.round(Math.min(time, strokes)), 2, MISSED_TURN.mostParts);
        return { kind: 'missed-turn', ...span, usualSec, parts };
    }
    const holdsRest = Number.isNaN(strokes)
        ? time >= REST_BY_TIME_ALONE
        : time >= REST_INSIDE.time * Math.max(1, strokes / REST_INSIDE.strokes) ** 2;
    return holdsRest && length.timeSec - usualSec >= REST_INSIDE.leastSec
        ? { kind: 'rest-inside', ...span, usualSec }
        : null;
}

export function longLengthDoubt(length: Length, lap: Lap, span: Span, yardstick: Yardstick): Doubt | null {
    if (length.confirmed || isTechniqueWork(length.stroke)) return null;
    return (
        slowLengthDoubt(length, lap, span, yardstick) ??
        ((length.strokeCount ?? 0) > STROKES_PER_LENGTH.max ? { kind: 'too-many-strokes', ...span } : null)
    );
}
