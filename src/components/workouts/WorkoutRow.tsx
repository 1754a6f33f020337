/** One workout in the list. Swiping it left deletes it. */
import { memo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SOURCE_NAMES } from '../../data/labels';
import { useDeleteWorkout } from '../../hooks/mutations/useDeleteWorkout';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { WorkoutLine } from '../../models/views';
import { type Ink, space } from '../../theme';
import type { Day } from '../../utils/days';
import AppText from '../common/AppText';
import Icon, { type IconName } from '../common/Icon';
import Row from '../common/Row';
import ScoreRing from '../common/ScoreRing';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import { foundBy, rowWords } from './rowWords';
import { SOURCE_ICONS } from './sourceIcons';

interface WorkoutRowProps {
    line: WorkoutLine;
    today: Day;
    /** What was searched for. */
    query?: string;
}

const SWIPE_TO_DELETE = 96;

function Sign({ label, ...icon }: { label: string; name: IconName; ink?: Ink; size?: number }) {
    return (
        <View role="img" aria-label={label}>
            <Icon {...icon} />
        </View>
    );
}

export default memo(function WorkoutRow({ line, today, query }: WorkoutRowProps) {
    const styles = useStyles();
    const routes = useRoutes();
    const deleteWorkout = useDeleteWorkout();
    const swipeable = useRef<SwipeableMethods>(null);
    // With a mouse, the end of a swipe is also a press.
    const isSwiping = useRef(false);
    const { title, detail } = rowWords(line, today);
    const found = query && foundBy(line, query);
    return (
        <Swipeable
            ref={swipeable}
            rightThreshold={SWIPE_TO_DELETE}
            renderRightActions={() => (
                <View aria-hidden style={styles.deleteSign}>
                    <Icon name="trash-can-outline" size={24} ink="onAccent" />
                </View>
            )}
            onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
            onSwipeableClose={() => (isSwiping.current = false)}
            onSwipeableWillOpen={() => void deleteWorkout(line.id).then(() => swipeable.current?.close())}
        >
            <View style={styles.face}>
                <Tap
                    style={styles.row}
                    onPress={() => isSwiping.current || routes.navigate('Workout', { id: line.id })}
                >
                    <ScoreRing score={line.score} size={46} />
                    <Stack grow>
                        <Row gap="xs">
                            <AppText variant="strong" numberOfLines={2}>
                                {title}
                            </AppText>
                            {line.recordsBroken > 0 && (
                                <Sign label="Set a record" name="trophy" size={16} ink="gold" />
                            )}
                        </Row>
                        <AppText variant="caption" ink="secondary">
                            {detail}
                        </AppText>
                        {found ? (
                            <AppText variant="caption" ink="accent" numberOfLines={2}>
                                {found}
                            </AppText>
                        ) : null}
                    </Stack>
                    <Stack gap="xs">
                        {line.openDoubts > 0 && (
                            <Sign label="To check" name="alert-circle-outline" ink="gold" />
                        )}
                        <Sign label={SOURCE_NAMES[line.source]} name={SOURCE_ICONS[line.source]} />
                    </Stack>
                </Tap>
            </View>
        </Swipeable>
    );
});

const useStyles = themedStyles((colors) => ({
    face: { backgroundColor: colors.card },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
    deleteSign: {
        width: SWIPE_TO_DELETE,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.danger,
    },
}));
