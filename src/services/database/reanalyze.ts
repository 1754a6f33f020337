/** Keeps stored analyses right as the log changes, analysing again only the swims that a change reaches. */
import { analyzeSwim } from '../../analysis/analyzeSwim';
import {
    type History,
    improvedBests,
    isSameHistory,
    analyzesAlike,
    Timeline,
} from '../../analysis/history/history';
import type { AnalysisProfile } from '../../analysis/measureSwim';
import type { Checkpoint } from '../../models/checkpoint';
import type { Summary } from '../../models/summary';
import type { Workout } from '../../models/swim';
import { chunksOf } from '../../utils/lists';
import { loadWorkouts } from './loadWorkouts';
import type { Sql } from './sql';
import { type AnalyzedWorkout, storeWorkouts } from './storeAnalyses';
import { loadHistory, summariesAfter } from './summaries';

const SWIMS_AT_A_TIME = 40;

/** Analyses swims in order of their start, and stores them a batch at a time. */
class AnalysisRun {
    readonly timeline: Timeline;
    analyzed = 0;
    private unstored: AnalyzedWorkout[] = [];

    constructor(
        private readonly sql: Sql,
        private readonly profile: AnalysisProfile,
        history?: History,
    ) {
        this.timeline = new Timeline(history);
    }

    async analyze(workout: Workout, isNew: boolean): Promise<void> {
        const history = this.timeline.moveTo(workout.startAt);
        const analysis = analyzeSwim(workout, history, this.profile);
        const { summary } = analysis;
        this.unstored.push({ ...analysis, workout, isNew, bests: improvedBests(summary, history.bests) });
        this.timeline.add(summary);
        this.analyzed++;
        if (this.unstored.length >= SWIMS_AT_A_TIME) await this.store();
    }

    store(): Promise<void> {
        return storeWorkouts(this.sql, this.unstored.splice(0));
    }
}

const byStart = (a: { startAt: number }, b: { startAt: number }) => a.startAt - b.startAt;

/** The stored swims from an instant on, in order. Lengths are read only for a page that turns out to need them. */
class StoredSwims {
    private page: Summary[] = [];
    private loaded: Workout[] = [];
    private after: Pick<Summary, 'startAt' | 'workoutId'> | undefined;

    constructor(
        private readonly sql: Sql,
        from: number,
    ) {
        this.after = { startAt: from, workoutId: '' };
    }

    async next(): Promise<Summary | undefined> {
        if (this.page.length === 0 && this.after) {
            this.page = await summariesAfter(this.sql, this.after, SWIMS_AT_A_TIME);
            this.after = this.page.at(-1);
            this.loaded = [];
        }
        return this.page.shift();
    }

    /** All of the swim that `next` last gave. */
    async workoutOf(summary: Summary): Promise<Workout> {
        if (this.loaded.length === 0) {
            this.loaded = await loadWorkouts(
                this.sql,
                [summary, ...this.page].map(({ workoutId }) => workoutId),
            );
        }
        return this.loaded.find(({ id }) => id === summary.workoutId) as Workout;
    }
}

type Change = { startAt: number } & ({ added: Workout } | { removed: Summary });

/**
 * Stores the added workouts, given the summaries of those just deleted. It walks forward from the earliest
 * change with two timelines, the log as it was and as it is, and stops once they agree again.
 */
export async function reanalyzeAfter(
    sql: Sql,
    { added, removed }: { added: readonly Workout[]; removed: readonly Summary[] },
    profile: AnalysisProfile,
    checkpoint?: Checkpoint,
): Promise<void> {
    const changes: Change[] = [
        ...removed.map((summary) => ({ startAt: summary.startAt, removed: summary })),
        ...added.map((workout) => ({ startAt: workout.startAt, added: workout })),
    ].sort(byStart);
    if (!changes[0]) return;
    const history = await loadHistory(sql, changes[0].startAt);
    const asItWas = new Timeline(history);
    const run = new AnalysisRun(sql, profile, history);
    const log = new StoredSwims(sql, changes[0].startAt);

    let taken = 0;
    let stored = await log.next();
    while (stored || taken < changes.length) {
        const change = changes[taken];
        if (change && change.startAt <= (stored?.startAt ?? Infinity)) {
            if ('added' in change) await run.analyze(change.added, true);
            else asItWas.add(change.removed);
            taken++;
        } else if (stored) {
            const [before, after] = [asItWas.moveTo(stored.startAt), run.timeline.moveTo(stored.startAt)];
            const isPastTheChanges = stored.startAt > (changes.at(-1)?.startAt ?? Infinity);
            if (isPastTheChanges && isSameHistory(before, after)) break;

            if (analyzesAlike(before, after, stored)) run.timeline.add(stored);
            else await run.analyze(await log.workoutOf(stored), false);
            asItWas.add(stored);
            stored = await log.next();
        }
        // How far a change will reach isn't known beforehand, so the share only ever nears the whole.
        await checkpoint?.(Math.min(taken / changes.length, run.analyzed / (run.analyzed + SWIMS_AT_A_TIME)));
    }
    await run.store();
}

/** For when the profile or the rules have changed. It reads no stored analysis, which may be of an older shape. */
export async function reanalyzeAll(
    sql: Sql,
    profile: AnalysisProfile,
    checkpoint?: Checkpoint,
): Promise<void> {
    const rows = await sql.getAllAsync<{ id: string }>('SELECT id FROM workouts ORDER BY start_at, id', []);
    const run = new AnalysisRun(sql, profile);
    for (const page of chunksOf(rows, SWIMS_AT_A_TIME)) {
        const workouts = await loadWorkouts(
            sql,
            page.map(({ id }) => id),
        );
        for (const workout of workouts.sort(byStart)) {
            await run.analyze(workout, false);
            await checkpoint?.(run.analyzed / rows.length);
        }
    }
    await run.store();
}
