/** Asks what was swum during what a watch took for a rest. */
import { useState } from 'react';
import { distanceOfLengths } from '../../analysis/metrics/totals';
import { STROKE_WORDS } from '../../data/labels';
import { HUMAN_LIMIT_SEC_PER_100_M } from '../../models/limits';
import type { Lap, Pool, Stroke } from '../../models/swim';
import { formatClock, formatDistance } from '../../utils/format';
import { poolMetres } from '../../utils/units';
import AppText from '../common/AppText';
import Button from '../common/Button';
import StrokeChoices from '../pickers/StrokeChoices';
import LengthsStepper from './LengthsStepper';

interface RestAsLengthsProps {
    restSec: number;
    pool: Pool;
    onChoose(swum: Pick<Lap, 'stroke' | 'lengthCount'>): unknown;
}

export function mostLengthsIn(seconds: number, pool: Pool): number {
    return Math.floor(((seconds / HUMAN_LIMIT_SEC_PER_100_M) * 100) / poolMetres(pool));
}

export default function RestAsLengths({ restSec, pool, onChoose }: RestAsLengthsProps) {
    const most = mostLengthsIn(restSec, pool);
    const [stroke, setStroke] = useState<Stroke>('kick');
    const [lengthCount, setLengthCount] = useState(Math.min(2, most));
    const distance = formatDistance(distanceOfLengths(lengthCount, pool), pool.unit);
    return (
        <>
            <AppText ink="secondary">
                {`A watch often takes kick for a rest. What did you swim in those ${formatClock(restSec)}?`}
            </AppText>
            <StrokeChoices stroke={stroke} onChoose={setStroke} />
            <LengthsStepper lengthCount={lengthCount} most={most} onChange={setLengthCount} />
            <Button
                label={`Add ${distance} ${STROKE_WORDS[stroke].word}`}
                onPress={() => onChoose({ stroke, lengthCount })}
            />
        </>
    );
}
