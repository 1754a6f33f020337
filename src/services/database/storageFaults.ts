/** Tells damage and full storage from other faults. Only the words of an error are the same on every platform. */
import { Refusal } from '../../models/errors';

const FULL = /disk is full|QuotaExceeded|ENOSPC|No space left|enough space|out of space/i;
/** How SQLite reports a write that was cut short, or a journal that it couldn't make. */
const PROBABLY_FULL = /disk I\/O error|unable to open database file/i;
const DAMAGED = /malformed|not a database|no such table|unsupported file format/i;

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
