/** The send-off of repeats of one distance, where it was typed or their starts show one. */
import { mean, meanBy } from 'es-toolkit/math';
import type { Repeat } from '../../../models/session';
import { median } from '../../../utils/maths';

/** Send-offs are read from a pace clock in steps of five seconds. The odd start may be missed. */
const CLOCK = { stepSec: 5, meanSlackSec: 1.2, slackSec: 3, leastStarts: 3, leastShare: 0.8 };

const cycleOf = ({ timeSec, restSec }: Repeat) => timeSec + (restSec ?? 0);

function scatter(values: readonly number[]): number {
    const centre = mean(values);
    return meanBy(values, (value) => Math.abs(value - centre));
}

function shownByStarts(repeats: readonly Repeat[]): number | undefined {
    const followed = repeats.filter(({ round }, index) => repeats[index + 1]?.round === round);
    if (followed.length < CLOCK.leastStarts || followed.some(({ restSec }) => restSec === null))
        return undefined;

    const sendOffSec = Math.round(median(followed.map(cycleOf)) / CLOCK.stepSec) * CLOCK.stepSec;
    const onTime = followed.filter((repeat) => Math.abs(cycleOf(repeat) - sendOffSec) <= CLOCK.slackSec);
    if (onTime.length < followed.length * CLOCK.leastShare) return undefined;

    // Even swimming with a fixed rest starts evenly too. On a send-off, the rests make up for the times,
    // and the fewer the starts, the more plainly they must.
    const cycles = onTime.map(cycleOf);
    const isKept =
        scatter(cycles) < scatter(onTime.map(({ restSec }) => restSec ?? 0)) * (1 - 2 / cycles.length) - 0.01;
    return isKept && Math.abs(mean(cycles) - sendOffSec) <= CLOCK.meanSlackSec ? sendOffSec : undefined;
}

export function sendOffOf(repeats: readonly Repeat[]): number | undefined {
    const typed = repeats[0]?.swum[0]?.sendOffSec;
    if (typed === undefined) return repeats[0]?.restSec ? shownByStarts(repeats) : undefined;
    return repeats.every(({ swum }) => swum[0]?.sendOffSec === typed) ? typed : undefined;
}
