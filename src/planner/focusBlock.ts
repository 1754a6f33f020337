/** Makes a plan's main set of the set that a briefing asked for. */
import type { FocusSet, SetToSwim } from '../models/focusSet';
import { blockLengths } from './blocks';
import type { Option } from './options';
import { restFor, type Sizing } from './sizing';

export const FROM_BRIEFING = 'From your briefing';

/** A set with no time of its own goes at the pace of one that has, in the same stroke and zone. */
function targetOf(set: SetToSwim, all: readonly SetToSwim[]): number | null {
    const key = [set, ...all].find(
        ({ targetSec, stroke, zone }) => targetSec && stroke === set.stroke && zone === set.zone,
    );
    return key?.targetSec ? Math.round((key.targetSec * set.distance) / key.distance) : null;
}

/** With as many of its rounds, or repeats, as there is room for. Null when there is room for none. */
export function focusOption(focusSet: FocusSet, roomLengths: number, sizing: Sizing): Option | null {
    const share = Math.min(1, roomLengths / blockLengths(focusSet, sizing.pool));
    const fitted = (count: number) => Math.floor(count * share + 1e-9);
    // The short rung of an endurance ladder is quick by nature, and needs no sprinter's rest.
    const isSpeedWork = sizing.goal === 'speed';
    const sets = focusSet.sets.map((set) => ({
        ...set,
        reps: focusSet.rounds > 1 ? set.reps : fitted(set.reps),
        restSec: set.restSec ?? restFor({ ...set, zone: isSpeedWork ? set.zone : 2 }, sizing),
        targetSec: targetOf(set, focusSet.sets),
    }));
    const rounds = focusSet.rounds > 1 ? fitted(focusSet.rounds) : 1;
    if (rounds === 0 || sets.some(({ reps }) => reps === 0)) return null;
    const lines = share === 1 && sets.length > 1 && focusSet.lines;
    const block = { role: 'main' as const, rounds, sets, note: FROM_BRIEFING, ...(lines && { lines }) };
    return { block, lengths: blockLengths(block, sizing.pool), flaws: 0, taste: 0 };
}
