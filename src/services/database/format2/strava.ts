/** What the second format changes for Strava. */
export { DUPLICATES as STRAVA } from './duplicates';
