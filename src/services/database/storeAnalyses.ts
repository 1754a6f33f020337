/** Writes analyzed workouts: all of a new one, and only the analysis of one that is already stored. */
import type { AnalysisAndSummary } from '../../analysis/analyzeSwim';
import type { Workout } from '../../models/swim';
import { IN_LIST, insertRows, type Sql, type SqlValue } from './sql';
import { insertLaps, workoutRow } from './swimRows';

export interface AnalyzedWorkout extends AnalysisAndSummary {
    workout: Workout;
    isNew: boolean;
    /** The all-time bests that it set. */
    bests: readonly (readonly [string, number])[];
}

function analysisRows({ workout, summary, analysis: { insights, ...analysis }, bests }: AnalyzedWorkout) {
    const workout_id = workout.id;
    return {
        analyses: [{ workout_id, summary: JSON.stringify(summary), analysis: JSON.stringify(analysis) }],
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
        bests: bests.map(([mark, value]) => ({ workout_id, mark, value, achieved_at: workout.startAt })),
    };
}

export async function storeWorkouts(sql: Sql, analyzed: readonly AnalyzedWorkout[]): Promise<void> {
    const storedIds = analyzed.filter(({ isNew }) => !isNew).map(({ workout }) => workout.id);
    if (storedIds.length > 0) {
        await sql.runAsync(`DELETE FROM analyses WHERE workout_id ${IN_LIST}`, [JSON.stringify(storedIds)]);
    }
    await insertRows(
        sql,
        'workouts',
        analyzed.map(({ workout, analysis }) => ({
            ...workoutRow(workout),
            score: analysis.score.total,
            open_doubts: analysis.doubts.length,
        })),
        'ON CONFLICT (id) DO UPDATE SET score = excluded.score, open_doubts = excluded.open_doubts',
    );
    await insertLaps(
        sql,
        analyzed.filter(({ isNew }) => isNew).map(({ workout }) => workout),
    );

    const rows = analyzed.map(analysisRows);
    for (const table of ['analyses', 'insights', 'personal_records', 'bests'] as const) {
        await insertRows(
            sql,
            table,
            rows.flatMap((tables): Record<string, SqlValue>[] => tables[table]),
        );
    }
}
