/** What reading a swim file takes and gives. */
import type { Checkpoint } from './checkpoint';
import type { ColumnMatch } from './columnMatch';
import { Refusal } from './errors';
import type { Pool, StrokeCounting, Swim, Unit } from './swim';

export const DATE_ORDERS = ['day-first', 'month-first', 'year-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What "-08:00" means in "07:30-08:00". */
export const DASH_MEANINGS = ['until', 'offset'] as const;
export type DashMeaning = (typeof DASH_MEANINGS)[number];

/** What a sheet's strokes column counts. */
export type StrokesPer = 'lap' | 'length';

/** What the swimmer has said about a file. Each answer holds for all its swims. */
export interface FileAnswers {
    match?: ColumnMatch;
    dateOrder?: DateOrder;
    dash?: DashMeaning;
    /** For the swims that name none. */
    pool?: Pool;
    /** By a pool length that the file gives with no unit. */
    units?: Partial<Record<number, Unit>>;
    strokesPer?: StrokesPer;
    strokeCounting?: StrokeCounting;
    skipsBadRows?: boolean;
}

export interface ReadOptions {
    /** The profile's pool. */
    pool: Pool;
    now: number;
    answers?: FileAnswers;
    checkpoint?: Checkpoint;
}

export interface ImportedSwim extends Omit<Swim, 'startAt'> {
    /** Null when the file has no usable date, so the preview must ask. */
    startAt: number | null;
    /** Neither the file nor the swimmer named the pool: it is the profile's, or the one that fits the distances. */
    poolAssumed: boolean;
    /** The swum laps in the file, before rests inside them cut them further. */
    fileLapCount: number;
    /** Its first row in a sheet, or its place in a FIT file. It stays the same whatever the answers. */
    placeInFile: number;
}

/** A row with figures that became no lap, rest or swim. */
export interface SkippedRow {
    /** As a spreadsheet numbers it. */
    row: number;
    /** A spoiled row is sound, but its swim has one that isn't. */
    kind: 'total' | 'other-sport' | 'no-distance' | 'unreadable' | 'spoiled';
    reason: string;
    /** The start of the row as written. */
    text: string;
}

/** Dates that can be read in more than one way. */
export interface DateQuestion {
    about: 'dateOrder' | 'dash';
    example: string;
    choices: readonly (DateOrder | DashMeaning)[];
    /** The days since 1970 that the example could be. */
    days: readonly number[];
}

/** What a file leaves open, each with the value that it was read with. */
export interface OpenPoints extends Pick<FileAnswers, 'match' | 'pool' | 'strokesPer' | 'strokeCounting'> {
    dates?: DateQuestion[];
    /** Pools whose length the file gives, but not its unit. */
    unitless?: Pool[];
}

export interface FileReading {
    /** Oldest first. */
    swims: ImportedSwim[];
    skippedRows: SkippedRow[];
    open: OpenPoints;
    /** A later part of the file is cut off or damaged, so only the parts before it were read. */
    isCutShort?: boolean;
}

/** The file can be read once the swimmer says how its dates are written. */
export class DateAnswerNeeded extends Refusal {
    constructor(readonly question: DateQuestion) {
        const { about, example, choices } = question;
        const parts = choices.map((choice) => `its ${choice.split('-')[0]}`).join(' or ');
        super(
            about === 'dash'
                ? `The date "${example}" could end in a finishing time or in a time zone. Choose which.`
                : `The date "${example}" could have ${parts} first. Choose the day and month order.`,
        );
    }
}

/** A sheet without Lanenote's columns, which can be read once the swimmer has matched its own. */
export class MatchNeeded extends Refusal {}

/** Rows that stop a file. Where others are sound, the swimmer can have it read without these. */
export class BadRows extends Refusal {
    constructor(
        message: string,
        readonly rows: readonly SkippedRow[],
        readonly canBeSkipped: boolean,
    ) {
        super(message);
    }
}

export const NOT_A_POOL_SWIM = 'Not a pool swim file';

/** An activity of another sport, or in open water. */
export class NotAPoolSwim extends Refusal {
    constructor() {
        super(NOT_A_POOL_SWIM);
    }
}

/** Neither a FIT file nor a sheet that could hold swims. */
export class OtherKindOfFile extends Refusal {}
