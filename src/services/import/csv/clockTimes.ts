/** A time of day as people write it, with its time zone if it has one. */
import type { DashMeaning } from '../../../models/fileReading';

export interface ClockTime {
    /** Since midnight. */
    seconds: number;
    utcOffsetMin: number | undefined;
}

const TIME =
    /^(?:at |um |à |às |a las |kl\.? |klo |- |@ ?)?(上午|下午|午前|午後|오전|오후)? ?(\d\d?)(?:[:.h]?([0-5]\d)(?:[:.]?([0-5]\d)(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m\.?|(uhr|h))? ?(.*)$/;
const ZONE = /^(?:z|utc|gmt)?(?: ?([+-])(\d\d?)(?::?([0-5]\d))?(?: \(.*\))?)?$/;
const UNTIL = /^(?:[-–]|to) ?(\d\d?)(?:[:.]([0-5]\d))? ?(?:[ap]m)?$/;

/** The time zones that could be taken for a finishing time. */
const WESTERN_ZONE = /^-((0\d|1[0-2])(:00)?|0[39]:30)$/;

const AFTERNOON = ['p', '下午', '午後', '오후'];
export const LONGEST_VISIT_SEC = 4 * 3600;
const FURTHEST_ZONE_HOURS = 14;

/** Takes lower-case text. Null for anything else, and for a dash that cannot mean what it is said to. */
export function parseClockTime(text: string, dash?: DashMeaning): ClockTime | null {
    const [, halfBefore, hourText, minutes, secondsText, halfAfter, oClock, tail = ''] =
        TIME.exec(text) ?? [];
    const half = halfBefore ?? halfAfter;
    if (!(minutes ?? half ?? oClock) || Number(hourText) > (half ? 12 : 23)) return null;
    const hours = half ? (Number(hourText) % 12) + (AFTERNOON.includes(half) ? 12 : 0) : Number(hourText);
    const seconds = hours * 3600 + Number(minutes ?? 0) * 60 + Number(secondsText ?? 0);
    const local = { seconds, utcOffsetMin: undefined };
    if (tail === '') return local;

    const [until, endHours, endMinutes = 0] = UNTIL.exec(tail) ?? [];
    if (until && !secondsText) {
        if (!WESTERN_ZONE.test(tail)) return dash === 'offset' ? null : local;
        const visitSec = Number(endHours) * 3600 + Number(endMinutes) * 60 - seconds;
        if (dash === 'until') return visitSec > 0 && visitSec <= LONGEST_VISIT_SEC ? local : null;
    }
    const [zone, sign, zoneHours = 0, zoneMinutes = 0] = ZONE.exec(tail.replace(/^\((.*)\)$/, '$1')) ?? [];
    if (!zone || Number(zoneHours) > FURTHEST_ZONE_HOURS) return null;
    const offset = Number(zoneHours) * 60 + Number(zoneMinutes);
    return { seconds, utcOffsetMin: sign === '-' ? 0 - offset : offset };
}
