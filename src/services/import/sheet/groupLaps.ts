/** Gathers a sheet's laps into swims, whatever order its rows are in. */
import { sumBy } from 'es-toolkit/math';
import { groupBy, type NonEmpty, runsOf } from '../../../utils/lists';
import type { Entry } from './sortRows';

/** Where each lap has its own time of day, a longer wait than this starts another swim. */
const LONGEST_BREAK_MS = 30 * 60 * 1000;

function follows({ start, swum, restSec }: Entry, next: Entry): boolean {
    const gapMs = next.start.startAt - start.startAt;
    const takesSec = swum ? swum.reps * ((swum.timeSec ?? 0) + (swum.restSec ?? 0)) : restSec;
    return (
        gapMs === 0 ||
        (start.hasClockTime && next.start.hasClockTime && gapMs <= takesSec * 1000 + LONGEST_BREAK_MS)
    );
}

function countsDown(entries: readonly Entry[]): boolean {
    const numbers = entries.flatMap(({ lapNumber, swum }) => (swum ? (lapNumber ?? []) : []));
    const steps = numbers.slice(1).map((number, index) => number - (numbers[index] ?? NaN));
    return (numbers[0] ?? 0) > 1 && sumBy(steps, Math.sign) < 0;
}

/** Another swim begins where the first lap's number comes round again or, with no numbers, in another pool. */
function splitByNumbers(entries: readonly Entry[]): NonEmpty<Entry>[] {
    const seen = new Set<number | null>();
    let poolLength: number | undefined;
    const beginsSwim = ({ lapNumber, swum }: Entry) => {
        if (!swum) return false;
        const isOtherPool = (swum.pool.length ?? poolLength) !== (poolLength ?? swum.pool.length);
        const begins = lapNumber === null ? isOtherPool : lapNumber <= 1 && seen.has(lapNumber);
        if (begins) seen.clear();
        seen.add(lapNumber);
        poolLength = swum.pool.length ?? poolLength;
        return begins;
    };
    const firsts = new Set(entries.filter(beginsSwim));
    return runsOf(entries, (_, entry) => !firsts.has(entry));
}

/** A rest, or a lap with no number, stays behind the row above it. */
function inLapOrder(entries: NonEmpty<Entry>): NonEmpty<Entry> {
    let place = 0;
    const places = new Map(
        entries.map((entry) => [entry, (place = (entry.swum && entry.lapNumber) ?? place)]),
    );
    return entries.sort((a, b) => (places.get(a) ?? 0) - (places.get(b) ?? 0));
}

export function groupLaps(entries: readonly Entry[]): NonEmpty<Entry>[] {
    const inFileOrder = countsDown(entries) ? [...entries].reverse() : [...entries];
    const visits = runsOf(
        inFileOrder.sort((a, b) => a.start.startAt - b.start.startAt),
        follows,
    );
    return visits.flatMap((visit) => {
        let name = '';
        const sessions = groupBy(visit, ({ session }) => (name = session || name));
        return [...sessions.values()].flatMap(splitByNumbers).map(inLapOrder);
    });
}
