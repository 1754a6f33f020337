/** Making lines for plans and next steps, and what can be told from a line alone. */
import { sumBy } from 'es-toolkit/math';
import type { Line, Step } from '../../models/session';
import type { Stroke } from '../../models/swim';
import { runsOf } from '../../utils/lists';
import { isMirrored } from './blocks';

/** "8 × 100 free", or "400 free" for one repeat. */
export function repeatsLine(reps: number, distance: number, stroke: Stroke): Line {
    return lineOf([{ reps, distance }], [stroke]);
}

/** The line that swims these steps, with the shape that they make. */
export function lineOf(steps: Step[], strokes: Stroke[], rounds = 1): Line {
    if (rounds > 1) return { shape: 'rounds', rounds, steps, strokes };
    if (steps.length === 1)
        return { shape: steps[0]?.reps === 1 ? 'single' : 'repeats', rounds, steps, strokes };
    const work = steps.filter(({ easy, between }) => !easy && !between);
    return { shape: isMirrored(work) && work.length > 2 ? 'pyramid' : 'ladder', rounds, steps, strokes };
}

export function workSteps({ steps }: Pick<Line, 'steps'>): Step[] {
    return steps.filter((step) => !step.easy);
}

const areAlike = (a: Step, b: Step) =>
    a.distance === b.distance && a.stroke === b.stroke && a.easy === b.easy;

/** "100, 100, 200" as "2 × 100, 200". */
export function withLikeStepsJoined(steps: Step[]): Step[] {
    if (steps.length === 1) return steps;
    return runsOf(steps, areAlike).map((run) =>
        run.length > 1 ? { ...run[0], reps: sumBy(run, ({ reps }) => reps) } : run[0],
    );
}

/** As written, easy swims included, in the pool's unit. */
export function lineDistance({ rounds, steps }: Line): number {
    return sumBy(
        steps,
        ({ reps, distance, between }) => (between && rounds > 1 ? rounds - 1 : rounds) * reps * distance,
    );
}

interface KeyPart {
    reps: number;
    name: string;
}

function addPart(parts: KeyPart[], reps: number, name: string): void {
    const last = parts.at(-1);
    if (last?.name === name) last.reps += reps;
    else parts.push({ reps, name });
}

const writeParts = (parts: readonly KeyPart[]) => parts.map(({ reps, name }) => `${reps}x${name}`).join();

/**
 * Equal for the same set on another day, in a pool of the same unit. A breather that cuts 12 × 100 into rounds
 * or into two lines doesn't make it another set, and nor does a different easy swim. No pattern has no key.
 */
export function setKeyOf(lines: readonly Line[]): string | null {
    const swims: KeyPart[] = [];
    const marks = new Set<string>();
    lines.forEach((line) => {
        if (line.shape === 'mixed') return;
        const round: KeyPart[] = [];
        line.steps.forEach(
            ({ reps, distance, easy }) => easy || addPart(round, reps, String(Math.round(distance))),
        );
        if (line.rounds > 1 && round.length > 1) addPart(swims, line.rounds, `(${writeParts(round)})`);
        else round.forEach(({ reps, name }) => addPart(swims, reps * line.rounds, name));

        line.strokes.forEach((stroke) => marks.add(stroke));
        line.kit?.forEach((kit) => marks.add(kit));
        if (line.shape === 'test') marks.add('test');
        else if (line.fast !== undefined) marks.add(`${line.fast}-fast`);
        else if (line.steps.some(({ easy }) => easy)) marks.add('easy-between');
    });
    if (swims.length === 0) return null;
    return `${writeParts(swims)} ${[...marks].sort().join()}`;
}
