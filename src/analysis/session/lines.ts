/** Making lines for plans and next steps, and what can be told from a line alone. */
import { sumBy } from 'es-toolkit';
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

/** As written, easy swims included, in the pool's unit. */
export function lineDistance({ rounds, steps }: Line): number {
    return sumBy(steps, ({ reps, distance, between }) => (between ? rounds - 1 : rounds) * reps * distance);
}

function keyOfLine(line: Line): string {
    const work = workSteps(line);
    const stepKey = ({ reps, distance }: Step) => `${reps}x${Math.round(distance)}`;
    const [only] = work;
    // A breather that turns 12 × 100 into 3 × (4 × 100) doesn't make it another set.
    const swims =
        only && line.steps.length === 1
            ? stepKey({ ...only, reps: only.reps * line.rounds })
            : `${line.rounds}(${work.map(stepKey).join()})`;
    const hasEasy = work.length < line.steps.length || line.fast !== undefined;
    return `${swims}${hasEasy ? `/${line.fast ?? 'easy'}` : ''} ${[...line.strokes, ...(line.kit ?? [])].sort().join()}`;
}

/** Equal for the same set on another day, in a pool of the same unit. Swimming with no pattern has none. */
export function setKeyOf(lines: readonly Line[]): string | null {
    const patterned = lines.filter((line) => line.shape !== 'mixed' && workSteps(line).length > 0);
    return patterned.length > 0 ? patterned.map(keyOfLine).join(' + ') : null;
}
