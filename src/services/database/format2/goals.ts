/** What the second format changes for the weekly goal. */
import type { Migration } from '../sql';

// From the instant of a local Monday's midnight to that Monday as a day. Day 4 was the first Monday of 1970.
export const GOALS: Migration = [
    'UPDATE weekly_goals SET active_from = 4 + 7 * ROUND((active_from / 86400000.0 - 4) / 7)',
];
