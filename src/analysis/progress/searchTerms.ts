/** Turns a swim's sets, note and date, and what is typed into Search, into terms that can be matched as text. */
import { deburr, uniq } from 'es-toolkit';
import { STROKES } from '../../models/swim';

const MONTHS = 'january february march april may june july august september october november december'.split(
    ' ',
);

const OTHER_NAMES = new Map(
    Object.entries({
        freestyle: 'free',
        crawl: 'free',
        backstroke: 'back',
        breaststroke: 'breast',
        butterfly: 'fly',
        medley: 'im',
        drills: 'drill',
        sept: 'september',
        ...Object.fromEntries(MONTHS.map((month) => [month.slice(0, 3), month])),
    }),
);

/** Words that belong to the number before them, as in "100 fly" and "8 March". */
const TIED_TO_A_NUMBER = new Set<string>([...STROKES, ...MONTHS]);

/** "10 × 100s Butterfly" and "10x100 fly" both give 10x100 and fly. */
function wordsOf(text: string): string[] {
    return deburr(text.toLowerCase())
        .replace(
            /\b(\d{4})[-/](\d\d?)\b(?:[-/]0?(\d\d?))?/g,
            (date, year: string, month: string, day = '') => {
                const name = MONTHS[Number(month) - 1];
                return name ? `${day} ${name} ${year}` : date;
            },
        )
        .replace(/(^|[^\d,])(\d),(?=\d{3}(?!\d))/g, '$1$2')
        .replace(/(\d)\s*[x×*][\s(]*(?=\d|$)/g, '$1x')
        .replace(/(\d)(['’]?s|m|yd)\b/g, '$1')
        .split(/[\s!-/:-@[-`{-~×·–—‘’“”…]+/)
        .filter(Boolean)
        .map((word) => OTHER_NAMES.get(word) ?? word);
}

const endsInDigit = (word = '') => /\d$/.test(word);
const isYear = (word = '') => /^(19|20)\d\d$/.test(word);

/** The words, with each tied word joined to its number, so that "10x100 fly" isn't met by 10 × 100 free and 50 fly. */
function termsOf(text: string): string[] {
    return wordsOf(text).map((word, index, words) => {
        const before = words[index - 1];
        const isTied = TIED_TO_A_NUMBER.has(word) && endsInDigit(before);
        return isTied && !(MONTHS.includes(word) && isYear(before)) ? `${before}_${word}` : word;
    });
}

/** A term also stands for its tails: 10x100_fly for 100_fly and fly, and a stroke for its other names. */
function withTails(term: string): string[] {
    const word = term.replace(/.*_/, '');
    const longer = [...OTHER_NAMES].filter(([other, name]) => name === word && other.length > name.length);
    return [
        term,
        term.replace(/^\d+x(?=\d+x)/, ''),
        term.replace(/^(\d+x)+/, ''),
        word,
        ...longer.map(([other]) => other),
    ];
}

/** What is stored for a swim: each term of some lines of text once, with a space on both sides. */
export function searchableText(lines: readonly string[]): string {
    return ` ${uniq(uniq(lines.flatMap(termsOf)).flatMap(withTails)).join(' ')} `;
}

/** The pieces of text that a swim's searchable text must all hold. A number matches whole, and a word by its start. */
export function searchNeedles(query: string): string[] {
    return uniq(termsOf(query)).map((term) => {
        if (endsInDigit(term)) return ` ${term} `;
        // Chinese, Japanese and Thai put no spaces between words.
        return /^\w/.test(term) ? ` ${term}` : term;
    });
}
