/** Swims of every kind, for property tests. */
import * as fc from 'fast-check';
import { statedDistance } from '../src/analysis/metrics/pools';
import { lapMetres } from '../src/analysis/metrics/totals';
import { STROKES } from '../src/models/swim';
import { day, POOL_25M, POOL_25YD, POOL_50M, swimOf, timedLap, typedLap } from './swims';

const anySet = fc.record({
    reps: fc.constantFrom(1, 1, 2, 4, 4, 8),
    lengthCount: fc.constantFrom(1, 2, 4, 4, 8, 20),
    stroke: fc.constantFrom('free', 'free', 'free', 'free', ...STROKES),
    secPerMetre: fc.integer({ min: 60, max: 160 }).map((hundredths) => hundredths / 100),
    drift: fc.constantFrom(0, 0, 0.1, -0.1, 0.3),
    strokeCount: fc.option(fc.integer({ min: 8, max: 25 })),
    restSec: fc.constantFrom(null, 0, 15, 20, 150),
    timing: fc.constantFrom('typed', 'timed', 'timed', 'miscounted'),
});

function lapsOf({ reps, lengthCount, stroke, secPerMetre, drift, strokeCount, restSec, timing }, pool) {
    return Array.from({ length: reps }, (_, rep) => {
        const lengths = Array.from({ length: lengthCount }, (_unused, index) => {
            const scale =
                (1 + (drift * (rep + index / lengthCount)) / reps) *
                (timing === 'miscounted' && rep === 0 && index === 1 ? 2 : 1);
            return {
                timeSec: pool.length * secPerMetre * scale,
                strokeCount: strokeCount && Math.round(strokeCount * scale),
            };
        });
        const lap = timedLap(lengths, { stroke, restSec });
        return timing === 'typed'
            ? typedLap(lengthCount, lap.timeSec, { stroke, restSec, strokeCount: lap.strokeCount })
            : lap;
    });
}

/** Some are days apart, some are months apart, and some share a start. */
export const anyStart = fc.oneof(fc.nat(12), fc.nat(380)).map(day);

export const anySwim = fc
    .record({
        sets: fc.array(anySet, { minLength: 1, maxLength: 4 }),
        pool: fc.constantFrom(
            POOL_25M,
            POOL_25M,
            POOL_25M,
            POOL_25YD,
            POOL_50M,
            { length: 33.33, unit: 'm' },
            { length: 100, unit: 'yd' },
        ),
        startAt: anyStart,
        totalsOnly: fc.boolean(),
    })
    .map(({ sets, pool, startAt, totalsOnly }) => {
        const laps = sets.flatMap((set) => lapsOf(set, pool));
        return swimOf(laps, { pool, startAt, source: 'fit', totalsOnly: totalsOnly && laps.length === 1 });
    });

const anyMarks = fc.record(
    {
        heartRate: fc.integer({ min: 90, max: 180 }),
        kit: fc.constantFrom(['fins'], ['paddles', 'pull-buoy']),
        excluded: fc.constant(true),
        inMainSet: fc.constant(true),
    },
    { requiredKeys: [] },
);

/** With what else a file or the swimmer can say: marks, stated distances, a longer total, a note and a zone. */
export const anyMarkedSwim = fc
    .record({
        swim: anySwim,
        marks: fc.array(anyMarks, { minLength: 1, maxLength: 3 }),
        isStated: fc.boolean(),
        spareSec: fc.constantFrom(0, 0.4, 95.5),
        utcOffsetMin: fc.constantFrom(0, 60, -480, 345),
        remarks: fc.record(
            {
                note: fc.constantFrom('Busy lane', '=1+1; "it’s" 50%\nnext'),
                effort: fc.integer({ min: 1, max: 10 }),
            },
            { requiredKeys: [] },
        ),
    })
    .map(({ swim, marks, isStated, spareSec, utcOffsetMin, remarks }) => ({
        ...swim,
        ...remarks,
        utcOffsetMin,
        durationSec: swim.durationSec + spareSec,
        laps: swim.laps.map((lap, index) => ({
            ...lap,
            ...marks[index % marks.length],
            ...(isStated &&
                lap.lengths.length === 0 &&
                statedDistance(lapMetres(lap, swim.pool) + 5, swim.pool)),
        })),
    }));

export const anyLog = (maxLength) => fc.array(anySwim, { minLength: 1, maxLength, size: 'max' });
