/** The second format's migration, in the order in which its steps run. */
import type { Migration } from '../sql';
import { ANALYSES } from './analyses';
import { BACKUPS } from './backups';
import { DRAFTS } from './drafts';
import { DUPLICATES } from './duplicates';
import { GOALS } from './goals';
import { IMPORTS } from './imports';
import { PLANS } from './plans';
import { SWIMS } from './swims';

export const SECOND_FORMAT: Migration = [
    SWIMS,
    ANALYSES,

    GOALS,
    PLANS,
    DRAFTS,
    IMPORTS,
    DUPLICATES,
    BACKUPS,
].flat();
