/** One block of a plan: its line, how to swim it, and each set's zone, target, send-off and rest. */
import { StyleSheet } from 'react-native';
import type { TimedBlock, TimedSet } from '../../models/plan';
import { aimWords, blockNote, blockTitle, setTitle } from '../../planner/words';
import { formatClock } from '../../utils/format';
import { capitalised } from '../../utils/words';
import AppText from '../common/AppText';
import HelpLabel from '../common/HelpLabel';
import IconButton from '../common/IconButton';
import Inset from '../common/Inset';
import Row from '../common/Row';
import Stack from '../common/Stack';
import ZoneBadge from '../common/ZoneBadge';

/** "Hold 1:42 · on 2:00 · rest 0:20". */
function instructions(set: TimedSet): string {
    const { targetSec, firstSec, sendOffSec, restSec } = set;
    const aim = targetSec !== null && firstSec === null ? `hold ${aimWords(set)}` : aimWords(set);
    return [aim, sendOffSec && `on ${formatClock(sendOffSec)}`, `rest ${formatClock(restSec)}`]
        .filter(Boolean)
        .join(' · ');
}

function SetRow({ set, block }: { set: TimedSet; block: TimedBlock }) {
    const isAlone = block.sets.length === 1;
    const words = instructions(set);
    return (
        <Row>
            <ZoneBadge zone={set.zone} />
            <Stack grow>
                <Row wrap style={styles.words}>
                    {!isAlone && (
                        <HelpLabel variant="label" ink="text" term={set.drill ?? undefined}>
                            {setTitle(set, block)}
                        </HelpLabel>
                    )}
                    <AppText variant="small">{isAlone ? capitalised(words) : words}</AppText>
                </Row>
            </Stack>
        </Row>
    );
}

export default function PlanBlockView({ block, onSwap }: { block: TimedBlock; onSwap?: () => void }) {
    const title = blockTitle(block);
    const content = (
        <Stack gap="xs" role="group" aria-label={block.role === 'main' ? 'Main set' : undefined}>
            <Row>
                <Stack grow>
                    <HelpLabel
                        variant={block.role === 'main' ? 'heading' : 'strong'}
                        ink="text"
                        role="heading"
                        aria-level={3}
                        term={(block.sets.length === 1 && block.sets[0]?.drill) || undefined}
                    >
                        {title}
                    </HelpLabel>
                    <AppText variant="small" ink="secondary">
                        {blockNote(block)}
                    </AppText>
                </Stack>
                {onSwap && (
                    <IconButton
                        icon="swap-horizontal"
                        ink="accent"
                        label={`Swap ${title}`}
                        onPress={onSwap}
                    />
                )}
            </Row>
            {block.sets.map((set, index) => (
                <SetRow key={index} set={set} block={block} />
            ))}
        </Stack>
    );
    return block.role === 'main' ? <Inset tinted>{content}</Inset> : content;
}

const styles = StyleSheet.create({ words: { rowGap: 0 } });
