/** A next step in words: why, the set in the board's notation, its zone or drill, and its time. */
import { DRILLS } from '../../data/drills';
import { STROKE_WORDS, ZONE_NAMES } from '../../data/labels';
import type { Briefing, NextStep, NextStepReason, Subject } from '../../models/briefing';
import { spokenTime, withArticle } from '../../utils/words';
import { aSet, onRest, PACED_FROM, per100, plural, theSwims } from '../insights/setPhrases';
import { pacePer100 } from '../metrics/totals';
import { writeReps } from '../session/notation';
import { outlineInWords } from './outline';

const reasonsFor = (
    saved: string,
    keep: string,
    { distance, reps }: NextStep['key'],
): Record<NextStepReason, string> => ({
    'start-slower': 'Begin easier, and spread that early speed out.',
    'even-out': 'Aim for one pace throughout.',
    'hold-quicker': 'You had more at the end, so start quicker and stay there.',
    'descend-again': 'Descend to the same finish from a slightly quicker start.',
    'negative-split': `Match the time, with the second half${reps > 1 ? ' of each' : ''} the quicker.`,
    'add-repeat': `${keep}, and make the set a little longer.`,
    'add-round': `${keep}, and add a round.`,
    quicker: `For a small step on, take ${saved} off${reps > 1 ? ' your average' : ''}.`,
    'quicker-after-holding': `That pace held, so take ${saved} off.`,
    compare: `Repeat the set, with ${saved} off the average.`,
    'less-rest': `${keep}, and rest a little less.`,
    'go-further': 'Go a little further at the same pace.',
    'in-pieces': 'Practise a quicker pace in shorter pieces.',
    'slow-rung': 'Lift the slowest rung towards the pace of the others.',
    confirm: 'See whether the times repeat, with no kit and a firm push off each wall.',
    consolidate: 'Repeat that good work before you add to it.',
    'match-best-round': 'Make your best round the standard for all of them.',
    'stop-slip': 'Even out the swims that slipped.',
    'to-the-end': 'Carry that pace through the last one too.',
    'close-the-gap': 'Go out a touch easier, and bring the others down.',
    'from-a-best': 'A best is not for chasing every time, so build on it with repeats.',
    'into-repeats': 'Build a set on that swim.',
    'one-rung': `Keep the others as they were, and take ${saved} off the ${plural(distance, reps)}.`,
    'more-in-hand': `That finish shows more in hand, so take ${saved} off the steady ones.`,
    'level-pair': 'Start a little easier, and make the two match.',
    tighten: 'Keep the quick ones, and bring the slowest down.',
    'settle-in': 'Settle back in before you add more.',
    'pick-up': 'Next time, put in a steady set.',
    'add-structure': 'Turn it into equal repeats on a regular rest, so that you can track them.',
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

/** A longer name than this is not written out again under a paragraph that has just given it. */
const LONGEST_NAME = 64;

/** "holding 1:40", "holding the 300s at 4:07" or "aiming for 25:10 (1:41 per 100)". `swims` is null for a whole set. */
function aimOf(
    { key: { reps, distance }, reason, finish }: NextStep,
    swims: string | null,
    targetSec: number,
    wereUneven: boolean,
): string {
    const pace = distance >= PACED_FROM ? ` (${per100(pacePer100(targetSec, distance))})` : '';
    const time = `${spokenTime(targetSec)}${pace}`;
    if (reason === 'more-in-hand')
        return `holding ${swims ? `${swims} at ` : ''}${time} before a fast last one`;
    if (finish || reason === 'compare' || (wereUneven && reason === 'consolidate'))
        return `${swims ? `with ${swims} ` : ''}averaging ${time}`;
    if (reason === 'tighten') return `with none${swims ? ` of ${swims}` : ''} slower than ${time}`;
    if (!swims) return `${reps > 1 ? 'holding' : 'aiming for'} ${time}`;
    return `${reps > 1 ? 'holding' : 'with'} ${swims} at ${time}`;
}

function zoneOf({ key: { zone, stroke }, reason, zoneBy, finish }: NextStep): string {
    const isOwnZone = zoneBy === 'near-best' || zoneBy === 'slower-stroke';
    if (finish?.targetSec) {
        const last = `finishing in ${spokenTime(finish.targetSec)}`;
        if (zoneBy === 'pace')
            return finish.zone > zone
                ? ` (Z${zone}) and ${last} (Z${finish.zone})`
                : ` in Z${zone} and ${last}`;
        return ` and ${last}. Build from easy to fast, ${isOwnZone ? `though your freestyle zones will show Z${zone}` : `about Z${zone} on average`}`;
    }
    const effort = `. Make it ${withArticle(ZONE_NAMES[zone].toLowerCase())} effort`;
    return {
        pace:
            zone === 1 && reason !== 'recover'
                ? ', as steady aerobic work (Z1)'
                : reason === 'tighten' || reason === 'more-in-hand'
                  ? `, in Z${zone}`
                  : ` in Z${zone}`,
        'near-best': `. Your zones call that Z${zone}, but so near your best it is hard work`,
        test: `, which is Z${zone} by that pace`,
        feel: `${effort}, about Z${zone}`,
        name: `${effort}, which will be Z${zone} once you have zones`,
        'slower-stroke': `. Your freestyle zones call that Z${zone}, but ${stroke === 'mixed' ? 'in other strokes' : `in ${STROKE_WORDS[stroke].name}`} it is harder work`,
    }[zoneBy];
}

export function describeNextStep(step: NextStep, subject: Subject): Briefing['nextStepParts'] {
    const { reason, lines, key, toldBy } = step;
    const keep = step.easedSec ? `Allow yourself ${spokenTime(step.easedSec)} more` : 'Keep the pace';
    const why = reasonsFor(spokenTime(step.savedSec ?? 0), keep, key)[reason];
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
    const isUnsure =
        step.isSameSet &&
        subject.about === 'set' &&
        (subject.leftOut !== null || outlineInWords(subject) !== null);
    const isLong = (isUnsure || name.length > LONGEST_NAME) && key.targetSec !== null;
    const set = isLong ? 'the same set' : name;
    const swims = toldBy === 'nothing' && !isLong ? null : theSwims({ ...key, toldBy }, key.reps);
    const among = step.isPart ? ' (the rest of the session as today)' : '';
    const round = step.roundSec ? `, each round in ${spokenTime(step.roundSec)}` : '';
    const aim =
        key.targetSec === null
            ? ''
            : `, ${aimOf(step, swims, key.targetSec, subject.about === 'set' && subject.key?.pacing === 'uneven')}`;
    return { why, what: `Swim ${set}${rest}${among}${round}${aim}${zoneOf(step)}.` };
}
