/** What the second format changes for swims. */
import type { Migration } from '../sql';

export const SWIMS: Migration = [
    `
ALTER TABLE workouts ADD COLUMN utc_offset_min INTEGER NOT NULL DEFAULT 0;
ALTER TABLE workouts ADD COLUMN local_day INTEGER NOT NULL DEFAULT 0;
UPDATE workouts SET local_day = start_at / 86400000;
CREATE INDEX workouts_by_day ON workouts (local_day, start_at, id);
`,
];
