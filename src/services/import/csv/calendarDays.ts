/** The day of a written date. Its words give a pattern, and date-fns reads them by it. */
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';
import { sv } from 'date-fns/locale/sv';
import { parse } from 'date-fns/parse';
import type { DateOrder } from '../../../models/fileReading';
import { type Day, dayOnPhone } from '../../../utils/days';

type Patterns = string | Partial<Record<DateOrder, string>>;

export interface WrittenDay {
    words: string;
    weekday: string | undefined;
    patterns: Patterns;
}

const LOCALES = [enUS, de, fr, es, it, pt, nl, sv];

/** By the shape of the words: n is one or two digits, Y four, 8 eight, and w a name. */
const PATTERNS: Partial<Record<string, Patterns>> = {
    8: 'yyyyMMdd',
    Ynn: 'yyyy M d',
    Ywn: 'yyyy MMMM d',
    nwY: 'd MMMM yyyy',
    wnY: 'MMMM d yyyy',
    nwn: 'd MMMM yy',
    wnn: 'MMMM d yy',
    nnY: { 'day-first': 'd M yyyy', 'month-first': 'M d yyyy' },
    nnn: { 'day-first': 'd M yy', 'month-first': 'M d yy', 'year-first': 'yy M d' },
};

/** Words that only join the others: "the 14th of March", "14 de marzo", "2026年3月14日". */
const JOINERS = new Set('the st nd rd th of er de den le feira 年 月 日 년 월 일'.split(' '));

/** Two-digit years fall within fifty years of this. */
const REFERENCE_DATE = new Date(2020, 0, 1);
const FIRST_YEAR = 1900;

function shapeOf(word: string): string {
    if (!/^\d/.test(word)) return word.length > 1 ? 'w' : '?';
    return { 1: 'n', 2: 'n', 4: 'Y', 8: '8' }[word.length] ?? '?';
}

/** Null unless the text has the shape of a whole date, with at most a weekday before or after it. */
export function writtenDayOf(text: string): WrittenDay | null {
    const words = (text.match(/\d+|[^\d\s.,/\\'’()_–-]+/g) ?? []).filter((word) => !JOINERS.has(word));
    const isName = (word = '') => shapeOf(word) === 'w';
    const weekday =
        words.length !== 4
            ? undefined
            : isName(words[0])
              ? words.shift()
              : isName(words[3])
                ? words.pop()
                : undefined;
    const patterns = PATTERNS[words.map(shapeOf).join('')];
    return patterns ? { words: words.join(' '), weekday, patterns } : null;
}

/** People shorten a weekday anywhere: "Tu", "Tue", "Tues". */
const isCalled = (weekday: string, date: Date) =>
    LOCALES.some((locale) =>
        format(date, 'EEEE', { locale })
            .toLowerCase()
            .startsWith(weekday.replace(/^weds$/, 'wed')),
    );

/** Null for a day that doesn't exist, or that doesn't fall on the weekday written with it. */
export function dayOf({ words, weekday, patterns }: WrittenDay, order: DateOrder): Day | null {
    const pattern = typeof patterns === 'string' ? patterns : patterns[order];
    if (!pattern) return null;
    // Some locales know a short month only with its full stop.
    const spellings = new Set([words, words.replace(/[^\d ]+/, '$&.')]);
    for (const locale of pattern.includes('MMMM') ? LOCALES : [enUS]) {
        const dates = [...spellings].map((text) => parse(text, pattern, REFERENCE_DATE, { locale }));
        const date = dates.find((each) => each.getFullYear() >= FIRST_YEAR);
        if (date) return !weekday || isCalled(weekday, date) ? dayOnPhone(date) : null;
    }
    return null;
}
