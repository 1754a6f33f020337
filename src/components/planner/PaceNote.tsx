/** Says where a plan's times come from, when that isn't simply the reference pace, and what became of a briefing's set. */
import { STROKE_WORDS } from '../../data/labels';
import type { PlannerState } from '../../hooks/forms/usePlanner';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { Plan, Timed } from '../../models/plan';
import { blockDistance, mainBlockOf } from '../../planner/blocks';
import { FROM_BRIEFING } from '../../planner/focusBlock';
import { isPaceUnplaced, paceIn } from '../../planner/swimmer';
import { formatPace } from '../../utils/format';
import { fromMetricPace } from '../../utils/units';
import { capitalised } from '../../utils/words';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Pills from '../common/Pills';
import Row from '../common/Row';
import Stack from '../common/Stack';

const EVERYDAY_STROKES = ['free', 'back', 'breast'] as const;

export default function PaceNote({ planner, timed }: { planner: PlannerState; timed: Timed<Plan> }) {
    const routes = useRoutes();
    const { swimmer, focusSet } = planner.inputs;
    const { reference } = swimmer;
    const { stroke, pool } = timed;
    const pace = paceIn(stroke, swimmer, timed);
    const written = (secPer100M: number) => formatPace(fromMetricPace(secPer100M, pool.unit), pool.unit);

    if (reference && isPaceUnplaced(swimmer) && stroke !== 'free') {
        return (
            <Card>
                <AppText variant="small">{`Which stroke is your pace of ${written(reference.secPer100M)} for? Times for the others are estimated from it.`}</AppText>
                <Pills
                    name="The stroke of your pace"
                    choices={EVERYDAY_STROKES}
                    chosen={EVERYDAY_STROKES.find((one) => one === timed.ownStroke) ?? null}
                    labelOf={(one) => capitalised(STROKE_WORDS[one].name)}
                    onChoose={(ownStroke) => planner.choose({ ownStroke })}
                />
            </Card>
        );
    }

    function noteOf(): string | null {
        const { name } = STROKE_WORDS[stroke];
        const main = mainBlockOf(timed);
        if (focusSet && main.note !== FROM_BRIEFING)
            return 'Your briefing’s set is too long for this plan, so it is left out.';
        if (focusSet && blockDistance(main) < blockDistance(focusSet))
            return 'Your briefing’s set is shortened to fit this plan.';
        if (pace.basis === 'assumed')
            return `Targets and send-offs need a reference pace. This assumes ${written(swimmer.assumedPace)}.`;
        if (!reference) return 'With no reference pace yet, these times come from your recent swims.';
        if (reference.provisional)
            return 'Your reference pace is provisional, so these times may be too easy.';
        if (main.sets.some(({ beyondBest }) => beyondBest))
            return 'Where a target would have to beat your best lap of the last 90 days, you go by feel.';
        if (focusSet || pace.secPer100M === reference.secPer100M) return null;
        const whose = pace.basis === 'estimated' ? 'an estimate of your' : 'your own';
        return `Times and zones go by ${whose} ${name} pace. Your log will show other zones, as it has one reference pace for every stroke.`;
    }
    const note = noteOf();
    return (
        note && (
            <Row>
                <Stack grow>
                    <AppText variant="small" ink="secondary">
                        {note}
                    </AppText>
                </Stack>
                {(!reference || reference.provisional) && (
                    <Button
                        compact
                        look="link"
                        label="Set a pace"
                        onPress={() => routes.navigate('ReferencePace', { toType: true })}
                    />
                )}
            </Row>
        )
    );
}
