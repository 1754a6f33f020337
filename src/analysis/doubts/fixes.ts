/** What accepting or dismissing a doubt does to a swim. Fixes keep its total time. */
import type { Doubt } from '../../models/doubt';
import type { Lap } from '../../models/swim';
import {
    deleteLength,
    editLengths,
    joinLengths,
    makeExcessARest,
    splitLength,
} from '../corrections/lengthEdits';

/** For these the swimmer must say what was wrong: the pool, the lengths or the time. */
const BY_HAND: readonly Doubt['kind'][] = ['scrambled', 'too-fast', 'too-slow', 'beats-best'];

export function hasFix(doubt: Doubt): boolean {
    return !BY_HAND.includes(doubt.kind);
}

/** It is about a lap's pace, not about some of its lengths. */
export function isAboutTheLap(doubt: Doubt, laps: readonly Lap[]): boolean {
    return !hasFix(doubt) && doubt.count === laps[doubt.lap]?.lengthCount;
}

export function lengthsGainedBy(doubt: Doubt): number {
    if (doubt.kind === 'false-turn') return 1 - doubt.count;
    if (doubt.kind === 'phantom') return -1;
    return doubt.kind === 'missed-turn' ? doubt.parts - 1 : 0;
}

function fix(laps: readonly Lap[], doubt: Doubt): readonly Lap[] {
    switch (doubt.kind) {
        case 'false-turn':
            return joinLengths(laps, doubt);
        case 'missed-turn':
            return splitLength(laps, doubt, doubt.parts);
        case 'rest-inside':
            return makeExcessARest(laps, doubt, doubt.usualSec);
        case 'phantom':
            return deleteLength(laps, doubt);
        case 'too-many-strokes':
            return editLengths(laps, doubt, (length) => [{ ...length, strokeCount: null }]);
        default:
            return laps;
    }
}

/** Takes doubts in the order swum, and works backwards so that each fix leaves the earlier indexes right. */
export function fixDoubts(laps: readonly Lap[], doubts: readonly Doubt[]): readonly Lap[] {
    return doubts.reduceRight(fix, laps);
}

function dismiss(laps: readonly Lap[], doubt: Doubt): readonly Lap[] {
    return isAboutTheLap(doubt, laps)
        ? laps.map((lap, index) => (index === doubt.lap ? { ...lap, confirmed: true } : lap))
        : editLengths(laps, doubt, (length) => [{ ...length, confirmed: true }]);
}

/** The swimmer says that the watch was right. */
export function dismissDoubts(laps: readonly Lap[], doubts: readonly Doubt[]): readonly Lap[] {
    return doubts.reduce(dismiss, laps);
}

/** The swimmer can't say what was wrong, so the laps stay out of records and the reference pace for good. */
export function leaveOutLaps(laps: readonly Lap[], doubts: readonly Doubt[]): readonly Lap[] {
    const doubted = new Set(doubts.map((doubt) => doubt.lap));
    return laps.map((lap, index) => (doubted.has(index) ? { ...lap, excluded: true } : lap));
}
