/** A workout's briefing and charts. */
import { useMemo } from 'react';
import { checkedLaps } from '../../analysis/doubts/findDoubts';
import { zoneShares } from '../../analysis/metrics/zones';
import type { WorkoutDetail } from '../../models/views';
import { openAddress } from '../../services/device/openAddress';
import { activityAddress } from '../../services/strava/activities';
import Button from '../common/Button';
import Card from '../common/Card';
import Divider from '../common/Divider';
import BriefingCard from './BriefingCard';
import LengthChart from './LengthChart';
import SetPacePrompt from './SetPacePrompt';
import StrokePaceCard from './StrokePaceCard';
import ZoneBar from './ZoneBar';

export default function WorkoutOverview({ workout, analysis }: WorkoutDetail) {
    const { pool, totalsOnly, source, externalId } = workout;
    const { reference, doubts } = analysis;
    const laps = useMemo(() => checkedLaps(workout.laps, doubts), [workout.laps, doubts]);
    return (
        <>
            <BriefingCard workout={workout} analysis={analysis} />
            <Card>
                {!totalsOnly && (
                    <>
                        <LengthChart laps={laps} pool={pool} reference={reference} />
                        <Divider />
                    </>
                )}
                {reference ? (
                    <ZoneBar shares={zoneShares(laps, pool, reference.secPer100M)} />
                ) : (
                    <SetPacePrompt />
                )}
            </Card>
            {!totalsOnly && <StrokePaceCard laps={laps} pool={pool} />}
            {source === 'strava' && externalId !== null && (
                <Button
                    label="View on Strava"
                    icon="open-in-new"
                    look="secondary"
                    onPress={() => openAddress(activityAddress(externalId))}
                />
            )}
        </>
    );
}
