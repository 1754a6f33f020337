/** What the second format changes for plans: sets become blocks, and times are no longer stored. */
import { maxBy } from 'es-toolkit/array';
import type { Migration, Sql } from '../sql';

interface FirstFormatSet {
    part: string;
    note: string;
    reps: number;
    distance: number;
    stroke: string;
    zone: number;
    targetSec: number | null;
}

/** Only this set's time was its own. The others' now follow the reference pace. */
const isFromBriefing = (set: FirstFormatSet) => set.note === 'From your briefing';

function blocksOf(sets: FirstFormatSet[]) {
    const mainPart = sets.filter(({ part }) => part === 'main');
    const main =
        mainPart.find(isFromBriefing) ??
        maxBy(mainPart, (set) => set.reps * set.distance * (set.zone > 3 ? 100 : set.zone));
    return sets.map((old) => {
        const { part, note, ...set } = old;
        const role = old === main ? 'main' : part === 'main' ? 'steady' : 'easy';
        return {
            part,
            role,
            rounds: 1,
            note,
            sets: [{ ...set, targetSec: isFromBriefing(old) ? set.targetSec : null }],
        };
    });
}

async function convertSets(sql: Sql): Promise<void> {
    for (const { id, blocks } of await sql.getAllAsync<{ id: number; blocks: string }>(
        'SELECT id, blocks FROM planned_workouts',
        [],
    )) {
        const converted = JSON.stringify(blocksOf(JSON.parse(blocks) as FirstFormatSet[]));
        await sql.runAsync('UPDATE planned_workouts SET blocks = ? WHERE id = ?', [converted, id]);
    }
}

export const PLANS: Migration = [
    `
ALTER TABLE planned_workouts RENAME COLUMN sets TO blocks;
ALTER TABLE planned_workouts DROP COLUMN estimated_sec;
ALTER TABLE planned_workouts ADD COLUMN own_stroke TEXT NOT NULL DEFAULT 'free';
ALTER TABLE planned_workouts ADD COLUMN place TEXT NOT NULL DEFAULT '{"done":[],"current":0,"startedAt":null}';
CREATE INDEX workouts_by_plan ON workouts (plan ->> 'savedAt') WHERE plan IS NOT NULL;
`,
    convertSets,
];
