/** The swimmer's paces as of now, kept fresh. */
import { loadCurrentPaces } from '../services/database/currentPaces';
import { useRead } from './useRead';
import { useServices } from './useServices';
import { useToday } from './useToday';

export function useCurrentPaces() {
    const { now } = useServices();
    return useRead(['paces', useToday()], (sql) => loadCurrentPaces(sql, now()));
}
