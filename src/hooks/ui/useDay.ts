/** Today on the phone's calendar. It turns over at local midnight, and when the app comes back on another day. */
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type Day, dayOnPhone } from '../../utils/days';
import { useDependencies } from '../app/useDependencies';

export function useDay(): Day {
    const { now } = useDependencies();
    const subscribe = useCallback(
        (onChange: () => void) => {
            let timer: ReturnType<typeof setTimeout> | undefined;
            const check = () => {
                onChange();
                clearTimeout(timer);
                timer = setTimeout(check, startOfDay(addDays(now(), 1)).getTime() - now());
            };
            check();
            const subscription = AppState.addEventListener('change', check);
            return () => {
                clearTimeout(timer);
                subscription.remove();
            };
        },
        [now],
    );
    return useSyncExternalStore(subscribe, () => dayOnPhone(now()));
}
