/** One outing of a set, in words. */
import { isWhollyTimed, isWork } from '../../analysis/progress/setHistory';
import { PART_NAMES } from '../../analysis/session/notation';
import type { SetOuting } from '../../models/views';
import { type Day, formatDate } from '../../utils/days';
import { DASH, formatClock } from '../../utils/format';

export const dateOfOuting = ({ day }: SetOuting, today: Day) =>
    day === today ? 'Today' : formatDate(day, today);

export const paceOfOuting = ({ pace }: SetOuting) => (pace === null ? DASH : formatClock(pace));

/** "3 of 4 timed", where the pace leaves some out. */
export const shareTimed = (outing: SetOuting) =>
    isWhollyTimed(outing) ? '' : `${outing.timedRepeats} of ${outing.repeats} timed`;

/** "Warm-up" or "Cool-down"; nothing for work. */
export const roleOfOuting = ({ part }: SetOuting) => (isWork(part) ? '' : PART_NAMES[part]);

/** How an outing that doesn't compare with this time was swum: "as a warm-up". */
export function howUnlike(outing: SetOuting, current: SetOuting): string {
    if (roleOfOuting(outing) === roleOfOuting(current)) return 'with another mix of strokes';
    return isWork(outing.part) ? 'as part of the work' : `as a ${roleOfOuting(outing).toLowerCase()}`;
}
