/** Something true and good to say of a swim in which no insight found a strength. */
import type { SwimSet } from '../../models/set';
import { isRaceStroke } from '../../models/swim';
import { formatClock, formatDistance, formatMetresIn, formatMinutes } from '../../utils/format';
import { maxBy, minBy } from '../../utils/maths';
import { capitalised, inWords, spokenGap, spokenTime, withArticle } from '../../utils/words';
import type { Finding } from '../insights/finding';
import { splitDistance, splitTime, theSet } from '../insights/setPhrases';
import type { SwimFacts } from '../measureSwim';
import { distanceOf, metresOf, movingSecOf } from '../metrics/totals';
import { writeSet } from '../sets/names';
import { fadeOf, isEven, meanTimeSec, rangeOf, ROUGHLY_EVEN, thirds } from '../sets/pacing';
import { againstLastTotals, recurringSwim, shareOfUsual, strokePaceAgainstUsual } from './comparisons';

/** What a sentence is about, so that the briefing doesn't come back to it. */
export type Topic = string | SwimSet;

export interface PlainStrength {
    topic: Topic;
    /** None where it is too slight to lead with. */
    headlines: readonly string[];
    sentences: readonly string[];
}

type StrengthRule = (facts: SwimFacts, findings: readonly Finding[]) => PlainStrength | null;

const NO_FADE = 0.015;
const BUILD = { gain: 0.03, spread: 0.12 };
const QUICKER_THAN_USUAL_SEC = 2;
const FURTHER_THAN_USUAL = 1.15;

const lastedWell: StrengthRule = (facts, findings) => {
    const set = facts.mainSet;
    if (!set?.likeForLike || set.splits.length < 3 || findings.some((finding) => finding.set === set))
        return null;
    const { first, last } = thirds(set.splits);
    const [early, late] = [splitTime(meanTimeSec(first)), splitTime(meanTimeSec(last))];
    const fade = fadeOf(set.splits);
    const name = theSet(set, facts);
    const each = splitDistance(set);

    if (fade <= -BUILD.gain && isEven(set.splits, BUILD.spread)) {
        return {
            topic: set,
            headlines: [`A strong finish to ${name}`],
            sentences: [
                `You built through ${name}, from ${early} per ${each} early on to ${late} at the end.`,
            ],
        };
    }
    if (fade > NO_FADE || !isEven(set.splits, ROUGHLY_EVEN)) return null;
    const times = early === late ? 'both early and late' : `early on and ${late} at the end`;
    return {
        topic: set,
        headlines: [`No fade in ${name}`, `${capitalised(name)} lasted to the end`],
        sentences: [`You kept your speed through ${name}, averaging ${early} per ${each} ${times}.`],
    };
};

const quickerTotals: StrengthRule = (facts) => {
    const last = againstLastTotals(facts);
    if (!last || last.savedSec < movingSecOf(facts.swim.laps) * NO_FADE) return null;
    return {
        topic: 'last-totals',
        headlines: ['The same distance in less time', `${spokenTime(last.savedSec)} quicker than last time`],
        sentences: [`You covered the same distance as on ${last.date} in ${spokenTime(last.savedSec)} less.`],
    };
};

const evenRounds: StrengthRule = (facts) => {
    const rounds = recurringSwim(facts);
    if (!rounds || !isEven(rounds.splits)) return null;
    const { quickestSec, slowestSec } = rangeOf(rounds.splits);
    const swims = `${inWords(rounds.splits.length)} ${rounds.name}`;
    const spread = spokenGap(Math.max(0.1, slowestSec - quickestSec));
    return {
        topic: 'rounds',
        headlines: [`${capitalised(swims)}, all within ${spread}`, 'Even from round to round'],
        sentences: [
            `Your ${swims}, spread through the session, averaged ${splitTime(meanTimeSec(rounds.splits))} and stayed within ${spread} of each other.`,
        ],
    };
};

const quickerThanUsual: StrengthRule = (facts, findings) => {
    const pace = strokePaceAgainstUsual(facts);
    const wouldJar = findings.some(({ kind }) => kind === 'same_set' || kind === 'zone_heavy');
    if (!pace || wouldJar || pace.usualSec - pace.paceSec < QUICKER_THAN_USUAL_SEC) return null;
    const gap = spokenGap(pace.usualSec - pace.paceSec);
    return {
        topic: 'pace',
        headlines: [
            `Quicker ${pace.name} than usual`,
            `Your ${pace.name} was ${gap} per 100 quicker than usual`,
        ],
        sentences: [
            `Your ${pace.name} averaged ${formatClock(pace.paceSec)} per 100, ${gap} quicker than over the last four weeks.`,
        ],
    };
};

const benchmark: StrengthRule = ({ records, strokes, mainSet }) => {
    // Anything longer than the main set's repeats is likely a warm-up.
    const earned = records.filter(({ distance }) => distance <= Math.round(mainSet?.distance ?? 0));
    const first = maxBy(earned, ({ distance, stroke }) => distance * (strokes[stroke]?.metres ?? 0));
    if (!first) return null;
    const time = `${first.approximate ? 'about ' : ''}${spokenTime(first.timeSec)}`;
    const event = writeSet(1, first.distance, first.stroke);
    return {
        topic: 'benchmark',
        headlines: [],
        sentences: [`You now have a first ${event} time to beat, ${time}.`],
    };
};

const furtherThanUsual: StrengthRule = (facts, findings) => {
    const { swim, score, profile } = facts;
    const isWarnedOf = facts.doubts.length > 0 || findings.some(({ kind }) => kind === 'volume_jump');
    if (score.usualMetres === null || isWarnedOf || shareOfUsual(facts) < FURTHER_THAN_USUAL) return null;
    const extra = formatMetresIn(metresOf(swim) - score.usualMetres, profile.unit);
    return {
        topic: 'distance',
        headlines: ['Further than you usually go', 'A longer session than usual'],
        sentences: [`You covered ${extra} more than your recent average, which is good endurance work.`],
    };
};

const quickestSwim: StrengthRule = ({ sets }) => {
    const raced = sets
        .filter((set) => isRaceStroke(set.stroke) || set.likeForLike)
        .flatMap((set) =>
            set.repeats.filter(({ doubted }) => !doubted).map(({ timeSec }) => ({ set, timeSec })),
        );
    const hundreds = raced.filter(({ set }) => Math.round(set.distance) >= 100);
    const best = minBy(hundreds.length > 1 ? hundreds : raced, ({ set, timeSec }) => timeSec / set.distance);
    if (!best || raced.every(({ timeSec }) => timeSec === best.timeSec)) return null;
    const effort = `${withArticle(writeSet(1, best.set.distance, best.set.stroke))} in ${spokenTime(best.timeSec)}`;
    return {
        topic: 'quickest',
        headlines: [],
        sentences: [`The pick of the session was ${effort}.`, `Your strongest effort was ${effort}.`],
    };
};

export function plainStrengthOf(facts: SwimFacts, findings: readonly Finding[]): PlainStrength {
    for (const rule of [
        lastedWell,
        quickerTotals,
        evenRounds,
        quickerThanUsual,
        benchmark,
        furtherThanUsual,
        quickestSwim,
    ]) {
        const strength = rule(facts, findings);
        if (strength) return strength;
    }
    const { swim } = facts;
    const distance = formatDistance(distanceOf(swim), swim.pool.unit);
    const movingSec = movingSecOf(swim.laps);
    const time = movingSec < 120 ? spokenTime(movingSec) : formatMinutes(movingSec);
    return {
        topic: 'effort',
        headlines: [],
        sentences: [
            `Getting ${distance} done in ${time} is useful work, and all of it counts towards your week.`,
        ],
    };
}
