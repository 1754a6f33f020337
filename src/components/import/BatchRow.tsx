/** One swim in a many-swim preview, marked when it needs a look. The rows together look like one card. */
import { StyleSheet } from 'react-native';
import { distanceOf } from '../../analysis/metrics/totals';
import type { BatchSwim } from '../../services/import/batch';
import { space } from '../../theme';
import { type Day, formatStart } from '../../utils/days';
import { formatClock, formatCount, formatDistance } from '../../utils/format';
import AppText from '../common/AppText';
import CardSlice from '../common/CardSlice';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import { CHOICE_LABELS } from '../duplicates/duplicateWords';
import { SOURCE_ICONS } from '../workouts/sourceIcons';

interface BatchRowProps {
    entry: BatchSwim;
    hasDoubts: boolean;
    isFirst: boolean;
    isLast: boolean;
    today: Day;
    onOpen(): void;
    onAskDuplicate(): void;
}

export default function BatchRow({
    entry,
    hasDoubts,
    isFirst,
    isLast,
    today,
    onOpen,
    onAskDuplicate,
}: BatchRowProps) {
    const { swim, file, duplicate, choice = 'skip', isLeftOut } = entry;
    const { startAt } = swim;
    const title = startAt === null ? `No date in ${file.name}` : formatStart({ ...swim, startAt }, today);
    const facts = [
        formatDistance(distanceOf(swim), swim.pool.unit),
        formatClock(swim.durationSec),
        !swim.totalsOnly && formatCount(swim.fileLapCount, 'lap'),
    ];
    return (
        <CardSlice isFirst={isFirst} isLast={isLast} style={[isFirst && styles.first, isLast && styles.last]}>
            <Row style={styles.row}>
                <Tap onPress={onOpen} style={styles.swim}>
                    <IconTile
                        name={duplicate ? 'content-copy' : SOURCE_ICONS[swim.source]}
                        ink={isLeftOut ? 'secondary' : duplicate || startAt === null ? 'gold' : 'accent'}
                    />
                    <Stack grow>
                        <AppText variant="label" ink={isLeftOut ? 'secondary' : 'text'}>
                            {title}
                        </AppText>
                        <AppText variant="caption" ink="secondary">
                            {facts.filter(Boolean).join(' · ')}
                        </AppText>
                    </Stack>
                    {isLeftOut ? (
                        <Chip label="Left out" ink="secondary" />
                    ) : (
                        hasDoubts && !duplicate && <Chip label="Check" ink="gold" />
                    )}
                    {!duplicate && <Icon name="chevron-right" />}
                </Tap>
                {duplicate && (
                    <Chip
                        opens
                        name={`Possible duplicate, ${title}`}
                        label={CHOICE_LABELS[choice]}
                        ink="gold"
                        onPress={onAskDuplicate}
                    />
                )}
            </Row>
        </CardSlice>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: space.md },
    first: { marginTop: space.sm },
    last: { marginBottom: space.md },
    swim: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
});
