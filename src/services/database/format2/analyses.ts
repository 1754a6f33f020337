/** What the second format changes for analyses and paces. A pace with no earlier ones holds for all swims. */
import { resetCache } from '../cacheTables';
import type { Migration } from '../sql';

export const ANALYSES: Migration = ['ALTER TABLE profile ADD COLUMN earlier_paces TEXT', resetCache];
