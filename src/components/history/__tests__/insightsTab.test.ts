import { dayOf, swimOn } from '../../../../test/history';
import { PROFILE, times, typedSet, withIds } from '../../../../test/swims';
import { analyzeAll } from '../../../analysis/analyzeSwim';
import { briefingOf } from '../../../analysis/briefing/briefingOf';
import { spansUpTo } from '../../../analysis/progress/patterns';
import { insightLook } from '../../insights/insightLook';
import { patternWords } from '../patternWords';

test.each([
    [97, 'trending-up'],
    [100, 'trending-neutral'],
    [103, 'trending-down'],
])('100s in %d s, after 100 s last time, get the arrow %s', (timeSec, icon) => {
    const swims = withIds([
        swimOn('2025-03-10', typedSet(4, times(8, 100))),
        swimOn('2025-03-17', typedSet(4, times(8, timeSec))),
    ]);
    const { swim, analysis } = analyzeAll(swims, PROFILE)[1];
    const sameSet = briefingOf(swim, analysis, 'm').insights.find(({ kind }) => kind === 'same_set');
    expect(insightLook(sameSet).icon).toBe(icon);
});

test('a change of pace is that of its evidence, in the swimmer’s unit', () => {
    const today = dayOf('2025-03-23');
    const pattern = { kind: 'pace', spans: spansUpTo(today), pool: '25 m', values: [110, 100], swims: 9 };
    expect(patternWords(pattern, 'yd', today)).toMatchObject({
        title: '10 s quicker than a month before',
        evidence: [
            { label: '27 Jan – 23 Feb', value: '1:41' },
            { label: '24 Feb – 23 Mar', value: '1:31' },
        ],
    });
});
