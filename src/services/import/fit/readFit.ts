/** Reads the pool swims in a FIT file. */
import { poolOfMetres, poolThatFits } from '../../../analysis/metrics/pools';
import { Refusal } from '../../../models/errors';
import { NOT_A_POOL_SWIM, type ReadOptions, type ImportedSwim } from '../../../models/fileReading';
import type { Pool } from '../../../models/swim';
import { lengthCountProblem, poolLengthProblem } from '../../../models/validation';
import { poolMetres } from '../../../utils/units';
import { assembleLaps } from '../assembleLaps';
import { draftSwim } from '../draftSwim';
import { lapsByDistance } from '../lapsByDistance';
import { decodeFit } from './decode';
import { linkLaps } from './linkLaps';
import { addGaps } from './pauses';
import {
    type FitLap,
    type FitSession,
    instantOf,
    isActive,
    MANUFACTURERS,
    POOL_UNIT_STATUTE,
    strokeOf,
    timerSecOf,
} from './profile';
import { undoRunningTotals } from './runningTotals';
import { type PoolSession, poolSessionsOf } from './sessions';

const metresOf = ({ distanceCm = 0 }: FitLap) => distanceCm / 100;
const ifValid = (pool: Pool) => (poolLengthProblem(pool.length) ? null : pool);

function statedPool({ poolLengthCm = 0, poolUnit }: FitSession): Pool | null {
    return ifValid(poolOfMetres(poolLengthCm / 100, poolUnit === POOL_UNIT_STATUTE ? 'yd' : 'm'));
}

/** The active lengths are the truth for distance, time and strokes. Laps only group them. */
function fromLengths({ session, laps, lengths }: PoolSession, usualPool: Pool) {
    const activeCount = lengths.filter(isActive).length;
    const problem = lengthCountProblem(activeCount);
    if (problem) throw new Refusal(problem);

    const pool =
        statedPool(session) ?? ifValid(poolOfMetres(metresOf(session) / activeCount, 'm')) ?? usualPool;
    const swum = linkLaps(laps, lengths, poolMetres(pool));
    addGaps(swum);
    undoRunningTotals(swum, session.strokeCount);
    return { pool, ...assembleLaps(swum) };
}

function fromDistances({ session, laps }: PoolSession, usualPool: Pool) {
    const stretchOf = (lap: FitLap) => ({
        metres: metresOf(lap),
        timeSec: timerSecOf(lap),
        stroke: strokeOf(lap),
        strokeCount: lap.strokeCount || null,
    });
    const pool =
        statedPool(session) ?? poolThatFits([session, ...laps].map(metresOf), usualPool) ?? usualPool;
    return { pool, ...lapsByDistance(laps.map(stretchOf), stretchOf(session), pool) };
}

function readSession(found: PoolSession, device: string | null, { pool, now }: ReadOptions): ImportedSwim {
    const { session, laps, lengths } = found;
    const startAt = instantOf(session.startSec ?? laps[0]?.startSec ?? lengths[0]?.startSec);
    return draftSwim({
        ...(lengths.some(isActive) ? fromLengths(found, pool) : fromDistances(found, pool)),
        source: 'fit',
        device,
        // A clock that runs ahead is as useless as one that was never set.
        startAt: startAt !== null && startAt <= now ? startAt : null,
        durationSec: (session.elapsedMs ?? 0) / 1000,
        poolAssumed: statedPool(session) === null,
    });
}

export function readFit(bytes: Uint8Array, options: ReadOptions): ImportedSwim[] {
    const sessions = decodeFit(bytes).flatMap((file) => {
        const device = MANUFACTURERS[file.fileIds[0]?.manufacturer ?? -1] ?? null;
        return poolSessionsOf(file).map((found) => readSession(found, device, options));
    });
    if (sessions.length === 0) throw new Refusal(NOT_A_POOL_SWIM);
    const swims = sessions.filter((swim) => swim.laps.length > 0);
    if (swims.length === 0) throw new Refusal(`${NOT_A_POOL_SWIM}: no distance was recorded in it.`);
    return swims;
}
