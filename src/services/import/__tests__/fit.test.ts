import FitParser from 'fit-file-parser';
import { fitMessagesOf } from '../../../../dev/samples/swimFiles';
import { writeFit } from '../../../../dev/samples/writeFit';
import { read, readOne } from '../../../../test/files';
import {
    day,
    POOL_25M,
    POOL_25YD,
    POOL_50M,
    swimOf,
    timedLap,
    times,
    typedLap,
} from '../../../../test/swims';

const LAPS = [
    timedLap([24.5, 26.25, 27, 26.5], { restSec: 21.5 }),
    timedLap([30, 31.75], { stroke: 'back', restSec: null }),
];
const SWIM = swimOf(LAPS);
const MESSAGES = fitMessagesOf(SWIM);
const SESSION = MESSAGES.find(({ kind }) => kind === 'session');

/** The messages with those of one kind changed. A change of null leaves the message out. */
function altered(kind, changeOf, messages = MESSAGES) {
    let index = 0;
    return messages.flatMap((message) => {
        const change = message.kind === kind ? changeOf(message.fields, index++) : {};
        return change === null ? [] : { ...message, fields: { ...message.fields, ...change } };
    });
}

const withoutIdle = (messages = MESSAGES) =>
    altered('length', ({ active }) => (active ? {} : null), messages);
const withoutRestLaps = (messages = MESSAGES) =>
    altered('lap', ({ distanceCm }) => (distanceCm ? {} : null), messages);
const withoutLengths = altered('length', () => null);
const asOneLap = (messages) =>
    altered('lap', (_, index) => (index === 0 ? { activeLengths: undefined } : null), messages);
const swimIn = (messages, options = {}) => readOne(writeFit(messages), options);

test('reads a watch’s swim as it was swum', async () => {
    expect(await swimIn(altered('fileId', () => ({ manufacturer: 1 })))).toMatchObject({
        ...SWIM,
        source: 'fit',
        device: 'Garmin',
        externalId: expect.any(String),
        fileLapCount: 2,
        poolAssumed: false,
    });
});

test('an independent parser agrees on what these test files hold', async () => {
    const { sessions, lengths } = await new FitParser({ mode: 'list', force: false }).parseAsync(
        Buffer.from(writeFit(MESSAGES)),
    );
    expect(sessions[0]).toMatchObject({ sport: 'swimming', pool_length: 25, total_distance: 150 });
    expect(lengths[5]).toMatchObject({ total_timer_time: 30, total_strokes: 10, swim_stroke: 'backstroke' });
});

test.each([{ bigEndian: true }, { developerFields: true }, { compressedTimestamps: true }])(
    'reads the same with %j',
    async (layout) => {
        expect(await readOne(writeFit(MESSAGES, layout))).toEqual(await swimIn(MESSAGES));
    },
);

test.each([
    [
        'the summaries come first',
        [...MESSAGES].sort((a, b) => Number(a.kind === 'length') - Number(b.kind === 'length')),
    ],
    ['rest is in rest laps only', withoutIdle()],
    ['rest is in idle lengths only', withoutRestLaps()],
    [
        'idle lengths have no time',
        altered('length', ({ active }) => (active ? {} : { elapsedMs: 0, timerMs: 0 })),
    ],
    [
        'every length has the same start',
        withoutIdle(altered('length', () => ({ startTime: SESSION.fields.startTime }))),
    ],
    ['lap starts are shifted', altered('lap', ({ startTime }) => ({ startTime: startTime + 90 }))],
    ['laps have only distances', altered('lap', () => ({ activeLengths: undefined }))],
    [
        'a repair tool left the laps’ counts stale',
        altered('lap', (_, index) => (index ? {} : { activeLengths: 5, distanceCm: 12_500 })),
    ],
    ['there is no sub-sport', altered('session', () => ({ subSport: undefined }))],
    [
        'strokes are running totals',
        altered('length', (_, index) => ({ strokes: 10 * (index + 1) }), withoutIdle()),
    ],
    ['there is no summary', altered('session', () => null)],
    ['a length is under a second', [...MESSAGES, { kind: 'length', fields: { active: 1, timerMs: 400 } }]],
])('gives the same laps when %s', async (_quirk, messages) => {
    expect((await swimIn(messages)).laps).toEqual(LAPS);
});

describe('pauses', () => {
    const pausing = (restSec) =>
        fitMessagesOf(swimOf([timedLap([25, 25], { restSec }), timedLap([25], { restSec: null })]));
    const shapeOf = ({ laps }) =>
        laps.map((lap) => [...lap.lengths.map(({ timeSec }) => timeSec), `rest ${lap.restSec}`]);

    test.each([
        ['an idle length', asOneLap],
        ['a gap', (messages) => asOneLap(withoutIdle(messages))],
    ])('%s of 8 s cuts a lap, and a shorter one is the turn', async (_name, record) => {
        const cut = await swimIn(record(pausing(8)));
        expect([shapeOf(cut), cut.fileLapCount]).toEqual([
            [
                [25, 25, 'rest 8'],
                [25, 'rest null'],
            ],
            1,
        ]);
        expect(shapeOf(await swimIn(record(pausing(7))))).toEqual([[25, 32, 25, 'rest null']]);
    });

    test('automatic laps stay laps, with a rest of 0', async () => {
        expect(shapeOf(await swimIn(pausing(0)))).toEqual([
            [25, 25, 'rest 0'],
            [25, 'rest null'],
        ]);
    });

    test('turns that the watch left out of its lengths are put back', async () => {
        const messages = altered(
            'length',
            () => ({ timerMs: 24_000 }),
            fitMessagesOf(swimOf([timedLap(times(4, 25), { restSec: null })])),
        );
        expect(shapeOf(await swimIn(messages))).toEqual([[25, 25, 25, 24, 'rest null']]);
    });

    test('a first length that is stamped late does not lengthen the rest before it', async () => {
        const messages = fitMessagesOf(swimOf([timedLap([30, 30]), timedLap([30, 30], { restSec: null })]));
        const late = altered(
            'length',
            ({ startTime }, index) => (index === 2 ? { startTime: startTime + 15 } : {}),
            withoutIdle(messages),
        );
        expect(shapeOf(await swimIn(late))[0]).toEqual([30, 30, 'rest 20']);
    });
});

test('a drill lap has no timed lengths and no strokes', async () => {
    const { laps } = await swimIn(
        fitMessagesOf(swimOf([timedLap([40, 40], { stroke: 'drill', strokeCount: 2, restSec: null })])),
    );
    expect(laps).toEqual([typedLap(2, 80, { stroke: 'drill' })]);
});

test('a stroke that was not recorded is mixed, never free', async () => {
    expect((await swimIn(altered('length', () => ({ stroke: undefined })))).laps[0].stroke).toBe('mixed');
});

describe('the pool', () => {
    const yards = fitMessagesOf({ ...SWIM, pool: POOL_25YD });

    test('is 25 yd when stored as 22.86 m, with or without its unit', async () => {
        for (const messages of [yards, altered('session', () => ({ poolUnit: undefined }), yards)]) {
            expect((await swimIn(messages)).pool).toEqual(POOL_25YD);
        }
    });

    test('comes from the distance when the file has none', async () => {
        const swim = await swimIn(
            altered('session', () => ({ poolCm: undefined })),
            { pool: POOL_50M },
        );
        expect(swim).toMatchObject({ pool: POOL_25M, poolAssumed: true });
    });
});

test('laps with no lengths keep their rests, and a bare summary is totals only', async () => {
    expect(await swimIn(withoutLengths)).toMatchObject({
        totalsOnly: false,
        laps: [{ lengthCount: 4, restSec: 21.5 }, { lengthCount: 2 }],
    });
    expect(await swimIn(altered('lap', () => null, withoutLengths))).toMatchObject({
        totalsOnly: true,
        laps: [{ lengthCount: 6, stroke: 'mixed' }],
    });
});

test.each([Date.UTC(1990, 0, 1), day(900)])('a clock that reads %d gives no date', async (startAt) => {
    expect((await swimIn(fitMessagesOf({ ...SWIM, startAt }))).startAt).toBeNull();
});

test('finds every swim among chained files and other sessions', async () => {
    const run = altered('session', ({ startTime }) => ({ sport: 1, startTime: startTime + 1000 }), [SESSION]);
    const later = fitMessagesOf(swimOf([LAPS[1]], { startAt: day(0) + 3_600_000 }));
    for (const bytes of [
        writeFit([...MESSAGES, ...run, ...later]),
        Buffer.concat([run, later, MESSAGES].map((messages) => writeFit(messages))),
    ]) {
        const { swims } = await read(bytes);
        expect(swims.map(({ laps }) => laps)).toEqual([LAPS, [LAPS[1]]]);
        expect(swims[0].externalId).not.toBe(swims[1].externalId);
    }
});

test.each([
    ['a run', altered('session', () => ({ sport: 1 }), withoutLengths), /^Not a pool swim file$/],
    ['open water', altered('session', () => ({ subSport: 18 }), withoutLengths), /^Not a pool swim file$/],
    [
        'a swim with positions and no lengths',
        altered('record', () => ({ latitude: 5 }), withoutLengths),
        /^Not a pool swim file$/,
    ],
    [
        'a pool of 8 m',
        altered('session', () => ({ poolCm: 800 })),
        /pool of 8 m\. Pool length must be between/,
    ],
    ['a file with no activity', MESSAGES.slice(0, 1), /^Not a pool swim file$/],
    [
        'a swim with no distance',
        altered('session', () => ({ distanceCm: 0 }), [SESSION]),
        /no distance was recorded/,
    ],
    [
        'a swim of 5,001 lengths',
        [...times(5001, { kind: 'length', fields: { timerMs: 20_000 } }), SESSION],
        /at most 5,000 lengths/,
    ],
])('refuses %s', async (_name, messages, reason) => {
    await expect(swimIn(messages)).rejects.toThrow(reason);
});

test('refuses a file that is cut off or damaged', async () => {
    const bytes = writeFit(MESSAGES);
    await expect(read(bytes.slice(0, -40))).rejects.toThrow('cut off');
    await expect(read(bytes.map((byte, index) => (index === 300 ? byte ^ 1 : byte)))).rejects.toThrow(
        'damaged',
    );
});

test('keeps the swim when a later part of a chained file is cut off, and says so', async () => {
    const bytes = writeFit(MESSAGES);
    expect(await read(Buffer.concat([bytes, bytes.slice(0, 90)]))).toMatchObject({
        swims: [{ laps: LAPS }],
        isCutShort: true,
    });
});

test.each([
    [13 * 3600, 780],
    [-3.5 * 3600, -210],
    [3601, 0],
    [15 * 3600, 0],
])('a local clock %d s ahead gives an offset of %d minutes', async (aheadSec, utcOffsetMin) => {
    const activity = { kind: 'activity', fields: { timestamp: 1e9, localTimestamp: 1e9 + aheadSec } };
    const others = MESSAGES.filter(({ kind }) => kind !== 'activity');
    expect(await swimIn([...others, activity])).toMatchObject({ startAt: SWIM.startAt, utcOffsetMin });
});

test.each([MESSAGES, withoutLengths].map((messages) => [messages]))(
    'each lap keeps a believable heart rate (%#)',
    async (messages) => {
        const { laps } = await swimIn(
            altered('lap', (_, index) => ({ heartRate: [141, 100, 0][index] }), messages),
        );
        expect(laps.map(({ heartRate }) => heartRate)).toEqual([141, undefined]);
    },
);

describe('a watch left for a day', () => {
    const A_DAY_AND_MORE = { timerMs: 30 * 3_600_000, elapsedMs: 30 * 3_600_000 };

    test('in a rest loses that rest and the time in all', async () => {
        const paused = altered('length', ({ active }) => (active ? {} : A_DAY_AND_MORE));
        expect(await swimIn(altered('session', () => A_DAY_AND_MORE, paused))).toMatchObject({
            durationSec: 166,
            laps: [{ restSec: null }, { restSec: null }],
        });
    });

    test('in a length gives that lap an estimated time', async () => {
        const { laps } = await swimIn(altered('length', (_, index) => (index === 6 ? A_DAY_AND_MORE : {})));
        expect(laps).toMatchObject([LAPS[0], { lengthCount: 2, timeSec: 56.75, timeEstimated: true }]);
    });
});
