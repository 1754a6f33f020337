/** The figures of a swim that have an all-time best. Lower is better. */
import { RACE_STROKES, type RaceStroke } from '../models/swim';
import { withoutDust } from '../utils/maths';
import { efficiencyOf, metresOf } from './metrics';
import type { Reading } from './reading';
import { recordKey } from './records';

/** Holds the distance in metres, negated. */
export const LONGEST_KEY = 'longest';

const LENGTHS_FOR_A_SWOLF = 8;

export interface SwolfMark {
    key: string;
    stroke: RaceStroke;
    swolf: number;
    strokesPerLength: number;
    lengthCount: number;
}

/** SWOLF compares only within one stroke, one pool and one way of counting strokes. */
export function swolfMarks({ swim: { pool, strokeCounting }, byStroke }: Reading): SwolfMark[] {
    return RACE_STROKES.flatMap((stroke) => {
        const lengths = byStroke.get(stroke)?.filter((length) => length.strokeCount) ?? [];
        const efficiency = lengths.length >= LENGTHS_FOR_A_SWOLF && efficiencyOf(lengths);
        if (!efficiency) return [];
        const key = `${pool.length}${pool.unit} swolf ${stroke} ${strokeCounting}`;
        return {
            ...efficiency,
            swolf: withoutDust(efficiency.swolf),
            key,
            stroke,
            lengthCount: lengths.length,
        };
    });
}

export function marksOf(reading: Reading): Record<string, number> {
    const { swim, efforts } = reading;
    const marks: Record<string, number> = { [LONGEST_KEY]: -withoutDust(metresOf(swim)) };
    for (const effort of efforts) marks[recordKey(swim.pool, effort)] = effort.timeSec;
    for (const { key, swolf } of swolfMarks(reading)) marks[key] = swolf;
    return marks;
}
