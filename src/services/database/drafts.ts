/** Unsaved log forms. One that edits a workout, or logs a plan, goes when that is changed or deleted. */
import {
    type Draft,
    type LogForm,
    logFormSchema,
    type LogSubject,
    logSubjectSchema,
} from '../../models/logForm';
import { firstRow, type Sql } from './sql';

const nameOf = (subject: LogSubject) => (subject.kind === 'edit' ? subject.workoutId : subject.kind);
const formOf = ({ form }: { form: string }) => logFormSchema.parse(JSON.parse(form));

export async function loadDraft(sql: Sql, subject: LogSubject): Promise<LogForm | null> {
    const row = await firstRow<{ form: string }>(sql, 'SELECT form FROM drafts WHERE name = ?', [
        nameOf(subject),
    ]);
    return row && formOf(row);
}

export async function loadDrafts(sql: Sql): Promise<Draft[]> {
    const rows = await sql.getAllAsync<{ name: string; workoutId: string | null; form: string }>(
        'SELECT name, workout_id AS workoutId, form FROM drafts ORDER BY name',
        [],
    );
    return rows.map((row) => ({
        subject: logSubjectSchema.parse({
            kind: row.workoutId === null ? row.name : 'edit',
            workoutId: row.workoutId,
        }),
        form: formOf(row),
    }));
}

export async function saveDraft(sql: Sql, subject: LogSubject, form: LogForm): Promise<void> {
    await sql.runAsync(
        'REPLACE INTO drafts (name, workout_id, plan_id, form) VALUES (?, ?, (SELECT id FROM planned_workouts WHERE ?), ?)',
        [
            nameOf(subject),
            subject.kind === 'edit' ? subject.workoutId : null,
            Number(subject.kind === 'plan'),
            JSON.stringify(form),
        ],
    );
}

export async function discardDraft(sql: Sql, subject: LogSubject): Promise<void> {
    await sql.runAsync('DELETE FROM drafts WHERE name = ?', [nameOf(subject)]);
}
