/** The one way in for new swims, from a file, the form or Strava. */
import { inheriting, keptSwims } from '../../analysis/duplicates/choices';
import type { Checkpoint } from '../../models/checkpoint';
import type { NewSwim } from '../../models/duplicate';
import { partOf } from '../../utils/checkpoints';
import { loadWorkouts } from './loadWorkouts';
import { addSwims, deleteWorkouts } from './logChanges';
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
        const old = replacesId && replacedById.get(replacesId);
        return inheriting(swim, old ? [old, ...copies] : copies);
    });

    const deleting = replaced.length / (replaced.length + swims.length || 1);
    if (replaced.length > 0) await deleteWorkouts(sql, replacedIds, partOf(checkpoint, 0, deleting));
    return addSwims(sql, swims, now, partOf(checkpoint, deleting, 1));
}
