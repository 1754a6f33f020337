/** Changing the profile, and taking a reference pace that is offered. */
import { paceSetOn, withManualPace } from '../../analysis/history/manualPaces';
import type { PaceOffer } from '../../models/pace';
import type { Profile } from '../../models/profile';
import { saveProfile } from '../../services/database/profile';
import { showToast } from '../../services/device/toasts';
import { useProfileStore } from '../../stores/profileStore';
import { useTask } from './useTask';

export function useSaveProfile(): (profile: Profile, onSaved?: () => void) => Promise<void> {
    const run = useTask();
    return (profile, onSaved) =>
        run(
            'Scoring your swims again',
            async ({ database, now, checkpoint }) => {
                await database.write((sql) => saveProfile(sql, profile, now(), checkpoint));
                useProfileStore.setState({ profile });
                onSaved?.();
            },
            { cancellable: true },
        );
}

/** The pace holds from the day of the swim that suggested it. It offers to undo that. */
export function useTakePace(profile: Profile): (offer: PaceOffer, message: string) => Promise<void> {
    const save = useSaveProfile();
    const { manualPaceSecPer100M, earlierPaces } = profile;
    const undo = () =>
        void save({ ...profile, ...useProfileStore.getState().profile, manualPaceSecPer100M, earlierPaces });
    return ({ secPer100M, day }, message) =>
        save(withManualPace(profile, secPer100M, Math.max(day, paceSetOn(profile) ?? day)), () =>
            showToast(message, { label: 'Undo', onPress: undo }),
        );
}
