/** A block's part, line, figures and verdict, above its laps. The verdict opens its glossary entry. */
import { StyleSheet } from 'react-native';
import { verdictOf } from '../../analysis/insights/blockVerdict';
import { writeLine } from '../../analysis/session/notation';
import type { SwumBlock } from '../../models/session';
import type { Pool } from '../../models/swim';
import { showTerm } from '../../stores/glossaryStore';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Row from '../common/Row';
import Stack from '../common/Stack';
import { blockFacts } from '../session/blockWords';

interface BlockHeadingProps {
    block: SwumBlock;
    part: string | null;
    pool: Pool;
}

export default function BlockHeading({ block, part, pool }: BlockHeadingProps) {
    // A lone lap's own row says all but its part.
    const isOneLap = block.laps.first === block.laps.last;
    const verdict = verdictOf(block);
    const facts = blockFacts([block], pool);
    return (
        <Row wrap style={[styles.heading, !isOneLap && styles.overLaps]}>
            <Stack style={styles.words}>
                {part && (
                    <AppText variant="caption" ink={block.part === 'main' ? 'accent' : 'secondary'}>
                        {part}
                    </AppText>
                )}
                {!isOneLap && (
                    <AppText variant="strong" role="heading" aria-level={3}>
                        {writeLine(block)}
                    </AppText>
                )}
                {!isOneLap && facts ? (
                    <AppText variant="caption" ink="secondary">
                        {facts}
                    </AppText>
                ) : null}
            </Stack>
            {verdict && (
                <Chip
                    label={verdict.label}
                    name="Verdict"
                    ink={verdict.tone === 'work-on' ? 'gold' : 'accent'}
                    onPress={() => showTerm(verdict.term)}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    heading: { paddingTop: space.sm },
    overLaps: { paddingBottom: space.sm },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
