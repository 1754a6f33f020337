/** The profile, and changing it. */
import type { Profile } from '../../models/profile';
import { saveProfile } from '../../services/database/profile';
import { useProfileStore } from '../../stores/profileStore';
import { useTask } from '../mutations/useTask';

export function useProfile(): Profile {
    const { profile } = useProfileStore();
    if (!profile) throw new Error('There is no profile before onboarding.');
    return profile;
}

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
