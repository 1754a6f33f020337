/** A block that is done or still to come, as one large line. Tapping it makes it the current one. */
import { StyleSheet } from 'react-native';
import type { TimedBlock } from '../../models/plan';
import { blockGist, blockTitle } from '../../planner/words';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Tap from '../common/Tap';

interface PoolsideRowProps {
    block: TimedBlock;
    isDone: boolean;
    onPress(): unknown;
}

export default function PoolsideRow({ block, isDone, onPress }: PoolsideRowProps) {
    const title = blockTitle(block);
    return (
        <Tap
            aria-label={isDone ? `Done: ${title}. Go back to it` : `Go to ${title}`}
            onPress={onPress}
            style={styles.row}
        >
            <Icon
                name={isDone ? 'check-circle' : 'circle-outline'}
                ink={isDone ? 'accent' : 'secondary'}
                size={28}
            />
            <Stack grow>
                <AppText variant="title" ink={isDone ? 'secondary' : 'text'} maxFontSizeMultiplier={1.3}>
                    {title}
                </AppText>
            </Stack>
            <AppText variant="lead" ink="secondary" maxFontSizeMultiplier={1.3} style={styles.gist}>
                {blockGist(block)}
            </AppText>
        </Tap>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 58, padding: space.xs },
    gist: { flexShrink: 0, fontSize: 19, lineHeight: 26 },
});
