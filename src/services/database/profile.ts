/** The swimmer's profile, and the analyses that depend on it. */
import { ANALYSIS_VERSION } from '../../analysis/analyzeSwim';
import type { Checkpoint } from '../../models/checkpoint';
import type { Profile } from '../../models/profile';
import type { Unit } from '../../models/swim';
import { reanalyzeAll } from './reanalyze';
import { firstRow, type Sql } from './sql';

export async function loadProfile(sql: Sql): Promise<Profile | null> {
    const row = await firstRow<{ length: number; poolUnit: Unit; unit: Unit; pace: number | null }>(
        sql,
        'SELECT pool_length AS length, pool_unit AS poolUnit, unit, manual_pace_sec_per_100_m AS pace FROM profile',
    );
    return (
        row && {
            pool: { length: row.length, unit: row.poolUnit },
            unit: row.unit,
            manualPaceSecPer100M: row.pace,
        }
    );
}

export async function saveProfile(
    sql: Sql,
    profile: Profile,
    now: number,
    checkpoint?: Checkpoint,
): Promise<void> {
    const { pool, unit, manualPaceSecPer100M } = profile;
    const before = await loadProfile(sql);
    await sql.runAsync(
        `REPLACE INTO profile (id, pool_length, pool_unit, unit, manual_pace_sec_per_100_m, analysis_version, created_at)
        VALUES ('swimmer', ?, ?, ?, ?, ?, COALESCE((SELECT created_at FROM profile), ?))`,
        [pool.length, pool.unit, unit, manualPaceSecPer100M, ANALYSIS_VERSION, now],
    );
    if (before?.unit !== unit || before.manualPaceSecPer100M !== manualPaceSecPer100M) {
        await reanalyzeAll(sql, profile, checkpoint);
    }
}

/** Analyses every swim again if the stored analyses were made by other rules. */
export async function refreshAnalysis(sql: Sql, profile: Profile, checkpoint?: Checkpoint): Promise<void> {
    if (await firstRow(sql, 'SELECT 1 FROM profile WHERE analysis_version = ?', [ANALYSIS_VERSION])) return;
    await reanalyzeAll(sql, profile, checkpoint);
    await sql.runAsync('UPDATE profile SET analysis_version = ?', [ANALYSIS_VERSION]);
}
