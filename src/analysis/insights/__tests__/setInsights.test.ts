import { brief, bySplits, rungs, sessionOf, set, withPace } from '../../../../test/briefings';
import { swimOf, timedLap, times, typedLap } from '../../../../test/swims';
import { blocksOf } from '../../session/readBlocks';
import { verdictOf } from '../blockVerdict';

describe('the main set', () => {
    test('held', () => {
        const { headline, paragraph } = brief(sessionOf(set(100, [100, 101, 99.5, 100, 101, 100.3])));
        expect(headline).toBe('6 × 100 free, all within 2 s');
        expect(paragraph).toBe(
            'The main set was 6 × 100 free, averaging 1:40.3. Your pacing was even: you held all six between 1:39.5 and 1:41.0.',
        );
    });

    test('faded, with its averages called averages', () => {
        expect(brief(sessionOf(set(100, [90, 92, 94, 96, 98, 100]))).paragraph).toContain(
            'but the 100s slowed: the first two averaged 1:31 and the last two 1:39.',
        );
    });

    test('the 300s of a ladder are compared with each other', () => {
        const rounds = [288, 283, 278].flatMap((sec) => rungs([100, 93], [200, 188], [300, sec]));
        const { paragraph, insights } = brief(sessionOf(rounds));
        expect(paragraph).toContain('The main set was 3 × (100, 200, 300) free, averaging 1:34 per 100.');
        expect(paragraph).toContain('You took the 300s down every time: 4:48, 4:43 and 4:38.');
        expect(insights[0].chart.bars.map(({ label }) => label)).toEqual(['Lap 4', 'Lap 7', 'Lap 10']);
    });

    test.each([
        ['easy ones', [73, 90, 73.5, 73, 90, 74, 74, 74, 91, 73]],
        ['steady ones', [81, 73, 82, 83, 74, 82, 81, 73.5, 84]],
    ])('fast repeats are compared with fast ones, and not with %s', (_, lapTimes) => {
        expect(brief(sessionOf(set(100, lapTimes))).paragraph).toContain(
            'You paced the fast 100s evenly, all between 1:13.0 and 1:14.0.',
        );
    });

    test('sprints matter more than the longer swims between them', () => {
        const round = (sec) => [...set(300, [275], { stroke: 'mixed' }), ...rungs([100, 85], [50, sec])];
        expect(brief(swimOf([34, 34.5, 34].flatMap(round))).headline).toBe('Three 50s, all within 1 s');
    });

    test('strokes by turns are told stroke by stroke', () => {
        const round = Object.entries({ fly: 19, back: 23, breast: 22, free: 18 }).flatMap(([stroke, sec]) =>
            set(25, [sec], { stroke }),
        );
        const { paragraph, kinds } = brief(swimOf(times(4, round).flat()));
        expect(paragraph).toContain('the 25s averaged 19 s fly, 23 s back, 22 s breast and 18 s free.');
        expect(kinds).not.toContain('set_held');
    });

    test('two repeats are compared, and get no verdict on pacing', () => {
        const { paragraph, kinds } = brief(sessionOf(set(400, [360, 380])));
        expect(paragraph).toContain(
            'The 400s took 6:00 and 6:20: a good first one, with the second 20 s slower.',
        );
        expect(kinds).toEqual(['pair', 'first_swim']);
    });

    test('mixed laps fade only by a steady slide, as a jump may be another stroke', () => {
        const mixed = (lapTimes) => brief(sessionOf(set(200, lapTimes, { stroke: 'mixed' }))).kinds;
        expect(mixed([170, 175, 180, 185])).toContain('pace_drop');
        expect(mixed([170, 171, 186, 185])).not.toContain('pace_drop');
    });

    test('a warm-up that slows is not spoken of, and its heading has no verdict', () => {
        const swim = swimOf([
            ...set(100, [100, 103, 106, 109]),
            ...set(400, [360, 362, 361, 363]),
            ...set(100, [125]),
        ]);
        expect(brief(swim).everything).not.toMatch(/100s|× 100/);
        expect(blocksOf(swim, []).map((block) => verdictOf(block)?.label)).toEqual([
            undefined,
            'Held',
            undefined,
        ]);
    });

    test('another set that descended is mentioned after the main one', () => {
        const laps = [
            ...set(300, [270, 271, 270, 272, 271]),
            ...set(150, [200], { stroke: 'kick' }),
            ...set(100, [113, 110, 107, 104, 101], { stroke: 'breast' }),
        ];
        expect(brief(sessionOf(laps)).paragraph).toMatch(/5 × 300 free.*down from 1:53 to 1:41/);
    });
});

describe('several distances', () => {
    test('held at one pace', () => {
        expect(brief(sessionOf(rungs([200, 166], [400, 333], [600, 494], [800, 663]))).headline).toBe(
            '2,000 m of freestyle at 1:22 to 1:23 per 100',
        );
    });

    test('a pyramid that came back level says so, rung by rung', () => {
        const { headline, paragraph } = brief(
            swimOf(rungs([50, 39], [100, 87], [150, 131], [200, 175], [150, 131], [100, 88], [50, 39])),
        );
        expect(headline).toBe('A pyramid, with the pace held to the end');
        expect(paragraph).toContain('the 150s in 2:11 and 2:11, the 100s in 1:27 and 1:28');
    });

    test('quicker at every step', () => {
        expect(brief(swimOf(rungs([400, 460], [300, 339], [200, 222], [100, 107]))).paragraph).toContain(
            'from 1:55 per 100 on the 400 to 1:47 on the 100',
        );
    });

    test('a pyramid’s way back is held against its way out', () => {
        const { paragraph, nextStep } = brief(
            swimOf(rungs([100, 90], [200, 184], [300, 282], [200, 192], [100, 94])),
        );
        expect(paragraph).toContain('The way back was slower than the way out: the 200s in 3:04 and 3:12');
        expect(nextStep).toMatch(/Begin easier/);
    });

    test('with no pattern, the longest and the quickest swims are told', () => {
        const { paragraph, nextStep } = brief(
            swimOf(rungs([275, 340], [150, 178], [350, 440], [100, 127], [325, 380], [200, 250], [425, 530])),
        );
        expect(paragraph).toContain('a 425 free in 8:50 (2:05 per 100) for distance, and a 325 free in 6:20');
        expect(nextStep).toMatch(/^Turn it into equal repeats/);
    });
});

describe('a long swim', () => {
    const alone = (lap) => brief(swimOf([lap], { source: 'fit' }));

    test.each([
        [
            'negative_split',
            [104, 104, 103, 101, 100, 100],
            'the first half took 5:11 and the second half 5:01',
        ],
        [
            'positive_split',
            [98, 100, 102, 105, 107, 108],
            'the first half took 5:00 and the second half 5:20',
        ],
        [
            'fast_start',
            [92, 101, 102, 101, 102],
            'opened with a 100 split of 1:32, then held steady between 1:41 and 1:42',
        ],
        ['split_range', [100, 101, 100, 101], 'every 100 split between 1:40 and 1:41'],
    ])('%s', (kind, splits, words) => {
        const { kinds, paragraph } = alone(bySplits(splits));
        expect(kinds[0]).toBe(kind);
        expect(paragraph).toContain(words);
    });

    test('its splits are quoted as swum, push-off and all, and are not called 100s', () => {
        const { everything } = alone(timedLap([25, ...times(15, 30)]));
        expect(everything).toContain('every 100 split between 1:55 and 2:00');
        expect(everything).not.toMatch(/100s/);
    });

    test('it is no negative split when the halves as swum say otherwise', () => {
        expect(alone(timedLap([24, ...times(7, 30), ...times(8, 29.4)])).kinds).not.toContain(
            'negative_split',
        );
    });

    test('the push-off alone makes no fast start', () => {
        expect(alone(timedLap([23, ...times(15, 30)])).kinds).not.toContain('fast_start');
    });

    test('a slow first 100 is no fast start, and the next step doesn’t say to start easier', () => {
        const { kinds, everything } = alone(bySplits([88.3, 83.9, 83.6, 97.3]));
        expect(kinds).not.toContain('fast_start');
        expect(everything).not.toMatch(/fast start|Begin easier/);
    });

    test('one stop at a wall is no fade', () => {
        expect(alone(bySplits([100, 100, 100, 100, 100, 125, 100, 100, 100, 100])).kinds).not.toContain(
            'positive_split',
        );
    });

    test('with a false turn, it is paced by its other lengths', () => {
        const halves = times(2, { timeSec: 15, strokeCount: 5 });
        const { paragraph } = alone(timedLap([...times(12, 30), ...halves, ...times(12, 32)]));
        expect(paragraph).toContain(
            'the 24 good lengths of freestyle averaged 2:00 per 100 in the first third and 2:08',
        );
    });
});

describe('how it was swum', () => {
    const counted = (counts, lengthSec = () => 25) =>
        sessionOf(counts.map((strokeCount, index) => timedLap(times(4, lengthSec(index)), { strokeCount })));

    test('more strokes for no more speed call for a drill', () => {
        const { paragraph, nextStep, focusSet } = brief(counted([10, 10, 11, 11, 12, 12]));
        expect(paragraph).toContain('from an average of 10 strokes a length to 12');
        expect(nextStep).toContain('catch-up drill');
        expect(focusSet.goal).toBe('technique');
    });

    test('more strokes for more speed don’t', () => {
        expect(brief(counted([10, 10, 11, 11, 12, 12], (index) => 26 - index / 2)).everything).not.toMatch(
            /stroke|drill/,
        );
    });

    test('long rests are judged by the typical one, and not by one break or a beginner’s 50s', () => {
        const resting = (distance, rests) =>
            brief(swimOf(rests.flatMap((restSec) => set(distance, [distance * 1.5], { restSec }))));
        expect(resting(150, [200, 300, 180, 220, 100]).paragraph).toContain('Your typical rest was 3:30');
        expect(resting(150, [30, 1080, 30, 30, 30]).kinds).not.toContain('long_rests');
        expect(resting(50, times(8, 150)).kinds).not.toContain('long_rests');
    });

    test('drill is a technique day', () => {
        expect(brief(sessionOf(set(50, times(10, 70), { stroke: 'drill' }))).paragraph).toContain(
            'You gave 500 m to drill',
        );
    });

    test('a hard zone is told, in the reference pace’s own stroke only', () => {
        const hundreds = (stroke) => brief(sessionOf(set(100, times(6, 101), { stroke })), withPace(100));
        expect(hundreds('free').paragraph).toContain('The 100s were in Z3');
        expect(hundreds('back').kinds).not.toContain('zone_heavy');
    });

    test('a 400 and a 200 are a test', () => {
        const laps = [typedLap(16, 312), typedLap(8, 240, { stroke: 'back' }), typedLap(8, 152)];
        const { headline, nextStep } = brief(sessionOf(laps));
        expect(headline).toBe('A 400 and 200 test: threshold pace 1:20 per 100');
        expect(nextStep).toContain('8 × 100 free on 15 s rest, holding 1:20, which is Z3 by that pace');
    });
});
