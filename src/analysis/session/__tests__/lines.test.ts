import { mainOf, swimFrom, withMarks } from '../../../../test/boards';
import { lineDistance, lineOf, repeatsLine, setKeyOf } from '../lines';
import { nameSet, shortNameOfSet, writeLine } from '../notation';

const steps = (...distances) => distances.map((distance) => ({ reps: 1, distance }));
const easy = (distance) => ({ reps: 1, distance, easy: true });

test.each([
    ['8 × 200 free on 3:30', 1600, { ...repeatsLine(8, 200, 'free'), sendOffSec: 210 }],
    ['1,500 free', 1500, repeatsLine(1, 1500, 'free')],
    ['4 × 100 pull', 400, { ...repeatsLine(4, 100, 'free'), kit: ['pull-buoy'] }],
    ['6 × 50 kick with fins', 300, { ...repeatsLine(6, 50, 'kick'), kit: ['fins'] }],
    ['3 × (100, 200, 300) free', 1800, lineOf(steps(100, 200, 300), ['free'], 3)],
    ['200 to 50 back ladder', 500, lineOf(steps(200, 150, 100, 50), ['back'])],
    ['100 to 300 pyramid', 900, lineOf(steps(100, 200, 300, 200, 100), ['free'])],
    ['5 × 100 breast, 50 easy between', 750, lineOf([...steps(100), easy(50)], ['breast'], 5)],
    ['100 fly, 50 easy', 150, lineOf([...steps(100), easy(50)], ['fly'])],
])('a planned line is written "%s"', (text, distance, line) => {
    expect([writeLine(line), lineDistance(line)]).toEqual([text, distance]);
});

test('a set of many lines is named by its largest, and a short name leaves freestyle unsaid', () => {
    const lines = [repeatsLine(3, 400, 'free'), repeatsLine(6, 50, 'fly')];
    expect(nameSet(lines)).toBe('3 × 400 free + 6 × 50 fly');
    expect(shortNameOfSet(lines)).toBe('3 × 400 + 6 × 50 fly');
    expect(nameSet([...lines, repeatsLine(2, 400, 'free'), repeatsLine(6, 50, 'back')])).toBe(
        '3 × 400 free + 1,400 more',
    );
});

describe('a set’s key', () => {
    const keyOf = (main) => setKeyOf(mainOf(`500@115r60 ${main}`));

    test.each([
        ['stray labels and a miscount', '8x200@90', '2x200@95 200mixed@95 225@84 4x200@96'],
        [
            'mixed labels within the pace of the rest',
            '10x100@85',
            '2x100mixed@85 100@83 100mixed@84 100@87 5x100@83',
        ],
        ['a breather halfway', '12x100@90r15', '5x100@90r15 100@90r90 6x100@90r15'],
        [
            'no last easy swim',
            '100@85 50@125 100@85 50@125 100@85 50@125',
            '100@85 50@125 100@85 50@125 100@85',
        ],
    ])('is the same despite %s', (_, one, other) => {
        expect(keyOf(one)).not.toBeNull();
        expect(keyOf(other)).toBe(keyOf(one));
    });

    test('differs with the count, the distance, the stroke, easy swims and kit', () => {
        const withFins = setKeyOf(mainOf(withMarks(swimFrom('500@115 4x100@90'), 1, 4, { kit: ['fins'] })));
        const keys = [
            '4x100@90',
            '5x100@90',
            '4x200@90',
            '4x100back@100',
            Array(4).fill('100@90 50@130').join(' '),
        ].map(keyOf);
        expect(new Set([...keys, withFins]).size).toBe(6);
    });

    test('is null where there is no pattern', () => {
        expect(setKeyOf([{ ...lineOf(steps(150, 75, 200, 50), ['free']), shape: 'mixed' }])).toBeNull();
    });
});
