/** A workout's pace length by length, by zone and by stroke. Only measured swimming has any. */
import { useMemo } from 'react';
import { checkedLaps } from '../../analysis/doubts/findDoubts';
import { hasZone, zoneShares } from '../../analysis/metrics/zones';
import type { WorkoutDetail } from '../../models/views';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Divider from '../common/Divider';
import PacePrompt from '../paces/PacePrompt';
import { isWorthCharting } from '../session/paceScale';
import LengthChart from './LengthChart';
import StrokePaceCard from './StrokePaceCard';
import ZoneBar from './ZoneBar';

export default function PaceCards(detail: WorkoutDetail) {
    const { pool, totalsOnly, laps: recorded } = detail.workout;
    const { reference, doubts } = detail.analysis;
    const laps = useMemo(() => checkedLaps(recorded, doubts), [recorded, doubts]);
    const measured = laps.filter((lap) => !lap.timeEstimated);
    if (totalsOnly || measured.length === 0) return null;

    const chart = isWorthCharting(measured, pool) && (
        <LengthChart laps={laps} pool={pool} reference={reference} />
    );
    const zones = recorded.some(hasZone) && (
        <>
            {reference && laps.some(hasZone) && (
                <ZoneBar
                    shares={zoneShares(laps, pool, reference.secPer100M)}
                    provisional={reference.provisional}
                />
            )}
            {reference && doubts.length > 0 && (
                <AppText variant="caption" ink="secondary">
                    A lap in doubt has no zone until the doubt is answered.
                </AppText>
            )}
            <PacePrompt detail={detail} />
        </>
    );
    return (
        <>
            {(chart || zones) && (
                <Card>
                    {chart}
                    {chart && zones && <Divider />}
                    {zones}
                </Card>
            )}
            <StrokePaceCard laps={measured} pool={pool} />
        </>
    );
}
