/** Makes the laps of one swim from its rows. */
import { sumBy } from 'es-toolkit/math';
import { statedDistance } from '../../../analysis/metrics/pools';
import type { Lap } from '../../../models/swim';
import { lengthCountProblem } from '../../../models/validation';
import { median, roundTo } from '../../../utils/maths';
import { poolMetres, toMetres } from '../../../utils/units';
import { BadRow, type Row } from '../csv/table';
import { roughMetresOf } from './amounts';
import { oddnessOfPace } from './guessUnits';
import type { SwumRow } from './readRow';
import type { SheetPool } from './sheetPools';
import type { Entry } from './sortRows';

/** Its `strokeCount` is still as written. */
export interface RowLap {
    row: Row;
    lap: Lap;
}

export interface LapRules {
    /** Each row is a whole swim. */
    areTotals: boolean;
    /** A row of repeats gives the time of them all, not of each. */
    timesWholeSets: boolean;
    /** The sheet has no column for rests, so they follow from its send-offs. */
    restsUntilSendOff: boolean;
}

const SAME_DISTANCE_M = 0.02;

/** Whichever makes the repeats' paces more like those of the single laps. */
export function timesWholeSets(entries: readonly Entry[]): boolean {
    const timed = entries.flatMap(({ swum }) => (swum?.timeSec ? swum : []));
    const sets = timed.filter(({ reps }) => reps > 1);
    if (sets.length === 0) return false;
    const paceOf = (swum: SwumRow) => (swum.timeSec ?? 0) / roughMetresOf(swum);
    const usual = median(timed.filter(({ reps }) => reps === 1).map(paceOf)) || undefined;
    return (
        sumBy(
            sets,
            (set) => oddnessOfPace(paceOf(set) / set.reps, usual) - oddnessOfPace(paceOf(set), usual),
        ) < 0
    );
}

/** Where a lap's distance and lengths are far apart, its distance is a running total or its whole set's. */
function extentOf(
    { lengths, distance, pool: own }: SwumRow,
    times: number,
    { pool, lacks, isDistanceSound }: SheetPool,
    areTotals: boolean,
) {
    const counted = { lengthCount: (lengths ?? 0) * times };
    if (!distance) return counted;
    const metres = toMetres(distance.value * times, distance.unit ?? own.unit ?? pool.unit);
    const gap = Math.abs(metres - counted.lengthCount * poolMetres(pool));
    const isCounted =
        gap < SAME_DISTANCE_M
            ? lacks !== 'length'
            : gap >= poolMetres(pool) && !isDistanceSound && !areTotals;
    return lengths && isCounted ? counted : statedDistance(metres, pool);
}

/** A rest with no lap before it is left to the caller. */
export function lapsOfRows(
    entries: readonly Entry[],
    pool: SheetPool,
    { areTotals, timesWholeSets, restsUntilSendOff }: LapRules,
): RowLap[] {
    const laps: RowLap[] = [];
    let lengthCount = 0;
    for (const { row, swum, restSec } of entries) {
        const before = laps.at(-1)?.lap;
        if (!swum) {
            if (before) before.restSec = roundTo((before.restSec ?? 0) + restSec, 3);
            continue;
        }
        const copies = areTotals ? 1 : swum.reps;
        const extent = extentOf(swum, swum.reps / copies, pool, areTotals);
        const problem = lengthCountProblem((lengthCount += extent.lengthCount * copies));
        if (problem) throw new BadRow(row, problem);

        const isShared = timesWholeSets && copies > 1;
        const timeSec = (swum.timeSec ?? 0) / (isShared ? copies : 1);
        const { sendOffSec = 0 } = swum.ofLap;
        for (let copy = 0; copy < copies; copy++) {
            const lap: Lap = {
                stroke: swum.stroke,
                ...extent,
                timeSec,
                strokeCount: swum.strokes,
                restSec:
                    swum.restSec ??
                    (restsUntilSendOff && timeSec > 0 && sendOffSec > timeSec
                        ? roundTo(sendOffSec - timeSec, 3)
                        : null),
                lengths: [],
                confirmed: false,
                ...swum.ofLap,
            };
            if (isShared) lap.timeEstimated = true;
            laps.push({ row, lap });
        }
    }
    return laps;
}
