/** The figures of a swim that have an all-time best. Lower is better. */
import type { CheckedLap } from '../../models/doubt';
import { isRaceStroke, type Length, type RaceStroke } from '../../models/swim';
import { roundFloatError } from '../../utils/maths';
import { lapPaceValues } from '../doubts/beatsBest';
import type { SwimFacts } from '../measureSwim';
import { lengthsOrAverages, strokeWithin } from '../metrics/laps';
import { efficiencyOf } from '../metrics/totals';
import { mayCount } from './countedLaps';
import { poolKey, recordKey } from './records';

/** Holds the distance in metres, negated. */
export const LONGEST_KEY = 'longest';

const LENGTHS_FOR_A_SWOLF = 8;

export interface SwolfValue {
    key: string;
    stroke: RaceStroke;
    swolf: number;
    strokesPerLength: number;
    lengthCount: number;
}

/** By stroke, the lengths that have a stroke count and may set a best. */
function countedLengthsOf(laps: readonly CheckedLap[]): Map<RaceStroke, Length[]> {
    const byStroke = new Map<RaceStroke, Length[]>();
    for (const lap of laps) {
        if (!lap.strokeCount || !mayCount(lap)) continue;
        for (const length of lengthsOrAverages(lap)) {
            const stroke = strokeWithin(lap, length);
            if (length.doubted || !length.strokeCount || !isRaceStroke(stroke)) continue;
            const lengths = byStroke.get(stroke);
            if (lengths) lengths.push(length);
            else byStroke.set(stroke, [length]);
        }
    }
    return byStroke;
}

/** SWOLF compares only within one stroke, one pool and one way of counting strokes. */
export function swolfValues({ swim: { pool, strokeCounting }, laps }: SwimFacts): SwolfValue[] {
    if (!laps.some((lap) => lap.strokeCount)) return [];
    return [...countedLengthsOf(laps)].flatMap(([stroke, lengths]) => {
        const efficiency = lengths.length >= LENGTHS_FOR_A_SWOLF && efficiencyOf(lengths);
        if (!efficiency) return [];
        const key = `${poolKey(pool)} swolf ${stroke} ${strokeCounting}`;
        return {
            ...efficiency,
            swolf: roundFloatError(efficiency.swolf),
            key,
            stroke,
            lengthCount: lengths.length,
        };
    });
}

export function bestValuesOf(facts: SwimFacts): Record<string, number> {
    const { swim, efforts, ownBestLaps, mostlyInDoubt } = facts;
    const bestValues = lapPaceValues(ownBestLaps);
    if (!mostlyInDoubt) bestValues[LONGEST_KEY] = -facts.metres;
    for (const effort of efforts) bestValues[recordKey(swim.pool, effort)] = effort.timeSec;
    for (const { key, swolf } of swolfValues(facts)) bestValues[key] = swolf;
    return bestValues;
}
