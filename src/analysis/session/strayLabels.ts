/** Puts right the stroke labels that a watch got wrong, going by the repeats around them. */
import { isTechniqueWork, MEDLEY_ORDER, type Stroke } from '../../models/swim';
import { meanOf, type MeasuredRepeat } from './repeats';

/** The share of labels that must follow the medley's order for the rest to be taken as misread. */
const MEDLEY_AGREEMENT = 0.7;

/** `mixed` needs only one misread length, so it may be most of the labels. Another stroke must be rare. */
const STRAY = { mostMixed: 0.7, mostOther: 0.25, paceSlack: 0.04 };

function isInMedleyOrder(repeats: readonly MeasuredRepeat[]): boolean {
    if (repeats.length % MEDLEY_ORDER.length > 0) return false;
    const agreeing = repeats.filter(
        ({ stroke }, index) => stroke === MEDLEY_ORDER[index % MEDLEY_ORDER.length],
    );
    return agreeing.length >= repeats.length * MEDLEY_AGREEMENT;
}

function relabel(repeat: MeasuredRepeat, stroke: Stroke): void {
    repeat.stroke = stroke;
}

/** Repeats that were swum at the pace of the commonest stroke among them take that stroke. */
export function mendStrayLabels(repeats: readonly MeasuredRepeat[]): void {
    const firstStroke = repeats[0]?.stroke;
    if (repeats.every(({ stroke }) => stroke === firstStroke)) return;
    if (isInMedleyOrder(repeats)) {
        repeats.forEach((repeat, index) =>
            relabel(repeat, MEDLEY_ORDER[index % MEDLEY_ORDER.length] ?? 'free'),
        );
        return;
    }

    const byStroke = new Map<Stroke, MeasuredRepeat[]>();
    for (const repeat of repeats)
        byStroke.get(repeat.stroke)?.push(repeat) ?? byStroke.set(repeat.stroke, [repeat]);
    let usual: MeasuredRepeat[] = [];
    for (const [stroke, group] of byStroke)
        if (stroke !== 'mixed' && group.length > usual.length) usual = group;
    const [model] = usual;
    if (!model) return;
    const usualPace = meanOf(usual, 'logPace');
    const slowestPace = usual.reduce((slowest, { logPace }) => Math.max(slowest, logPace), -Infinity);

    for (const [stroke, group] of byStroke) {
        const share = group.length / repeats.length;
        const isRare = share <= STRAY.mostOther && usual.length > 2;
        const pace = meanOf(group, 'logPace');
        const isStray =
            stroke === 'mixed'
                ? share <= STRAY.mostMixed && pace < (isRare ? slowestPace : usualPace) + STRAY.paceSlack
                : isRare && !isTechniqueWork(stroke) && Math.abs(pace - usualPace) < STRAY.paceSlack;
        if (isStray) for (const repeat of group) relabel(repeat, model.stroke);
    }
}
