/** The one check that a swim passes to be stored, wherever it comes from: its shape, then its limits. */
import { z } from 'zod';
import { Refusal } from './errors';
import { followedPlanSchema } from './followedPlan';
import { type Swim, swimFields, type Workout } from './swim';
import { recordingProblem, remarksProblem, startProblem } from './validation';

const limitsProblem = (swim: Swim) => recordingProblem(swim) ?? remarksProblem(swim);

export const swimSchema = swimFields
    .extend({ plan: z.optional(followedPlanSchema) })
    .superRefine((swim, context) => {
        const problem = limitsProblem(swim);
        if (problem) context.addIssue(problem);
    });

export const workoutSchema: z.ZodType<Workout> = swimSchema.safeExtend({
    id: z.string().min(1),
    createdAt: z.number(),
    updatedAt: z.number(),
});

/** Refuses a swim that can't be stored. Give `now` for a new one only: a stored swim's date was checked then. */
export function validateSwim(swim: Swim, now = Infinity): void {
    const [issue] = swimSchema.safeParse(swim).error?.issues ?? [];
    const problem =
        startProblem(swim.startAt, now) ??
        (issue &&
            (limitsProblem(swim) ?? `This swim has a value that can’t be right (${issue.path.join('.')}).`));
    if (problem) throw new Refusal(problem);
}
