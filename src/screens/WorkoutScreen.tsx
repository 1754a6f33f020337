/** One workout: its score, briefing, session, charts and laps. */
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import Loaded from '../components/common/Loaded';
import Screen from '../components/common/Screen';
import RemarksRow from '../components/corrections/RemarksRow';
import SwimReview from '../components/laps/SwimReview';
import BriefingCard from '../components/workout/BriefingCard';
import MetricsCard from '../components/workout/MetricsCard';
import PaceCards from '../components/workout/PaceCards';
import RecordsBanner from '../components/workout/RecordsBanner';
import ScoreCard from '../components/workout/ScoreCard';
import StravaLink from '../components/workout/StravaLink';
import { useDeleteWorkout } from '../hooks/mutations/useDeleteWorkout';
import { useUpdateWorkout } from '../hooks/mutations/useUpdateWorkout';
import { useWorkout } from '../hooks/queries/useWorkout';
import { useDay } from '../hooks/ui/useDay';
import type { Workout } from '../models/swim';
import type { WorkoutDetail } from '../models/views';
import type { RouteProps } from '../navigation/routes';
import { hideToast } from '../services/device/toasts';
import { formatStart } from '../utils/days';

export default function WorkoutScreen({ route, navigation }: RouteProps<'Workout'>) {
    const { id, justSaved = false } = route.params;
    const today = useDay();
    const update = useUpdateWorkout();
    const deleteWorkout = useDeleteWorkout();
    const query = useWorkout(id);
    const edit = () => {
        // Undoing a correction after an edit would undo the edit too.
        hideToast();
        navigation.navigate('Log', { kind: 'edit', workoutId: id });
    };

    const review = (detail: WorkoutDetail) => {
        const { workout, analysis } = detail;
        const save = (changed: Workout) => update(changed, workout);
        return (
            <SwimReview
                swim={workout}
                workoutId={id}
                doubts={analysis.doubts}
                reference={analysis.reference}
                onChange={save}
                onRetype={edit}
                aboveDoubts={
                    <>
                        <ScoreCard {...detail} />
                        <RecordsBanner records={analysis.records} justSaved={justSaved} />
                        <MetricsCard swim={workout} />
                    </>
                }
                belowDoubts={<BriefingCard {...detail} />}
                belowSession={
                    <>
                        <RemarksRow swim={workout} onChange={save} />
                        <PaceCards {...detail} />
                        <StravaLink workout={workout} />
                    </>
                }
            />
        );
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
                        review(detail)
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
