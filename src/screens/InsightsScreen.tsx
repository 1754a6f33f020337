/** Insights: the next workout, and what stood out in recent swims. */
import { briefingOf } from '../analysis/briefing/briefingOf';
import EmptyState from '../components/common/EmptyState';
import ListRow from '../components/common/ListRow';
import Loaded from '../components/common/Loaded';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import AddSwimButtons from '../components/home/AddSwimButtons';
import { insightLook } from '../components/insights/insightLook';
import NextWorkoutCard from '../components/insights/NextWorkoutCard';
import { useProfile } from '../hooks/queries/useProfile';
import { useRead } from '../hooks/queries/useRead';
import { useRoutes } from '../hooks/ui/useRoutes';
import { useToday } from '../hooks/ui/useToday';
import { loadNextPlan } from '../services/database/plans';
import { latestDetails } from '../services/database/workoutDetails';
import { formatRecentDay } from '../utils/dates';

export default function InsightsScreen() {
    const routes = useRoutes();
    const today = useToday();
    const { unit } = useProfile();
    const query = useRead(['insights'], async (sql) => ({
        plan: await loadNextPlan(sql),
        insights: (await latestDetails(sql, 8)).flatMap(({ workout, analysis }) =>
            briefingOf(workout, analysis, unit)
                .insights.slice(0, 3)
                .map((insight) => ({ ...insight, workoutId: workout.id, startAt: workout.startAt })),
        ),
    }));
    return (
        <Screen isTab title="Insights">
            <Loaded query={query}>
                {({ plan, insights }) => (
                    <>
                        <NextWorkoutCard plan={plan} />
                        {insights.length > 0 ? (
                            <Section title="Recent">
                                {insights.map((insight) => (
                                    <ListRow
                                        key={insight.workoutId + insight.kind}
                                        {...insightLook(insight)}
                                        label={insight.text}
                                        detail={formatRecentDay(insight.startAt, today)}
                                        onPress={() => routes.navigate('Workout', { id: insight.workoutId })}
                                    />
                                ))}
                            </Section>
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
                )}
            </Loaded>
        </Screen>
    );
}
