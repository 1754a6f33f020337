import { sumBy } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { boardOf } from '../../../../test/boards';
import { generatedWorkout, MAIN_SETS } from '../../../../test/generatedWorkouts';
import { swimOf, typedLap } from '../../../../test/swims';
import { blockSchema } from '../../../models/session';
import { STROKES } from '../../../models/swim';
import { lapsOf, storedBlocks } from '../blocks';
import { lineDistance } from '../lines';
import { writeLine } from '../notation';
import { blocksOf } from '../readBlocks';

const EACH_SHAPE = 100;

test('at least 90% of generated workouts come back line for line as written, and most of every shape', () => {
    const shares = Object.keys(MAIN_SETS).map((shape, shapeIndex) => {
        const workouts = Array.from({ length: EACH_SHAPE }, (_, index) =>
            generatedWorkout(shape, shapeIndex * EACH_SHAPE + index),
        );
        const asWritten = workouts.filter(({ swim, board }) => boardOf(swim).join('\n') === board.join('\n'));
        return { shape, share: asWritten.length / EACH_SHAPE };
    });
    expect(shares.filter(({ share }) => share < 0.7)).toEqual([]);
    expect(sumBy(shares, ({ share }) => share) / shares.length).toBeGreaterThanOrEqual(0.9);
});

const anyLap = fc
    .record({
        lengthCount: fc.constantFrom(1, 2, 2, 3, 4, 4, 4, 6, 8, 8, 12, 16),
        secPerLength: fc.constantFrom(20, 20.5, 21, 23, 26, 40),
        stroke: fc.constantFrom('free', 'free', 'free', 'free', ...STROKES),
        restSec: fc.constantFrom(null, null, 0, 5, 20, 20, 150),
    })
    .map(({ lengthCount, secPerLength, ...rest }) => typedLap(lengthCount, lengthCount * secPerLength, rest));

const anyLaps = fc
    .array(fc.tuple(fc.array(anyLap, { minLength: 1, maxLength: 4 }), fc.integer({ min: 1, max: 5 })), {
        minLength: 1,
        maxLength: 7,
    })
    .map((sets) => sets.flatMap(([round, rounds]) => Array(rounds).fill(round).flat()));

test('whatever was swum, the lines cover every lap once, add up, and hold one unbroken main set at most', () => {
    fc.assert(
        fc.property(anyLaps, fc.constantFrom('fit', 'manual'), (laps, source) => {
            const blocks = blocksOf(swimOf(laps, { source }), []);
            expect(blocks.flatMap((block) => lapsOf(block.repeats))).toEqual(laps);
            blocks.forEach((block, index) => {
                expect(block.laps.first).toBe(index === 0 ? 0 : blocks[index - 1].laps.last + 1);
                expect(lineDistance(block)).toBe(sumBy(block.repeats, ({ distance }) => distance));
                expect(writeLine(block)).not.toMatch(/NaN|undefined|^\s|\s$/);
                expect(block.repeats.some(({ easy }) => !easy)).toBe(true);
                for (const { trusted, distance, swum } of block.repeats)
                    if (trusted) expect(distance).toBe(sumBy(swum, (lap) => lap.lengthCount * 25));
            });
            expect(blocks.map(({ part }) => part[0]).join('')).toMatch(/^(o*|w*o*m+o*c*)$/);
            const stored = storedBlocks(blocks);
            expect(JSON.parse(JSON.stringify(stored)).map((block) => blockSchema.parse(block))).toEqual(
                stored,
            );
        }),
        { seed: 10, numRuns: 400 },
    );
});
