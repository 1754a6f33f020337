/** Insights: what holds across weeks, the next workout, and what stood out in each recent swim. */
import EmptyState from '../components/common/EmptyState';
import Loaded from '../components/common/Loaded';
import Screen from '../components/common/Screen';
import AcrossTheWeeks from '../components/history/AcrossTheWeeks';
import RecentSwims from '../components/history/RecentSwims';
import AddSwimButtons from '../components/home/AddSwimButtons';
import NextWorkoutCard from '../components/insights/NextWorkoutCard';
import { together } from '../hooks/queries/together';
import { useInsights } from '../hooks/queries/useInsights';
import { usePlanState } from '../hooks/queries/usePlan';
import { useDay } from '../hooks/ui/useDay';
import { dayOfSwim, dayOnPhone } from '../utils/days';

export default function InsightsScreen() {
    const today = useDay();
    const query = together(useInsights(), usePlanState());
    return (
        <Screen isTab title="Insights">
            <Loaded query={query}>
                {([{ patterns, swims }, next]) => {
                    // The planner comes back to this screen, so a plan leads on the day that it is saved.
                    const planLeads = next !== null && dayOnPhone(next.plan.savedAt) === today;
                    const telling = swims.filter(({ insights }) => insights.length > 0);
                    return (
                        <>
                            {planLeads && <NextWorkoutCard />}
                            {swims[0] && (
                                <AcrossTheWeeks
                                    patterns={patterns}
                                    upTo={dayOfSwim(swims[0].detail.workout)}
                                />
                            )}
                            {!planLeads && <NextWorkoutCard />}
                            {telling.length > 0 ? (
                                <RecentSwims swims={telling} />
                            ) : (
                                <EmptyState
                                    icon="lightbulb-on-outline"
                                    title="No insights yet"
                                    text="Records, pacing and changes in your training show here as you add swims."
                                >
                                    <AddSwimButtons />
                                </EmptyState>
                            )}
                        </>
                    );
                }}
            </Loaded>
        </Screen>
    );
}
