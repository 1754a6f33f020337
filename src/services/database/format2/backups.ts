/** What the second format changes for backups. */
import type { Migration } from '../sql';

export const BACKUPS: Migration = [];
