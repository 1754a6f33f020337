/** Home: this week, the goal, the last swim and the next workout. */
import type { SwimWeek } from '../analysis/progress/week';
import BackupReminder from '../components/backup/BackupReminder';
import ListRow from '../components/common/ListRow';
import Loaded from '../components/common/Loaded';
import Screen from '../components/common/Screen';
import AddSwimButtons from '../components/home/AddSwimButtons';
import LastSwimCard from '../components/home/LastSwimCard';
import NoWorkouts from '../components/home/NoWorkouts';
import WeekCard from '../components/home/WeekCard';
import NextWorkoutTile from '../components/planner/NextWorkoutTile';
import { useHome } from '../hooks/queries/useHome';
import { useProfile } from '../hooks/queries/useProfile';
import { useDay } from '../hooks/ui/useDay';
import { useRoutes } from '../hooks/ui/useRoutes';
import type { Unit } from '../models/swim';
import { formatDayAs } from '../utils/days';
import { formatCount, formatMetresIn, formatMinutes } from '../utils/format';

/** The count, and whichever of distance and time the week's card doesn't show. */
function weekInBrief({ totals, progress }: SwimWeek, unit: Unit): string | undefined {
    const other =
        progress?.goal.type === 'time'
            ? formatMetresIn(totals.metres, unit)
            : formatMinutes(totals.movingSec);
    return totals.swims > 0 ? `${formatCount(totals.swims, 'swim')} · ${other}` : undefined;
}

export default function HomeScreen() {
    const routes = useRoutes();
    const today = useDay();
    const { unit } = useProfile();
    const home = useHome();
    const swims = home.data?.[0];

    return (
        <Screen
            isTab
            title="This week"
            eyebrow={formatDayAs(today, 'EEEE d MMMM')}
            aside={swims && weekInBrief(swims.week, unit)}
            footer={<AddSwimButtons mostlyTypes={swims?.last?.workout.source === 'manual'} />}
        >
            <Loaded query={home}>
                {([{ week, last }, plan]) => (
                    <>
                        {(last ?? week.progress) && <WeekCard {...week} />}
                        {last && <LastSwimCard {...last} />}
                        <NextWorkoutTile />
                        {last && (!plan || plan.doneBy) && (
                            <ListRow
                                icon="clipboard-text-outline"
                                label="Plan your next workout"
                                detail="A session written for your paces"
                                onPress={() => routes.navigate('Planner')}
                            />
                        )}
                        {!week.progress && (
                            <ListRow
                                icon="target"
                                label="Set a weekly goal"
                                detail="A distance or a time to reach by Sunday"
                                onPress={() => routes.navigate('Goal')}
                            />
                        )}
                        {last ? <BackupReminder /> : <NoWorkouts />}
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
