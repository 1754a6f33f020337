/** What reading a swim file takes and gives. */
import type { Checkpoint } from './checkpoint';
import { Refusal } from './errors';
import type { Pool, Swim } from './swim';

export type DateOrder = 'day-first' | 'month-first';

/** What a CSV's `strokes` column counts. */
export type StrokesPer = 'lap' | 'length';

export interface ReadOptions {
    /** The profile's pool, for a file that names none. */
    pool: Pool;
    now: number;
    /** As the swimmer told the preview. */
    dateOrder?: DateOrder;
    checkpoint?: Checkpoint;
}

export interface ImportedSwim extends Omit<Swim, 'startAt'> {
    /** Null when the file has no usable date, so the preview must ask. */
    startAt: number | null;
    /** The file names no pool: this one is the profile's, or the one that fits the distances. */
    poolAssumed: boolean;
    /** The swum laps in the file, before rests inside them cut them further. */
    fileLapCount: number;
}

export interface FileReading {
    /** At least one, oldest first. */
    swims: ImportedSwim[];
    /** How the `strokes` column was read; null where the format leaves no choice. */
    strokesPer: StrokesPer | null;
}

/** The file can be read once the swimmer says whether `example` has its day or its month first. */
export class DateOrderNeeded extends Refusal {
    constructor(readonly example: string) {
        super(`The date "${example}" could have its day or its month first. Choose the day and month order.`);
    }
}

export const NOT_A_POOL_SWIM = 'Not a pool swim file';
