/** Home's quiet line about backing up, once many swims that no file could bring back are in no backup. */
import { StyleSheet } from 'react-native';
import { useBackupStatus } from '../../hooks/queries/useBackupStatus';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { space } from '../../theme';
import { formatNumber } from '../../utils/format';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Tap from '../common/Tap';

const MANY_SWIMS = 10;

export default function BackupReminder() {
    const routes = useRoutes();
    const { data: status } = useBackupStatus();
    if (!status || status.swimsAtRisk < MANY_SWIMS) return null;
    return (
        <Tap onPress={() => routes.navigate('Backup')} style={styles.line}>
            <Icon name="backup-restore" />
            <AppText variant="caption" ink="secondary" grow>
                {`${formatNumber(status.swimsAtRisk)} swims that you typed or corrected aren’t backed up`}
            </AppText>
            <AppText variant="label" ink="accent" style={styles.action}>
                Back up
            </AppText>
        </Tap>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
    action: { flexShrink: 0 },
});
