/** Home: this week, the goal, the last swim and the next workout. */
import { format } from 'date-fns/format';
import ListRow from '../components/common/ListRow';
import Loaded from '../components/common/Loaded';
import Screen from '../components/common/Screen';
import AddSwimButtons from '../components/home/AddSwimButtons';
import GoalCard from '../components/home/GoalCard';
import LastSwimCard from '../components/home/LastSwimCard';
import NoWorkouts from '../components/home/NoWorkouts';
import WeekStrip from '../components/home/WeekStrip';
import { useRead } from '../hooks/queries/useRead';
import { useRoutes } from '../hooks/ui/useRoutes';
import { useToday } from '../hooks/ui/useToday';
import { planGist, planTitle } from '../planner/words';
import { loadGoal } from '../services/database/goals';
import { loadNextPlan } from '../services/database/plans';
import { latestDetails } from '../services/database/workoutDetails';
import { linesWithin } from '../services/database/workoutViews';
import { weekOf } from '../utils/dates';

export default function HomeScreen() {
    const routes = useRoutes();
    const today = useToday();
    const home = useRead(['home', today], async (sql) => ({
        swims: await linesWithin(sql, weekOf(today)),
        goal: await loadGoal(sql),
        last: (await latestDetails(sql, 1))[0],
        plan: await loadNextPlan(sql),
    }));
    return (
        <Screen isTab title="This week" eyebrow={format(today, 'EEEE d MMMM')} footer={<AddSwimButtons />}>
            <Loaded query={home}>
                {({ swims, goal, last, plan }) => (
                    <>
                        <WeekStrip today={today} swims={swims} />
                        <GoalCard goal={goal} swims={swims} />
                        {last && <LastSwimCard {...last} today={today} />}
                        {plan && (
                            <ListRow
                                icon="clipboard-text-outline"
                                label={`Next: ${planTitle(plan)}`}
                                detail={planGist(plan)}
                                onPress={() => routes.navigate('Tabs', { screen: 'Insights' })}
                            />
                        )}
                        {last && !plan && (
                            <ListRow
                                icon="clipboard-text-outline"
                                label="Plan your next workout"
                                detail="A session written for your paces"
                                onPress={() => routes.navigate('Planner')}
                            />
                        )}
                        {!last && <NoWorkouts />}
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
