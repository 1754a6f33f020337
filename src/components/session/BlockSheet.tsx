/** One block: its figures and chart, its history, its kit, and making it the main set. */
import { useMemo, useState } from 'react';
import type { Amendable } from '../../analysis/corrections/amend';
import { withMainSet } from '../../analysis/corrections/marks';
import { allLengthsOf } from '../../analysis/metrics/laps';
import { distanceOf, efficiencyOf } from '../../analysis/metrics/totals';
import {
    heartRateOf,
    lapsOf,
    mainSetOf,
    usualRestSec,
    workOf,
    workPaceOf,
} from '../../analysis/session/blocks';
import { nameLine, writeLine } from '../../analysis/session/notation';
import { KIT_NAMES } from '../../data/kit';
import type { SwumBlock } from '../../models/session';
import type { Pool } from '../../models/swim';
import { formatClock, formatDistance, formatNumber, formatPace } from '../../utils/format';
import AppText from '../common/AppText';
import Inset from '../common/Inset';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import KitSheet from '../corrections/KitSheet';
import SetHistoryLink from '../history/SetHistoryLink';
import { repeatTimesOf } from './blockWords';
import type { SessionProps } from './sessionProps';
import SetChart from './SetChart';

interface BlockSheetProps<S> extends SessionProps<S> {
    index: number;
    onClose(): void;
}

function figuresOf(block: SwumBlock, pool: Pool) {
    const work = lapsOf(workOf([block]));
    const pace = workPaceOf([block], pool);
    const times = repeatTimesOf([block]);
    const restSec = !block.sendOffSec && usualRestSec(block);
    const efficiency = efficiencyOf(allLengthsOf(work));
    const heartRate = heartRateOf(work);
    return Object.entries({
        Distance: formatDistance(distanceOf({ laps: lapsOf(block.repeats), pool }), pool.unit),
        [block.repeats.some(({ easy }) => easy) ? 'Pace, without the easy swims' : 'Pace']:
            pace && formatPace(pace, pool.unit),
        'Average time': block.steps[0]?.distance !== 100 && times?.average,
        'Quickest to slowest': times?.range,
        'Usual rest': restSec && formatClock(restSec),
        'Strokes a length': efficiency && formatNumber(efficiency.strokesPerLength, 1),
        'Heart rate': heartRate && `${formatNumber(heartRate)} bpm`,
    }).filter(([, value]) => value);
}

export default function BlockSheet<S extends Amendable>({
    swim,
    blocks,
    index,
    reference,
    workoutId,
    onChange,
    onClose,
}: BlockSheetProps<S>) {
    const [isMarkingKit, setMarkingKit] = useState(false);
    const own = useMemo(() => blocks.slice(index, index + 1), [blocks, index]);
    const [block] = own;
    if (!block) return null;
    if (isMarkingKit)
        return (
            <KitSheet
                swim={swim}
                laps={block.laps}
                title={`Kit for ${nameLine({ ...block, kit: [] })}`}
                onChange={onChange}
                onClose={onClose}
            />
        );

    const markMainSet = (laps: SwumBlock['laps'] | null) => {
        onClose();
        onChange(withMainSet(swim, laps));
    };
    const isMarked = swim.laps[block.laps.first]?.inMainSet;
    const isWholeMainSet = block.part === 'main' && mainSetOf(blocks).length === 1;
    return (
        <Sheet title={writeLine(block)} onClose={onClose}>
            <Inset>
                {figuresOf(block, swim.pool).map(([label, value]) => (
                    <Row key={label} spread wrap gap="xs">
                        <AppText variant="small" ink="secondary">
                            {label}
                        </AppText>
                        <AppText variant="label" tabular>
                            {value}
                        </AppText>
                    </Row>
                ))}
                {!isWholeMainSet && <SetChart blocks={own} pool={swim.pool} reference={reference} />}
                {workoutId && <SetHistoryLink workoutId={workoutId} blockIndex={index} onOpen={onClose} />}
            </Inset>
            <ListGroup>
                {!isWholeMainSet && (
                    <ListRow
                        icon="star-outline"
                        label={
                            block.part === 'main' ? 'Make only this the main set' : 'Make this the main set'
                        }
                        detail="The briefing will be about it"
                        onPress={() => markMainSet(block.laps)}
                    />
                )}
                {isMarked && (
                    <ListRow
                        icon="star-off-outline"
                        label="Unmark as the main set"
                        detail="It will be read from the laps again"
                        onPress={() => markMainSet(null)}
                    />
                )}
                <ListRow
                    icon="diving-flippers"
                    label="Kit"
                    value={block.kit?.map((kit) => KIT_NAMES[kit]).join(', ') ?? 'None'}
                    onPress={() => setMarkingKit(true)}
                />
            </ListGroup>
        </Sheet>
    );
}
