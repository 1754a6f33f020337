/** What the second format changes for the weekly goal. */
import type { Migration } from '../sql';

export const GOALS: Migration = [];
