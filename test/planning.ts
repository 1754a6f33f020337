/** Three swimmers to plan for, and a plan swum exactly as it is written. */
import { swimsOfBlock } from '../src/planner/following';
import { swimmerOf } from '../src/planner/swimmer';
import { BETWEEN_BLOCKS_SEC } from '../src/planner/targets';
import { loadCurrentPaces } from '../src/services/database/currentPaces';
import { addSwims } from '../src/services/database/logChanges';
import { loadHabits } from '../src/services/database/plans';
import { NOW, openLog } from './sqlite';
import { day, POOL_25M, PROFILE, swimOf, times, typedLap, typedSet } from './swims';

const set = (reps, lengthCount, timeSec, restSec, stroke = 'free') =>
    typedSet(lengthCount, times(reps, timeSec), { restSec, stroke });

/** The sessions that each has been swimming. */
export const SESSIONS = {
    beginner: [
        [...set(4, 1, 38, 40), ...set(8, 2, 80, 45), ...set(1, 2, 75, 45)],
        [...set(10, 2, 82, 40), ...set(2, 2, 95, 45, 'breast')],
    ],
    triathlete: [
        [...set(1, 12, 380, 30), ...set(4, 16, 464, 30), ...set(1, 8, 260, 0)],
        [...set(1, 16, 500, 30), ...set(5, 8, 220, 20), ...set(6, 4, 105, 15), ...set(1, 8, 260, 0)],
    ],
    masters: [
        [
            ...set(1, 16, 400, 30),
            ...set(4, 2, 62, 15, 'kick'),
            ...set(6, 8, 170, 15),
            ...set(4, 4, 92, 20, 'im'),
            ...set(4, 2, 42, 25, 'fly'),
            ...set(2, 4, 112, 15, 'back'),
        ],
        [
            ...set(1, 12, 275, 20),
            ...set(10, 4, 83, 12),
            ...set(6, 2, 34, 50),
            ...set(4, 4, 104, 20, 'breast'),
            ...set(4, 4, 96, 15, 'back'),
            ...set(1, 8, 210, 0),
        ],
    ],
};

/** A log with these sessions in its last two weeks, and what the planner knows from it. */
export async function logWith(sessions, manualPaceSecPer100M = null) {
    const log = await openLog({ ...PROFILE, manualPaceSecPer100M });
    const swims = [...sessions, ...sessions].map((laps, index) =>
        swimOf(laps, { startAt: day(388 + 3 * index) }),
    );
    await log.database.write((sql) => addSwims(sql, swims, NOW));
    const known = await log.database.read(async (sql) => ({
        swimmer: swimmerOf(await loadCurrentPaces(sql, NOW)),
        habits: await loadHabits(sql, NOW),
    }));
    return { ...log, known };
}

export const inputsFor = (known, request = {}, rest = {}) => ({
    ...known,
    request: {
        goal: 'endurance',
        stroke: 'free',
        ownStroke: 'free',
        pool: POOL_25M,
        targetDistance: 2000,
        targetDurationMin: null,
        ...request,
    },
    focusSet: null,
    seed: 1,
    fitsRests: false,
    ...rest,
});

/** A watch's file of some timed blocks, each repeat on its target and its send-off. */
export function swumOnTarget({ blocks, pool }, rest = {}) {
    const laps = blocks.flatMap((block) =>
        swimsOfBlock(block).map(
            ({ set: { distance, swimSec, sendOffSec, restSec }, stroke, targetSec }, index, all) => {
                const timeSec = targetSec ?? swimSec;
                const extraSec = index === all.length - 1 ? BETWEEN_BLOCKS_SEC : 0;
                return typedLap(Math.round(distance / pool.length), timeSec, {
                    stroke,
                    restSec: (sendOffSec ? sendOffSec - timeSec : restSec) + extraSec,
                });
            },
        ),
    );
    return swimOf(laps, { pool, source: 'fit', startAt: NOW + 60_000, ...rest });
}
