/** A swim's best efforts over the record distances, and which of them are records. */
import type { CheckedLap } from '../../models/doubt';
import type { Effort, RecordSet } from '../../models/record';
import { isRaceStroke, type Pool, type RaceStroke, type Stroke, type Unit } from '../../models/swim';
import { runsOf } from '../../utils/lists';
import { roundFloatError } from '../../utils/maths';
import { strokeWithin, unbrokenRuns } from '../metrics/laps';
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
}

function piecesOf(lap: CheckedLap): Piece[] {
    const counted = (stroke: Stroke, doubted?: boolean) => (isRaceStroke(stroke) && !doubted ? stroke : null);
    if (lap.lengths.length === 0 || lap.stroke === 'im') {
        return [
            { stroke: counted(lap.stroke, lap.doubted), lengthCount: lap.lengthCount, timeSec: lap.timeSec },
        ];
    }
    return lap.lengths.map((length) => ({
        stroke: length.stroke === 'im' ? null : counted(strokeWithin(lap, length), length.doubted),
        lengthCount: 1,
        timeSec: length.timeSec,
    }));
}

/** The quickest run of neighbours that is exactly this many lengths; Infinity when there is none. */
function quickestSec(pieces: readonly Piece[], lengthCount: number): number {
    let best = Infinity;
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
        if (lengths === lengthCount && timeSec < best) best = timeSec;
    }
    return best;
}

export function recordKey(pool: Pool, { stroke, distance }: Pick<Effort, 'stroke' | 'distance'>): string {
    return `${pool.length}${pool.unit} ${distance} ${stroke}`;
}

export function bestEfforts(laps: readonly CheckedLap[], pool: Pool): Effort[] {
    const stretches = unbrokenRuns(laps).flatMap((run) =>
        // A medley counts as a whole lap only.
        runsOf(
            run.flatMap(piecesOf),
            (previous, piece) => piece.stroke === previous.stroke && piece.stroke !== 'im',
        ),
    );
    return RECORD_DISTANCES[pool.unit].flatMap((distance) => {
        const best = new Map<RaceStroke, Effort>();
        const lengthCount = Math.ceil((distance / pool.length) * (1 - WHOLE_LENGTHS_TOLERANCE));
        const scale = distance / (lengthCount * pool.length);
        const approximate = scale < 1 - WHOLE_LENGTHS_TOLERANCE;
        for (const stretch of stretches) {
            const [{ stroke }] = stretch;
            if (stroke === null) continue;
            const timeSec = roundFloatError(quickestSec(stretch, lengthCount) * (approximate ? scale : 1));
            if (timeSec < (best.get(stroke)?.timeSec ?? Infinity))
                best.set(stroke, { stroke, distance, timeSec, approximate });
        }
        return [...best.values()];
    });
}

/** The efforts that beat an earlier record, or are a first time at their distance. */
export function recordsAmong(efforts: readonly Effort[], pool: Pool, { bests }: History): RecordSet[] {
    return efforts
        .map((effort) => ({ ...effort, previousSec: bests.get(recordKey(pool, effort)) ?? null }))
        .filter(({ timeSec, previousSec }) => timeSec < (previousSec ?? Infinity));
}

export function isBroken(record: RecordSet): record is RecordSet & { previousSec: number } {
    return record.previousSec !== null;
}
