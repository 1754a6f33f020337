/** Finds a swim's doubts, and marks the swimming that they cover. */
import type { CheckedLap, Doubt } from '../../models/doubt';
import type { MedianPaces } from '../../models/summary';
import type { Lap, Recording } from '../../models/swim';
import { groupBy } from '../../utils/lists';
import { sumBy } from '../../utils/maths';
import { falseTurnsIn, singleLengthMatcher } from './falseTurns';
import { lengthsGainedBy } from './fixes';
import { longLengthDoubt } from './longLengths';
import { speedCheck } from './tooFast';
import { yardstickOf } from './usualLength';

function covers(doubts: readonly Doubt[], index: number): boolean {
    return doubts.some(({ first, count }) => index >= first && index < first + count);
}

/** In the order swum. */
export function findDoubts({ laps, pool }: Recording, usualPaces: MedianPaces): Doubt[] {
    const yardstick = yardstickOf(laps.flatMap((lap) => lap.lengths));
    const singleLengthSec = singleLengthMatcher(laps);
    const tooFastIn = speedCheck(pool, usualPaces, yardstick);

    const fixableIn = (lap: Lap, lapIndex: number): Doubt[] => {
        const count = lap.lengths.length;
        const usualSec = singleLengthSec(lap);
        if (usualSec !== null)
            return count > 1 ? [{ kind: 'false-turn', lap: lapIndex, first: 0, count, usualSec }] : [];

        const doubts = yardstick.agreed ? falseTurnsIn(lap, lapIndex, yardstick) : [];
        lap.lengths.forEach((length, first) => {
            const doubt = longLengthDoubt(length, lap, { lap: lapIndex, first, count: 1 }, yardstick);
            if (doubt && !covers(doubts, first)) doubts.push(doubt);
        });
        return doubts;
    };

    return laps.flatMap((lap, lapIndex) => {
        const fixable = fixableIn(lap, lapIndex);
        const unexplained = tooFastIn(lap, lapIndex, sumBy(fixable, lengthsGainedBy)).filter(
            ({ first, count }) => count > 1 || !covers(fixable, first),
        );
        return [...fixable, ...unexplained].sort((a, b) => a.first - b.first);
    });
}

export function checkedLaps(laps: readonly Lap[], doubts: readonly Doubt[]): CheckedLap[] {
    const byLap = groupBy(doubts, (doubt) => doubt.lap);
    return laps.map((lap, lapIndex) => {
        const own = byLap.get(lapIndex);
        if (!own) return lap;
        const lengths = lap.lengths.map((length, index) => ({ ...length, doubted: covers(own, index) }));
        return { ...lap, lengths, doubted: true };
    });
}
