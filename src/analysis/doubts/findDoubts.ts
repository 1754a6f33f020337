/** Finds a swim's doubts, and marks the swimming that they cover. */
import type { CheckedLap, Doubt } from '../../models/doubt';
import type { DoubtSummary, MedianPaces } from '../../models/summary';
import type { Lap, Length, Recording, Swim } from '../../models/swim';
import { groupBy } from '../../utils/lists';
import { sumBy } from '../../utils/maths';
import { type History, Timeline } from '../history/history';
import { allLengthsOf, lengthsOrAverages } from '../metrics/laps';
import { lengthCountOf } from '../metrics/totals';
import { falseTurnsIn, singleLengthMatcher } from './falseTurns';
import { lengthsGainedBy } from './fixes';
import { longLengthDoubt } from './longLengths';
import { phantomIn } from './phantoms';
import { paceCheck, type PaceContext } from './tooFast';
import { yardstickOf } from './usualLength';
import { medianPacesOf, usualPacesOf } from './usualPaces';

const NO_FIXES = { count: 0, lengthsGained: 0 };

function covers(doubts: readonly Doubt[], index: number): boolean {
    return doubts.some(({ first, count }) => index >= first && index < first + count);
}

function doubtsInLaps(laps: readonly Lap[], context: PaceContext): Doubt[] {
    const yardstick = yardstickOf(allLengthsOf(laps.filter((lap) => lap.lengths.length > 0)));
    const singleLengthSec = singleLengthMatcher(laps, yardstick);
    const paceDoubtsIn = paceCheck(context, yardstick);

    const fixableIn = (lap: Lap, lapIndex: number): Doubt[] => {
        const count = lap.lengths.length;
        const phantom = phantomIn(lap, lapIndex, yardstick);
        const usualSec = phantom ? null : singleLengthSec(lap);
        if (usualSec !== null)
            return count > 1 ? [{ kind: 'false-turn', lap: lapIndex, first: 0, count, usualSec }] : [];

        const swum = phantom ? { ...lap, lengths: lap.lengths.slice(0, -1) } : lap;
        const doubts = yardstick.agreed ? falseTurnsIn(swum, lapIndex, yardstick) : [];
        swum.lengths.forEach((length, first) => {
            const doubt = longLengthDoubt(length, swum, { lap: lapIndex, first, count: 1 }, yardstick);
            if (doubt && !covers(doubts, first)) doubts.push(doubt);
        });
        return phantom ? [...doubts, phantom] : doubts;
    };

    return laps.flatMap((lap, lapIndex) => {
        if (lap.lengths.length === 0) return paceDoubtsIn(lap, lapIndex, NO_FIXES);
        const fixable = fixableIn(lap, lapIndex);
        const fixes = { count: fixable.length, lengthsGained: sumBy(fixable, lengthsGainedBy) };
        const unexplained = paceDoubtsIn(lap, lapIndex, fixes).filter(
            ({ first, count }) => count > 1 || !covers(fixable, first),
        );
        return [...fixable, ...unexplained].sort((a, b) => a.first - b.first);
    });
}

/** A length is known by its figures, as a correction moves the indexes of those after it. */
const figuresOf = ({ stroke, timeSec, strokeCount }: Length) => `${stroke} ${timeSec} ${strokeCount}`;

function figuresUnder({ lap, first, count }: Doubt, laps: readonly Lap[]): string[] {
    return lengthsOrAverages(laps[lap] as Lap)
        .slice(first, first + count)
        .map(figuresOf);
}

/**
 * In the order swum. Each correction moves the swim's usual length a little, which could raise one doubt after
 * another. So a length that was in no doubt as recorded stays so until it is changed itself.
 */
export function findDoubts(
    swim: Recording & Pick<Swim, 'recorded'> & { startAt: number | null },
    medianPaces: MedianPaces,
    history: History<DoubtSummary> = new Timeline().moveTo(0),
): Doubt[] {
    const { laps, pool, totalsOnly, recorded } = swim;
    const startAt = swim.startAt ?? 0;
    const usual = usualPacesOf(medianPaces, startAt, history.recent);
    const context = { pool, startAt, totalsOnly, usual, history };
    const doubts = doubtsInLaps(laps, context);
    if (!recorded || doubts.length === 0) return doubts;

    const cleared = new Set(allLengthsOf(recorded.laps).map(figuresOf));
    const usualThen = usualPacesOf(medianPacesOf({ ...recorded, pool }), startAt, history.recent);
    for (const doubt of doubtsInLaps(recorded.laps, { ...context, usual: usualThen })) {
        for (const figures of figuresUnder(doubt, recorded.laps)) cleared.delete(figures);
    }
    return doubts.filter((doubt) => !figuresUnder(doubt, laps).some((figures) => cleared.has(figures)));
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

/** As with the wrong pool. Its distance then says nothing. */
export function isMostlyInDoubt(laps: readonly CheckedLap[]): boolean {
    const doubtedIn = ({ doubted, lengths, lengthCount }: CheckedLap) =>
        doubted ? lengthCount - lengths.filter((length) => !length.doubted).length : 0;
    return sumBy(laps, doubtedIn) * 2 > lengthCountOf(laps);
}
