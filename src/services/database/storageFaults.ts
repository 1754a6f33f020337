/** Tells damage and full storage from other faults. Only the words of an error are the same on every platform. */
import { Refusal } from '../../models/errors';
import { firstRow, type Sql } from './sql';

const FULL = /disk is full|QuotaExceeded|ENOSPC|No space left|enough space|out of space/i;
/** How SQLite reports a write that was cut short, or a journal that it couldn't make. */
const PROBABLY_FULL = /disk I\/O error|unable to open database file/i;
const DAMAGED =
    /malformed|not a database|unsupported file format|no such (table|column)|has no column|cannot hold BLOB/i;

export function isStorageFull(error: unknown): boolean {
    return !(error instanceof Refusal) && FULL.test(String(error));
}

/** A refusal that names full storage, where that is the cause. Any other error is given back as it is. */
export function withStorageNamed(error: unknown): unknown {
    const isFull = isStorageFull(error);
    if (!isFull && !PROBABLY_FULL.test(String(error))) return error;
    const state = isFull ? 'full' : 'full or can’t be written to';
    return new Refusal(`Storage is ${state}, so nothing was changed. Free some space, then try again.`, {
        cause: error,
    });
}

/** SQLite can't see garbled text. That shows as stored JSON which doesn't parse, or has the wrong shape. */
export function isDamage(error: unknown): boolean {
    if (error instanceof Refusal) return false;
    const { name = '' } = Object(error) as Partial<Error>;
    return /SyntaxError|ZodError/.test(name) || DAMAGED.test(String(error));
}

export function unlessDamaged<T>(work: Promise<T>): Promise<T | null> {
    return work.catch((error: unknown) => {
        if (isDamage(error)) return null;
        throw error;
    });
}

/** A garbled index shows as a broken constraint, as a mistake in a job would. Only a check of the file tells which. */
export async function showsDamage(error: unknown, open: () => Promise<Sql>): Promise<boolean> {
    if (!String(error).includes('constraint failed')) return isDamage(error);
    const verdict = await unlessDamaged(
        firstRow<{ integrity_check: string }>(await open(), 'PRAGMA integrity_check(1)'),
    );
    return verdict?.integrity_check !== 'ok';
}
