/** Chooses the one thing to swim next. */
import type { Briefing } from '../../models/briefing';
import type { SwimSet } from '../../models/set';
import { isRaceStroke, RACE_STROKES } from '../../models/swim';
import { maxBy } from '../../utils/maths';
import { pickOne, type Random } from '../../utils/random';
import type { Advice, Finding } from '../insights/finding';
import { distanceOf } from '../metrics';
import type { Reading } from '../reading';
import { strokePacesOf } from '../targetTimes';
import {
    drill,
    easy,
    lengthen,
    type Prescription,
    speed,
    steady,
    type Swimmer,
    threshold,
    timeTrial,
} from './prescriptions';
import { evenOut, holdMiddle, progress } from './setAgain';

const SHARE_FOR_A_MAIN_SET = 0.4;
const ANY_DAY: readonly Advice[] = ['steady', 'threshold', 'speed', 'drill'];

function swimmerOf(reading: Reading, set: SwimSet | undefined, random: Random): Swimmer {
    const { swim, strokes, history, reference, sets } = reading;
    const mostSwum = maxBy(RACE_STROKES, (stroke) => strokes[stroke]?.metres ?? 0) ?? 'free';
    const longestSwum = Math.max(0, ...sets.map(({ distance }) => distance));
    return {
        pool: swim.pool,
        stroke: set && isRaceStroke(set.stroke) ? set.stroke : mostSwum,
        paces: strokePacesOf(reference?.secPer100M ?? null, [...history.recent, { strokes }]),
        setDistance: distanceOf(swim) * SHARE_FOR_A_MAIN_SET,
        // Someone who rests at every wall is not ready for 200s.
        longestRepeat: reference?.from || swim.totalsOnly ? Infinity : longestSwum,
        random,
    };
}

function prescribe(advice: Advice, swimmer: Swimmer, set: SwimSet | undefined): Prescription {
    if (advice === 'even-out' || advice === 'progress' || advice === 'hold-middle') {
        const again = { 'even-out': evenOut, progress, 'hold-middle': holdMiddle }[advice];
        return set ? again(swimmer, set) : steady(swimmer);
    }
    return { lengthen, drill, easy, steady, threshold, speed }[advice](swimmer);
}

/** A hard set is no step forward when today's main set already beat its target. That set is moved on instead. */
function beyond({ set }: Prescription, { mainSet }: Reading, swimmer: Swimmer): Prescription | null {
    if (set.zone < 3 || set.targetSec === null || mainSet?.stroke !== set.stroke || mainSet.splits.length < 3)
        return null;
    const wasQuicker = mainSet.averageSec / mainSet.distance < set.targetSec / set.distance;
    return wasQuicker && mainSet.distance >= set.distance ? progress(swimmer, mainSet) : null;
}

/** Something to work on comes before building on a strength, and recovering from a big week comes before both. */
export function nextStepOf(
    reading: Reading,
    covered: readonly Finding[],
    random: Random,
): Pick<Briefing, 'nextStep' | 'heart'> {
    const advising = covered.filter(({ advice }) => advice.length > 0);
    const toWorkOn = advising.filter(({ tone }) => tone === 'work-on');
    const finding = toWorkOn.find(({ kind }) => kind === 'volume_jump') ?? toWorkOn[0] ?? advising[0];
    const swimmer = swimmerOf(reading, finding?.set, random);

    const needsPace =
        !finding && !reading.reference && reading.doubts.length === 0 && swimmer.longestRepeat >= 100;
    const chosen = needsPace
        ? timeTrial(swimmer)
        : prescribe(pickOne(finding?.advice ?? ANY_DAY, random), swimmer, finding?.set);
    const { text, goal, set } = finding?.set ? chosen : (beyond(chosen, reading, swimmer) ?? chosen);
    return { nextStep: text, heart: { goal, stroke: swimmer.stroke, pool: swimmer.pool, set } };
}
