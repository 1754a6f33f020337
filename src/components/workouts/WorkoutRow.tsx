/** One workout in the list. Swiping it left deletes it. */
import { memo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SOURCE_NAMES } from '../../data/labels';
import { useDeleteWorkout } from '../../hooks/mutations/useDeleteWorkout';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { WorkoutLine } from '../../models/views';
import { radius, space } from '../../theme';
import { formatDay } from '../../utils/dates';
import { formatClock, formatDistance } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import Row from '../common/Row';
import ScoreRing from '../common/ScoreRing';
import Stack from '../common/Stack';
import { SOURCE_ICONS } from './sourceIcons';

interface WorkoutRowProps {
    line: WorkoutLine;
    today: number;
}

const SWIPE_TO_DELETE = 96;

const DeleteSign = () => (
    <View aria-hidden style={useStyles().deleteSign}>
        <Icon name="trash-can-outline" size={24} ink="onAccent" />
    </View>
);

export default memo(function WorkoutRow({ line, today }: WorkoutRowProps) {
    const styles = useStyles();
    const routes = useRoutes();
    const deleteWorkout = useDeleteWorkout();
    const swipeable = useRef<SwipeableMethods>(null);
    // With a mouse, the end of a swipe is also a press.
    const isSwiping = useRef(false);
    return (
        <Swipeable
            ref={swipeable}
            rightThreshold={SWIPE_TO_DELETE}
            renderRightActions={() => <DeleteSign />}
            onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
            onSwipeableClose={() => (isSwiping.current = false)}
            onSwipeableWillOpen={() => deleteWorkout(line.id).then(() => swipeable.current?.close())}
        >
            <Card
                style={styles.card}
                onPress={() => isSwiping.current || routes.navigate('Workout', { id: line.id })}
            >
                <ScoreRing score={line.score} size={48} />
                <Stack grow>
                    <Row gap="xs">
                        <AppText variant="strong">{formatDistance(line.distance, line.unit)}</AppText>
                        {line.recordsBroken > 0 && (
                            <View role="img" aria-label="Set a record">
                                <Icon name="trophy" size={16} ink="gold" />
                            </View>
                        )}
                    </Row>
                    <AppText
                        variant="caption"
                        ink="secondary"
                    >{`${formatDay(line.startAt, today)} · ${formatClock(line.durationSec)}`}</AppText>
                </Stack>
                {line.openDoubts > 0 && <Chip label="Check" ink="gold" />}
                <View role="img" aria-label={SOURCE_NAMES[line.source]}>
                    <Icon name={SOURCE_ICONS[line.source]} />
                </View>
            </Card>
        </Swipeable>
    );
});

const useStyles = themedStyles((colors) => ({
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
    deleteSign: {
        width: SWIPE_TO_DELETE,
        marginLeft: space.sm,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.card,
        backgroundColor: colors.danger,
    },
}));
