/** The weekly goal. */
import Loaded from '../components/common/Loaded';
import GoalForm, { GOAL_TITLE } from '../components/settings/GoalForm';
import { useGoalStart } from '../hooks/queries/useGoal';

export default function GoalScreen() {
    return (
        <Loaded query={useGoalStart()} screenTitle={GOAL_TITLE}>
            {(start) => <GoalForm {...start} />}
        </Loaded>
    );
}
