import { lineOf, repeatsLine } from '../../session/lines';
import { searchableText, searchNeedles } from '../searchTerms';

const rungs = [100, 200, 300].map((distance) => ({ reps: 1, distance }));

const SWIM = searchableText({
    lines: [
        repeatsLine(1, 1500, 'free'),
        { ...repeatsLine(10, 100, 'free'), sendOffSec: 105 },
        lineOf(rungs, ['back'], 3),
        lineOf([{ reps: 4, distance: 25 }], ['fly'], 2),
    ],
    text: 'Busy lane, épaule improved. 肩が痛い 100%',
    day: Date.UTC(2019, 2, 8) / 86_400_000,
});

const finds = (query) => searchNeedles(query).every((needle) => SWIM.includes(needle));

test.each([
    ...[
        '10x100',
        '10 x 100',
        '10×100',
        '10*100',
        '10X100s',
        '10 x 100m',
        '10x',
        '10x100 on 1:45',
        '10x100 freestyle',
    ],
    ...['1500', '1,500 free', '3x(100,200,300)', '3 × (100, 200, 300) back', '300s'],
    ...['fly', 'Butterfly', 'butterf', '25 fly', '4x25 fl', '8x25 fly', '2x(4x25)', '3x200 back'],
    ...['busy', 'LANE busy', 'epaule', 'Épaule', '痛い'],
    ...['march', 'Mar 2019', '2019 march', '2019', '2019-03', '2019-03-08', '8 Mar', 'fri', 'fly march'],
])('“%s” finds the swim', (query) => expect(finds(query)).toBe(true));

test.each([
    ...['10x10', '0x100', '10x1000', '10x100 fly', '100 fly', '150', '500', 'breast', 'IM'],
    ...['usy', 'april', 'march 2020', '2019-04', '9 March', 'constructor'],
])('“%s” does not', (query) => expect(finds(query)).toBe(false));

test('punctuation alone asks for nothing', () => {
    expect(searchNeedles(` %_'"; `)).toEqual([]);
});
