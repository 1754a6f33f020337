import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openSqlite } from '../../../../test/sqlite';
import { Database } from '../database';
import { loadDraft } from '../drafts';
import { loadGoal } from '../goals';
import { MIGRATIONS } from '../migrations';
import { loadNextPlan } from '../plans';
import { loadProfile, refreshAnalysis } from '../profile';
import { loadStravaLink, seenActivities } from '../stravaLink';
import { loadDetail } from '../workoutDetails';
import { linesBefore } from '../workoutViews';

// Each format has a database that it wrote, and a list of what is in it. Neither is ever written again.
const fixture = (name) => readFileSync(join(__dirname, 'formats', name));

test.each(MIGRATIONS.map((_, index) => index + 1))('a database of format %d opens whole', async (format) => {
    const expected = JSON.parse(fixture(`${format}.json`));
    const database = await Database.open(await openSqlite(fixture(`${format}.db`)));

    const found = await database.write(async (sql) => {
        const profile = await loadProfile(sql);
        await refreshAnalysis(sql, profile);
        const { lines } = await linesBefore(sql, Number.MAX_SAFE_INTEGER);
        const details = await Promise.all(lines.reverse().map(({ id }) => loadDetail(sql, id)));
        return {
            profile,
            swims: details.map(({ workout }) => workout),
            headlines: details.map(({ analysis }) => analysis.briefing.headline),
            goal: await loadGoal(sql),
            plan: await loadNextPlan(sql),
            draft: await loadDraft(sql, { kind: 'new' }),
            stravaLink: await loadStravaLink(sql),
            seenOnStrava: [...(await seenActivities(sql, expected.seenOnStrava))],
        };
    });

    expect(found).toMatchObject({ ...expected, headlines: expected.swims.map(() => expect.any(String)) });
});
