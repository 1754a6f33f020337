/** The swimmer as of now: their reference pace, what it makes of each stroke, and what they have been swimming. */
import { recentBestLaps } from '../../analysis/history/bestLaps';
import { RECENT_MS, swimsSince, usualMetresAt } from '../../analysis/history/history';
import { automaticPaceOf, quickestOf, referenceOn, setOfferOf } from '../../analysis/history/referencePace';
import { strokePacesOf } from '../../analysis/history/targetTimes';
import { dayOnPhone } from '../../utils/days';
import { loadProfile } from './profile';
import type { Sql } from './sql';
import { loadHistory } from './summaries';

export async function loadCurrentPaces(sql: Sql, now: number) {
    // A swim that starts this very millisecond counts too.
    const history = await loadHistory(sql, now + 1);
    const { recent } = history;
    const manualPaceSecPer100M = (await loadProfile(sql))?.manualPaceSecPer100M ?? null;
    const quickest = quickestOf(swimsSince(recent, now - RECENT_MS));
    const automatic = automaticPaceOf(quickest);
    const reference = referenceOn(dayOnPhone(now), automatic, { manualPaceSecPer100M });
    return {
        reference,
        automatic,
        /** What their sets suggest, while there is no pace or only a provisional one. */
        offer: !reference || reference.provisional ? setOfferOf(quickest.bySet) : null,
        paces: strokePacesOf(reference, recent),
        usualMetres: usualMetresAt(history, now),
        recent,
        bestLaps: recentBestLaps(recent, now),
    };
}
