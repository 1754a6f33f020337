/** Puts right the stroke labels that a watch got wrong, going by the repeats around them. */
import { isTechniqueWork, MEDLEY_ORDER, type Stroke } from '../../../models/swim';
import { meanOf, type MeasuredRepeat, relabel } from './repeats';

type Group = readonly MeasuredRepeat[];

/** The share of labels that must follow the medley's order for the rest to be taken as misread. */
const MEDLEY_AGREEMENT = 0.7;

/** `mixed` needs only one misread length, so it may be most of the labels. Any other stray label is rare. */
const MOST_OF_LABELS = { mixed: 0.7, rare: 0.25 };
const PACE_SLACK = { common: 0.025, rare: 0.04 };

/** In the order first swum. */
export function strokesOf(repeats: Group): Stroke[] {
    const strokes: Stroke[] = [];
    repeats.forEach(({ stroke }) => strokes.includes(stroke) || strokes.push(stroke));
    return strokes;
}

const medleyStrokeAt = (index: number) => MEDLEY_ORDER[index % MEDLEY_ORDER.length] ?? 'free';

function isInMedleyOrder(repeats: Group): boolean {
    return (
        repeats.length % MEDLEY_ORDER.length === 0 &&
        repeats.filter(({ stroke }, index) => stroke === medleyStrokeAt(index)).length >=
            repeats.length * MEDLEY_AGREEMENT
    );
}

function isSwimmersWord({ typed, swum }: MeasuredRepeat): boolean {
    return typed || swum[0].lengths.some((length) => length.strokeByHand);
}

/** Where its lengths were timed, they can speak for themselves. */
function isHalfIn(stroke: Stroke, { swum }: MeasuredRepeat): boolean {
    const { lengths } = swum[0];
    return lengths.filter((length) => length.stroke === stroke).length * 2 >= lengths.length;
}

function areStray(group: Group, usual: Group, total: number): boolean {
    const { stroke } = group[0] as MeasuredRepeat;
    const pace = meanOf(group, 'logPace');
    const gap = pace - meanOf(usual, 'logPace');
    const isRare = group.length <= total * MOST_OF_LABELS.rare && usual.length > total / 2;
    if (stroke !== 'mixed')
        return isRare && !isTechniqueWork(stroke) && stroke !== 'im' && Math.abs(gap) < PACE_SLACK.rare;
    if (isRare || group.length === 1) return usual.some(({ logPace }) => pace < logPace + PACE_SLACK.rare);
    return group.length <= total * MOST_OF_LABELS.mixed && gap < PACE_SLACK.common;
}

/** Repeats that were swum at the pace of the commonest stroke among them take that stroke. */
export function mendStrayLabels(repeats: Group): void {
    const strokes = strokesOf(repeats);
    if (strokes.length === 1) return;
    if (isInMedleyOrder(repeats)) {
        repeats.forEach((repeat, index) => isSwimmersWord(repeat) || relabel(repeat, medleyStrokeAt(index)));
        return;
    }

    const groups = strokes.map((stroke) => repeats.filter((repeat) => repeat.stroke === stroke));
    const sizeOf = (group: Group) => (group[0]?.stroke === 'mixed' ? 0 : group.length);
    const usual = groups.reduce((a, b) => (sizeOf(b) > sizeOf(a) ? b : a));
    const { stroke } = usual[0] as MeasuredRepeat;
    groups.forEach((group) => {
        if (group === usual || !areStray(group, usual, repeats.length)) return;
        group.forEach((repeat) => {
            if (
                !isSwimmersWord(repeat) &&
                (repeat.stroke !== 'mixed' || stroke === 'im' || isHalfIn(stroke, repeat))
            )
                relabel(repeat, stroke);
        });
    });
}
