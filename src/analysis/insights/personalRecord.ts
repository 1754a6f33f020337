/** An earlier record was beaten. A first time at a distance is only a benchmark. */
import { maxBy } from 'es-toolkit/array';
import type { BestTime, InsightOf } from '../../models/insight';
import type { SwumEffort } from '../../models/record';
import { isRaceStroke } from '../../models/swim';
import { formatPool, formatSplit } from '../../utils/format';
import { roundTo } from '../../utils/maths';
import { capitalised, inWords, listed, spokenGap, spokenSplit } from '../../utils/words';
import { isBroken } from '../history/records';
import type { CoachFacts } from './focus';
import { nameSwims, plural } from './setPhrases';
import type { Voice, Wording } from './wording';

type PersonalRecord = InsightOf<'pr'>;

/** With this many laps too quick to be true, the watch may have miscounted the record too. */
const SEVERAL_DOUBTS = 3;
const MOST_NAMED = 3;

export const mayBeMiscounted = (doubts: CoachFacts['doubts']) =>
    doubts.filter(({ kind }) => kind === 'beats-best' || kind === 'too-fast').length >= SEVERAL_DOUBTS;

export function bestTimeOf(effort: SwumEffort, previousSec: number): BestTime {
    const { stroke, distance, timeSec, approximate, within, laps } = effort;
    return { stroke, distance, timeSec, previousSec, approximate, within, laps };
}

/** Swum in a warm-up or a cool-down, as happens while a log is young. */
function isIncidental({ laps }: Pick<SwumEffort, 'laps'>, { blocks }: CoachFacts): boolean {
    const part = blocks.find((block) => block.laps.last >= laps.first)?.part;
    return part === 'warm-up' || part === 'cool-down';
}

/** A lap that its set reads as another stroke may only be mislabelled. */
function isInItsStroke({ laps, stroke }: SwumEffort, { blocks }: CoachFacts): boolean {
    const block = blocks.find((each) => each.laps.last >= laps.first);
    const repeat = block?.repeats.find((each) => each.laps.last >= laps.first);
    return !repeat || repeat.easy || repeat.stroke === stroke || !isRaceStroke(repeat.stroke);
}

export function detect(facts: CoachFacts): PersonalRecord | null {
    const broken = facts.records
        .filter(isBroken)
        .filter((record) => isInItsStroke(record, facts))
        .map((record) => bestTimeOf(record, record.previousSec));
    const earned = broken.filter((record) => !isIncidental(record, facts));
    const record = maxBy(earned.length > 0 ? earned : broken, ({ distance }) => distance);
    if (!record) return null;
    const others = broken.filter((other) => other !== record);
    const isToConfirm = mayBeMiscounted(facts.doubts);
    return { kind: 'pr', record, others, isIncidental: earned.length === 0, isToConfirm };
}

const timeOf = ({ timeSec, previousSec, approximate }: BestTime) =>
    `${approximate ? 'about ' : ''}${spokenSplit(timeSec, [previousSec])}`;

/** "200 free in 2:40.8", or "200 free split of 2:40.8 in the 400". */
export function nameBestTime(best: BestTime): string {
    return best.within === null
        ? `${nameSwims(best)} in ${timeOf(best)}`
        : `${nameSwims(best)} split of ${timeOf(best)} in the ${plural(best.within, 1)}`;
}

export function describe(
    { record, others, isIncidental, isToConfirm }: PersonalRecord,
    { pool }: Voice,
): Wording {
    const marginSec = roundTo(record.previousSec, 1) - roundTo(record.timeSec, 1);
    const margin = marginSec > 0 ? spokenGap(marginSec) : 'a fraction';
    const [other] = others;
    const too =
        others.length > 1
            ? `, and ${others.length > MOST_NAMED ? `${inWords(others.length)} other` : `your ${listed(others.map((best) => nameSwims(best)))}`} records fell too`
            : other
              ? `, and your ${nameSwims(other)} record is now ${timeOf(other)}`
              : '';
    const text = `${isToConfirm ? 'A possible' : 'A new'} ${nameSwims(record)} record, ${timeOf(record)}`;
    const count = `${capitalised(inWords(others.length + 1))} records`;
    return {
        tone: 'strength',
        chip: isToConfirm ? 'Record to confirm' : other ? count : `${nameSwims(record)} record`,
        text,
        headlines:
            isIncidental || isToConfirm
                ? []
                : [other ? `${count}, led by the ${nameSwims(record)} in ${timeOf(record)}` : text, text],
        sentence: isToConfirm
            ? `Your ${nameBestTime(record)} would be a record, but several other laps look too quick, so check it first.`
            : `${isIncidental ? 'Outside the main work, your' : 'Your'} ${nameBestTime(record)} took ${margin} off your ${formatPool(pool)} pool record${too}.`,
        meaning: 'Records are kept for each length of pool, because turns change your times.',
        figures: [record, ...others].map((best) => ({
            label: nameSwims(best),
            value: `${formatSplit(best.timeSec)}, was ${formatSplit(best.previousSec)}`,
        })),
        laps: record.laps,
    };
}
