import { keyed } from '../../../test/logForms';
import { day, typedLap, typedSet } from '../../../test/swims';
import { withEqualLaps } from '../../analysis/corrections/marks';
import { formOfPlan, swimOfForm } from '../convert';
import { withoutSendOffs } from '../edits';
import { formProblems } from '../problems';
import { formQuestions } from '../questions';

test('a plan that was swum quicker than its send-offs is saved with the swimmer’s own total', () => {
    const rows = [{ reps: 6, distance: 100, stroke: 'free', restSec: 20, sendOffSec: 300 }];
    const form = {
        ...formOfPlan({ pool: { length: 25, unit: 'm' }, startedAt: null, rows }, day(0)),
        duration: '2000',
    };
    expect(formProblems(form)).toHaveLength(1);
    expect(formProblems(withoutSendOffs(form))).toEqual([]);
    expect(swimOfForm(withoutSendOffs(form), day(0))).toMatchObject({
        durationSec: 1200,
        laps: Array(6).fill({ timeSec: 200, timeEstimated: true }),
    });
});

test('a whole swim at half the swimmer’s own speed asks about the pool', () => {
    const reasonsAt = (reference) =>
        formQuestions(keyed('8 4 330'), day(0), reference).map(({ reason }) => reason);
    expect(reasonsAt(100)).toEqual(['That is about half your usual speed. Was it a 25 m pool?']);
    expect(reasonsAt(190)).toEqual([]);
});

test('one repeat of a typed set stands for them all', () => {
    const laps = [typedLap(8, 240), ...typedSet(4, [94, 94, 94]), typedLap(4, 120)];
    expect(withEqualLaps(laps, { first: 2, last: 2 })).toEqual({ first: 1, last: 3 });
});
