import * as fc from 'fast-check';
import { day, analyzeLast, POOL_25YD, swimOf, times, typedLap } from '../../../../test/swims';
import { roundToTotal } from '../../../utils/maths';
import { scoreOf } from '../score';

const fourHundreds = times(4, typedLap(4, 100));
const lastScore = (swims) => analyzeLast(swims).score;
const partsOf = ({ parts }) => [parts.distance, parts.pace, parts.consistency].map((part) => part.toFixed(2));

describe('worked scores', () => {
    test('four even 100s with no history and no reference score 72', () => {
        const score = lastScore([swimOf(fourHundreds)]);
        expect([partsOf(score), score.total]).toEqual([['26.67', '15.00', '30.00'], 72]);
    });

    test('the same swim against a usual 200 m and a 1:30 reference scores 78', () => {
        const score = lastScore([swimOf([typedLap(8, 180)], { startAt: day(-3) }), swimOf(fourHundreds)]);
        expect([partsOf(score), score.total]).toEqual([['40.00', '7.50', '30.00'], 78]);
    });

    test('a 200 and a slower 100 score 64, with the 200 as the reference', () => {
        const score = lastScore([swimOf([typedLap(8, 200), typedLap(4, 120)])]);
        expect([partsOf(score), score.total]).toEqual([['26.67', '10.31', '27.27'], 64]);
    });
});

describe('the usual distance', () => {
    const earlier = (days, lengths, rest = {}) =>
        swimOf([typedLap(lengths, lengths * 30)], { startAt: day(days), ...rest });

    test('is the mean per swim over the 28 days before', () => {
        const swims = [earlier(-29, 100), earlier(-28, 4), earlier(-1, 12), swimOf(fourHundreds)];
        expect(lastScore(swims).usualMetres).toBe(200);
    });

    test('converts yards', () => {
        const swims = [earlier(-1, 40, { pool: POOL_25YD }), swimOf(fourHundreds)];
        expect(lastScore(swims).usualMetres).toBeCloseTo(914.4);
    });

    test('leaves out a swim with the same start', () => {
        expect(lastScore([earlier(0, 4), swimOf(fourHundreds)]).usualMetres).toBeNull();
    });
});

test('the parts as shown add up to the score, each within a point of its exact value', () => {
    const lap = fc.tuple(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 15, max: 90 }));
    const figure = (min, max) => fc.option(fc.integer({ min, max }));
    fc.assert(
        fc.property(
            fc.array(lap, { minLength: 1 }),
            figure(50, 5000),
            figure(60, 240),
            (laps, usual, pace) => {
                const swim = swimOf(laps.map(([lengths, secEach]) => typedLap(lengths, lengths * secEach)));
                const score = scoreOf(swim, usual, pace);
                const shown = roundToTotal(score.parts, score.total);
                expect(shown.distance + shown.pace + shown.consistency).toBe(score.total);
                for (const name of Object.keys(shown)) {
                    expect(Math.abs(shown[name] - score.parts[name])).toBeLessThan(1);
                }
            },
        ),
        { seed: 1 },
    );
});
