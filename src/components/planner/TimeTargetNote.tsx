/** Says what a target time stands for, offers to fit the rests in too, and says when a limit has stepped in. */
import type { PlannerState } from '../../hooks/forms/usePlanner';
import { PLAN_DISTANCE } from '../../models/limits';
import { limitReached } from '../../planner/makePlan';
import { formatDistance } from '../../utils/format';
import Notice from '../common/Notice';
import Pills from '../common/Pills';

export default function TimeTargetNote({
    planner: { choices, inputs, plan, setFitsRests },
}: {
    planner: PlannerState;
}) {
    const limit = limitReached(plan, inputs);
    const minutes = `${choices.minutes} min`;
    return (
        <>
            <Pills
                name="What the time covers"
                choices={[false, true]}
                chosen={inputs.fitsRests}
                labelOf={(fits) => `${minutes} ${fits ? 'with rests' : 'swimming'}`}
                onChoose={setFitsRests}
            />
            {limit && (
                <Notice
                    icon="timer-sand"
                    title={`A plan is at ${limit === 'max' ? 'most' : 'least'} ${formatDistance(PLAN_DISTANCE[limit], plan.pool.unit)}`}
                    text={`At your pace, that takes ${limit === 'max' ? 'less' : 'more'} than ${minutes}.`}
                />
            )}
        </>
    );
}
