/** A plan's warm-up, main part and cool-down, set by set. */
import { Fragment } from 'react';
import { type Plan, PLAN_PARTS, type PlanSet } from '../../models/plan';
import { totalOf } from '../../planner/makePlan';
import { plannedSetTitle } from '../../planner/words';
import { formatClock, formatDistance } from '../../utils/format';
import { capitalised } from '../../utils/words';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import Heading from '../common/Heading';
import HelpLabel from '../common/HelpLabel';
import Row from '../common/Row';
import Stack from '../common/Stack';
import ZoneBadge from '../common/ZoneBadge';

function instructions({ part, note, targetSec, restSec, zone }: PlanSet): string {
    const target =
        part === 'main' &&
        targetSec !== null &&
        `${zone === 5 ? 'under' : 'aim for'} ${formatClock(targetSec)}`;
    return [note, target, `rest ${formatClock(restSec)}`].filter(Boolean).join(' · ');
}

export default function PlanSets({ plan }: { plan: Plan }) {
    return PLAN_PARTS.map((part, partIndex) => {
        const sets = plan.sets.filter((set) => set.part === part);
        return (
            <Fragment key={part}>
                {partIndex > 0 && <Divider />}
                <Heading title={capitalised(part)}>
                    <AppText variant="caption" ink="secondary">
                        {formatDistance(totalOf(sets), plan.pool.unit)}
                    </AppText>
                </Heading>
                {sets.map((set, index) => (
                    <Row key={index}>
                        <Stack grow>
                            <HelpLabel variant="strong" ink="text" term={set.drill ?? undefined}>
                                {plannedSetTitle(set)}
                            </HelpLabel>
                            <AppText variant="caption" ink="secondary">
                                {instructions(set)}
                            </AppText>
                        </Stack>
                        <ZoneBadge zone={set.zone} />
                    </Row>
                ))}
            </Fragment>
        );
    });
}
