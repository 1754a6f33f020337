/** What holds across weeks, and the last few swims with what stood out in each. */
import { briefingOf } from '../../analysis/briefing/briefingOf';
import { loadPatterns } from '../../services/database/patternViews';
import { latestDetails } from '../../services/database/workoutDetails';
import { useProfile } from './useProfile';
import { useRead } from './useRead';

const RECENT_SWIMS = 8;

export function useInsights() {
    const { unit } = useProfile();
    return useRead(['insights', unit], async (sql) => {
        const latest = await latestDetails(sql, RECENT_SWIMS);
        return {
            patterns: await loadPatterns(sql, latest),
            swims: latest.map((detail) => ({
                detail,
                insights: briefingOf(detail.workout, detail.analysis, unit).insights,
            })),
        };
    });
}
