/** What each column of a sheet holds: the app's guess, or the swimmer's word. */
import * as z from 'zod/mini';

const TIME_UNITS = ['sec', 'min', 'min.sec', 'hours', 'days', 'ms'] as const;

/** Everything that a column can hold, with the ways in which it can be written. The first is the usual one. */
export const FIELD_UNITS = {
    date: ['local', 'utc'],
    startTime: [],
    endTime: [],
    sport: [],
    session: [],
    lap: [],
    reps: [],
    stroke: [],
    distance: ['pool', 'm', 'yd', 'km', 'mi'],
    lengths: ['single', 'double'],
    time: TIME_UNITS,
    duration: TIME_UNITS,
    rest: TIME_UNITS,
    sendOff: TIME_UNITS,
    strokes: ['lap', 'length'],
    pool: ['pool', 'm', 'yd'],
    unit: [],
    heartRate: [],
    kit: [],
    effort: [],
    note: [],
    utcOffset: [],
    strokeCounting: [],
    timeEstimated: [],
    totalsOnly: [],
    excluded: [],
    inMainSet: [],
} as const;

export type Field = keyof typeof FIELD_UNITS;
export type FieldUnit = (typeof FIELD_UNITS)[Field][number];

export const FIELDS = Object.keys(FIELD_UNITS) as Field[];

/** The swimmer may spread these over several columns, as a year, a month and a day are. */
const JOINED_FIELDS: readonly Field[] = ['date', 'note'];

const columnUseSchema = z.object({
    field: z.enum(FIELDS),
    unit: z.optional(z.enum(Object.values(FIELD_UNITS).flat())),
});

const columnMatchSchema = z.object({
    rowIs: z.enum(['lap', 'swim']),
    /** One for each column. Null leaves it out. Columns that hold the same figure are added up. */
    columns: z.array(z.nullable(columnUseSchema)),
    /** The values of the sport column that mean a pool swim, once the swimmer has picked them. */
    poolSports: z.optional(z.array(z.string())),
});

export const rememberedMatchSchema = z.object({ header: z.string(), match: columnMatchSchema });

export type ColumnUse = z.infer<typeof columnUseSchema>;
export type ColumnMatch = z.infer<typeof columnMatchSchema>;
export type RememberedMatch = z.infer<typeof rememberedMatchSchema>;

export function hasField({ columns }: Pick<ColumnMatch, 'columns'>, field: Field): boolean {
    return columns.some((use) => use?.field === field);
}

/** What no column supplies yet, of the three things that a swim needs. */
export function missingFields(match: ColumnMatch): ('date' | 'distance' | 'time')[] {
    const hasAny = (...fields: Field[]) => fields.some((field) => hasField(match, field));
    return [
        ...(hasAny('date') ? [] : (['date'] as const)),
        ...(hasAny('distance', 'lengths') ? [] : (['distance'] as const)),
        ...(hasAny('time', 'duration', 'endTime', 'sendOff') ? [] : (['time'] as const)),
    ];
}

/** Gives a column its use, and takes that use from whichever column had it. */
export function withColumn(match: ColumnMatch, column: number, use: ColumnUse | null): ColumnMatch {
    const isTaken = (other: ColumnUse | null) =>
        use !== null &&
        other?.field === use.field &&
        use.field !== match.columns[column]?.field &&
        !JOINED_FIELDS.includes(use.field);
    const columns = match.columns.map((other, index) =>
        index === column ? use : isTaken(other) ? null : other,
    );
    return { ...match, columns };
}
