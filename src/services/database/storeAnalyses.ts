/** Writes analyzed workouts: all of a new one, and only the analysis of one that is already stored. */
import type { AnalysisAndSummary } from '../../analysis/analyzeSwim';
import { allLengthsOf } from '../../analysis/metrics/laps';
import { distanceOf, efficiencyOf, metresOf, movingSecOf } from '../../analysis/metrics/totals';
import type { Workout } from '../../models/swim';
import { firstRow, IN_LIST, insertRows, type Sql, type SqlValue } from './sql';

export interface AnalyzedWorkout extends AnalysisAndSummary {
    workout: Workout;
    isNew: boolean;
    /** The all-time bests that it set. */
    bests: readonly (readonly [string, number])[];
}

function workoutRow({ workout, analysis }: AnalyzedWorkout) {
    return {
        id: workout.id,
        start_at: workout.startAt,
        has_clock_time: Number(workout.hasClockTime),
        source: workout.source,
        external_id: workout.externalId,
        device: workout.device,
        pool_length: workout.pool.length,
        unit: workout.pool.unit,
        stroke_counting: workout.strokeCounting,
        totals_only: Number(workout.totalsOnly),
        duration_sec: workout.durationSec,
        moving_sec: movingSecOf(workout.laps),
        distance: distanceOf(workout),
        metres: metresOf(workout),
        recorded_metres: metresOf(workout.recorded ?? workout),
        swolf: efficiencyOf(allLengthsOf(workout.laps))?.swolf ?? null,
        score: analysis.score.total,
        open_doubts: analysis.doubts.length,
        created_at: workout.createdAt,
        updated_at: workout.updatedAt,
        recorded: workout.recorded && JSON.stringify(workout.recorded),
    };
}

async function insertLaps(sql: Sql, workouts: readonly Workout[]): Promise<void> {
    if (workouts.length === 0) return;
    let lapId = (await firstRow<{ id: number | null }>(sql, 'SELECT MAX(id) AS id FROM laps'))?.id ?? 0;
    const lapRows: Record<string, SqlValue>[] = [];
    const lengthRows: Record<string, SqlValue>[] = [];
    for (const workout of workouts) {
        workout.laps.forEach((lap, position) => {
            lapRows.push({
                id: ++lapId,
                workout_id: workout.id,
                position,
                stroke: lap.stroke,
                length_count: lap.lengthCount,
                time_sec: lap.timeSec,
                stroke_count: lap.strokeCount,
                rest_sec: lap.restSec,
                confirmed: Number(lap.confirmed),
            });
            lap.lengths.forEach((length, index) => {
                lengthRows.push({
                    lap_id: lapId,
                    position: index,
                    stroke: length.stroke,
                    time_sec: length.timeSec,
                    stroke_count: length.strokeCount,
                    confirmed: Number(length.confirmed),
                });
            });
        });
    }
    await insertRows(sql, 'laps', lapRows);
    await insertRows(sql, 'lengths', lengthRows);
}

function analysisRows({ workout, summary, analysis: { insights, ...analysis }, bests }: AnalyzedWorkout) {
    const workout_id = workout.id;
    return {
        analyses: [{ workout_id, summary: JSON.stringify(summary), analysis: JSON.stringify(analysis) }],
        insights: insights.map(({ kind, tone, text, ...evidence }, rank) => ({
            workout_id,
            rank,
            kind,
            tone,
            text,
            evidence: JSON.stringify(evidence),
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
        analyzed.map(workoutRow),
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
