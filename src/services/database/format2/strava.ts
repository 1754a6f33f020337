/** What the second format changes for Strava. */
import type { Migration } from '../sql';

export const STRAVA: Migration = [];
