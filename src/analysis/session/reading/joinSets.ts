/** Joins the lines that a coach wrote as one set. */
import type { Draft } from './draftBlock';
import { endOfEcho } from './echoes';
import { isTailOf } from './effort';
import { asOneLine, endOfProgression } from './progressions';

const COOL_DOWN = { longest: 600, short: 300, mostRepeats: 4, slower: 0.05, slack: 0.005 };

function written(set: Draft[], sessionEase: number): Draft[] {
    const line = set.length > 1 && asOneLine(set, sessionEase);
    return line ? [line] : set;
}

/** The few short, easy lines at a swim's end belong to no set, however they resemble one. */
function startOfCoolDown(lines: readonly Draft[], sessionEase: number): number {
    let start = lines.length;
    for (let swum = 0; start > 1; start--) {
        const line = lines[start - 1] as Draft;
        const { distance, repeats, ease } = line;
        swum += distance;
        const isEasy =
            ease - sessionEase >= (distance > COOL_DOWN.short ? COOL_DOWN.slower : -COOL_DOWN.slack);
        if (swum > COOL_DOWN.longest || repeats.length > COOL_DOWN.mostRepeats || !isEasy) break;
        if (isTailOf(line, lines[start - 2]) || isTailOf(line, lines[start - 3])) break;
    }
    return start;
}

/** The sets of a session, in order. Most are one line. */
export function joinSets(lines: readonly Draft[], sessionEase: number): Draft[][] {
    const found = lines.slice(0, startOfCoolDown(lines, sessionEase));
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
    return sets.concat(lines.slice(found.length).map((draft) => [draft]));
}
