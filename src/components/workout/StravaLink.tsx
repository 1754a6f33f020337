/** The way to a synced workout's page on Strava. */
import type { Workout } from '../../models/swim';
import { openAddress } from '../../services/device/openAddress';
import { activityAddress } from '../../services/strava/activities';
import Button from '../common/Button';

export default function StravaLink({ workout: { source, externalId } }: { workout: Workout }) {
    if (source !== 'strava' || externalId === null) return null;
    return (
        <Button
            label="View on Strava"
            icon="open-in-new"
            look="secondary"
            onPress={() => openAddress(activityAddress(externalId))}
        />
    );
}
