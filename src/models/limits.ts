/** The bounds on what the app accepts. */

export interface Range {
    min: number;
    max: number;
}

export const POOL_LENGTH: Range = { min: 10, max: 100 };
export const STROKES_PER_LENGTH: Range = { min: 0, max: 100 };
export const EFFORT: Range = { min: 1, max: 10 };
export const REFERENCE_PACE_SEC: Range = { min: 40, max: 360 };
export const PLAN_DISTANCE: Range = { min: 500, max: 5000 };
export const PLAN_MINUTES: Range = { min: 15, max: 120 };

/** No one swims faster than 2.5 m/s. */
export const HUMAN_LIMIT_SEC_PER_100_M = 40;

export const MAX_LENGTHS_PER_SWIM = 5000;
export const MAX_LAP_SEC = 24 * 60 * 60;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_FILES_AT_ONCE = 500;

export function isWithin(value: number, { min, max }: Range): boolean {
    return value >= min && value <= max;
}
