/** One outing of a set, in words. */
import { isWork } from '../../analysis/progress/setHistory';
import { PART_NAMES } from '../../analysis/session/notation';
import type { SetOuting } from '../../models/views';
import { type Day, formatDate } from '../../utils/days';
import { DASH, formatClock } from '../../utils/format';

export const dateOfOuting = ({ day }: SetOuting, today: Day) =>
    day === today ? 'Today' : formatDate(day, today);

export const paceOfOuting = ({ pace }: SetOuting) => (pace === null ? DASH : formatClock(pace));

/** "Warm-up" or "Cool-down"; nothing for work. */
export const roleOfOuting = ({ part }: SetOuting) => (isWork(part) ? '' : PART_NAMES[part]);
