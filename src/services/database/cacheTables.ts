/** The tables that hold only what is worked out. They need no migration: a new ANALYSIS_VERSION makes them again. */
import { HISTORY_TABLES } from './historyRows';
import type { Sql } from './sql';

const CACHE = `
CREATE TABLE summaries (
    workout_id TEXT PRIMARY KEY REFERENCES workouts ON DELETE CASCADE,
    start_at INTEGER NOT NULL,
    main_set_key TEXT,
    summary TEXT NOT NULL
);
CREATE INDEX summaries_by_start ON summaries (start_at, workout_id);
CREATE INDEX summaries_by_main_set ON summaries (main_set_key, start_at) WHERE main_set_key IS NOT NULL;

CREATE TABLE analyses (
    workout_id TEXT PRIMARY KEY REFERENCES workouts ON DELETE CASCADE,
    has_automatic_pace INTEGER NOT NULL,
    session_kind TEXT,
    analysis TEXT NOT NULL
);
CREATE INDEX analyses_with_kinds ON analyses (workout_id, session_kind);
CREATE INDEX analyses_without_a_pace ON analyses (workout_id) WHERE has_automatic_pace = 0;

CREATE TABLE insights (
    workout_id TEXT NOT NULL REFERENCES analyses ON DELETE CASCADE,
    rank INTEGER NOT NULL,
    kind TEXT NOT NULL,
    facts TEXT NOT NULL,
    PRIMARY KEY (workout_id, rank)
) WITHOUT ROWID;

CREATE TABLE personal_records (
    workout_id TEXT NOT NULL REFERENCES analyses ON DELETE CASCADE,
    stroke TEXT NOT NULL,
    distance INTEGER NOT NULL,
    time_sec REAL NOT NULL,
    approximate INTEGER NOT NULL,
    previous_sec REAL,
    PRIMARY KEY (workout_id, stroke, distance)
) WITHOUT ROWID;

CREATE TABLE bests (
    workout_id TEXT NOT NULL REFERENCES analyses ON DELETE CASCADE,
    name TEXT NOT NULL,
    value REAL NOT NULL,
    achieved_at INTEGER NOT NULL,
    PRIMARY KEY (workout_id, name)
) WITHOUT ROWID;
${HISTORY_TABLES}`;

/** Each comes before those that refer to it. */
export const CACHE_TABLES = CACHE.split('CREATE TABLE ')
    .slice(1)
    .map((definition) => definition.slice(0, definition.indexOf(' ')));

/** Their rows describe the swim alone, so they stand for as long as its summary does. */
export const OWN_TABLES = ['summaries', 'swum_sets', 'efforts'];

/** Leaves them empty, and in today's shape. */
export async function resetCache(sql: Sql): Promise<void> {
    const drops = CACHE_TABLES.map((table) => `DROP TABLE IF EXISTS ${table};`).reverse();
    await sql.execAsync(drops.join('') + CACHE);
}
