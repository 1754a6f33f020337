/** Finds the pauses that show only as a gap before the next length starts. */
import { mean } from 'es-toolkit/math';
import { runsOf } from '../../../utils/lists';
import { SHORTEST_REST_SEC } from '../assembleLaps';
import type { WatchLength } from './linkLaps';

/** Start times are whole seconds, so a gap this small may be nothing but rounding. */
const ROUNDING_SEC = 1.5;

/** Rounding averages out. Turns that average more than this were left out of the lengths' times. */
const UNTIMED_TURN_SEC = 0.5;

/** For each length, its start less all the swimming before it. This grows by exactly the pauses. */
function pausedSoFar(lengths: readonly WatchLength[]) {
    let swumSec = 0;
    let expected: number | undefined;
    let latestStart = -Infinity;
    return lengths.map((length) => {
        const { startSec = -Infinity } = length;
        // A drill lap's lengths can all carry the lap's start, and some converters give every length one time.
        const paused = startSec > latestStart ? startSec - swumSec : (expected ?? NaN);
        latestStart = Math.max(latestStart, startSec);
        swumSec += length.timeSec;
        expected = paused + length.pauseSec;
        return { length, paused };
    });
}

function gapsAfter(lengths: readonly WatchLength[]): { length: WatchLength; gapSec: number }[] {
    const steps = pausedSoFar(lengths);
    // Some watches stamp lengths seconds late. Each started in time for the rest of its lap to fit, though
    // not before the lap did.
    for (const lap of runsOf(steps, ({ length }) => !length.endsLap && length.pauseSec === 0)) {
        let least = Infinity;
        for (const step of lap.reverse()) {
            const { startSec = 0, lapStartSec = -Infinity } = step.length;
            least = Math.min(least, step.paused);
            step.paused = Math.max(least, step.paused - Math.max(0, startSec - lapStartSec));
        }
    }
    return steps.map(({ length, paused }, index) => ({
        length,
        gapSec: (steps[index + 1]?.paused ?? paused) - paused || 0,
    }));
}

/** Lengthens each length's `pauseSec` to the gap that follows it. */
export function addGaps(lengths: readonly WatchLength[]): void {
    const gaps = gapsAfter(lengths);
    const isTurn = (length: WatchLength, gapSec: number) =>
        length.pauseSec === 0 && gapSec < SHORTEST_REST_SEC;
    const turns = gaps.filter(({ length, gapSec }) => !length.endsLap && isTurn(length, gapSec));
    const turnsAreUntimed = mean(turns.map(({ gapSec }) => gapSec)) > UNTIMED_TURN_SEC;

    for (const { length, gapSec } of gaps) {
        if (turnsAreUntimed && isTurn(length, gapSec)) length.timeSec += Math.max(0, gapSec);
        else if (gapSec > length.pauseSec + ROUNDING_SEC) length.pauseSec = gapSec;
    }
}
