/** Where one set ends and the next begins. The signs for and against add up to the logarithm of the odds. */
import { haveOneKit } from '../blocks';
import type { MeasuredRepeat, Repeats } from './repeats';
import type { Gap } from './ties';

/** What each sign adds. Those of effort count for each 10% of pace. */
const SIGN = {
    spannedHard: -3,
    inRounds: -2.5,
    fellow: -1.8,
    sameStroke: -0.6,
    technique: 2,
    longRest: 1.1,
    harder: 0.4,
    easier: 0.6,
    early: 1.9,
    earlyAndHarder: 0.8,
    late: 1.4,
    lateAndEasier: 0.9,
    intoFreestyle: 0.8,
    ladderStarts: 2.1,
    ladderEnds: 1.4,
    // Within a run of one distance.
    inRun: -2.2,
    inRunEcho: -1,
    inRunRest: 1.1,
    evenParts: -0.6,
    earlyButHard: -1.9,
    spacedRung: -1.3,
    mirrored: -1.5,
    startsRounds: 4.9,
    // Where the distance changes.
    bridged: -1.3,
    likeRung: -3.8,
    oneWay: -1.5,
    equalCounts: -1.2,
    equalSizes: -1.1,
    nearDistances: -1.5,
    runBefore: 0.3,
    runAfter: 0.5,
};

/** About where a warm-up ends, and how long a cool-down may be. */
const STRETCH = { warmUp: 700, ofShortSwim: 0.4, coolDown: 500 };

/** How many swims give the effort on each side of a gap. */
const SIDE_SWIMS = 3;

/** Within a run, swims with such fellows across the gap are never parted, but by a long rest. */
const SEAMLESS = { fellows: 1.33, rest: 0.3 };

/** Rests are compared with this added to each, as a few seconds either way mean nothing. */
const REST_CUSHION_SEC = 15;
const CHANGE_OF_KIT = 6;
const LONGEST_TELLING_RUN = 8;

/** The logarithm of how much longer the rest before a repeat was than those around it. */
function longRest(repeats: Repeats, index: number, restSec: number): number {
    const rests = [index - 3, index - 2, index, index + 1]
        .flatMap((other) => (other < repeats.length - 1 ? (repeats[other]?.restSec ?? []) : []))
        .sort((a, b) => a - b);
    const usualSec = rests[(rests.length - 1) >> 1] ?? restSec;
    return Math.max(
        -1,
        Math.min(1.5, Math.log((restSec + REST_CUSHION_SEC) / (usualSec + REST_CUSHION_SEC))),
    );
}

/** How hard some swims were, by their distance. */
function effortOver(gaps: readonly Gap[], first: number, last: number): number {
    const to = gaps[last < gaps.length ? last : gaps.length - 1] as Gap;
    if (first <= 0) return to.effortSoFar / to.lengthsSoFar;
    const before = gaps[first - 1] as Gap;
    return (to.effortSoFar - before.effortSoFar) / (to.lengthsSoFar - before.lengthsSoFar);
}

const sizeOfRun = (count: number) =>
    count === 1 ? 0 : Math.log(count < LONGEST_TELLING_RUN ? count : LONGEST_TELLING_RUN);

function signsWithinRun(gaps: readonly Gap[], index: number): number {
    const gap = gaps[index] as Gap;
    const before = index - gap.run.start;
    const after = gap.run.end - index;
    const areEven = before > 1 && after > 1 && (before % after === 0 || after % before === 0);
    return (
        SIGN.inRun +
        SIGN.inRunEcho * gap.echo +
        SIGN.startsRounds *
            (after === gap.run.endsLike
                ? (gaps[gap.run.end] as Gap).echo
                : before === gap.run.startsLike
                  ? (gaps[gap.run.start] as Gap).echo
                  : 0) +
        (areEven ? SIGN.evenParts : 0)
    );
}

function signsOfChange(gaps: readonly Gap[], index: number): number {
    const gap = gaps[index] as Gap;
    const last = gaps[index - 1] as Gap;
    const before = last.run;
    const after = gap.run;
    const step = after.lengthCount - before.lengthCount;
    const stepBefore =
        before.start > 0 ? before.lengthCount - (gaps[before.start - 1] as Gap).run.lengthCount : 0;
    const stepAfter =
        after.end < gaps.length ? (gaps[after.end] as Gap).run.lengthCount - after.lengthCount : 0;
    let sum =
        SIGN.nearDistances *
            (step > 0 ? before.lengthCount / after.lengthCount : after.lengthCount / before.lengthCount) +
        SIGN.runBefore * sizeOfRun(before.count) +
        SIGN.runAfter * sizeOfRun(after.count);
    if ((before.count === 1 && stepBefore === step) || (after.count === 1 && stepAfter === step))
        sum += SIGN.likeRung * gap.neighbour;
    if (before.count > 1 && after.count > 1) {
        if (stepBefore * step > 0 || stepAfter * step > 0) sum += SIGN.oneWay * gap.neighbour;
        if (before.count === after.count) sum += SIGN.equalCounts;
    }
    if (before.count * before.lengthCount === after.count * after.lengthCount) sum += SIGN.equalSizes;
    return sum;
}

/** Above 0, a new set more likely than not begins with this repeat. */
export function cutBefore(repeats: Repeats, gaps: readonly Gap[], index: number, total: number): number {
    const last = repeats[index - 1] as MeasuredRepeat;
    const next = repeats[index] as MeasuredRepeat;
    const gap = gaps[index] as Gap;
    if (
        (last.swum[0].kit ?? next.swum[0].kit) &&
        !haveOneKit(last, next) &&
        gap.inRounds + gap.spacedRung === 0
    )
        return CHANGE_OF_KIT;
    const { run } = gap;
    const isInRun = index > run.start;
    const rest = last.restSec === null ? 0 : longRest(repeats, index, last.restSec);
    const fellows = gap.fellowBefore + (gaps[index - 1] as Gap).fellowAfter;
    const mayStartAPattern =
        gap.climbs || run.end - index === run.endsLike || index - run.start === (run.startsLike || 1);
    if (isInRun && fellows > SEAMLESS.fellows && rest < SEAMLESS.rest && !mayStartAPattern) return -Infinity;

    const before = effortOver(gaps, index - SIDE_SWIMS, index - 1);
    const harder = effortOver(gaps, index, index + SIDE_SWIMS - 1) - before;
    const early = 1 - Math.abs(next.from / Math.min(STRETCH.warmUp, total * STRETCH.ofShortSwim) - 1);
    const late = 1 - (total - next.from) / STRETCH.coolDown;
    let sum =
        (isInRun ? signsWithinRun(gaps, index) + SIGN.inRunRest * rest : signsOfChange(gaps, index)) +
        SIGN.spannedHard * gap.spannedHard +
        SIGN.inRounds * gap.inRounds +
        SIGN.fellow * fellows +
        SIGN.spacedRung * gap.spacedRung +
        SIGN.mirrored * gap.mirrored +
        SIGN.bridged * gap.bridged +
        SIGN.longRest * rest +
        (harder > 0 ? SIGN.harder * harder : -SIGN.easier * harder);
    if (last.stroke === next.stroke) sum += SIGN.sameStroke;
    if (last.isTechnique !== next.isTechnique) sum += SIGN.technique * (1 - gap.echo);
    if (next.stroke === 'free') sum += SIGN.intoFreestyle;
    if (early > 0)
        sum +=
            early *
            (SIGN.early +
                SIGN.earlyAndHarder * (gap.hard - before) +
                SIGN.earlyButHard * Math.max(0, (gaps[index - 1] as Gap).hard));
    if (late > 0) sum += late * (isInRun ? 1 : 1 - gap.echo) * (SIGN.late - SIGN.lateAndEasier * harder);
    if (gap.climbs && !gaps[index - 1]?.climbs) sum += SIGN.ladderStarts;
    if (index > 2 && gaps[index - 3]?.climbs && !gaps[index - 2]?.climbs) sum += SIGN.ladderEnds;
    return sum;
}
