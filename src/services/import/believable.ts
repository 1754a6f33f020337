/** Bounds past which a device's figure is dropped, so that one absurd figure costs no swim. */
import { isWithin, type Range } from '../../models/limits';

const HEART_RATE: Range = { min: 30, max: 240 };

/** Anything longer is a watch left paused or running. */
export const LONGEST_PAUSE_SEC = 4 * 60 * 60;

export function believableHeartRate(beatsPerMinute = NaN): number | undefined {
    return isWithin(beatsPerMinute, HEART_RATE) ? beatsPerMinute : undefined;
}

/** Time zones are whole quarter hours, within 14 hours of UTC. */
export function believableOffset(minutes: number): number | undefined {
    return minutes % 15 === 0 && Math.abs(minutes) <= 14 * 60 ? minutes : undefined;
}
