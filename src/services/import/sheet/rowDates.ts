/** Gives each row of a sheet its start. People often write a date once, for all the rows below it. */
import type { DateQuestion, ReadOptions } from '../../../models/fileReading';
import type { Start } from '../../../models/swim';
import { startProblem } from '../../../models/validation';
import { LONGEST_VISIT_SEC, parseClockTime } from '../csv/clockTimes';
import { dateAdvice, dateReaderOf, type DateReader } from '../csv/dates';
import { parseNumber } from '../csv/numbers';
import type { Row } from '../csv/table';
import type { MatchedCells } from './matchedCells';

const FURTHEST_ZONE_MIN = 14 * 60;
const HALF_DAY_SEC = 12 * 3600;

export class RowDates {
    readonly questions: DateQuestion[];
    private readonly reader: DateReader;
    private date = '';
    private time = '';
    private last?: { key: string; start: Start | null };

    constructor(
        rows: readonly Row[],
        private readonly cells: MatchedCells,
        private readonly options: ReadOptions,
    ) {
        this.reader = dateReaderOf(
            rows.map((row) => this.dateOf(row)),
            options,
        );
        this.questions = this.reader.questions;
    }

    /** Under a heading such as start_date_local, programs mark the local time as UTC. */
    private dateOf(row: Row): string {
        const text = this.cells.text(row, 'date');
        return text.endsWith('Z') && /local/i.test(this.cells.headingOf('date')) ? text.slice(0, -1) : text;
    }

    /** Neighbouring rows mostly share their date. */
    private read(text: string, row: Row): Start | null {
        const { cells } = this;
        const offsetText = cells.text(row, 'utcOffset');
        const key = offsetText ? `${text} ${offsetText}` : text;
        if (this.last?.key === key) return this.last.start;
        const offset = parseNumber(offsetText);
        const isOffset = Number.isInteger(offset) && Math.abs(offset) <= FURTHEST_ZONE_MIN;
        const zone = cells.units.date === 'utc' ? 'utc' : isOffset ? offset : undefined;
        this.last = { key, start: this.reader.startOf(text, zone) };
        return this.last.start;
    }

    hasOwnDate(row: Row): boolean {
        return this.read(this.dateOf(row), row) !== null;
    }

    isNewDate(row: Row): boolean {
        return !this.date.startsWith(this.dateOf(row)) && this.hasOwnDate(row);
    }

    /** Takes up the row's date and time, if it has any. An unreadable date still ends the one above. */
    enter(row: Row): void {
        const [date, time] = [this.dateOf(row), this.cells.text(row, 'startTime')];
        if (date && date !== this.date) [this.date, this.time] = [date, ''];
        // "Evening" is no time by the clock.
        if (time) this.time = /\d/.test(time) ? time : '';
    }

    /** The next row may not lean on this date. */
    forget(): void {
        [this.date, this.time] = ['', ''];
    }

    /** The start of the row last entered. */
    startOf(row: Row): Start {
        const hasOwnTime = this.time === '' || this.read(this.date, row)?.hasClockTime;
        const written = hasOwnTime
            ? this.date
            : `${this.date.replace(/[ T]0?0:00(:00)?$/, '')} ${this.time}`.trim();
        const start = this.read(written, row);
        const problem = start ? startProblem(start.startAt, this.options.now) : dateAdvice(written);
        if (!start || problem) throw this.cells.refusal(row, 'date', problem ?? '', written);
        return start;
    }

    /** From a row's start to its finishing time, or null without both. */
    secondsUntilEnd(row: Row, start: Start): number | null {
        const text = this.cells.text(row, 'endTime');
        if (!text || !start.hasClockTime) return null;
        const startSec = start.startAt / 1000;
        const clock = parseClockTime(text.toLowerCase());
        const seconds = clock
            ? clock.seconds - ((startSec + start.utcOffsetMin * 60) % 86_400)
            : (this.read(text, row)?.startAt ?? NaN) / 1000 - startSec;
        if (seconds > 0) return seconds;
        // From 12:30 to 1:10, or past midnight.
        const roundTheClock = clock ? (seconds + 2 * HALF_DAY_SEC) % HALF_DAY_SEC : 0;
        return roundTheClock > 0 && roundTheClock <= LONGEST_VISIT_SEC ? roundTheClock : null;
    }
}
