/** Numbers and times as people and spreadsheets write them. Each gives NaN for anything else. */
import { roundTo } from '../../../utils/maths';

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const CLOCK = /^(?:(\d+):(?=[0-5]?\d:))?(\d*)(?::|['’]| ?m(?:in)? ?)([0-5]\d(?:[.,]\d+)?) ?[s"”]?$/;

/** What people write for a figure that they don't have. */
export function isBlank(text: string): boolean {
    return /^([-–—]*|#?n\/?a|null|none|nan)$/i.test(text);
}

/** "1,200" and "1.200" are 1.2, unless that is below the least that makes sense: then they are 1200. */
export function parseNumber(text: string, leastSensible = 0): number {
    if (PLAIN.test(text)) {
        const value = Number(text.replace(',', '.'));
        if (value >= leastSensible || !EITHER_WAY.test(text)) return value;
    }
    const [, whole, , decimals = '0'] = GROUPED.exec(text) ?? [];
    return whole === undefined ? NaN : Number(`${whole.replace(/\D/g, '')}.${decimals}`);
}

/** "100.5", "100 s", "1:40.5", ":45", "1m40s" or "0:01:40". */
export function parseSeconds(text: string, leastSensible = 0): number {
    const [, hours = '0', minutes, seconds] = CLOCK.exec(text) ?? [];
    if (seconds === undefined) return parseNumber(text.replace(/ ?s(ecs?|econds)?$/i, ''), leastSensible);
    return roundTo(Number(hours) * 3600 + Number(minutes) * 60 + parseNumber(seconds), 3);
}
