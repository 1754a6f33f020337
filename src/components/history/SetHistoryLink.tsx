/** "Swum 6 times", which opens a block's history. A set that was swum only once has none. */
import { StyleSheet } from 'react-native';
import { useTimesSwum } from '../../hooks/queries/useSetHistory';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { space, TOUCH_TARGET } from '../../theme';
import { formatNumber } from '../../utils/format';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Tap from '../common/Tap';

interface SetHistoryLinkProps {
    workoutId: string;
    blockIndex: number;
}

export default function SetHistoryLink({ workoutId, blockIndex }: SetHistoryLinkProps) {
    const routes = useRoutes();
    const set = { workoutId, block: blockIndex };
    const times = useTimesSwum(set);
    if (times < 2) return null;
    return (
        <Tap style={styles.link} onPress={() => routes.push('SetHistory', set)}>
            <Row gap="xs">
                <AppText variant="label" ink="accent">{`Swum ${formatNumber(times)} times`}</AppText>
                <Icon name="chevron-right" size={18} ink="accent" />
            </Row>
        </Tap>
    );
}

// The target is thumb-sized, but takes up only a line's room.
const styles = StyleSheet.create({
    link: { alignSelf: 'flex-start', marginVertical: (space.xl - TOUCH_TARGET) / 2 },
});
