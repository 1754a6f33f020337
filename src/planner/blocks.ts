/** What can be told from a plan's blocks alone. */
import { maxBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { lineOf } from '../analysis/session/lines';
import type { PlanBlock, PlanSet } from '../models/plan';
import type { Line } from '../models/session';
import { exactLengthOf, isTechniqueWork, MEDLEY_ORDER, type Pool } from '../models/swim';
import { runsOf } from '../utils/lists';

type Sized = { rounds: number; sets: readonly { reps: number; distance: number }[] };

export function blockDistance({ rounds, sets }: Sized): number {
    return rounds * sumBy(sets, ({ reps, distance }) => reps * distance);
}

export function totalDistance(blocks: readonly Sized[]): number {
    return sumBy(blocks, blockDistance);
}

export function blockLengths(block: Sized, pool: Pool): number {
    return Math.round(blockDistance(block) / exactLengthOf(pool));
}

export function repeatCount({ rounds, sets }: Sized): number {
    return rounds * sumBy(sets, ({ reps }) => reps);
}

/** An untimed swim in Z1 between harder ones. */
export function isEasyBetween(set: PlanSet, { sets }: Pick<PlanBlock, 'sets'>): boolean {
    return (
        set.zone === 1 &&
        set.targetSec === null &&
        !isTechniqueWork(set.stroke) &&
        sets.some(({ zone }) => zone > 1)
    );
}

export function mainBlockOf<B extends PlanBlock>({ blocks }: { blocks: B[] }): B {
    const main = maxBy(blocks, ({ role, part }) => Number(role === 'main') + Number(part === 'main'));
    if (!main) throw new RangeError('A plan has at least one block.');
    return main;
}

/** The block as lines of a session, which are what the notation writes. */
export function linesOfBlock(block: PlanBlock): Line[] {
    return block.lines ?? [lineOfSets(block)];
}

function lineOfSets(block: PlanBlock): Line {
    const work = block.sets.filter((set) => !isEasyBetween(set, block));
    const strokes = uniq(work.map(({ stroke }) => stroke));
    // "6 × 50 fly, 100 easy" must not read as if the easy swim were fly too.
    const namesStrokes = block.sets.some(({ stroke }) => stroke !== strokes[0]);
    const steps = runsOf(block.sets, (a, b) => Boolean(a.drill && b.drill) && a.distance === b.distance).map(
        (run) => ({
            reps: sumBy(run, ({ reps }) => reps),
            distance: run[0].distance,
            ...(work.includes(run[0]) ? namesStrokes && { stroke: run[0].stroke } : { easy: true }),
        }),
    );
    const style = work[0]?.style;
    const line = lineOf(steps, style === 'medley-order' ? [...MEDLEY_ORDER] : strokes, block.rounds);
    return style === 'pull' ? { ...line, kit: ['pull-buoy'] } : line;
}
