import { swimFrom, withMarks } from '../../../../test/boards';
import { POOL_25M } from '../../../../test/swims';
import { kindOf } from '../kind';
import { blocksOf } from '../readBlocks';

const kindFor = (swim, context = {}) =>
    kindOf(blocksOf(typeof swim === 'string' ? swimFrom(swim) : swim, []), {
        pool: POOL_25M,
        referenceSecPer100M: 100,
        usualMetres: 2000,
        ...context,
    });

test.each([
    ['endurance', '400@125 5x300@110r20'],
    ['endurance', '400@135 4x500@120r20'],
    ['threshold', '400@125 10x100@101r15'],
    ['threshold', '400@125 16x50@96r10'],
    ['sprint', '400@125 8x50@88r60'],
    ['technique', '200@125 8x50drill@140r20 4x100kick@170r20'],
    ['recovery', '200@135 4x200@122r20'],
    ['test', '400@125 400@98 200@130 200@94'],
])('a %s day: %s', (kind, laps) => {
    expect(kindFor(laps)).toBe(kind);
});

test('without a reference, only distance, or speed against the rest of the swim, can tell', () => {
    const context = { referenceSecPer100M: null };
    expect(kindFor('400@125 5x300@110r20', context)).toBe('endurance');
    expect(kindFor('400@125 8x50@88r60', context)).toBe('sprint');
    expect(kindFor('400@125 10x100@101r15', context)).toBeNull();
});

test('Z1 is no recovery for someone who usually swims at that pace', () => {
    expect(kindFor('200@135 6x200@122r20', { usualSecPer100M: () => 121 })).toBe('endurance');
    expect(kindFor('200@135 6x200@122r20', { usualSecPer100M: () => 110 })).toBe('recovery');
});

test('half a usual swim is a recovery at the usual pace too, unless it has sprints', () => {
    const context = { usualSecPer100M: () => 121 };
    expect(kindFor('100@135 4x200@122r20', context)).toBe('recovery');
    expect(kindFor('100@135 4x200@122r20 4x25fly@90', context)).not.toBe('recovery');
});

test('slow breaststroke, estimates and kit say nothing of effort', () => {
    expect(kindFor('200@135 6x100breast@125r20')).toBeNull();
    const swim = swimFrom('400@125 8x100@101r15');
    expect(kindFor(withMarks(swim, 1, 8, { timeEstimated: true }))).toBeNull();
    expect(kindFor(withMarks(swim, 1, 8, { kit: ['fins'] }))).toBeNull();
});

test('a plan’s goal settles what the laps leave open, and never overrules them', () => {
    expect(kindFor('200@135 6x100breast@125r20', { goal: 'recovery' })).toBe('recovery');
    expect(kindFor('400@125 10x100@101r15', { goal: 'recovery' })).toBe('threshold');
    expect(kindFor('400@125 16x50@112r15', { goal: 'speed' })).toBe('endurance');
});
