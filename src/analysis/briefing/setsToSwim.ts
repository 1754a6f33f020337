/** Turns a wish for a set into one that can be swum: a time within reach, and the zone of that time. */
import type { NextStep, NextStepReason } from '../../models/briefing';
import { goalOfZone, type SetToSwim } from '../../models/focusSet';
import type { Reference } from '../../models/pace';
import type { Line, Repeat, SwumBlock } from '../../models/session';
import type { Summary } from '../../models/summary';
import { exactLengthOf, isRaceStroke, isTechniqueWork, type Pool, type Stroke } from '../../models/swim';
import type { Zone } from '../../models/zone';
import { toMetres, toMetricPace } from '../../utils/units';
import { quickestAllowedSec } from '../history/bestLaps';
import { RECENT_MS } from '../history/history';
import type { CoachFacts } from '../insights/focus';
import { lineOfBlock, paceIn } from '../insights/likeSwims';
import { mostSwumStroke } from '../metrics/strokeTotals';
import { distanceOfLengths, movingSecOf, pacePer100 } from '../metrics/totals';
import { zoneOf } from '../metrics/zones';
import { repeatsIn } from '../session/blocks';
import { repeatsLine } from '../session/lines';

export interface Wish extends Partial<Pick<SetToSwim, 'restSec' | 'sendOffSec' | 'drill'>> {
    reps: number;
    distance: number;
    stroke: Stroke;
    /** The time wanted for each. Without one, the set goes by feel. */
    timeSec?: number | null;
    /** The best that one of them took today in that stroke, which proves any slower time. */
    swumSec?: number;
    /** The zone to name where the time can't tell it. */
    feel?: Zone;
}

type Rounds = Pick<NextStep['focusSet'], 'rounds' | 'sets'>;

const CLOCK_STEP_SEC = 5;
const LONGEST_SPRINT = 50;
const STEADY_FROM = 800;
const MOST_SETS_IN_A_ROUND = 16;

/** To the nearest five seconds of the pace clock. */
export function onTheClock(seconds: number): number {
    return Math.max(1, Math.round(seconds / CLOCK_STEP_SEC)) * CLOCK_STEP_SEC;
}

export function inWholeLengths(distance: number, pool: Pool): number {
    return distanceOfLengths(Math.max(1, Math.round(distance / exactLengthOf(pool))), pool);
}

/** Not one that is provisional, nor an automatic one that a swim with no set in it beat by a zone on average. */
export function soundReference({ reference, focus, swim }: CoachFacts): Reference | null {
    if (!reference || reference.provisional) return null;
    const isOutswum =
        reference.from &&
        focus.isLoose &&
        zoneOf(toMetricPace(paceIn(focus.work), swim.pool.unit), reference.secPer100M) === 5;
    return isOutswum ? null : reference;
}

function zoneFor({ distance, feel }: Wish, targetSec: number | null, facts: CoachFacts): Zone {
    const { reference, paceOffer, session, swim } = facts;
    const isSprint = reference !== null && session.kind === 'sprint' && distance <= LONGEST_SPRINT;
    const pace = reference?.provisional ? paceOffer : soundReference(facts);
    if (!targetSec || !pace) return feel ?? (isSprint ? 5 : 2);
    const zone = zoneOf(pacePer100(targetSec, toMetres(distance, swim.pool.unit)), pace.secPer100M);
    if (pace !== paceOffer) return zone;
    if (distance >= STEADY_FROM) return 2;
    // A suggested pace is too rough a guess to call a working pace easy, or anything a sprint.
    return zone === 1 ? (feel === 1 ? 1 : 2) : zone === 5 && !isSprint ? 4 : zone;
}

function bestOf(swims: readonly Repeat[]): number {
    return swims.reduce(
        (best, { timeSec, swum, stroke }) =>
            timeSec < best && swum.length === 1 && swum[0]?.stroke === stroke ? timeSec : best,
        Infinity,
    );
}

/** In whole seconds. The search goes back from today, and ends at the first swim that proves the time. */
export function withinReach(
    wish: Wish,
    timeSec: number,
    { swim, ownBestLaps, history: { recent } }: CoachFacts,
): number {
    const wantedSec = Math.max(1, Math.round(timeSec));
    if (wantedSec > (wish.swumSec ?? Infinity)) return wantedSec;
    const { unit } = swim.pool;
    let allowedSec = quickestAllowedSec(ownBestLaps, wish, unit) ?? Infinity;
    for (let index = recent.length - 1; allowedSec > wantedSec && index >= 0; index--) {
        const { startAt, bestLaps } = recent[index] as Summary;
        if (startAt >= swim.startAt - RECENT_MS)
            allowedSec = Math.min(allowedSec, quickestAllowedSec(bestLaps, wish, unit) ?? Infinity);
    }
    return allowedSec > wantedSec && allowedSec < Infinity ? allowedSec : wantedSec;
}

export function setToSwim(wish: Wish, facts: CoachFacts): SetToSwim {
    const { reps, distance, stroke, timeSec, restSec = null, drill = null } = wish;
    const targetSec = timeSec ? withinReach(wish, timeSec, facts) : null;
    const zone = zoneFor(wish, targetSec, facts);
    const sendOffSec = wish.sendOffSec
        ? Math.max(wish.sendOffSec, onTheClock((targetSec ?? 0) + CLOCK_STEP_SEC))
        : null;
    return { reps, distance, stroke, zone, targetSec, restSec, sendOffSec, drill };
}

function stepOf(
    reason: NextStepReason,
    key: SetToSwim,
    lines: Line[],
    { rounds, sets }: Rounds,
    facts: CoachFacts,
): NextStep {
    const reference = key.targetSec !== null && soundReference(facts);
    const isSlowerStroke =
        reference &&
        key.zone <= (key.stroke === 'mixed' ? 2 : 3) &&
        key.stroke !== 'free' &&
        key.stroke !== reference.from?.stroke;
    const stroke =
        [key.stroke, facts.focus.key?.stroke ?? 'mixed'].find(isRaceStroke) ?? mostSwumStroke(facts.strokes);
    const { length, unit } = facts.swim.pool;
    // Strava gives no strokes, and a watch's mixed laps may have been read as one stroke.
    const isStrokeUnknown =
        key.stroke === 'mixed' &&
        (facts.swim.source === 'strava' ||
            (sets.length === 1 &&
                facts.focus.key?.distance === key.distance &&
                facts.focus.key.stroke !== 'mixed'));
    return {
        reason,
        lines: isStrokeUnknown ? lines.map((line) => ({ ...line, strokes: [] })) : lines,
        key,
        toldBy: 'nothing',
        zoneBy:
            !facts.reference && !facts.paceOffer
                ? 'name'
                : !reference
                  ? 'feel'
                  : isSlowerStroke
                    ? 'slower-stroke'
                    : 'pace',
        focusSet: {
            goal: key.drill ? 'technique' : goalOfZone(key.zone),
            stroke,
            pool: { length, unit },
            rounds,
            sets,
        },
    };
}

/** Plain repeats. */
export function askForRepeats(reason: NextStepReason, wish: Wish, facts: CoachFacts): NextStep {
    const key = setToSwim(wish, facts);
    const line = repeatsLine(key.reps, key.distance, key.stroke);
    if (key.sendOffSec) line.sendOffSec = key.sendOffSec;
    return stepOf(reason, key, [line], { rounds: 1, sets: [key] }, facts);
}

const isAlike = (a: SetToSwim, b: SetToSwim) =>
    a.distance === b.distance && a.stroke === b.stroke && a.zone === b.zone && a.targetSec === b.targetSec;

const isSame = (a: SetToSwim, b?: SetToSwim) => a.reps === b?.reps && isAlike(a, b);

/** The shortest run of sets that repeats to give them all. The last round may lack its easy swim. */
function inRounds(sets: SetToSwim[]): Rounds {
    for (let size = 1; size <= Math.min(MOST_SETS_IN_A_ROUND, Math.ceil(sets.length / 2)); size++) {
        const missing = (size - (sets.length % size)) % size;
        const isWhole = missing === 0 || (missing === 1 && sets[size - 1]?.targetSec === null);
        if (isWhole && sets.every((set, index) => isSame(set, sets[index % size])))
            return { rounds: Math.ceil(sets.length / size), sets: sets.slice(0, size) };
    }
    return { rounds: 1, sets };
}

/** For a swim that has no time to go by. */
function byFeel({ distance, stroke, easy, trusted }: Repeat, key: SetToSwim): SetToSwim {
    if (!easy && !trusted && distance === key.distance && stroke === key.stroke) return key;
    const zone = easy || isTechniqueWork(stroke) ? 1 : 2;
    return {
        reps: 1,
        distance,
        stroke: easy ? 'free' : stroke,
        zone,
        targetSec: null,
        restSec: null,
        sendOffSec: null,
        drill: null,
    };
}

/** Blocks again as they were swum, with the wish for their key repeats. All else keeps today's times. */
export function askForBlocks(
    reason: NextStepReason,
    blocks: readonly SwumBlock[],
    wish: Wish,
    facts: CoachFacts,
): NextStep {
    const key = setToSwim(wish, facts);
    const byFirstLap: SetToSwim[] = [];
    facts.focus.likes.forEach(({ swims, toldBy }) => {
        const { distance, stroke } = swims[0];
        const isKey = distance === key.distance && stroke === key.stroke && toldBy !== 'steady';
        const set = isKey
            ? key
            : setToSwim(
                  {
                      reps: swims.length,
                      distance,
                      stroke,
                      timeSec: movingSecOf(swims) / swims.length,
                      swumSec: bestOf(swims),
                      restSec: key.restSec,
                  },
                  facts,
              );
        swims.forEach(({ laps }) => (byFirstLap[laps.first] = set));
    });
    const sets: SetToSwim[] = [];
    let last: SetToSwim | undefined;
    repeatsIn(blocks).forEach((repeat) => {
        const set = byFirstLap[repeat.laps.first] ?? byFeel(repeat, key);
        if (last && isAlike(last, set)) last.reps++;
        else sets.push((last = { ...set, reps: 1 }));
    });
    const lines = blocks
        .map(lineOfBlock)
        .map((line) => (line.sendOffSec && key.sendOffSec ? { ...line, sendOffSec: key.sendOffSec } : line));
    const [only] = lines;
    if (only?.shape === 'repeats' && lines.length === 1 && facts.focus.key?.toldBy === 'speed')
        only.fast ??= facts.focus.key.times.length;
    return stepOf(reason, key, lines, inRounds(sets), facts);
}
