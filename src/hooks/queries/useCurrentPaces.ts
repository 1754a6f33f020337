/** The swimmer's paces as of now, kept fresh. */
import { loadCurrentPaces } from '../../services/database/currentPaces';
import { useDependencies } from '../app/useDependencies';
import { useDay } from '../ui/useDay';
import { useRead } from './useRead';

export function useCurrentPaces() {
    const { now } = useDependencies();
    return useRead(['paces', useDay()], (sql) => loadCurrentPaces(sql, now()));
}
