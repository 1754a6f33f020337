/** From a plan to a swim: the rows that the log starts from, and what a swim remembers of its plan. */
import { range } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import type { FollowedPlan } from '../models/followedPlan';
import type { PlanToLog, SavedPlan, Timed, TimedBlock, TimedSet } from '../models/plan';
import { MEDLEY_ORDER, type Stroke } from '../models/swim';
import { runsOf } from '../utils/lists';
import { linesOfBlock, mainBlockOf } from './blocks';
import { doneBlocks, stageOf } from './poolside';

interface SingleSwim {
    set: TimedSet;
    stroke: Stroke;
    targetSec: number | null;
}

function swimsOfSet(set: TimedSet): SingleSwim[] {
    const { reps, style, firstSec, targetSec } = set;
    return range(reps).map((index) => ({
        set,
        stroke: (style === 'medley-order' && MEDLEY_ORDER[index % MEDLEY_ORDER.length]) || set.stroke,
        targetSec:
            firstSec && targetSec
                ? Math.round(firstSec + ((targetSec - firstSec) * index) / (reps - 1))
                : targetSec,
    }));
}

/** Each swim of a block, in order. */
export function swimsOfBlock({ rounds, sets }: TimedBlock): SingleSwim[] {
    return range(rounds).flatMap(() => sets.flatMap(swimsOfSet));
}

/** The blocks that were ticked at the poolside, or all of them if the swim wasn't followed there to its end. */
export function planToLog(plan: Timed<SavedPlan>): PlanToLog {
    const isOver = stageOf(plan) === 'over';
    const blocks = isOver ? doneBlocks(plan) : plan.blocks;
    const rows = blocks.flatMap((block) => {
        const laps = swimsOfBlock(block).map(({ set, stroke }) => ({
            distance: set.distance,
            stroke,
            pull: set.style === 'pull',
            restSec: set.restSec,
            sendOffSec: set.sendOffSec,
            inMainSet: block.role === 'main',
        }));
        return runsOf(laps, isEqual).map((run) => ({ ...run[0], reps: run.length }));
    });
    return { pool: plan.pool, startedAt: isOver ? plan.place.startedAt : null, rows };
}

export function followedPlanOf(plan: Timed<SavedPlan>): FollowedPlan {
    const mainBlock = mainBlockOf(plan);
    const repeats = plan.blocks.flatMap((block) =>
        swimsOfBlock(block).map(({ set, stroke, targetSec }) => ({
            distance: set.distance,
            stroke,
            ...(block === mainBlock && { main: set.easy ? ('easy' as const) : ('work' as const) }),
            timeSec: targetSec ?? Math.ceil(set.swimSec),
            isTarget: targetSec !== null,
        })),
    );
    return {
        savedAt: plan.savedAt,
        goal: plan.goal,
        unit: plan.pool.unit,
        mainLines: linesOfBlock(mainBlock),
        repeats,
    };
}
