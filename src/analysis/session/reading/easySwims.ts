/** Tells the easy swims of a pattern from its work. */
import { minBy } from 'es-toolkit/array';
import { isTechniqueWork } from '../../../models/swim';
import { runsOf } from '../../../utils/lists';
import type { Pattern } from './findPatterns';
import { meanOf, type MeasuredRepeat } from './repeats';
import { strokesOf, usualStrokeOf } from './strayLabels';

type Group = readonly MeasuredRepeat[];

/**
 * How much slower than the work an easy swim is. Swimmers differ widely in their other strokes. It must be
 * slow for the session too, or any steady swim beside a sprint would be easy.
 */
const EASY = { slower: 0.1, inAnotherStroke: 0.18, byTheClock: 0.08, thanSession: 0.02 };

/** From this pace on, times vary as widely with no change of aim. */
const LEARNER_EASE = Math.log(1.4);

/** A long mixed swim may be a medley, which is slow without being easy. */
const MEDLEY = { from: 200, thanSession: 0.11 };
const FAST_AND_EASY = { leastRepeats: 5, leastGap: 0.06, leastChanges: 3 };

export function isEasyBeside(group: Group, work: Group, sessionEase: number): boolean {
    const stroke = group[0]?.stroke ?? 'free';
    const workStroke = work[0]?.stroke ?? 'free';
    const ease = meanOf(group, 'ease');
    if (
        ease <
            sessionEase +
                (stroke === 'mixed' && (group[0]?.distance ?? 0) >= MEDLEY.from
                    ? MEDLEY.thanSession
                    : EASY.thanSession) ||
        stroke === 'fly' ||
        isTechniqueWork(stroke) ||
        isTechniqueWork(workStroke)
    )
        return false;
    const isComparable = group.every(
        (repeat) => repeat.stroke === 'free' || repeat.stroke === 'mixed' || repeat.stroke === workStroke,
    );
    return (
        ease - meanOf(work, 'ease') >=
            (isComparable && sessionEase < LEARNER_EASE ? EASY.slower : EASY.inAnotherStroke) &&
        (meanOf(group, 'logPace') - meanOf(work, 'logPace') >=
            EASY.byTheClock * (stroke === 'mixed' && workStroke === 'free' ? 1.6 : 1) ||
            (stroke === 'free' && workStroke !== 'free'))
    );
}

/** Marks the places of a round that are easy in every round taken together. */
export function markEasyInRounds({ repeats, period = 1 }: Pattern, sessionEase: number): void {
    // Places of one distance side by side are one step, and are judged as one.
    const steps: MeasuredRepeat[][] = [];
    for (let place = 0; place < period; place++) {
        if (place === 0 || repeats[place]?.lengthCount !== repeats[place - 1]?.lengthCount) steps.push([]);
        for (let index = place; index < repeats.length; index += period)
            steps[steps.length - 1]?.push(repeats[index] as MeasuredRepeat);
    }
    // What comes only between the rounds is never the work that makes them easy.
    const hardest =
        minBy(repeats.length % period > 0 ? steps.slice(0, -1) : steps, (step) => meanOf(step, 'ease')) ?? [];
    steps.forEach((step) => {
        if (step !== hardest && isEasyBeside(step, hardest, sessionEase))
            for (const repeat of step) repeat.easy = true;
    });
}

/** In a ladder of repeats, an easy swim may have the distance of the step beside it. */
export function markEasyInSteps(repeats: Group, sessionEase: number): void {
    for (const step of runsOf(repeats, (a, b) => a.lengthCount === b.lengthCount)) {
        const work = step.slice(1, -1);
        for (const edge of work.length > 1 ? [step[0], step[step.length - 1] as MeasuredRepeat] : [])
            if (edge.stroke === work[0]?.stroke && isEasyBeside([edge], work, sessionEase + EASY.slower))
                edge.easy = true;
    }
}

/** Recovery is swum on the front or the back, or in the work's own stroke. A beginner's slow breaststroke is none. */
function isPlainlyRecovery(easy: Group, fast: Group): boolean {
    const recoveryStrokes = ['free', 'mixed', 'back', usualStrokeOf(fast)];
    return (
        strokesOf(fast).length <= 2 &&
        easy.filter(({ stroke }) => !recoveryStrokes.includes(stroke)).length * 3 <= easy.length &&
        meanOf(easy, 'logPace') - meanOf(fast, 'logPace') >= EASY.slower &&
        fast.every(({ logPace }) => easy.every((other) => other.logPace > logPace + EASY.thanSession))
    );
}

function countJumps(repeats: Group): number {
    let jumps = 0;
    for (let index = 1; index < repeats.length; index++)
        if (Math.abs((repeats[index]?.ease ?? 0) - (repeats[index - 1]?.ease ?? 0)) > FAST_AND_EASY.leastGap)
            jumps++;
    return jumps;
}

/** Marks, among repeats of one distance, those that are far slower than the others and scattered among them. */
export function markEasyAmong(repeats: Group, sessionEase: number): void {
    if (repeats.length < FAST_AND_EASY.leastRepeats || countJumps(repeats) < FAST_AND_EASY.leastChanges)
        return;
    const eases = new Float64Array(repeats.map(({ ease }) => ease)).sort();
    let widest = FAST_AND_EASY.leastGap;
    let firstEasy = Infinity;
    for (let index = 2; index < eases.length - 1; index++) {
        const gap = (eases[index] ?? 0) - (eases[index - 1] ?? 0);
        if (gap > widest) [widest, firstEasy] = [gap, eases[index] ?? 0];
    }
    if (firstEasy === Infinity) return;

    // One swim in another stroke is no work if it took as long as the easy ones.
    const easyPace = Math.min(
        ...repeats.filter(({ ease }) => ease >= firstEasy).map(({ logPace }) => logPace),
    );
    const areSlow = repeats.map(
        ({ ease, logPace, stroke }) =>
            ease >= firstEasy ||
            (logPace > easyPace - EASY.byTheClock / 2 &&
                repeats.filter((other) => other.stroke === stroke).length === 1),
    );
    const easy = repeats.filter((_, index) => areSlow[index]);
    const fast = repeats.filter((_, index) => !areSlow[index]);
    const changes = areSlow.filter((isSlow, index) => index > 0 && isSlow !== areSlow[index - 1]).length;
    // Fast repeats are closer to each other than to the easy ones. Erratic swimming is neither.
    const fastSpread = firstEasy - widest - (eases[0] ?? 0);
    if (changes < FAST_AND_EASY.leastChanges || fastSpread >= 2 * widest) return;

    // A small gap in no regular order is more likely a step of a descent.
    const isRegular = [2, 3, 4, 5].some(
        (period) =>
            period * 2 <= repeats.length + 1 &&
            areSlow.every((isSlow, index) => isSlow === areSlow[index % period]),
    );
    if (!isRegular && widest < EASY.slower) return;

    const isByTurns =
        changes === repeats.length - 1 &&
        meanOf(easy, 'logPace') - meanOf(fast, 'logPace') >= EASY.byTheClock / 2;
    if ((isByTurns || isPlainlyRecovery(easy, fast)) && isEasyBeside(easy, fast, sessionEase))
        for (const repeat of easy) repeat.easy = true;
}

/** How many repeats make a round, where each run of fast ones is as long as the first and one easy swim follows it. */
export function periodOfEasySwims(repeats: Group): number | undefined {
    const period = repeats.findIndex(({ easy }) => easy) + 1;
    const isRegular =
        period > 1 &&
        (repeats.length + 1) % period <= 1 &&
        repeats.every(({ easy }, index) => easy === (index % period === period - 1));
    return isRegular ? period : undefined;
}
