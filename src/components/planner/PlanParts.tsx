/** A plan's warm-up, main part and cool-down, each on a card, block by block. */
import { type Plan, PLAN_PARTS, type Timed } from '../../models/plan';
import { totalDistance } from '../../planner/blocks';
import { formatDistance } from '../../utils/format';
import { capitalised } from '../../utils/words';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import PlanBlockView from './PlanBlockView';

interface PlanPartsProps {
    plan: Timed<Plan>;
    swapperOf(index: number): (() => void) | undefined;
}

export default function PlanParts({ plan, swapperOf }: PlanPartsProps) {
    return PLAN_PARTS.map((part) => {
        const blocks = plan.blocks.filter((block) => block.part === part);
        return (
            <Card key={part}>
                <Heading title={capitalised(part)}>
                    <AppText variant="small" ink="secondary">
                        {formatDistance(totalDistance(blocks), plan.pool.unit)}
                    </AppText>
                </Heading>
                {blocks.map((block, index) => (
                    <PlanBlockView key={index} block={block} onSwap={swapperOf(plan.blocks.indexOf(block))} />
                ))}
            </Card>
        );
    });
}
