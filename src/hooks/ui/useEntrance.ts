/** A value that runs from 0 to 1 once, for a ring that fills or bars that grow. Reduced motion makes it jump. */
import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const TIMING = { duration: 650, easing: Easing.out(Easing.cubic) };

export function useEntrance(wanted = true): SharedValue<number> {
    const share = useSharedValue(wanted ? 0 : 1);
    useEffect(() => {
        if (wanted) share.set(withTiming(1, TIMING));
    }, [share, wanted]);
    return share;
}
