/** The swimmer's profile, and the analyses that depend on it. */
import { ANALYSIS_VERSION } from '../../analysis/analyzeSwim';
import { FIRST_DAY, firstDifference } from '../../analysis/history/manualPaces';
import type { Checkpoint } from '../../models/checkpoint';
import { type Profile, profileSchema } from '../../models/profile';
import { resetCache } from './cacheTables';
import { reanalyzeAfter, reanalyzeAll } from './reanalyze';
import { firstRow, type Sql, type SqlValue } from './sql';
import type { SwimPlace } from './summaries';

export async function loadProfile(sql: Sql): Promise<Profile | null> {
    const row = await firstRow<Record<string, SqlValue>>(sql, 'SELECT * FROM profile');
    return (
        row &&
        profileSchema.parse({
            pool: { length: row.pool_length, unit: row.pool_unit },
            unit: row.unit,
            manualPaceSecPer100M: row.manual_pace_sec_per_100_m,
            ...(typeof row.earlier_paces === 'string' && { earlierPaces: JSON.parse(row.earlier_paces) }),
        })
    );
}

/** A new pace reaches the swims from its day on, and earlier ones that had no pace of their own. */
async function followPaceChange(sql: Sql, before: Profile, profile: Profile, checkpoint?: Checkpoint) {
    const from = firstDifference(before, profile, 'inForce');
    if (from === undefined) return;
    if (from === FIRST_DAY) return reanalyzeAll(sql, profile, checkpoint);
    const stale = await sql.getAllAsync<SwimPlace>(
        `SELECT id AS workoutId, start_at AS startAt FROM workouts WHERE local_day >= ?
        UNION ALL SELECT id, start_at FROM analyses CROSS JOIN workouts ON id = workout_id
        WHERE has_automatic_pace = 0 AND local_day >= ? AND local_day < ?`,
        [from, firstDifference(before, profile, 'next') ?? from, from],
    );
    await reanalyzeAfter(sql, { stale }, profile, checkpoint);
}

export async function saveProfile(
    sql: Sql,
    profile: Profile,
    now: number,
    checkpoint?: Checkpoint,
): Promise<void> {
    const { pool, unit, manualPaceSecPer100M, earlierPaces } = profileSchema.parse(profile);
    const before = await loadProfile(sql);
    await sql.runAsync(
        `INSERT INTO profile
            (id, pool_length, pool_unit, unit, manual_pace_sec_per_100_m, earlier_paces, analysis_version, created_at)
        VALUES ('swimmer', ?1, ?2, ?3, ?4, ?5, ?6, ?7)
        ON CONFLICT (id) DO UPDATE
        SET (pool_length, pool_unit, unit, manual_pace_sec_per_100_m, earlier_paces) = (?1, ?2, ?3, ?4, ?5)`,
        [
            pool.length,
            pool.unit,
            unit,
            manualPaceSecPer100M,
            earlierPaces ? JSON.stringify(earlierPaces) : null,
            ANALYSIS_VERSION,
            now,
        ],
    );
    if (before) await followPaceChange(sql, before, profile, checkpoint);
}

async function rebuildWith(sql: Sql, profile: Profile, checkpoint?: Checkpoint): Promise<void> {
    await reanalyzeAll(sql, profile, checkpoint);
    await sql.runAsync('UPDATE profile SET analysis_version = ?', [ANALYSIS_VERSION]);
}

/** Drops and refills every cache table, and refreshes every derived column. */
export async function rebuildAnalyses(sql: Sql, checkpoint?: Checkpoint): Promise<void> {
    const profile = await loadProfile(sql);
    await (profile ? rebuildWith(sql, profile, checkpoint) : resetCache(sql));
}

/** Analyses every swim again if the stored analyses were made by other rules. */
export async function refreshAnalysis(sql: Sql, profile: Profile, checkpoint?: Checkpoint): Promise<void> {
    if (await firstRow(sql, 'SELECT 1 FROM profile WHERE analysis_version = ?', [ANALYSIS_VERSION])) return;
    await rebuildWith(sql, profile, checkpoint);
}
