/** Turns a pattern into its line: its steps, their strokes, which are easy, and the send-off. */
import { sumBy } from 'es-toolkit/math';
import type { Line, Step } from '../../../models/session';
import { isTechniqueWork, MEDLEY_ORDER } from '../../../models/swim';
import { runsOf } from '../../../utils/lists';
import { roundFloatError } from '../../../utils/maths';
import { lengthCountOf } from '../../metrics/totals';
import { lineOf, withLikeStepsJoined } from '../lines';
import {
    isEasyBeside,
    markEasyAmong,
    markEasyInRounds,
    markEasyInSteps,
    periodOfEasySwims,
} from './easySwims';
import type { Pattern } from './findPatterns';
import type { MeasuredRepeat } from './repeats';
import { sendOffOf } from './sendOff';
import { isInMedleyOrder, labelsComeEvery, mendStrayLabels, strokesOf, usualStrokeOf } from './strayLabels';

/** A block that has no part yet. */
export interface Draft {
    line: Line;
    repeats: MeasuredRepeat[];
    /** The repeats that are not easy. */
    work: MeasuredRepeat[];
}

const MOST_NAMED_STROKES = 5;

/** A step's repeats, from every round. */
interface StepGroup {
    reps: number;
    repeats: MeasuredRepeat[];
}

/** In "3 × (100 free, 100 breast, 300)", two neighbours keep their own strokes in every round. */
function isOwnStroke(repeats: readonly MeasuredRepeat[], place: number, period: number): boolean {
    const { stroke, lengthCount } = repeats[place] as MeasuredRepeat;
    const before = (repeats[place - 1] as MeasuredRepeat).stroke;
    const isBetween = place > (repeats.length % period || period);
    if (stroke === before || period === repeats.length || isBetween) return false;
    const isPair =
        (place < 2 || repeats[place - 2]?.lengthCount !== lengthCount) &&
        (place + 1 === period || repeats[place + 1]?.lengthCount !== lengthCount);
    const partsDrillFromSwimming = isTechniqueWork(stroke) || isTechniqueWork(before);
    return (
        (isPair || partsDrillFromSwimming) &&
        repeats.every(
            (repeat, index) =>
                index % period !== place ||
                (repeat.stroke === stroke && repeats[index - 1]?.stroke === before),
        )
    );
}

function stepGroups({ shape, repeats }: Pattern, period: number): StepGroup[] {
    const groups: StepGroup[] = [];
    const groupOfPlace: StepGroup[] = [];
    repeats.forEach((repeat, index) => {
        if (index < period) {
            const previous = index > 0 ? repeats[index - 1] : undefined;
            if (
                repeat.lengthCount !== previous?.lengthCount ||
                repeat.easy !== previous.easy ||
                (shape === 'mixed' ? repeat.stroke !== previous.stroke : isOwnStroke(repeats, index, period))
            )
                groups.push({ reps: 0, repeats: [] });
            const group = groups[groups.length - 1] as StepGroup;
            group.reps++;
            groupOfPlace.push(group);
        }
        repeat.round = Math.floor(index / period);
        groupOfPlace[index % period]?.repeats.push(repeat);
    });
    return groups;
}

/** Steps name their strokes only where they are few, and each has one of its own. */
function stepsOf(groups: readonly StepGroup[], hasManyStrokes: boolean): Step[] {
    const differ =
        hasManyStrokes &&
        groups.length > 1 &&
        groups.length <= MOST_NAMED_STROKES &&
        groups.every(({ repeats }) => repeats[0]?.easy || strokesOf(repeats).length === 1);
    const steps = groups.map(({ reps, repeats }) => {
        const { distance, easy, stroke } = repeats[0] as MeasuredRepeat;
        const step: Step = { reps, distance };
        if (easy && groups.length > 1) step.easy = true;
        else if (differ) step.stroke = stroke;
        return step;
    });
    return withLikeStepsJoined(steps);
}

/** What comes between rounds or rungs keeps its stroke apart from the line's. */
function stepBetween({ reps, repeats }: StepGroup): Step {
    const { distance, easy, stroke } = repeats[0] as MeasuredRepeat;
    const own = easy ? { easy } : { stroke: strokesOf(repeats).length > 1 ? ('mixed' as const) : stroke };
    return { reps, distance, ...own, between: true };
}

function strayCount(group: MeasuredRepeat[]): number {
    const usual = usualStrokeOf(group);
    return group.filter(({ stroke, easy }) => !easy && stroke !== usual).length;
}

/** Rounds keep a stroke to each step, unless the stroke changes round by round. */
function sameStrokeGroups(work: MeasuredRepeat[], steps: readonly StepGroup[]): MeasuredRepeat[][] {
    if (strokesOf(work).length === 1) return [];
    const byStep = steps.map(({ repeats }) => repeats);
    const byRound = runsOf(work, (a, b) => a.round === b.round);
    const changesByRound =
        byRound.length < work.length && sumBy(byRound, strayCount) < sumBy(byStep, strayCount);
    return changesByRound ? byRound : byStep;
}

/** With no pattern to bear a recount out, a swim is written as it was recorded. */
function loneDraft(repeats: MeasuredRepeat[]): Draft {
    const lone = repeats[0] as MeasuredRepeat;
    if (!lone.trusted && !lone.swum.some(({ doubted, statedMetres }) => doubted ?? statedMetres))
        lone.distance = roundFloatError((lone.distance * lengthCountOf(lone.swum)) / lone.lengthCount);
    const { distance, stroke, swum } = repeats[0] as MeasuredRepeat;
    const line: Line = { shape: 'single', rounds: 1, steps: [{ reps: 1, distance }], strokes: [stroke] };
    if (swum[0].kit) line.kit = [...swum[0].kit];
    return { line, repeats, work: repeats };
}

const workIn = (repeats: MeasuredRepeat[]) =>
    repeats.some(({ easy }) => easy) ? repeats.filter(({ easy }) => !easy) : repeats;

/** Completes a line with the send-off and the kit of the repeats that swam it. */
export function draftOfLine(line: Line, repeats: MeasuredRepeat[], work = workIn(repeats)): Draft {
    const sendOffSec = line.steps.length === 1 && repeats.length > 1 ? sendOffOf(repeats) : undefined;
    if (sendOffSec !== undefined) line.sendOffSec = sendOffSec;
    const kit = work[0]?.swum[0].kit;
    if (kit && work.every(({ swum }) => swum[0].kit?.join() === kit.join())) line.kit = [...kit];

    return { line, repeats, work };
}

/** Rungs, each but perhaps the last followed by the same swims. */
function spacedDraftOf(repeats: MeasuredRepeat[], runs: MeasuredRepeat[][], sessionEase: number): Draft {
    const rungs = runs.filter((_, index) => index % 2 === 0).flat();
    const between = runs.filter((_, index) => index % 2 > 0).flat();
    [rungs, between].forEach(mendStrayLabels);
    if (isEasyBeside(between, rungs, sessionEase)) for (const repeat of between) repeat.easy = true;

    const step = stepBetween({ reps: runs[1]?.length ?? 0, repeats: between });
    const steps = runs.map((run, index) =>
        index % 2 > 0 ? step : { reps: run.length, distance: run[0]?.distance ?? 0 },
    );
    return draftOfLine(lineOf(steps, strokesOf(rungs)), repeats);
}

/** Marks the repeats' rounds and easy swims, and puts their stray labels right, as it goes. */
export function draftOf(pattern: Pattern, sessionEase: number): Draft {
    const { repeats } = pattern;
    if (repeats.length === 1) return loneDraft(repeats);
    let { shape, period = repeats.length } = pattern;
    if (pattern.runs) return spacedDraftOf(repeats, pattern.runs, sessionEase);
    if (shape === 'rounds') markEasyInRounds(pattern, sessionEase);
    if (shape === 'ladder' && repeats.length > 6) markEasyInSteps(repeats, sessionEase);
    if (shape === 'repeats') {
        mendStrayLabels(repeats);
        if (!isInMedleyOrder(repeats)) markEasyAmong(repeats, sessionEase);
        period = periodOfEasySwims(repeats) ?? period;
        if (period < repeats.length) shape = 'rounds';
    }
    const groups = shape === 'repeats' ? [{ reps: repeats.length, repeats }] : stepGroups(pattern, period);
    const work = workIn(repeats);
    // Labels that come again in every round are no stray ones.
    if (shape === 'rounds') {
        if (!labelsComeEvery(repeats, period)) sameStrokeGroups(work, groups).forEach(mendStrayLabels);
    } else if (shape === 'repeats' ? work !== repeats : shape !== 'mixed') mendStrayLabels(work);

    const between = repeats.length % period > 0 ? groups.pop() : undefined;
    const strokes = strokesOf(
        between ? repeats.filter(({ easy }, index) => !easy && index % period < period - between.reps) : work,
    );
    // Strokes in this order are written "in IM order", which they must then keep to.
    if (strokes.length === MEDLEY_ORDER.length && strokes[0] === 'fly' && !isInMedleyOrder(work))
        strokes.reverse();
    const steps = stepsOf(groups, strokes.length > 1);
    if (between) steps.push(stepBetween(between));
    const line: Line = { shape, rounds: Math.ceil(repeats.length / period), steps, strokes };
    if (shape === 'repeats' && work !== repeats) line.fast = work.length;
    return draftOfLine(line, repeats, work);
}
