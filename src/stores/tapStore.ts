/** Where the last tap landed, for as long as another there would be half of a double tap. */
import { create } from 'zustand';

export interface Point {
    x: number;
    y: number;
}

export const DOUBLE_TAP = { ms: 350, reach: 20 };

export const useTapStore = create<{ lastTap: Point | null }>(() => ({ lastTap: null }));

export function isSecondTap({ x, y }: Point): boolean {
    const { lastTap } = useTapStore.getState();
    return lastTap !== null && Math.hypot(lastTap.x - x, lastTap.y - y) < DOUBLE_TAP.reach;
}
