/** What accepting or dismissing a doubt does to a swim. Fixes keep its total time and strokes. */
import type { Doubt } from '../../models/doubt';
import type { Lap } from '../../models/swim';
import { editLengths, joinLengths, makeExcessARest, splitLength } from '../corrections/lengthEdits';

/** Swimming that is too fast needs the swimmer to say what was wrong: the pool, the lengths or the time. */
export function hasFix(doubt: Doubt): boolean {
    return doubt.kind !== 'too-fast';
}

export function lengthsGainedBy(doubt: Doubt): number {
    if (doubt.kind === 'false-turn') return 1 - doubt.count;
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
        case 'too-many-strokes':
            return editLengths(laps, doubt, (length) => [{ ...length, strokeCount: null }]);
        case 'too-fast':
            return laps;
    }
}

/** Takes doubts in the order swum, and works backwards so that each fix leaves the earlier indexes right. */
export function fixDoubts(laps: readonly Lap[], doubts: readonly Doubt[]): readonly Lap[] {
    return doubts.reduceRight(fix, laps);
}

function dismiss(laps: readonly Lap[], doubt: Doubt): readonly Lap[] {
    const isWholeLap = doubt.kind === 'too-fast' && doubt.count === laps[doubt.lap]?.lengthCount;
    return isWholeLap
        ? laps.map((lap, index) => (index === doubt.lap ? { ...lap, confirmed: true } : lap))
        : editLengths(laps, doubt, (length) => [{ ...length, confirmed: true }]);
}

/** The swimmer says that the watch was right. */
export function dismissDoubts(laps: readonly Lap[], doubts: readonly Doubt[]): readonly Lap[] {
    return doubts.reduce(dismiss, laps);
}
