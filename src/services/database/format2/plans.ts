/** What the second format changes for plans. */
import type { Migration } from '../sql';

export const PLANS: Migration = [];
