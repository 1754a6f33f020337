/** Asks for a pool: a common one, or any length in either unit. */
import { useState } from 'react';
import { poolOf } from '../../analysis/metrics/pools';
import type { Pool } from '../../models/swim';
import { poolLengthProblem } from '../../models/validation';
import Sheet from '../common/Sheet';
import NumberEntry from './NumberEntry';
import PoolOptions from './PoolOptions';
import UnitPills from './UnitPills';

interface PoolSheetProps {
    pool: Pool;
    startsCustom?: boolean;
    onChoose(pool: Pool): unknown;
    onClose(): void;
}

export default function PoolSheet({ pool, startsCustom = false, onChoose, onClose }: PoolSheetProps) {
    const [isCustom, setCustom] = useState(startsCustom);
    const [unit, setUnit] = useState(pool.unit);
    const choose = (chosen: Pool) => {
        onClose();
        onChoose(chosen);
    };
    return (
        <Sheet title="Pool length" onClose={onClose}>
            {isCustom ? (
                <>
                    <UnitPills unit={unit} onChoose={setUnit} />
                    <NumberEntry
                        kind="decimal"
                        unit={unit}
                        hint="From 10 to 100"
                        problemOf={poolLengthProblem}
                        onDone={(length) => choose(poolOf(length, unit))}
                    />
                </>
            ) : (
                <PoolOptions pool={pool} onChoose={choose} onCustom={() => setCustom(true)} />
            )}
        </Sheet>
    );
}
