/** Numbers and times as they are keyed on the number pad, where "140" is 1:40. */
import { formatClock } from './format';
import { roundTo } from './maths';

/** A `time` may have tenths, and a `clock` is whole seconds. */
export type EntryKind = 'whole' | 'large' | 'decimal' | 'time' | 'clock';

export type PadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '00' | '.' | 'delete';

const ALLOWED: Record<EntryKind, RegExp> = {
    whole: /^\d{0,4}$/,
    large: /^\d{0,6}$/,
    decimal: /^\d{0,3}(\.\d{0,2})?$/,
    time: /^\d{0,5}(\.\d{0,2})?$/,
    clock: /^\d{0,5}$/,
};

export function takesDecimals(kind: EntryKind): boolean {
    return ALLOWED[kind].test('0.5');
}

/** The entry after a key. A key that doesn't fit is ignored. */
export function withKey(entry: string, key: PadKey, kind: EntryKind): string {
    const next =
        key === 'delete' ? entry.slice(0, -1) : (entry + key).replace(/^0+(?=\d)/, '').replace(/^\./, '0.');
    return ALLOWED[kind].test(next) || key === 'delete' ? next : entry;
}

/** "140" as "1:40", and "5" as "0:05". */
export function showTimeEntry(entry: string): string {
    return entry.replace(/^\d+/, (digits) => digits.padStart(3, '0').replace(/\B(?=(\d\d)+$)/g, ':'));
}

/** Two digits alone are seconds, so "90" is 1:30. NaN for "175", which could be 1:75 or 175 s. */
export function secondsOfEntry(entry: string): number {
    const [seconds = NaN, minutes = 0, hours = 0] = showTimeEntry(entry).split(':').map(parseFloat).reverse();
    const isUnclear = (seconds >= 60 && minutes + hours > 0) || (minutes >= 60 && hours > 0);
    return isUnclear ? NaN : roundTo(hours * 3600 + minutes * 60 + seconds, 2);
}

/** The keys that give a time, to the tenth. */
export function entryOfSeconds(seconds: number): string {
    const tenths = Math.round(seconds * 10);
    const digits = String(Number(formatClock(Math.floor(tenths / 10)).replace(/:/g, '')));
    return tenths % 10 === 0 ? digits : `${digits}.${tenths % 10}`;
}
