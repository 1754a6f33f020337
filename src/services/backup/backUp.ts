/** Makes a backup, and saves it where the swimmer chooses. */
import type { Checkpoint } from '../../models/checkpoint';
import { Refusal } from '../../models/errors';
import { partOf } from '../../utils/checkpoints';
import { dayOnPhone, formatDayAs } from '../../utils/days';
import { noteBackup } from '../database/backups';
import type { Dependencies, SavedFile } from '../dependencies';
import { loadFlags } from '../flags';
import { readBackup, writeBackup } from './backupFile';
import { BACKUP_EXTENSION } from './isBackup';

export async function backUp(
    { database, flags, files, now }: Dependencies,
    checkpoint?: Checkpoint,
): Promise<SavedFile> {
    const madeAt = now();
    const choices = await loadFlags(flags);
    const bytes = await database.read(async (sql) => {
        const written = await writeBackup(sql, { madeAt, choices }, partOf(checkpoint, 0, 0.7));
        // If it can't be restored, a stored value is garbled. Out of this job, the cause starts a recovery.
        await readBackup(written, partOf(checkpoint, 0.7, 1)).catch((error: unknown) => {
            throw error instanceof Refusal ? error.cause : error;
        });
        return written;
    });

    const saved = await files.save({
        title: `backup-${formatDayAs(dayOnPhone(madeAt), 'yyyy-MM-dd')}`,
        extension: BACKUP_EXTENSION,
        // With any other type, Android would add that type's extension.
        mimeType: 'application/octet-stream',
        bytes,
    });
    // The backup stands even where the phone is too full to note its date.
    await database.write((sql) => noteBackup(sql, madeAt)).catch(console.error);
    return saved;
}
