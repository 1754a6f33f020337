/** A main set that was swum just as it was planned keeps the plan's own lines. */
import type { Line, Step } from '../../../models/session';
import { isTechniqueWork } from '../../../models/swim';
import { type Draft, draftOfLine } from './draftBlock';
import type { MeasuredRepeat } from './repeats';

function fills(repeat: MeasuredRepeat | undefined, step: Step, line: Line): boolean {
    if (!repeat || Math.abs(repeat.distance - step.distance) >= 1) return false;
    const planned = step.stroke ? [step.stroke] : line.strokes;
    // A watch has no label of its own for most kick and drill.
    const mayBeMisread = !repeat.typed && (repeat.stroke === 'mixed' || planned.some(isTechniqueWork));
    return step.easy || planned.includes(repeat.stroke) || mayBeMisread;
}

/** The step and the round of each swim that a line asks for. */
function swimsOf({ rounds, steps }: Line) {
    return Array.from({ length: rounds }, (_, round) =>
        steps
            .filter(({ between }) => !between || rounds === 1 || round < rounds - 1)
            .flatMap((step) => Array.from({ length: step.reps }, () => ({ step, round }))),
    ).flat();
}

/** Null where the repeats differ from the plan in number, distance or stroke, or it doesn't say which are easy. */
export function asPlanned(repeats: MeasuredRepeat[], lines: readonly Line[]): Draft[] | null {
    let next = 0;
    const parts = lines.map((line) => {
        const swims = swimsOf(line);
        return { line, swims, swum: repeats.slice(next, (next += swims.length)) };
    });
    const isAsPlanned = parts.every(
        ({ line, swims, swum }) =>
            line.fast === undefined &&
            swims.some(({ step }) => !step.easy) &&
            swims.every(({ step }, index) => fills(swum[index], step, line)),
    );
    if (next !== repeats.length || !isAsPlanned) return null;

    return parts.map(({ line: { shape, rounds, steps, strokes }, swims, swum }) => {
        swum.forEach((repeat, index) => {
            repeat.round = swims[index]?.round ?? 0;
            repeat.easy = swims[index]?.step.easy ?? false;
        });
        return draftOfLine({ shape, rounds, steps, strokes }, swum);
    });
}
