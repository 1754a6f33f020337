/** Onboarding's first step: the usual pool, and the unit for totals. */
import { useState } from 'react';
import type { Profile } from '../../models/profile';
import type { Pool } from '../../models/swim';
import AppText from '../common/AppText';
import Heading from '../common/Heading';
import PoolOptions from '../pickers/PoolOptions';
import PoolSheet from '../pickers/PoolSheet';
import UnitPills from '../pickers/UnitPills';

type Place = Pick<Profile, 'pool' | 'unit'>;

export default function PoolStep({ pool, unit, onChange }: Place & { onChange(place: Place): void }) {
    const [isKeying, setKeying] = useState(false);
    const choosePool = (chosen: Pool) => onChange({ pool: chosen, unit: chosen.unit });
    return (
        <>
            <AppText variant="display" role="heading" aria-level={1}>
                Where do you usually swim?
            </AppText>
            <AppText ink="secondary">Each swim keeps its own pool. This is only the starting choice.</AppText>
            <PoolOptions pool={pool} onChoose={choosePool} onCustom={() => setKeying(true)} />
            <Heading title="Show totals and paces in" ink="secondary" />
            <UnitPills unit={unit} onChoose={(chosen) => onChange({ pool, unit: chosen })} />
            {isKeying && (
                <PoolSheet startsCustom pool={pool} onChoose={choosePool} onClose={() => setKeying(false)} />
            )}
        </>
    );
}
