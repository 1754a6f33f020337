/** The weekly goal. */
import { trendsOf } from '../analysis/progress/trends';
import Loaded from '../components/common/Loaded';
import GoalForm, { GOAL_TITLE } from '../components/settings/GoalForm';
import { useReadOnce } from '../hooks/queries/useRead';
import { useToday } from '../hooks/ui/useToday';
import { loadGoal } from '../services/database/goals';
import { weekSlices } from '../services/database/progressViews';
import { weeksUpTo } from '../utils/dates';

const RECENT_WEEKS = 4;

export default function GoalScreen() {
    // This week isn't over, so it would pull the suggestions down.
    const weeks = weeksUpTo(useToday(), RECENT_WEEKS + 1).slice(0, -1);
    const query = useReadOnce(async (sql) => {
        const { metres, movingSec } = trendsOf(weeks, await weekSlices(sql, weeks));
        return { goal: await loadGoal(sql), recentWeeks: { distance: metres, time: movingSec } };
    });
    return (
        <Loaded query={query} screenTitle={GOAL_TITLE}>
            {(start) => <GoalForm {...start} />}
        </Loaded>
    );
}
