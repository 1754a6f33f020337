/** The schema, as the steps that build it. A released step is never changed: add another. */
import { SECOND_FORMAT } from './format2';
import type { Migration } from './sql';

const FIRST_FORMAT = `
CREATE TABLE profile (
    id TEXT PRIMARY KEY CHECK (id = 'swimmer'),
    pool_length REAL NOT NULL,
    pool_unit TEXT NOT NULL,
    unit TEXT NOT NULL,
    manual_pace_sec_per_100_m REAL,
    analysis_version INTEGER NOT NULL,
    created_at INTEGER NOT NULL
);

CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    start_at INTEGER NOT NULL,
    has_clock_time INTEGER NOT NULL,
    source TEXT NOT NULL,
    external_id TEXT,
    device TEXT,
    pool_length REAL NOT NULL,
    unit TEXT NOT NULL,
    stroke_counting TEXT NOT NULL,
    totals_only INTEGER NOT NULL,
    duration_sec REAL NOT NULL,
    moving_sec REAL NOT NULL,
    distance REAL NOT NULL,
    metres REAL NOT NULL,
    recorded_metres REAL NOT NULL,
    swolf REAL,
    score INTEGER NOT NULL,
    open_doubts INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    recorded TEXT
);
CREATE INDEX workouts_by_start ON workouts (start_at, id);
CREATE INDEX workouts_by_external_id ON workouts (external_id) WHERE external_id IS NOT NULL;

CREATE TABLE laps (
    id INTEGER PRIMARY KEY,
    workout_id TEXT NOT NULL REFERENCES workouts ON DELETE CASCADE,
    position INTEGER NOT NULL,
    stroke TEXT NOT NULL,
    length_count INTEGER NOT NULL,
    time_sec REAL NOT NULL,
    stroke_count REAL,
    rest_sec REAL,
    confirmed INTEGER NOT NULL,
    UNIQUE (workout_id, position)
);

CREATE TABLE lengths (
    lap_id INTEGER NOT NULL REFERENCES laps ON DELETE CASCADE,
    position INTEGER NOT NULL,
    stroke TEXT NOT NULL,
    time_sec REAL NOT NULL,
    stroke_count REAL,
    confirmed INTEGER NOT NULL,
    PRIMARY KEY (lap_id, position)
) WITHOUT ROWID;

CREATE TABLE analyses (
    workout_id TEXT PRIMARY KEY REFERENCES workouts ON DELETE CASCADE,
    summary TEXT NOT NULL,
    judgement TEXT NOT NULL
);

CREATE TABLE insights (
    workout_id TEXT NOT NULL REFERENCES analyses ON DELETE CASCADE,
    rank INTEGER NOT NULL,
    kind TEXT NOT NULL,
    tone TEXT NOT NULL,
    text TEXT NOT NULL,
    evidence TEXT NOT NULL,
    PRIMARY KEY (workout_id, rank)
);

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
    mark TEXT NOT NULL,
    value REAL NOT NULL,
    achieved_at INTEGER NOT NULL,
    PRIMARY KEY (workout_id, mark)
) WITHOUT ROWID;

CREATE TABLE weekly_goals (
    id INTEGER PRIMARY KEY,
    type TEXT NOT NULL,
    target REAL NOT NULL,
    active_from INTEGER NOT NULL
);

CREATE TABLE planned_workouts (
    id INTEGER PRIMARY KEY,
    goal TEXT NOT NULL,
    stroke TEXT NOT NULL,
    pool_length REAL NOT NULL,
    unit TEXT NOT NULL,
    target_distance REAL,
    target_duration_min REAL,
    sets TEXT NOT NULL,
    estimated_sec REAL NOT NULL,
    saved_at INTEGER NOT NULL
);

CREATE TABLE drafts (
    name TEXT PRIMARY KEY,
    workout_id TEXT REFERENCES workouts ON DELETE CASCADE,
    plan_id INTEGER REFERENCES planned_workouts ON DELETE CASCADE,
    form TEXT NOT NULL
);

CREATE TABLE strava_link (
    athlete_id TEXT PRIMARY KEY,
    last_sync_at INTEGER
);

CREATE TABLE strava_activities (
    id TEXT PRIMARY KEY
) WITHOUT ROWID;
`;

export const MIGRATIONS: readonly Migration[] = [[FIRST_FORMAT], SECOND_FORMAT];
