/** The figures of a swim that have an all-time best. Lower is better. */
import { RACE_STROKES, type RaceStroke } from '../../models/swim';
import { roundFloatError } from '../../utils/maths';
import { lapPaceValues } from '../doubts/beatsBest';
import type { SwimFacts } from '../measureSwim';
import { lengthsByStroke } from '../metrics/strokeTotals';
import { efficiencyOf, metresOf } from '../metrics/totals';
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

/** SWOLF compares only within one stroke, one pool and one way of counting strokes. */
export function swolfValues({ swim: { pool, strokeCounting }, laps }: SwimFacts): SwolfValue[] {
    const byStroke = lengthsByStroke(laps.filter((lap) => lap.strokeCount && mayCount(lap)));
    return RACE_STROKES.flatMap((stroke) => {
        const lengths = byStroke.get(stroke)?.filter((length) => length.strokeCount) ?? [];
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
    if (!mostlyInDoubt) bestValues[LONGEST_KEY] = -roundFloatError(metresOf(swim));
    for (const effort of efforts) bestValues[recordKey(swim.pool, effort)] = effort.timeSec;
    for (const { key, swolf } of swolfValues(facts)) bestValues[key] = swolf;
    return bestValues;
}
