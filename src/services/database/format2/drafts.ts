/** What the second format changes for drafts. */
import type { Migration } from '../sql';

export const DRAFTS: Migration = [];
