/** How far the recovery of a damaged log has come. */
import { useStore } from 'zustand';
import type { Recovery } from '../../services/database/storedDatabase';
import { useDependencies } from './useDependencies';

export function useRecovery(): Recovery {
    return useStore(useDependencies().database.recovery);
}
