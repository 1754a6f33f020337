/** Keeps the stored analyses right as the log and the swimmer's paces change. */
import { chunk } from 'es-toolkit/array';
import { analyzeSwim } from '../../analysis/analyzeSwim';
import { type History, Timeline } from '../../analysis/history/history';
import { measureSwim, type SwimFacts } from '../../analysis/measureSwim';
import type { Checkpoint } from '../../models/checkpoint';
import type { ManualPaces } from '../../models/profile';
import type { Summary } from '../../models/summary';
import type { Workout } from '../../models/swim';
import { resetCache } from './cacheTables';
import { type Analyzer, followChanges, keptIfEqual, type LogChange, type Standing } from './followChanges';
import { loadWorkouts } from './loadWorkouts';
import type { Sql } from './sql';
import { type AnalyzedWorkout, cacheRowsOf, storeWorkouts } from './storeAnalyses';
import { WORKOUTS_AT_A_TIME } from './storedSwims';
import { lastTimeOf } from './summaries';

const STORED_AT_A_TIME = 80;

/** Analyses swims in order of their start, and stores them a batch at a time. */
class StoringAnalyzer implements Analyzer<Summary> {
    private readonly unstored: AnalyzedWorkout[] = [];
    /** The timeline knows the main sets from this instant on. Earlier ones are looked up, if there are any. */
    private walk: { from: number; hasEarlierSwims: boolean } | undefined;

    constructor(
        private readonly sql: Sql,
        private readonly paces: ManualPaces,
    ) {}

    recall = (stored: Summary) => stored;

    async analyze(
        workout: Workout,
        history: History,
        { isNew, before }: Standing<Summary>,
    ): Promise<Summary> {
        this.walk ??= { from: workout.startAt, hasEarlierSwims: history.recent.length > 0 };
        const facts = await this.withLastTime(measureSwim(workout, history, this.paces));
        const analyzed = analyzeSwim(facts);
        const summary = keptIfEqual(before, analyzed.summary);
        const change = isNew ? 'new' : summary === before ? 'history' : 'summary';
        this.unstored.push({
            workout,
            change,
            analysis: analyzed.analysis,
            rows: cacheRowsOf(facts, analyzed),
        });
        if (this.unstored.length >= STORED_AT_A_TIME) await this.store();
        return summary;
    }

    endWalk(): Promise<void> {
        this.walk = undefined;
        return this.store();
    }

    private async withLastTime(facts: SwimFacts): Promise<SwimFacts> {
        const { mainSetKey, lastTime } = facts;
        if (lastTime || mainSetKey === null || !this.walk?.hasEarlierSwims) return facts;
        return { ...facts, lastTime: await lastTimeOf(this.sql, mainSetKey, this.walk.from) };
    }

    private store(): Promise<void> {
        return storeWorkouts(this.sql, this.unstored.splice(0));
    }
}

/** Stores the added workouts, once the removed ones are deleted, and analyses again whatever that reaches. */
export function reanalyzeAfter(
    sql: Sql,
    change: LogChange,
    paces: ManualPaces,
    checkpoint?: Checkpoint,
): Promise<void> {
    return followChanges(sql, change, new StoringAnalyzer(sql, paces), { checkpoint });
}

/** Makes the whole cache and every derived column again. It reads no stored analysis, which may be damaged or old. */
export async function reanalyzeAll(sql: Sql, paces: ManualPaces, checkpoint?: Checkpoint): Promise<void> {
    await resetCache(sql);
    const rows = await sql.getAllAsync<{ id: string }>('SELECT id FROM workouts ORDER BY start_at, id', []);
    const analyzer = new StoringAnalyzer(sql, paces);
    const timeline = new Timeline();
    let analyzed = 0;
    for (const page of chunk(rows, WORKOUTS_AT_A_TIME)) {
        const workouts = await loadWorkouts(
            sql,
            page.map(({ id }) => id),
        );
        for (const workout of workouts.sort((a, b) => a.startAt - b.startAt)) {
            timeline.add(await analyzer.analyze(workout, timeline.moveTo(workout.startAt), { isNew: false }));
            await checkpoint?.(++analyzed / rows.length);
        }
    }
    await analyzer.endWalk();
}
