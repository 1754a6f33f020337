/** The planner: its choices, the plan that follows them, and the buttons to regenerate or save it. */
import { type PlannerStart, usePlanner } from '../../hooks/forms/usePlanner';
import { ASSUMED_PACE_SEC_PER_100_M, overruns, totalOf } from '../../planner/makePlan';
import { formatDistance, formatMinutes, formatPace } from '../../utils/format';
import { fromMetricPace } from '../../utils/units';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import FieldNote from '../common/FieldNote';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Screen from '../common/Screen';
import PlanChoicesForm from './PlanChoicesForm';
import PlanSets from './PlanSets';

export const PLANNER_TITLE = 'Plan a workout';

export default function Planner(start: PlannerStart) {
    const { choices, plan, choose, regenerate, save } = usePlanner(start);
    const { unit } = plan.pool;
    const time = formatMinutes(plan.estimatedSec);
    const footer = (
        <>
            <AppText variant="label" align="center" aria-live="polite">
                {`${formatDistance(totalOf(plan.sets), unit)} · about ${time} with rests`}
            </AppText>
            <Row wrap>
                <Button grow label="Regenerate" icon="refresh" look="secondary" onPress={regenerate} />
                <Button grow label="Save workout" onPress={save} />
            </Row>
        </>
    );
    return (
        <Screen title={PLANNER_TITLE} footer={footer}>
            <PlanChoicesForm choices={choices} unit={unit} onChoose={choose} />
            {start.paces.free === undefined && (
                <FieldNote
                    hint={`You have no reference pace yet, so this assumes ${formatPace(fromMetricPace(ASSUMED_PACE_SEC_PER_100_M, unit), unit)} to work out the time.`}
                />
            )}
            {overruns(plan) && (
                <Notice
                    icon="timer-sand"
                    title={`With rests, this takes about ${time}`}
                    text={choices.trimmed ? 'It is already the shortest plan there is.' : undefined}
                >
                    {!choices.trimmed && (
                        <Button
                            compact
                            look="gold"
                            label={`Trim to ${choices.minutes} min`}
                            onPress={() => choose({ trimmed: true })}
                        />
                    )}
                </Notice>
            )}
            <Card>
                <PlanSets plan={plan} />
            </Card>
        </Screen>
    );
}
