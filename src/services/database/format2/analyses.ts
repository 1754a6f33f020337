/** What the second format changes for analyses and paces. */
import type { Migration } from '../sql';

export const ANALYSES: Migration = [
    `
ALTER TABLE analyses RENAME COLUMN judgement TO analysis;
DROP TABLE insights;
CREATE TABLE insights (
    workout_id TEXT NOT NULL REFERENCES analyses ON DELETE CASCADE,
    rank INTEGER NOT NULL,
    kind TEXT NOT NULL,
    facts TEXT NOT NULL,
    PRIMARY KEY (workout_id, rank)
) WITHOUT ROWID;
`,
];
