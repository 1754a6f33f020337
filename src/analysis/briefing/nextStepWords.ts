/** A next step in words: why, the set in the board's notation, its zone or drill, and its time. */
import { DRILLS } from '../../data/drills';
import { ZONE_NAMES } from '../../data/labels';
import type { NextStep, NextStepReason } from '../../models/briefing';
import { spokenTime, withArticle } from '../../utils/words';
import { aSet, PACED_FROM, per100, theSwims } from '../insights/setPhrases';
import { pacePer100 } from '../metrics/totals';
import { writeReps } from '../session/notation';

const REASONS: Record<NextStepReason, string> = {
    'start-slower': 'Start easier, so that the pace lasts.',
    'even-out': 'Aim for one pace throughout.',
    'hold-middle': 'Now hold the middle of that range from the start.',
    'add-repeat': 'Keep the pace and add one repeat.',
    quicker: 'Go a little quicker.',
    'less-rest': 'Keep the pace on a little less rest.',
    'go-further': 'Go a little further at the same pace.',
    consolidate: 'Make that pace stick before you ask for more.',
    compare: 'Keep to one mix of strokes, so that the times compare.',
    'settle-in': 'Settle back in before you add more.',
    'pick-up': 'When you are fresh, pick the pace up a little.',
    'add-structure': 'Turn it into equal repeats, so that you can track them.',
    'use-test': 'Train at your test pace.',
    recover: 'After a big week, make the next swim an easy one.',
    'lengthen-stroke': 'Work on keeping your stroke long.',
    'check-pool': 'Check the pool length on your watch before the next swim.',
    'clean-turns': 'Push off every wall firmly, so that your watch counts each length.',
    'time-it': 'Note each time, so that there is pacing to read.',
    'no-kit': 'See what carries over without the kit.',
    'full-stroke': 'Carry that feel into full stroke.',
};

/** ", holding 1:40", or ", aiming for 25:10 (1:41 per 100)". */
function aimOf({ reps, distance, targetSec }: NextStep['key']): string {
    if (targetSec === null) return '';
    const pace = distance >= PACED_FROM ? ` (${per100(pacePer100(targetSec, distance))})` : '';
    return `, ${reps > 1 ? 'holding' : 'aiming for'} ${spokenTime(targetSec)}${pace}`;
}

export function describeNextStep(step: NextStep): string {
    const { reason, lines, key, zoneBy, toldBy } = step;
    const hasSendOff = lines.length === 1 && lines[0]?.sendOffSec;
    const rest = key.restSec && !hasSendOff ? ` on ${spokenTime(key.restSec)} rest` : '';
    if (key.drill) {
        const { name, cue } = DRILLS[key.drill];
        return `${REASONS[reason]} Before the main set, swim ${writeReps(key.reps, key.distance)} ${name} drill${rest}. ${cue}.`;
    }

    const zone =
        zoneBy === 'feel'
            ? `at ${withArticle(`${ZONE_NAMES[key.zone].toLowerCase()} Z${key.zone} effort`)}`
            : `in Z${key.zone}`;
    const which = toldBy === 'nothing' ? '' : `, with ${theSwims({ ...key, toldBy }, key.reps)}`;
    const aside =
        zoneBy === 'slower-stroke'
            ? ' It will feel harder than Z1, as zones go by your quickest stroke.'
            : '';
    return `${REASONS[reason]} Swim ${aSet(lines)}${rest}${which} ${zone}${aimOf(key)}.${aside}`;
}
