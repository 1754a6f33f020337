/** The swimmer as of now: their reference pace, what it makes of each stroke, and their usual distance. */
import { usualSwims } from '../../analysis/history/history';
import { referenceAt } from '../../analysis/history/referencePace';
import { strokePacesOf } from '../../analysis/history/targetTimes';
import { meanBy } from '../../utils/maths';
import { loadProfile } from './profile';
import type { Sql } from './sql';
import { loadHistory } from './summaries';

const AUTOMATIC = { manualPaceSecPer100M: null };

export async function loadCurrentPaces(sql: Sql, now: number) {
    // A swim that starts this very millisecond counts too.
    const history = await loadHistory(sql, now + 1);
    const reference = referenceAt(now, history.recent, (await loadProfile(sql)) ?? AUTOMATIC);
    return {
        reference,
        automatic: referenceAt(now, history.recent, AUTOMATIC),
        paces: strokePacesOf(reference, history.recent),
        usualMetres: meanBy(usualSwims(history, now), (swim) => swim.metres) || null,
    };
}
