/** Ways to cut a list into groups, and to join them again. */

export function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
    const groups = new Map<K, T[]>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

/** Several times quicker than `flat` where there is no JIT. */
export function joined<T>(lists: readonly (readonly T[])[]): T[] {
    return ([] as T[]).concat(...lists);
}

export type NonEmpty<T> = [T, ...T[]];

/** Runs of neighbours: a run goes on for as long as each item `continues` the one before. */
export function runsOf<T>(items: readonly T[], continues: (previous: T, item: T) => boolean): NonEmpty<T>[] {
    const runs: NonEmpty<T>[] = [];
    let run: NonEmpty<T> | undefined;
    items.forEach((item, index) => {
        if (run && continues(items[index - 1] as T, item)) run.push(item);
        else runs.push((run = [item]));
    });
    return runs;
}
