/** Starts a log form from nothing, a workout or a plan, and makes a swim of a finished one. */
import { amend } from '../analysis/corrections/amend';
import { elapsedSecOf } from '../analysis/metrics/totals';
import type { LogForm } from '../models/logForm';
import type { Plan } from '../models/plan';
import { isSamePool, type Pool, type Swim } from '../models/swim';
import { onPhoneClock } from '../utils/days';
import { runsOf } from '../utils/lists';
import { entryOfSeconds, secondsOfEntry } from '../utils/padEntry';
import { GHOST_ROW, lapsOfForm, rowOfLap } from './rows';

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export function emptyForm(pool: Pool, now: number): LogForm {
    return {
        startAt: now,
        hasClockTime: true,
        pool,
        duration: '',
        strokeCounting: 'both-arms',
        totalsOnly: false,
        rows: [GHOST_ROW],
    };
}

export function formOfPlan({ pool, sets }: Plan, now: number): LogForm {
    const rows = sets.map(({ reps, distance, stroke, restSec, targetSec }) => ({
        reps: String(reps),
        stroke,
        lengths: String(Math.round(distance / pool.length)),
        time: '',
        strokes: '',
        rest: entryOfSeconds(restSec),
        ...(targetSec !== null && { targetSec }),
    }));
    return { ...emptyForm(pool, now), rows };
}

function durationEntry({ durationSec, laps }: Swim): string {
    return durationSec - elapsedSecOf(laps) < 1 ? '' : entryOfSeconds(Math.round(durationSec));
}

export function formOfSwim(swim: Swim): LogForm {
    const { startAt, hasClockTime, pool, strokeCounting, totalsOnly, laps } = swim;
    const rows = runsOf(laps, isSame).map((repeats) => rowOfLap(repeats[0], repeats.length));
    return { startAt, hasClockTime, pool, strokeCounting, totalsOnly, rows, duration: durationEntry(swim) };
}

export function swimOfForm(form: LogForm): Swim {
    const { startAt, hasClockTime, pool, strokeCounting } = form;
    const laps = lapsOfForm(form);
    return {
        ...onPhoneClock(startAt),
        hasClockTime,
        pool,
        strokeCounting,
        laps,
        durationSec: Math.max(secondsOfEntry(form.duration) || 0, elapsedSecOf(laps)),
        totalsOnly: form.totalsOnly && laps.length === 1,
        source: 'manual',
        externalId: null,
        device: null,
        recorded: null,
    };
}

export function editedSwim<S extends Swim>(swim: S, form: LogForm): S {
    const { startAt, hasClockTime, strokeCounting, pool, laps, totalsOnly, ...typed } = swimOfForm(form);
    const durationSec =
        form.duration !== '' && form.duration === durationEntry(swim) ? swim.durationSec : typed.durationSec;
    const isAsItWas =
        isSamePool(pool, swim.pool) &&
        isSame(laps, swim.laps) &&
        totalsOnly === swim.totalsOnly &&
        form.duration === durationEntry(swim);
    return {
        ...(isAsItWas ? swim : amend(swim, { pool, laps, totalsOnly, durationSec })),
        startAt,
        hasClockTime,
        strokeCounting,
    };
}
