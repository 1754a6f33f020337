/** Numbers and lists as they are written inside a sentence. */
import { type Day, formatDayAs } from './days';
import { formatClock, formatNumber, formatSplit } from './format';

const TENTHS_BELOW_SEC = 600;

const NUMBER_WORDS = 'no one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** "eight", or "16" above twelve. */
export function inWords(count: number): string {
    return NUMBER_WORDS[count] ?? formatNumber(count);
}

export function capitalised(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "a 400 free" or "an 8 × 100". */
export function withArticle(phrase: string): string {
    return `${/^(8|1[18](\d\d)?\b|[aeiou])/i.test(phrase) ? 'an' : 'a'} ${phrase}`;
}

/** "free, back and fly". */
export function listed(items: readonly string[]): string {
    return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** A time that was swum: "48 s" or "1:40". */
export function spokenTime(seconds: number): string {
    return Math.round(seconds) < 60 ? `${Math.round(seconds)} s` : formatClock(seconds);
}

const hasTenths = (seconds: number) => Math.round(seconds * 10) % 10 !== 0;

/** A time as swum: "41.2 s" or "1:31.4". It is as exact as those it is `among`: whole or long times have no tenths. */
export function spokenSplit(seconds: number, among: readonly number[] = []): string {
    const all = [seconds, ...among];
    if (Math.max(...all) >= TENTHS_BELOW_SEC || !all.some(hasTenths)) return spokenTime(seconds);
    const split = formatSplit(seconds);
    return split.includes(':') ? split : `${split} s`;
}

/** A difference between two times: "0.4 s", "2.5 s", "12 s" or "1:05". */
export function spokenGap(seconds: number): string {
    const size = Math.abs(seconds);
    return size < 5 ? `${formatNumber(size, 1)} s` : spokenTime(size);
}

/** "18 December", with the year when it is most of a year before `from`. */
export function spokenDay(day: Day, from: Day): string {
    return formatDayAs(day, from - day < 300 ? 'd MMMM' : 'd MMMM yyyy');
}
