import { dayOf, FAR_FUTURE, logOf, swimOn } from '../../../../test/history';
import { POOL_50M, timedLap, times, typedLap, typedSet } from '../../../../test/swims';
import { listItemsOf } from '../../../analysis/progress/listItems';
import { loadWorkouts } from '../loadWorkouts';
import { deleteWorkout, updateWorkout } from '../logChanges';
import { filterChoices, linesBefore, loggedDays, usefulFilters } from '../workoutViews';

const NO_END = Number.MAX_SAFE_INTEGER;
const WARM_UP = typedLap(16, 480, { restSec: 60 });
const withAFalseTurn = timedLap([
    ...times(12, 25),
    { timeSec: 12, strokeCount: 5 },
    { timeSec: 13, strokeCount: 5 },
    25,
    25,
]);

const SWIMS = [
    swimOn('2019-03-08', [WARM_UP, ...typedSet(4, times(10, 100))], {
        note: 'Busy lane, 100% O’Brien’s fault',
    }),
    swimOn('2019-04-02', [
        WARM_UP,
        ...typedSet(4, times(10, 98)),
        ...typedSet(2, times(4, 50), { stroke: 'fly' }),
    ]),
    swimOn('2020-03-10', typedSet(4, times(5, 220)), { pool: POOL_50M }),
    swimOn('2020-06-01', [withAFalseTurn], { source: 'fit', pool: { length: 20, unit: 'm' } }),
];

async function found({ sql, ids }, filter) {
    return (await linesBefore(sql, NO_END, filter)).lines.map(({ id }) => ids.indexOf(id));
}

describe('a log of four swims', () => {
    let log;
    beforeAll(async () => {
        log = await logOf(SWIMS);
    });

    test.each([
        [{}, [3, 2, 1, 0]],
        [{ text: '10x100' }, [1, 0]],
        [{ text: 'fly' }, [1]],
        [{ text: '10x100 fly' }, []],
        [{ text: 'busy' }, [0]],
        [{ text: "o'brien's" }, [0]],
        [{ text: 'March' }, [2, 0]],
        [{ text: 'mar 2020' }, [2]],
        [{ text: '10x100 april' }, [1]],
        [{ text: "'; DROP TABLE workouts; --" }, []],
        [{ records: true }, [1]],
        [{ doubts: true }, [3]],
        [{ pool: '50 m' }, [2]],
        [{ pool: '25 m', text: 'march' }, [0]],
    ])('%j finds %j', async (filter, expected) => expect(await found(log, filter)).toEqual(expected));

    test('each kind and pool that is offered finds as many swims as it says', async () => {
        expect(await usefulFilters(log.sql)).toEqual(['records', 'doubts', 'kind', 'pool']);
        for (const name of ['kind', 'pool']) {
            for (const { value, swims } of await filterChoices(log.sql, name))
                expect(await found(log, { [name]: value })).toHaveLength(swims);
        }
    });
});

test('search follows an edit and a delete', async () => {
    const log = await logOf(SWIMS.slice(0, 1));
    const [workout] = await loadWorkouts(log.sql, log.ids);
    await updateWorkout(log.sql, { ...workout, note: 'Quiet' }, FAR_FUTURE);
    expect([await found(log, { text: 'busy' }), await found(log, { text: 'quiet' })]).toEqual([[], [0]]);

    await deleteWorkout(log.sql, workout.id);
    expect([
        await found(log, { text: 'quiet' }),
        await loggedDays(log.sql),
        await usefulFilters(log.sql),
    ]).toEqual([[], null, []]);
});

test('pages hold whole weeks and every swim once, and a jump totals only the days that it lists', async () => {
    const dates = Array.from({ length: 60 }, (_, index) =>
        new Date(Date.UTC(2019, 3, 1 + index)).toISOString().slice(0, 10),
    );
    const { sql, ids } = await logOf(dates.map((date) => swimOn(date, [typedLap(4, 100)])));
    const pages = [];
    for (let before = NO_END; before !== null; before = pages.at(-1).nextBefore)
        pages.push(await linesBefore(sql, before));
    expect(pages.map(({ lines }) => lines.length)).toEqual([25, 21, 14]);
    expect(pages.flatMap(({ lines }) => lines.map(({ id }) => id)).reverse()).toEqual(ids);

    const may = dayOf('2019-05-01');
    const [heading, ...rows] = listItemsOf((await linesBefore(sql, may)).lines, 'week', may);
    expect(heading).toMatchObject({ days: { from: dayOf('2019-04-29'), to: may }, metres: 200 });
    expect(rows.slice(0, 3)).toMatchObject([
        { isFirst: true },
        { isLast: true },
        { type: 'week', metres: 700 },
    ]);
});

test('a swim is listed and found under its own day, wherever the phone is', async () => {
    const mondayInAuckland = { startAt: Date.parse('2024-04-01T06:00+13:00'), utcOffsetMin: 780 };
    const log = await logOf([swimOn('2024-04-01', [typedLap(4, 100)], mondayInAuckland)]);
    expect([await found(log, { text: 'monday 1 april' }), await found(log, { text: 'march' })]).toEqual([
        [0],
        [],
    ]);
});
