/** Backing up, with the ways to restore and to export. */
import { riskWords, whenMade } from '../components/backup/backupWords';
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
import { useBackupStatus, useSwimCount } from '../hooks/queries/useBackupStatus';
import { useDay } from '../hooks/ui/useDay';
import { useRoutes } from '../hooks/ui/useRoutes';
import type { BackupStatus } from '../models/backup';
import { formatCount } from '../utils/format';

function LastBackup({ status, swimCount }: { status: BackupStatus; swimCount: number }) {
    const today = useDay();
    const { lastMadeAt, swimsAtRisk } = status;
    const isSafe = lastMadeAt !== null && swimsAtRisk === 0;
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
                        {swimsAtRisk > 0
                            ? riskWords(status)
                            : `${formatCount(swimCount, 'swim')} on this phone`}
                    </AppText>
                </Stack>
            </Row>
            <Divider />
            <AppText variant="small">
                One file holds your swims, notes and fixes, your goal, plan and settings. Keep it off this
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
    const status = useBackupStatus();
    const { data: swimCount = 0 } = useSwimCount();
    return (
        <Screen
            title="Backup and export"
            footer={<Button icon="content-save-outline" label="Back up now" onPress={backUp} />}
        >
            <Loaded query={status}>{(read) => <LastBackup status={read} swimCount={swimCount} />}</Loaded>
            <ListGroup>
                <ListRow
                    icon="backup-restore"
                    label="Restore a backup"
                    detail="See what it holds before anything changes"
                    onPress={() => routes.navigate('Restore')}
                />
                {swimCount > 0 && (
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
