/** Turns a swim's sets, note and date, and what is typed into Search, into terms that can be matched as text. */
import { uniq } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';
import type { Line } from '../../models/session';
import { STROKES } from '../../models/swim';
import { type Day, DAY_MS } from '../../utils/days';
import { writeLine } from '../session/notation';

const MONTHS = 'january february march april may june july august september october november december'.split(
    ' ',
);
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

const STROKE_NAMES = Object.entries({
    freestyle: 'free',
    crawl: 'free',
    backstroke: 'back',
    breaststroke: 'breast',
    butterfly: 'fly',
    medley: 'im',
    drills: 'drill',
});

const OTHER_NAMES = new Map([
    ...STROKE_NAMES,
    ...MONTHS.map((month) => [month.slice(0, 3), month] as const),
    ['sept', 'september'],
]);

/** Words that belong to the number before them, as in "100 fly" and "8 March". */
const TIED_TO_A_NUMBER = new Set<string>([...STROKES, ...MONTHS]);

/** "10 × 100s Butterfly" and "10x100 fly" both give 10x100 and fly. */
function wordsOf(text: string): string[] {
    return text
        .toLowerCase()
        .replace(/[^\0-\x7f×]+/g, deburr)
        .replace(
            /\b(\d{4})[-/](\d\d?)\b(?:[-/]0?(\d\d?))?/g,
            (date, year: string, month: string, day = '') => {
                const name = MONTHS[Number(month) - 1];
                return name ? `${day} ${name} ${year}` : date;
            },
        )
        .replace(/(^|[^\d,])(\d),(?=\d{3}(?!\d))/g, '$1$2')
        .replace(/(\d)\s*[x×*][\s(]*(?=\d|$)/g, '$1x')
        .replace(/(\d)(['’]?s|\s?m|\s?yds?)\b/g, '$1')
        .split(/[\s!-/:-@[-`{-~×·–—‘’“”…]+/)
        .filter(Boolean)
        .map((word) => OTHER_NAMES.get(word) ?? word);
}

const endsInDigit = (word = '') => /\d$/.test(word);
const isDayOfMonth = (word = '') => Number(word) <= 31;

/** The words, with each tied word joined to its number, so that "10x100 fly" isn't met by 10 × 100 free and 50 fly. */
function tie(words: readonly string[]): string[] {
    return words.map((word, index) => {
        const before = words[index - 1];
        if (!TIED_TO_A_NUMBER.has(word) || !endsInDigit(before)) return word;
        return MONTHS.includes(word) && !isDayOfMonth(before) ? word : `${before}_${word}`;
    });
}

/** Every way to ask for a line's swims: 2 × (4 × 50) fly is also 8x50, 4x50 and 50, each with and without fly. */
function addSwims(terms: Set<string>, { rounds, steps, strokes }: Line): void {
    for (const { reps, distance, stroke } of steps) {
        const each = Math.round(distance);
        for (const swims of [`${reps * rounds}x${each}`, `${reps > 1 ? `${reps}x` : ''}${each}`, `${each}`]) {
            terms.add(swims);
            for (const own of stroke ? [stroke] : strokes) terms.add(own).add(`${swims}_${own}`);
        }
    }
}

interface Searchable {
    lines?: readonly Line[];
    text?: string;
    day?: Day;
}

/** What is stored for a swim: each of its terms once, with a space on both sides. */
export function searchableText({ lines = [], text = '', day }: Searchable): string {
    const words = wordsOf(`${text} ; ${lines.map(writeLine).join(' ; ')}`);
    if (day !== undefined) {
        const date = new Date(day * DAY_MS);
        const parts = [WEEKDAYS[date.getUTCDay()], date.getUTCDate(), MONTHS[date.getUTCMonth()]];
        words.push(...[...parts, date.getUTCFullYear()].map(String));
    }
    const terms = new Set([...words, ...tie(words)]);
    for (const line of lines) addSwims(terms, line);
    // So that a stroke's longer name finds it while it is still being typed.
    for (const [name, stroke] of STROKE_NAMES) if (terms.has(stroke)) terms.add(name);
    return ` ${[...terms].join(' ')} `;
}

/** The pieces of text that a swim's searchable text must all hold. A number matches whole, and a word by its start. */
export function searchNeedles(query: string): string[] {
    return uniq(tie(wordsOf(query))).map((term) => {
        // "IM" is not the start of "improved".
        if (endsInDigit(term) || term === 'im') return ` ${term} `;
        // Chinese, Japanese and Thai put no spaces between words.
        return /^\w/.test(term) ? ` ${term}` : term;
    });
}

/** How many of a query's terms something has. */
export function termsMet(query: string, searchable: Searchable): number {
    const text = searchableText(searchable);
    return searchNeedles(query).filter((needle) => text.includes(needle)).length;
}
