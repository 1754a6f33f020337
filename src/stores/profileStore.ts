/** The stored profile, held in memory because nearly every screen needs it. Null until onboarding is done. */
import { create } from 'zustand';
import type { Profile } from '../models/profile';

export const useProfileStore = create<{ profile: Profile | null }>(() => ({ profile: null }));
