/** The saved plan, with the ways to swim or log it, or else the way to make one. */
import { STROKE_WORDS } from '../../data/labels';
import { usePlanActions } from '../../hooks/mutations/usePlanActions';
import { usePlanState } from '../../hooks/queries/usePlan';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { PlanState, SavedPlan, Timed } from '../../models/plan';
import { stageOf } from '../../planner/poolside';
import { blockGist, blockTitle, durationWords, planTitle } from '../../planner/words';
import { formatPool } from '../../utils/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmButton from '../common/ConfirmButton';
import Heading from '../common/Heading';
import Loaded from '../common/Loaded';
import Row from '../common/Row';
import Stack from '../common/Stack';
import PlanBlockView from '../planner/PlanBlockView';

const POOLSIDE_LABELS = {
    planned: 'Swim it now',
    'under-way': 'Carry on swimming',
    over: 'See what you swam',
};

function NothingPlanned({ last }: { last: PlanState | null }) {
    const routes = useRoutes();
    const { repeat } = usePlanActions();
    const swimId = last?.doneBy;
    return (
        <>
            <Stack gap="xs">
                <AppText variant="heading">
                    {last ? `Done: ${planTitle(last.plan)}` : 'Nothing planned yet'}
                </AppText>
                <AppText variant="small" ink="secondary">
                    Pick a goal and a distance, and get a session written for your own paces.
                </AppText>
            </Stack>
            <Button label="Plan a workout" onPress={() => routes.navigate('Planner')} />
            {swimId && (
                <Row wrap spread>
                    <Button
                        compact
                        look="link"
                        label="See how it went"
                        onPress={() => routes.navigate('Workout', { id: swimId })}
                    />
                    <Button compact look="link" label="Swim it again" onPress={repeat} />
                </Row>
            )}
        </>
    );
}

function Planned({ plan }: { plan: Timed<SavedPlan> }) {
    const routes = useRoutes();
    const { remove } = usePlanActions();
    return (
        <>
            <Stack>
                <AppText variant="heading">{planTitle(plan)}</AppText>
                <AppText variant="small" ink="secondary">
                    {durationWords(plan)}
                </AppText>
            </Stack>
            <Stack gap="sm">
                {plan.blocks.map((block, index) =>
                    block.role === 'main' ? (
                        <PlanBlockView key={index} block={block} />
                    ) : (
                        <Row key={index}>
                            <Stack grow>
                                <AppText variant="label">{blockTitle(block)}</AppText>
                            </Stack>
                            <AppText variant="small" ink="secondary">
                                {blockGist(block)}
                            </AppText>
                        </Row>
                    ),
                )}
            </Stack>
            <Button
                icon="swim"
                label={POOLSIDE_LABELS[stageOf(plan)]}
                onPress={() => routes.navigate('Poolside')}
            />
            <Button
                compact
                look="secondary"
                label="Log this workout"
                onPress={() => routes.navigate('Log', { kind: 'plan' })}
            />
            <Row wrap spread>
                <Button compact look="link" label="Plan another" onPress={() => routes.navigate('Planner')} />
                <ConfirmButton
                    label="Remove plan"
                    consequence="The plan goes, with any times that you have typed for it."
                    confirmLabel="Yes, remove it"
                    onConfirm={remove}
                />
            </Row>
        </>
    );
}

export default function NextWorkoutCard() {
    const query = usePlanState();
    const next = query.data && !query.data.doneBy && query.data.plan;
    return (
        <Card look="hero">
            <Heading title="Next workout">
                {next && (
                    <AppText
                        variant="caption"
                        ink="secondary"
                    >{`${STROKE_WORDS[next.stroke].label} · ${formatPool(next.pool)} pool`}</AppText>
                )}
            </Heading>
            <Loaded query={query}>
                {(state) => (next ? <Planned plan={next} /> : <NothingPlanned last={state} />)}
            </Loaded>
        </Card>
    );
}
