/** Joins like swims that are too few for a verdict into ladders: one stroke and effort over several distances. */
import type { Repeat, SwumBlock } from '../../models/session';
import { distanceIn, isMirrored } from '../session/blocks';
import type { Group } from './likeSwims';
import { LEAST_FOR_A_VERDICT } from './pacing';
import { A_REAL_EFFORT, byWeight, isALadder, type Strand } from './strands';
import { isOnePace } from './times';

/** Rungs had one aim when their efforts are this near. A far shorter swim than the longest is quick by nature. */
const RUNG = { effort: 0.07, effortIfWritten: 0.2, ofLongest: 0.19, mostOfOnePace: 0.45 };

const WEIGHT = { ladder: 1.3, twoDistances: 0.85 };

function ladderOf(rungs: Strand[], isWholeSet: boolean, hasOtherStrokes: boolean): Strand {
    const ladder = { distance: 0, ease: 0, weight: 0 };
    const swims: Repeat[] = [];
    for (const rung of rungs) {
        swims.push(...rung.swims);
        ladder.distance += rung.distance;
        ladder.ease += rung.ease * rung.distance;
        ladder.weight += rung.weight;
    }
    return {
        swims: swims.sort((a, b) => a.laps.first - b.laps.first) as Group,
        toldBy: isWholeSet ? 'nothing' : hasOtherStrokes ? 'stroke' : 'distance',
        distance: ladder.distance,
        ease: ladder.ease / ladder.distance,
        hard: (rungs[0] as Strand).hard + (rungs[0] as Strand).ease - ladder.ease / ladder.distance,
        weight: ladder.weight * (rungs.length > 2 || swims.length > 3 ? WEIGHT.ladder : WEIGHT.twoDistances),
        paced: null,
        rungs,
    };
}

function haveOnePace(likes: readonly Strand[]): boolean {
    return isOnePace(likes.flatMap((like) => like.swims.map((swim) => swim.timeSec / swim.distance)));
}

/** Three or more distances in one stroke, none of them most of the work, and all at one pace. */
function areOnePace(likes: readonly Strand[]): boolean {
    const { swims, distance } = likes[0] as Strand;
    return (
        likes.length > 2 &&
        distance <= distanceIn(likes) * RUNG.mostOfOnePace &&
        likes.every((like) => like.swims[0].stroke === swims[0].stroke) &&
        haveOnePace(likes)
    );
}

const mayBeARung = ({ swims, toldBy }: Strand) =>
    swims.length < LEAST_FOR_A_VERDICT && (toldBy === 'distance' || toldBy === 'stroke');

/** The distances go one way, there and back, or the same way twice. */
function followARule(swims: readonly Repeat[]): boolean {
    const distances = swims.map(({ distance }) => distance);
    const goes = (way: number) =>
        distances.every((distance, index) => (distance - (distances[index - 1] ?? distance)) * way >= 0);
    const comeTwice = () =>
        distances.every((distance, index) => distance === distances.at(index - distances.length / 2));
    return goes(1) || goes(-1) || isMirrored(swims) || comeTwice();
}

/** The others of its stroke and effort. Swims that follow no rule are a ladder only if they had one pace, or were all efforts. */
function rungsWith(first: Strand, likes: readonly Strand[], blocks: readonly SwumBlock[]): Strand[] {
    if (!mayBeARung(first)) return [first];
    const { stroke, distance } = first.swims[0];
    const rungs = likes.filter(
        (like) =>
            like.swims[0].stroke === stroke &&
            mayBeARung(like) &&
            like.swims[0].distance >= distance * RUNG.ofLongest &&
            Math.abs(like.ease - first.ease) <= (isALadder(blocks) ? RUNG.effortIfWritten : RUNG.effort),
    );
    if (rungs.length === 1) return rungs;
    const swims = rungs.flatMap((rung) => rung.swims).sort((a, b) => a.laps.first - b.laps.first);
    const goTogether =
        (rungs.length > 2 || swims.length > 3) &&
        (blocks.length === 1 ||
            (blocks.length === 2 && blocks.some(({ shape }) => shape === 'pyramid')) ||
            first.hard >= A_REAL_EFFORT ||
            followARule(swims));
    return goTogether || haveOnePace(rungs) ? rungs : [first];
}

export function strandsOf(likes: readonly Strand[], blocks: readonly SwumBlock[]): readonly Strand[] {
    if (likes.length < 2) return likes;
    if (areOnePace(likes)) return [ladderOf([...likes], true, false)];
    const strands: Strand[] = [];
    for (let left = likes; left[0];) {
        const first = left[0];
        const rungs = rungsWith(first, left, blocks);
        const hasOtherStrokes =
            rungs.length > 1 && likes.some(({ swims }) => swims[0].stroke !== first.swims[0].stroke);
        strands.push(
            rungs.length > 1 ? ladderOf(rungs, rungs.length === likes.length, hasOtherStrokes) : first,
        );
        left = rungs.length > 1 ? left.filter((like) => !rungs.includes(like)) : left.slice(1);
    }
    return strands.length < likes.length ? strands.sort(byWeight) : strands;
}
