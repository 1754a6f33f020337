/** Backing up, with the ways to restore and to export. */
import { whenMade } from '../components/backup/backupWords';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import Divider from '../components/common/Divider';
import Heading from '../components/common/Heading';
import IconTile from '../components/common/IconTile';
import ListGroup from '../components/common/ListGroup';
import ListRow from '../components/common/ListRow';
import Loaded from '../components/common/Loaded';
import Row from '../components/common/Row';
import Screen from '../components/common/Screen';
import Stack from '../components/common/Stack';
import { useSaveToFile } from '../hooks/mutations/useSaveToFile';
import { together } from '../hooks/queries/together';
import { useBackupStatus, useSwimCounts } from '../hooks/queries/useBackupStatus';
import { useDay } from '../hooks/ui/useDay';
import { useRoutes } from '../hooks/ui/useRoutes';
import type { BackupStatus, SwimCounts } from '../models/backup';
import { formatCount } from '../utils/format';

function coverWords(status: BackupStatus, { total, newer }: SwimCounts): string {
    if (total === 0) return 'No swims to back up yet';
    if (status.lastMadeAt === null) return `${formatCount(total, 'swim is', 'swims are')} only on this phone`;
    return newer > 0 ? `${formatCount(newer, 'swim')} added or changed since` : 'Every swim is backed up';
}

function LastBackup({ status, counts }: { status: BackupStatus; counts: SwimCounts }) {
    const today = useDay();
    const { lastMadeAt } = status;
    const isSafe = lastMadeAt !== null && counts.newer === 0;
    return (
        <Card look="hero">
            <Heading title="Last backup" />
            <Row gap="md">
                <IconTile
                    size={56}
                    name={isSafe ? 'shield-check-outline' : 'shield-outline'}
                    ink={isSafe ? 'accent' : 'gold'}
                />
                <Stack grow>
                    <AppText variant="title">
                        {lastMadeAt === null ? 'None yet' : whenMade(lastMadeAt, today)}
                    </AppText>
                    <AppText variant="small" ink="secondary">
                        {coverWords(status, counts)}
                    </AppText>
                </Stack>
            </Row>
            <Divider />
            <AppText variant="small">
                One file holds your swims, notes and fixes, your goal, plan and settings. Keep a copy off this
                phone, such as on a computer or in a cloud folder.
            </AppText>
            <AppText variant="caption" ink="secondary">
                Anyone who has the file can read it. Your Strava connection is left out.
            </AppText>
        </Card>
    );
}

export default function BackupScreen() {
    const routes = useRoutes();
    const { backUp, exportLaps } = useSaveToFile();
    const backups = together(useBackupStatus(), useSwimCounts());
    return (
        <Screen
            title="Backup and export"
            footer={<Button icon="content-save-outline" label="Back up now" onPress={backUp} />}
        >
            <Loaded query={backups}>
                {([status, counts]) => <LastBackup status={status} counts={counts} />}
            </Loaded>
            <ListGroup>
                <ListRow
                    icon="backup-restore"
                    label="Restore a backup"
                    detail="See what it holds before anything changes"
                    onPress={() => routes.navigate('Restore')}
                />
                {backups.data?.[1].total !== 0 && (
                    <ListRow
                        icon="table-arrow-right"
                        label="Export all laps"
                        detail="A CSV file for a spreadsheet"
                        onPress={exportLaps}
                    />
                )}
            </ListGroup>
        </Screen>
    );
}
