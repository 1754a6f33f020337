/** A swim's best efforts over the record distances, and which of them are records. */
import type { CheckedLap } from '../../models/doubt';
import type { Effort, RecordSet, SwumEffort } from '../../models/record';
import {
    exactLengthOf,
    isRaceStroke,
    type Pool,
    type RaceStroke,
    type Stroke,
    type Unit,
} from '../../models/swim';
import { type NonEmpty, runsOf } from '../../utils/lists';
import { roundFloatError, roundTo, sumBy } from '../../utils/maths';
import { poolMetres } from '../../utils/units';
import { strokeWithin, unbrokenRuns } from '../metrics/laps';
import { distanceOf, lengthCountOf } from '../metrics/totals';
import { mayCount } from './countedLaps';
import type { History } from './history';

export const RECORD_DISTANCES: Record<Unit, readonly number[]> = {
    m: [50, 100, 200, 400, 800, 1500],
    yd: [50, 100, 200, 400, 500, 800, 1000, 1500, 1650],
};

/** Three lengths of 33.33 m are a whole 100. */
const WHOLE_LENGTHS_TOLERANCE = 0.002;

/** The smallest part of a swim with a time of its own: a timed length, or a lap that has none. */
interface Piece {
    /** Null when it can't be part of a record. */
    stroke: RaceStroke | null;
    lengthCount: number;
    timeSec: number;
    lap: number;
}

/** A stated 75 m in a 50 m pool is two lengths, but no 100. */
function isWholeLengths({ statedMetres, lengthCount }: CheckedLap, pool: Pool): boolean {
    return (
        statedMetres === undefined ||
        Math.abs(statedMetres / (lengthCount * poolMetres(pool)) - 1) <= WHOLE_LENGTHS_TOLERANCE
    );
}

function piecesOf(run: readonly CheckedLap[], firstLap: number, pool: Pool): Piece[] {
    const pieces: Piece[] = [];
    run.forEach((lap, index) => {
        const counts = mayCount(lap) && isWholeLengths(lap, pool);
        const add = (stroke: Stroke, lengthCount: number, timeSec: number, isOut?: boolean) =>
            pieces.push({
                stroke: counts && !isOut && isRaceStroke(stroke) ? stroke : null,
                lengthCount,
                timeSec,
                lap: firstLap + index,
            });
        if (lap.lengths.length === 0 || lap.stroke === 'im') {
            add(lap.stroke, lap.lengthCount, lap.timeSec, lap.doubted);
            return;
        }
        for (const length of lap.lengths) {
            add(strokeWithin(lap, length), 1, length.timeSec, length.doubted || length.stroke === 'im');
        }
    });
    return pieces;
}

/** The quickest neighbours that are exactly this many lengths; a time of Infinity when there are none. */
function quickestOf(pieces: readonly Piece[], lengthCount: number) {
    const best = { timeSec: Infinity, first: 0, last: 0 };
    let first = 0;
    let lengths = 0;
    let timeSec = 0;
    for (const piece of pieces) {
        lengths += piece.lengthCount;
        timeSec += piece.timeSec;
        while (lengths > lengthCount) {
            const dropped = pieces[first++] as Piece;
            lengths -= dropped.lengthCount;
            timeSec -= dropped.timeSec;
        }
        if (lengths === lengthCount && timeSec < best.timeSec) {
            best.timeSec = timeSec;
            best.first = (pieces[first] as Piece).lap;
            best.last = piece.lap;
        }
    }
    return best;
}

/** For each record distance: the fewest lengths that cover it, and what their time is scaled by. */
function eventsIn(pool: Pool) {
    return RECORD_DISTANCES[pool.unit].map((distance) => {
        const lengthCount = Math.ceil((distance / exactLengthOf(pool)) * (1 - WHOLE_LENGTHS_TOLERANCE));
        const share = distance / (lengthCount * exactLengthOf(pool));
        const scale = share < 1 - WHOLE_LENGTHS_TOLERANCE ? share : 1;
        return { distance, lengthCount, scale, best: new Map<RaceStroke, SwumEffort>() };
    });
}

/** A medley counts as a whole lap only. */
const isOneStroke = (previous: Piece, piece: Piece) =>
    piece.stroke === previous.stroke && piece.stroke !== 'im';

/** Shortest distance first. */
export function bestEfforts(laps: readonly CheckedLap[], pool: Pool): SwumEffort[] {
    const events = eventsIn(pool);
    const tryStretch = (stretch: NonEmpty<Piece>, run: readonly CheckedLap[]) => {
        const { stroke } = stretch[0];
        const stretchLengths = sumBy(stretch, (piece) => piece.lengthCount);
        for (const { distance, lengthCount, scale, best } of events) {
            if (stroke === null || lengthCount > stretchLengths) return;
            const { timeSec: swumSec, first, last } = quickestOf(stretch, lengthCount);
            const timeSec = roundFloatError(swumSec * scale);
            if (timeSec >= (best.get(stroke)?.timeSec ?? Infinity)) continue;
            const within =
                lengthCountOf(run) > lengthCount ? Math.round(distanceOf({ pool, laps: run })) : null;
            best.set(stroke, {
                stroke,
                distance,
                timeSec,
                approximate: scale < 1,
                laps: { first, last },
                within,
            });
        }
    };

    let firstLap = 0;
    for (const run of unbrokenRuns(laps)) {
        for (const stretch of runsOf(piecesOf(run, firstLap, pool), isOneStroke)) tryStretch(stretch, run);
        firstLap += run.length;
    }
    return events.flatMap(({ best }) => [...best.values()]);
}

export function poolKey(pool: Pool): string {
    return `${roundTo(exactLengthOf(pool), 2)}${pool.unit}`;
}

export function recordKey(pool: Pool, { stroke, distance }: Pick<Effort, 'stroke' | 'distance'>): string {
    return `${poolKey(pool)} ${distance} ${stroke}`;
}

/** The efforts that beat an earlier record, or are a first time at their distance. */
export function recordsAmong(efforts: readonly SwumEffort[], pool: Pool, { bests }: History): RecordSet[] {
    const previousOf = (effort: Effort) => bests.get(recordKey(pool, effort));
    return efforts
        .filter((effort) => effort.timeSec < (previousOf(effort) ?? Infinity))
        .map((effort) => ({ ...effort, previousSec: previousOf(effort) ?? null }));
}

export function isBroken(record: RecordSet): record is RecordSet & { previousSec: number } {
    return record.previousSec !== null;
}
