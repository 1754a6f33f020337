import { boardOf, mainOf, mainText, swimFrom, withMarks } from '../../../../test/boards';
import { typedLap } from '../../../../test/swims';
import { alikeRepeats, heartRateOf, roundsOf, testOf, workPaceOf } from '../blocks';

const again = (count, text) => Array(count).fill(text).join(' ');
const session = (main) => `500@112 ${main} 150@125`;

describe('shapes', () => {
    test.each([
        ['8 × 200 free', '8x200@95'],
        ['6 × 400 free and IM', again(3, '400@98 400im@108')],
        ['16 × 25 in IM order', again(4, '25fly@85 25back@95 25breast@100 25@82')],
        ['3 × (100, 200, 300) free', again(3, '100@92 200@95 300@96')],
        ['4 × (4 × 50, 4 × 25, 150 easy) free', again(4, '4x50@90 4x25@82 150@112')],
        ['4 × (100 free, 100 breast, 300 free)', again(4, '100@92 100breast@110 300@96')],
        ['3 × (4 × 100) free, back and breast', '4x100@90 4x100back@104 4x100breast@110'],
        ['3 × (4 × 100) free', again(3, '100@100 100@97 100@94 100@90')],
        ['3 × (4 × 100) free', again(3, '3x100@90r15 100@90r70')],
        ['4 × (2 × 50 drill, 50 free)', again(4, '2x50drill@115 50@92')],
        ['25 to 200 ladder', '25@85 50@90 75@92 100@93 125@94 150@95 175@95 200@96'],
        ['100 to 400 pyramid', '100@92 200@95 300@96 400@97 300@96 200@95 100@92'],
        ['100 to 300 pyramid', '100@92 200@95 300@96 300@96 200@95 100@92'],
        ['50, 100, 200, 400 pyramid', '50@90 100@92 200@95 400@97 200@95 100@92 50@90'],
        ['6 × 150, 6 × 100, 6 × 50 free', '6x150@95 6x100@95 6x50@95'],
        ['8 × 50, 4 × 100, 2 × 200 free, 100 easy between', '8x50@90 100@125 4x100@94 100@125 2x200@97'],
        ['5 × 100 breast, 50 easy between', again(5, '100breast@105 50@125')],
        ['4 × 300 free, 2 × 75 back between', `${again(3, '300@95 2x75back@105')} 300@95`],
        ['10 × 100 free, seven fast', '100@80 100@112 2x100@80 100@113 3x100@81 100@114 100@79'],
        [
            '500 to 100 ladder, 100 easy between',
            '500@96 100@122 400@95 100@123 300@95 100@122 200@94 100@121 100@92',
        ],
        ['400, 200, 300 free, 4 × 25 back between', '400@95 4x25back@98 200@93 4x25back@98 300@94'],
        ['4 × (4 × 50) mixed and free', again(4, '3x50mixed@98 50@90')],
        ['2 × (6 × 75, 8 × 25) free, 200 easy between', '6x75@90 8x25@80 200@120 6x75@91 8x25@81'],
        ['3 × 200 free, 100 mixed between', '200@95 100back@106 200@95 100breast@108 200@94'],
        ['1,500 free', '1500@100'],
        ['400 and 200 test', '400@88 300@125 200@85'],
    ])('%s', (text, laps) => {
        expect(boardOf(session(laps))).toEqual(['warm-up: 500 free', `main: ${text}`, 'cool-down: 150 free']);
    });

    test('a swim with no structure has one line and no main set', () => {
        expect(boardOf('150@130 75breast@160 200@135 50@128 125back@150 225@138 75@133')).toEqual([
            'other: 900 mixed, in 7 laps',
        ]);
    });

    test('a totals-only swim has no lines', () => {
        expect(boardOf(swimFrom('1500@160', { totalsOnly: true }))).toEqual([]);
    });

    test('laps with no rest between them are one swim', () => {
        expect(boardOf('4x100@100r0')).toEqual(['main: 400 free']);
    });
});

describe('repeats that look alike', () => {
    test('pace parts a warm-up and a cool-down from the set', () => {
        expect(boardOf('4x100@104 6x100@90 3x100@112')).toEqual([
            'warm-up: 4 × 100 free',
            'main: 6 × 100 free',
            'cool-down: 3 × 100 free',
        ]);
    });

    test('so does a long rest, where the pace alone would not', () => {
        expect(boardOf('300@110r40 5x100@90r15 100@90r120 3x100@98r15').slice(1)).toEqual([
            'main: 6 × 100 free',
            'cool-down: 3 × 100 free',
        ]);
    });

    test.each([
        ['a steady fade', '100@90 100@91 100@93 100@96 100@99 100@102 100@105 100@108'],
        ['a sudden fade', '4x100@90 4x100@104'],
        ['a descent', '100@112 100@109 100@106 100@102 100@99 100@96 100@93 100@90'],
    ])('%s stays one set', (_, laps) => {
        expect(boardOf(laps)).toEqual(['main: 8 × 100 free']);
    });

    test('where rests are kept strictly, a somewhat longer one ends the set', () => {
        expect(boardOf('200@125r60 4x100@110r30 100@110r55 100@119r55').slice(1)).toEqual([
            'main: 5 × 100 free',
            'cool-down: 100 free',
        ]);
    });

    test('easy repeats before and after fast ones are no part of their work', () => {
        const [main] = mainOf(`2x50@125 ${again(4, '50@90 50@125')} 3x50@118`);
        expect(alikeRepeats([main]).map((like) => like.map(({ timeSec }) => timeSec))).toEqual([
            [45, 45, 45, 45],
        ]);
    });

    test('a cool-down is no last step of a ladder', () => {
        expect(mainText('300@112 8x200@102 4x150@102 2x100back@135')).not.toContain('back');
    });

    test('a beginner’s slower stroke is no easy swim', () => {
        expect(mainText('50@180 50breast@280 2x50@178 2x50breast@270 50@182 50breast@290 50@175')).toBe(
            '9 × 50 free and breast',
        );
    });

    test('the last 100 of a warm-up starts the ladder that follows', () => {
        expect(boardOf('6x100@92 100@84 200@83 300@84 100@82 200@83 300@84')).toEqual([
            'warm-up: 6 × 100 free',
            'main: 2 × (100, 200, 300) free',
        ]);
    });

    test('kit and typed rests are the swimmer’s own word', () => {
        expect(
            boardOf(withMarks(swimFrom('300@110 10x100@90'), 7, 10, { kit: ['paddles', 'pull-buoy'] })).slice(
                1,
            ),
        ).toEqual(['main: 6 × 100 free', 'other: 4 × 100 pull with paddles']);
        expect(mainText(swimFrom('6x100@90r10 4x100@90r30', { source: 'manual' }))).toBe(
            '6 × 100 free + 4 × 100 free',
        );
    });
});

describe('a 400 and 200 test', () => {
    test('gives its two swims in either order', () => {
        const { long, short } = testOf(mainOf('400@115r60 200@84r300 400@88r60 200@120'));
        expect([long.timeSec, short.timeSec]).toEqual([352, 168]);
    });

    test.each(['375@94', '425@83'])('survives a 400 recorded as %s, but gives no times', (long) => {
        const laps = `400@115r60 ${long}r300 200@84r60 200@120`;
        expect(mainText(laps)).toBe('400 and 200 test');
        expect(testOf(mainOf(laps))).toBeNull();
    });

    test.each([
        ['with no recovery between', '500@112r60 400@88r20 200@85r60 150@125'],
        ['with a slower 200', session('400@88 300@125 200@90')],
        ['as part of a ladder', session('400@88 300@87 200@85 100@84')],
        ['no quicker than the rest', '400@100r180 200@97r60 8x100@92r20'],
    ])('is not one %s', (_, laps) => {
        expect(mainText(laps)).not.toContain('test');
    });
});

describe('a send-off', () => {
    test('is named when the rests make up for the times', () => {
        expect(mainText('200@90r30 200@92r26 200@91r28.5 200@94r21.5 200@93r24')).toBe(
            '5 × 200 free on 3:30',
        );
    });

    test.each(['8x100@101r20', '8x100@100r20', '100@99r20 100@101r20 100@100r20 100@99r20 100@101r20'])(
        'is not made up from a fixed rest: %s',
        (laps) => {
            expect(mainText(laps)).not.toContain(' on ');
        },
    );

    test('is named when typed', () => {
        expect(mainText(withMarks(swimFrom('2x100@100r5'), 0, 1, { sendOffSec: 105 }))).toBe(
            '2 × 100 free on 1:45',
        );
    });
});

describe('what a block tells', () => {
    const swim = swimFrom(session('100@90 300@96 50@130 100@91 300@95 50@130 100@92 300@94 50@130'));
    const main = mainOf(swim);

    test('its rounds, and the repeats that are alike, the most swum first', () => {
        expect(roundsOf(main[0]).map((round) => round.length)).toEqual([3, 3, 3]);
        expect(alikeRepeats(main).map((alike) => alike.map(({ timeSec }) => timeSec))).toEqual([
            [288, 285, 282],
            [90, 91, 92],
        ]);
    });

    test('its pace, without the easy swims and estimates', () => {
        expect(workPaceOf(main, swim.pool)).toBe(94);
        expect(workPaceOf(mainOf(withMarks(swim, 0, 10, { timeEstimated: true })), swim.pool)).toBeNull();
    });

    test('its heart rate, by time, over the laps that have one', () => {
        expect(
            heartRateOf([
                typedLap(4, 100, { heartRate: 120 }),
                typedLap(12, 300, { heartRate: 160 }),
                typedLap(4, 90),
            ]),
        ).toBe(150);
        expect(heartRateOf([typedLap(4, 90)])).toBeNull();
    });
});

test('5,000 laps at a wandering pace read as their one line', () => {
    const rounds = Array.from(
        { length: 2500 },
        (_, round) => `200@${94 + (round % 3)} 50@${125 + (round % 5)}`,
    );
    expect(boardOf(rounds.join(' '))).toEqual(['main: 2,500 × 200 free, 50 easy between']);
});
