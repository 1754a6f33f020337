/** The bundled glossary, and searching it. */
import terms from './glossaryTerms.json';

export type TermKey = keyof typeof terms;

export interface GlossaryTerm {
    group: string;
    title: string;
    body: string;
    formula: string | null;
    tip: string;
}

export const GLOSSARY: Record<TermKey, GlossaryTerm> = terms;

/** Terms with the query in their title come first. An empty query gives them all. */
export function searchGlossary(query: string): TermKey[] {
    const wanted = query.trim().toLowerCase();
    const having = (part: 'title' | 'body') =>
        (Object.keys(GLOSSARY) as TermKey[]).filter((key) =>
            GLOSSARY[key][part].toLowerCase().includes(wanted),
        );
    return [...new Set([...having('title'), ...having('body')])];
}
