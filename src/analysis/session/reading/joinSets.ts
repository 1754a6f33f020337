/** Joins the lines that a coach wrote as one set. */
import type { Draft } from './draftBlock';
import { endOfEcho } from './echoes';
import { asOneLine, endOfProgression } from './progressions';

function written(set: Draft[], sessionEase: number): Draft[] {
    const line = set.length > 1 && asOneLine(set, sessionEase);
    return line ? [line] : set;
}

/** The sets of a session, in order. Most are one line. */
export function joinSets(found: readonly Draft[], sessionEase: number): Draft[][] {
    const drafts: Draft[] = [];
    const progressionEnds: number[] = [];
    for (let start = 0; start < found.length;) {
        const end = endOfProgression(found, start) + 1;
        if (end === start + 1) drafts.push(found[start] as Draft);
        else drafts.push(...written(found.slice(start, end), sessionEase));
        while (progressionEnds.length < drafts.length) progressionEnds.push(drafts.length - 1);
        start = end;
    }

    const sets: Draft[][] = [];
    for (let start = 0, reach = 0, index = 0; index < drafts.length; index++) {
        reach = Math.max(reach, progressionEnds[index] ?? 0, endOfEcho(drafts, index));
        if (index < reach) continue;
        sets.push(written(drafts.slice(start, index + 1), sessionEase));
        start = index + 1;
    }
    return sets;
}
