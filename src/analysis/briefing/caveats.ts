/** What a briefing adds so that the figures don't mislead. */
import { formatPercent } from '../../utils/format';
import { sumBy } from '../../utils/maths';
import { inWords } from '../../utils/words';
import type { Finding } from '../insights/finding';
import { hadHardWork } from '../insights/zoneHeavy';
import type { SwimFacts } from '../measureSwim';
import { metresOf, movingSecOf, pacePer100 } from '../metrics/totals';
import { zoneOf } from '../metrics/zones';
import { shareOfUsual, SHORT_DAY } from './comparisons';
import type { Fact } from './plainFacts';

const MOSTLY = 0.75;
const LOW_SCORE = { belowUsual: 5, withNoUsual: 60 };

/** The formula marks down short and easy days, which are part of training. */
function easyDayNote(facts: SwimFacts, findings: readonly Finding[]): string | null {
    const { swim, score, usualScore, reference, strokes } = facts;
    const isLow =
        score.total <= (usualScore === null ? LOW_SCORE.withNoUsual : usualScore - LOW_SCORE.belowUsual);
    const isExplained = findings.some(({ kind }) => kind === 'pace_drop' || kind === 'technique_day');
    if (!isLow || isExplained || swim.totalsOnly) return null;

    const isEasy = (timeSec: number, metres: number) =>
        reference !== null && zoneOf(pacePer100(timeSec, metres), reference.secPer100M) === 1;
    const main = strokes[reference?.from?.stroke ?? 'free'];
    const wasQuicker = findings.some(({ kind, tone }) => kind === 'same_set' && tone === 'strength');
    const wasEasy = main && isEasy(main.timeSec, main.metres) && !wasQuicker && !hadHardWork(facts);
    const share = shareOfUsual(facts);
    if (share < SHORT_DAY) {
        const day = wasEasy ? 'a short, easy day' : 'a short day';
        return `The score of ${score.total} mostly reflects ${day}, ${formatPercent(1 - share)} under your usual distance.`;
    }
    if (wasEasy) return `A score of ${score.total} only says that this was an easy day, not a poor one.`;
    return isEasy(movingSecOf(swim.laps), metresOf(swim)) && (main?.metres ?? 0) < metresOf(swim) * MOSTLY
        ? `The score of ${score.total} is held down by slower strokes, which the formula measures against one pace.`
        : null;
}

function doubtNote({ doubts }: SwimFacts): string | null {
    const count = sumBy(doubts, (doubt) => doubt.count);
    if (count === 0) return null;
    const lengths = count === 1 ? 'length until you check it' : 'lengths until you check them';
    return `All this leaves out ${inWords(count)} doubtful ${lengths}.`;
}

export function caveatsOf(facts: SwimFacts, findings: readonly Finding[]): Fact[] {
    const totalsNote = facts.swim.totalsOnly
        ? 'Only the totals are known, and the time may include rests, so there is no pacing to read.'
        : null;
    const notes = {
        totals: totalsNote,
        distance: easyDayNote(facts, findings),
        doubts: doubtNote(facts),
    };
    return Object.entries(notes).flatMap(([topic, sentence]) => (sentence ? { topic, sentence } : []));
}
