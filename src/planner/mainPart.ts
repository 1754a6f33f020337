/** The main part of a plan. */
import { DRILLS } from '../data/drills';
import { MAIN_SHAPES } from '../data/setShapes';
import type { PlanGoal, SetToSwim } from '../models/plan';
import { inTurn, pickOne, type Random } from '../utils/random';
import { type DraftSet, type Filling, fillShape, fitShape, lengthsOf, plainSwimming } from './fillShape';
import { repeatLengths } from './repeatDistance';

/** A longer main part is made of several shapes, to keep it interesting. */
const MOST_IN_ONE_SHAPE = 1800;

const LEAST_FOR_A_SHAPE = 400;

const SPEED_WORK = { most: 800, share: 0.55 };
const EASY_BETWEEN_ROUNDS = 200;

const evenFloor = (lengths: number) => 2 * Math.floor(lengths / 2);

function speedPart(lengths: number, workDone: number, filling: Filling, random: Random): DraftSet[] {
    const { pool } = filling;
    const budget =
        Math.min(SPEED_WORK.most / pool.length, (lengths + workDone) * SPEED_WORK.share) - workDone;
    const rounds = fitShape(pickOne(MAIN_SHAPES.speed, random), Math.max(0, Math.floor(budget)), filling);

    const spare = lengths - lengthsOf(rounds, pool);
    const between = Math.min(
        evenFloor(repeatLengths(EASY_BETWEEN_ROUNDS, 'free', pool)),
        evenFloor(spare / Math.max(1, rounds.length - 1)) || spare,
    );
    const work = rounds.flatMap((round, index) => [
        ...plainSwimming(index > 0 ? between : 0, 1, 'Easy, to recover', filling),
        round,
    ]);
    const left = lengths - lengthsOf(work, pool);
    if (left < 0) return [...rounds, ...plainSwimming(spare, 1, 'Easy, to recover', filling)];

    const hundred = repeatLengths(100, 'free', pool);
    const before = Math.min(left, hundred * Math.ceil(left / hundred / 2));
    return [
        ...(workDone > 0
            ? plainSwimming(before, 1, 'Easy, to recover', filling)
            : plainSwimming(before, 2, 'Steady, with fast turns', filling)),
        ...work,
        ...plainSwimming(left - before, 1, 'Swim it off', filling),
    ];
}

function steadyPart(goal: PlanGoal, lengths: number, filling: Filling, random: Random): DraftSet[] {
    const { pool, stroke } = filling;
    // One shape's worth of fly is plenty, and the rest of the distance goes to freestyle.
    const count = stroke === 'fly' ? 1 : Math.ceil((lengths * pool.length) / MOST_IN_ONE_SHAPE);
    const step = repeatLengths(200, 'free', pool);
    const each = step * Math.round(lengths / count / step);
    const nextShape = inTurn(MAIN_SHAPES[goal], random);
    return Array.from({ length: count }, (_, index) =>
        fillShape(nextShape(), index < count - 1 ? each : lengths - each * (count - 1), filling),
    ).flat();
}

/** A focusSet comes first, with as many of its repeats as fit. */
export function mainPart(
    goal: PlanGoal,
    lengths: number,
    focusSet: SetToSwim | null,
    filling: Filling,
    random: Random,
): DraftSet[] {
    const { pool } = filling;
    const reps = focusSet
        ? Math.min(focusSet.reps, Math.floor(lengths / Math.round(focusSet.distance / pool.length)))
        : 0;
    const lead =
        focusSet && reps > 0
            ? [
                  {
                      ...focusSet,
                      reps,
                      note: focusSet.drill ? DRILLS[focusSet.drill].cue : 'From your briefing',
                  },
              ]
            : [];
    const done = lengthsOf(lead, pool);
    if (done > 0 && (lengths - done) * pool.length < LEAST_FOR_A_SHAPE) {
        return [
            ...lead,
            ...plainSwimming(
                lengths - done,
                goal === 'speed' || goal === 'recovery' ? 1 : 2,
                'Smooth',
                filling,
            ),
        ];
    }
    const rest =
        goal === 'speed'
            ? speedPart(lengths - done, done, filling, random)
            : steadyPart(goal, lengths - done, filling, random);
    return [...lead, ...rest];
}
