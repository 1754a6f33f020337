/** The block to swim now, in type that can be read from the water. */
import { useWindowDimensions, View } from 'react-native';
import { PART_NAMES } from '../../analysis/session/notation';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { TimedBlock, TimedSet } from '../../models/plan';
import { isTechniqueWork } from '../../models/swim';
import { ZONES } from '../../models/zone';
import { isEasyBetween } from '../../planner/blocks';
import { aimWords, blockNote, blockTitle, setTitle } from '../../planner/words';
import { column, radius, space } from '../../theme';
import { formatClock } from '../../utils/format';
import AppText, { type AppTextProps } from '../common/AppText';
import Row from '../common/Row';
import Stack from '../common/Stack';
import ZoneBadge from '../common/ZoneBadge';

const PHONE_WIDTH = 390;

/** Sized to the screen's width, and not to the phone's text setting: it is already as large as fits. */
function Huge({ size, ...text }: AppTextProps & { size: number }) {
    const fontSize = Math.round(
        (size * Math.min(useWindowDimensions().width, column.maxWidth)) / PHONE_WIDTH,
    );
    return (
        <AppText
            variant="display"
            allowFontScaling={false}
            {...text}
            style={[{ fontSize, lineHeight: Math.round(fontSize * 1.2) }, text.style]}
        />
    );
}

const Caption = (text: AppTextProps) => (
    <AppText variant="lead" ink="secondary" maxFontSizeMultiplier={1.3} {...text} />
);

const clockOf = ({ sendOffSec, restSec }: TimedSet) => formatClock(sendOffSec ?? restSec);
const clockCaption = ({ sendOffSec }: TimedSet) => (sendOffSec === null ? 'Rest' : 'Go on');

function OneSet({ set, block }: { set: TimedSet; block: TimedBlock }) {
    const styles = useStyles();
    const aim = aimWords(set);
    return (
        <View style={styles.figures}>
            {set.reps * block.rounds > 1 && (
                <Stack>
                    <Caption>{clockCaption(set)}</Caption>
                    <Huge size={54}>{clockOf(set)}</Huge>
                </Stack>
            )}
            {aim && (
                <Stack>
                    <Caption>
                        {set.targetSec === null ? 'Swim it' : set.firstSec === null ? 'Hold' : 'Descend'}
                    </Caption>
                    <Huge size={set.firstSec === null ? 54 : 46} ink="accent">
                        {aim}
                    </Huge>
                </Stack>
            )}
        </View>
    );
}

function SetTable({ block }: { block: TimedBlock }) {
    const styles = useStyles();
    // One heading has to hold for the whole column.
    const isOnClock = block.sets.every(({ sendOffSec }) => sendOffSec !== null);
    return (
        <Stack gap="xs">
            <Row>
                <Stack grow />
                <Caption align="right" style={styles.cell}>
                    {isOnClock ? 'Go on' : 'Rest'}
                </Caption>
                <Caption align="right" style={styles.cell}>
                    Hold
                </Caption>
            </Row>
            {block.sets.map((set, index) => (
                <Row key={index}>
                    <Stack grow>
                        <Huge size={set.drill ? 22 : 28}>{setTitle(set, block)}</Huge>
                    </Stack>
                    <Huge size={30} align="right" style={styles.cell}>
                        {isOnClock ? clockOf(set) : formatClock(set.restSec)}
                    </Huge>
                    <Huge
                        size={set.targetSec === null ? 21 : 30}
                        ink="accent"
                        align="right"
                        style={styles.cell}
                    >
                        {aimWords(set)}
                    </Huge>
                </Row>
            ))}
        </Stack>
    );
}

export default function PoolsideBlock({ block }: { block: TimedBlock }) {
    const styles = useStyles();
    const only = block.sets.length === 1 && block.sets[0];
    const title = blockTitle(block);
    const work = block.sets.filter((set) => !isTechniqueWork(set.stroke) && !isEasyBetween(set, block));
    const zones = ZONES.filter((zone) => work.some((set) => set.zone === zone));
    return (
        <View style={styles.card} aria-live="polite" collapsable={false}>
            <Row spread>
                <AppText variant="overline" ink="accent" style={styles.part}>
                    {PART_NAMES[block.part === 'main' && block.role !== 'main' ? 'other' : block.part]}
                </AppText>
                <Row gap="xs" style={styles.zones}>
                    {zones.map((zone) => (
                        <ZoneBadge key={zone} zone={zone} />
                    ))}
                </Row>
            </Row>
            <Stack gap="xs">
                <Huge size={only && title.length <= 13 ? 46 : 32} role="heading" aria-level={2}>
                    {title}
                </Huge>
                <Caption style={styles.note}>{blockNote(block)}</Caption>
            </Stack>
            {only ? <OneSet set={only} block={block} /> : <SetTable block={block} />}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    card: {
        gap: space.md,
        padding: space.lg,
        borderRadius: radius.card,
        borderWidth: 2,
        borderColor: colors.accent,
        backgroundColor: colors.card,
    },
    part: { fontSize: 16, lineHeight: 22 },
    note: { fontSize: 19, lineHeight: 26 },
    figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 44, rowGap: space.sm },
    zones: { transform: [{ scale: 1.25 }], transformOrigin: 'right' },
    cell: { width: '27%', flexShrink: 0 },
}));
