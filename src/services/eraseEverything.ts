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
    // The database goes first: on a full phone, the other stores need room even to remove something.
    const erasing = database.erase();
    // A step that fails keeps none of the others from running.
    const afterwards = Promise.allSettled([erasing]);
    const steps = [
        afterwards.then(() => (strava ? revokeAccess({ ...strava, now }) : true)),
        afterwards.then(() => forgetFlags(flags)),
        afterwards.then(() => files.forget()),
        erasing,
    ] as const;
    await Promise.allSettled(steps);
    const [isRevoked] = await Promise.all(steps);
    return isRevoked;
}
