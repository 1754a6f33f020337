/** Dates as people and spreadsheets write them. A date with no zone is local. */
import { isExists } from 'date-fns/isExists';
import { type DateOrder, DateOrderNeeded } from '../../../models/fileReading';
import { DAY_MS } from '../../../utils/dates';

export interface Start {
    startAt: number;
    hasClockTime: boolean;
}

const LONGEST_DATE = 80;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const FILLER = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*|[a-z]{1,2})$/;
const CLOCK =
    /(\d{1,2})[:h]([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?\s*(?:([+-])(\d{1,2}):?(\d\d)?)?$/;

/** Spreadsheets count days from here. Five digits cover 1927 to 2173. */
const SERIAL_EPOCH = [1899, 11, 30] as const;

/** Other ways to write a time of day, each with its plain form. */
const RESPELLINGS: readonly (readonly [RegExp, string])[] = [
    // 20260314t073000
    [/^(\d{8}t\d\d)(\d\d)(\d\d)/, '$1:$2:$3'],
    // 7.30pm
    [/( \d\d?)\.(\d\d(?: ?[ap]m)?)$/, '$1:$2'],
    // 7am
    [/( \d\d?)( ?[ap]m)$/, '$1:00$2'],
    // 07:30-08:30 is from and to, and not an offset from UTC.
    [/( \d\d?:\d\d(?: ?[ap]m)?)(?:[-–]| [-–] | to )\d\d?:\d\d$/, '$1'],
    // 07:30 14/03/2026
    [/^(\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?),? (.*)$/, '$2 $1'],
];

function split(text: string) {
    const lowered = RESPELLINGS.reduce(
        (plain, [pattern, form]) => plain.replace(pattern, form),
        text.length > LONGEST_DATE ? '' : text.toLowerCase(),
    );
    const clock = CLOCK.exec(lowered);
    const datePart = lowered.slice(0, clock?.index).replace(/^(\d{4})(\d\d)(\d\d)(?!\d)/, '$1-$2-$3');
    const words = (datePart.match(/\d+|[a-z]+/g) ?? []).filter((word) => !FILLER.test(word));
    return { clock, words };
}

/** Day and month are both numbers, ahead of the year. */
function needsOrder(words: readonly string[]): boolean {
    return /^\d\d? \d\d? \d+$/.test(words.join(' '));
}

function calendarDay(words: readonly string[], order: DateOrder): [number, number, number] | null {
    const [a = '', b = '', c = ''] = words;
    const monthFirst = needsOrder(words) ? order === 'month-first' : Number.isNaN(Number(a));
    const [yearWord, monthWord, dayWord] = /^\d{4}$/.test(a) ? [a, b, c] : monthFirst ? [c, a, b] : [c, b, a];
    if (words.length !== 3 || !/^(\d\d){1,2}$/.test(yearWord)) return null;

    const written = Number(yearWord);
    const year = yearWord.length === 4 ? written : written + (written < 70 ? 2000 : 1900);
    const month = /\d/.test(monthWord) ? Number(monthWord) - 1 : MONTHS.indexOf(monthWord.slice(0, 3));
    return year >= 1900 && isExists(year, month, Number(dayWord)) ? [year, month, Number(dayWord)] : null;
}

function parseCount(text: string): Start | null {
    if (/^\d{10}(\d{3})?$/.test(text)) return { startAt: Number(text.padEnd(13, '0')), hasClockTime: true };
    if (!/^\d{5}([.,]\d+)?$/.test(text)) return null;
    const serial = Number(text.replace(',', '.'));
    const [year, month, day] = SERIAL_EPOCH;
    const seconds = Math.round(((serial % 1) * DAY_MS) / 1000);
    const startAt = new Date(year, month, day + Math.floor(serial), 0, 0, seconds).getTime();
    return { startAt, hasClockTime: seconds > 0 };
}

export function parseDate(text: string, order: DateOrder): Start | null {
    const { clock, words } = split(text);
    const day = calendarDay(words, order);
    if (!day) return parseCount(text);
    if (!clock) return { startAt: new Date(...day).getTime(), hasClockTime: false };

    const [, hourText, minutes, seconds = 0, halfDay, utc, sign, zoneHours = 0, zoneMinutes = 0] = clock;
    if (Number(hourText) > (halfDay ? 12 : 23)) return null;
    const hours = halfDay ? (Number(hourText) % 12) + (halfDay === 'p' ? 12 : 0) : Number(hourText);
    const time = [hours, Number(minutes), Number(seconds)] as const;
    if (!utc && !sign) {
        // A spreadsheet adds 00:00 to a date that had no time.
        return { startAt: new Date(...day, ...time).getTime(), hasClockTime: time.some(Boolean) };
    }
    const offsetMinutes = (Number(zoneHours) * 60 + Number(zoneMinutes)) * (sign === '-' ? -1 : 1);
    return { startAt: Date.UTC(...day, ...time) - offsetMinutes * 60_000, hasClockTime: true };
}

/** The order that a file's own dates settle. Where none does and it matters, the swimmer must say. */
export function dateOrderOf(texts: Iterable<string>, answered: DateOrder | undefined): DateOrder {
    let unsettled: string | undefined;
    for (const text of texts) {
        const { words } = split(text);
        if (!needsOrder(words)) continue;
        const [first = 0, second = 0] = words.map(Number);
        if (first > 12) return 'day-first';
        if (second > 12) return 'month-first';
        if (first !== second) unsettled ??= text;
    }
    if (unsettled !== undefined && !answered) throw new DateOrderNeeded(unsettled);
    return answered ?? 'day-first';
}
