import * as fc from 'fast-check';
import { generateSwims } from '../../../../dev/samples/generateSwims';
import { anyLog } from '../../../../test/arbitraries';
import {
    day,
    analyzeLast,
    PROFILE,
    swimOf,
    times,
    typedLap,
    typedSet,
    withIds,
} from '../../../../test/swims';
import { groupBy } from '../../../utils/lists';
import { analyzeAll } from '../../analyzeSwim';

const briefingOf = (...swims) => analyzeLast(swims).briefing;

test('every briefing keeps to its form, whatever was swum', () => {
    fc.assert(
        fc.property(anyLog(8), (swims) => {
            for (const { swim, analysis } of analyzeAll(withIds(swims), PROFILE)) {
                const { headline, paragraph, nextStep, focusSet } = analysis.briefing;
                expect(headline).toMatch(/^.{10,60}$/);
                expect(paragraph).toMatch(/^(\S+ ){29,89}\S+\.$/);
                expect(paragraph).toMatch(/\d/);
                expect(nextStep).toMatch(/\d+ .* in Z[1-5]/);
                expect(JSON.stringify([analysis.briefing, analysis.insights])).not.toMatch(
                    /NaN|undefined|Infinity| null| -\d| {2}|\b0 s\b(?<!\.0 s)/,
                );
                expect(focusSet.set.distance / swim.pool.length).toBeCloseTo(
                    Math.round(focusSet.set.distance / swim.pool.length),
                );
            }
        }),
        { seed: 4, numRuns: 400 },
    );
});

test('wording varies over a season, yet the same swims in any order give the same words', () => {
    const swims = generateSwims({ count: 200, days: 500, endAt: day(0), seed: 2 });
    const briefingsOf = (log) => analyzeAll(withIds(log), PROFILE).map(({ analysis }) => analysis.briefing);
    const briefings = briefingsOf(swims);
    expect(briefingsOf([...swims].reverse())).toEqual(briefings);

    const masked = (part) => briefings.map((briefing) => briefing[part].replace(/[\d.,:]+/g, '#'));
    for (const part of ['headline', 'nextStep']) {
        const commonest = Math.max(
            ...[...groupBy(masked(part), (text) => text).values()].map(({ length }) => length),
        );
        expect(commonest / swims.length).toBeLessThanOrEqual(0.2);
    }
    expect(
        masked('paragraph').filter((text, index, all) => text === all[index - 1]).length / swims.length,
    ).toBeLessThanOrEqual(0.02);
});

test('a set that held and then slipped is told as that, and set again at its own average', () => {
    const { headline, paragraph, nextStep } = briefingOf(
        swimOf(typedSet(4, [...times(8, 98), ...times(4, 104)])),
    );
    expect(headline).toBe('Steady for eight 100s, then the pace slipped');
    expect(paragraph).toContain(
        'held about 1:38 for eight 100s, then the last four slowed to an average of 1:44',
    );
    expect(nextStep).toMatch(/12 × 100 free.*1:40/);
});

test('a low score on an easy day is called that', () => {
    const hard = [-6, -3].map((days) => swimOf(typedSet(8, times(5, 200)), { startAt: day(days) }));
    expect(briefingOf(...hard, swimOf(typedSet(4, times(10, 125)))).paragraph).toContain(
        'an easy day, not a poor one',
    );
});

test('a totals-only swim is not read for pacing', () => {
    const { insights, briefing } = analyzeLast([swimOf([typedLap(60, 2100)], { totalsOnly: true })]);
    expect(insights.map(({ kind }) => kind)).toEqual(['first_swim']);
    expect(briefing.paragraph).toContain('Only the totals are known');
});

test('a breaststroker is given breaststroke to swim', () => {
    for (let timeSec = 1190; timeSec < 1210; timeSec++) {
        const { nextStep } = briefingOf(swimOf([typedLap(28, timeSec, { stroke: 'breast' })]));
        expect(nextStep).toMatch(/breast|two kicks one pull|counted glide|swim golf/);
    }
});

test('a set with a hole in the middle is not praised for keeping its speed', () => {
    const { headline, paragraph } = briefingOf(
        swimOf(typedSet(4, [...times(4, 96), ...times(4, 128), ...times(4, 96)])),
    );
    expect(headline + paragraph).not.toMatch(/no fade|kept your speed|lasted/i);
});

test('a low score on a day with sprints is not called an easy day', () => {
    const usual = [-6, -3].map((days) => swimOf(typedSet(8, times(6, 200)), { startAt: day(days) }));
    const { headline, paragraph } = briefingOf(
        ...usual,
        swimOf([typedLap(32, 1100), ...typedSet(2, times(6, 40), { restSec: 60 })]),
    );
    expect(headline + paragraph).not.toMatch(/easy|recovery/i);
});

test('totals-only swims are compared with each other', () => {
    const totals = (timeSec, days) =>
        swimOf([typedLap(60, timeSec)], { totalsOnly: true, startAt: day(days) });
    expect(briefingOf(totals(2220, -3), totals(2100, 0)).paragraph).toContain(
        'the same distance as on 2 January in 2:00 less',
    );
});
