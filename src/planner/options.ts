/** Writes out every size of a role's recipes, and rates each as the swimmer's coach would. */
import { uniq } from 'es-toolkit/array';
import { clamp, sumBy } from 'es-toolkit/math';
import { distanceOfLengths } from '../analysis/metrics/totals';
import type { PlanBlock, PlanSet, Role } from '../models/plan';
import { exactLengthOf, isTechniqueWork, MEDLEY_ORDER } from '../models/swim';
import type { Random } from '../utils/random';
import { blockDistance, blockLengths, isEasyBetween, repeatCount } from './blocks';
import { ENDURANCE } from './recipes/endurance';
import { OTHER_SETS } from './recipes/otherSets';
import type { DraftSet } from './recipes/recipe';
import { RECOVERY } from './recipes/recovery';
import { SPEED } from './recipes/speed';
import { TECHNIQUE } from './recipes/technique';
import { distanceInPool, restFor, type Sizing } from './sizing';

export type LooseBlock = Omit<PlanBlock, 'part'>;

export interface Option {
    block: LooseBlock;
    lengths: number;
    /** 0 is a block that a coach would write for this swimmer. From 1 up, it is only for when nothing else fits. */
    flaws: number;
    /** Chance and mild preferences, which decide among good blocks. Lower is better. */
    taste: number;
}

const MAIN_SETS = { endurance: ENDURANCE, speed: SPEED, technique: TECHNIQUE, recovery: RECOVERY };

const CHANCE = { ofRecipe: 0.4, ofSize: 0.1 };

/** A main set is best near the swimmer's usual repeat, easy swimming in one piece, and any other block in four. */
const PREFERENCE = { usualRepeat: 0.06, pieces: 0.04 };

const EASY_ROLES: readonly Role[] = ['loosen', 'change', 'easy'];

/** As multiples of the swimmer's usual repeat: the longest single one, and the range of a block's average. */
const STRETCH = { longest: 2, mostMean: 1.5, leastMean: 0.7 };

/** Someone whose usual repeat is shorter than this can't go further and still be swimming easily. */
const LEAST_REPEAT_TO_CRUISE = 90;
const MOST_REPEATS = 24;

/** The most swimming in a zone or above, in usual repeats and outright. */
const WORK_LIMITS = [
    { zone: 3, repeats: 10, least: 300, most: 2000 },
    { zone: 4, repeats: 4, least: 200, most: 800 },
    { zone: 5, repeats: 3, least: 200, most: 500 },
];

function setOf({ leastRestSec = 0, ...draft }: DraftSet, sizing: Sizing): PlanSet {
    const { pool } = sizing;
    const legs = MEDLEY_ORDER.length;
    // A medley takes the same number of lengths in each stroke.
    const distance =
        draft.stroke === 'im' && !draft.style
            ? distanceOfLengths(
                  legs * Math.max(1, Math.round(draft.distance / exactLengthOf(pool) / legs)),
                  pool,
              )
            : distanceInPool(draft.distance, pool);
    return {
        ...draft,
        distance,
        restSec: Math.max(leastRestSec, restFor({ ...draft, distance }, sizing)),
        targetSec: null,
    };
}

/** 0 up to a limit. Past it, 1 and rising. */
const over = (value: number, limit: number) => (value > limit * 1.01 ? value / limit : 0);

/** One length is never a stretch, as nothing shorter can be swum. */
function stretchOf({ distance, stroke, style }: PlanSet, { pool, usualRepeat }: Sizing): number {
    const stretch = distance / usualRepeat(style === 'medley-order' ? 'fly' : stroke);
    return distance < pool.length + 1 ? Math.min(stretch, 1) : stretch;
}

function rate(block: LooseBlock, sizing: Sizing): Pick<Option, 'flaws' | 'taste'> {
    const { pool, easy, usualRepeat } = sizing;
    const { role, rounds, sets } = block;
    const work = { rounds, sets: sets.filter((set) => !isEasyBetween(set, block)) };
    const meanStretch =
        (rounds * sumBy(work.sets, (set) => set.reps * stretchOf(set, sizing))) / repeatCount(work);
    const isSteadyWork =
        role === 'main' && sets.every(({ zone, stroke }) => zone <= 3 && !isTechniqueWork(stroke));

    const mayStretch = ({ zone }: PlanSet) =>
        usualRepeat(easy) >= LEAST_REPEAT_TO_CRUISE || (role === 'main' && (zone === 2 || zone === 3));
    const tooLong = sumBy(sets, (set) => over(stretchOf(set, sizing), mayStretch(set) ? STRETCH.longest : 1));
    const tooLongOnAverage = repeatCount(work) > 1 ? over(meanStretch, STRETCH.mostMean) : 0;
    // 100s suit anyone who can swim further.
    const leastMean = Math.min(STRETCH.leastMean, LEAST_REPEAT_TO_CRUISE / usualRepeat(sizing.main));
    const tooShort = isSteadyWork ? over(leastMean, meanStretch) : 0;
    const tooMany = over(repeatCount(block), MOST_REPEATS);
    const tooHard = sumBy(WORK_LIMITS, ({ zone, repeats, least, most }) =>
        over(
            blockDistance({ rounds, sets: sets.filter((set) => set.zone >= zone) }),
            clamp(repeats * usualRepeat(easy), least, most),
        ),
    );
    const tooFew = role === 'main' && repeatCount(work) < 3;
    const brokenMedley = sets.some(
        ({ style, reps }) => style === 'medley-order' && reps % MEDLEY_ORDER.length > 0,
    );
    // A round with an odd number of lengths ends at the far wall, away from the clock and the bottle.
    const endsAway = blockLengths(pool.length < 40 ? { rounds: 1, sets } : block, pool) % 2;
    return {
        flaws: sumBy(
            [tooLong, tooLongOnAverage, tooShort, tooHard, tooMany, tooFew, brokenMedley, endsAway],
            Number,
        ),
        taste:
            role === 'main'
                ? Number(isSteadyWork) * PREFERENCE.usualRepeat * Math.abs(Math.log(meanStretch))
                : PREFERENCE.pieces * Math.abs(repeatCount(block) - (EASY_ROLES.includes(role) ? 1 : 4)),
    };
}

export function optionsFor(role: Role, sizing: Sizing, random: Random): Option[] {
    const options: Option[] = [];
    for (const recipe of role === 'main' ? MAIN_SETS[sizing.goal] : OTHER_SETS[role]) {
        if (recipe.suits?.(sizing) === false) continue;
        const recipeChance = random() * CHANCE.ofRecipe;
        for (const distance of uniq(recipe.distances.map((wanted) => distanceInPool(wanted, sizing.pool)))) {
            for (const count of recipe.counts ?? [1]) {
                const sets = recipe.sets(distance, count, sizing).map((draft) => setOf(draft, sizing));
                for (const rounds of recipe.rounds ?? [1]) {
                    const block = { role, rounds, sets, note: recipe.note };
                    const { flaws, taste } = rate(block, sizing);
                    const chance = recipeChance + random() * CHANCE.ofSize;
                    options.push({
                        block,
                        lengths: blockLengths(block, sizing.pool),
                        flaws,
                        taste: taste + (role === 'easy' ? 0 : chance),
                    });
                }
            }
        }
    }
    return options;
}
