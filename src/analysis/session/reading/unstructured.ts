/** Swims that followed no board: their distances came by chance. */
import { distanceIn } from '../blocks';
import type { Stretch } from './mainSet';
import { meanOf, type MeasuredRepeat, type Repeats } from './repeats';

const PIECES = { least: 5, long: 400, shortest: 150, share: 0.8, paceSlack: 0.15 };

/** Where nothing has a pattern, one or two swims are a main set only if they are this much of the session, or this much harder. */
const LONE_SET = { leastShare: 0.3, half: 0.48, slack: 0.07, leastDistance: 200, harder: 0.04 };

/** At this pace, in a swim this short, times vary widely with no change of aim. */
const LEARNER = {
    secPer100: 135,
    longest: 1500,
    mostSwims: 14,
    ofOneDistance: 0.5,
    ofMainSet: 0.6,
    easier: 0.08,
};
const CLOSE_TOGETHER = 5;
const TOO_SHORT_FOR_PARTS = 200;

/** A distance that comes three times close together, two that come again in order, or three that step evenly. */
function hasAPattern(repeats: Repeats): boolean {
    const counts = repeats.map((repeat) => repeat.lengthCount);
    return counts.some((count, index) => {
        const next = counts[index + 1] ?? NaN;
        const step = next - count;
        if (counts[index + 2] === next + step && (step === 0 || count % step === 0)) return true;
        const second = counts.indexOf(count, index + 1);
        if (second < 0) return false;
        const third = counts.indexOf(count, second + 1);
        return (third > 0 && third <= index + CLOSE_TOGETHER) || (step !== 0 && counts[second + 1] === next);
    });
}

/** Long pieces of one stroke, none far from their common pace, and next to nothing else. */
export function isOneSwimWithStops(repeats: Repeats, total: number): boolean {
    if (repeats.length < PIECES.least || total < repeats.length * PIECES.shortest || hasAPattern(repeats))
        return false;
    const longest = repeats.reduce((a, b) => (b.distance > a.distance ? b : a));
    if (longest.distance < PIECES.long || longest.stroke === 'mixed' || longest.typed) return false;
    const pieces = repeats.filter(
        ({ stroke, distance, logPace, swum }) =>
            stroke === longest.stroke &&
            distance >= PIECES.shortest &&
            Math.abs(logPace - longest.logPace) <= PIECES.paceSlack &&
            !swum[0].kit,
    );
    return (
        new Set(pieces.map(({ distance }) => distance)).size >
            (pieces.filter(({ distance }) => distance % 100 === 0).length > 1 ? 3 : 2) &&
        distanceIn(pieces) >= total * PIECES.share
    );
}

const sizeOf = ({ distance }: MeasuredRepeat, repeats: Repeats) =>
    distanceIn(repeats.filter((other) => other.distance === distance && !other.isTechnique));

const isMostlyOneDistance = (repeats: Repeats, total: number) =>
    repeats.some(
        (repeat) => sizeOf(repeat, repeats) >= total * LEARNER.ofOneDistance && repeat.distance * 3 <= total,
    );

function isALearners(repeats: Repeats, total: number): boolean {
    if (total > LEARNER.longest || repeats[0]?.typed) return false;
    const fullStroke = repeats.filter(({ isTechnique }) => !isTechnique);
    return Math.exp(meanOf(fullStroke, 'logPace')) * 100 >= LEARNER.secPer100;
}

/** Several swims, with much plainly easier swimming around them. */
function isSetApart(main: Repeats, repeats: Repeats): boolean {
    const around = repeats.filter((repeat) => !main.includes(repeat));
    return (
        main.length > 3 &&
        distanceIn(around) * 4 > distanceIn(main) &&
        meanOf(around, 'ease') > meanOf(main, 'ease') + LEARNER.easier
    );
}

/** With no pattern, a stretch is a main set only if a swim in it is large or hard. */
function standsAlone(main: Repeats, total: number, sessionEase: number): boolean {
    return main.some((repeat) => {
        const { stroke, ease, distance, trusted } = repeat;
        const isHard =
            stroke === 'free' &&
            trusted &&
            sessionEase - ease >= LONE_SET.harder &&
            sizeOf(repeat, main) >= LONE_SET.leastDistance &&
            distance % 50 === 0;
        return isHard || sizeOf(repeat, main) >= total * LONE_SET.leastShare;
    });
}

/** A swim that is half of the session is no warm-up or cool-down unless it was plainly the easier. */
function isNoEasier(half: MeasuredRepeat, main: Repeats): boolean {
    const slack = half.trusted ? LONE_SET.slack : LONE_SET.slack / 2;
    return !main.includes(half) && half.ease <= meanOf(main, 'ease') + slack;
}

/** The strongest stretch where it is a set at all. Failing that the largest swim, or nothing. */
export function mainSetIn(
    repeats: Repeats,
    strongest: Stretch,
    total: number,
    sessionEase: number,
): Stretch | null {
    const main = repeats.slice(strongest[0], strongest[1] + 1);
    if (total <= TOO_SHORT_FOR_PARTS && hasAPattern(repeats)) return [0, repeats.length - 1];
    const isLearner = isALearners(repeats, total);
    if (isLearner && isMostlyOneDistance(repeats, total) && !isSetApart(main, repeats))
        return [0, repeats.length - 1];
    const half = repeats.findIndex(({ distance }) => distance >= total * LONE_SET.half);
    if (half >= 0 && isNoEasier(repeats[half] as MeasuredRepeat, main)) return [half, half];

    // A learner's swims fall into short patterns by chance.
    const mayBeChance = isLearner && distanceIn(main) < total * LEARNER.ofMainSet;
    if (!mayBeChance && hasAPattern(main)) return strongest;
    const areOddSwims =
        mayBeChance && main.length > 3 && main.every((repeat) => sizeOf(repeat, main) < repeat.distance * 3);
    if (!areOddSwims && standsAlone(main, total, sessionEase)) return strongest;
    const isRound = main.every(({ distance, trusted }) => trusted && distance % 50 === 0);
    if ((isRound || repeats.length > LEARNER.mostSwims) && !isLearner && hasAPattern(repeats))
        return strongest;
    const large = repeats.findIndex(
        ({ distance, stroke }) => distance >= total * LONE_SET.leastShare && stroke !== 'mixed',
    );
    return large < 0 ? null : [large, large];
}
