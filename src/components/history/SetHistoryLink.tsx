/** "Swum 6 times", which opens a block's history. A set that no other swim has gets none. */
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
    /** Says which set is meant, where the link stands under more than one. */
    name?: string;
    /** Called before the history opens. */
    onOpen?(): void;
}

export default function SetHistoryLink({ workoutId, blockIndex, name, onOpen }: SetHistoryLinkProps) {
    const routes = useRoutes();
    const times = useTimesSwum(workoutId)(blockIndex);
    if (times === 0) return null;
    const open = () => {
        onOpen?.();
        routes.push('SetHistory', { workoutId, block: blockIndex });
    };
    return (
        <Tap style={styles.link} onPress={open}>
            <Row gap="xs">
                <AppText variant="label" ink="accent">
                    {`${name ? `${name}: swum` : 'Swum'} ${formatNumber(times)} times`}
                </AppText>
                <Icon name="chevron-right" size={18} ink="accent" />
            </Row>
        </Tap>
    );
}

// The target is thumb-sized, but takes up only a line's room.
const styles = StyleSheet.create({
    link: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: (space.xl - TOUCH_TARGET) / 2 },
});
