import { createHash } from 'node:crypto';
import { openLog } from '../../../../test/sqlite';
import { day, POOL_25M, POOL_25YD, POOL_50M, swimOf, timedLap, times } from '../../../../test/swims';
import { ANALYSIS_VERSION } from '../../../analysis/analyzeSwim';
import { pickOne, seededRandom } from '../../../utils/random';
import { CACHE_TABLES } from '../cacheTables';
import { changeLog } from '../logChanges';

/** In lengths. */
const SETS = [
    times(8, 4),
    times(4, 8),
    times(10, 2),
    [4, 8, 12, 4, 8, 12],
    [2, 4, 6, 8, 6, 4, 2],
    [16, 4, 8],
    [40],
    times(4, [4, 2]).flat(),
    [3, 7, 2, 5],
];

/** Its own, so that a change to the sample swims is no change here. */
function variedLog() {
    const random = seededRandom(2);
    const oneOf = (...choices) => pickOne(choices, random);
    const seldom = (share = 0.05) => random() < share;
    let days = -400;
    return Array.from({ length: 120 }, (_, index) => {
        const [pool, isTimed] = [oneOf(POOL_25M, POOL_25M, POOL_25YD, POOL_50M), seldom(0.6)];
        const setOf = (lengthCounts, effort, stroke) => {
            const [drift, restSec] = [oneOf(0, 0, 0.1, -0.08), oneOf(null, 0, 15, 20, 90)];
            const marks = seldom()
                ? oneOf({ kit: ['fins'] }, { excluded: true }, { timeEstimated: true, lengths: [] })
                : {};
            return lengthCounts.map((count, place) => {
                const tiredness = 1 + (drift * place) / lengthCounts.length;
                const lengths = times(count, 0).map(() => {
                    const share = tiredness * (seldom(0.004) ? oneOf(0.2, 0.5, 2, 3) : 0.98 + random() / 25);
                    return {
                        timeSec: pool.length * effort * share,
                        strokeCount: Math.round(pool.length * 0.45 * share),
                    };
                });
                return {
                    ...timedLap(lengths, { stroke, restSec }),
                    ...(!isTimed && { lengths: [] }),
                    ...marks,
                };
            });
        };
        const laps = [
            ...setOf([oneOf(8, 16)], 1.15, 'free'),
            ...setOf(
                oneOf(...SETS),
                seldom() ? 0.8 : oneOf(0.94, 1, 1.1),
                oneOf('free', 'free', 'free', 'back', 'mixed'),
            ),
            ...setOf(oneOf([4], times(6, 2)), 1.3, oneOf('breast', 'drill', 'kick')),
        ];
        const totals = seldom() && { laps: [{ ...laps[0], lengths: [] }], totalsOnly: true };
        const swim = swimOf(laps, {
            pool,
            source: 'fit',
            startAt: day((days += seldom() ? 20 : oneOf(1, 2, 3))),
            ...totals,
        });
        return { ...swim, id: `swim-${index}`, createdAt: 0, updatedAt: 0 };
    });
}

/** Engines may differ in a number's last digits. */
function digestOf(rows) {
    const text = rows
        .map((row) => JSON.stringify(row))
        .sort()
        .join()
        .replace(/\d+\.\d{6,}/g, (number) => Number(number).toFixed(5));
    return createHash('sha1').update(text).digest('hex').slice(0, 12);
}

// If this fails, raise ANALYSIS_VERSION, or phones will keep what the old rules stored.
// Then renew it with: npm run unit -- analysisVersion -u
test('what is worked out and stored changes only with ANALYSIS_VERSION', async () => {
    const { database, connection } = await openLog();
    await database.write((sql) => changeLog(sql, [], variedLog()));
    const digests = {};
    for (const table of ['workouts', ...CACHE_TABLES]) {
        const schema = await connection.getAllAsync('SELECT sql FROM sqlite_master WHERE tbl_name = ?', [
            table,
        ]);
        digests[table] = digestOf([...schema, ...(await connection.getAllAsync(`SELECT * FROM ${table}`))]);
    }
    expect({ ANALYSIS_VERSION, digests }).toMatchSnapshot();
});
