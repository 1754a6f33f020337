/** An installed app without its screens, a log with every kind of data, and all that a log holds. */
import { briefingOf } from '../src/analysis/briefing/briefingOf';
import { amend } from '../src/analysis/corrections/amend';
import { emptyForm, formOfPlan, formOfSwim } from '../src/logForm/convert';
import { makePlan } from '../src/planner/makePlan';
import { swimmerOf } from '../src/planner/swimmer';
import { backUp } from '../src/services/backup/backUp';
import { loadBelongings } from '../src/services/backup/belongings';
import { listSwims } from '../src/services/database/backups';
import { saveColumnMatches } from '../src/services/database/columnMatches';
import { loadCurrentPaces } from '../src/services/database/currentPaces';
import { saveDraft } from '../src/services/database/drafts';
import { saveGoal } from '../src/services/database/goals';
import { loadWorkouts } from '../src/services/database/loadWorkouts';
import { addSwims, updateWorkout } from '../src/services/database/logChanges';
import { saveNewSwims } from '../src/services/database/newSwims';
import { loadHabits, loadPlanToLog, saveNextPlan, savePlace } from '../src/services/database/plans';
import { saveProfile } from '../src/services/database/profile';
import { StoredDatabase } from '../src/services/database/storedDatabase';
import { markActivitiesSeen, saveStravaLink } from '../src/services/database/stravaLink';
import { loadDetails } from '../src/services/database/workoutDetails';
import { loadFlags } from '../src/services/flags';
import { fileOf } from './files';
import { inputsFor } from './planning';
import { memoryFiles, memoryStore, NOW } from './sqlite';
import { day, PROFILE, swimOf, typedSet } from './swims';

/** `disk` holds the database's files, and `saved` those that the swimmer saved. */
export async function installApp(logBytes?) {
    const disk = await memoryFiles(logBytes);
    const saved = [];
    return {
        disk,
        saved,
        database: new StoredDatabase(disk),
        flags: memoryStore(),
        files: { forget() {}, save: async (file) => ({ name: String(saved.push(file)) }) },
        strava: null,
        now: () => NOW,
    };
}

export async function backupOf(app) {
    await backUp(app);
    return fileOf(app.saved.at(-1).bytes);
}

const MATCH = {
    rowIs: 'swim',
    columns: [{ field: 'date' }, null, { field: 'distance', unit: 'm' }, { field: 'time', unit: 'min' }],
};

/** Adds these swims, of which the first is then corrected, one that followed a plan, and one of everything else. */
export async function fillLog(
    sql,
    swims,
    { profile = PROFILE, goal = { type: 'distance', target: 6000 }, request = {} } = {},
) {
    await saveProfile(sql, profile, NOW - 9000);
    await saveGoal(sql, goal, NOW);
    const ids = await addSwims(sql, swims, NOW - 8000);
    const [first] = await loadWorkouts(sql, ids.slice(0, 1));
    const corrected = amend(first, { laps: first.laps.map((lap) => ({ ...lap, restSec: 31 })) });
    await updateWorkout(sql, corrected, NOW - 7000);

    const known = {
        swimmer: swimmerOf(await loadCurrentPaces(sql, NOW)),
        habits: await loadHabits(sql, NOW),
    };
    const plan = makePlan(inputsFor(known, request));
    await saveNextPlan(sql, plan, day(398));
    const swim = swimOf(typedSet(4, [100, 101, 102]), { startAt: day(399) });
    await saveNewSwims(sql, [{ swim, followsPlan: true }], NOW - 6000);
    await saveNextPlan(sql, plan, NOW - 5000);
    await savePlace(sql, { done: [0], current: 1, startedAt: NOW - 4000 });

    await saveDraft(sql, { kind: 'new' }, { ...emptyForm(profile.pool, NOW), duration: '4000' });
    await saveDraft(sql, { kind: 'plan' }, formOfPlan(await loadPlanToLog(sql, NOW), NOW));
    await saveDraft(sql, { kind: 'edit', workoutId: first.id }, formOfSwim(corrected));
    await saveColumnMatches(sql, [{ header: 'tag,eintritt,strecke,dauer', match: MATCH }]);
    await markActivitiesSeen(sql, ['9001', '9002']);
    await saveStravaLink(sql, { athleteId: '424242', lastSyncAt: NOW });
    await sql.execAsync("INSERT INTO unknown_zones VALUES ('csv-1')");
}

/** What the swimmer gave, and what the app shows of it. */
export function contentsOf({ database, flags }) {
    return database.read(async (sql) => {
        const belongings = await loadBelongings(sql);
        const details = await loadDetails(
            sql,
            (await listSwims(sql)).map(({ id }) => id),
        );
        return {
            ...belongings,
            choices: await loadFlags(flags),
            swims: details.map(({ workout }) => workout),
            analyses: details.map(({ analysis }) => analysis),
            briefings: details.map(({ workout, analysis }) =>
                briefingOf(workout, analysis, belongings.profile.unit),
            ),
        };
    });
}
