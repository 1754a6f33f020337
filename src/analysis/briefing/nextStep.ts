/** Chooses the one thing to swim next. */
import { maxBy, minBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { DRILLS, drillsFor } from '../../data/drills';
import type { NextStep, NextStepReason } from '../../models/briefing';
import type { Insight } from '../../models/insight';
import type { Repeat } from '../../models/session';
import { isRaceStroke, isTechniqueWork, type Stroke } from '../../models/swim';
import { median } from '../../utils/maths';
import { fromMetres, fromMetricPace } from '../../utils/units';
import { type CoachFacts, isTooLittle } from '../insights/focus';
import { paceIn, usualRestAfter } from '../insights/likeSwims';
import { LEARNER_PACE_SEC, LEAST_FOR_A_VERDICT } from '../insights/pacing';
import { firstOf, lastOf } from '../insights/times';
import { mostSwumStroke } from '../metrics/strokeTotals';
import { distanceOf } from '../metrics/totals';
import { distanceIn, workOf } from '../session/blocks';
import { moveOn } from './moveOn';
import { aLittleFurther } from './moves';
import {
    askForRepeats,
    inWholeLengths,
    onTheClock,
    soundReference,
    type Wish,
    withinReach,
} from './setsToSwim';
import { leftOutOf, swimsUntimed } from './subject';
import { NEARLY_ALL } from './today';

const USUAL_DISTANCES = [25, 50, 100, 150, 200, 300, 400, 500, 800, 1000];
const TEST_SET = { reps: 8, distance: 100, restSec: 15 };
const DRILL_SET = { reps: 6, distance: 50 };

/** From this many more strokes a length, the stroke is put right before a fade. */
const PLAIN_DRIFT = 2;
const REST_SEC = 20;
const NEAR_ITS_PACE = 1.008;
const SHORT_SESSION = 800;

/** Well inside Z1, and the middle of Z2. */
const OF_REFERENCE = { 1: 1.2, 2: 1.1 };

/** Modest repeats that the swimmer can surely do: about a third of this swim, or of a usual one if that is longer. */
function modestSet({ swim, blocks, strokes, score }: CoachFacts, wanted = 100): Wish {
    const size = Math.max(distanceOf(swim), fromMetres(score.usualMetres ?? 0, swim.pool.unit));
    const longest =
        swim.totalsOnly || size > distanceOf(swim) * 2
            ? wanted
            : Math.max(...workOf(blocks).map(({ distance }) => distance));
    const distance = inWholeLengths(Math.min(wanted, longest, size < SHORT_SESSION ? 50 : wanted), swim.pool);
    const stroke = mostSwumStroke(strokes) === 'breast' ? 'breast' : 'free';
    return {
        reps: clamp(2 * Math.round(size / distance / 6), 4, stroke === 'free' ? 8 : 4),
        distance,
        stroke,
        restSec: Math.max(REST_SEC, onTheClock(usualRestAfter(workOf(blocks), blocks) ?? 0)),
    };
}

/** Equal repeats in place of some swims: their middle distance, as far in all, on their usual rest. */
function evenedOut(swims: readonly Repeat[], stroke: Stroke, { swim, focus }: CoachFacts): Wish {
    const middle = median(swims.map(({ distance }) => distance));
    const isCommon = swims.filter(({ distance }) => distance === middle).length * 2 >= swims.length;
    const usual = minBy(USUAL_DISTANCES, (distance) => Math.abs(distance - middle)) ?? middle;
    const round = middle > 150 && middle % 50 !== 0 ? Math.round(middle / 100) * 100 : middle;
    const distance = inWholeLengths(isCommon ? round : usual, swim.pool);
    const reps = clamp(Math.round(distanceIn(swims) / distance), 1, isCommon ? 12 : 8);
    const restSec = usualRestAfter(swims, focus.blocks);
    return { reps, distance, stroke, restSec: restSec && reps > 1 ? onTheClock(restSec) : null };
}

/** A modest set at a multiple of the reference pace, for when today's swimming is not the thing to build on. */
function modestSetIn(zone: 1 | 2, reason: NextStepReason, facts: CoachFacts): NextStep {
    const set = modestSet(facts);
    const reference = soundReference(facts);
    const isItsStroke = set.stroke === 'free' || set.stroke === reference?.from?.stroke;
    const paceSec =
        reference &&
        isItsStroke &&
        fromMetricPace(reference.secPer100M, facts.swim.pool.unit) * OF_REFERENCE[zone];
    return askForRepeats(
        reason,
        { ...set, timeSec: paceSec ? (paceSec * set.distance) / 100 : null, feel: zone },
        facts,
    );
}

function lengthenStroke(stroke: Stroke, facts: CoachFacts): NextStep {
    const helpful = drillsFor(isRaceStroke(stroke) ? stroke : 'free').filter(
        (name) => DRILLS[name].lengthensStroke,
    );
    const drill = helpful.includes('catch-up') ? 'catch-up' : helpful[0];
    const set = modestSet(facts, DRILL_SET.distance);
    const reps = Math.min(set.reps, DRILL_SET.reps);
    return askForRepeats(
        'lengthen-stroke',
        { ...set, reps, restSec: REST_SEC, stroke: 'drill', drill, feel: 1 },
        facts,
    );
}

/** The test's pace is the better reference, whether or not the swimmer has taken it yet. */
function atTestPace(stroke: Stroke, paceSec: number, facts: CoachFacts): NextStep {
    const distance = inWholeLengths(TEST_SET.distance, facts.swim.pool);
    const wish: Wish = {
        ...TEST_SET,
        distance,
        stroke,
        timeSec: (paceSec * distance) / 100,
        feel: 3,
    };
    return { ...askForRepeats('use-test', wish, { ...facts, reference: null }), zoneBy: 'test' };
}

/** A swimmer who logs only totals is asked for times once, and then for a little more distance. */
function afterTotals(facts: CoachFacts): NextStep {
    const { swim } = facts;
    const stroke = swim.laps[0]?.stroke ?? 'free';
    if (!swimsUntimed(facts)) {
        const set = modestSet(facts);
        return askForRepeats('time-it', isRaceStroke(stroke) ? { ...set, stroke } : set, facts);
    }
    const distance = inWholeLengths(aLittleFurther(distanceOf(swim)), swim.pool);
    return askForRepeats('add-distance', { reps: 1, distance, stroke }, facts);
}

/** With no time to build on, the step is to get one. */
function withoutTimes(facts: CoachFacts, said: readonly Insight[]): NextStep {
    const swims = workOf(facts.focus.blocks).filter(({ stroke }) => !isTechniqueWork(stroke));
    const why = leftOutOf(swims, facts.swim.pool)?.why;
    const isTyped = facts.swim.source === 'manual';
    if (facts.mostlyInDoubt)
        return askForRepeats(isTyped ? 'check-entry' : 'check-pool', modestSet(facts), facts);
    if (facts.swim.totalsOnly) return afterTotals(facts);
    if (!why) return askForRepeats('full-stroke', modestSet(facts, DRILL_SET.distance), facts);

    const sound = said.find((insight) => insight.kind === 'sound_lengths');
    const isAllTooQuick = facts.doubts.every(({ kind }) => kind === 'beats-best');
    const set =
        facts.focus.scope === 'swim' ||
        (why === 'doubted' && !sound && distanceIn(swims) * 2 < distanceOf(facts.swim))
            ? modestSet(facts)
            : evenedOut(swims, maxBy(swims, ({ distance }) => distance)?.stroke ?? 'free', facts);
    if (why === 'estimated' && swimsUntimed(facts)) {
        const more =
            set.reps > 2
                ? { reps: set.reps + 1 }
                : { distance: inWholeLengths(aLittleFurther(set.distance), facts.swim.pool) };
        return askForRepeats('add-distance', { ...set, ...more }, facts);
    }
    const doubted = isTyped
        ? 'check-entry'
        : isAllTooQuick
          ? 'confirm'
          : sound?.trend === 'slower'
            ? 'start-slower'
            : 'clean-turns';
    const soundSec = sound?.stroke === set.stroke ? Math.ceil((sound.paceSec * set.distance) / 100) : null;
    // A time well off the pace just quoted would only puzzle.
    const timeSec =
        soundSec && withinReach(set, soundSec, facts) <= soundSec * NEAR_ITS_PACE ? soundSec : null;
    return askForRepeats(
        why === 'kit' ? 'no-kit' : facts.doubts.length > 0 ? doubted : 'time-it',
        { ...set, timeSec },
        facts,
    );
}

/** At their own pace, but no harder than the reference pace. */
function addStructure(
    swims: readonly Repeat[],
    stroke: Stroke,
    paceSec: number,
    facts: CoachFacts,
): NextStep {
    const set = evenedOut(swims, stroke, facts);
    const referenceSec = fromMetricPace(soundReference(facts)?.secPer100M ?? 0, facts.swim.pool.unit);
    return askForRepeats(
        'add-structure',
        { ...set, timeSec: Math.ceil((Math.max(paceSec, referenceSec) * set.distance) / 100) },
        facts,
    );
}

/** A few swims of distances that no board would ask for together. */
function isByChance({ focus: { blocks, likes, key }, swim }: CoachFacts): boolean {
    if (
        key?.times.length !== 1 ||
        swim.source === 'manual' ||
        likes.some(({ swims }) => swims[0].stroke !== key.stroke)
    )
        return false;
    const swims = workOf(blocks);
    return (
        swims.length > 1 &&
        swims.length < 5 &&
        swims.some(({ distance }) => distance > 200 && distance % 50 !== 0)
    );
}

/** `said` are the insights that the briefing speaks of, so that a step never follows from one that it doesn't. */
export function nextStepOf(facts: CoachFacts, said: readonly Insight[]): NextStep {
    if (said.some(({ kind }) => kind === 'volume_jump')) return modestSetIn(1, 'recover', facts);
    if (isTooLittle(facts) || (facts.session.kind === 'recovery' && !facts.mostlyInDoubt))
        return modestSetIn(2, 'pick-up', facts);
    for (const insight of said) {
        if (insight.kind === 'sound_lengths' && facts.focus.scope === 'distance')
            return addStructure(workOf(facts.blocks), insight.stroke, insight.paceSec, facts);
        if (
            insight.kind === 'stroke_drift' &&
            (insight.late - insight.early >= PLAIN_DRIFT || !said.some(({ kind }) => kind === 'pace_drop'))
        )
            return lengthenStroke(insight.stroke, facts);
        if (insight.kind === 'test' && insight.paceSec !== null)
            return atTestPace(insight.stroke, insight.paceSec, facts);
    }

    const { key, likes, isLoose, work, blocks } = facts.focus;
    const like = likes[0];
    if (!key || !like || facts.mostlyInDoubt) return withoutTimes(facts, said);
    const ofItsStroke = isLoose ? work.filter(({ stroke }) => stroke === key.stroke) : [];
    if (ofItsStroke.length >= LEAST_FOR_A_VERDICT)
        return addStructure(ofItsStroke, key.stroke, paceIn(ofItsStroke), facts);
    // A learner's odd lines were no set, so they are not asked for again.
    if (
        paceIn(work) >= LEARNER_PACE_SEC &&
        blocks.length > 2 &&
        like.swims.length >= LEAST_FOR_A_VERDICT &&
        lastOf(key.laps) - firstOf(key.laps) >= key.laps.length &&
        !said.some(({ kind }) => kind === 'long_rests') &&
        facts.swim.source !== 'manual' &&
        like.distance < distanceIn(work) * NEARLY_ALL
    )
        return askForRepeats(
            'add-structure',
            {
                ...evenedOut(like.swims, key.stroke, facts),
                distance: key.distance,
                timeSec: Math.ceil(median(key.times)),
            },
            facts,
        );
    if (isByChance(facts) && !said.some(({ kind }) => kind === 'positive_split'))
        return addStructure(workOf(facts.focus.blocks), key.stroke, paceIn(work), facts);
    return moveOn(key, like, facts, said);
}
