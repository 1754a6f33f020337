/** Figures as the app shows them. They are stored and worked with unrounded. */
import type { WeeklyGoal } from '../models/profile';
import type { Effort } from '../models/record';
import type { Pool, Unit } from '../models/swim';
import { roundTo } from './maths';
import { fromMetres, fromMetricPace } from './units';

/** Stands for a figure that is missing. */
export const DASH = '–';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "2,000", or "11.2" with one decimal. Trailing zeros are dropped. */
export function formatNumber(value: number, decimals = 0): string {
    return String(roundTo(value, decimals)).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "0:20", "1:40" or "1:04:12". */
export function formatClock(seconds: number): string {
    const whole = Math.round(seconds);
    const hours = Math.floor(whole / 3600);
    const minutes = Math.floor(whole / 60) % 60;
    return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

/** A time to the tenth, as on a stopwatch: "41.2" or "1:31.4". */
export function formatSplit(seconds: number): string {
    const tenths = Math.round(seconds * 10);
    const whole = Math.floor(tenths / 10);
    return `${whole < 60 ? whole : formatClock(whole)}.${tenths % 10}`;
}

/** "41 min" or "2 h 5 min". */
export function formatMinutes(seconds: number): string {
    const minutes = Math.round(seconds / 60);
    if (minutes < 60) return `${minutes} min`;
    const hours = `${Math.floor(minutes / 60)} h`;
    return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** "2,000 m", for a distance that is already in `unit`. */
export function formatDistance(distance: number, unit: Unit): string {
    return `${formatNumber(distance)} ${unit}`;
}

/** A distance in metres, shown in `unit`. */
export function formatMetresIn(metres: number, unit: Unit): string {
    return formatDistance(fromMetres(metres, unit), unit);
}

/** "1:48 /100 m", for a pace that is already per 100 of `unit`. */
export function formatPace(secPer100: number, unit: Unit): string {
    return `${formatClock(secPer100)} /100 ${unit}`;
}

/** A pace per 100 m, as the bare time per 100 of `unit`: "1:48". */
export function formatMetricPaceIn(secPer100M: number, unit: Unit): string {
    return formatClock(fromMetricPace(secPer100M, unit));
}

/** "25 m" or "33.33 m". */
export function formatPool(pool: Pool): string {
    return `${formatNumber(pool.length, 2)} ${pool.unit}`;
}

/** 0.05 is "5%". */
export function formatPercent(share: number): string {
    return `${formatNumber(share * 100)}%`;
}

/** "1 lap" or "8 laps". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "8,000 m" or "2 h 30 min". */
export function formatGoal({ type, target }: WeeklyGoal, unit: Unit): string {
    return type === 'distance' ? formatMetresIn(target, unit) : formatMinutes(target);
}

/** A record's time, marked when it is approximate. */
export function formatEffort({ timeSec, approximate }: Effort): string {
    return `${approximate ? '≈ ' : ''}${formatSplit(timeSec)}`;
}
