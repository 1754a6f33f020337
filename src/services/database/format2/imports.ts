/** What the second format changes for imports. */
import type { Migration } from '../sql';

export const IMPORTS: Migration = [];
