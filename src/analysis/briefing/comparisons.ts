/** How a swim compares with itself and with the last four weeks, where no insight rule looks. */
import { STROKE_WORDS } from '../../data/labels';
import type { SwimSet } from '../../models/set';
import { isRaceStroke, isSamePool } from '../../models/swim';
import { groupBy } from '../../utils/lists';
import { maxBy, sumBy } from '../../utils/maths';
import { fromMetricPace } from '../../utils/units';
import { spokenDate } from '../../utils/words';
import { usualSwims } from '../history/history';
import type { SwimFacts } from '../measureSwim';
import { mostSwumStroke, strokePaceOver } from '../metrics/strokeTotals';
import { metresOf, movingSecOf } from '../metrics/totals';
import { isWarmUp } from '../sets/findSets';

/** Of the usual distance. */
export const SHORT_DAY = 0.8;

const LEAST_METRES_FOR_A_PACE = 350;
const LEAST_ROUNDS = 3;

/** The swim's distance over the usual one; NaN with no usual. */
export function shareOfUsual({ swim, score }: SwimFacts): number {
    return metresOf(swim) / (score.usualMetres ?? NaN);
}

/** The pace of the swim's main stroke, and of that stroke in this pool lately, in whole seconds per 100. */
export function strokePaceAgainstUsual({ swim, strokes, history }: SwimFacts) {
    const stroke = mostSwumStroke(strokes);
    const paceOf = (swims: readonly Pick<SwimFacts, 'strokes'>[]) => {
        const pace = strokePaceOver(swims, stroke, LEAST_METRES_FOR_A_PACE);
        return pace && Math.round(fromMetricPace(pace, swim.pool.unit));
    };
    const paceSec = paceOf([{ strokes }]);
    const usualSec = paceOf(
        usualSwims(history, swim.startAt).filter(({ pool }) => isSamePool(pool, swim.pool)),
    );
    return paceSec && usualSec ? { name: STROKE_WORDS[stroke].name, paceSec, usualSec } : null;
}

/** The longest swim that came round again and again between other things, as in a set swum in rounds. */
export function recurringSwim({ sets }: SwimFacts) {
    const isSingle = ({ repeats, stroke }: SwimSet) =>
        repeats.length === 1 && !repeats[0]?.doubted && isRaceStroke(stroke);
    const recurring = [...groupBy(sets, ({ distance, stroke }) => `${distance} ${stroke}`).values()].filter(
        (group) => group.length >= LEAST_ROUNDS && group.every((set) => isSingle(set) && !isWarmUp(set)),
    );
    const group = maxBy(recurring, (rounds) => sumBy(rounds, (set) => set.distance));
    if (!group?.[0]) return null;
    const [{ distance, stroke }] = group;
    return {
        name: `${Math.round(distance)}s of ${STROKE_WORDS[stroke].name}`,
        splits: group.map((set) => ({ timeSec: set.averageSec, strokesPerLength: null })),
    };
}

/** For a totals-only swim: the time that it saved on the last such swim of the same distance. */
export function againstLastTotals({ swim, history }: SwimFacts) {
    const before = [...history.recent]
        .reverse()
        .find(({ totalsOnlySec, metres }) => totalsOnlySec !== null && metres === metresOf(swim));
    if (!swim.totalsOnly || !before?.totalsOnlySec) return null;
    return {
        savedSec: before.totalsOnlySec - movingSecOf(swim.laps),
        date: spokenDate(before.startAt, swim.startAt),
    };
}
