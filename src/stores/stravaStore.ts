/** How Strava's last task went, and the sync under way. A sync goes on when its screen is left. */
import { create } from 'zustand';
import type { Question } from '../services/strava/sync';

export interface StravaReport {
    result?: string;
    problem?: string;
    questions?: Question[];
}

interface StravaState {
    report: StravaReport;
    syncing: { shareDone: number; stop(): void } | null;
}

export const useStravaStore = create<StravaState>(() => ({ report: {}, syncing: null }));
