/** The set that was swum, as the ground for a next step, and how to ask for it again. */
import { mean } from 'es-toolkit/math';
import type { NextStep, NextStepReason } from '../../models/briefing';
import type { SwumBlock } from '../../models/session';
import { median } from '../../utils/maths';
import type { CoachFacts } from '../insights/focus';
import { paceIn, usualRestAfter } from '../insights/likeSwims';
import { LEARNER_PACE_SEC } from '../insights/pacing';
import type { Strand } from '../insights/strands';
import { distanceIn, repeatsIn } from '../session/blocks';
import { askForBlocks, askForRepeats, onTheClock, type Wish, withinReach } from './setsToSwim';
import { steadyRestSec } from './subject';

const NEARLY_AS_QUICK = 1.005;
const NEAR_A_RECORD = 0.025;

/** A main set under this share of its session is not all that there is to swim again. */
const SMALL_PART = 0.3;

/** With this share of a set of several lines, the key swims are asked for alone. */
export const NEARLY_ALL = 0.85;

/** The set as it was swum, with the like swims that a step is about. */
export interface Today {
    facts: CoachFacts;
    wish: Wish & { timeSec: number };
    /** They hold a new record, which another pool's times can't make easy to beat. */
    isAtBest: boolean;
    bestSec: number;
    isPart: boolean;
    toldBy: Strand['toldBy'];
    /** The lines to swim again, or none where those swims are the whole set. */
    blocks: readonly SwumBlock[];
}

export function todayOf({ swims: group, toldBy }: Strand, facts: CoachFacts): Today {
    const { blocks, lines, key } = facts.focus;
    const { distance, stroke } = group[0];
    const swum = repeatsIn(blocks);
    const isSet =
        lines.length > 0 &&
        !(
            (toldBy === 'speed' || (blocks.length > 2 && group.length > 2)) &&
            !group[0].typed &&
            !group[0].swum[0]?.inMainSet &&
            paceIn(group) >= LEARNER_PACE_SEC
        );
    const like =
        isSet && toldBy !== 'speed'
            ? swum.filter(
                  (other) =>
                      other.distance === distance &&
                      !other.easy &&
                      (other.stroke === stroke || group.some(({ laps }) => laps === other.laps)),
              )
            : group;
    const leastShare = blocks.length > 1 ? NEARLY_ALL : 1;
    const isPlain =
        !isSet ||
        (distanceIn(like) >= distanceIn(swum) * leastShare && blocks.every(({ rounds }) => rounds === 1));

    const sendOffSec = blocks.length === 1 ? blocks[0]?.sendOffSec : undefined;
    const restSec =
        isPlain || sendOffSec ? like.length > 1 && usualRestAfter(like, blocks) : steadyRestSec(blocks);
    const times = group.map(({ timeSec }) => timeSec);
    // One slow swim shouldn't set the pace of the rest.
    const timeSec = key?.pacing === 'held-but-one' ? Math.min(median(times), mean(times)) : mean(times);
    const wish = {
        reps: like.length,
        distance,
        stroke,
        timeSec,
        restSec: restSec ? onTheClock(restSec) : null,
        sendOffSec,
        feel: toldBy === 'speed' && isSet && facts.reference ? (4 as const) : undefined,
    };

    // Laps that the watch called mixed are no proof of what the swimmer can do in one stroke.
    const isBeyondItsStroke =
        group.some(({ swum }) => swum.length > 1 || swum[0]?.stroke !== stroke) &&
        withinReach(wish, timeSec, facts) > timeSec * NEARLY_AS_QUICK + 1;
    return {
        isPart: facts.focus.scope !== 'main' || distanceIn(swum) < facts.distance * SMALL_PART,
        bestSec: Math.min(...times),
        toldBy,
        facts,
        isAtBest: facts.records.some(
            (record) =>
                record.previousSec &&
                record.distance === distance &&
                record.stroke === stroke &&
                record.timeSec > timeSec * (1 - NEAR_A_RECORD),
        ),
        wish: isBeyondItsStroke ? { ...wish, stroke: 'mixed' } : wish,
        blocks: isPlain || isBeyondItsStroke ? [] : blocks,
    };
}

export function again(
    { facts, wish, blocks, isPart, isAtBest, toldBy }: Today,
    reason: NextStepReason,
    change: Partial<Wish> = {},
): NextStep {
    const wanted = Object.assign({ ...wish }, change);
    const step =
        blocks.length > 0
            ? askForBlocks(reason, blocks, wanted, facts)
            : askForRepeats(reason, wanted, facts);
    if (isAtBest && step.zoneBy === 'pace' && step.key.zone <= 2) step.zoneBy = 'near-best';
    const easedSec = Math.floor((step.key.targetSec ?? 0) - (wanted.timeSec ?? Infinity));
    step.isPart = isPart;
    step.isSameSet = blocks.length > 1 || blocks[0]?.shape === 'ladder';
    step.easedSec = Math.max(0, easedSec);
    if (blocks.length > 0) step.toldBy = toldBy;
    return step;
}
