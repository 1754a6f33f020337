/** Tells a backup from the other files that a swimmer may pick or open. */
import { attempt } from 'es-toolkit/util';
import { Gunzip, strFromU8 } from 'fflate';
import { MAX_FILE_BYTES } from '../../models/limits';
import type { SwimFile } from '../import/readSwimFile';

export const BACKUP_FORMAT = 'lanenote-backup';
export const BACKUP_EXTENSION = '.lanenote';

/** Enough to unpack the first line. */
const OPENING_BYTES = 1024;

export function isBackup(bytes: Uint8Array): boolean {
    let opening = '';
    const gunzip = new Gunzip((piece) => (opening += strFromU8(piece.subarray(0, OPENING_BYTES), true)));
    const [notGzip] = attempt(() => gunzip.push(bytes.subarray(0, OPENING_BYTES)));
    return !notGzip && opening.startsWith(`{"format":"${BACKUP_FORMAT}"`);
}

export const hasBackupName = ({ name }: SwimFile) => name.toLowerCase().includes(BACKUP_EXTENSION);

/** By its name, which a damaged or very large backup still has, or else by its content. */
export async function isBackupFile(file: SwimFile): Promise<boolean> {
    return hasBackupName(file) || (file.size <= MAX_FILE_BYTES && isBackup(await file.bytes()));
}
