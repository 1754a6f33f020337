/** Making lines for plans and next steps, and what can be told from a line alone. */
import { runsOf } from '../../utils/lists';
import { sumBy } from '../../utils/maths';
import type { Line, Step } from '../../models/session';
import type { Stroke } from '../../models/swim';

/** "8 × 100 free", or "400 free" for one repeat. */
export function repeatsLine(reps: number, distance: number, stroke: Stroke): Line {
    return lineOf([{ reps, distance }], [stroke]);
}

/** The line that swims these steps, with the shape that they make. */
export function lineOf(steps: Step[], strokes: Stroke[], rounds = 1): Line {
    if (rounds > 1) return { shape: 'rounds', rounds, steps, strokes };
    if (steps.length === 1)
        return { shape: steps[0]?.reps === 1 ? 'single' : 'repeats', rounds, steps, strokes };
    const work = workSteps({ steps });
    const isMirrored = work.every((step, index) => step.distance === work.at(-1 - index)?.distance);
    return { shape: isMirrored && work.length > 2 ? 'pyramid' : 'ladder', rounds, steps, strokes };
}

export function workSteps({ steps }: Pick<Line, 'steps'>): Step[] {
    return steps.filter((step) => !step.easy);
}

/** "100, 100, 200" as "2 × 100, 200". */
export function withLikeStepsJoined(steps: Step[]): Step[] {
    if (steps.length === 1) return steps;
    const areAlike = (a: Step, b: Step) =>
        a.distance === b.distance && a.stroke === b.stroke && a.easy === b.easy && !b.between;
    return runsOf(steps, areAlike).map((run) =>
        run.length > 1 ? { ...run[0], reps: sumBy(run, ({ reps }) => reps) } : run[0],
    );
}

/** As written, easy swims included, in the pool's unit. */
export function lineDistance({ rounds, steps }: Line): number {
    return sumBy(steps, ({ reps, distance, between }) => (between ? rounds - 1 : rounds) * reps * distance);
}

/**
 * Equal for the same set on another day, in a pool of the same unit. A breather that cuts 12 × 100 into rounds
 * or into two lines doesn't make it another set, and nor does a different easy swim. No pattern has no key.
 */
export function setKeyOf(lines: readonly Line[]): string | null {
    const swims: { reps: number; name: string }[] = [];
    const marks = new Set<string>();
    const add = (reps: number, name: string) => {
        const last = swims.at(-1);
        if (last?.name === name) last.reps += reps;
        else swims.push({ reps, name });
    };
    for (const line of lines) {
        if (line.shape === 'mixed') continue;
        const work = withLikeStepsJoined(workSteps(line).map(({ reps, distance }) => ({ reps, distance })));
        if (line.rounds > 1 && work.length > 1)
            add(
                line.rounds,
                `(${work.map(({ reps, distance }) => `${reps}x${Math.round(distance)}`).join()})`,
            );
        else work.forEach(({ reps, distance }) => add(reps * line.rounds, String(Math.round(distance))));

        line.strokes.forEach((stroke) => marks.add(stroke));
        line.kit?.forEach((kit) => marks.add(kit));
        if (line.shape === 'test') marks.add('test');
        else if (line.fast !== undefined) marks.add(`${line.fast}-fast`);
        else if (line.steps.some(({ easy }) => easy)) marks.add('easy-between');
    }
    if (swims.length === 0) return null;
    return `${swims.map(({ reps, name }) => `${reps}x${name}`).join()} ${[...marks].sort().join()}`;
}
