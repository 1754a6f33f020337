/** Swaps one block of a plan for another of its role, and keeps the others and the total. */
import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import type { Plan, Role } from '../models/plan';
import { seededRandom } from '../utils/random';
import { blockLengths, totalDistance } from './blocks';
import { fillPart } from './fillPart';
import { FROM_BRIEFING } from './focusBlock';
import type { PlanInputs } from './makePlan';
import { optionsFor } from './options';
import { sizingOf } from './sizing';

/** Main sets come in few sizes, so an easy swim after one may make up this much of the distance. */
const MOST_EASY_SHARE = 0.25;

/** Null when there is no other good block. */
export function withBlockSwapped(
    plan: Plan,
    index: number,
    { swimmer, habits, seed }: PlanInputs,
): Plan | null {
    const [old, next] = plan.blocks.slice(index);
    if (!old || old.note === FROM_BRIEFING) return null;
    const isMain = old.role === 'main';
    const replaced = isMain && next?.role === 'easy' && next.part === old.part ? [old, next] : [old];
    const lengths = sumBy(replaced, (block) => blockLengths(block, plan.pool));

    const random = seededRandom(seed);
    const sizing = sizingOf(plan, totalDistance(plan.blocks), swimmer, habits, random);
    const goodFor = (role: Role) => optionsFor(role, sizing, random).filter(({ flaws }) => flaws === 0);
    const others = goodFor(old.role).filter(({ block }) => !isEqual(block.sets, old.sets));
    const easySwims = isMain
        ? goodFor('easy').filter((swim) => swim.lengths <= lengths * MOST_EASY_SHARE)
        : [];
    const blocks = fillPart(
        [
            { options: others, wantedLengths: lengths, isEssential: true },
            { options: easySwims, wantedLengths: 0, isEssential: false },
        ],
        lengths,
    )?.map((block) => ({ ...block, part: old.part }));
    return blocks
        ? {
              ...plan,
              blocks: [
                  ...plan.blocks.slice(0, index),
                  ...blocks,
                  ...plan.blocks.slice(index + replaced.length),
              ],
          }
        : null;
}
