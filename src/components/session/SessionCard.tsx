/** The session as its coach wrote it, with the main set drawn. A saved workout and the import preview both show it. */
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Amendable } from '../../analysis/corrections/amend';
import { mainSetOf } from '../../analysis/session/blocks';
import { themedStyles } from '../../hooks/ui/useTheme';
import { radius, space } from '../../theme';
import { formatCount } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Stack from '../common/Stack';
import MainSetLink from '../history/MainSetLink';
import BlockLine from './BlockLine';
import BlockSheet from './BlockSheet';
import { blockFacts, dotted, partName, zonesOf } from './blockWords';
import type { SessionProps } from './sessionProps';
import SetChart from './SetChart';

/** Before the main set, in it, and after it. The lap list, which draws only what is in view, has them all. */
const MOST_LINES = 15;

export default function SessionCard<S extends Amendable>(props: SessionProps<S>) {
    const { blocks, reference, workoutId } = props;
    const { pool } = props.swim;
    const styles = useStyles();
    const [opened, setOpened] = useState<number | null>(null);
    const main = useMemo(() => mainSetOf(blocks), [blocks]);
    if (blocks.length === 0) return null;

    const linesOf = (start: number, end = blocks.length) => (
        <>
            {blocks.slice(start, Math.min(end, start + MOST_LINES)).map((block, offset) => (
                <BlockLine
                    key={block.laps.first}
                    block={block}
                    pool={pool}
                    part={partName(block, blocks)}
                    opensPart={block.part !== blocks[start + offset - 1]?.part}
                    onPress={() => setOpened(start + offset)}
                />
            ))}
            {end > start + MOST_LINES && (
                <AppText
                    variant="caption"
                    ink="secondary"
                >{`And ${formatCount(end - start - MOST_LINES, 'more line')}, among the laps below`}</AppText>
            )}
        </>
    );
    const firstMain = Math.max(
        0,
        blocks.findIndex(({ part }) => part === 'main'),
    );
    const facts = dotted([blockFacts(main, pool), zonesOf(main, pool, reference)]);
    return (
        <Card style={styles.card}>
            <Heading title="The session" term="session" />
            <View>
                {linesOf(0, firstMain)}
                {main.length > 0 && (
                    <View style={styles.main}>
                        {linesOf(firstMain, firstMain + main.length)}
                        <Stack gap="sm">
                            {facts ? (
                                <AppText variant="small" ink="secondary">
                                    {facts}
                                </AppText>
                            ) : null}
                            <SetChart blocks={main} pool={pool} reference={reference} />
                            {workoutId && <MainSetLink workoutId={workoutId} blocks={blocks} />}
                        </Stack>
                    </View>
                )}
                {linesOf(firstMain + main.length)}
            </View>
            {opened !== null && <BlockSheet {...props} index={opened} onClose={() => setOpened(null)} />}
        </Card>
    );
}

const useStyles = themedStyles((colors) => ({
    card: { gap: space.sm, paddingBottom: space.md },
    // It reaches into the card's padding, so that its lines stay level with the others.
    main: {
        marginHorizontal: -space.sm,
        marginVertical: space.sm,
        padding: space.sm,
        paddingBottom: space.md,
        borderRadius: radius.tile,
        backgroundColor: colors.page,
    },
}));
