/** The times that "Don't count this" took out of one record, so that each can be put back. */
import type { Workout } from '../../models/swim';
import type { DatedEffort, RecordEvent } from '../../models/views';
import { dayOfSwim } from '../../utils/days';
import { bestEfforts } from '../history/records';

/** Each workout's best time if all its laps counted, where one of that time's laps doesn't. The quickest is first. */
export function uncountedEfforts(workouts: readonly Workout[], event: RecordEvent): DatedEffort[] {
    return workouts
        .flatMap((workout) => {
            const { id: workoutId, pool, laps } = workout;
            const allCounted = laps.map((lap) => ({ ...lap, excluded: false }));
            return bestEfforts(allCounted, pool)
                .filter(({ stroke, distance }) => stroke === event.stroke && distance === event.distance)
                .filter(({ laps: { first, last } }) =>
                    laps.slice(first, last + 1).some((lap) => lap.excluded),
                )
                .map((effort) => ({ ...effort, pool, workoutId, day: dayOfSwim(workout) }));
        })
        .sort((a, b) => a.timeSec - b.timeSec);
}
