/** The swimmer's paces as of now, kept fresh. */
import { loadCurrentPaces } from '../../services/database/currentPaces';
import { useServices } from '../app/useServices';
import { useToday } from '../ui/useToday';
import { useRead } from './useRead';

export function useCurrentPaces() {
    const { now } = useServices();
    return useRead(['paces', useToday()], (sql) => loadCurrentPaces(sql, now()));
}
