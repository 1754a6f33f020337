/** One line of the board, with its distance. Tapping it opens the block. */
import { StyleSheet } from 'react-native';
import { distanceOf } from '../../analysis/metrics/totals';
import { lapsOf } from '../../analysis/session/blocks';
import { writeLine } from '../../analysis/session/notation';
import type { SwumBlock } from '../../models/session';
import type { Pool } from '../../models/swim';
import { space } from '../../theme';
import { formatDistance, formatNumber } from '../../utils/format';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import { miscountWords } from './blockWords';

interface BlockLineProps {
    block: SwumBlock;
    pool: Pool;
    /** "Warm-up". */
    part: string | null;
    /** Only the first line of a part shows its name. */
    opensPart: boolean;
    onPress(): void;
}

export default function BlockLine({ block, pool, part, opensPart, onPress }: BlockLineProps) {
    const laps = lapsOf(block.repeats);
    const distance = distanceOf({ laps, pool });
    const isDoubted = laps.some((lap) => lap.doubted);
    const line = writeLine(block);
    const miscount = miscountWords(block, pool);
    const spoken = `${part ? `${part}: ` : ''}${line}, ${formatDistance(distance, pool.unit)}${isDoubted ? ', in doubt' : ''}`;
    return (
        <Tap aria-label={miscount ? `${spoken}. ${miscount}` : spoken} onPress={onPress} style={styles.line}>
            <Row gap="xs">
                <Stack grow>
                    {part && opensPart && (
                        <AppText variant="caption" ink={block.part === 'main' ? 'accent' : 'secondary'}>
                            {part}
                        </AppText>
                    )}
                    <AppText variant={block.part === 'main' ? 'strong' : 'lead'}>{line}</AppText>
                    {miscount && (
                        <AppText variant="caption" ink="secondary">
                            {miscount}
                        </AppText>
                    )}
                </Stack>
                <AppText
                    variant="small"
                    ink={isDoubted ? 'gold' : 'secondary'}
                    tabular
                    style={styles.distance}
                >
                    {formatNumber(distance) + (isDoubted ? '?' : '')}
                </AppText>
                <Icon name="chevron-right" size={18} />
            </Row>
        </Tap>
    );
}

const styles = StyleSheet.create({
    line: { paddingVertical: 2 },
    distance: { flexShrink: 0, paddingLeft: space.xs },
});
