/** Numbers, times and distances as people and spreadsheets write them. Each gives NaN for anything else. */
import type { FieldUnit } from '../../../models/columnMatch';
import type { Unit } from '../../../models/swim';
import { roundTo } from '../../../utils/maths';

/** No figure is longer, and the patterns below would be slow to say so. */
const LONGEST_FIGURE = 40;

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const CLOCK = /^(?:0 days? )?(?:(\d+):(?=[0-5]?\d:))?(\d*):([0-5]\d(?:[.,]\d+)?) ?(h|hrs?|mins?|s)?$/i;
const IN_WORDS =
    /^(?:pt)?(?:([\d.,]+) ?(?:h|hrs?|hours?|std)\.?,? ?)?(?:([\d.,]+) ?(?:m|mn|min[a-z]*|['’′])\.?,? ?)?(?:([\d.,]+) ?(s|se[ck][a-z]*|["”]|['′]{2})?)?$/i;

const SECONDS_IN: Partial<Record<FieldUnit, number>> = {
    min: 60,
    'min.sec': 60,
    hours: 3600,
    days: 86_400,
    ms: 0.001,
};

const DISTANCE_UNITS: readonly (readonly [FieldUnit, RegExp])[] = [
    ['m', /^(m|mt|mts|mtrs?|m[eè]t(re|er|ro)s?|metri|[sl]cm|м|米)\.?$/i],
    ['yd', /^(y|yds?|yrds?|yards?|yardage|scy)\.?$/i],
    ['km', /^(k|kms?|kilom[eè]t(re|er)s?|км)\.?$/i],
    ['mi', /^(mi|miles?|mileage)\.?$/i],
];

/** What people write for a figure that they don't have. */
export function isBlank(text: string): boolean {
    return text === '' || /^([-–—?]+|#?n\/?a|null|none|nan)$/i.test(text);
}

/** "1,200" and "1.200" are 1.2, unless that is below the least that makes sense: then they are 1200. */
export function parseNumber(text: string, leastSensible = 0): number {
    if (text.length > LONGEST_FIGURE) return NaN;
    // Most cells are a number as a program prints it, and need no pattern.
    const printed = Number(text);
    if (printed >= leastSensible && printed < Infinity && String(printed) === text) return printed;
    if (PLAIN.test(text)) {
        const value = Number(text.replace(',', '.'));
        if (value >= leastSensible || !EITHER_WAY.test(text)) return Number.isFinite(value) ? value : NaN;
    }
    const [, whole, , decimals = '0'] = GROUPED.exec(text) ?? [];
    return whole === undefined ? NaN : Number(`${whole.replace(/\D/g, '')}.${decimals}`);
}

const secondsOf = (hours = '', minutes = '', seconds = '') =>
    roundTo(
        parseNumber(hours || '0') * 3600 + parseNumber(minutes || '0') * 60 + parseNumber(seconds || '0'),
        3,
    );

/** "1:40.5", "0:01:40", "0.01.40", "1m40s" or "1 h 5 min". The column's unit settles "40", and whether "1:05" has hours. */
export function parseSeconds(text: string, unit: FieldUnit = 'sec', leastSensible = 0): number {
    if (text.length > LONGEST_FIGURE || text === '') return NaN;
    const dotted = unit === 'min.sec' && /^(\d+)[.,]([0-5]\d?)$/.exec(text);
    if (dotted) return secondsOf('', dotted[1], dotted[2]?.padEnd(2, '0'));

    const scale = SECONDS_IN[unit] ?? 1;
    const bare = parseNumber(text, leastSensible / scale);
    if (!Number.isNaN(bare)) return scale === 1 ? bare : roundTo(bare * scale, 3);

    const [clock, hours, first, second, suffix] =
        CLOCK.exec(/^\d+\.\d\d\.\d\d$/.test(text) ? text.replaceAll('.', ':') : text) ?? [];
    if (clock) {
        const endsInMinutes = !hours && (suffix ? /^h/i.test(suffix) : unit === 'hours');
        return endsInMinutes ? secondsOf(first, second) : secondsOf(hours, first, second);
    }
    const [, inHours, inMinutes, last, lastUnit] = IN_WORDS.exec(text) ?? [];
    if (!inHours && !inMinutes) return parseNumber(last ?? '', leastSensible);
    // "1h05"
    return inMinutes || lastUnit ? secondsOf(inHours, inMinutes, last) : secondsOf(inHours, last);
}

/** A spreadsheet takes "35:10" for hours and minutes, and saves "35:10:00". */
export const mayBeMinutesAsHours = (text: string) => /^\d+:\d\d:00$/.test(text);

/** No length takes this long. */
const MISREAD_SEC = 600;

/** It must have, when the time is far too long for its lengths. */
export function isMinutesAsHours(text: string, lengths: number): boolean {
    return mayBeMinutesAsHours(text) && parseSeconds(text) >= lengths * MISREAD_SEC;
}

export function parseDistanceUnit(text: string): FieldUnit | undefined {
    return DISTANCE_UNITS.find(([, pattern]) => pattern.test(text))?.[0];
}

export function parseUnit(text: string): Unit | undefined {
    const unit = parseDistanceUnit(text);
    return unit === 'm' || unit === 'yd' ? unit : undefined;
}

export interface Distance {
    value: number;
    /** Undefined when nothing names one, so that it is the pool's. */
    unit: Unit | undefined;
}

/** "12,000" is a long swim, but "25.000" a length. */
const MOST_THOUSANDS = 15;

/** "1500", "1,500 m" or "1.5k". A unit in the cell wins over the column's. */
export function parseDistance(text: string, columnUnit?: FieldUnit): Distance {
    const [, digits = '', suffix] = /^([\d.,\s'’+-]*(?:e[+-]?\d+)?)([^]*)$/i.exec(text) ?? [];
    const unit = suffix ? parseDistanceUnit(suffix) : columnUnit;
    if (suffix && !unit) return { value: NaN, unit: undefined };
    if (unit === 'km') return { value: roundTo(parseNumber(digits.trim()) * 1000, 3), unit: 'm' };
    if (unit === 'mi') return { value: roundTo(parseNumber(digits.trim()) * 1760, 3), unit: 'yd' };
    const value = roundTo(parseNumber(digits.trim(), MOST_THOUSANDS), 3);
    return { value, unit: unit === 'm' || unit === 'yd' ? unit : undefined };
}

/** "25", "25 yd pool", "Lido (50m)", "33 1/3" or "SCY". */
export function parsePool(text: string, columnUnit?: FieldUnit): Distance {
    const spelledOut = text
        .replace(/^(?=sc[my]$)/i, '25')
        .replace(/^(?=lcm$)/i, '50')
        .replace(/^33 ?1[/⁄]3/, '33.33')
        .replace(/ ?pool$/i, '');
    const [, inName] = /^\D*(\d\d(?:[.,]\d\d?)? ?(?:m|yds?))\b\D*$/i.exec(spelledOut) ?? [];
    return parseDistance(inName ?? spelledOut, columnUnit);
}
