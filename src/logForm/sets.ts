/** Rows for sets as they stand on the board, without times: from a plan, an earlier swim or another row. */
import { isEqual } from 'es-toolkit/predicate';
import { lapDistance } from '../analysis/metrics/totals';
import type { LogForm, LogRow } from '../models/logForm';
import type { SwumBlock } from '../models/session';
import type { Lap, Pool, Swim } from '../models/swim';
import { runsOf } from '../utils/lists';
import { entryOfSeconds } from '../utils/padEntry';
import { BLANK_ROW } from './rows';

/** One repeat. Its distance is in the pool's unit. */
type BoardSet = Pick<Lap, 'stroke' | 'restSec' | 'sendOffSec' | 'kit' | 'inMainSet'> & { distance: number };

export function setOfLap(lap: Lap, pool: Pool): BoardSet {
    const { stroke, restSec, sendOffSec, kit, inMainSet } = lap;
    return {
        stroke,
        restSec: sendOffSec ? null : restSec,
        sendOffSec,
        kit,
        inMainSet,
        distance: lapDistance(lap, pool),
    };
}

export function rowOfSet(
    reps: number,
    { distance, stroke, restSec, sendOffSec, kit, inMainSet }: BoardSet,
): LogRow {
    return {
        ...BLANK_ROW,
        reps: String(reps),
        stroke,
        distance: String(Math.round(distance)),
        rest: sendOffSec || restSec === null ? null : entryOfSeconds(Math.ceil(restSec)),
        sendOff: sendOffSec ? entryOfSeconds(sendOffSec) : null,
        ...(kit && { kit }),
        ...(inMainSet && { inMainSet }),
    };
}

/** A watch's rests are times too, and its miscounts and stray labels were never on the board. */
function setsOfBlock({ repeats, shape, sendOffSec }: SwumBlock): BoardSet[] {
    return repeats.map(({ distance, stroke, swum }) => ({
        distance,
        stroke,
        restSec: null,
        sendOffSec: shape === 'repeats' ? sendOffSec : undefined,
        kit: swum[0]?.kit,
        inMainSet: swum[0]?.inMainSet,
    }));
}

/** The form with an earlier swim's pool and sets in place of its own. */
export function withSetsOf(
    form: LogForm,
    { source, pool, laps }: Swim,
    blocks: readonly SwumBlock[],
): LogForm {
    const lines = source === 'manual' ? [laps.map((lap) => setOfLap(lap, pool))] : blocks.map(setsOfBlock);
    const rows = lines.flatMap((sets) =>
        runsOf(sets, isEqual).map((alike) => rowOfSet(alike.length, alike[0])),
    );
    return { ...form, pool, rows, totalsOnly: false };
}
