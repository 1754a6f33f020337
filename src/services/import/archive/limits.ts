/** What one archive may unpack to, counted on the bytes that really come out. */
import { Refusal } from '../../../models/errors';
import { MAX_FILE_BYTES, MAX_FILE_MB } from '../../../models/limits';
import { formatNumber } from '../../../utils/format';

const MAX_ENTRIES = 5000;
const MAX_UNPACKED_MB = 200;

const PICK_THE_SWIMS = 'Unpack it in your Files app, and pick the swims.';

export const pastLimit = (what: string) =>
    new Refusal(`This archive ${what}, which is more than Lanenote reads. ${PICK_THE_SWIMS}`);

export const unsupported = (what: string) => new Refusal(`This archive ${what}. ${PICK_THE_SWIMS}`);

export const damaged = () => new Refusal('This archive is damaged or cut off. Download it again.');

/** Shared by an archive and the archives inside it. */
export class Allowance {
    private entries = 0;
    private bytes = 0;

    takeEntries(count: number): void {
        this.entries += count;
        if (this.entries > MAX_ENTRIES) throw pastLimit(`holds over ${formatNumber(MAX_ENTRIES)} files`);
    }

    takeBytes(count: number, ofEntrySoFar: number): void {
        this.bytes += count;
        if (ofEntrySoFar > MAX_FILE_BYTES) throw pastLimit(`holds a file of over ${MAX_FILE_MB} MB`);
        if (this.bytes > MAX_UNPACKED_MB * 2 ** 20) throw pastLimit(`unpacks to over ${MAX_UNPACKED_MB} MB`);
    }
}
