/** Tells when a swim is one that the log already has. */
import type { Swim } from '../../models/swim';
import { poolMetres } from '../../utils/units';
import { metresOf } from '../metrics/totals';

export const SAME_START_MS = 2 * 60 * 1000;

export interface SwimIdentity {
    /** Null for a file's swim whose date is still to be asked for. */
    startAt: number | null;
    /** Only the day is known, so another swim of that day and distance in the same import is not a copy. */
    isDayOnly?: boolean;
    externalId: string | null;
    metres: number;
    /** Before any fixes. */
    recordedMetres: number;
    poolMetres: number;
}

export function identityOf(swim: Omit<Swim, 'startAt'> & { startAt: number | null }): SwimIdentity {
    return {
        startAt: swim.startAt,
        isDayOnly: !swim.hasClockTime,
        externalId: swim.externalId,
        metres: metresOf(swim),
        recordedMetres: metresOf(swim.recorded ?? swim),
        poolMetres: poolMetres(swim.pool),
    };
}

function isSameSwim(a: SwimIdentity, b: SwimIdentity): boolean {
    const halfLength = Math.min(a.poolMetres, b.poolMetres) / 2;
    const matches = (metres: number) =>
        [b.metres, b.recordedMetres].some((other) => Math.abs(metres - other) <= halfLength);
    return (
        Math.abs((a.startAt ?? NaN) - (b.startAt ?? NaN)) <= SAME_START_MS &&
        (matches(a.metres) || matches(a.recordedMetres))
    );
}

/** For each incoming swim, whether it repeats a known one or one ahead of it in the same list. */
export function markDuplicates(incoming: readonly SwimIdentity[], known: readonly SwimIdentity[]): boolean[] {
    const externalIds = new Set<string | null>();
    const bySlot = new Map<number, SwimIdentity[]>();
    const slotOf = ({ startAt }: SwimIdentity) => Math.floor((startAt ?? NaN) / SAME_START_MS);
    const remember = (swim: SwimIdentity) => {
        if (swim.externalId !== null) externalIds.add(swim.externalId);
        if (swim.startAt !== null && !swim.isDayOnly)
            bySlot.set(slotOf(swim), [...(bySlot.get(slotOf(swim)) ?? []), swim]);
    };

    known.forEach(remember);
    return incoming.map((swim) => {
        const isDuplicate =
            externalIds.has(swim.externalId) ||
            [-1, 0, 1].some((step) =>
                bySlot.get(slotOf(swim) + step)?.some((other) => isSameSwim(swim, other)),
            );
        if (!isDuplicate) remember(swim);
        return isDuplicate;
    });
}
