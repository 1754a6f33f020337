/** Picks the set that a session was about: the one with the most hard, structured swimming in it. */
import { clamp, meanBy, sumBy } from 'es-toolkit/math';
import { isTechniqueWork } from '../../../models/swim';
import type { Draft } from './draftBlock';
import { distanceBetween, isSameSort } from './effort';
import { type MeasuredRepeat, paceAsHundred } from './repeats';

/** A line weighs its distance, times those of these that apply. */
const WEIGHT = {
    single: 0.65,
    pair: 0.85,
    technique: 0.4,
    loneLength: 0.7,
    easy: 0.3,
    early: 0.2,
    earlyButQuick: 0.5,
};

/** A set loses weight for each line beyond its first, so that a sprawling one gives way to a plain one. */
const EXTRA_LINE_WEIGHT = 0.9;

/** Each 1% by which a line is quicker than the session adds 5% to its weight, up to a limit. */
const EFFORT = { gain: 5, most: 0.15 };

/** Where nothing has a pattern, one or two swims are a main set only if they are this much of the session, or this much quicker. */
const LONE_SET = { leastShare: 0.3, leastDistance: 200, quicker: 0.08 };

/** A line in the last part of a swim is likely its cool-down, unless it is far the hardest. */
const LATE = { share: 0.25, weight: 0.5, unlessQuicker: 0.1 };

/** A main set under this share of its swim may be only a part of the set. */
const SMALL_SET = { share: 0.4, mostLines: 3 };
const LIKE_LINE = { leastSize: 0.5, shortestRepeat: 75, slower: 0.03, quicker: 0.05 };

const LONG_SWIM = 800;
const LONGEST_WARM_UP_SWIM = 500;

/** A long swim is a set in itself, unless it comes first or second in a session that has real sets. */
function structureOf({ repeats, distance, line }: Draft, hasPatterns: boolean): number {
    if (repeats.length > 2) return line.rounds === 2 ? WEIGHT.pair : 1;
    const isLongSwim = distance >= LONG_SWIM && !(hasPatterns && (repeats[0]?.laps.first ?? 0) <= 1);
    return repeats.length === 2 || isLongSwim ? WEIGHT.pair : WEIGHT.single;
}

function sizeOf({ repeats }: Draft, earlyWeight: number): number {
    let sum = 0;
    for (let index = 0; index < repeats.length; index++) {
        const { distance, early, easy } = repeats[index] as MeasuredRepeat;
        // A swim that starts early and goes on and on is more than a warm-up.
        const size = early
            ? distance - Math.min(distance, LONGEST_WARM_UP_SWIM) * (1 - earlyWeight)
            : distance;
        sum += easy ? size * WEIGHT.easy : distance < 50 ? size * WEIGHT.loneLength : size;
    }
    return sum;
}

/** Swimmers differ so widely in their other strokes that only half the allowance for a stroke is given here. */
function cautiousEaseOf({ ease, work, line: { strokes } }: Draft): number {
    const isPlain = (strokes.length === 1 && strokes[0] === 'free') || strokes.some(isTechniqueWork);
    return isPlain ? ease : (ease + meanBy(work, paceAsHundred)) / 2;
}

function weightOf(draft: Draft, quicker: number, total: number): number {
    if (draft.isTechnique) return sizeOf(draft, WEIGHT.early) * WEIGHT.technique;
    // The quicker half of a swim is no warm-up, even if it comes first.
    const quickWeight = draft.distance * 2 >= total ? 1 : WEIGHT.earlyButQuick;
    const size = sizeOf(draft, quicker > 0 ? quickWeight : WEIGHT.early);
    return size * Math.exp(clamp(quicker, -EFFORT.most, EFFORT.most) * EFFORT.gain);
}

/** One of the sets or one of their lines; none in a swim with no structure. `drafts` are the sets' lines in order. */
export function pickMainSet(sets: readonly Draft[][], drafts: readonly Draft[]): Draft[] {
    const eases = drafts.map(cautiousEaseOf);
    const total = sumBy(drafts, ({ distance }) => distance);
    const sessionEase =
        drafts.reduce((sum, { distance }, index) => sum + distance * (eases[index] ?? 0), 0) / total;
    const hasPatterns = drafts.some(({ repeats }) => repeats.length > 2);

    let main: Draft[] = [];
    let heaviest = 0;
    let index = 0;
    let left = total;
    sets.forEach((set) => {
        let sum = 0;
        set.forEach((draft) => {
            const quicker = sessionEase - (eases[index++] ?? 0);
            const isLate = left <= total * LATE.share && quicker < LATE.unlessQuicker;
            left -= draft.distance;
            const weight =
                weightOf(draft, quicker, total) *
                (isLate ? LATE.weight : 1) *
                structureOf(draft, hasPatterns);
            sum += weight;
            if (weight <= heaviest) return;
            main = [draft];
            heaviest = weight;
        });
        const weight = sum * EXTRA_LINE_WEIGHT ** (set.length - 1);
        if (weight <= heaviest) return;
        main = set;
        heaviest = weight;
    });

    const only = main[0];
    if (!only || hasPatterns || main.length > 1 || only.distance >= total * LONE_SET.leastShare) return main;
    const isQuickFreestyle = only.line.strokes[0] === 'free' && sessionEase - only.ease >= LONE_SET.quicker;
    return isQuickFreestyle && only.distance >= LONE_SET.leastDistance ? main : [];
}

function isLikeLine(draft: Draft | undefined, core: Draft): boolean {
    return (
        draft !== undefined &&
        draft.distance >= core.distance * LIKE_LINE.leastSize &&
        draft.ease - core.ease <= LIKE_LINE.slower &&
        core.ease - draft.ease < LIKE_LINE.quicker &&
        !draft.repeats[draft.repeats.length >> 1]?.early &&
        (draft.work[0]?.distance ?? 0) >= LIKE_LINE.shortestRepeat &&
        draft.line.strokes.some((stroke) => core.line.strokes.includes(stroke)) &&
        isSameSort(draft, core)
    );
}

/** A small main set takes in the lines beside it that have its stroke and its effort. */
export function withLikeLines(main: Draft[], drafts: readonly Draft[]): Draft[] {
    if (!main[0]) return main;
    const core = main.reduce((a, b) => (b.distance > a.distance ? b : a));
    let start = drafts.indexOf(main[0]);
    let end = start + main.length;
    while (end - start < SMALL_SET.mostLines) {
        const takesNext = isLikeLine(drafts[end], core);
        if (!takesNext && !isLikeLine(drafts[start - 1], core)) break;
        const total = sumBy(drafts, ({ distance }) => distance);
        if (distanceBetween(drafts, start - 1, end) >= SMALL_SET.share * total) break;
        if (takesNext) end++;
        else start--;
    }
    return drafts.slice(start, end);
}
