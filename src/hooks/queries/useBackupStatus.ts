/** When the last backup was made, and what is in none. */
import { countSwims, loadBackupStatus } from '../../services/database/backups';
import { useRead } from './useRead';

export const useBackupStatus = () => useRead(['backupStatus'], loadBackupStatus);

export const useSwimCounts = () => useRead(['swimCounts'], countSwims);
