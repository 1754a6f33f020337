/** The swims whose sets a new one can start from. */
import type { WorkoutDetail } from '../../models/views';
import type { Sql } from './sql';
import { loadDetails } from './workoutDetails';

const MOST = 30;

/** Newest first. */
export async function loadEarlierSessions(sql: Sql): Promise<WorkoutDetail[]> {
    const rows = await sql.getAllAsync<{ id: string }>(
        'SELECT id FROM workouts WHERE NOT totals_only ORDER BY start_at DESC, id DESC LIMIT ?',
        [MOST],
    );
    return loadDetails(
        sql,
        rows.map(({ id }) => id),
    );
}
