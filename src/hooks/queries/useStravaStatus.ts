/** Whether Strava is connected, and what is left of an earlier connection. */
import { useQuery } from '@tanstack/react-query';
import { countStravaWorkouts, loadStravaLink } from '../../services/database/stravaLink';
import type { KeyValueStore } from '../../services/dependencies';
import { loadCredentials } from '../../services/strava/grant';
import { useRead } from './useRead';

export function useStravaStatus() {
    return useRead(['strava'], async (sql) => ({ link: await loadStravaLink(sql) }));
}

export function useStravaWorkoutCount(): number {
    return useRead(['strava', 'workouts'], countStravaWorkouts).data ?? 0;
}

/** The client ID of an API application that outlived its tokens. */
export function useKeptClientId(secrets: KeyValueStore) {
    return useQuery({
        queryKey: ['strava', 'clientId'],
        queryFn: async () => (await loadCredentials(secrets))?.clientId ?? null,
        gcTime: 0,
    });
}
