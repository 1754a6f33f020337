/** Corrects a lap by hand: its stroke, distance and kit, whether it counts, and the rest after it. */
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { amend, type Amendable } from '../../analysis/corrections/amend';
import {
    changeLap,
    correctLap,
    joinLaps,
    type LapChange,
    restAsLengths,
} from '../../analysis/corrections/lapEdits';
import { distanceOfLengths, lapDistance } from '../../analysis/metrics/totals';
import { MAX_LENGTHS_PER_SWIM } from '../../models/limits';
import { exactLengthOf } from '../../models/swim';
import { lapProblem } from '../../models/validation';
import { formatClock } from '../../utils/format';
import { toMetres } from '../../utils/units';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import CheckChip from '../pickers/CheckChip';
import KitChoices from '../pickers/KitChoices';
import Stepper from '../pickers/Stepper';
import StrokeChoices from '../pickers/StrokeChoices';
import type { CorrectionProps } from './corrections';
import LengthsStepper from './LengthsStepper';
import RestAsLengths, { mostLengthsIn } from './RestAsLengths';

interface LapSheetProps<S> extends CorrectionProps<S> {
    index: number;
}

export default function LapSheet<S extends Amendable>({ swim, index, onChange, onClose }: LapSheetProps<S>) {
    const [change, setChange] = useState<LapChange>({});
    const [isOnRest, setOnRest] = useState(false);
    const { pool, laps } = swim;
    const stored = laps[index];
    if (!stored) return null;

    const lap = changeLap(stored, change, pool);
    const add = (more: LapChange) => setChange({ ...change, ...more });
    const corrected = () => correctLap(swim, index, change);
    const problem = lapProblem(lap);
    const restSec = lap.restSec ?? 0;
    const next = laps[index + 1];
    const canJoin = next && !lap.timeEstimated && !next.timeEstimated;
    // Only a watch mistakes swimming for a rest.
    const canBeSwum = swim.source !== 'manual' && mostLengthsIn(restSec, pool) > 0;

    if (isOnRest) {
        return (
            <Sheet title={`After lap ${index + 1}`} onClose={onClose}>
                <RestAsLengths
                    restSec={restSec}
                    pool={pool}
                    onChoose={(swum) =>
                        onChange(amend(swim, { laps: restAsLengths(corrected().laps, index, swum) }))
                    }
                />
            </Sheet>
        );
    }
    return (
        <Sheet title={`Lap ${index + 1}`} onClose={onClose}>
            <StrokeChoices stroke={lap.stroke} onChoose={(stroke) => add({ stroke })} />
            {stored.statedMetres !== undefined ? (
                <Stepper
                    name="Distance"
                    unit={pool.unit}
                    value={lapDistance(lap, pool)}
                    range={{
                        min: distanceOfLengths(1, pool),
                        max: distanceOfLengths(MAX_LENGTHS_PER_SWIM, pool),
                    }}
                    step={exactLengthOf(pool)}
                    onChange={(distance) => add({ metres: toMetres(distance, pool.unit) })}
                />
            ) : stored.lengths.length === 0 ? (
                <LengthsStepper
                    lengthCount={lap.lengthCount}
                    onChange={(lengthCount) => add({ lengthCount })}
                />
            ) : (
                <FieldNote hint="To join, split or delete a length, tap that length." />
            )}
            <Stack>
                <KitChoices kit={lap.kit} onChoose={(kit) => add({ kit })} />
                <Row>
                    <CheckChip
                        label="Don’t count this"
                        isChecked={Boolean(lap.excluded)}
                        onChange={(excluded) => add({ excluded })}
                    />
                </Row>
                <FieldNote hint="Each keeps it out of records and the reference pace." problem={problem} />
            </Stack>
            <Button
                label="Apply"
                disabled={problem !== null || isEqual(lap, stored)}
                onPress={() => onChange(corrected())}
            />
            {(canJoin || canBeSwum) && (
                <ListGroup>
                    {canJoin && (
                        <ListRow
                            icon="arrow-collapse-vertical"
                            label={`Join with lap ${index + 2}`}
                            detail={
                                restSec >= 1
                                    ? `The ${formatClock(restSec)} between them counts as swimming`
                                    : undefined
                            }
                            onPress={() =>
                                onChange(amend(swim, { laps: joinLaps(corrected().laps, index, pool) }))
                            }
                        />
                    )}
                    {canBeSwum && (
                        <ListRow
                            icon="swim"
                            label="Make the rest into lengths"
                            detail={`If you were swimming in the ${formatClock(restSec)} after it`}
                            onPress={() => setOnRest(true)}
                        />
                    )}
                </ListGroup>
            )}
        </Sheet>
    );
}
