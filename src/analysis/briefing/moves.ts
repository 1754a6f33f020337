/** The small steps that can be taken from the set that was swum. Each is null where it doesn't suit. */
import { clamp, mean } from 'es-toolkit/math';
import type { NextStep, NextStepReason } from '../../models/briefing';
import type { Alike } from '../../models/insight';
import { fromMetricPace } from '../../utils/units';
import { distanceOf } from '../metrics/totals';
import { lineDistance } from '../session/lines';
import { askForRepeats, inWholeLengths, onTheClock, type Wish, withinReach } from './setsToSwim';
import { again, type Today } from './today';

/** A set of this many repeats, or this far, is long enough. Short repeats go in pairs. */
const GROWS = { belowReps: 10, belowDistance: 1600, fromTwoUpTo: 200, inPairsUpTo: 50, inPairsFrom: 6 };

/** A second off a swim shorter than this is no small step. */
const QUICKER = { secPer100: 1, shortest: 50 };

/** Of the reference pace. */
const STEADY = 1.08;

const LESS_REST = { fromSec: 20, share: 0.2, offSendOffSec: 5 };

/** A single swim grows only once it is a long one, or most of the session. */
const FURTHER = { share: 0.1, shortStep: 50, longStep: 100, mostSteps: 2, from: 800, ofSession: 0.5 };

/** A single swim in pieces is a little quicker, and further in all. */
const BROKEN = { from: 200, leastReps: 4, longFrom: 600, most: 2000, growth: 1.3, secPer100: 1, restSec: 20 };

const REPEATABLE = 1.04;
const IN_PIECES = 0.985;
const FULL_REST_SEC = 60;

const AN_HOUR = { sec: 3600, withinSec: 30 };

/** A step is not taken at a slower time than it wanted. */
function inReach(
    today: Today,
    reason: NextStepReason,
    change: Partial<Wish> & { timeSec: number },
): NextStep | null {
    const targetSec = withinReach(Object.assign({ ...today.wish }, change), change.timeSec, today.facts);
    return targetSec === change.timeSec ? again(today, reason, change) : null;
}

export function quicker(
    today: Today,
    reason: NextStepReason,
    secPer100 = QUICKER.secPer100,
): NextStep | null {
    const { distance, timeSec } = today.wish;
    const wantedSec = Math.min(Math.round(timeSec - (secPer100 * distance) / 100), Math.round(timeSec) - 1);
    const step =
        distance >= QUICKER.shortest &&
        !today.isAtBest &&
        (distance > QUICKER.shortest || today.wish.reps < 3 || wantedSec >= today.bestSec)
            ? inReach(today, reason, { timeSec: wantedSec })
            : null;
    if (step) step.savedSec = Math.round(timeSec) - wantedSec;
    return step;
}

/** A little easier, towards Z2. */
export function settleIn(today: Today): NextStep {
    const { facts, wish } = today;
    // Sprints can't be swum steadily, so they stay as they were.
    if (wish.feel || wish.distance <= QUICKER.shortest) return again(today, 'settle-in');
    const pace = facts.reference?.provisional ? facts.paceOffer : facts.reference;
    const steadySec =
        (fromMetricPace(pace?.secPer100M ?? 0, facts.swim.pool.unit) * STEADY * wish.distance) / 100;
    return again(today, 'settle-in', {
        timeSec: clamp(Math.ceil(steadySec), wish.timeSec, wish.timeSec * REPEATABLE),
        feel: 2,
    });
}

export function moreRepeats(today: Today, whateverItsSize = false): NextStep | null {
    const { reps, distance } = today.wish;
    const hasRoom = reps < GROWS.belowReps && reps * distance < GROWS.belowDistance;
    const isSmallStep = reps > 2 || (reps === 2 && distance <= GROWS.fromTwoUpTo);
    if (today.blocks.length > 0 || !isSmallStep || !(hasRoom || whateverItsSize)) return null;
    const more = distance <= GROWS.inPairsUpTo && reps >= GROWS.inPairsFrom && reps % 2 === 0 ? 2 : 1;
    return again(today, 'add-repeat', { reps: reps + more });
}

export function anotherRound(today: Today): NextStep | null {
    const [block] = today.blocks;
    if (!block || today.blocks.length > 1 || block.rounds < 3 || lineDistance(block) >= GROWS.belowDistance)
        return null;
    const step = again(today, 'add-round');
    const rounds = block.rounds + 1;
    if (step.focusSet.rounds !== block.rounds) return null;
    return {
        ...step,
        lines: step.lines.map((line) => ({ ...line, rounds })),
        key: { ...step.key, reps: Math.round((step.key.reps * rounds) / block.rounds) },
        focusSet: { ...step.focusSet, rounds },
    };
}

export function lessRest(today: Today, fromSec = LESS_REST.fromSec): NextStep | null {
    const { restSec, sendOffSec } = today.wish;
    if (!restSec || restSec < fromSec || today.facts.session.kind === 'sprint') return null;
    const cutSec = sendOffSec ? LESS_REST.offSendOffSec : onTheClock(restSec * LESS_REST.share);
    return again(today, 'less-rest', {
        restSec: restSec - cutSec,
        sendOffSec: sendOffSec && sendOffSec - cutSec,
    });
}

/** Swum for distance against the clock. */
export const isAnHourSwim = ({ times }: Alike) =>
    times.length === 1 && Math.abs(mean(times) - AN_HOUR.sec) <= AN_HOUR.withinSec;

const isOneSwim = ({ blocks, wish }: Today) => blocks.length === 0 && wish.reps === 1;

export function aLittleFurther(distance: number): number {
    const step = distance < FURTHER.from ? FURTHER.shortStep : FURTHER.longStep;
    const steps = clamp(Math.floor((distance * FURTHER.share) / step), 1, FURTHER.mostSteps);
    return (Math.round(distance / step) + steps) * step;
}

export function further(today: Today): NextStep | null {
    const { swim } = today.facts;
    const { distance, timeSec } = today.wish;
    if (!isOneSwim(today) || distance < Math.min(FURTHER.from, distanceOf(swim) * FURTHER.ofSession))
        return null;
    const longer = inWholeLengths(aLittleFurther(distance), swim.pool);
    if (longer <= distance) return null;
    return inReach(today, 'go-further', {
        distance: longer,
        timeSec: Math.ceil((timeSec * longer) / distance),
    });
}

/** One hard swim is not swum again as it stands: a short one is repeated a little slower, and a long one in pieces. */
export function intoRepeats({ facts, wish, isAtBest }: Today): NextStep {
    const isLong = wish.distance > BROKEN.from;
    const distance = isLong
        ? inWholeLengths(wish.distance < BROKEN.longFrom ? 100 : 200, facts.swim.pool)
        : wish.distance;
    const timeSec = Math.ceil(
        ((wish.timeSec * distance) / wish.distance) *
            (!isLong ? REPEATABLE : wish.stroke === 'mixed' ? 1 : IN_PIECES),
    );
    const reps = Math.max(
        distance < BROKEN.from ? BROKEN.leastReps : 3,
        Math.round(Math.min(BROKEN.most, wish.distance * 1.5) / distance),
    );
    const restSec = isLong ? BROKEN.restSec : FULL_REST_SEC;
    return askForRepeats(
        isAtBest ? 'from-a-best' : isLong ? 'in-pieces' : 'into-repeats',
        { reps, distance, stroke: wish.stroke, timeSec, restSec, feel: 4 },
        facts,
    );
}

export function inPieces(today: Today): NextStep | null {
    const { distance: whole, timeSec, stroke } = today.wish;
    if (!isOneSwim(today) || whole < BROKEN.from || today.isPart || stroke === 'im') return null;
    const distance = inWholeLengths(
        whole < BROKEN.longFrom ? 100 : whole < BROKEN.most ? 200 : 400,
        today.facts.swim.pool,
    );
    return inReach(today, 'in-pieces', {
        reps: Math.max(BROKEN.leastReps, Math.round(Math.min(BROKEN.most, whole * BROKEN.growth) / distance)),
        distance,
        timeSec: Math.floor(distance * (timeSec / whole - BROKEN.secPer100 / 100)),
        restSec: BROKEN.restSec,
    });
}
