/** Starts a log form from nothing, a plan or a workout, and makes a swim of a finished one. */
import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { amend } from '../analysis/corrections/amend';
import { hasTypedLaps, withoutEstimate } from '../analysis/corrections/estimates';
import { withRemarks } from '../analysis/corrections/marks';
import { elapsedSecOf } from '../analysis/metrics/totals';
import type { LogForm } from '../models/logForm';
import type { PlanToLog } from '../models/plan';
import type { Lap, Pool, Swim } from '../models/swim';
import { onPhoneClock } from '../utils/days';
import { runsOf } from '../utils/lists';
import { isDoubtfullySlow } from './questions';
import { knownSecOf, readForm } from './readForm';
import { BLANK_ROW } from './rows';
import { rowOfSet } from './sets';

/** Totals that are this close differ only in how they were added up. */
const SAME_TOTAL_SEC = 0.001;

export function emptyForm(pool: Pool, now: number, totalsOnly = false): LogForm {
    return {
        ...onPhoneClock(now),
        hasClockTime: true,
        startAssumed: true,
        pool,
        strokeCounting: 'both-arms',
        totalsOnly,
        whole: BLANK_ROW,
        nonStop: false,
        rows: [BLANK_ROW],
        duration: '',
    };
}

/** A plan's targets were never swum, so the times start blank. */
export function formOfPlan({ pool, startedAt, rows }: PlanToLog, now: number): LogForm {
    const sets = rows.map(({ reps, pull, sendOffSec, ...set }) =>
        rowOfSet(reps, {
            ...set,
            sendOffSec: sendOffSec ?? undefined,
            kit: pull ? ['pull-buoy'] : undefined,
        }),
    );
    return {
        ...emptyForm(pool, startedAt ?? now),
        startAssumed: startedAt === null,
        rows: sets.length > 0 ? sets : [BLANK_ROW],
    };
}

function keptTotalOf(swim: Swim, laps: readonly Lap[]): LogForm['keptTotal'] {
    const givesTimes = laps.some((lap) => knownSecOf(lap) === 0);
    if (!givesTimes && swim.durationSec - elapsedSecOf(swim.laps) < SAME_TOTAL_SEC) return undefined;
    return {
        totalSec: swim.durationSec,
        lapsSec: sumBy(laps, knownSecOf),
        wasTyped: swim.source === 'manual',
    };
}

const isOnlyATotal = (lap: Lap) => lap.statedMetres !== undefined && lap.timeSec > 0 && !lap.strokeCount;

export function formOfSwim(swim: Swim): LogForm {
    const { startAt, utcOffsetMin, hasClockTime, pool, strokeCounting, note, effort } = swim;
    const laps = hasTypedLaps(swim) ? swim.laps.map(withoutEstimate) : swim.laps;
    const rows = runsOf(laps, isEqual).map((alike) => ({
        ...BLANK_ROW,
        reps: String(alike.length),
        original: alike[0],
    }));
    const onlyLap =
        laps.length === 1 && (swim.totalsOnly || laps[0]?.lengths.length === 0) ? laps[0] : undefined;
    return {
        startAt,
        utcOffsetMin,
        hasClockTime,
        startAssumed: false,
        pool,
        strokeCounting,
        note,
        effort,
        totalsOnly: onlyLap !== undefined && (swim.totalsOnly || isOnlyATotal(onlyLap)),
        whole: onlyLap ? { ...BLANK_ROW, original: onlyLap } : BLANK_ROW,
        nonStop: !swim.totalsOnly,
        rows: swim.totalsOnly && onlyLap ? [BLANK_ROW] : rows,
        duration: '',
        keptTotal: keptTotalOf(swim, laps),
    };
}

function figuresOf(form: LogForm) {
    const { startAt, utcOffsetMin, hasClockTime, pool, strokeCounting } = form;
    const { rows, durationSec } = readForm(form);
    // The swimmer was asked about any time that slow before saving, and needn't be asked again.
    const laps = rows.flatMap((reading) =>
        new Array<Lap>(reading.reps).fill(
            isDoubtfullySlow(reading, form) ? { ...reading.lap, confirmed: true } : reading.lap,
        ),
    );
    const totalsOnly = form.totalsOnly && !form.nonStop;
    return { startAt, utcOffsetMin, hasClockTime, pool, strokeCounting, laps, durationSec, totalsOnly };
}

export function swimOfForm(form: LogForm, now: number): Swim {
    // The phone's clock may have been set back since the form was opened.
    const start = form.startAssumed && form.startAt > now && onPhoneClock(now);
    const swim: Swim = {
        ...figuresOf(form),
        ...start,
        source: 'manual',
        externalId: null,
        device: null,
        recorded: null,
    };
    return withRemarks(swim, form);
}

export function editedSwim<S extends Swim>(swim: S, form: LogForm): S {
    const figures = figuresOf(form);
    if (Math.abs(figures.durationSec - swim.durationSec) < SAME_TOTAL_SEC)
        figures.durationSec = swim.durationSec;
    return withRemarks(amend(swim, figures), form);
}
