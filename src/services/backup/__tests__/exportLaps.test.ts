import * as fc from 'fast-check';
import Papa from 'papaparse';
import { anyMarkedSwim } from '../../../../test/arbitraries';
import { read } from '../../../../test/files';
import { NOW, openLog } from '../../../../test/sqlite';
import { day, POOL_25YD, swimOf, typedLap } from '../../../../test/swims';
import { identityOf } from '../../../analysis/duplicates/identity';
import { lapDistance } from '../../../analysis/metrics/totals';
import { findDuplicates } from '../../database/duplicates';
import { addSwims } from '../../database/logChanges';
import { writeLaps } from '../exportLaps';

async function exported(swims) {
    const { database } = await openLog();
    await database.write((sql) => addSwims(sql, swims, NOW));
    return { database, bytes: await database.read(writeLaps) };
}

const near = (figure) => (typeof figure === 'number' ? expect.closeTo(figure, 1) : figure);

/** All that a row for each lap can hold. */
function asInASheet(swim, figure = (value) => value) {
    const {
        startAt,
        utcOffsetMin,
        hasClockTime,
        pool,
        durationSec,
        totalsOnly,
        strokeCounting,
        note,
        effort,
    } = swim;
    const laps = swim.laps.map((lap) => ({
        words: [lap.stroke, lap.lengthCount, lap.kit, lap.timeEstimated, lap.excluded, lap.inMainSet],
        figures: [
            lap.timeSec,
            lap.strokeCount,
            lap.restSec,
            lap.heartRate,
            lap.sendOffSec,
            lapDistance(lap, pool),
        ].map(figure),
    }));
    return {
        startAt,
        utcOffsetMin,
        hasClockTime,
        pool,
        totalsOnly,
        strokeCounting,
        note,
        effort,
        laps,
        durationSec: figure(durationSec),
    };
}

async function expectRoundTrip(swims) {
    const { database, bytes } = await exported(swims);
    const reading = await read(bytes, { pool: POOL_25YD });
    expect([reading.swims.length, reading.skippedRows]).toEqual([swims.length, []]);
    expect(reading.swims.map((swim) => asInASheet(swim))).toEqual(
        expect.arrayContaining(swims.map((swim) => asInASheet(swim, near))),
    );
    expect(await database.read((sql) => findDuplicates(sql, reading.swims.map(identityOf)))).not.toContain(
        null,
    );
}

test('any log imports again to the same laps, each swim a duplicate of its original', () =>
    fc.assert(fc.asyncProperty(fc.array(anyMarkedSwim, { minLength: 1, maxLength: 5 }), expectRoundTrip), {
        seed: 13,
        numRuns: 60,
    }));

test('so do swims with no clock time, untimed sets, and laps that happen to sum those above', async () => {
    const dateOnly = { startAt: Date.UTC(2026, 2, 3, 23), utcOffsetMin: 60, hasClockTime: false };
    await expectRoundTrip([
        swimOf([typedLap(4, 100), typedLap(4, 100), typedLap(8, 200)], dateOnly),
        swimOf([typedLap(60, 2400)], { ...dateOnly, totalsOnly: true, strokeCounting: 'both-arms' }),
        swimOf([
            typedLap(4, 100.125, { timeEstimated: true, sendOffSec: 120, restSec: 19.875, strokeCount: 12 }),
        ]),
    ]);
});

test('a note that a spreadsheet would run stays text there, and comes back as it was', async () => {
    const notes = [
        '=1+1',
        '+44 20',
        '-5 s',
        '@coach',
        '=SUM(A1)\nsecond line',
        "'=quoted",
        "'tis cold",
        'müde, "sehr"',
    ];
    const swims = notes.map((note, index) =>
        swimOf([typedLap(4, 100)], { note, startAt: day(index), utcOffsetMin: -300 }),
    );
    const { bytes } = await exported(swims);
    const { data } = Papa.parse(Buffer.from(bytes).toString(), { header: true, skipEmptyLines: true });

    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(data[0]).toMatchObject({ date: '2026-01-05 02:00:00', note: "'=1+1", utc_offset_min: '-300' });
    expect(data.filter(({ note }) => /^[=+\-@]/.test(note))).toEqual([]);
    await expectRoundTrip(swims);
});
