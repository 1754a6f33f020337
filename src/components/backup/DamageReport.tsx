/** Says what a damaged log lost and what was saved. The damaged file is kept until the swimmer agrees. */
import { BackHandler } from 'react-native';
import { useSaveDamagedFile } from '../../hooks/mutations/useSaveDamagedFile';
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
import { listOfDates } from './backupWords';

function lostSwimsWords({ savedSwims, lostStarts }: Losses): string {
    if (lostStarts) return `${formatCount(lostStarts.length, 'swim')} couldn’t be read`;
    return savedSwims > 0 ? 'Other swims couldn’t be read' : 'No swim could be read';
}

export default function DamageReport({ losses, onAgree }: { losses: Losses; onAgree(): void }) {
    const { savedSwims, lostStarts, others } = losses;
    const today = useDay();
    const copy = useSaveDamagedFile();
    // Back would otherwise close the screens underneath, with whatever was typed in them.
    useAndroidBack(() => BackHandler.exitApp());
    return (
        <Page
            footer={
                <>
                    <FieldNote hint={copy.result} problem={copy.problem} />
                    <Button compact look="link" label="Save a copy of the damaged file" onPress={copy.save} />
                    <Button label="Continue with the new log" onPress={onAgree} />
                </>
            }
        >
            <EmptyState
                icon="database-alert-outline"
                ink="gold"
                title="Your log’s file is damaged"
                text="Lanenote has saved all that it could read into a new log."
            />
            <ListGroup>
                {savedSwims > 0 && (
                    <ListRow icon="check" label={`${formatCount(savedSwims, 'swim')} saved`} />
                )}
                {lostStarts?.length !== 0 && (
                    <ListRow
                        icon="alert-outline"
                        ink="gold"
                        label={lostSwimsWords(losses)}
                        detail={lostStarts ? listOfDates(lostStarts.map(dayOnPhone), today) : undefined}
                    />
                )}
                {others.map((name) => (
                    <ListRow
                        key={name}
                        icon="alert-outline"
                        ink="gold"
                        label={name}
                        detail="Couldn’t be read"
                    />
                ))}
            </ListGroup>
            <AppText variant="small" ink="secondary">
                The damaged file is kept until you continue. A backup, or your watch’s files, can then bring
                back what is missing.
            </AppText>
        </Page>
    );
}
