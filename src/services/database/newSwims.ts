/** The one way in for new swims, from a file, the form or Strava: past the duplicate rule and the next workout. */
import { inheriting, keptSwims } from '../../analysis/duplicates/choices';
import { followsPlan, tiedToPlan } from '../../analysis/plans/matchPlan';
import type { Checkpoint } from '../../models/checkpoint';
import type { NewSwim } from '../../models/duplicate';
import { followedPlanOf } from '../../planner/following';
import { loadWorkouts } from './loadWorkouts';
import { replaceSwims } from './logChanges';
import { loadNextPlan } from './plans';
import type { Sql } from './sql';

/** Takes the whole list that was checked for duplicates, in its order. Gives the ids of the swims that it saved. */
export async function saveNewSwims(
    sql: Sql,
    list: readonly NewSwim[],
    now: number,
    checkpoint?: Checkpoint,
): Promise<string[]> {
    const kept = keptSwims(list);
    const replacedIds = kept.flatMap(({ replacesId }) => replacesId ?? []);
    const replaced = replacedIds.length > 0 ? await loadWorkouts(sql, replacedIds) : [];
    const replacedById = new Map(replaced.map((workout) => [workout.id, workout]));
    const swims = kept.map(({ swim, copies, replacesId }) => {
        const old = replacesId ? replacedById.get(replacesId) : undefined;
        const heir = inheriting(swim, old ? [old, ...copies] : copies);
        return old?.plan ? tiedToPlan(heir, old.plan) : heir;
    });

    const next = await loadNextPlan(sql, now);
    const plan = next && followedPlanOf(next);
    const follower =
        plan &&
        swims.find((swim, index) => kept[index]?.followsPlan || (!swim.plan && followsPlan(swim, plan)));
    const tied = swims.map((swim) => (plan && swim === follower ? tiedToPlan(swim, plan) : swim));
    return replaceSwims(sql, replacedIds, tied, now, checkpoint);
}
