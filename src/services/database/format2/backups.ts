/** What the second format changes for backups. */
import type { Migration } from '../sql';

export const BACKUPS: Migration = [
    `
CREATE TABLE last_backup (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    made_at INTEGER NOT NULL
);
CREATE INDEX workouts_by_hand ON workouts (updated_at)
    WHERE source = 'manual' OR recorded IS NOT NULL OR updated_at <> created_at;
`,
];
