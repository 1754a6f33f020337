/** Reads a file's dates exactly, in the one way that fits them all, or asks how they are written. */
import {
    DASH_MEANINGS,
    type DashMeaning,
    DATE_ORDERS,
    DateAnswerNeeded,
    type DateOrder,
    type DateQuestion,
    type ReadOptions,
} from '../../../models/fileReading';
import type { Start } from '../../../models/swim';
import { type Day, DAY_MS, dayOnPhone, MINUTE_MS, onPhoneClock } from '../../../utils/days';
import { dayOf, type WrittenDay, writtenDayOf } from './calendarDays';
import { type ClockTime, parseClockTime } from './clockTimes';

export interface DateReader {
    /** `zone` is for a date that names none: an offset, or UTC with the pool's own zone unknown. */
    startOf(text: string, zone?: number | 'utc'): Start | null;
    /** What the swimmer had to answer. */
    questions: DateQuestion[];
}

const LONGEST_DATE = 80;

/** Spreadsheets count days from 30 December 1899. Five digits cover 1927 to 2173. */
const SERIAL_OF_1970 = 25569;

/** A date with each way of reading its day and its time of day. */
interface Written {
    text: string;
    day(order: DateOrder): Day | null;
    clock(dash?: DashMeaning): ClockTime | null;
}

const MIDNIGHT: ClockTime = { seconds: 0, utcOffsetMin: undefined };

/** A spreadsheet's count of days, or a program's count of seconds or milliseconds. */
function countOf(text: string): Written | null {
    const isEpoch = /^\d{10}(\d{3})?$/.test(text);
    if (!isEpoch && !/^\d{5}([.,]\d+)?$/.test(text)) return null;
    const ms = isEpoch
        ? Number(text.padEnd(13, '0'))
        : (Number(text.replace(',', '.')) - SERIAL_OF_1970) * DAY_MS;
    const day = Math.floor(ms / DAY_MS);
    const clock = { seconds: Math.round((ms - day * DAY_MS) / 1000), utcOffsetMin: isEpoch ? 0 : undefined };
    return { text, day: () => day, clock: () => clock };
}

/** Cuts the text at the first place that leaves a whole day on one side and a time on the other. */
function writtenOf(text: string, readDay = dayOf): Written | null {
    if (text.length > LONGEST_DATE || !/\d/.test(text)) return null;
    const lowered = text.toLowerCase();
    const cuts = [...lowered.matchAll(/,? +|[t_](?=\d)|(?=[上下午오].\d)|$/g)].flatMap(
        ({ 0: gap, index }) => {
            const [before, after] = [lowered.slice(0, index), lowered.slice(index + gap.length)];
            return [
                { dayText: before, clockText: after, isIso: gap === 't' },
                { dayText: after, clockText: before, isIso: false },
            ];
        },
    );
    for (const { dayText, clockText, isIso } of cuts) {
        const day = (clockText === '' || parseClockTime(clockText)) && writtenDayOf(dayText);
        if (!day) continue;
        return {
            text,
            day: (order) => readDay(day, order),
            clock: (dash) => (clockText ? parseClockTime(clockText, isIso ? undefined : dash) : MIDNIGHT),
        };
    }
    return countOf(text);
}

export function looksLikeDate(text: string): boolean {
    const written = writtenOf(text);
    // Smaller counts of days are distances.
    return written !== null && DATE_ORDERS.some((order) => (written.day(order) ?? 0) > 0);
}

/** Why a date could not be read. */
export function dateAdvice(text: string): string {
    const lacksYear = !writtenOf(text) && looksLikeDate(`${text} 2024`);
    if (lacksYear) return 'It has no year. Write it like 2026-03-14.';
    return /^#+$/.test(text)
        ? 'The column was too narrow when the sheet was saved. Widen it, and save again.'
        : 'Write it like 2026-03-14 or 2026-03-14 07:30.';
}

/** A date that fits only another order than this many others is a slip, and is reported as one. */
const DATES_TO_ONE_SLIP = 10;

/** The ways of reading that no other beats by reading more of the dates. */
function unbeaten<Way>(
    ways: readonly Way[],
    dates: readonly Written[],
    reads: (date: Written, way: Way) => boolean,
) {
    const marks = ways.map((way) => dates.map((date) => reads(date, way)));
    const readsAlone = (own: boolean[], other: boolean[]) =>
        own.filter((mark, index) => mark && !other[index]).length;
    return ways.filter((_, way) => {
        const own = marks[way] ?? [];
        return marks.every((other) => readsAlone(other, own) <= DATES_TO_ONE_SLIP * readsAlone(own, other));
    });
}

/** A short year seldom comes first: only if that makes the log more recent, or closer together. */
function mayBeYearFirst(dates: readonly Written[], rival: DateOrder): boolean {
    const rangeOf = (order: DateOrder) => {
        const days = dates.flatMap((date) => date.day(order) ?? []).sort((a, b) => a - b);
        return { first: days[0] ?? NaN, span: (days.at(-1) ?? NaN) - (days[0] ?? NaN) };
    };
    const [own, other] = [rangeOf('year-first'), rangeOf(rival)];
    return own.first > other.first || own.span < other.span;
}

function rememberingDays(): typeof dayOf {
    const known = new Map<string, Day | null>();
    return (written: WrittenDay, order) => {
        const key = `${written.weekday} ${written.words} ${typeof written.patterns === 'string' || order}`;
        if (!known.has(key)) known.set(key, dayOf(written, order));
        return known.get(key) ?? null;
    };
}

function startFrom(day: Day, seconds: number, zone: number | 'utc' | undefined): Start {
    const wallClockMs = day * DAY_MS + seconds * 1000;
    if (zone === 'utc') return { ...onPhoneClock(wallClockMs), hasClockTime: true };
    // A spreadsheet adds 00:00 to a date that had no time.
    const hasClockTime = seconds > 0;
    return zone === undefined
        ? { ...onPhoneClock(new Date(1970, 0, 1 + day, 0, 0, seconds).getTime()), hasClockTime }
        : { startAt: wallClockMs - zone * MINUTE_MS, utcOffsetMin: zone, hasClockTime };
}

/** Takes every date of a file. Throws `DateAnswerNeeded` when they fit several ways that differ. */
export function dateReaderOf(texts: Iterable<string>, { now, answers }: ReadOptions): DateReader {
    const readDay = rememberingDays();
    const byText = new Map([...new Set(texts)].map((text) => [text, writtenOf(text, readDay)]));
    const dates = [...byText.values()].filter((date) => date !== null);
    const questions: DateQuestion[] = [];

    function settle<Way extends DateOrder | DashMeaning>(
        about: DateQuestion['about'],
        choices: Way[],
        answer: Way | undefined,
        valueOf: (date: Written, way: Way) => unknown,
    ): Way | undefined {
        const differs = (date: Written) => new Set(choices.map((way) => valueOf(date, way))).size > 1;
        const unclear = choices.length > 1 && dates.find(differs);
        if (!unclear) return choices[0];
        const question = {
            about,
            example: unclear.text,
            choices,
            days: DATE_ORDERS.filter((each) => choices.some((way) => way === each)).flatMap(
                (each) => unclear.day(each) ?? [],
            ),
        };
        if (!answer || !choices.includes(answer)) throw new DateAnswerNeeded(question);
        questions.push(question);
        return answer;
    }

    const tomorrow = dayOnPhone(now) + 1;
    const possible = unbeaten(DATE_ORDERS, dates, (date, order) => date.day(order) !== null);
    const past = unbeaten(possible, dates, (date, order) => (date.day(order) ?? Infinity) <= tomorrow);
    const orders = past.filter(
        (order) =>
            order !== 'year-first' || past.every((rival) => rival === order || mayBeYearFirst(dates, rival)),
    );
    const order =
        settle('dateOrder', orders, answers?.dateOrder, (date, way) => date.day(way)) ?? 'day-first';
    const dashes = unbeaten(DASH_MEANINGS, dates, (date, dash) => date.clock(dash) !== null);
    const dash = settle('dash', dashes, answers?.dash, (date, way) => date.clock(way)?.utcOffsetMin);

    // Programs write a plain day as midnight in UTC.
    const areDays = dates.every((date) => date.clock(dash)?.seconds === 0);
    return {
        questions,
        startOf(text, zone) {
            const date = byText.get(text) ?? writtenOf(text, readDay);
            const [day = null, clock] = [date?.day(order), date?.clock(dash)];
            if (day === null || !clock) return null;
            const utc = areDays ? undefined : 'utc';
            return startFrom(
                day,
                clock.seconds,
                clock.utcOffsetMin === 0 ? utc : (clock.utcOffsetMin ?? zone),
            );
        },
    };
}
