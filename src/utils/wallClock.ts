/** A date picker works on the phone's clock, and a swim keeps its pool's. These go between the two. */
import type { Start } from '../models/swim';
import { DAY_MS, type LocalStart, MINUTE_MS, onPhoneClock } from './days';

/** The instant at which the phone's clock reads what the pool's did. */
export function pickerInstantOf({ startAt, utcOffsetMin }: LocalStart): number {
    return new Date(1970, 0, 1, 0, utcOffsetMin, 0, startAt).getTime();
}

/** A swim from another time zone stays in it. Any other takes the phone's offset at that instant. */
export function offsetAt(instant: number, swim: LocalStart | null): number {
    const isAway = swim !== null && swim.utcOffsetMin !== onPhoneClock(swim.startAt).utcOffsetMin;
    return isAway ? swim.utcOffsetMin : onPhoneClock(instant).utcOffsetMin;
}

/** A swim known only by its day stays so, unless a time of day is picked. */
export function startOfPicked(instant: number, before: Start | null): Start {
    if (before && instant === pickerInstantOf(before)) {
        return {
            startAt: before.startAt,
            utcOffsetMin: before.utcOffsetMin,
            hasClockTime: before.hasClockTime,
        };
    }
    const wallClockMs = instant + onPhoneClock(instant).utcOffsetMin * MINUTE_MS;
    const utcOffsetMin = offsetAt(instant, before);
    return {
        startAt: wallClockMs - utcOffsetMin * MINUTE_MS,
        utcOffsetMin,
        hasClockTime: before?.hasClockTime !== false || wallClockMs % DAY_MS !== 0,
    };
}
