/** One workout: its score, briefing, charts, sets and laps. */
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
import { useUpdateWorkout } from '../hooks/mutations/useUpdateWorkout';
import { useWorkout } from '../hooks/queries/useWorkout';
import { useToday } from '../hooks/ui/useToday';
import type { RouteProps } from '../navigation/routes';
import { hideToast } from '../services/device/toasts';
import { formatStart } from '../utils/dates';

export default function WorkoutScreen({ route, navigation }: RouteProps<'Workout'>) {
    const { id, justSaved = false } = route.params;
    const today = useToday();
    const update = useUpdateWorkout();
    const deleteWorkout = useDeleteWorkout();
    const query = useWorkout(id);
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
