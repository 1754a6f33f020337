/** Changes a swim while keeping the way back to how it was recorded. Every fix and edit goes through here. */
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { isSamePool, type Pool, type Recording, type Start, type Swim } from '../../models/swim';
import { lapInPool } from '../metrics/pools';
import { elapsedSecOf } from '../metrics/totals';

export type Amendable = Recording & Pick<Swim, 'recorded' | 'source'>;
export type Amendment = Partial<NonNullable<Swim['recorded']>>;

/** The swim's own values of the fields that `fields` has. */
const valuesOf = (swim: Amendment, fields: Amendment): Amendment =>
    pick(swim, Object.keys(fields) as (keyof Amendment)[]);

export function amend<S extends Amendable>(swim: S, change: Amendment): S {
    const { pool, laps, durationSec, totalsOnly } = swim;
    const amended = { ...swim, ...change };
    amended.durationSec = Math.max(amended.durationSec, elapsedSecOf(amended.laps));
    // A typed swim is the swimmer's own word, so there is no recording to go back to.
    if (swim.source === 'manual') return amended;

    const recorded = { pool, laps, durationSec, totalsOnly, ...valuesOf(swim, change), ...swim.recorded };
    return { ...amended, recorded: isEqual(valuesOf(amended, recorded), recorded) ? null : recorded };
}

/** A fresh copy of a recording, with the amendments that an earlier copy had. */
export function amendedLike<S extends Amendable>(swim: S, earlier: Amendable): S {
    const { recorded } = earlier;
    return recorded && !swim.recorded && isSamePool(recorded.pool, swim.pool)
        ? amend(swim, valuesOf(earlier, recorded))
        : swim;
}

/** Undoes every amendment. The note, the effort and the plan are no part of the recording, and stay. */
export function asRecorded<S extends Amendable>(swim: S): S {
    return { ...swim, ...swim.recorded, recorded: null };
}

function movedTo(pool: Pool, { laps }: Recording) {
    return { pool, laps: laps.map((lap) => lapInPool(lap, pool)) };
}

export function inPool<S extends Amendable>(swim: S, pool: Pool): S {
    return isSamePool(pool, swim.pool) ? swim : amend(swim, movedTo(pool, swim));
}

/** A pool given in the preview is part of the recording, so going back to that keeps it. */
export function answerPool<S extends Amendable>(swim: S, pool: Pool): S {
    const { recorded } = swim;
    return {
        ...swim,
        ...movedTo(pool, swim),
        recorded: recorded && { ...recorded, ...movedTo(pool, recorded) },
    };
}

/** The same for a date. */
export function answerStart<S extends Amendable>(swim: S, start: Start): S & Start {
    return { ...swim, ...start, recorded: swim.recorded && { ...swim.recorded, ...start } };
}
