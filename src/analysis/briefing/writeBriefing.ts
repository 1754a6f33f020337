/** Puts a briefing together: a headline, a paragraph and a next step. */
import type { Briefing } from '../../models/briefing';
import { groupBy } from '../../utils/lists';
import { pickOne, type Random, seededRandom } from '../../utils/random';
import { capitalised } from '../../utils/words';
import { fingerprintOf } from '../duplicates/fingerprint';
import type { Finding } from '../insights/finding';
import { theSet } from '../insights/setPhrases';
import type { SwimFacts } from '../measureSwim';
import { caveatsOf } from './caveats';
import { nextStepOf } from './nextStep';
import { plainFactsOf, plainHeadlines } from './plainFacts';
import { type PlainStrength, plainStrengthOf } from './plainStrength';

export const INSIGHTS_COVERED = 3;

const LONGEST_HEADLINE = 60;
const PARAGRAPH_WORDS = { min: 30, max: 90 };

const wordCount = (sentences: readonly string[]) => sentences.join(' ').split(' ').length;

/** What is said of one set stays together, and names the set only once. */
function sentencesFor(findings: readonly Finding[], facts: SwimFacts, random: Random): string[] {
    return [...groupBy(findings, (finding) => finding.set ?? finding).values()].flatMap((group) =>
        group.map(({ set, sentences }, index) => {
            const sentence = pickOne(sentences, random);
            if (index === 0 || !set) return sentence;
            const name = theSet(set, facts);
            const again = set.repeats.length > 1 ? 'the set' : 'that swim';
            return sentence.replace(name, again).replace(capitalised(name), capitalised(again));
        }),
    );
}

/** Turning up is welcome, but it is not something that the swim did well. */
const isPraise = ({ kind, tone }: Finding) =>
    tone === 'strength' && kind !== 'first_swim' && kind !== 'comeback';

function paragraphOf(
    findings: readonly Finding[],
    plain: PlainStrength | null,
    facts: SwimFacts,
    random: Random,
): string {
    const praise = findings.find(isPraise);
    const covered = findings.filter((finding, rank) => rank < INSIGHTS_COVERED || finding === praise);
    const closing = covered.filter(({ kind }) => kind === 'first_swim');
    const sentences = [
        ...sentencesFor(
            covered.filter((finding) => !closing.includes(finding)),
            facts,
            random,
        ),
        ...(plain ? [pickOne(plain.sentences, random)] : []),
        ...sentencesFor(closing, facts, random),
    ];

    const notes = caveatsOf(facts, findings);
    const caveats = notes.map(({ sentence }) => sentence);
    // A few words' margin, as "×" and "s" are words to some counters and not to others.
    const isShort = () => wordCount([...sentences, ...caveats]) < PARAGRAPH_WORDS.min + 4;
    const said = [
        plain?.topic,
        ...notes.map(({ topic }) => topic),
        ...covered.flatMap(({ kind, set }) => [kind, set]),
    ];
    for (const { topic, sentence } of isShort() ? plainFactsOf(facts) : []) {
        if (said.includes(topic)) continue;
        sentences.push(sentence);
        if (!isShort()) break;
    }
    for (const caveat of caveats) {
        if (wordCount([...sentences, caveat]) <= PARAGRAPH_WORDS.max) sentences.push(caveat);
    }
    return sentences.join(' ');
}

export function writeBriefing(facts: SwimFacts, findings: readonly Finding[]): Briefing {
    // The same laps on another day get other words, but correcting a swim's own time of day doesn't reword it.
    const random = seededRandom(
        fingerprintOf({ laps: facts.swim.laps, startAt: facts.history.recent.at(-1)?.startAt ?? null }),
    );
    const plain = findings.some(isPraise) ? null : plainStrengthOf(facts, findings);
    const [lead] = findings;
    const isQuiet = !lead || (lead.kind === 'first_swim' && plain?.headlines.length);
    const headlines =
        (isQuiet ? plain : lead)?.headlines.filter(({ length }) => length <= LONGEST_HEADLINE) ?? [];
    return {
        headline: pickOne(headlines.length > 0 ? headlines : plainHeadlines(facts), random),
        paragraph: paragraphOf(findings, plain, facts, random),
        ...nextStepOf(facts, findings.slice(0, INSIGHTS_COVERED), random),
    };
}
