/** What a recipe is, and the few words that recipes are written in. */
import { range } from 'es-toolkit/math';
import type { Drill } from '../../models/focusSet';
import type { PlanSet } from '../../models/plan';
import type { Stroke } from '../../models/swim';
import type { Zone } from '../../models/zone';
import type { Sizing } from '../sizing';

export type DraftSet = Pick<PlanSet, 'reps' | 'distance' | 'stroke' | 'zone' | 'drill' | 'style'> & {
    leastRestSec?: number;
};

/** A kind of block. It can be written with any of its rounds, counts and distances. */
export interface Recipe {
    note: string;
    rounds?: readonly number[];
    counts?: readonly number[];
    distances: readonly number[];
    suits?(sizing: Sizing): boolean;
    /** One round, given a distance `d` that is already whole lengths, and a count `n`. */
    sets(d: number, n: number, sizing: Sizing): DraftSet[];
}

/** The numbers that coaches write. */
export const COUNTS = [2, 3, 4, 5, 6, 8, 10, 12, 16, 20];
export const FEW = [2, 3, 4, 6, 8];
export const ROUNDS = [2, 3, 4, 5, 6];

export const MEDLEY_ORDER_NOTE = 'Fly, back, breast, free';

/** 1, 2, 3, 2, 1. */
export const upAndDown = (top: number) => [...range(1, top), ...range(top, 0, -1)];

export function swim(
    reps: number,
    distance: number,
    stroke: Stroke,
    zone: Zone,
    style?: PlanSet['style'],
): DraftSet {
    return { reps, distance, stroke, zone, drill: null, ...(style && { style }) };
}

/** An easy swim, with time to get set for the next fast one. */
export function recover(distance: number, stroke: Stroke): DraftSet {
    return { ...swim(1, distance, stroke, 1), leastRestSec: 30 };
}

export const kick = (reps: number, distance: number) => swim(reps, distance, 'kick', 1);

export function drill(reps: number, distance: number, name: Drill): DraftSet {
    return { ...swim(reps, distance, 'drill', 1), drill: name };
}

export const isFly = ({ main }: Sizing) => main === 'fly';
export const isMedley = ({ main }: Sizing) => main === 'im';
export const isOneStroke = (sizing: Sizing) => !isMedley(sizing);

/** Free, back and breast can be swum for length after length. */
export const isSteadyStroke = (sizing: Sizing) => !isFly(sizing) && !isMedley(sizing);
