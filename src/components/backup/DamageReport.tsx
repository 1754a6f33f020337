/** Says what a damaged log lost and what was saved. The damaged file is kept until the swimmer agrees. */
import { BackHandler, StyleSheet, View } from 'react-native';
import { useDamagedLog } from '../../hooks/mutations/useDamagedLog';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { useDay } from '../../hooks/ui/useDay';
import type { Losses } from '../../models/backup';
import { dayOnPhone } from '../../utils/days';
import { formatCount } from '../../utils/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import FieldNote from '../common/FieldNote';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Page from '../common/Page';
import Stack from '../common/Stack';
import { listOfDates } from './backupWords';

function LossList({ savedSwims, lostStarts, others }: Losses) {
    const today = useDay();
    const lostSwims = lostStarts
        ? formatCount(lostStarts.length, 'swim')
        : savedSwims > 0
          ? 'Some swims'
          : 'Your swims';
    return (
        <ListGroup>
            {savedSwims > 0 && <ListRow icon="check" label={`${formatCount(savedSwims, 'swim')} saved`} />}
            {lostStarts?.length !== 0 && (
                <ListRow
                    icon="alert-outline"
                    ink="gold"
                    label={`${lostSwims} couldn’t be read`}
                    detail={lostStarts ? listOfDates(lostStarts.map(dayOnPhone), today) : undefined}
                />
            )}
            {others.length > 0 && (
                <ListRow icon="alert-outline" ink="gold" label="May be missing" detail={others.join(' · ')} />
            )}
        </ListGroup>
    );
}

export default function DamageReport({ losses, onAgree }: { losses: Losses; onAgree(): void }) {
    const { saveCopy, result, problem, goOn } = useDamagedLog(onAgree);
    // Back would otherwise close the screens underneath, with whatever was typed in them.
    useAndroidBack(() => BackHandler.exitApp());
    const footer = (
        <>
            <View style={styles.centred}>
                <Button compact look="link" label="Save a copy of the damaged file" onPress={saveCopy} />
                <FieldNote hint={result} problem={problem} />
            </View>
            <Button label="Continue with the new log" onPress={goOn} />
        </>
    );
    return (
        <Page footer={footer}>
            <Stack gap="md" style={styles.report}>
                <View>
                    <EmptyState
                        icon="database-alert-outline"
                        ink="gold"
                        title="Your log’s file is damaged"
                        text="Lanenote has put whatever it could read into a new log."
                    />
                </View>
                <LossList {...losses} />
                <AppText variant="small" ink="secondary" align="center">
                    The damaged file is kept until you continue. A backup, or your watch’s files, can then
                    bring back what is missing.
                </AppText>
            </Stack>
        </Page>
    );
}

const styles = StyleSheet.create({
    report: { flexGrow: 1, justifyContent: 'center' },
    centred: { alignItems: 'center' },
});
