/** The planner: its choices, the plan that follows them, and the buttons to regenerate or save it. */
import { useState } from 'react';
import { usePlanner } from '../../hooks/forms/usePlanner';
import { usePlanActions } from '../../hooks/mutations/usePlanActions';
import type { PlannerStart } from '../../hooks/queries/usePlan';
import type { FocusSet } from '../../models/focusSet';
import { totalDistance } from '../../planner/blocks';
import { withTimes } from '../../planner/targets';
import { durationWords } from '../../planner/words';
import { formatDistance, formatPool } from '../../utils/format';
import { listed } from '../../utils/words';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Chip from '../common/Chip';
import Row from '../common/Row';
import Screen from '../common/Screen';
import Sheet from '../common/Sheet';
import PoolSheet from '../pickers/PoolSheet';
import PaceNote from './PaceNote';
import PlanChoicesForm from './PlanChoicesForm';
import PlanParts from './PlanParts';
import TimeTargetNote from './TimeTargetNote';

export const PLANNER_TITLE = 'Plan a workout';

export default function Planner({
    start,
    focusSet,
}: {
    start: PlannerStart;
    focusSet: FocusSet | undefined;
}) {
    const planner = usePlanner(start, focusSet);
    const { plan } = planner;
    const { unit } = plan.pool;
    const timed = withTimes(plan, start.swimmer);
    const actions = usePlanActions();
    const [isAsking, setAsking] = useState(false);
    const [isChoosingPool, setChoosingPool] = useState(false);
    const atStake = [
        ...(start.atStake.times ? ['the times that you have typed for it'] : []),
        ...(start.atStake.ticks ? ['the sets that you have ticked off'] : []),
    ];
    const save = () => {
        setAsking(false);
        return actions.save(plan);
    };

    const footer = (
        <>
            <AppText variant="label" align="center" accessibilityLiveRegion="polite">
                {`${formatDistance(totalDistance(plan.blocks), unit)} · ${durationWords(timed)}`}
            </AppText>
            <Row wrap>
                <Button
                    grow
                    label="Regenerate"
                    icon="refresh"
                    look="secondary"
                    onPress={planner.regenerate}
                />
                <Button
                    grow
                    label="Save workout"
                    onPress={atStake.length > 0 ? () => setAsking(true) : save}
                />
            </Row>
        </>
    );
    return (
        <Screen
            title={PLANNER_TITLE}
            footer={footer}
            actions={
                <Chip
                    name="Pool"
                    icon="pool"
                    label={formatPool(plan.pool)}
                    onPress={() => setChoosingPool(true)}
                />
            }
        >
            <PlanChoicesForm choices={planner.choices} unit={unit} onChoose={planner.choose} />
            {plan.targetDurationMin !== null && <TimeTargetNote planner={planner} />}
            <PaceNote planner={planner} timed={timed} />
            <PlanParts plan={timed} swapperOf={planner.swapperOf} />
            {isChoosingPool && (
                <PoolSheet
                    pool={plan.pool}
                    onChoose={planner.setPool}
                    onClose={() => setChoosingPool(false)}
                />
            )}
            {isAsking && (
                <Sheet title="Replace your next workout?" onClose={() => setAsking(false)}>
                    <AppText ink="secondary">{`The saved plan goes, with ${listed(atStake)}.`}</AppText>
                    <Button look="danger" label="Yes, replace it" onPress={save} />
                </Sheet>
            )}
        </Screen>
    );
}
