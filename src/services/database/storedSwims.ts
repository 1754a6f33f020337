/** The stored swims from an instant on, in order. Laps are read only for those that turn out to need them. */
import type { Summary } from '../../models/summary';
import type { Workout } from '../../models/swim';
import { loadWorkouts } from './loadWorkouts';
import type { Sql } from './sql';
import { summariesAfter, type SwimPlace } from './summaries';

/** Most changes reach only a few swims, so pages start small. */
const SUMMARIES_A_PAGE = { first: 40, most: 320 };
export const WORKOUTS_AT_A_TIME = 40;

export class StoredSwims {
    private page: Summary[] = [];
    private pageSize = SUMMARIES_A_PAGE.first;
    private loaded: Workout[] = [];
    private after: SwimPlace | undefined;

    constructor(
        private readonly sql: Sql,
        from: number,
        private readonly skippedIds: ReadonlySet<string>,
    ) {
        this.after = { startAt: from, workoutId: '' };
    }

    async next(): Promise<Summary | undefined> {
        while (this.page.length === 0 && this.after) {
            const page = await summariesAfter(this.sql, this.after, this.pageSize);
            this.after = page[this.pageSize - 1];
            this.page = page.filter(({ workoutId }) => !this.skippedIds.has(workoutId));
            this.pageSize = Math.min(this.pageSize * 2, SUMMARIES_A_PAGE.most);
        }
        return this.page.shift();
    }

    /** All of the swim that `next` last gave. Those that follow it are read too, if they are likely to be wanted. */
    async workoutOf(summary: Summary, readAhead: boolean): Promise<Workout> {
        const find = () => this.loaded.find(({ id }) => id === summary.workoutId);
        if (!find()) {
            const wanted = [summary, ...this.page.slice(0, readAhead ? WORKOUTS_AT_A_TIME : 0)];
            this.loaded = await loadWorkouts(
                this.sql,
                wanted.map(({ workoutId }) => workoutId),
            );
        }
        return find() as Workout;
    }
}
