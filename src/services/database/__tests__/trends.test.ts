import { dayOf, logOf, swimOn } from '../../../../test/history';
import { POOL_25YD, POOL_50M, times, typedLap, typedSet } from '../../../../test/swims';
import { formatClock } from '../../../utils/format';
import { loadTrends } from '../progressViews';

const SUNDAY = dayOf('2025-03-23');
const trendsOf = async (swims, range = 4, today = SUNDAY) =>
    loadTrends((await logOf(swims)).sql, range, today);
const yards = (date, distance) => swimOn(date, [typedLap(distance / 25, distance)], { pool: POOL_25YD });
const hundreds = (date, count, timeSec, lap = {}, rest = {}) =>
    swimOn(date, typedSet(4, times(count, timeSec), lap), rest);
const inYards = ({ distance }) => Math.round(distance.average / 0.9144);

const THREE_WEEKS = [yards('2025-03-04', 8200), yards('2025-03-12', 1900), yards('2025-03-22', 7075)];

test('an empty first week counts towards the average', async () => {
    expect(inYards(await trendsOf([yards('2025-01-10', 2000), ...THREE_WEEKS]))).toBe(4294);
});

test('weeks before the first swim ever do not', async () => {
    expect(inYards(await trendsOf(THREE_WEEKS))).toBe(5725);
});

test('a week that has only begun does not pull the average down, and is said to be left out', async () => {
    const trends = await trendsOf(THREE_WEEKS, 4, SUNDAY + 1);
    expect([inYards(trends), trends.distance.isLastLeftOut]).toEqual([5725, true]);
});

test('pace and SWOLF average the swims, not the weeks', async () => {
    const thisWeek = ['2025-03-17', '2025-03-19', '2025-03-21'];
    const { paceSecPer100M, swolfs } = await trendsOf([
        hundreds('2025-03-12', 4, 140, { strokeCount: 100 }),
        ...thisWeek.map((date) => hundreds(date, 20, 100, { strokeCount: 60 })),
    ]);
    expect(formatClock(paceSecPer100M.overall)).toBe('1:43');
    expect(swolfs[0].overall).toBe((60 + 3 * 40) / 4);
});

test('each pool and way of counting has a SWOLF line of its own', async () => {
    const swim = (date, rest) => swimOn(date, [typedLap(4, 160, { strokeCount: 80 })], rest);
    const twice = (rest) => [swim('2025-03-04', rest), swim('2025-03-18', rest)];
    const { swolfs } = await trendsOf([
        ...[{ pool: POOL_50M }, {}, { strokeCounting: 'both-arms' }].flatMap(twice),
        swim('2025-03-19', {}),
    ]);
    expect(swolfs.map(({ pool, strokeCounting }) => `${pool} ${strokeCounting}`)).toEqual([
        '25 m one-arm',
        '25 m both-arms',
        '50 m one-arm',
    ]);
    expect(swolfs[2].values).toEqual([null, 60, null, 60]);
});

test('estimated times and bare totals count for distance, and give no pace, SWOLF or reference', async () => {
    const trends = await trendsOf([
        swimOn('2025-03-04', [typedLap(16, 480, { timeEstimated: true, strokeCount: 300 })]),
        swimOn('2025-03-11', [typedLap(16, 480, { timeEstimated: true, strokeCount: 300 })]),
        swimOn('2025-03-18', [typedLap(60, 2400)], { totalsOnly: true }),
    ]);
    expect(trends).toMatchObject({
        distance: { metres: [0, 400, 400, 1500] },
        paceSecPer100M: null,
        swolfs: [],
        referenceSecPer100M: null,
    });
});

test('All goes by weeks for a young log and by months for an old one, with the reference pace of each', async () => {
    const twoHundred = (date, timeSec) => swimOn(date, [typedLap(8, timeSec)]);
    const recent = [
        twoHundred('2025-02-03', 210),
        twoHundred('2025-03-04', 204),
        twoHundred('2025-03-20', 200),
    ];
    const young = await trendsOf(recent, 'all');
    expect([young.step, young.periods.length]).toEqual(['week', 7]);

    const old = await trendsOf([twoHundred('2017-07-22', 220), ...recent], 'all');
    expect([old.step, old.periods.length, old.totals]).toEqual([
        'month',
        93,
        { swims: 4, metres: 800, movingSec: 834 },
    ]);
    expect(old.referenceSecPer100M.values.filter(Boolean)).toEqual([110, 105, 100]);
    expect([old.referenceSecPer100M.values[0], old.referenceSecPer100M.overall]).toEqual([110, 100]);
});
