/** The times that one set was swum in one pool. */
import {
    compareSets,
    earlierOutings,
    type SetHistory,
    setsOf,
    type TimedOuting,
} from '../../analysis/progress/setHistory';
import { blocksOf } from '../../analysis/session/readBlocks';

import type { SetInWorkout, SetOuting } from '../../models/views';
import type { Day } from '../../utils/days';
import type { Sql } from './sql';
import { loadDetails } from './workoutDetails';

const OUTING =
    'workout_id AS workoutId, block, local_day AS day, part, pace, repeats, timed_repeats AS timedRepeats, stroke_mix AS strokeMix';

/** How often each block of a workout has been swum, by the block's index. One that no other swim has is missing. */
export async function timesSwum(sql: Sql, workoutId: string): Promise<Partial<Record<number, number>>> {
    const rows = await sql.getAllAsync<{ block: number; times: number }>(
        `SELECT block, (SELECT COUNT(*) FROM swum_sets WHERE set_key = own.set_key) AS times
        FROM swum_sets AS own WHERE workout_id = ?
            AND EXISTS (SELECT 1 FROM swum_sets WHERE set_key = own.set_key AND workout_id <> own.workout_id)`,
        [workoutId],
    );
    return Object.fromEntries(rows.map(({ block, times }) => [block, times]));
}

/** The last few wholly timed outings of a set as work that compare with its latest, oldest first. */
export async function latestOutings(
    sql: Sql,
    key: string,
    since: Day,
    count: number,
): Promise<TimedOuting[]> {
    const outings = await sql.getAllAsync<TimedOuting>(
        `SELECT ${OUTING} FROM swum_sets
        WHERE set_key = ? AND local_day >= ? AND part IN ('main', 'other') AND timed_repeats = repeats
        ORDER BY start_at DESC, workout_id DESC, block DESC LIMIT ?`,
        [key, since, count],
    );
    return outings.filter(({ strokeMix }) => strokeMix === outings[0]?.strokeMix).reverse();
}

/** Null once the workout is gone, or no longer has such a block. */
export async function loadSetHistory(
    sql: Sql,
    { workoutId, block }: SetInWorkout,
): Promise<SetHistory | null> {
    const outings = await sql.getAllAsync<SetOuting>(
        `SELECT ${OUTING} FROM swum_sets
        WHERE set_key = (SELECT set_key FROM swum_sets WHERE workout_id = ? AND block = ?)
        ORDER BY start_at, workout_id, block`,
        [workoutId, block],
    );
    const current = outings.find((outing) => outing.workoutId === workoutId && outing.block === block);
    if (!current) return null;

    const { first, last } = earlierOutings(outings, current);
    const compared = last ? [current, last] : [current];
    const details = await loadDetails(
        sql,
        compared.map((outing) => outing.workoutId),
    );
    const [now, before = null] = details.map(({ workout, analysis }, place) => {
        const { pool, strokeCounting } = workout;
        const sets = setsOf(blocksOf(workout, analysis.doubts), pool);
        const set = sets.find(({ index }) => index === compared[place]?.block);
        return set && { blocks: set.blocks, strokeCounting, pool };
    });
    if (!now) return null;
    return {
        lines: now.blocks,
        pool: now.pool,
        outings,
        current,
        first,
        last,
        comparison: compareSets(before, now),
    };
}
