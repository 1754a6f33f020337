/** The body that the import preview and the workout detail share: doubts, the session, its laps, and corrections. */
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { amend, type Amendable } from '../../analysis/corrections/amend';
import { checkedLaps } from '../../analysis/doubts/findDoubts';
import { hasZone } from '../../analysis/metrics/zones';
import { blocksOf } from '../../analysis/session/readBlocks';
import type { Analysis } from '../../models/analysis';
import type { Swim } from '../../models/swim';
import { space } from '../../theme';
import CardSlice from '../common/CardSlice';
import { pageContent } from '../common/Page';
import Stack from '../common/Stack';
import CorrectionRows from '../corrections/CorrectionRows';
import type { CorrectionTarget } from '../corrections/corrections';
import CorrectionSheet from '../corrections/CorrectionSheet';
import DoubtCard from '../doubts/DoubtCard';
import SessionCard from '../session/SessionCard';
import BlockHeading from './BlockHeading';
import { type LapListItem, lapListItems } from './lapListItems';
import LapRow from './LapRow';
import LapsHeading from './LapsHeading';
import LengthTable from './LengthTable';
import RoundHeading from './RoundHeading';

interface SwimReviewProps<S> extends Pick<Analysis, 'doubts' | 'reference'> {
    swim: S;
    /** Absent in the preview of a swim that is not saved yet. */
    workoutId?: string;
    onChange(swim: S): unknown;
    /** Opens the manual log, where a lap's time can be changed too. */
    onRetype?: () => void;
    aboveDoubts: ReactNode;
    belowDoubts: ReactNode;
    belowSession?: ReactNode;
}

export default function SwimReview<S extends Amendable & Pick<Swim, 'plan'>>({
    swim,
    doubts,
    reference,
    workoutId,
    onChange,
    onRetype,
    aboveDoubts,
    belowDoubts,
    belowSession,
}: SwimReviewProps<S>) {
    const { pool, laps, source, totalsOnly, plan } = swim;
    const [target, setTarget] = useState<CorrectionTarget | null>(null);
    const [openLaps, setOpenLaps] = useState<Partial<Record<number, boolean>>>({});
    // The first render draws only the top of the page, so that a swim opens at once.
    const showsAll = useDeferredValue(true, false);
    const { blocks, items } = useMemo(() => {
        if (!showsAll) return { blocks: [], items: [] };
        const read = blocksOf({ pool, laps, source, totalsOnly, plan }, doubts);
        return { blocks: read, items: lapListItems(read, checkedLaps(laps, doubts)) };
    }, [showsAll, pool, laps, source, totalsOnly, plan, doubts]);

    const zonesFrom = !totalsOnly && laps.some(hasZone) ? reference : null;

    const contentOf = (item: LapListItem) => {
        if ('block' in item) return <BlockHeading block={item.block} part={item.part} pool={pool} />;
        if ('round' in item) return <RoundHeading round={item.round} />;
        const { lap, index, easy } = item;
        const isOpen = Boolean(openLaps[index]);
        return (
            <>
                <LapRow
                    lap={lap}
                    number={index + 1}
                    pool={pool}
                    reference={zonesFrom}
                    easy={easy}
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
                    onRetype && (cause.kind === 'lap' || source === 'manual') ? onRetype() : setTarget(cause)
                }
            />
            {belowDoubts}
            {showsAll && (
                <>
                    <SessionCard
                        swim={swim}
                        blocks={blocks}
                        reference={reference}
                        workoutId={workoutId}
                        onChange={onChange}
                    />
                    {belowSession}
                    <LapsHeading swim={swim} reference={zonesFrom} />
                </>
            )}
        </Stack>
    );

    return (
        <>
            <FlatList
                data={items}
                keyboardShouldPersistTaps="always"
                renderItem={({ item }) => (
                    <CardSlice
                        isFirst={item.opensCard}
                        isLast={item.closesCard}
                        hasLine={false}
                        style={[styles.item, item.opensCard && styles.first, item.closesCard && styles.last]}
                    >
                        {contentOf(item)}
                    </CardSlice>
                )}
                ListHeaderComponent={header}
                ListFooterComponent={
                    showsAll ? (
                        <CorrectionRows swim={swim} onChange={onChange} inPreview={!workoutId} />
                    ) : null
                }
                ListFooterComponentStyle={styles.footer}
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

const styles = StyleSheet.create({
    list: { gap: 0 },
    footer: { paddingTop: space.lg },
    item: { paddingHorizontal: space.md },
    first: { marginTop: space.md, paddingTop: space.xs },
    last: { paddingBottom: space.xs },
});
