/** Tells at once whether a figure is the sum of the rows just above it, however many they are. */

export interface RowsSummed {
    count: number;
    seconds: number;
}

const keyOf = (size: number) => Math.round(size * 10);

export class RunningSums {
    private size = 0;
    private sofar: RowsSummed = { count: 0, seconds: 0 };
    /** What had been added up before each row, by the size until then. */
    private readonly before = new Map<number, RowsSummed>();

    add(size: number, seconds: number): void {
        if (!(size > 0)) return;
        this.before.set(keyOf(this.size), this.sofar);
        this.size += size;
        this.sofar = { count: this.sofar.count + 1, seconds: this.sofar.seconds + (seconds || 0) };
    }

    /** The last two or more rows, if they add up to this size. */
    rowsAddingUpTo(size: number): RowsSummed | null {
        const start = this.before.get(keyOf(this.size - size));
        const count = this.sofar.count - (start?.count ?? Infinity);
        return start && count >= 2 ? { count, seconds: this.sofar.seconds - start.seconds } : null;
    }
}
