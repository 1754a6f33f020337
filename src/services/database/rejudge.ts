/** Keeps stored judgements right as the log changes, judging again only the swims that a change reaches. */
import { type History, improvedMarks, isSameHistory, judgesAlike, Timeline } from '../../analysis/history';
import { judge } from '../../analysis/judge';
import type { JudgingProfile } from '../../analysis/reading';
import type { Checkpoint } from '../../models/checkpoint';
import type { Summary } from '../../models/summary';
import type { Workout } from '../../models/swim';
import { chunksOf } from '../../utils/lists';
import { loadWorkouts } from './loadWorkouts';
import type { Sql } from './sql';
import { type JudgedWorkout, storeWorkouts } from './storeWorkouts';
import { loadHistory, summariesAfter } from './summaries';

const SWIMS_AT_A_TIME = 40;

/** Judges swims in order of their start, and stores them a batch at a time. */
class JudgingRun {
    readonly timeline: Timeline;
    judged = 0;
    private unstored: JudgedWorkout[] = [];

    constructor(
        private readonly sql: Sql,
        private readonly profile: JudgingProfile,
        history?: History,
    ) {
        this.timeline = new Timeline(history);
    }

    async judge(workout: Workout, isNew: boolean): Promise<void> {
        const history = this.timeline.moveTo(workout.startAt);
        const analysis = judge(workout, history, this.profile);
        const { summary } = analysis;
        this.unstored.push({ ...analysis, workout, isNew, bests: improvedMarks(summary, history.bests) });
        this.timeline.add(summary);
        this.judged++;
        if (this.unstored.length >= SWIMS_AT_A_TIME) await this.store();
    }

    store(): Promise<void> {
        return storeWorkouts(this.sql, this.unstored.splice(0));
    }
}

const byStart = (a: { startAt: number }, b: { startAt: number }) => a.startAt - b.startAt;

/**
 * Stores the added workouts, given the summaries of those just deleted. It walks forward from the earliest
 * change with two timelines, the log as it was and as it is, and stops once they agree again.
 */
export async function judgeChange(
    sql: Sql,
    change: { added: readonly Workout[]; removed: readonly Summary[] },
    profile: JudgingProfile,
    checkpoint?: Checkpoint,
): Promise<void> {
    const changes = [...change.removed, ...change.added].sort(byStart);
    if (!changes[0]) return;
    const history = await loadHistory(sql, changes[0].startAt);
    const asItWas = new Timeline(history);
    const run = new JudgingRun(sql, profile, history);

    let taken = 0;
    // How far a change will reach isn't known beforehand, so the share only ever nears the whole.
    const shareDone = () => Math.min(taken / changes.length, run.judged / (run.judged + SWIMS_AT_A_TIME));
    const takeChangesUpTo = async (instant: number) => {
        for (let next = changes[taken]; next && next.startAt <= instant; next = changes[++taken]) {
            if ('laps' in next) await run.judge(next, true);
            else asItWas.add(next);
            await checkpoint?.(shareDone());
        }
    };

    const lastChangeAt = changes.at(-1)?.startAt ?? 0;
    /** Gives false once the rest of the log can't be affected. */
    const walk = async (page: readonly Summary[]) => {
        let loaded: Workout[] | undefined;
        for (const [index, stored] of page.entries()) {
            await takeChangesUpTo(stored.startAt);
            const [before, after] = [asItWas.moveTo(stored.startAt), run.timeline.moveTo(stored.startAt)];
            if (stored.startAt > lastChangeAt && isSameHistory(before, after)) return false;

            const isAffected = !judgesAlike(before, after, stored);
            if (isAffected)
                loaded ??= await loadWorkouts(
                    sql,
                    page.slice(index).map(({ workoutId }) => workoutId),
                );
            const workout = isAffected && loaded?.find(({ id }) => id === stored.workoutId);
            if (workout) await run.judge(workout, false);
            else run.timeline.add(stored);
            asItWas.add(stored);
            await checkpoint?.(shareDone());
        }
        return page.length === SWIMS_AT_A_TIME;
    };

    let page = await summariesAfter(sql, { startAt: changes[0].startAt, workoutId: '' }, SWIMS_AT_A_TIME);
    while (await walk(page)) page = await summariesAfter(sql, page.at(-1) as Summary, SWIMS_AT_A_TIME);
    await takeChangesUpTo(Infinity);
    await run.store();
}

/** For when the profile or the rules have changed. It reads no stored analysis, which may be of an older shape. */
export async function judgeEverything(
    sql: Sql,
    profile: JudgingProfile,
    checkpoint?: Checkpoint,
): Promise<void> {
    const rows = await sql.getAllAsync<{ id: string }>('SELECT id FROM workouts ORDER BY start_at, id', []);
    const run = new JudgingRun(sql, profile);
    for (const page of chunksOf(rows, SWIMS_AT_A_TIME)) {
        const workouts = await loadWorkouts(
            sql,
            page.map(({ id }) => id),
        );
        for (const workout of workouts.sort(byStart)) {
            await run.judge(workout, false);
            await checkpoint?.(run.judged / rows.length);
        }
    }
    await run.store();
}
