/** The parts of Strava's replies that the app reads. */
import * as z from 'zod/mini';

/** Strava leaves out, or gives null for, what a typed activity lacks. */
const amount = z.pipe(
    z.nullish(z.number().check(z.nonnegative())),
    z.transform((value) => value ?? 0),
);

/** Ids may pass 2^53, where only `id_str` is exact. */
const identified = { id: z.number(), id_str: z.nullish(z.string()) };

export function idOf({ id, id_str }: { id: number; id_str?: string | null }): string {
    return id_str ?? String(id);
}

const tokens = {
    access_token: z.string().check(z.minLength(1)),
    refresh_token: z.string().check(z.minLength(1)),
    expires_at: z.number(),
};

export const RefreshReply = z.object(tokens);
export const ExchangeReply = z.object({ ...tokens, athlete: z.object(identified) });

/** Other sports are passed over, whatever their shape. */
export const ActivitiesReply = z.array(
    z.looseObject({ sport_type: z.nullish(z.string()), type: z.nullish(z.string()) }),
);

export const SwimActivity = z.object({
    ...identified,
    start_date: z.iso.datetime({ offset: true }),
    start_date_local: z.nullish(z.string()),
    distance: amount,
    moving_time: amount,
    elapsed_time: amount,
    trainer: z.nullish(z.boolean()),
    manual: z.nullish(z.boolean()),
    start_latlng: z.nullish(z.array(z.number())),
    external_id: z.nullish(z.string()),
    device_name: z.nullish(z.string()),
});

export const LapsReply = z.array(z.object({ distance: amount, moving_time: amount, elapsed_time: amount }));

export const ErrorReply = z.object({ errors: z.array(z.object({ code: z.string() })) });

export type StravaSwim = z.infer<typeof SwimActivity>;
export type StravaLap = z.infer<typeof LapsReply>[number];
export type TokenReply = z.infer<typeof RefreshReply>;
