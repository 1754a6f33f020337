/** One swim in a many-swim preview, marked when it needs a look. */
import { useMemo } from 'react';
import { findDoubts } from '../../analysis/doubts/findDoubts';
import { medianPacesOf } from '../../analysis/doubts/usualPaces';
import { distanceOf } from '../../analysis/metrics/totals';
import type { ImportedSwim } from '../../models/fileReading';
import { formatStart } from '../../utils/dates';
import { formatClock, formatCount, formatDistance } from '../../utils/format';
import Chip from '../common/Chip';
import ListRow from '../common/ListRow';
import { SOURCE_ICONS } from '../workouts/sourceIcons';

interface BatchRowProps {
    swim: ImportedSwim;
    fileName: string;
    isDuplicate: boolean;
    today: number;
    onPress(): void;
}

export default function BatchRow({ swim, fileName, isDuplicate, today, onPress }: BatchRowProps) {
    const { startAt, pool, durationSec, fileLapCount } = swim;
    const needsCheck = useMemo(
        () => !isDuplicate && findDoubts(swim, medianPacesOf(swim)).length > 0,
        [swim, isDuplicate],
    );
    const facts = [
        formatDistance(distanceOf(swim), pool.unit),
        formatClock(durationSec),
        formatCount(fileLapCount, 'lap'),
        isDuplicate && 'duplicate',
    ];
    return (
        <ListRow
            icon={isDuplicate ? 'content-copy' : SOURCE_ICONS[swim.source]}
            ink={isDuplicate || startAt === null ? 'gold' : 'accent'}
            label={startAt === null ? `No date in ${fileName}` : formatStart({ ...swim, startAt }, today)}
            detail={facts.filter(Boolean).join(' · ')}
            onPress={onPress}
        >
            {needsCheck && <Chip label="Check" ink="gold" />}
        </ListRow>
    );
}
