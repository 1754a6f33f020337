/** Moves one thing a small step on from the set that was swum. */
import type { NextStep, NextStepReason } from '../../models/briefing';
import type { Alike } from '../../models/insight';
import type { Repeat, SwumBlock } from '../../models/session';
import type { NonEmpty } from '../../utils/lists';
import { clamp, mean, median } from '../../utils/maths';
import { type CoachFacts, usualRestAfter } from '../insights/focus';
import { gotSlower } from '../insights/paceDrop';
import { gotQuicker } from '../insights/setDescended';
import { askForBlocks, askForRepeats, inWholeLengths, onTheClock, setToSwim, type Wish } from './setsToSwim';

/** A set of this many repeats, or this far, is long enough, and one more repeat must be a small share of it. */
const GROWS = { belowReps: 10, belowDistance: 1600, pairsUpTo: 200 };

const QUICKER_SEC_PER_100 = 1;
const AFTER_AN_EASY_DAY = 0.96;

/** A second off a shorter swim than this is no small step. */
const SHORTEST_TO_QUICKEN = 50;

const LESS_REST = { fromSec: 20, longSec: 45, share: 0.8, offSendOffSec: 5 };
const FURTHER = { share: 0.1, stepDistance: 50, mostSteps: 4 };
const MOST_LINES = 2;

/** One way on, or null where it doesn't suit the set. */
type Move = () => NextStep | null;

/** The lines to swim again: all of a short main set, or else those that hold the key swims. */
function blocksAround(group: NonEmpty<Repeat>, blocks: readonly SwumBlock[]): readonly SwumBlock[] {
    const patterned = blocks.filter(({ shape }) => shape !== 'mixed');
    const isShort =
        patterned.length <= MOST_LINES && patterned.every(({ steps }) => steps.length <= MOST_LINES);
    const members = new Set(group);
    const holding = patterned.filter(({ repeats }) => repeats.some((repeat) => members.has(repeat)));
    if (holding.length === 0) return [];
    return isShort ? patterned : holding.length === 1 ? holding : [];
}

function movesFrom(key: Alike, group: NonEmpty<Repeat>, facts: CoachFacts) {
    const { distance, stroke, times, pacing } = key;
    const blocks = facts.focus.lines.length > 0 ? blocksAround(group, facts.focus.blocks) : [];
    const [block] = blocks;
    const swum = blocks.flatMap(({ repeats }) => repeats);
    const like = swum.filter(
        (repeat) => repeat.distance === distance && repeat.stroke === stroke && !repeat.easy,
    );
    const isPlain = like.length === swum.length && blocks.every(({ rounds }) => rounds === 1);
    const usualRest = usualRestAfter(group, facts.focus.blocks);
    const today = {
        reps: like.length || group.length,
        distance,
        stroke,
        // One slow swim shouldn't set the pace of the rest.
        timeSec: pacing === 'held-but-one' || pacing === 'uneven' ? median(times) : mean(times),
        restSec: usualRest && (swum.length > 1 || group.length > 1) ? onTheClock(usualRest) : null,
        sendOffSec: blocks.length === 1 ? block?.sendOffSec : null,
    };

    const ask = (reason: NextStepReason, change: Partial<Wish> = {}) =>
        isPlain
            ? askForRepeats(reason, { ...today, ...change }, facts)
            : askForBlocks(reason, blocks, { ...today, ...change }, facts);
    const askQuicker = (reason: NextStepReason, wantedSec: number) => {
        const timeSec = Math.min(Math.round(wantedSec), Math.round(today.timeSec) - 1);
        const isInReach = setToSwim({ ...today, timeSec }, facts).targetSec === timeSec;
        return isInReach && distance >= SHORTEST_TO_QUICKEN ? ask(reason, { timeSec }) : null;
    };

    const addRepeat: Move = () => {
        const { reps } = today;
        const hasRoom = reps < GROWS.belowReps && reps * distance < GROWS.belowDistance;
        const isSmallStep = reps > 2 || (reps === 2 && distance <= GROWS.pairsUpTo);
        return isPlain && hasRoom && isSmallStep ? ask('add-repeat', { reps: reps + 1 }) : null;
    };
    const lessRestFrom = (leastSec: number) => () => {
        const { restSec, sendOffSec } = today;
        if (!restSec || restSec < leastSec || facts.session.kind === 'sprint') return null;
        const cutSec = sendOffSec ? LESS_REST.offSendOffSec : onTheClock(restSec * (1 - LESS_REST.share));
        return ask('less-rest', { restSec: restSec - cutSec, sendOffSec: sendOffSec && sendOffSec - cutSec });
    };
    const goFurther: Move = () => {
        if (!isPlain || today.reps > 1) return null;
        const steps = clamp(
            Math.floor((distance * FURTHER.share) / FURTHER.stepDistance),
            1,
            FURTHER.mostSteps,
        );
        const further = inWholeLengths(distance + steps * FURTHER.stepDistance, facts.swim.pool);
        const timeSec = (today.timeSec * further) / distance;
        const step = ask('go-further', { distance: further, timeSec });
        return further > distance && step.key.targetSec === Math.round(timeSec) ? step : null;
    };
    return {
        ask,
        pickUp: () => askQuicker('pick-up', today.timeSec * AFTER_AN_EASY_DAY),
        /** In order of preference. */
        forward: [
            lessRestFrom(Math.max(LESS_REST.longSec, today.timeSec * LESS_REST.share)),
            addRepeat,
            () => askQuicker('quicker', today.timeSec - (QUICKER_SEC_PER_100 * distance) / 100),
            goFurther,
            lessRestFrom(LESS_REST.fromSec),
            () => (isPlain && today.reps > 1 ? ask('add-repeat', { reps: today.reps + 1 }) : null),
        ] satisfies Move[],
        lessRest: lessRestFrom(LESS_REST.fromSec),
    };
}

interface Circumstances {
    isComeback: boolean;
    hadLongRests: boolean;
}

/** Pacing is put right before anything is added. */
export function moveOn(
    key: Alike,
    group: NonEmpty<Repeat>,
    facts: CoachFacts,
    { isComeback, hadLongRests }: Circumstances,
): NextStep {
    const { ask, pickUp, lessRest, forward } = movesFrom(key, group, facts);
    const { longSwim } = facts.focus;
    const splits = longSwim?.laps === group[0].laps ? longSwim.pacing : null;

    if (facts.session.kind === 'recovery') return (!isComeback && pickUp()) || ask('settle-in');
    if (gotSlower(key) || splits === 'positive' || splits === 'fast-start') return ask('start-slower');
    if (isComeback) return ask('settle-in');
    const shorterRests = hadLongRests && lessRest();
    if (shorterRests) return shorterRests;
    if (gotQuicker(key)) return ask('hold-middle');
    if (key.pacing === 'uneven') return ask(key.stroke === 'mixed' ? 'compare' : 'even-out');
    for (const move of forward) {
        const step = move();
        if (step) return step;
    }
    return ask('consolidate');
}
