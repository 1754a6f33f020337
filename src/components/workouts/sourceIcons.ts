/** The icon for where a swim came from. */
import type { Source } from '../../models/swim';
import type { IconName } from '../common/Icon';

export const SOURCE_ICONS: Record<Source, IconName> = {
    fit: 'watch',
    csv: 'file-delimited-outline',
    manual: 'dialpad',
    strava: 'sync',
};
