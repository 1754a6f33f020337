/** A main set that was swum just as it was planned keeps the plan's own line. */
import type { Line } from '../../../models/session';
import { isTechniqueWork, type Stroke } from '../../../models/swim';
import { type Draft, draftOfLine } from './draftBlock';
import type { MeasuredRepeat } from './repeats';

/** A watch has no label of its own for most kick and drill. */
function agrees({ stroke, typed }: MeasuredRepeat, planned: readonly Stroke[]): boolean {
    return planned.includes(stroke) || (!typed && (stroke === 'mixed' || planned.some(isTechniqueWork)));
}

/** Null where the repeats differ from the plan in number, distance or stroke. */
export function asPlanned(
    repeats: MeasuredRepeat[],
    { shape, rounds, steps, strokes, fast }: Line,
): Draft | null {
    const round = steps.flatMap((step) => new Array<typeof step>(step.reps).fill(step));
    const isAsPlanned =
        fast === undefined &&
        repeats.length === round.length * rounds &&
        repeats.every((repeat, index) => {
            const step = round[index % round.length];
            return (
                step &&
                Math.abs(repeat.distance - step.distance) < 1 &&
                (step.easy || agrees(repeat, step.stroke ? [step.stroke] : strokes))
            );
        });
    if (!isAsPlanned) return null;

    repeats.forEach((repeat, index) => {
        repeat.round = Math.floor(index / round.length);
        repeat.easy = round[index % round.length]?.easy === true && round.some(({ easy }) => !easy);
    });
    return draftOfLine({ shape, rounds, steps, strokes }, repeats);
}
