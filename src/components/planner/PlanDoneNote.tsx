/** Says that a swim was taken for the planned workout, with the way back. */
import { untiedFromPlan } from '../../analysis/plans/matchPlan';
import { useUpdateWorkout } from '../../hooks/mutations/useUpdateWorkout';
import type { Workout } from '../../models/swim';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';

export default function PlanDoneNote({ workout }: { workout: Workout }) {
    const update = useUpdateWorkout();
    if (!workout.plan) return null;
    return (
        <Row>
            <Icon name="clipboard-check-outline" ink="accent" />
            <Stack grow>
                <AppText variant="small" ink="secondary">
                    Counted as your plan
                </AppText>
            </Stack>
            <Button
                compact
                look="link"
                label="It wasn’t"
                onPress={() => update(untiedFromPlan(workout), workout)}
            />
        </Row>
    );
}
