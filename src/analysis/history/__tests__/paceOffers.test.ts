import {
    analyzeLast,
    day,
    POOL_25YD,
    PROFILE,
    swimOf,
    timedLap,
    times,
    typedLap,
    typedSet,
    withIds,
} from '../../../../test/swims';
import { dayOfSwim } from '../../../utils/days';
import { analyzeAll } from '../../analyzeSwim';
import { bestPace, quickestAllowedSec, recentBestLaps } from '../bestLaps';
import { withManualPace } from '../manualPaces';
import { isStillOffered } from '../paceOffers';
import { offerWords, originNote, originWords } from '../paceWords';
import { strokePacesOf } from '../targetTimes';

const today = dayOfSwim({ startAt: day(0), utcOffsetMin: 0 });
const reader = { unit: 'm', today };
const warmUp = typedLap(16, 444, { restSec: 60 });
const hundreds = (timeSec, rest = {}) => typedSet(4, times(12, timeSec), rest);
const summariesOf = (...swims) => analyzeAll(withIds(swims), PROFILE).map(({ summary }) => summary);

describe('a provisional pace', () => {
    test('a miscounted warm-up sets it, not the slower cool-down, and the main set offers a better one', () => {
        const halves = times(2, { timeSec: 14, strokeCount: 5 });
        const miscounted = timedLap([...times(9, 28), ...halves, ...times(6, 28)], { restSec: 90 });
        const { reference, paceOffer } = analyzeLast([
            swimOf([miscounted, ...hundreds(97), typedLap(8, 250, { stroke: 'back' })]),
        ]);
        expect(reference).toMatchObject({ secPer100M: 112, provisional: true, from: { distance: 400 } });
        expect(offerWords(paceOffer, reader)).toBe(
            'Your 12 × 100 free on 5 Jan averaged 1:37, which suggests 1:40 per 100 m for a long swim.',
        );
    });

    test('stays so for later swims, until a firm long lap sets it', () => {
        const first = swimOf([warmUp, ...hundreds(97)], { startAt: day(-5) });
        expect(analyzeLast([first, swimOf([warmUp])])).toMatchObject({
            reference: { provisional: true },
            paceOffer: { workoutId: 'swim-0' },
        });
        expect(analyzeLast([first, swimOf([typedLap(8, 198)])])).toMatchObject({
            reference: { provisional: false },
            paceOffer: null,
        });
    });

    test.each([
        ['100s a little quicker than it', hundreds(107)],
        ['100s with fins', hundreds(90, { kit: ['fins'] })],
        ['estimated 100s', hundreds(90, { timeEstimated: true })],
        ['two quick 100s', typedSet(4, [95, 95])],
        ['sprint 50s on long rests', typedSet(2, times(8, 45), { restSec: 90 })],
    ])('is not shown by %s', (_name, laps) => {
        expect(analyzeLast([swimOf([warmUp, ...laps])])).toMatchObject({
            reference: { provisional: false },
            paceOffer: null,
        });
    });

    test('is never the swimmer’s own, though a set may outgrow that', () => {
        expect(analyzeLast([swimOf(hundreds(97))], withManualPace(PROFILE, 120, 'all'))).toMatchObject({
            reference: { secPer100M: 120, provisional: false },
            paceOffer: { secPer100M: 100 },
        });
    });
});

test('a 400 and a 200 offer the pace of the difference', () => {
    const easy = typedLap(4, 130, { restSec: 120 });
    const laps = [
        typedLap(12, 370, { restSec: 90 }),
        typedLap(16, 380, { restSec: 180 }),
        easy,
        typedLap(8, 180, { restSec: 60 }),
        easy,
    ];
    const { paceOffer } = analyzeLast([swimOf(laps, { pool: POOL_25YD })]);
    expect(offerWords(paceOffer, { unit: 'yd', today, workoutId: 'swim-0' })).toBe(
        'Your 400 in 6:20 and 200 in 3:00 give 1:40 per 100 yd.',
    );
});

test('an offer lapses once it is taken, a later pace is set, or the log has moved on', () => {
    const offer = { secPer100M: 100, day: today };
    const stands = (profile, latest = today) => isStillOffered(offer, today, latest, profile);
    expect([stands(PROFILE, today + 90), stands(withManualPace(PROFILE, 120, today - 9))]).toEqual([
        true,
        true,
    ]);
    expect([
        stands(withManualPace(PROFILE, 100, today)),
        stands(withManualPace(PROFILE, 95, today + 1)),
        stands(PROFILE, today + 91),
    ]).toEqual([false, false, false]);
});

test('the pace says why a record of the same day is quicker', () => {
    const laps = [timedLap([...times(8, 27), ...times(8, 24)]), timedLap(times(8, 25))];
    const { reference, records } = analyzeLast([swimOf(laps)]);
    expect(records).toContainEqual(expect.objectContaining({ distance: 200, timeSec: 192, within: 400 }));
    expect(originWords(reference.from, reader)).toBe('From your 200 free in 3:20 on 5 Jan.');
    expect(originNote(reference.from)).toMatch(/^Your best 200 that day, 3:12, was inside a 400\./);
});

describe('a manual pace', () => {
    const swims = withIds([
        swimOf([typedLap(4, 110)], { startAt: day(-200) }),
        ...[-20, -10, 0].map((days) => swimOf([typedLap(8, 220)], { startAt: day(days) })),
    ]);
    const pacesAfter = (...changes) =>
        analyzeAll(
            swims,
            changes.reduce((profile, change) => withManualPace(profile, ...change), PROFILE),
        ).map(({ analysis }) => analysis.reference?.secPer100M);

    test.each([
        ['from today leaves earlier paces, and fills in a missing one', [[90, today]], [90, 110, 110, 90]],
        [
            'for all swims replaces every dated one',
            [
                [90, today],
                [95, 'all'],
            ],
            [95, 95, 95, 95],
        ],
        [
            'from today leaves one that held for all',
            [
                [95, 'all'],
                [90, today],
            ],
            [95, 95, 95, 90],
        ],
        [
            'holds until the next',
            [
                [100, today - 10],
                [90, today],
            ],
            [100, 110, 100, 90],
        ],
        [
            'can be put right on the same day',
            [
                [60, today],
                [90, today],
            ],
            [90, 110, 110, 90],
        ],
        [
            'can give way to the automatic one from today',
            [
                [100, today - 10],
                [null, today],
            ],
            [100, 110, 100, 110],
        ],
        [
            'leaves no trace when taken back that day',
            [
                [90, today],
                [null, today],
            ],
            [undefined, 110, 110, 110],
        ],
    ])('%s', (_name, changes, paces) => {
        expect(pacesAfter(...changes)).toEqual(paces);
    });

    test('is for the stroke that the swimmer swims most, and is scaled by measured laps only', () => {
        const recent = summariesOf(
            swimOf([
                typedLap(16, 600, { stroke: 'breast' }),
                typedLap(4, 120),
                typedLap(4, 200, { timeEstimated: true }),
                typedLap(4, 100, { kit: ['fins'] }),
            ]),
        );
        expect(strokePacesOf({ secPer100M: 140, from: null }, recent)).toEqual({ breast: 140, free: 112 });
    });
});

test('no time may be asked for that beats the best lap of that distance or longer in 90 days', () => {
    const recent = summariesOf(
        swimOf([typedLap(8, 170)], { startAt: day(-91) }),
        swimOf([typedLap(2, 40), typedLap(4, 105), typedLap(16, 400), typedLap(8, 170, { kit: ['fins'] })]),
    );
    const bestLaps = recentBestLaps(recent, day(0));
    const allowed = (reps, distance) => quickestAllowedSec(bestLaps, { stroke: 'free', distance, reps }, 'm');
    expect([allowed(1, 50), allowed(1, 100), allowed(4, 200), allowed(1, 800)]).toEqual([40, 100, 201, null]);
    expect(bestPace(bestLaps, 'back', 50)).toBeNull();
});
