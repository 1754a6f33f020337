/** What the second format changes for imports. */
import type { Migration } from '../sql';

export const IMPORTS: Migration = [
    'CREATE TABLE column_matches (header TEXT PRIMARY KEY, columns TEXT NOT NULL)',
];
