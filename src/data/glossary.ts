/** The bundled glossary, and searching it. */
import terms from './glossaryTerms.json';

export type TermKey = keyof typeof terms;

export interface GlossaryTerm {
    group: string;
    title: string;
    body: string;
    formula: string | null;
    tip: string;
    /** Other names that swimmers know it by. */
    also?: string[];
}

export const GLOSSARY: Record<TermKey, GlossaryTerm> = terms;

/** "Warm up", "warm-up" and "warmup" are one word. */
const folded = (text: string) => text.toLowerCase().replace(/[\s-]/g, '');

/** Terms that are called by the query come before those that only mention it. An empty query gives them all. */
export function searchGlossary(query: string): TermKey[] {
    const wanted = folded(query);
    const keys = Object.keys(GLOSSARY) as TermKey[];
    const namesOf = (key: TermKey) => [GLOSSARY[key].title, ...(GLOSSARY[key].also ?? [])].map(folded);
    return [
        ...new Set([
            ...keys.filter((key) => namesOf(key).includes(wanted)),
            ...keys.filter((key) => namesOf(key).some((name) => name.includes(wanted))),
            ...keys.filter((key) => folded(GLOSSARY[key].body).includes(wanted)),
        ]),
    ];
}
