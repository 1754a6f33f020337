/** What the second format changes for sets and search. */
import type { Migration } from '../sql';

export const SEARCH: Migration = [];
