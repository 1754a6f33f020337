import { insightLook } from '../insightLook';

test.each([
    ['strength', 'trending-up'],
    ['note', 'trending-neutral'],
    ['work-on', 'trending-down'],
])('the same set as a %s has the arrow %s', (tone, icon) => {
    expect(insightLook({ kind: 'same_set', tone }).icon).toBe(icon);
});
