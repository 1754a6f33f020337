/** Runs every insight rule over a swim, and ranks what they find. */
import type { SwimFacts } from '../measureSwim';
import { comeback } from './comeback';
import { fastStart } from './fastStart';
import type { Finding, InsightRule } from './finding';
import { firstSwim } from './firstSwim';
import { longestSwim } from './longestSwim';
import { longRests } from './longRests';
import { negativeSplit } from './negativeSplit';
import { paceDrop } from './paceDrop';
import { personalRecord } from './personalRecord';
import { referenceImproved } from './referenceImproved';
import { sameSet } from './sameSet';
import { setDescended } from './setDescended';
import { setHeld } from './setHeld';
import { strokeDrift } from './strokeDrift';
import { strokeMix } from './strokeMix';
import { swolfBest } from './swolfBest';
import { techniqueDay } from './techniqueDay';
import { volumeJump } from './volumeJump';
import { zoneHeavy } from './zoneHeavy';

const RULES: readonly InsightRule[] = [
    personalRecord,
    setHeld,
    setDescended,
    paceDrop,
    fastStart,
    negativeSplit,
    strokeDrift,
    swolfBest,
    sameSet,
    zoneHeavy,
    referenceImproved,
    longestSwim,
    volumeJump,
    comeback,
    longRests,
    techniqueDay,
    strokeMix,
    firstSwim,
];

/** What the last briefing said is less of a discovery today. */
const SAID_LAST_TIME = 0.7;

export function findInsights(facts: SwimFacts): Finding[] {
    const said = facts.history.recent.at(-1)?.said ?? [];
    const rank = ({ kind, weight }: Finding) => (said.includes(kind) ? weight * SAID_LAST_TIME : weight);
    return RULES.flatMap((rule) => rule(facts) ?? []).sort((a, b) => rank(b) - rank(a));
}
