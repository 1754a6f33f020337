/** The sets that a next step can ask for, sized to the swimmer, with the words to ask for them. */
import { DRILLS, drillsFor } from '../../data/drills';
import type { Drill, PlanGoal, SetToSwim, StrokePaces } from '../../models/plan';
import type { Pool, RaceStroke } from '../../models/swim';
import type { Zone } from '../../models/zone';
import { easyStroke, repeatDistance } from '../../planner/repeatDistance';
import { clamp } from '../../utils/maths';
import { pickOne, type Random } from '../../utils/random';
import { spokenTime } from '../../utils/words';
import { targetSecFor } from '../history/targetTimes';
import { repsTimesDistance, writeSet } from '../sets/names';

export interface Swimmer {
    pool: Pool;
    stroke: RaceStroke;
    paces: StrokePaces;
    /** How far a main set can sensibly go, and how far one repeat. */
    setDistance: number;
    longestRepeat: number;
    random: Random;
}

export interface Prescription {
    text: string;
    goal: PlanGoal;
    set: SetToSwim;
}

function sized(swimmer: Swimmer, wanted: number, zone: Zone, restSec: number, mostReps: number): SetToSwim {
    const { pool, stroke, paces, setDistance, longestRepeat } = swimmer;
    const distance = repeatDistance(Math.min(wanted, longestRepeat), stroke, pool);
    const reps = clamp(2 * Math.round(setDistance / distance / 2), 4, mostReps);
    const targetSec = targetSecFor({ distance, stroke, zone }, pool, paces);
    return { reps, distance, stroke, zone, restSec, targetSec, drill: null };
}

/** "8 × 100 free in Z3 with 20 s rest". */
export function spokenSet({ reps, distance, stroke, zone, restSec }: SetToSwim): string {
    return `${writeSet(reps, distance, stroke)} in Z${zone}${reps > 1 ? ` with ${spokenTime(restSec)} rest` : ''}`;
}

function withTarget(
    lead: string,
    set: SetToSwim,
    goal: PlanGoal,
    aim: string,
    otherwise: string,
): Prescription {
    const closing = set.targetSec === null ? otherwise : `${aim} ${spokenTime(set.targetSec)} on each.`;
    return { text: `${lead} ${spokenSet(set)}. ${closing}`, goal, set };
}

export function easy(swimmer: Swimmer): Prescription {
    const lead = pickOne(
        ['Make the next swim an easy one:', 'Recover with', 'Loosen off next time with'],
        swimmer.random,
    );
    return withTarget(
        lead,
        sized({ ...swimmer, stroke: easyStroke(swimmer.stroke) }, 100, 1, 20, 8),
        'recovery',
        'Go no faster than',
        'Keep it relaxed throughout.',
    );
}

export function steady(swimmer: Swimmer): Prescription {
    const lead = pickOne(['Build endurance with', 'Settle into', 'Next time, swim'], swimmer.random);
    const set = sized(swimmer, swimmer.setDistance >= 800 ? 200 : 100, 2, 20, 6);
    return withTarget(lead, set, 'endurance', 'Aim for', 'Keep every repeat the same speed.');
}

export function threshold(swimmer: Swimmer): Prescription {
    const lead = pickOne(
        ['Work at threshold with', 'Test your pace with', 'Add some firm work:'],
        swimmer.random,
    );
    return withTarget(
        lead,
        sized(swimmer, 100, 3, 15, 10),
        'endurance',
        'Hold',
        'Pick the firmest pace that you can repeat.',
    );
}

export function speed(swimmer: Swimmer): Prescription {
    const lead = pickOne(['Add some speed with', 'Change gear with'], swimmer.random);
    return withTarget(
        lead,
        sized(swimmer, 50, 5, 45, 8),
        'speed',
        'Get under',
        'Swim each one fast, and take the full rest.',
    );
}

/** For a swimmer whose reference pace is missing, or plainly too slow. */
export function timeTrial({ pool, stroke, paces }: Swimmer): Prescription {
    const distance = Math.ceil(199.9 / pool.length) * pool.length;
    const set: SetToSwim = {
        reps: 1,
        distance,
        stroke: easyStroke(stroke),
        zone: paces.free ? 4 : 3,
        restSec: 60,
        targetSec: null,
        drill: null,
    };
    const why = paces.free
        ? 'You have outgrown your reference pace, and this resets it.'
        : 'That sets your reference pace and zones.';
    const text = `After a warm-up, time one ${spokenSet(set)}, firm and even. ${why}`;
    return { text, goal: 'endurance', set };
}

function drillSet(swimmer: Swimmer, name: Drill): Prescription {
    const { reps, distance, restSec } = sized({ ...swimmer, stroke: 'free' }, 50, 1, 20, 6);
    const set: SetToSwim = {
        reps,
        distance,
        stroke: 'drill',
        zone: 1,
        restSec,
        targetSec: null,
        drill: name,
    };
    const what = `${repsTimesDistance(reps, distance)} of the ${DRILLS[name].name} drill in Z1 with ${spokenTime(restSec)} rest`;
    const lead = pickOne(
        ['Swim', 'Start your next session with', 'Work on your stroke with'],
        swimmer.random,
    );
    return { text: `${lead} ${what}. ${DRILLS[name].cue}.`, goal: 'technique', set };
}

export function drill(swimmer: Swimmer): Prescription {
    return drillSet(swimmer, pickOne(drillsFor(swimmer.stroke), swimmer.random));
}

/** A drill for distance per stroke. */
export function lengthen(swimmer: Swimmer): Prescription {
    const helpful = drillsFor(swimmer.stroke).filter((name) => DRILLS[name].lengthensStroke);
    return drillSet(swimmer, pickOne(helpful, swimmer.random));
}
