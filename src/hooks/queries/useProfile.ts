/** The profile, for the screens that come after onboarding. */
import type { Profile } from '../../models/profile';
import { useProfileStore } from '../../stores/profileStore';

export function useProfile(): Profile {
    const { profile } = useProfileStore();
    if (!profile) throw new Error('There is no profile before onboarding.');
    return profile;
}
