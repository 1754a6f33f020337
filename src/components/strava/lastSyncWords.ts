/** When Strava was last synced, in words. */
import type { StravaLink } from '../../services/database/stravaLink';
import { formatRecentDay, formatStart } from '../../utils/dates';

export function lastSyncWords({ lastSyncAt }: StravaLink, today: number): string {
    return lastSyncAt === null
        ? 'Not synced yet'
        : `Last sync: ${formatStart({ startAt: lastSyncAt, hasClockTime: true }, today, formatRecentDay)}`;
}
