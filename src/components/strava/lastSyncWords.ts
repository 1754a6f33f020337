/** When Strava was last synced, in words. */
import type { StravaLink } from '../../models/strava';
import { type Day, formatRecentDay, formatStart, onPhoneClock } from '../../utils/days';

export function lastSyncWords({ lastSyncAt }: StravaLink, today: Day): string {
    return lastSyncAt === null
        ? 'Not synced yet'
        : `Last sync: ${formatStart({ ...onPhoneClock(lastSyncAt), hasClockTime: true }, today, formatRecentDay)}`;
}
