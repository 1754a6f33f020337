/** Shares out messages among the sessions or laps during which they happened. */

/** One list for each owner. Both are in time order; an item with no time stays with the one before it. */
export function splitByStart<T>(
    owners: readonly { startSec?: number }[],
    items: readonly T[],
    secOf: (item: T) => number | undefined,
): T[][] {
    const lists = owners.map((): T[] => []);
    let owner = 0;
    for (const item of items) {
        const sec = secOf(item) ?? -Infinity;
        while (sec >= (owners[owner + 1]?.startSec ?? Infinity)) owner++;
        lists[owner]?.push(item);
    }
    return lists;
}
