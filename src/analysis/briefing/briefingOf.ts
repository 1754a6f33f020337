/** A swim's briefing and insights in words. They are written when shown, from the facts that were stored. */
import type { Analysis } from '../../models/analysis';
import type { Briefing, Subject } from '../../models/briefing';
import type { Insight, InsightKind } from '../../models/insight';
import type { Swim, Unit } from '../../models/swim';
import { dayOfSwim } from '../../utils/days';
import { ABOUT_THE_KEY_SWIMS, ABOUT_THE_SET, describeInsight, STANDBY, topInsights } from '../insights/rules';
import { bestToldBy } from '../insights/seasonBest';
import type { Wording } from '../insights/wording';
import { describeNextStep } from './nextStepWords';
import { describeSubject, type SubjectWords } from './subjectWords';

type Said = Wording & { kind: InsightKind };

const LONGEST_HEADLINE = 60;
const PARAGRAPH_WORDS = { least: 15, most: 90 };
const MOST_CHIPS = 5;
const MOST_CUTS = 3;

const BESIDE_THE_SET: ReadonlySet<InsightKind> = new Set([
    'same_set',
    'best_swims',
    'zone_heavy',
    'season_best',
    'long_best',
    'above_usual',
] as const);

const wordsIn = (text: string) => text.split(' ');

/** The top three, and the best strength where none of them is one. Beside times, being a first swim is none. */
function coveredOf(insights: readonly Said[], hasTimes: boolean): Said[] {
    const top = topInsights(insights);
    const strength = insights.find(
        ({ kind, tone, namesAStrength }) =>
            (tone === 'strength' || namesAStrength) && !(hasTimes && kind === 'first_swim'),
    );
    return strength && !top.includes(strength) ? [...top, strength] : top;
}

/** A record or a test, then the main set and how it went, then the rest. Each cut shortens what is told beside the key swims. */
function inTellingOrder(
    covered: readonly Said[],
    { opening, restOfSet = [], caveat }: SubjectWords,
    cuts: number,
): string {
    const placeOf = ({ kind, headlines }: Said) => {
        if (kind === 'test' || ((kind === 'pr' || kind === 'season_best') && headlines.length > 0))
            return 'first';
        if (kind === 'other_sets' || kind === 'sound_lengths') return 'next';
        return BESIDE_THE_SET.has(kind) ? 'beside' : ABOUT_THE_SET.has(kind) ? 'set' : 'last';
    };
    const said = (place: ReturnType<typeof placeOf>) =>
        covered
            .filter((insight) => placeOf(insight) === place)
            .map(({ sentence, shorterSentences = [] }) => shorterSentences.slice(0, cuts).at(-1) ?? sentence);
    return [
        ...said('first'),
        opening,
        ...said('set'),
        restOfSet.at(cuts < MOST_CUTS ? 0 : -1),
        caveat,
        ...said('beside'),
        ...said('next'),
        ...said('last'),
    ]
        .filter(Boolean)
        .join(' ');
}

function paragraphOf(covered: readonly Said[], subject: SubjectWords, cuts = 0): string {
    const paragraph = inTellingOrder(covered, subject, cuts);
    const words = wordsIn(paragraph);
    if (words.length > PARAGRAPH_WORDS.most && covered.length > 0)
        return cuts < MOST_CUTS
            ? paragraphOf(covered, subject, cuts + 1)
            : paragraphOf(covered.slice(0, -1), subject);
    const isShort = words.filter((word) => word !== '×').length < PARAGRAPH_WORDS.least;
    return isShort && subject.overview ? `${paragraph} ${subject.overview}` : paragraph;
}

/** A record or a best whose swim is the one key swim. */
function isTheKeySwim(insight: Insight, subject: Subject): boolean {
    const best = bestToldBy(insight);
    if (!best || subject.about !== 'set') return false;
    return subject.key?.laps.length === 1 && subject.key.laps[0] === best.laps.first && best.within === null;
}

/** A test is its own main set, and so is one swim that set a record. */
function namesTheSet(insight: Insight, subject: Subject): boolean {
    const isAlone = subject.about === 'set' && subject.scope === 'main' && subject.key?.toldBy === 'nothing';
    return insight.kind === 'test' || (isAlone && isTheKeySwim(insight, subject));
}

export function briefingOf(swim: Swim, analysis: Analysis, unit: Unit): Briefing {
    const { subject, nextStep } = analysis.briefing;
    const voice = { pool: swim.pool, unit, day: dayOfSwim(swim) };
    const insights = analysis.insights.map((insight) => ({
        kind: insight.kind,
        ...describeInsight(insight, voice),
    }));
    const covered = coveredOf(insights, subject.about === 'set' && subject.hasTimes);
    const areTimesGiven =
        covered.some(({ kind }) => ABOUT_THE_KEY_SWIMS.has(kind)) ||
        analysis.insights.some((insight) => isTheKeySwim(insight, subject));
    const subjectWords = describeSubject(subject, swim, analysis, areTimesGiven);
    const isNamed = analysis.insights.some((insight) => namesTheSet(insight, subject));
    const headlines = [...covered, subjectWords].flatMap((words) => words.headlines);
    const { why, what } = describeNextStep(nextStep, subject);
    return {
        headline: headlines.find(({ length }) => length <= LONGEST_HEADLINE) ?? '',
        paragraph: paragraphOf(covered, isNamed ? { ...subjectWords, opening: '' } : subjectWords),
        nextStep: `${why} ${what}`,
        nextStepParts: { why, what },
        keySet: nextStep.key,
        focusSet: { ...nextStep.focusSet, lines: nextStep.lines },
        insights: insights.filter(
            (insight, rank) =>
                rank === 0 || covered.includes(insight) || (rank < MOST_CHIPS && !STANDBY.has(insight.kind)),
        ),
    };
}
