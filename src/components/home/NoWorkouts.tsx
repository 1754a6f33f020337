/** What Home and Workouts say before the first swim. */
import EmptyState from '../common/EmptyState';

export default function NoWorkouts() {
    return (
        <EmptyState
            icon="swim"
            title="No workouts yet"
            text="Import a file from your watch, or type in a swim, to get your first Swim Score."
        />
    );
}
