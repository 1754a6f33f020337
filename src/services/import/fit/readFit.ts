/** Reads the pool swims in a FIT file. */
import { answerPool } from '../../../analysis/corrections/amend';
import { poolOfMetres, poolThatFits } from '../../../analysis/metrics/pools';
import { elapsedSecOf } from '../../../analysis/metrics/totals';
import { Refusal } from '../../../models/errors';
import {
    type ImportedSwim,
    NOT_A_POOL_SWIM,
    NotAPoolSwim,
    type ReadOptions,
} from '../../../models/fileReading';
import type { Pool } from '../../../models/swim';
import { lengthCountProblem, poolLengthProblem } from '../../../models/validation';
import { formatPool } from '../../../utils/format';
import { poolMetres } from '../../../utils/units';
import { assembleLaps } from '../assembleLaps';
import { believableOffset, LONGEST_PAUSE_SEC } from '../believable';
import { draftSwim } from '../draftSwim';
import { lapsByDistance } from '../lapsByDistance';
import type { OpenedFile } from '../openedFile';
import { decodeFit } from './decode';
import { linkLaps } from './linkLaps';
import { addGaps } from './pauses';
import {
    type FitFile,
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
    if (poolLengthCm === 0) return null;
    const pool = poolOfMetres(poolLengthCm / 100, poolUnit === POOL_UNIT_STATUTE ? 'yd' : 'm');
    const problem = poolLengthProblem(pool.length);
    if (problem) throw new Refusal(`The watch was set to a pool of ${formatPool(pool)}. ${problem}`);
    return pool;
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
        heartRate: lap.heartRate,
    });
    const pool =
        statedPool(session) ?? poolThatFits([session, ...laps].map(metresOf), usualPool) ?? usualPool;
    return { pool, ...lapsByDistance(laps.map(stretchOf), stretchOf(session), pool) };
}

type Origin = Partial<Pick<ImportedSwim, 'device' | 'utcOffsetMin'>>;

function originOf({ fileIds, activities }: FitFile): Origin {
    const { localSec = NaN, atSec = NaN } = activities[0] ?? {};
    return {
        device: MANUFACTURERS[fileIds[0]?.manufacturer ?? -1] ?? null,
        utcOffsetMin: believableOffset((localSec - atSec) / 60),
    };
}

function readSession(
    found: PoolSession,
    origin: Origin,
    placeInFile: number,
    { pool, now, answers }: ReadOptions,
): ImportedSwim {
    const { session, laps, lengths } = found;
    const startAt = instantOf(session.startSec ?? laps[0]?.startSec ?? lengths[0]?.startSec);
    const swum = lengths.some(isActive) ? fromLengths(found, pool) : fromDistances(found, pool);
    const elapsedSec = (session.elapsedMs ?? 0) / 1000;
    const swim = draftSwim({
        ...swum,
        ...origin,
        source: 'fit',
        placeInFile,
        // A clock that runs ahead is as useless as one that was never set.
        startAt: startAt !== null && startAt <= now ? startAt : null,
        durationSec: elapsedSec - elapsedSecOf(swum.laps) > LONGEST_PAUSE_SEC ? 0 : elapsedSec,
        poolAssumed: !session.poolLengthCm && !answers?.pool,
    });
    return !session.poolLengthCm && answers?.pool ? answerPool(swim, answers.pool) : swim;
}

export function openFit(bytes: Uint8Array): OpenedFile {
    const { files, fault } = decodeFit(bytes);
    const sessions = files.flatMap((file) =>
        poolSessionsOf(file).map((found) => ({ found, origin: originOf(file) })),
    );
    if (sessions.length === 0) throw fault ?? new NotAPoolSwim();
    return {
        likeness: 'FIT',
        async read(options) {
            const swims = sessions
                .map(({ found, origin }, place) => readSession(found, origin, place, options))
                .filter((swim) => swim.laps.length > 0);
            if (swims.length === 0) throw new Refusal(`${NOT_A_POOL_SWIM}: no distance was recorded in it.`);
            const pool = swims.find(
                ({ placeInFile }) => !sessions[placeInFile]?.found.session.poolLengthCm,
            )?.pool;
            return { swims, skippedRows: [], open: { pool }, ...(fault && { isCutShort: true }) };
        },
    };
}
