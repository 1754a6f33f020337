/** Today on the phone's calendar. */
import { type Day, dayOnPhone } from '../../utils/days';
import { useToday } from './useToday';

export function useDay(): Day {
    return dayOnPhone(useToday());
}
