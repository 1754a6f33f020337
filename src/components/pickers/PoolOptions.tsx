/** The common pools, and the way to any other. */
import { COMMON_POOLS } from '../../analysis/metrics/pools';
import { isSamePool, type Pool } from '../../models/swim';
import { formatPool } from '../../utils/format';
import Stack from '../common/Stack';
import Option from './Option';

interface PoolOptionsProps {
    pool: Pool;
    onChoose(pool: Pool): void;
    onCustom(): void;
}

const courseOf = ({ length, unit }: Pool) =>
    length === 50 ? 'Long course' : `Short course, ${unit === 'm' ? 'metres' : 'yards'}`;

export default function PoolOptions({ pool, onChoose, onCustom }: PoolOptionsProps) {
    const isCustom = !COMMON_POOLS.some((common) => isSamePool(common, pool));
    return (
        <Stack gap="sm" role="radiogroup" aria-label="Pool length">
            {COMMON_POOLS.map((common) => (
                <Option
                    key={formatPool(common)}
                    label={formatPool(common)}
                    detail={courseOf(common)}
                    isChosen={isSamePool(common, pool)}
                    onPress={() => onChoose(common)}
                />
            ))}
            <Option
                label="Custom"
                detail={isCustom ? formatPool(pool) : 'Any length from 10 to 100'}
                isChosen={isCustom}
                onPress={onCustom}
            />
        </Stack>
    );
}
