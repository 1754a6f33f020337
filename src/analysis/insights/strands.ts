/** Sorts a set's swims into strands that can each be judged: like swims, or one stroke over several distances. */
import type { Ladder, Series, StrandFacts } from '../../models/insight';
import type { SwumBlock } from '../../models/session';
import { roundFloatError } from '../../utils/maths';
import { groupsIn } from './groups';
import { type Group, seriesOf } from './likeSwims';
import { type Pacing, pacingAmong } from './pacing';

export interface Strand {
    /** In the order swum. */
    swims: Group;
    toldBy: Series['toldBy'];
    /** Of all its swims together. */
    distance: number;
    ease: number;
    /** How much harder than its session it was. */
    hard: number;
    /** How much it matters beside other strands. */
    weight: number;
    /** Kept where it has been worked out, as a fit is costly. */
    paced: Pacing | null;
    /** Where it has several distances: the like swims of each, the weightiest first. */
    rungs?: Strand[];
}

/** Each 1% harder than the session adds 12% to a strand's weight, up to a point. Short swims are quick more easily. */
const EFFORT = { gain: 12, gainIfShort: 9, most: 0.2 };
export const A_REAL_EFFORT = 0.06;
const FAST = { hard: 0.04, fromSteady: 0.065, fromEasy: 0.1, beyondAFade: 0.15 };
const WEIGHT = {
    fast: 1.4,
    steady: 0.9,
    between: 0.7,
    otherStroke: 0.8,
    mixed: 0.65,
    loneLengths: 0.8,
    pair: 1.15,
    longSwim: 1.5,
    withVerdict: 1.7,
};

const LONG_SWIM = 800;

export const byWeight = (a: Strand, b: Strand) => b.weight - a.weight;

function strandOf(swims: Group, toldBy: Strand['toldBy'], sessionEase: number): Strand {
    const count = swims.length;
    const { distance, stroke } = swims[0];
    const ease = swims.reduce((sum, swim) => sum + swim.ease, 0) / count;
    const hard = sessionEase - ease;
    const weight =
        distance *
        count *
        Math.exp(Math.min(hard, EFFORT.most) * (distance < 100 ? EFFORT.gainIfShort : EFFORT.gain)) *
        (stroke === 'free' || stroke === 'fly' ? 1 : stroke === 'mixed' ? WEIGHT.mixed : WEIGHT.otherStroke) *
        (toldBy === 'speed' || (hard >= FAST.fromEasy && distance >= 50) ? WEIGHT.fast : 1) *
        (distance < 50 ? WEIGHT.loneLengths : 1) *
        (count > 2
            ? WEIGHT.withVerdict
            : count > 1
              ? WEIGHT.pair
              : distance >= LONG_SWIM
                ? WEIGHT.longSwim
                : 1);
    return { swims, toldBy, distance: distance * count, ease, hard, weight, paced: null, rungs: undefined };
}

export const isALadder = (blocks: readonly SwumBlock[]) =>
    blocks.length === 1 && (blocks[0]?.shape === 'ladder' || blocks[0]?.shape === 'pyramid');

/** The least that two efforts lie apart. Mixed laps may each be another mix, so theirs must lie further. */
const TWO_EFFORTS = { named: 1.06, mixed: 1.15, manyMixed: 1.08, many: 6 };

const areARun = (swims: Group) => swims.at(-1)?.laps.first === swims[0].laps.first + swims.length - 1;

function mayHaveTwoEfforts(swims: Group): boolean {
    const times = swims.map(({ timeSec }) => timeSec);
    const { named, mixed, manyMixed, many } = TWO_EFFORTS;
    return (
        Math.max(...times) >=
        Math.min(...times) *
            (swims[0].stroke !== 'mixed' ? named : swims.length < many || !areARun(swims) ? mixed : manyMixed)
    );
}

/** Swims straight after one another, typed or on known rests, that slowed by no more than a bad fade does. */
function wereOneSet(swims: Group, gap: number): boolean {
    const { typed, restSec } = swims[0];
    return (typed || (restSec !== null && (gap < FAST.beyondAFade || swims.length === 3))) && areARun(swims);
}

/** The fast ones among like swims. They are hard for the session too, unless the others were plainly easy. */
function fastOnes(all: Strand, sessionEase: number): Strand | null {
    all.paced = pacingAmong(seriesOf(all.swims, all.toldBy));
    const { areFast } = all.paced;
    if (!areFast) return null;
    const swims = all.swims.filter((_, index) => areFast[index]) as Group;
    const others = all.swims.length - swims.length;
    const fast = strandOf(
        swims,
        others === 1 && swims.length > 2 && all.toldBy !== 'speed' ? 'working' : 'speed',
        sessionEase,
    );
    const gap = ((all.ease - fast.ease) * all.swims.length) / others;
    if (fast.swims.every((swim, index) => swim === all.swims[index]) && wereOneSet(all.swims, gap))
        return null;
    if (fast.hard < FAST.hard && gap < FAST.fromSteady) return null;
    const times = swims.map(({ timeSec }) => timeSec);
    const hasThreeEfforts = swims.length > 4 && Math.max(...times) > Math.min(...times) * (1 + FAST.fromEasy);
    const fastest = hasThreeEfforts ? fastOnes(fast, sessionEase) : null;
    return fastest && fastest.swims.length > 1 ? { ...fastest, toldBy: 'speed' } : fast;
}

/** Swims of one distance, stroke and aim, the weightiest first. */
export function likeSwimsIn(blocks: readonly SwumBlock[], sessionEase: number): Strand[] {
    const strands: Strand[] = [];
    const groups = groupsIn(blocks);
    for (const { swims, toldBy } of groups) {
        const all = strandOf(swims, toldBy, sessionEase);
        if (toldBy === 'speed' && all.hard < FAST.hard / 2)
            Object.assign(all, strandOf(swims, 'working', sessionEase));
        // Single lengths among much else are too slight to sort by effort.
        const isSlight = swims[0].distance < 50 && groups.length > 3;
        const fast =
            !isSlight &&
            swims.length > 1 &&
            (swims.length > 2 || !isALadder(blocks)) &&
            mayHaveTwoEfforts(swims) &&
            fastOnes(all, sessionEase);
        // Easy swims that come singly among others are what lay between the work.
        if (groups.length > 2 && all.hard < 0 && swims[1] && swims[1].laps.first > swims[0].laps.last + 1)
            all.weight *= WEIGHT.between;
        strands.push(fast || all);
        if (!fast) continue;
        // The steady ones are there for the sake of the fast ones, unless that was a single short or modest one.
        const steady = strandOf(
            swims.filter((swim) => !fast.swims.includes(swim)) as Group,
            'steady',
            sessionEase,
        );
        if (fast.swims.length > 1 || (fast.hard >= A_REAL_EFFORT && fast.distance >= 100))
            steady.weight = Math.min(steady.weight, fast.weight * WEIGHT.steady);
        strands.push(steady);
    }
    return strands.length > 1 ? strands.sort(byWeight) : strands;
}

export function factsOfLadder({ swims, toldBy }: Strand): Ladder {
    return {
        stroke: swims[0].stroke,
        swims: swims.map(({ distance, timeSec, laps }) => ({
            distance,
            timeSec: roundFloatError(timeSec),
            lap: laps.first,
        })),
        toldBy,
    };
}

export function factsOf(strand: Strand): StrandFacts {
    return strand.rungs ? factsOfLadder(strand) : seriesOf(strand.swims, strand.toldBy);
}
