import { boardOf, mainText, swimFrom, withMarks } from '../../../../test/boards';
import { lineOf } from '../lines';

const again = (count, text) => Array(count).fill(text).join(' ');
const session = (main) => `500@112 ${main} 150@125`;

describe('the main set', () => {
    test('is not a warm-up, however long', () => {
        expect(mainText('9x100@102 300@94 200@93 100@90')).toBe('300 to 100 ladder');
    });

    test('is followed by no cool-down that is the day’s hardest swim', () => {
        expect(boardOf(`300@110 ${again(3, '300@97 100breast@115')} 400@90`).at(-1)).toBe('other: 400 free');
    });

    test('spans the lines that come round again', () => {
        expect(mainText(session('6x50@88 300@92 8x50@89 300@92'))).toBe(
            '6 × 50 free + 300 free + 8 × 50 free + 300 free',
        );
    });

    test('takes in a last round that was cut short, unless that was swum easy', () => {
        const rounds = `500@100 ${again(2, '100@82 50@82 100@85 300@85')}`;
        expect(boardOf(`${rounds} 100@82 50@86 100@85 50@85`).at(-1)).toMatch(/^main/);
        expect(boardOf(`${rounds} 100@102 50@106 100@108 50@108`).at(-1)).toMatch(/^cool-down/);
    });

    test('takes in a like line beside it where it is a small part of the swim', () => {
        expect(mainText('800@100 5x100@82 2x250@85 6x50back@115 300@105')).toBe(
            '5 × 100 free + 2 × 250 free',
        );
    });

    test('is the whole of a long swim with pauses in it', () => {
        const board = boardOf(
            '225breast@160r12 475breast@169r13 75breast@166r17 550breast@172r15 100breast@176',
        );
        expect(board).toEqual(['main: 1,425 breast, in 5 laps']);
    });

    test('has no cool-down that is more of its repeats at its pace', () => {
        expect(boardOf('400@104 50@104 4x100@100 2x25@106 3x100@102').at(-1)).not.toMatch(/^cool-down/);
    });

    test('makes no round by adding up two whole swims', () => {
        const laps = '300@81 100@78 2x50@92 200@82 100@81 100@84 2x50@92';
        expect(mainText(session(laps))).not.toContain('2 × (300');
    });

    test('is the one that the swimmer marked, even against a test', () => {
        const swim = withMarks(swimFrom('500@112 400@88 300@125 200@85 4x50back@130'), 4, 7, {
            inMainSet: true,
        });
        expect(mainText(swim)).toBe('4 × 50 back');
    });

    test('keeps a plan’s own line when it was swum as planned, and not otherwise', () => {
        const plan = {
            mainLines: [
                lineOf(
                    [
                        { reps: 1, distance: 50 },
                        { reps: 1, distance: 50, easy: true },
                    ],
                    ['breast'],
                    4,
                ),
            ],
        };
        const swum = (laps) =>
            mainText(withMarks(swimFrom(`200@120 ${laps}`, { plan }), 1, 8, { inMainSet: true }));
        expect(swum(again(4, '50breast@130 50@118'))).toBe('4 × 50 breast, 50 easy between');
        expect(swum('8x50back@115')).toBe('8 × 50 back');
    });
});
