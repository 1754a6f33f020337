/** Picks the set that a session was about. */
import { sumBy } from 'es-toolkit';
import { isTechniqueWork } from '../../models/swim';
import type { Draft } from './draftBlock';

/** A set weighs its distance, times these. */
export const WEIGHT = {
    /** Each 1% quicker than the session adds this many percent. */
    perEffort: 8,
    mostEffort: 0.15,
    single: 0.55,
    pair: 0.8,
    technique: 0.4,
    /** For what lies in the first `warmUp` of the distance. */
    opening: 0.35,
    lengths: 0.7,
    several: 1.1,
};
export const WARM_UP = { share: 0.3, most: 800 };

function weightOf({ line, repeats, distance, ease }: Draft, sessionEase: number): number {
    const effort = Math.max(-WEIGHT.mostEffort, Math.min(WEIGHT.mostEffort, sessionEase - ease));
    const structure =
        repeats.length === 1
            ? WEIGHT.single
            : repeats.length === 2
              ? WEIGHT.pair
              : line.steps.length > 1
                ? WEIGHT.several
                : 1;
    if (line.strokes.every(isTechniqueWork)) return distance * structure * WEIGHT.technique;
    return (
        distance *
        structure *
        Math.exp(effort * WEIGHT.perEffort) *
        (distance / repeats.length < 40 ? WEIGHT.lengths : 1)
    );
}

export function pickMainSet(sets: readonly Draft[][]): Draft[] {
    const all = sets.flat();
    const total = sumBy(all, ({ distance }) => distance);
    const sessionEase = sumBy(all, ({ distance, ease }) => distance * ease) / total;
    const warmUp = Math.min(WARM_UP.most, total * WARM_UP.share);

    let main: Draft[] = [];
    let heaviest = 0;
    let before = 0;
    for (const set of sets) {
        const distance = sumBy(set, (draft) => draft.distance);
        const opening = Math.max(0, Math.min(1, (warmUp - before) / Math.min(distance, warmUp)));
        const weight = sumBy(set, (draft) => weightOf(draft, sessionEase)) * WEIGHT.opening ** opening;
        if (weight > heaviest) [main, heaviest] = [set, weight];
        before += distance;
    }
    return main;
}
