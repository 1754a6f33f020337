/** Several reads as one, so that a screen appears whole and nothing on it jumps. */
interface Read<T> {
    data: T | undefined;
    isError: boolean;
    refetch(): unknown;
}

export function together<T extends unknown[]>(...reads: { [Index in keyof T]: Read<T[Index]> }): Read<T> {
    const results = reads.map(({ data }) => data);
    return {
        data: results.includes(undefined) ? undefined : (results as T),
        isError: reads.some(({ isError }) => isError),
        refetch: () => reads.forEach((read) => read.refetch()),
    };
}
