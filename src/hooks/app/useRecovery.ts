/** How far the recovery of a damaged log has come. */
import { useStore } from 'zustand';
import type { Recovery } from '../../services/database/storedDatabase';
import { useServices } from './useServices';

export function useRecovery(): Recovery {
    return useStore(useServices().database.recovery);
}
