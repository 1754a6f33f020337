/** A swim's briefing and insights in words. They are written when shown, from the facts that were stored. */
import type { Analysis } from '../../models/analysis';
import type { Briefing, Subject } from '../../models/briefing';
import type { Insight, InsightKind } from '../../models/insight';
import type { Swim, Unit } from '../../models/swim';
import { dayOfSwim } from '../../utils/days';
import { ABOUT_THE_KEY_SWIMS, ABOUT_THE_SET, describeInsight, STANDBY, topInsights } from '../insights/rules';
import type { Wording } from '../insights/wording';
import { describeNextStep } from './nextStepWords';
import { describeSubject, type SubjectWords } from './subjectWords';

type Said = Wording & { kind: InsightKind };

const LONGEST_HEADLINE = 60;
const PARAGRAPH_WORDS = { least: 15, most: 90 };
const MOST_CHIPS = 5;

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

/** A record or a test, then the main set and how it went, then the rest. */
function inTellingOrder(covered: readonly Said[], { opening, caveat }: SubjectWords): string {
    const placeOf = ({ kind, headlines, isOfTheSet }: Said) => {
        if (kind === 'test' || ((kind === 'pr' || kind === 'fastest_swims') && headlines.length > 0))
            return 'first';
        if (isOfTheSet) return 'set';
        if (kind === 'fastest_swims' || kind === 'second_set' || kind === 'sound_lengths') return 'next';
        return BESIDE_THE_SET.has(kind) ? 'beside' : ABOUT_THE_SET.has(kind) ? 'set' : 'last';
    };
    const said = (place: ReturnType<typeof placeOf>) =>
        covered.filter((insight) => placeOf(insight) === place).map(({ sentence }) => sentence);
    return [
        ...said('first'),
        opening,
        ...said('set'),
        ...said('beside'),
        caveat,
        ...said('next'),
        ...said('last'),
    ]
        .filter(Boolean)
        .join(' ');
}

function paragraphOf(covered: readonly Said[], subject: SubjectWords): string {
    const paragraph = inTellingOrder(covered, subject);
    const words = wordsIn(paragraph);
    if (words.length > PARAGRAPH_WORDS.most && covered.length > 0)
        return paragraphOf(covered.slice(0, -1), subject);
    const isShort = words.filter((word) => word !== '×').length < PARAGRAPH_WORDS.least;
    return isShort && subject.overview ? `${paragraph} ${subject.overview}` : paragraph;
}

/** A test is its own main set, and so is one swim that set a record. */
function namesTheSet(insight: Insight, subject: Subject): boolean {
    if (insight.kind !== 'pr' || subject.about !== 'set') return insight.kind === 'test';
    const { key } = subject;
    const { laps, within } = insight.record;
    return (
        key?.toldBy === 'nothing' && key.laps.length === 1 && key.laps[0] === laps.first && within === null
    );
}

export function briefingOf(swim: Swim, analysis: Analysis, unit: Unit): Briefing {
    const { subject, nextStep } = analysis.briefing;
    const voice = { pool: swim.pool, unit, day: dayOfSwim(swim) };
    const insights = analysis.insights.map((insight) => ({
        kind: insight.kind,
        ...describeInsight(insight, voice),
    }));
    const covered = coveredOf(insights, subject.about === 'set' && subject.hasTimes);
    const areTimesGiven = covered.some(({ kind }) => ABOUT_THE_KEY_SWIMS.has(kind));
    const subjectWords = describeSubject(subject, swim, analysis, areTimesGiven);
    const isNamed = analysis.insights.some((insight) => namesTheSet(insight, subject));
    // A best is bigger news than a fade, or than how two swims compared.
    const best =
        covered[0]?.tone === 'work-on' || covered[0]?.kind === 'pair'
            ? covered.filter(
                  ({ kind }) =>
                      kind === 'season_best' || (kind === 'same_set' && covered[0]?.kind === 'pair'),
              )
            : [];
    const headlines = [...best, ...covered, subjectWords].flatMap((words) => words.headlines);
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
