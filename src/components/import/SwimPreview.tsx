/** One swim as read from its file, with what the file lacks to fill in and any miscounts to fix. */
import { type ReactNode, useState } from 'react';
import { answerPool, answerStart } from '../../analysis/corrections/amend';
import { distanceOf } from '../../analysis/metrics/totals';
import type { Importer } from '../../hooks/forms/useImport';
import { usePreviewFacts } from '../../hooks/queries/usePreviewFacts';
import { useDay } from '../../hooks/ui/useDay';
import type { ImportedSwim } from '../../models/fileReading';
import type { Pool } from '../../models/swim';
import type { BatchSwim } from '../../services/import/batch';
import { formatStart } from '../../utils/days';
import { formatClock, formatNumber } from '../../utils/format';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Loaded from '../common/Loaded';
import Row from '../common/Row';
import Screen from '../common/Screen';
import Stack from '../common/Stack';
import StatTile from '../common/StatTile';
import SwimReview from '../laps/SwimReview';
import StartSheet from '../pickers/StartSheet';
import { SOURCE_ICONS } from '../workouts/sourceIcons';
import PoolRow from './files/PoolRow';
import PrivateNote from './PrivateNote';

interface SwimPreviewProps {
    importer: Importer;
    entry: BatchSwim;
    /** More rows under the date and the pool. */
    rows?: ReactNode;
    children?: ReactNode;
    /** Shown once the swim has a date, unless `needsNoDate`. */
    footer: ReactNode;
    needsNoDate: boolean;
    onBack(): void;
}

export default function SwimPreview({
    importer,
    entry,
    rows,
    children,
    footer,
    needsNoDate,
    onBack,
}: SwimPreviewProps) {
    const { swim, asRead, file } = entry;
    const { startAt, pool, laps, fileLapCount } = swim;
    const today = useDay();
    const facts = usePreviewFacts(swim);
    const [isAskingStart, setAskingStart] = useState(false);
    const onChange = (changed: ImportedSwim) => importer.changeSwim(entry, changed);
    const start =
        startAt === null
            ? null
            : { startAt, utcOffsetMin: swim.utcOffsetMin, hasClockTime: swim.hasClockTime };

    const lacksUnit =
        pool === asRead.pool && file.open.unitless?.some(({ length }) => length === pool.length);
    // A file's only swim answers for the file, whose bare distances are in the pool's unit.
    const choosePool = (chosen: Pool) => {
        const units = lacksUnit && chosen.length === pool.length && { units: { [pool.length]: chosen.unit } };
        const answers = file.swims.length === 1 && (file.open.pool ? { pool: chosen } : units);
        return answers
            ? importer.answer([file], answers)
            : onChange({ ...answerPool(swim, chosen), poolAssumed: false });
    };

    const summary = (
        <Stack gap="sm">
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
            <ListGroup>
                <ListRow
                    icon={SOURCE_ICONS[swim.source]}
                    ink={start ? 'accent' : 'gold'}
                    label={
                        start ? formatStart(start, today) : 'This file’s date is missing, or in the future'
                    }
                    detail={[swim.device, file.name].filter(Boolean).join(' · ')}
                    onPress={() => setAskingStart(true)}
                />
                <PoolRow
                    pool={pool}
                    unsaid={
                        swim.poolAssumed
                            ? 'pool'
                            : lacksUnit && !file.answers.units?.[pool.length]
                              ? 'unit'
                              : null
                    }
                    onChoose={choosePool}
                />
                {rows}
            </ListGroup>
            {children}
        </Stack>
    );
    const askDate = (
        <Button
            label="Choose the date"
            look="gold"
            icon="calendar-outline"
            onPress={() => setAskingStart(true)}
        />
    );
    return (
        <Screen title="Import" ownScrolling onBack={onBack} footer={start || needsNoDate ? footer : askDate}>
            <Loaded query={facts}>
                {({ doubts, reference }) => (
                    <SwimReview
                        swim={swim}
                        doubts={importer.doubts.get(swim) ?? doubts}
                        reference={reference}
                        onChange={onChange}
                        aboveDoubts={summary}
                        belowDoubts={<PrivateNote />}
                    />
                )}
            </Loaded>
            {isAskingStart && (
                <StartSheet
                    start={start}
                    onChoose={(chosen) => onChange(answerStart(swim, chosen))}
                    onClose={() => setAskingStart(false)}
                />
            )}
        </Screen>
    );
}
