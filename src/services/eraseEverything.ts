/** Removes all that the app has stored, wherever it is. */
import type { Dependencies } from './dependencies';
import { forgetFlags } from './flags';
import { revokeAccess } from './strava/connection';

/** Gives false when there was access to Strava, and Strava couldn't be told to end it. */
export async function eraseEverything({
    strava,
    flags,
    files,
    database,
    now,
}: Dependencies): Promise<boolean> {
    // Files go first: on a full phone, the other stores need room even to remove something.
    files.forget();
    await database.erase();
    await forgetFlags(flags);
    return strava ? revokeAccess({ ...strava, now }) : true;
}
