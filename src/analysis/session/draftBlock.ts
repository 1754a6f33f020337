/** Turns a pattern into its line: its steps, their strokes, which are easy, and the send-off. */
import type { Line, Step } from '../../models/session';
import { isTechniqueWork, type Stroke } from '../../models/swim';
import type { Pattern } from './findPatterns';
import { meanOf, type MeasuredRepeat } from './repeats';
import { sendOffOf } from './sendOff';
import { mendStrayLabels } from './strayLabels';

/** A block that has no part yet. */
export interface Draft {
    line: Line;
    repeats: MeasuredRepeat[];
    /** All of it, in the pool's unit. */
    distance: number;
    /** Of its work. */
    ease: number;
}

type Group = MeasuredRepeat[];

/** How much slower than the work an easy swim is. Swimmers differ widely in their other strokes. */
const EASY = { slower: 0.11, inAnotherStroke: 0.17 };
const FAST_AND_EASY = { leastRepeats: 5, leastGap: 0.06, leastChanges: 3 };

function isEasyBeside(group: Group, work: Group): boolean {
    const stroke = group[0]?.stroke ?? 'free';
    if (group === work || isTechniqueWork(stroke) || isTechniqueWork(work[0]?.stroke ?? 'free')) return false;
    const isComparable = stroke === 'free' || stroke === 'mixed' || stroke === work[0]?.stroke;
    return (
        meanOf(group, 'ease') - meanOf(work, 'ease') >= (isComparable ? EASY.slower : EASY.inAnotherStroke) &&
        meanOf(group, 'logPace') - meanOf(work, 'logPace') >= EASY.slower / 2
    );
}

/** The repeats of each step, from every round. */
function stepGroups({ repeats, period = repeats.length }: Pattern): { reps: number; group: Group }[] {
    const steps: { reps: number; group: Group }[] = [];
    const stepOfSlot: Group[] = [];
    repeats.forEach((repeat, index) => {
        if (index < period) {
            let step = steps.at(-1);
            if (!step || repeat.lengthCount !== repeats[index - 1]?.lengthCount)
                steps.push((step = { reps: 0, group: [] }));
            step.reps++;
            stepOfSlot.push(step.group);
        }
        repeat.round = Math.floor(index / period);
        stepOfSlot[index % period]?.push(repeat);
    });
    return steps;
}

/** Among repeats of one distance, those that are far slower than the others and scattered among them. */
function easyAmong(repeats: Group): Group {
    if (repeats.length < FAST_AND_EASY.leastRepeats) return [];
    const eases = new Float64Array(repeats.map(({ ease }) => ease)).sort();
    let widest = FAST_AND_EASY.leastGap;
    let firstEasy = Infinity;
    for (let index = 2; index < eases.length - 1; index++) {
        const [quicker = 0, slower = 0] = [eases[index - 1], eases[index]];
        if (slower - quicker > widest) [widest, firstEasy] = [slower - quicker, slower];
    }
    if (firstEasy === Infinity) return [];

    const isSlow = (repeat?: MeasuredRepeat) => !!repeat && repeat.ease >= firstEasy;
    const easy = repeats.filter(isSlow);
    const fast = repeats.filter((repeat) => !isSlow(repeat));
    const changes = repeats.filter(
        (repeat, index) => index > 0 && isSlow(repeat) !== isSlow(repeats[index - 1]),
    );
    return changes.length >= FAST_AND_EASY.leastChanges && isEasyBeside(easy, fast) ? easy : [];
}

function strokesOf(repeats: Group): Stroke[] {
    const strokes: Stroke[] = [];
    for (const { stroke } of repeats) if (!strokes.includes(stroke)) strokes.push(stroke);
    return strokes;
}

function markEasy({ shape, repeats }: Pattern, groups: Group[]): void {
    let easy: Group = [];
    if (groups.length === 1) easy = easyAmong(repeats);
    else if (shape === 'rounds') {
        const hardest = groups.reduce((a, b) => (meanOf(b, 'ease') < meanOf(a, 'ease') ? b : a));
        easy = groups.filter((group) => isEasyBeside(group, hardest)).flat();
    }
    for (const repeat of easy) repeat.easy = true;
}

/** Labels that the swimmer typed are never taken for stray ones. */
export function draftOf(pattern: Pattern, isTyped: boolean): Draft {
    const { shape, repeats, period = repeats.length } = pattern;
    const grouped = stepGroups(pattern);
    const groups = grouped.map(({ group }) => group);
    if (shape !== 'mixed' && shape !== 'single') {
        if (!isTyped) groups.forEach(mendStrayLabels);
        markEasy(pattern, groups);
    }
    const work = repeats.filter(({ easy }) => !easy);
    if (!isTyped && (shape === 'ladder' || shape === 'pyramid')) mendStrayLabels(work);

    const strokes = strokesOf(work);
    const stepStrokes = strokes.length > 1 && groups.length > 1 ? groups.map(strokesOf) : [];
    const differByStep = stepStrokes.some((own, index) => own.length === 1 && !groups[index]?.[0]?.easy);
    const steps = grouped.map(({ reps, group }, index) => {
        const step: Step = { reps, distance: group[0]?.distance ?? 0 };
        const [stroke, another] = stepStrokes[index] ?? [];
        if (group.every(({ easy }) => easy)) step.easy = true;
        else if (differByStep) step.stroke = another ? 'mixed' : stroke;
        if (index === groups.length - 1 && repeats.length % period > 0) step.between = true;
        return step;
    });

    const line: Line = { shape, rounds: Math.ceil(repeats.length / period), steps, strokes };
    if (steps.length === 1 && repeats.length > 1) {
        if (work.length < repeats.length) line.fast = work.length;
        const sendOffSec = sendOffOf(repeats);
        if (sendOffSec !== undefined) line.sendOffSec = sendOffSec;
    }
    const kit = work[0]?.swum[0].kit;
    if (kit && work.every(({ swum }) => swum[0].kit?.join() === kit.join())) line.kit = [...kit];
    let distance = 0;
    for (const repeat of repeats) distance += repeat.distance;
    return { line, repeats, distance, ease: meanOf(work, 'ease') };
}
