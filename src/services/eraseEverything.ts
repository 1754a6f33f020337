/** Removes all that the app has stored, wherever it is. */
import type { Services } from './dependencies';
import { forgetFlags } from './flags';
import { forgetGrant } from './strava/grant';

/** The database goes last, so that after a failure the swimmer is still in the app and can try again. */
export async function eraseEverything({ strava, flags, files, database }: Services): Promise<void> {
    if (strava) await forgetGrant(strava.secrets);
    await forgetFlags(flags);
    files.forget();
    await database.erase();
}
