/** The swimmer's paces as of now, kept fresh. */
import { loadCurrentPaces } from '../../services/database/currentPaces';
import { useServices } from '../app/useServices';
import { useDay } from '../ui/useDay';
import { useRead } from './useRead';

export function useCurrentPaces() {
    const { now } = useServices();
    return useRead(['paces', useDay()], (sql) => loadCurrentPaces(sql, now()));
}
