/** Writes analysed workouts: all of a new one, and only what is derived of one that is already stored. */
import type { AnalysisAndSummary } from '../../analysis/analyzeSwim';
import { improvedValues } from '../../analysis/history/history';
import type { SwimFacts } from '../../analysis/measureSwim';
import type { Analysis } from '../../models/analysis';
import type { Workout } from '../../models/swim';
import { CACHE_TABLES } from './cacheTables';
import { historyRows } from './historyRows';
import { IN_LIST, insertRows, type Sql, type SqlValue } from './sql';
import { insertLaps, workoutRow } from './swimRows';

type RowsByTable = Record<string, Record<string, SqlValue>[]>;

export interface AnalyzedWorkout {
    workout: Workout;
    isNew: boolean;
    analysis: Analysis;
    rows: RowsByTable;
}

export function cacheRowsOf(facts: SwimFacts, analyzed: AnalysisAndSummary): RowsByTable {
    const { summary } = analyzed;
    const { insights, ...analysis } = analyzed.analysis;
    const { workoutId: workout_id, startAt } = summary;
    return {
        analyses: [
            {
                workout_id,
                started_at: startAt,
                has_automatic_pace: Number(facts.hasAutomaticPace),
                session_kind: analysis.session.kind,
                main_set_key: summary.mainSetKey,
                summary: JSON.stringify(summary),
                analysis: JSON.stringify(analysis),
            },
        ],
        insights: insights.map((insight, rank) => ({
            workout_id,
            rank,
            kind: insight.kind,
            facts: JSON.stringify(insight),
        })),
        personal_records: analysis.records.map((record) => ({
            workout_id,
            stroke: record.stroke,
            distance: record.distance,
            time_sec: record.timeSec,
            approximate: Number(record.approximate),
            previous_sec: record.previousSec,
        })),
        bests: improvedValues(summary, facts.history.bests).map(([name, value]) => ({
            workout_id,
            name,
            value,
            achieved_at: startAt,
        })),
        ...historyRows(facts),
    };
}

export async function storeWorkouts(sql: Sql, analyzed: readonly AnalyzedWorkout[]): Promise<void> {
    const storedIds = analyzed.filter(({ isNew }) => !isNew).map(({ workout }) => workout.id);
    if (storedIds.length > 0) {
        await sql.runAsync(`DELETE FROM analyses WHERE workout_id ${IN_LIST}`, [JSON.stringify(storedIds)]);
    }

    const workoutRows = analyzed.map(({ workout, analysis }) => ({
        ...workoutRow(workout),
        score: analysis.score.total,
        open_doubts: analysis.doubts.length,
    }));
    const updates = Object.keys(workoutRows[0] ?? {})
        .filter((column) => column !== 'id')
        .map((column) => `${column} = excluded.${column}`);
    await insertRows(sql, 'workouts', workoutRows, `ON CONFLICT (id) DO UPDATE SET ${updates.join()}`);
    await insertLaps(
        sql,
        analyzed.filter(({ isNew }) => isNew).map(({ workout }) => workout),
    );

    for (const table of CACHE_TABLES) {
        await insertRows(
            sql,
            table,
            analyzed.flatMap(({ rows }) => rows[table] ?? []),
        );
    }
}
