/** Fits distances and rests to a pool and a swimmer. */
import { clamp } from 'es-toolkit/math';
import { onTheClock } from '../analysis/briefing/setsToSwim';
import { distanceOfLengths } from '../analysis/metrics/totals';
import { drillsFor } from '../data/drills';
import type { Drill, PlanGoal, SetToSwim } from '../models/focusSet';
import type { PlanRequest } from '../models/plan';
import { exactLengthOf, isTechniqueWork, type Pool, type RaceStroke, type Stroke } from '../models/swim';
import { inTurn, type Random } from '../utils/random';
import { fromMetres } from '../utils/units';
import { type Habits, ownStrokeOf, paceIn, type Swimmer } from './swimmer';

/** All that a recipe needs to know to be written for one plan. Distances are in the pool's unit. */
export interface Sizing {
    goal: PlanGoal;
    pool: Pool;
    /** The plan's stroke. */
    main: RaceStroke;
    /** The stroke that the swimmer recovers in. */
    easy: RaceStroke;
    /** A change from that. */
    other: RaceStroke;
    drills: readonly [Drill, Drill];
    /** The repeat that they are at home with in a stroke. */
    usualRepeat(stroke: Stroke): number;
    /** Their rests against a coach's. */
    restScale: number;
}

/** Nobody is taken to be at home with more, though a ladder may climb to twice this. */
const MOST_USUAL: Record<Stroke, number> = {
    free: 300,
    back: 150,
    breast: 150,
    fly: 35,
    im: 140,
    mixed: 300,
    kick: 50,
    drill: 35,
};

const BEGINNER = { repeat: 50, restSec: 30 };

/** What a coach gives after a steady repeat. */
const steadyRestSec = (distance: number) =>
    distance > 250 ? 30 : distance > 75 ? 20 : distance > 35 ? 15 : 10;

/** With no swims to go by, a slow pace or a short plan suggests short repeats. */
function guessRepeat(secPer100M: number, distance: number): number {
    if (secPer100M >= 165 || distance <= 800) return BEGINNER.repeat;
    return secPer100M >= 130 || distance <= 1400 ? 100 : 200;
}

export function sizingOf(
    request: PlanRequest,
    distance: number,
    swimmer: Swimmer,
    habits: Habits,
    random: Random,
): Sizing {
    const { goal, pool, stroke: main } = request;
    const own = ownStrokeOf(swimmer, request);
    const easy = own === 'fly' || own === 'im' ? 'free' : own;
    const swumIn = (stroke: Stroke) =>
        habits.repeatMetres[stroke] && fromMetres(habits.repeatMetres[stroke], pool.unit);

    const swum = swumIn(easy) ?? swumIn('mixed');
    // A long plan needs longer repeats, or it would run to a hundred of them.
    const usual = Math.max(
        swum ?? guessRepeat(paceIn(easy, swimmer, request).secPer100M, distance),
        distance / 25,
    );
    const inAnother = (stroke: Stroke) =>
        isTechniqueWork(stroke)
            ? usual / 3
            : (swumIn(stroke) ?? usual / (stroke === 'fly' ? 6 : swum ? 3 : 2));
    const restSec = habits.restSec ?? (usual <= BEGINNER.repeat && BEGINNER.restSec);
    const nextDrill = inTurn(
        drillsFor(main).filter((drill) => drill !== 'swim-golf'),
        random,
    );
    return {
        goal,
        pool,
        main,
        easy,
        other: easy === 'back' ? 'free' : 'back',
        drills: [nextDrill(), nextDrill()],
        usualRepeat: (stroke) =>
            Math.max(Math.min(stroke === easy ? usual : inAnother(stroke), MOST_USUAL[stroke]), 20),
        restScale: restSec ? clamp(restSec / steadyRestSec(Math.min(usual, 200)), 0.75, 4) : 1,
    };
}

/** The distance itself where it is whole lengths, or else the nearest that ends at the wall where it began. */
export function distanceInPool(wanted: number, pool: Pool): number {
    const lengths = wanted / exactLengthOf(pool);
    const isWhole = Math.abs(lengths - Math.round(lengths)) < 0.01;
    return distanceOfLengths(
        isWhole ? Math.round(lengths) : lengths < 1.45 ? 1 : 2 * Math.round(lengths / 2),
        pool,
    );
}

type RestedSet = Pick<SetToSwim, 'distance' | 'stroke' | 'zone'>;

/** Sprints and fly need their rest, however little the swimmer usually takes. */
function leastRestSec({ distance, stroke, zone }: RestedSet): number {
    const isOneLength = distance <= 35;
    if (zone > 3) return zone === 4 ? 45 : isOneLength ? 40 : 60;
    if (stroke === 'fly') return isOneLength ? 20 : 30;
    return isTechniqueWork(stroke) ? 15 : 10;
}

export function restFor(set: RestedSet, { restScale }: Sizing): number {
    return clamp(onTheClock(steadyRestSec(set.distance) * restScale), leastRestSec(set), 60);
}
