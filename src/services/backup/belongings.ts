/** All that the swimmer made or answered, apart from their swims. */
import * as z from 'zod/mini';
import { rememberedMatchSchema } from '../../models/columnMatch';
import { storedGoalSchema } from '../../models/goal';
import { draftSchema } from '../../models/logForm';
import { savedPlanSchema } from '../../models/plan';
import { profileSchema } from '../../models/profile';
import { loadUnknownZones } from '../database/backups';
import { loadColumnMatches } from '../database/columnMatches';
import { loadDrafts } from '../database/drafts';
import { loadGoal } from '../database/goals';
import { loadSavedPlan } from '../database/plans';
import { loadProfile } from '../database/profile';
import type { Sql } from '../database/sql';
import { loadSeenActivities } from '../database/stravaLink';

export const belongingsSchema = z.object({
    profile: profileSchema,
    goal: z.nullable(storedGoalSchema),
    plan: z.nullable(savedPlanSchema),
    drafts: z.array(draftSchema),
    columnMatches: z.array(rememberedMatchSchema),
    stravaActivities: z.array(z.string()),
    unknownZones: z.array(z.string()),
});
export type Belongings = z.infer<typeof belongingsSchema>;

/** Before onboarding there is no profile. */
export type StoredBelongings = Omit<Belongings, 'profile'> & { profile: Belongings['profile'] | null };

interface Shelf<T> {
    /** As the swimmer knows it. */
    name: string;
    table: string;
    load(sql: Sql): Promise<T>;
}

/** A test fails when a table is neither here, nor a swim's, nor declared a cache. */
export const SHELVES: { [Key in keyof StoredBelongings]: Shelf<StoredBelongings[Key]> } = {
    profile: { name: 'Pool, unit and reference pace', table: 'profile', load: loadProfile },
    goal: { name: 'Weekly goal', table: 'weekly_goals', load: loadGoal },
    plan: { name: 'Next workout', table: 'planned_workouts', load: loadSavedPlan },
    drafts: { name: 'Unsaved drafts', table: 'drafts', load: loadDrafts },
    columnMatches: { name: 'Matched columns', table: 'column_matches', load: loadColumnMatches },
    stravaActivities: {
        name: 'Which Strava swims were synced',
        table: 'strava_activities',
        load: loadSeenActivities,
    },
    unknownZones: { name: 'Hints for finding duplicates', table: 'unknown_zones', load: loadUnknownZones },
};

export async function loadBelongings(sql: Sql): Promise<StoredBelongings> {
    const entries = [];
    for (const [key, { load }] of Object.entries(SHELVES)) entries.push([key, await load(sql)]);
    return Object.fromEntries(entries) as StoredBelongings;
}
