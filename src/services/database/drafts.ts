/** Unsaved log forms. One that edits a workout, or logs a plan, goes when that is changed or deleted. */
import type { LogForm, LogSubject } from '../../models/logForm';
import { firstRow, type Sql } from './sql';

const nameOf = (subject: LogSubject) => (subject.kind === 'edit' ? subject.workoutId : subject.kind);

export async function loadDraft(sql: Sql, subject: LogSubject): Promise<LogForm | null> {
    const row = await firstRow<{ form: string }>(sql, 'SELECT form FROM drafts WHERE name = ?', [
        nameOf(subject),
    ]);
    return row && (JSON.parse(row.form) as LogForm);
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
