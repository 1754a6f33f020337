/** The swimmer's paces as of now: the reference pace, and what it makes of each stroke. */
import { usualSwims } from '../analysis/history';
import { referenceAt } from '../analysis/referencePace';
import { strokePacesOf } from '../analysis/targetTimes';
import { loadHistory } from '../services/database/summaries';
import { meanBy } from '../utils/maths';
import { useProfile } from './useProfile';
import { useRead } from './useRead';
import { useServices } from './useServices';
import { useToday } from './useToday';

export function useCurrentPaces() {
    const { now } = useServices();
    const { manualPaceSecPer100M } = useProfile();
    return useRead(['paces', useToday(), manualPaceSecPer100M], async (sql) => {
        // A swim that starts this very millisecond counts too.
        const instant = now() + 1;
        const history = await loadHistory(sql, instant);
        const reference = referenceAt(instant, history.recent, { manualPaceSecPer100M });
        return {
            reference,
            automatic: referenceAt(instant, history.recent, { manualPaceSecPer100M: null }),
            paces: strokePacesOf(reference, history.recent),
            usualMetres: meanBy(usualSwims(history, instant), (swim) => swim.metres) || null,
        };
    });
}
