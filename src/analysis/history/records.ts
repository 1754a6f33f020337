/** A swim's best efforts over the record distances, and which of them are records. */
import { memoize } from 'es-toolkit/function';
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
import { roundFloatError, roundTo } from '../../utils/maths';
import { poolMetres } from '../../utils/units';
import { strokeWithin } from '../metrics/laps';
import { distanceOf, lengthCountOf } from '../metrics/totals';
import { mayCount } from './countedLaps';
import type { History } from './history';

const RECORD_DISTANCES: Record<Unit, readonly number[]> = {
    m: [50, 100, 200, 400, 800, 1500],
    yd: [50, 100, 200, 400, 500, 800, 1000, 1500, 1650],
};

/** Three lengths of 33.33 m are a whole 100. */
const WHOLE_LENGTHS_TOLERANCE = 0.002;

/** The smallest part of a swim with a time of its own: a timed length, or a lap that has none. */
interface Piece {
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

const strokeIf = (counts: boolean, stroke: Stroke) => (counts && isRaceStroke(stroke) ? stroke : null);

/** Neighbouring pieces of one stroke with no rest between them. */
interface Stretch {
    /** Null when it can't be part of a record. */
    stroke: RaceStroke | null;
    pieces: Piece[];
    lengthCount: number;
    /** All the unbroken swimming that it is part of. */
    run: CheckedLap[];
}

function addPiece(stretches: Stretch[], run: CheckedLap[], stroke: RaceStroke | null, piece: Piece): void {
    const last = stretches.at(-1);
    // A medley counts as a whole lap only.
    if (last?.run === run && last.stroke === stroke && stroke !== 'im') {
        last.pieces.push(piece);
        last.lengthCount += piece.lengthCount;
    } else stretches.push({ stroke, pieces: [piece], lengthCount: piece.lengthCount, run });
}

function addLap(stretches: Stretch[], run: CheckedLap[], lap: CheckedLap, index: number, pool: Pool): void {
    const counts = mayCount(lap) && isWholeLengths(lap, pool);
    if (lap.lengths.length === 0 || lap.stroke === 'im') {
        const piece = { lengthCount: lap.lengthCount, timeSec: lap.timeSec, lap: index };
        return addPiece(stretches, run, strokeIf(counts && !lap.doubted, lap.stroke), piece);
    }
    for (const length of lap.lengths) {
        const stroke = strokeIf(
            counts && !length.doubted && length.stroke !== 'im',
            strokeWithin(lap, length),
        );
        addPiece(stretches, run, stroke, { lengthCount: 1, timeSec: length.timeSec, lap: index });
    }
}

function stretchesOf(laps: readonly CheckedLap[], pool: Pool, eventLengths: readonly number[]): Stretch[] {
    const stretches: Stretch[] = [];
    const quickestFree: number[] = [];
    let run: CheckedLap[] = [];
    laps.forEach((lap, index) => {
        const endsRun = lap.restSec !== 0;
        const isOnePiece = endsRun && run.length === 0 && lap.lengths.length === 0;
        if (isOnePiece) {
            // Such a lap can be an effort only as a whole, and only if no like one was quicker.
            const rival = quickestFree[lap.lengthCount];
            if (
                lap.stroke === 'mixed' ||
                !eventLengths.includes(lap.lengthCount) ||
                (rival && lap.stroke === 'free' && rival <= lap.timeSec)
            )
                return;
        }
        run.push(lap);
        addLap(stretches, run, lap, index, pool);
        if (isOnePiece && stretches[stretches.length - 1]?.stroke === 'free')
            quickestFree[lap.lengthCount] = lap.timeSec;
        if (endsRun) run = [];
    });
    return stretches;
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
const eventsIn = memoize(
    (pool: Pool) => {
        const poolLength = exactLengthOf(pool);
        return RECORD_DISTANCES[pool.unit].map((distance) => {
            const lengthCount = Math.ceil((distance / poolLength) * (1 - WHOLE_LENGTHS_TOLERANCE));
            const share = distance / (lengthCount * poolLength);
            return { distance, lengthCount, scale: share < 1 - WHOLE_LENGTHS_TOLERANCE ? share : 1 };
        });
    },
    { getCacheKey: poolKey },
);

/** Shortest distance first. */
export function bestEfforts(laps: readonly CheckedLap[], pool: Pool): SwumEffort[] {
    const events = eventsIn(pool);
    const stretches = stretchesOf(
        laps,
        pool,
        events.map((event) => event.lengthCount),
    );
    const best = new Map<string, SwumEffort>();
    for (const { stroke, pieces, run, lengthCount: most } of stretches) {
        for (const { distance, lengthCount, scale } of events) {
            if (stroke === null || lengthCount > most) break;
            if (pieces.length === 1 && lengthCount < most) continue;
            const { timeSec: swumSec, first, last } = quickestOf(pieces, lengthCount);
            const timeSec = roundFloatError(swumSec * scale);
            const key = stroke + distance;
            if (timeSec >= (best.get(key)?.timeSec ?? Infinity)) continue;
            const within =
                lengthCountOf(run) > lengthCount ? Math.round(distanceOf({ pool, laps: run })) : null;
            best.set(key, {
                stroke,
                distance,
                timeSec,
                approximate: scale < 1,
                laps: { first, last },
                within,
            });
        }
    }
    return [...best.values()].sort((a, b) => a.distance - b.distance);
}

export function poolKey(pool: Pool): string {
    return `${Number.isInteger(pool.length) ? pool.length : roundTo(exactLengthOf(pool), 2)}${pool.unit}`;
}

export function recordKey(pool: Pool, { stroke, distance }: Pick<Effort, 'stroke' | 'distance'>): string {
    return `${poolKey(pool)} ${distance} ${stroke}`;
}

/** Those that can outpace it. A key that is no record's has none. */
export function longerRecordKeys(key: string): string[] {
    const [pool, distance, stroke] = key.split(' ');
    return RECORD_DISTANCES.yd
        .filter((longer) => longer > Number(distance))
        .map((longer) => `${pool} ${longer} ${stroke}`);
}

/** A 100 in 1:36 is no news from someone whose 200 took 3:02, on this day or before. */
function isOutpaced(
    { stroke, distance, timeSec }: Effort,
    efforts: readonly Effort[],
    pool: Pool,
    bests: History['bests'],
): boolean {
    return RECORD_DISTANCES[pool.unit].some((longer) => {
        const bestSec = Math.min(
            bests.get(recordKey(pool, { stroke, distance: longer })) ?? Infinity,
            efforts.find((effort) => effort.stroke === stroke && effort.distance === longer)?.timeSec ??
                Infinity,
        );
        return longer >= distance * 2 && roundTo((bestSec * distance) / longer, 1) < roundTo(timeSec, 1);
    });
}

/** The efforts that beat an earlier record at the tenth that is shown, or are a first time at their distance. */
export function recordsAmong(efforts: readonly SwumEffort[], pool: Pool, { bests }: History): RecordSet[] {
    const records: RecordSet[] = [];
    for (const effort of efforts) {
        const previousSec = bests.get(recordKey(pool, effort)) ?? null;
        if (previousSec !== null && roundTo(effort.timeSec, 1) >= roundTo(previousSec, 1)) continue;
        records.push({
            previousSec,
            outpaced: previousSec !== null && isOutpaced(effort, efforts, pool, bests),
            ...effort,
        });
    }
    return records;
}

export function isBroken(record: RecordSet): record is RecordSet & { previousSec: number } {
    return record.previousSec !== null && !record.outpaced;
}
