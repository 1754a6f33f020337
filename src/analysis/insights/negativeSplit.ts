/** The second half of an unbroken swim of 200 or more was 1% faster than the first. */
import type { Repeat, SwimSet } from '../../models/set';
import type { Pool } from '../../models/swim';
import { formatSplit } from '../../utils/format';
import { maxBy, roundFloatError } from '../../utils/maths';
import { spokenGap } from '../../utils/words';
import { writeSet } from '../sets/names';
import { meanTimeSec, pacedLengths, splitPer100 } from '../sets/pacing';
import { startedFast } from './fastStart';
import { figures, type InsightRule } from './finding';
import { setWhere, theSet, weightIn } from './setPhrases';

const LEAST_DISTANCE = 200;
const LEAST_GAIN = 0.01;
const QUICKEST_PUSH_OFF = 0.85;

function halvesOf(repeat: Repeat, pool: Pool) {
    const lengths = pacedLengths(repeat);
    const half = Math.floor(lengths.length / 2);
    const firstSec = splitPer100(lengths.slice(0, half), pool)?.timeSec ?? NaN;
    const secondSec = splitPer100(lengths.slice(-half), pool)?.timeSec ?? NaN;
    // A turn that the watch placed early makes the first length short and the second long, which would look like a slow half.
    const isSkewed =
        meanTimeSec(repeat.lengths.slice(0, 1)) < meanTimeSec(repeat.lengths) * QUICKEST_PUSH_OFF;
    return { repeat, firstSec, secondSec, gain: isSkewed ? 0 : roundFloatError(1 - secondSec / firstSec) };
}

function bestIn(set: SwimSet, pool: Pool) {
    if (!set.likeForLike || set.stroke === 'im' || Math.round(set.distance) < LEAST_DISTANCE)
        return undefined;
    if (set.verdict === 'faded' || startedFast(set)) return undefined;
    const isOneStroke = ({ stroke, lengths }: Repeat) =>
        stroke !== 'mixed' || lengths.every((length) => length.stroke === stroke);
    const gains = set.repeats
        .filter((repeat) => repeat.coarsestTiming === 1 && !repeat.doubted && isOneStroke(repeat))
        .map((repeat) => halvesOf(repeat, pool))
        .filter(({ gain }) => gain >= LEAST_GAIN);
    return maxBy(gains, ({ gain }) => gain);
}

export const negativeSplit: InsightRule = (facts) => {
    const { pool } = facts.swim;
    const set = setWhere(facts, (candidate) => bestIn(candidate, pool) !== undefined);
    const best = set && bestIn(set, pool);
    if (!set || !best) return null;

    const event = writeSet(1, set.distance, set.stroke);
    const isAlone = set.repeats.length === 1;
    const name = isAlone ? theSet(set, facts) : `the ${event} in lap ${best.repeat.laps.first + 1}`;
    const gap = spokenGap(best.firstSec - best.secondSec);
    return {
        kind: 'negative_split',
        tone: 'strength',
        set,
        laps: best.repeat.laps,
        weight: weightIn(set, facts, isAlone ? 64 : 44),
        chip: 'Negative split',
        text: `The ${event} came home ${gap} per 100 faster`,
        figures: figures({
            'First half, per 100': formatSplit(best.firstSec),
            'Second half, per 100': formatSplit(best.secondSec),
        }),
        headlines: [`You finished the ${event} faster than you began`, `A negative split in the ${event}`],
        sentences: [
            `The second half of ${name} beat the first by ${gap} per 100.`,
            `There was a negative split in ${name}, with the second half quicker by ${gap} per 100.`,
        ],
        advice: isAlone ? ['progress'] : [],
    };
};
