import { POOL_25M, POOL_50M, swimOf, timedLap, typedLap } from '../../../../test/swims';
import { distanceOf } from '../../metrics/totals';
import { amend, asRecorded, inPool } from '../amend';
import { deleteLength, joinLengths, lapInStroke, setLengthStroke, splitLength } from '../lengthEdits';

const laps = [timedLap([24, 26, 28, 30]), timedLap([{ timeSec: 51, strokeCount: 21 }])];
const shapeOf = (edited) =>
    edited.map((lap) => [lap.lengths.map(({ timeSec }) => timeSec), lap.strokeCount, lap.restSec]);
const at = (lap, first, count = 1) => ({ lap, first, count });

test('joining and splitting keep the time and the strokes', () => {
    expect(shapeOf(joinLengths(laps, at(0, 1, 2)))[0]).toEqual([[24, 54, 30], 40, 20]);
    expect(shapeOf(splitLength(laps, at(1, 0), 2))[1]).toEqual([[25.5, 25.5], 21, 20]);
});

test('a deleted length becomes a rest, so that no record can run across it', () => {
    expect(shapeOf(deleteLength(laps, at(0, 1))).slice(0, 2)).toEqual([
        [[24], 10, 26],
        [[28, 30], 20, 20],
    ]);
    expect(shapeOf(deleteLength(laps, at(1, 0)))).toEqual([[[24, 26, 28, 30], 40, 91]]);
});

test('a lap follows its lengths’ strokes, and they follow the lap’s', () => {
    expect(setLengthStroke(laps, at(0, 3), 'back')[0].stroke).toBe('mixed');
    expect(lapInStroke(laps[0], 'im').lengths.map(({ stroke }) => stroke)).toEqual([
        'fly',
        'back',
        'breast',
        'free',
    ]);
});

test('after any number of changes, a swim can go back to how it was recorded', () => {
    const swim = swimOf(laps, { source: 'fit' });
    const changed = inPool(amend(swim, { laps: deleteLength(laps, at(0, 0)) }), POOL_50M);
    expect([distanceOf(changed), changed.recorded.pool]).toEqual([200, POOL_25M]);
    expect(asRecorded(changed)).toEqual(swim);
});

test('a swim known by its distance keeps that in another pool', () => {
    const moved = inPool(
        swimOf([typedLap(40, 1200, { statedMetres: 1000 })], { source: 'strava' }),
        POOL_50M,
    );
    expect([distanceOf(moved), moved.laps[0].lengthCount]).toEqual([1000, 20]);
});
