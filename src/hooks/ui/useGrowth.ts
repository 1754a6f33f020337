/** Runs from 0 to 1 once, for a ring that fills or bars that grow. */
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 650;

export function useGrowth(wanted = true): number {
    const isStill = useReducedMotion() || !wanted;
    const [elapsed, setElapsed] = useState(0);
    useEffect(() => {
        if (isStill) return;
        let startedAt: number | undefined;
        let frame = requestAnimationFrame(function step(time) {
            const share = Math.min(1, (time - (startedAt ??= time)) / DURATION_MS);
            setElapsed(share);
            if (share < 1) frame = requestAnimationFrame(step);
        });
        return () => cancelAnimationFrame(frame);
    }, [isStill]);
    return isStill ? 1 : 1 - (1 - elapsed) ** 3;
}
