/** Puts a briefing together: a headline, a paragraph and a next step. */
import type { Briefing } from '../../models/briefing';
import { groupBy } from '../../utils/lists';
import { pickOne, type Random, seededRandom } from '../../utils/random';
import { capitalised } from '../../utils/words';
import { fingerprintOf } from '../fingerprint';
import type { Finding } from '../insights/finding';
import { theSet } from '../insights/setTalk';
import type { Reading } from '../reading';
import { nextStepOf } from './nextStep';
import { caveatsOf, fillersOf, plainHeadlines } from './observations';
import { plainStrengths } from './plainStrength';

export const INSIGHTS_COVERED = 3;

const LONGEST_HEADLINE = 60;
const PARAGRAPH_WORDS = { min: 30, max: 90 };

const wordCount = (sentences: readonly string[]) => sentences.join(' ').split(' ').length;

/** What is said of one set stays together, and names the set only once. */
function sentencesFor(findings: readonly Finding[], reading: Reading, random: Random): string[] {
    return [...groupBy(findings, (finding) => finding.set ?? finding).values()].flatMap((group) =>
        group.map(({ set, sentences }, index) => {
            const sentence = pickOne(sentences, random);
            if (index === 0 || !set) return sentence;
            const name = theSet(set, reading);
            const again = set.repeats.length > 1 ? 'the set' : 'that swim';
            return sentence.replace(name, again).replace(capitalised(name), capitalised(again));
        }),
    );
}

function paragraphOf(findings: readonly Finding[], reading: Reading, random: Random): string {
    // Turning up is welcome, but it is not something that the swim did well.
    const isPraise = ({ kind, tone }: Finding) =>
        tone === 'strength' && kind !== 'first_swim' && kind !== 'comeback';
    const strength = findings.find(isPraise);
    const covered = findings.filter((finding, rank) => rank < INSIGHTS_COVERED || finding === strength);
    const sentences = sentencesFor(covered, reading, random);
    if (!strength) {
        const lead = covered[0]?.tone === 'work-on' ? sentences.length : 0;
        sentences.splice(lead, 0, pickOne(plainStrengths(reading, covered), random));
    }

    for (const caveat of caveatsOf(reading, findings)) {
        if (wordCount([...sentences, caveat]) <= PARAGRAPH_WORDS.max) sentences.push(caveat);
    }
    // A few words' margin, as "×" and "s" are words to some counters and not to others.
    const isShort = () => wordCount(sentences) < PARAGRAPH_WORDS.min + 4;
    for (const filler of isShort() ? fillersOf(reading, covered) : []) {
        if (isShort()) sentences.push(filler);
    }
    return sentences.join(' ');
}

export function writeBriefing(reading: Reading, findings: readonly Finding[]): Briefing {
    const random = seededRandom(fingerprintOf(reading.swim));
    const headlines = findings[0]?.headlines.filter((headline) => headline.length <= LONGEST_HEADLINE) ?? [];
    return {
        headline: pickOne(headlines.length > 0 ? headlines : plainHeadlines(reading), random),
        paragraph: paragraphOf(findings, reading, random),
        ...nextStepOf(reading, findings.slice(0, INSIGHTS_COVERED), random),
    };
}
