import { boardOf, mainOf, mainText, swimFrom } from '../../../../test/boards';
import { POOL_50M, swimOf, timedLap } from '../../../../test/swims';

const again = (count, text) => Array(count).fill(text).join(' ');
const session = (main) => `500@112 ${main} 150@125`;

describe('flaws', () => {
    test('a lone lap is never written as a distance that was only guessed', () => {
        expect(
            boardOf('400@100r270 50breast@193r12 2x75mixed@96r9 100@87r18 25breast@157').join(),
        ).not.toContain('100 breast');
    });

    test.each([
        ['a length too many, in the right time', '3x200@90 225@80 4x200@90', false],
        ['a length too few, at the right pace', '3x200@90 175@90 4x200@90', false],
        ['a repeat cut in two', '3x200@90 150@90 50@88 4x200@90', true],
    ])('%s breaks no pattern', (_, laps, isQuoted) => {
        const [main] = mainOf(session(laps));
        expect(mainText(session(laps))).toBe('8 × 200 free');
        expect(main.repeats.map(({ trusted }) => trusted)).toEqual([
            true,
            true,
            true,
            isQuoted,
            true,
            true,
            true,
            true,
        ]);
    });

    test('a lap that is far too quick takes its place by its time', () => {
        expect(mainText(session('3x75@92 100@69 75@91 100@68'))).toBe('6 × 75 free');
    });

    test('a warm-up and a cool-down make no extra round', () => {
        expect(boardOf(`400@108 ${again(2, '3x100@90 400@95')} 3x100@112`)).toEqual([
            'warm-up: 400 free',
            'main: 2 × (3 × 100, 400) free',
            'cool-down: 3 × 100 free',
        ]);
    });

    test('a pyramid survives a rung cut in two on its way up', () => {
        expect(mainText(session('100@92 150@95 50@93 300@96 400@97 300@96 200@95 100@92'))).toBe(
            '100 to 400 pyramid',
        );
    });

    test('two swims that merely add up are not one more repeat', () => {
        expect(mainText('500@112 4x400@90 100@92 300@95')).not.toContain('5 × 400');
    });

    test('a last round may lack its easy swim', () => {
        expect(mainText(`400@112 ${again(4, '100@85 50@125')} 100@85`)).toBe('5 × 100 free, 50 easy between');
    });

    test('a lap with an offered fix takes the distance that the fix gives', () => {
        const doubt = { kind: 'false-turn', lap: 1, first: 0, count: 2, usualSec: 50 };
        const swim = swimFrom('200@125 450@89 400@100', { pool: POOL_50M });
        expect(mainText(swim, [doubt])).toBe('2 × 400 free');
    });

    test('stray labels give way to the pace, and real changes of stroke do not', () => {
        expect(mainText(session('3x200mixed@90 3x200@91 2x200mixed@92'))).toBe('8 × 200 free');
        expect(mainText(session(again(4, '200@90 200mixed@100')))).toBe('8 × 200 free and mixed');
        expect(mainText(session('4x100@90 100back@91 3x100@90'))).toBe('8 × 100 free');
    });

    test('a stroke that the swimmer typed or set is never a stray label', () => {
        expect(mainText(swimFrom('4x100@90 100back@91 3x100@90', { source: 'manual' }))).toBe(
            '8 × 100 free and back',
        );
        const free = timedLap([22, 22, 22, 22]);
        const byHand = timedLap(Array(4).fill({ timeSec: 22, stroke: 'fly', strokeByHand: true }));
        expect(mainText(swimOf([free, free, byHand, free, free], { source: 'fit' }))).toBe(
            '5 × 100 free and fly',
        );
    });

    test('a long run of freestyle among medley turns is not relabelled', () => {
        const medley = again(3, '25fly@74 25back@96 25breast@85 25@80');
        expect(mainText(session(`${medley} 12x25@77 ${medley}`))).not.toBe('36 × 25 in IM order');
    });
});
