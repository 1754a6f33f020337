import {
    day,
    analyzeLast,
    POOL_25YD,
    POOL_50M,
    PROFILE,
    swimOf,
    timedLap,
    times,
    typedLap,
    typedSet,
} from '../../../../test/swims';

const hundreds = (repeatTimes, rest = {}) => swimOf(typedSet(4, repeatTimes, rest));
const ago = (days, swim, rest = {}) => ({ ...swim, startAt: day(-days), ...rest });
const long = (...lengths) => swimOf([timedLap(lengths.flat())]);
const counting = (counts, repeatTimes) =>
    swimOf(counts.map((count, index) => typedLap(4, repeatTimes[index], { strokeCount: count * 4 })));
const mix = (...strokes) => swimOf(strokes.map((stroke) => typedLap(8, 240, { stroke })));
const even = hundreds(times(4, 100));
const reference = ago(5, swimOf([typedLap(8, 200)]));
const weekly = [28, 21, 14, 7].map((days) => ago(days, even));

/** For each kind: swims whose last one fires it, what it then says, and logs whose last swim must not. */
const CASES = {
    pr: [
        [ago(2, even), hundreds([97])],
        'New 100 free record, 1:37.0',
        { 'a first time at the distance': [hundreds([97])] },
    ],
    set_held: [
        [hundreds([100, 101, 99, 100])],
        '4 × 100 free held at 1:40 per 100',
        {
            'three repeats': [hundreds(times(3, 100))],
            'an uneven set': [hundreds([100, 106, 95, 100])],
            'averaged lengths': [swimOf([typedLap(40, 1000)])],
        },
    ],
    set_descended: [
        [hundreds([104, 102, 99])],
        '3 × 100 free descended from 1:44 to 1:39',
        {
            'one slower repeat': [hundreds([104, 100, 101, 97])],
            'under 3% in all': [hundreds([101, 100, 99])],
        },
    ],
    pace_drop: [
        [hundreds([100, 100, 101, 103, 105, 105])],
        '6 × 100 free faded by 5%',
        {
            'a fade under 3%': [hundreds([100, 101, 102])],
            'a change of stroke': [long(times(8, 25), times(8, { timeSec: 32, stroke: 'breast' }))],
            'the push-off': [long(20, times(15, 25))],
            'a doubted length': [long(times(18, 25), { timeSec: 50, strokeCount: 20 }, 25)],
        },
    ],
    fast_start: [
        [long(times(4, 23), times(16, 25))],
        '500 free opened 8 s per 100 too fast',
        {
            'a remainder that kept slowing': [
                long(...[22, 24, 25, 26, 28].map((timeSec) => times(4, timeSec))),
            ],
        },
    ],
    negative_split: [
        [long(times(4, 26), times(4, 25))],
        'The 200 free came home 4 s per 100 faster',
        { 'a swim under 200': [long(times(3, 26), times(3, 24))], 'an even swim': [long(times(8, 25))] },
    ],
    stroke_drift: [
        [counting([18, 19, 20], times(3, 100))],
        'Strokes per length rose from 18 to 20 in the 3 × 100 free',
        {
            'more strokes for more speed': [counting([18, 19, 20], [104, 100, 96])],
            'under 8% more': [counting([18, 18, 19], times(3, 100))],
        },
    ],
    swolf_best: [
        [ago(2, counting([18, 18], [100, 100])), counting([16, 16], [100, 100])],
        'Your best freestyle SWOLF so far, 41',
        {
            'another way of counting': [
                ago(2, counting([18, 18], [100, 100]), { strokeCounting: 'both-arms' }),
                counting([9, 9], [100, 100]),
            ],
            'another pool': [
                ago(2, counting([36, 36], [200, 200]), { pool: POOL_50M }),
                counting([18, 18], [100, 100]),
            ],
        },
    ],
    same_set: [
        [ago(7, hundreds(times(4, 102))), even],
        '4 × 100 free was 2 s per 100 faster than last time',
        {
            'the same set in yards': [ago(7, even, { pool: POOL_25YD }), even],
            'more repeats': [ago(7, hundreds(times(6, 100))), even],
        },
    ],
    zone_heavy: [
        [reference, hundreds(times(4, 96))],
        '100% of the swim was in Z4 and Z5',
        {
            'the swim that set the reference': [swimOf([typedLap(16, 400)])],
            'breaststroke against a freestyle reference': [
                reference,
                hundreds(times(4, 130), { stroke: 'breast' }),
            ],
        },
    ],
    reference_improved: [
        [reference, swimOf([typedLap(8, 194)])],
        'Your reference pace improved to 1:37 /100 m',
        { 'a first reference': [swimOf([typedLap(8, 194)])] },
    ],
    longest_swim: [
        [ago(2, even), hundreds(times(5, 100))],
        'Your longest swim so far, 500 m',
        {
            'more yards that are fewer metres': [
                ago(2, swimOf([typedLap(40, 1000)])),
                swimOf([typedLap(42, 1000)], { pool: POOL_25YD }),
            ],
        },
    ],
    volume_jump: [
        [...weekly, hundreds(times(8, 100))],
        '800 m in seven days, 100% above your usual week',
        { 'a usual week': [...weekly, even], 'too little history': [ago(7, even), hundreds(times(8, 100))] },
    ],
    comeback: [
        [ago(21, even), even],
        'Back in the water after 21 days',
        { 'a week away': [ago(7, even), even] },
    ],
    long_rests: [
        [hundreds(times(5, 100), { restSec: 125 })],
        'Rests took 50% of the session',
        {
            'rests after sprints': [reference, swimOf(typedSet(2, times(8, 40), { restSec: 90 }))],
            'unknown rests': [hundreds(times(5, 100), { restSec: null })],
        },
    ],
    technique_day: [
        [mix('free', 'drill')],
        'A technique day, with 200 m of drill',
        { 'a little drill': [mix(...times(5, 'free'), 'drill')] },
    ],
    stroke_mix: [
        [mix('free', 'back', 'breast')],
        '400 m of back and breast in one session',
        { 'unrecorded strokes': [mix('free', 'mixed', 'back')] },
    ],
    first_swim: [
        [even],
        'The first swim in your log, 400 m',
        { 'a swim years after the last': [ago(900, even), even] },
    ],
};

const insightOf = (kind, swims, profile = PROFILE) =>
    analyzeLast(swims, profile).insights.find((insight) => insight.kind === kind);

describe.each(Object.entries(CASES))('%s', (kind, [firing, text, silent]) => {
    test('fires, with the figures that it stands on', () => {
        const insight = insightOf(kind, firing);
        expect(insight.text).toBe(text);
        expect(insight.figures.length).toBeGreaterThan(0);
    });

    test.each(Object.entries(silent))('stays quiet for %s', (_name, swims) => {
        expect(insightOf(kind, swims)).toBeUndefined();
    });
});

test('a manual reference pace never improves by itself', () => {
    expect(
        insightOf('reference_improved', CASES.reference_improved[0], {
            ...PROFILE,
            manualPaceSecPer100M: 100,
        }),
    ).toBeUndefined();
});

test('what was said last time ranks lower', () => {
    const today = hundreds(times(6, 120), { restSec: 150 });
    const leadAfter = (previous) => analyzeLast([ago(3, previous), today]).insights[0].kind;
    expect(leadAfter(mix('back', 'breast', 'back', 'breast'))).toBe('set_held');
    expect(leadAfter(mix('back', 'back', 'back', 'back'))).toBe('long_rests');
});
