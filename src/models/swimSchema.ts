/** The one check that a swim passes to be stored, wherever it comes from: its shape, then its limits. */
import * as z from 'zod/mini';
import { Refusal } from './errors';
import { followedPlanSchema } from './followedPlan';
import { type Swim, swimFields, type Workout } from './swim';
import { recordingProblem, remarksProblem, startProblem } from './validation';

const limitsProblem = (swim: Swim) => recordingProblem(swim) ?? remarksProblem(swim);

const withinLimits = z.superRefine<Swim>((swim, context) => {
    const problem = limitsProblem(swim);
    if (problem) context.addIssue(problem);
});

const swimShape = z.extend(swimFields, { plan: z.optional(followedPlanSchema) });

export const swimSchema = swimShape.check(withinLimits);

export const workoutSchema: z.ZodMiniType<Workout> = z
    .extend(swimShape, { id: z.string().check(z.minLength(1)), createdAt: z.number(), updatedAt: z.number() })
    .check(withinLimits);

/** Refuses a swim that can't be stored. Give `now` for a new one only: a stored swim's date was checked then. */
export function validateSwim(swim: Swim, now = Infinity): void {
    const [issue] = swimSchema.safeParse(swim).error?.issues ?? [];
    const problem =
        startProblem(swim.startAt, now) ??
        (issue &&
            (limitsProblem(swim) ?? `This swim has a value that can’t be right (${issue.path.join('.')}).`));
    if (problem) throw new Refusal(problem);
}
