/** Puts right the stroke labels that a watch got wrong, going by the repeats around them. */
import { maxBy } from 'es-toolkit/array';
import { mean, meanBy } from 'es-toolkit/math';
import { MEDLEY_ORDER, type Stroke } from '../../../models/swim';
import { runsOf } from '../../../utils/lists';
import { type MeasuredRepeat, paceAsHundred, relabel } from './repeats';

type Group = readonly MeasuredRepeat[];

/** Where this share of the labels take turns, as in IM order, the rest were misread. */
const TURNS = { agreement: 0.7, most: 4, view: 12, longestRun: 5 };

const MOST_OF_A_MEDLEY = 0.4;

/** `mixed` needs only one misread length, so it may be most of the labels. Any other stray label is rare. */
const MOST_OF_LABELS = { mixed: 0.65, rare: 0.25 };
const PACE_SLACK = { together: 0.022, each: 0.025, named: 0.04, byTurns: 0.08 };

/** In the order first swum. */
export function strokesOf(repeats: Group): Stroke[] {
    const strokes: Stroke[] = [];
    repeats.forEach(({ stroke }) => strokes.includes(stroke) || strokes.push(stroke));
    return strokes;
}

const withStroke = (repeats: Group, stroke: Stroke) => repeats.filter((repeat) => repeat.stroke === stroke);
const namedCount = (group: Group) => (group[0]?.stroke === 'mixed' ? 0 : group.length);

export function labelsComeEvery(repeats: Group, period: number): boolean {
    for (let index = period; index < repeats.length; index++)
        if (repeats[index]?.stroke !== repeats[index - period]?.stroke) return false;
    return true;
}

/** The stroke of most of some repeats. `mixed` loses a tie. */
export function usualStrokeOf(repeats: Group): Stroke {
    const strokes = strokesOf(repeats);
    if (strokes.length === 1) return strokes[0] ?? 'mixed';
    return (
        maxBy(strokes, (stroke) => withStroke(repeats, stroke).length - (stroke === 'mixed' ? 0.5 : 0)) ??
        'mixed'
    );
}

/** Whether the strokes nearly always follow the medley's order, and have like shares. */
export function isInMedleyOrder(repeats: Group): boolean {
    if (repeats[0]?.stroke !== 'fly') return false;
    const legs = runsOf(repeats, (a, b) => a.stroke === b.stroke).map(([{ stroke }]) =>
        MEDLEY_ORDER.findIndex((leg) => leg === stroke),
    );
    const inOrder = legs.filter((leg, index) => leg === ((legs[index - 1] ?? -1) + 1) % MEDLEY_ORDER.length);
    const shares = MEDLEY_ORDER.map((stroke) => withStroke(repeats, stroke).length / repeats.length);
    return (
        inOrder.length >= legs.length * TURNS.agreement &&
        shares.every((share) => share > 0 && share <= MOST_OF_A_MEDLEY)
    );
}

/** The different strokes that the repeats take by turns, if nearly all their labels agree on some. */
function turnsOf(repeats: Group): Stroke[] | null {
    for (let period = 2; period <= TURNS.most && period * 2 <= repeats.length; period++) {
        let comeAgain = 0;
        for (let index = period; index < repeats.length; index++) {
            const { stroke } = repeats[index] as MeasuredRepeat;
            if (stroke === repeats[index - period]?.stroke && stroke !== repeats[index - 1]?.stroke)
                comeAgain++;
        }
        if (comeAgain * 3 < repeats.length - period) continue;
        const turns = repeats
            .slice(0, period)
            .map((_, turn) => usualStrokeOf(repeats.filter((_, index) => index % period === turn)));
        const agreeing = repeats.filter(({ stroke }, index) => stroke === turns[index % period]);
        if (
            new Set(turns).size === period &&
            agreeing.length >= Math.max(repeats.length * TURNS.agreement, period * 2 - 1) &&
            runsOf(repeats, (a, b) => a.stroke === b.stroke).every((run) => run.length <= TURNS.longestRun)
        )
            return turns;
    }
    return null;
}

function isSwimmersWord({ typed, swum }: MeasuredRepeat): boolean {
    return typed || swum[0].lengths.some((length) => length.strokeByHand);
}

/** Where its lengths were timed, they can speak for themselves. */
function isHalfIn(stroke: Stroke, { swum }: MeasuredRepeat): boolean {
    const { lengths } = swum[0];
    return lengths.filter((length) => length.stroke === stroke).length * 2 >= lengths.length;
}

/** Another stroke's name is stray only once in a while, in the midst of a set and at just its pace. */
function isStrayName(repeat: MeasuredRepeat, repeats: Group, usual: Group): boolean {
    const index = repeats.indexOf(repeat);
    const isAmidst = [repeats[index - 1], repeats[index + 1]].every(
        (other) => other && (other.stroke === 'mixed' || usual.includes(other)),
    );
    return (
        isAmidst &&
        withStroke(repeats, repeat.stroke).length <= repeats.length * MOST_OF_LABELS.rare &&
        !repeat.isTechnique &&
        repeat.stroke !== 'im' &&
        Math.abs(paceAsHundred(repeat) - meanBy(usual, paceAsHundred)) < PACE_SLACK.named
    );
}

/** Those of some mixed laps that had the usual stroke's pace, taken together and each by itself. */
function strayMixed(mixed: Group, usual: Group, total: number): Group {
    const paces = usual.map(paceAsHundred);
    const isFree = usual[0]?.stroke === 'free';
    const isFew = mixed.length === 1 || mixed.length <= total * MOST_OF_LABELS.rare;
    const isALineOfItsOwn =
        mixed.length > 3 && (mixed.at(-1)?.laps.first ?? 0) - (mixed[0]?.laps.first ?? 0) < mixed.length;
    if (isALineOfItsOwn) return [];
    if (
        !isFew &&
        (mixed.length > total * (isFree ? MOST_OF_LABELS.mixed : 0.5) ||
            meanBy(mixed, paceAsHundred) - mean(paces) > PACE_SLACK.together)
    )
        return [];
    // Freestyle is misread when it is sprinted, but `mixed` that is quicker than another stroke has freestyle in it.
    const quickest = isFree ? -Infinity : Math.min(...paces) - PACE_SLACK.named;
    const slowest = Math.max(...paces) + PACE_SLACK.each;
    const stray = mixed.filter((repeat) => {
        const hasFellow = usual.some(({ distance }) => distance === repeat.distance);
        const pace = paceAsHundred(repeat);
        return (
            pace <= slowest &&
            (hasFellow
                ? pace >= quickest
                : (isFew || isFree) && pace >= Math.min(...paces) - PACE_SLACK.named)
        );
    });
    return isFew || stray.length === mixed.length ? stray : [];
}

function mendTurns(repeats: Group, turns: readonly Stroke[]): void {
    repeats.forEach((repeat, index) => {
        const stroke = turns[index % turns.length] ?? 'mixed';
        if (stroke === repeat.stroke || stroke === 'mixed' || isSwimmersWord(repeat) || repeat.isTechnique)
            return;
        const gap =
            paceAsHundred(repeat) -
            meanBy(
                withStroke(repeats.slice(Math.max(0, index - TURNS.view), index + TURNS.view), stroke),
                paceAsHundred,
            );
        if (Math.abs(gap) < PACE_SLACK.byTurns) relabel(repeat, stroke);
    });
}

/** Repeats that were swum at the pace of the commonest stroke among them take that stroke. */
export function mendStrayLabels(repeats: Group): void {
    const strokes = strokesOf(repeats);
    if (strokes.length === 1) return;
    const turns = turnsOf(repeats);
    if (turns) return mendTurns(repeats, turns);

    const groups = strokes.map((stroke) => withStroke(repeats, stroke));
    const usual = groups.reduce((a, b) => (namedCount(b) > namedCount(a) ? b : a));
    const { stroke } = usual[0] as MeasuredRepeat;
    groups.forEach((group) => {
        if (group === usual) return;
        const stray =
            group[0]?.stroke === 'mixed'
                ? strayMixed(group, usual, repeats.length)
                : group.filter((repeat) => isStrayName(repeat, repeats, usual));
        stray.forEach((repeat) => {
            if (
                !isSwimmersWord(repeat) &&
                (repeat.stroke !== 'mixed' || stroke === 'im' || isHalfIn(stroke, repeat))
            )
                relabel(repeat, stroke);
        });
    });
}
