/** One workout: its score, briefing, charts, sets and laps. */
import { distanceOf } from '../analysis/metrics/totals';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import Loaded from '../components/common/Loaded';
import Screen from '../components/common/Screen';
import SwimReview from '../components/laps/SwimReview';
import MetricTiles from '../components/workout/MetricTiles';
import RecordsBanner from '../components/workout/RecordsBanner';
import ScoreCard from '../components/workout/ScoreCard';
import WorkoutOverview from '../components/workout/WorkoutOverview';
import { useDeleteWorkout } from '../hooks/mutations/useDeleteWorkout';
import { useRead } from '../hooks/queries/useRead';
import { useTask } from '../hooks/mutations/useTask';
import { useToday } from '../hooks/ui/useToday';
import type { Workout } from '../models/swim';
import type { RouteProps } from '../navigation/routes';
import { updateWorkout } from '../services/database/logChanges';
import { loadDetail } from '../services/database/workoutViews';
import { hideToast, showToast } from '../services/device/toasts';
import { formatStart } from '../utils/dates';
import { formatDistance } from '../utils/format';

export default function WorkoutScreen({ route, navigation }: RouteProps<'Workout'>) {
    const { id, justSaved = false } = route.params;
    const today = useToday();
    const run = useTask();
    const deleteWorkout = useDeleteWorkout();
    const query = useRead(['workout', id], (sql) => loadDetail(sql, id));
    const update = (workout: Workout, before?: Workout): Promise<void> =>
        run('Saving and scoring', async ({ database, now, checkpoint }) => {
            await database.write((sql) => updateWorkout(sql, workout, now(), checkpoint));
            const message = `Saved, at ${formatDistance(distanceOf(workout), workout.pool.unit)}`;
            if (before) showToast(message, { label: 'Undo', onPress: () => update(before) });
        });
    const edit = () => {
        // Undoing a correction after an edit would undo the edit too.
        hideToast();
        navigation.navigate('Log', { kind: 'edit', workoutId: id });
    };

    const actions = query.data && (
        <>
            <IconButton icon="pencil-outline" label="Edit" onPress={edit} />
            <IconButton
                icon="trash-can-outline"
                label="Delete"
                onPress={() => deleteWorkout(id, navigation.goBack)}
            />
        </>
    );
    return (
        <Screen
            ownScrolling
            title={query.data ? formatStart(query.data.workout, today) : 'Workout'}
            actions={actions}
        >
            <Loaded query={query}>
                {(detail) =>
                    detail ? (
                        <SwimReview
                            swim={detail.workout}
                            doubts={detail.analysis.doubts}
                            reference={detail.analysis.reference}
                            onChange={(changed) => update(changed, detail.workout)}
                            onRetype={edit}
                            aboveDoubts={
                                <>
                                    <ScoreCard {...detail} />
                                    <RecordsBanner records={detail.analysis.records} justSaved={justSaved} />
                                    <MetricTiles swim={detail.workout} />
                                </>
                            }
                            belowDoubts={<WorkoutOverview {...detail} />}
                        />
                    ) : (
                        <EmptyState
                            icon="trash-can-outline"
                            title="This workout was deleted"
                            text="Go back to see the rest of your log."
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
}
