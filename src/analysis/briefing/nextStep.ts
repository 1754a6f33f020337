/** Chooses the one thing to swim next. */
import type { Briefing } from '../../models/briefing';
import type { SwimSet } from '../../models/set';
import { isRaceStroke } from '../../models/swim';
import { pickOne, type Random } from '../../utils/random';
import { strokePacesOf } from '../history/targetTimes';
import type { Advice, Finding } from '../insights/finding';
import type { SwimFacts } from '../measureSwim';
import { mostSwumStroke } from '../metrics/strokeTotals';
import { distanceOf } from '../metrics/totals';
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

const MAIN_SET = { share: 0.4, allOfASwimUpTo: 400 };
const SHORT_REST_SEC = 30;
const ANY_DAY: readonly Advice[] = ['steady', 'threshold', 'speed', 'drill'];

function swimmerOf(facts: SwimFacts, set: SwimSet | undefined, random: Random): Swimmer {
    const { swim, strokes, history, reference, sets } = facts;
    const longestSwum = Math.max(0, ...sets.map(({ distance }) => distance));
    return {
        pool: swim.pool,
        stroke: set && isRaceStroke(set.stroke) ? set.stroke : mostSwumStroke(strokes),
        paces: strokePacesOf(reference, [...history.recent, { strokes }]),
        setDistance: Math.max(
            distanceOf(swim) * MAIN_SET.share,
            Math.min(distanceOf(swim), MAIN_SET.allOfASwimUpTo),
        ),
        // Someone who rests at every wall is not ready for 200s.
        longestRepeat: reference?.from || swim.totalsOnly ? Infinity : longestSwum,
        random,
    };
}

/** A hard set is no step forward when today's main set already beat its target. */
function isOutswum({ set }: Prescription, mainSet: SwimSet): boolean {
    return (
        set.zone >= 3 &&
        mainSet.stroke === set.stroke &&
        mainSet.repeats.length >= 3 &&
        mainSet.distance >= set.distance &&
        mainSet.averageSec / mainSet.distance < (set.targetSec ?? 0) / set.distance
    );
}

function prescribe(
    advice: Advice,
    swimmer: Swimmer,
    set: SwimSet | undefined,
    { mainSet }: SwimFacts,
): Prescription {
    if (advice === 'even-out') return set ? evenOut(swimmer, set) : steady(swimmer);
    if (advice === 'progress' || advice === 'hold-middle') {
        // Cutting a long swim that went well into repeats at its own pace would be a step back.
        if (!set || set.repeats.length === 1) return speed(swimmer);
        return advice === 'progress' ? progress(swimmer, set) : holdMiddle(swimmer, set);
    }
    const general = { lengthen, drill, easy, steady, threshold, speed }[advice](swimmer);
    return mainSet && isOutswum(general, mainSet) ? progress(swimmer, mainSet) : general;
}

/** No one holds a sprint on short rests, so a set like that means the automatic pace came from easy swimming. */
function needsTimeTrial({ set }: Prescription, { reference, doubts }: SwimFacts, swimmer: Swimmer): boolean {
    if (reference)
        return (
            reference.from !== null && set.zone === 5 && set.restSec <= SHORT_REST_SEC && set.distance >= 100
        );
    // Not every time, or it would be all that a swimmer of 100s ever heard.
    return doubts.length === 0 && swimmer.longestRepeat >= 100 && swimmer.random() < 0.5;
}

/** Something to work on comes before building on a strength, and recovering from a big week comes before both. */
export function nextStepOf(
    facts: SwimFacts,
    covered: readonly Finding[],
    random: Random,
): Pick<Briefing, 'nextStep' | 'focusSet'> {
    const advising = covered.filter(({ advice }) => advice.length > 0);
    const toWorkOn = advising.filter(({ tone }) => tone === 'work-on');
    const finding = toWorkOn.find(({ kind }) => kind === 'volume_jump') ?? toWorkOn[0] ?? advising[0];
    const swimmer = swimmerOf(facts, finding?.set, random);

    const advised = prescribe(pickOne(finding?.advice ?? ANY_DAY, random), swimmer, finding?.set, facts);
    const { text, goal, set } =
        toWorkOn.length === 0 && needsTimeTrial(advised, facts, swimmer) ? timeTrial(swimmer) : advised;
    const stroke = isRaceStroke(set.stroke) ? set.stroke : swimmer.stroke;
    return { nextStep: text, focusSet: { goal, stroke, pool: swimmer.pool, set } };
}
