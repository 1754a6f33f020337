/** A next step in words: why, the set in the board's notation, its zone or drill, and its time. */
import { sumBy } from 'es-toolkit/math';
import { DRILLS } from '../../data/drills';
import { ZONE_NAMES } from '../../data/labels';
import type { Briefing, NextStep, NextStepReason, Subject } from '../../models/briefing';
import { formatDistance } from '../../utils/format';
import { spokenTime, withArticle } from '../../utils/words';
import { aSet, onRest, PACED_FROM, per100, theSwims } from '../insights/setPhrases';
import { pacePer100 } from '../metrics/totals';
import { lineDistance } from '../session/lines';
import { writeReps } from '../session/notation';

const reasonsFor = (saved: string, keep: string, what: string): Record<NextStepReason, string> => ({
    'start-slower': 'Begin easier, and spread that early speed out.',
    'even-out': 'Aim for one pace throughout.',
    'hold-quicker': 'You had more at the end, so start quicker and stay there.',
    'descend-again': `Descend it the same way, with ${saved} off today’s average.`,
    'negative-split': 'Match the time, with the second half the quicker.',
    'add-repeat': `${keep}, and make the set a little longer.`,
    'add-round': `${keep}, and add a round.`,
    quicker: `For a small step on, take ${saved} off${what}.`,
    'quicker-after-holding': `That pace held, so take ${saved} off.`,
    compare: `Repeat the set, with ${saved} off the average.`,
    'less-rest': `${keep} on a little less rest.`,
    'go-further': 'Go a little further at the same pace.',
    'in-pieces': 'Practise a quicker pace in shorter pieces.',
    'slow-rung': 'Lift the slowest rung towards the pace of the others.',
    confirm: 'See whether the times repeat, with no kit and a firm push off each wall.',
    consolidate: 'Repeat that good work before you add to it.',
    'match-best-round': 'Make your best round the standard for all of them.',
    'stop-slip': 'Bring the same control to the swims that slipped.',
    'to-the-end': 'Carry that pace through the last one too.',
    'close-the-gap': 'Bring the others closer to the first.',
    'build-on-speed': 'Build on the fast swimming with one more.',
    'level-pair': 'Bring the slower one towards the quicker.',
    tighten: 'Keep the quick ones, and bring the slowest down.',
    'settle-in': 'Settle back in before you add more.',
    'pick-up': 'Next time, put in a steady set.',
    'add-structure': 'Turn it into equal repeats, so that you can track them.',
    'use-test': 'Train at your test pace.',
    recover: 'After a big week, make the next swim an easy one.',
    'lengthen-stroke': 'Work on keeping your stroke long.',
    'check-pool': 'Check the pool length on your watch before the next swim.',
    'clean-turns': 'Push off every wall firmly, so that your watch counts each length.',
    'check-entry': 'Check the times and distances that you typed.',
    'add-distance': 'Add a little distance, and rest when you need to.',
    'time-it': 'Note each time, so that there is pacing to read.',
    'no-kit': 'See what carries over without the kit.',
    'full-stroke': 'Carry that feel into full stroke.',
});

/** These ask for a set of their own, and not today's again. */
const OTHER_SETS: ReadonlySet<NextStepReason> = new Set([
    'recover',
    'pick-up',
    'use-test',
    'build-on-speed',
] as const);

/** A longer name than this is not written out again under a paragraph that has just given it. */
const LONGEST_NAME = 48;

/** "holding 1:40", "holding the 300s at 4:07" or "aiming for 25:10 (1:41 per 100)". `swims` is null for a whole set. */
function aimOf(
    { key: { reps, distance }, reason }: NextStep,
    swims: string | null,
    targetSec: number,
): string {
    const pace = distance >= PACED_FROM ? ` (${per100(pacePer100(targetSec, distance))})` : '';
    const time = `${spokenTime(targetSec)}${pace}`;
    if (reason === 'descend-again' || reason === 'compare')
        return `${swims ? `with ${swims} ` : ''}averaging ${time}`;
    if (reason === 'tighten') return `with none${swims ? ` of ${swims}` : ''} slower than ${time}`;
    if (!swims) return `${reps > 1 ? 'holding' : 'aiming for'} ${time}`;
    return `${reps > 1 ? 'holding' : 'with'} ${swims} at ${time}`;
}

function zoneOf(step: NextStep): string {
    const { zone } = step.key;
    const effort =
        step.reason === 'descend-again'
            ? `. Build from easy to fast`
            : `. Make it ${withArticle(ZONE_NAMES[zone].toLowerCase())} effort`;
    return {
        pace:
            step.reason === 'descend-again' && zone < 3
                ? `${effort}, in Z${zone} on average`
                : zone === 1 && step.reason !== 'recover'
                  ? ', as steady aerobic work (Z1)'
                  : step.reason === 'tighten'
                    ? `, which is Z${zone}`
                    : ` in Z${zone}`,
        test: `, which is Z${zone} by that pace`,
        feel: `${effort}, about Z${zone}${step.reason === 'descend-again' ? ' on average' : ''}`,
        name: `${effort}, which will be Z${zone} once you have zones`,
        'slower-stroke':
            step.key.stroke === 'mixed'
                ? `. That is Z${zone} by your freestyle pace`
                : `. That shows as Z${zone} only because zones go by your freestyle pace`,
    }[step.zoneBy];
}

export function describeNextStep(step: NextStep, subject: Subject): Briefing['nextStepParts'] {
    const { reason, lines, key, toldBy } = step;
    const keep = step.easedSec ? `Allow yourself ${spokenTime(step.easedSec)} more` : 'Keep the pace';
    const why = reasonsFor(spokenTime(step.savedSec ?? 0), keep, key.reps > 1 ? ' your average' : '')[reason];
    const hasSendOff = lines.some(({ sendOffSec }) => sendOffSec);
    const rest = key.restSec && !hasSendOff ? onRest(lines, spokenTime(key.restSec)) : '';
    if (key.drill) {
        const { name, cue } = DRILLS[key.drill];
        return {
            why,
            what: `Before the main set, swim ${writeReps(key.reps, key.distance)} ${name} drill${rest}. ${cue}.`,
        };
    }
    const name = aSet(lines);
    const isLong = name.length > LONGEST_NAME && key.targetSec !== null;
    const set = isLong
        ? `the same ${formatDistance(sumBy(lines, lineDistance), step.focusSet.pool.unit)} set`
        : name;
    const swims = toldBy === 'nothing' && !isLong ? null : theSwims({ ...key, toldBy }, key.reps);
    const among =
        subject.about !== 'set' || OTHER_SETS.has(reason) || !subject.hasTimes
            ? ''
            : subject.isSpreadOut
              ? ' (same swims between)'
              : subject.scope === 'core' || step.isPart
                ? ' (the rest of the session as today)'
                : '';
    const round = step.roundSec ? `, each round in ${spokenTime(step.roundSec)}` : '';
    const aim = key.targetSec === null ? '' : `, ${aimOf(step, swims, key.targetSec)}`;
    return { why, what: `Swim ${set}${rest}${among}${round}${aim}${zoneOf(step)}.` };
}
