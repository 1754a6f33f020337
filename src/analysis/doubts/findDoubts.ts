/** Finds a swim's doubts, and marks the swimming that they cover. */
import { sumBy } from 'es-toolkit/math';
import type { CheckedLap, Doubt } from '../../models/doubt';
import type { DoubtSummary, MedianPaces } from '../../models/summary';
import type { Lap, Length, Swim } from '../../models/swim';
import { groupBy } from '../../utils/lists';
import type { History } from '../history/history';
import { allLengthsOf, lengthsOrAverages } from '../metrics/laps';
import { lengthCountOf } from '../metrics/totals';
import { falseTurnsIn, singleLengthMatcher } from './falseTurns';
import { longLengthDoubt } from './longLengths';
import { isOrdinary, paceContextOf, paceDoubtsIn } from './paceDoubts';
import { phantomIn } from './phantoms';
import { type Yardstick, yardstickOf } from './usualLength';
import { medianPacesOf, usualPacesOf } from './usualPaces';

function covers(doubts: readonly Doubt[], index: number): boolean {
    return doubts.some(({ first, count }) => index >= first && index < first + count);
}

/** `singleSec` is the time of the one length that the whole lap resembles, if it does. */
function fixableIn(lap: Lap, lapIndex: number, yardstick: Yardstick, singleSec: number | null): Doubt[] {
    const count = lap.lengths.length;
    const phantom = phantomIn(lap, lapIndex, yardstick);
    if (!phantom && singleSec !== null) {
        return count > 1 ? [{ kind: 'false-turn', lap: lapIndex, first: 0, count, usualSec: singleSec }] : [];
    }

    const swum = phantom ? { ...lap, lengths: lap.lengths.slice(0, -1) } : lap;
    const doubts = yardstick.agreed ? falseTurnsIn(swum, lapIndex, yardstick) : [];
    swum.lengths.forEach((length, first) => {
        const doubt = longLengthDoubt(length, swum, { lap: lapIndex, first, count: 1 }, yardstick);
        if (doubt && !covers(doubts, first)) doubts.push(doubt);
    });
    return phantom ? [...doubts, phantom] : doubts;
}

function doubtsIn(swim: Swim, medianPaces: MedianPaces, history: History<DoubtSummary>): Doubt[] {
    const { laps, startAt } = swim;
    const timedLaps = laps.filter((lap) => lap.lengths.length > 0);
    const yardstick = yardstickOf(allLengthsOf(timedLaps));
    const singleSecOf = singleLengthMatcher(timedLaps, yardstick);
    const context = paceContextOf(
        swim,
        usualPacesOf(medianPaces, startAt, history.recent),
        history,
        yardstick,
    );

    const doubts: Doubt[] = [];
    laps.forEach((lap, index) => {
        if (isOrdinary(lap, context)) return;
        const fixable = lap.lengths.length > 0 ? fixableIn(lap, index, yardstick, singleSecOf(lap)) : [];
        const ofPace = paceDoubtsIn(lap, index, fixable, context);
        if (fixable.length + ofPace.length === 0) return;
        const unexplained = ofPace.filter(({ first, count }) => count > 1 || !covers(fixable, first));
        doubts.push(...[...fixable, ...unexplained].sort((a, b) => a.first - b.first));
    });
    return doubts;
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
export function findDoubts(swim: Swim, medianPaces: MedianPaces, history: History<DoubtSummary>): Doubt[] {
    const doubts = doubtsIn(swim, medianPaces, history);
    if (!swim.recorded || doubts.length === 0) return doubts;

    const recorded = { ...swim, laps: swim.recorded.laps };
    const cleared = new Set(allLengthsOf(recorded.laps).map(figuresOf));
    for (const doubt of doubtsIn(recorded, medianPacesOf(recorded), history)) {
        for (const figures of figuresUnder(doubt, recorded.laps)) cleared.delete(figures);
    }
    return doubts.filter((doubt) => !figuresUnder(doubt, swim.laps).some((figures) => cleared.has(figures)));
}

export function checkedLaps(laps: readonly Lap[], doubts: readonly Doubt[]): CheckedLap[] {
    if (doubts.length === 0) return laps.slice();
    const byLap = groupBy(doubts, (doubt) => doubt.lap);
    return laps.map((lap, lapIndex) => {
        const own = byLap.get(lapIndex);
        if (!own) return lap;
        const lengths = lap.lengths.map((length, index) => ({ ...length, doubted: covers(own, index) }));
        return { ...lap, lengths, doubted: true };
    });
}

const doubtedLengthsIn = ({ doubted, lengths, lengthCount }: CheckedLap) =>
    doubted ? lengthCount - lengths.filter((length) => !length.doubted).length : 0;

/** As with the wrong pool. Its distance then says nothing. */
export function isMostlyInDoubt(laps: readonly CheckedLap[]): boolean {
    return sumBy(laps, doubtedLengthsIn) * 2 > lengthCountOf(laps);
}
