/** What the second format changes for the duplicate rule. */
import type { Migration } from '../sql';

/** The first format read a sheet's clock times in the phone's time zone, and didn't record which that was. */
export const DUPLICATES: Migration = [
    `
CREATE TABLE unknown_zones (external_id TEXT PRIMARY KEY) WITHOUT ROWID;
INSERT OR IGNORE INTO unknown_zones SELECT external_id FROM workouts WHERE source = 'csv' AND has_clock_time;
`,
];
