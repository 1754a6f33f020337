/** The body that the import preview and the workout detail share: doubts, sets and laps, and their corrections. */
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { amend, type Amendable, asRecorded } from '../../analysis/corrections/amend';
import { checkedLaps } from '../../analysis/doubts/findDoubts';
import { distanceOf } from '../../analysis/metrics/totals';
import { lapZone } from '../../analysis/metrics/zones';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { Analysis } from '../../models/analysis';
import { radius, space } from '../../theme';
import { formatClock, formatDistance, formatPool } from '../../utils/format';
import AppText from '../common/AppText';
import Heading from '../common/Heading';
import HelpLabel from '../common/HelpLabel';
import ListRow from '../common/ListRow';
import { pageContent } from '../common/Page';
import Stack from '../common/Stack';
import type { CorrectionTarget } from '../corrections/corrections';
import CorrectionSheet from '../corrections/CorrectionSheet';
import DoubtCard from '../doubts/DoubtCard';
import { type LapListItem, lapListItems } from './lapListItems';
import LapRow from './LapRow';
import LengthTable from './LengthTable';
import SetHeading from './SetHeading';

interface SwimReviewProps<S> extends Pick<Analysis, 'doubts' | 'reference'> {
    swim: S;
    onChange(swim: S): unknown;
    /** Opens the manual log, where a lap's time can be changed too. */
    onRetype?: () => void;
    aboveDoubts: ReactNode;
    belowDoubts: ReactNode;
}

export default function SwimReview<S extends Amendable>({
    swim,
    doubts,
    reference,
    onChange,
    onRetype,
    aboveDoubts,
    belowDoubts,
}: SwimReviewProps<S>) {
    const styles = useStyles();
    const { pool, laps, recorded, totalsOnly, durationSec } = swim;
    const [target, setTarget] = useState<CorrectionTarget | null>(null);
    const [openLaps, setOpenLaps] = useState<Partial<Record<number, boolean>>>({});
    const items = useMemo(() => lapListItems(checkedLaps(laps, doubts), pool), [laps, doubts, pool]);

    const contentOf = (item: LapListItem) => {
        if ('set' in item) return <SetHeading set={item.set} isMain={item.isMain} />;
        const { lap, index } = item;
        const isOpen = Boolean(openLaps[index]);
        return (
            <>
                <LapRow
                    lap={lap}
                    number={index + 1}
                    pool={pool}
                    zone={reference && lapZone(lap, pool, reference.secPer100M)}
                    isOpen={isOpen}
                    onToggle={() => setOpenLaps({ ...openLaps, [index]: !isOpen })}
                />
                {isOpen && (
                    <LengthTable
                        lap={lap}
                        onEditLap={() => setTarget({ kind: 'lap', lap: index })}
                        onEditLength={(first) => setTarget({ kind: 'length', lap: index, first })}
                    />
                )}
            </>
        );
    };

    const header = (
        <Stack gap="md">
            {aboveDoubts}
            <DoubtCard
                swim={swim}
                doubts={doubts}
                onCorrect={(fixed) => onChange(amend(swim, { laps: fixed }))}
                onCorrectByHand={(cause) =>
                    onRetype && (cause.kind === 'lap' || swim.source === 'manual')
                        ? onRetype()
                        : setTarget(cause)
                }
            />
            {belowDoubts}
            <View style={styles.section}>
                <Heading title="Laps and sets" ink="secondary" term="set">
                    {totalsOnly ? (
                        <HelpLabel term="totals-only" ink="gold">
                            Totals only
                        </HelpLabel>
                    ) : (
                        <AppText
                            variant="caption"
                            ink="secondary"
                        >{`${formatClock(durationSec)} with rests`}</AppText>
                    )}
                </Heading>
            </View>
        </Stack>
    );
    const footer = (
        <Stack gap="sm" style={styles.footer}>
            <Heading title="Corrections" ink="secondary" />
            <ListRow
                icon="pool"
                label="Change the pool"
                value={formatPool(pool)}
                onPress={() => setTarget({ kind: 'pool' })}
            />
            {recorded && (
                <ListRow
                    icon="backup-restore"
                    label="Back to as recorded"
                    detail={`Undoes every fix and edit, back to ${formatDistance(distanceOf(recorded), recorded.pool.unit)}`}
                    onPress={() => onChange(asRecorded(swim))}
                />
            )}
        </Stack>
    );

    return (
        <>
            <FlatList
                data={items}
                keyboardShouldPersistTaps="always"
                renderItem={({ item }) => (
                    <View
                        style={[styles.item, item.opensCard && styles.first, item.closesCard && styles.last]}
                    >
                        {contentOf(item)}
                    </View>
                )}
                ListHeaderComponent={header}
                ListFooterComponent={footer}
                contentContainerStyle={[pageContent, styles.list]}
            />
            {target && (
                <CorrectionSheet
                    swim={swim}
                    target={target}
                    onChange={onChange}
                    onClose={() => setTarget(null)}
                />
            )}
        </>
    );
}

const useStyles = themedStyles((colors) => ({
    list: { gap: 0 },
    section: { paddingTop: space.sm },
    footer: { paddingTop: space.xl },
    item: {
        paddingHorizontal: space.md,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.raised,
        backgroundColor: colors.card,
    },
    first: {
        marginTop: space.md,
        paddingTop: space.xs,
        borderTopWidth: 1,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    last: {
        paddingBottom: space.xs,
        borderBottomWidth: 1,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
    },
}));
