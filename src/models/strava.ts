/** A connection to Strava, without its secrets. */

export interface StravaLink {
    athleteId: string;
    lastSyncAt: number | null;
}
