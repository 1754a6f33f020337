/** Effort zones, from easy (1) to sprint (5). */

export const ZONES = [1, 2, 3, 4, 5] as const;
export type Zone = (typeof ZONES)[number];
