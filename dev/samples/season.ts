/** Half a year of a masters swimmer's log, ending today: three swims a week, a test every eight weeks, and a holiday. */
import { set as setClock } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { Swim } from '../../src/models/swim';
import { saveGoal } from '../../src/services/database/goals';
import { addSwims } from '../../src/services/database/logChanges';
import { saveProfile } from '../../src/services/database/profile';
import type { Sql } from '../../src/services/database/sql';
import { seededRandom } from '../../src/utils/random';
import { generateSwim, HOME_POOL, LENGTH_SEC } from './generateSwims';
import { DESCENDING_ROUNDS, LOOSENER, PACE_TEST, type SampleSession, SESSIONS } from './sessions';

const SEASON_DAYS = 182;
/** These count days before today. */
const SWIM_DAYS_OF_A_WEEK = [0, 2, 4];
const HOLIDAY = { from: 92, to: 78 };
const DIARY: Record<number, Pick<Swim, 'note' | 'effort'> & { session?: SampleSession }> = {
    0: { session: DESCENDING_ROUNDS, note: 'Led the lane for the last round', effort: 7 },
    4: { note: 'Busy lane, shoulder fine', effort: 6 },
    11: { session: PACE_TEST, note: 'Test day. Went out steadier in the 400', effort: 9 },
    30: { note: 'New goggles, no leaks', effort: 5 },
    46: { session: LOOSENER, note: 'Left shoulder tight, so kept it easy', effort: 3 },
    67: { session: PACE_TEST, effort: 9 },
    77: { session: LOOSENER, note: 'First swim after the holiday', effort: 5 },
    123: { session: PACE_TEST, note: 'Died in the last 100 of the 400', effort: 10 },
    179: { session: PACE_TEST, note: 'First test with the squad', effort: 9 },
};

const BACKSTROKE_LENGTH_SEC = { atFirst: 24.4, atLast: 25.6 };

function withBackstrokeScaled(session: SampleSession, by: number): SampleSession {
    return session.map(([reps, lengths, stroke, effort, restSec]) => [
        reps,
        lengths,
        stroke,
        stroke === 'back' ? effort * by : effort,
        restSec,
    ]);
}

function seasonSwims(now: number): Swim[] {
    const random = seededRandom(11);
    const swimDays = Array.from({ length: SEASON_DAYS }, (_, daysAgo) => daysAgo).filter(
        (daysAgo) =>
            SWIM_DAYS_OF_A_WEEK.includes(daysAgo % 7) && (daysAgo > HOLIDAY.from || daysAgo < HOLIDAY.to),
    );
    return swimDays.map((daysAgo, index) => {
        const { session = SESSIONS[(index * 4) % SESSIONS.length] ?? LOOSENER, ...remarks } =
            DIARY[daysAgo] ?? {};
        const morning = setClock(subDays(now, daysAgo), {
            hours: 6,
            minutes: 45,
            seconds: 0,
            milliseconds: 0,
        });
        const onTheDay = ({ atFirst, atLast }: typeof LENGTH_SEC) =>
            atLast + ((atFirst - atLast) * daysAgo) / SEASON_DAYS;
        const lengthSec = onTheDay(LENGTH_SEC) + (daysAgo === 0 ? 0 : 0.3 + random() * 0.7);
        // This swimmer only cools down on their back, so that gets no quicker with the rest.
        const swum = withBackstrokeScaled(session, onTheDay(BACKSTROKE_LENGTH_SEC) / lengthSec);
        return { ...generateSwim(swum, Math.min(now, morning.getTime()), lengthSec, random), ...remarks };
    });
}

export async function addSampleSeason(sql: Sql, now: number): Promise<void> {
    await saveProfile(sql, { pool: HOME_POOL, unit: 'm', manualPaceSecPer100M: null }, now);
    await saveGoal(sql, { type: 'distance', target: 8000 }, now);
    await addSwims(sql, seasonSwims(now), now);
}
