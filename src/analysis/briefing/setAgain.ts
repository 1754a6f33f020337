/** Next steps that take a set which was just swum, and ask for it again with one thing changed. */
import { isWithin } from '../../models/limits';
import type { SetToSwim } from '../../models/plan';
import type { SwimSet } from '../../models/set';
import { repeatDistance } from '../../planner/repeatDistance';
import { clamp } from '../../utils/maths';
import { pickOne } from '../../utils/random';
import { toMetres } from '../../utils/units';
import { inWords, spokenTime } from '../../utils/words';
import { pacePer100 } from '../metrics/totals';
import { zoneOf } from '../metrics/zones';
import { meanTimeSec } from '../sets/pacing';
import { type Prescription, spokenSet, steady, type Swimmer } from './prescriptions';

const REST = { stepSec: 5, leastSec: 5, mostSec: 240, assumedSec: 20 };
const REST_TO_TRIM = { min: 15, max: 60 };
const ZONE_WITH_NO_PACE = 2;
const A_LITTLE_QUICKER = 0.015;
const MOST_TO_ADD_TO = { reps: 12, distance: 1600 };

/** The set at the pace that it averaged. A long swim is broken into repeats, so that the clock can be checked. */
function atItsAverage(
    set: SwimSet,
    { pool, paces, stroke }: Swimmer,
    isQuicker = false,
): SetToSwim & { targetSec: number } {
    const isLongSwim = set.repeats.length === 1;
    const distance = isLongSwim
        ? repeatDistance(set.distance >= 800 ? 200 : 100, stroke, pool)
        : set.distance;
    const averageSec = Math.round(
        isLongSwim && set.splits.length > 0
            ? (meanTimeSec(set.splits) * distance) / 100
            : (set.averageSec * distance) / set.distance,
    );
    const targetSec = averageSec - (isQuicker ? Math.max(1, Math.round(averageSec * A_LITTLE_QUICKER)) : 0);
    const strokePace = paces[set.stroke] ?? paces.free;
    const pace = pacePer100(targetSec, toMetres(distance, pool.unit));
    const restSec = Math.round((set.restSec ?? REST.assumedSec) / REST.stepSec) * REST.stepSec;
    return {
        reps: isLongSwim ? clamp(Math.round(set.distance / distance), 4, 8) : set.repeats.length,
        distance,
        stroke: set.stroke === 'mixed' ? stroke : set.stroke,
        zone: strokePace === undefined ? ZONE_WITH_NO_PACE : zoneOf(pace, strokePace),
        restSec: clamp(restSec, REST.leastSec, REST.mostSec),
        targetSec,
        drill: null,
    };
}

function prescribe(set: SetToSwim, text: string): Prescription {
    return {
        text,
        set,
        goal: set.zone >= 4 && set.distance <= 100 && set.reps * set.distance <= 800 ? 'speed' : 'endurance',
    };
}

export function evenOut(swimmer: Swimmer, swum: SwimSet): Prescription {
    const set = atItsAverage(swum, swimmer);
    const target = spokenTime(set.targetSec);
    const texts =
        swum.repeats.length > 1
            ? [
                  `Swim it again: ${spokenSet(set)}. Open at ${target} and hold that to the end.`,
                  `Repeat ${spokenSet(set)}, with the first no quicker than ${target} and the last no slower.`,
              ]
            : [
                  `Break it up to learn the pace: ${spokenSet(set)}, each in ${target}.`,
                  `Practise starting slower with ${spokenSet(set)}. Hold ${target} from the very first.`,
              ];
    return prescribe(set, pickOne(texts, swimmer.random));
}

export function holdMiddle(swimmer: Swimmer, swum: SwimSet): Prescription {
    const set = atItsAverage(swum, swimmer);
    return prescribe(
        set,
        `Now hold the middle of that range: ${spokenSet(set)}, all in ${spokenTime(set.targetSec)}.`,
    );
}

export function progress(swimmer: Swimmer, swum: SwimSet): Prescription {
    const same = atItsAverage(swum, swimmer);
    // An easy set is moved on by swimming it in the next zone up.
    if (same.zone === 1) return steady(swimmer);
    const target = spokenTime(same.targetSec);

    const quicker = atItsAverage(swum, swimmer, true);
    const choices = [
        prescribe(
            quicker,
            `Move it on with ${spokenSet(quicker)}, a little quicker at ${spokenTime(quicker.targetSec)} each.`,
        ),
    ];
    if (same.reps <= MOST_TO_ADD_TO.reps && same.reps * same.distance <= MOST_TO_ADD_TO.distance) {
        const extra = same.distance > 100 ? 1 : 2;
        const longer = { ...same, reps: same.reps + extra };
        choices.push(
            prescribe(
                longer,
                `Add ${inWords(extra)} more next time: ${spokenSet(longer)}, still at ${target}.`,
            ),
        );
    }
    if (swum.restSec !== null && isWithin(same.restSec, REST_TO_TRIM)) {
        const tighter = { ...same, restSec: same.restSec - REST.stepSec };
        choices.push(
            prescribe(tighter, `Keep the pace and trim the rest: ${spokenSet(tighter)}, holding ${target}.`),
        );
    }
    return pickOne(choices, swimmer.random);
}
