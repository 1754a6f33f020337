/** Writes analysed workouts: all of a new one, and only what is derived of one that is already stored. */
import { partition } from 'es-toolkit/array';
import type { AnalysisAndSummary } from '../../analysis/analyzeSwim';
import { improvedValues } from '../../analysis/history/history';
import type { SwimFacts } from '../../analysis/measureSwim';
import type { Analysis } from '../../models/analysis';
import type { Workout } from '../../models/swim';
import { CACHE_TABLES, OWN_TABLES } from './cacheTables';
import { historyRows } from './historyRows';
import { IN_LIST, insertRows, type Sql, type SqlValue } from './sql';
import { insertLaps, workoutRow } from './swimRows';

type Row = Record<string, SqlValue>;
type RowsByTable = Record<string, Row[]>;

export interface AnalyzedWorkout {
    workout: Workout;
    /** `history` when its summary came out as it was, so that only what depends on other swims needs writing. */
    change: 'new' | 'summary' | 'history';
    analysis: Analysis;
    rows: RowsByTable;
}

export function cacheRowsOf(facts: SwimFacts, analyzed: AnalysisAndSummary): RowsByTable {
    const { summary } = analyzed;
    const { insights, ...analysis } = analyzed.analysis;
    const { workoutId: workout_id, startAt } = summary;
    return {
        summaries: [
            {
                workout_id,
                start_at: startAt,
                main_set_key: summary.mainSetKey,
                summary: JSON.stringify(summary),
            },
        ],
        analyses: [
            {
                workout_id,
                has_automatic_pace: Number(facts.hasAutomaticPace),
                session_kind: analysis.session.kind,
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
            previous_sec: record.outpaced ? null : record.previousSec,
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

const idsOf = (analyzed: readonly AnalyzedWorkout[]) =>
    JSON.stringify(analyzed.map(({ workout }) => workout.id));

/** Unlike a replacement, this keeps the rows that refer to them. */
function upsertRows(sql: Sql, table: string, key: string, rows: readonly Row[]): Promise<void> {
    const updates = Object.keys(rows[0] ?? {})
        .filter((column) => column !== key)
        .map((column) => `${column} = excluded.${column}`);
    return insertRows(sql, table, rows, `ON CONFLICT (${key}) DO UPDATE SET ${updates.join()}`);
}

async function storeSwims(sql: Sql, analyzed: readonly AnalyzedWorkout[]): Promise<void> {
    const [rescored, changed] = partition(analyzed, ({ change }) => change === 'history');
    if (rescored.length > 0) {
        const scores = rescored.map(({ workout, analysis }) => [
            workout.id,
            analysis.score.total,
            analysis.doubts.length,
        ]);
        await sql.runAsync(
            `UPDATE workouts SET score = value ->> 1, open_doubts = value ->> 2
            FROM json_each(?) WHERE workouts.id = value ->> 0`,
            [JSON.stringify(scores)],
        );
    }
    const rows = changed.map(({ workout, analysis }) => ({
        ...workoutRow(workout),
        score: analysis.score.total,
        open_doubts: analysis.doubts.length,
    }));
    await upsertRows(sql, 'workouts', 'id', rows);
    await insertLaps(
        sql,
        changed.filter(({ change }) => change === 'new').map(({ workout }) => workout),
    );
}

export async function storeWorkouts(sql: Sql, analyzed: readonly AnalyzedWorkout[]): Promise<void> {
    await storeSwims(sql, analyzed);
    for (const table of CACHE_TABLES) {
        const written = analyzed.filter(({ change }) => change !== 'history' || !OWN_TABLES.includes(table));
        const rows = written.flatMap((swim) => swim.rows[table] ?? []);
        if (table === 'analyses') {
            await upsertRows(sql, table, 'workout_id', rows);
            continue;
        }
        const stored = written.filter(({ change }) => change !== 'new');
        if (stored.length > 0)
            await sql.runAsync(`DELETE FROM ${table} WHERE workout_id ${IN_LIST}`, [idsOf(stored)]);
        await insertRows(sql, table, rows);
    }
}
