/** One swim as read from its file, with what the file lacks to fill in and any miscounts to fix. */
import { type ReactNode, useState } from 'react';
import { inPool } from '../../analysis/corrections/amend';
import { distanceOf } from '../../analysis/metrics/totals';
import { usePreviewFacts } from '../../hooks/queries/usePreviewFacts';
import { useToday } from '../../hooks/ui/useToday';
import type { ImportedSwim } from '../../models/fileReading';
import { formatStart } from '../../utils/dates';
import { formatClock, formatNumber, formatPool } from '../../utils/format';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import ListRow from '../common/ListRow';
import Loaded from '../common/Loaded';
import Row from '../common/Row';
import Screen from '../common/Screen';
import Stack from '../common/Stack';
import StatTile from '../common/StatTile';
import SwimReview from '../laps/SwimReview';
import DateSheet from '../pickers/DateSheet';
import PoolSheet from '../pickers/PoolSheet';
import { SOURCE_ICONS } from '../workouts/sourceIcons';
import PrivateNote from './PrivateNote';

interface SwimPreviewProps {
    swim: ImportedSwim;
    fileName: string;
    questions?: ReactNode;
    /** Shown once the swim has a date, unless `needsNoDate`. */
    footer: ReactNode;
    needsNoDate?: boolean;
    onChange(swim: ImportedSwim): unknown;
    onBack(): void;
}

export default function SwimPreview({
    swim,
    fileName,
    questions,
    footer,
    needsNoDate,
    onChange,
    onBack,
}: SwimPreviewProps) {
    const today = useToday();
    const facts = usePreviewFacts(swim);
    const [asking, setAsking] = useState<'date' | 'pool' | null>(null);
    const close = () => setAsking(null);
    const { startAt, pool, poolAssumed, laps, fileLapCount } = swim;

    const summary = (
        <Stack gap="sm">
            <ListRow
                icon={SOURCE_ICONS[swim.source]}
                ink={startAt === null ? 'gold' : 'accent'}
                label={startAt === null ? 'This file has no date' : formatStart({ ...swim, startAt }, today)}
                detail={[swim.device, fileName].filter(Boolean).join(' · ')}
                onPress={() => setAsking('date')}
            />
            <ListRow
                icon="pool"
                ink={poolAssumed ? 'gold' : 'accent'}
                label={`${formatPool(pool)} pool`}
                detail={poolAssumed ? 'The file doesn’t say. Change it if this is wrong.' : undefined}
                onPress={() => setAsking('pool')}
            />
            <Row wrap>
                <StatTile
                    label="Distance"
                    term="distance"
                    value={formatNumber(distanceOf(swim))}
                    unit={pool.unit}
                />
                <StatTile label="Time" term="duration" value={formatClock(swim.durationSec)} />
                <StatTile label="Laps" term="lap" value={String(fileLapCount)} />
            </Row>
            {laps.length > fileLapCount && (
                <FieldNote hint={`Rests inside them cut these into ${laps.length} laps.`} />
            )}
        </Stack>
    );
    const askDate = (
        <Button
            label="Choose the date"
            look="gold"
            icon="calendar-outline"
            onPress={() => setAsking('date')}
        />
    );
    return (
        <Screen
            title="Import"
            ownScrolling
            onBack={onBack}
            footer={startAt === null && !needsNoDate ? askDate : footer}
        >
            <Loaded query={facts}>
                {({ doubts, reference }) => (
                    <SwimReview
                        swim={swim}
                        doubts={doubts}
                        reference={reference}
                        onChange={onChange}
                        aboveDoubts={summary}
                        belowDoubts={
                            <>
                                {questions}
                                <PrivateNote />
                            </>
                        }
                    />
                )}
            </Loaded>
            {asking === 'date' && (
                <DateSheet
                    startAt={startAt}
                    onChoose={(chosen) => onChange({ ...swim, startAt: chosen, hasClockTime: true })}
                    onClose={close}
                />
            )}
            {asking === 'pool' && (
                <PoolSheet
                    pool={pool}
                    onChoose={(chosen) => onChange({ ...inPool(swim, chosen), poolAssumed: false })}
                    onClose={close}
                />
            )}
        </Screen>
    );
}
