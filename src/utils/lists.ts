/** Ways to cut a list into groups. */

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

export type NonEmpty<T> = [T, ...T[]];

/** Runs of neighbours: a run goes on for as long as each item `continues` the one before. */
export function runsOf<T>(items: readonly T[], continues: (previous: T, item: T) => boolean): NonEmpty<T>[] {
    const runs: NonEmpty<T>[] = [];
    let run: NonEmpty<T> | undefined;
    for (const item of items) {
        if (run && continues(run[run.length - 1] as T, item)) run.push(item);
        else runs.push((run = [item]));
    }
    return runs;
}
