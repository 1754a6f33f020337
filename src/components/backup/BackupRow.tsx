/** Settings' way to backups, with when the last one was made. */
import { useBackupStatus } from '../../hooks/queries/useBackupStatus';
import { useDay } from '../../hooks/ui/useDay';
import { useRoutes } from '../../hooks/ui/useRoutes';
import ListRow from '../common/ListRow';
import { whenMade } from './backupWords';

export default function BackupRow() {
    const routes = useRoutes();
    const today = useDay();
    const { data: status } = useBackupStatus();
    const detail =
        status &&
        (status.lastMadeAt === null ? 'No backup yet' : `Last backup: ${whenMade(status.lastMadeAt, today)}`);
    return (
        <ListRow
            icon="backup-restore"
            label="Backup and export"
            detail={detail}
            onPress={() => routes.navigate('Backup')}
        />
    );
}
