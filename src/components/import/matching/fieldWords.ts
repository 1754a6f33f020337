/** The names of what a column can hold. */
import { uniq } from 'es-toolkit/array';
import type { ColumnMatch, ColumnUse, Field, FieldUnit } from '../../../models/columnMatch';
import type { Unit } from '../../../models/swim';

export const FIELD_NAMES: Record<Field, string> = {
    date: 'Date',
    startTime: 'Start time',
    endTime: 'End time',
    sport: 'Sport',
    session: 'Which swim',
    lap: 'Lap number',
    reps: 'Repeats',
    stroke: 'Stroke',
    distance: 'Distance',
    lengths: 'Lengths',
    time: 'Time',
    duration: 'Total time',
    rest: 'Rest',
    sendOff: 'Send-off',
    strokes: 'Strokes',
    pool: 'Pool',
    unit: 'Unit',
    heartRate: 'Heart rate',
    kit: 'Kit',
    effort: 'Effort',
    note: 'Note',
    utcOffset: 'Time zone',
    strokeCounting: 'Arms counted',
    timeEstimated: 'Estimated',
    totalsOnly: 'Totals only',
    excluded: 'Not counted',
    inMainSet: 'Main set',
};

/** What the swimmer can choose. The other fields are only in Lanenote's own export. */
export const FIELD_GROUPS: Record<string, readonly Field[]> = {
    'Every swim needs': ['date', 'distance', 'lengths', 'time'],
    'Of a swim': ['startTime', 'endTime', 'duration', 'pool', 'unit', 'sport', 'heartRate', 'effort', 'note'],
    'Of a lap': ['lap', 'session', 'reps', 'stroke', 'strokes', 'rest', 'sendOff', 'kit'],
};

export const UNIT_NAMES: Record<FieldUnit, string> = {
    local: 'Local time',
    utc: 'UTC',
    pool: 'As the pool',
    m: 'm',
    yd: 'yd',
    km: 'km',
    mi: 'miles',
    single: 'One way',
    double: 'There and back',
    sec: 'Seconds',
    min: 'Minutes',
    'min.sec': 'Min.sec',
    hours: 'Hours',
    days: 'Days',
    ms: 'ms',
    lap: 'Per lap',
    length: 'Per length',
};

export const LEAVE_OUT = 'Leave out';

/** "Time, minutes". */
export function nameOfUse(use: ColumnUse | null, poolUnit: Unit): string {
    if (!use) return LEAVE_OUT;
    const { field, unit } = use;
    if (!unit || unit === 'local' || unit === 'single' || (unit === 'pool' && field === 'pool'))
        return FIELD_NAMES[field];
    const name = UNIT_NAMES[unit === 'pool' ? poolUnit : unit];
    return `${FIELD_NAMES[field]}, ${unit === 'utc' ? name : name.toLowerCase()}`;
}

/** "Date · Distance · Time". */
export function matchLine({ columns }: ColumnMatch): string {
    return uniq(columns.flatMap((use) => (use ? FIELD_NAMES[use.field] : []))).join(' · ');
}
