/** Parts a swim into sets, and picks the stretch that it was about: much hard, repeated swimming between two clear cuts. */
import { maxBy } from 'es-toolkit/array';
import { cutBefore } from './cuts';
import { type Pattern, roughPatterns } from './findPatterns';
import type { MeasuredRepeat, Repeats } from './repeats';
import { type Gap, gapsOf } from './ties';

/** What each of these adds to a stretch's claim. From `hard` on, they are means over its distance. */
const CLAIM = {
    clearEnds: 1.3,
    clearestWithin: -1.1,
    lines: -2.2,
    strayLine: -0.9,
    size: 4.8,
    fewSwims: -1.5,
    opensSwim: -2.2,
    closesSwim: -1.1,
    startsEarly: -1.6,
    startsHard: 0.6,
    endsHard: 0.5,
    hard: 1.4,
    freestyle: 1.4,
    repeated: 1.7,
    early: -1.6,
};

const LONG_SWIM = 200;
const WARM_UP = { shortest: 300, usual: 900, long: 1000, longest: 1200, ofShortSwim: 0.45 };

/** A set may begin or end at a cut above `least`, and surely does above `sure`. */
const CUT = { least: -3, sure: -0.5, mostWithin: 7.5 };

const HOPELESS_START = -4;

/** Only the few stretches whose claims are near the strongest are written out to compare. */
const WRITTEN_OUT = { within: 5, most: 6 };

/** A place where a set may begin or end. */
interface Edge {
    index: number;
    cut: number;
    /** What it costs a set to go on through it. */
    through: number;
    /** What a set gains by beginning or ending here. */
    asStart: number;
    asEnd: number;
    /** These two are sums over the repeats before it. */
    distance: number;
    merit: number;
}

function meritOf(repeat: MeasuredRepeat, gap: Gap, warmUp: number): number {
    const { distance, from } = repeat;
    const early = 1 - (from + distance / 2) / warmUp;
    let merit = gap.hard * CLAIM.hard + (CLAIM.repeated * (gap.fellowBefore + gap.fellowAfter)) / 2;
    if (repeat.stroke === 'free') merit += CLAIM.freestyle;
    if (early > 0) merit += CLAIM.early * early;
    return merit * distance;
}

function edgesOf(repeats: Repeats, sessionEase: number): Edge[] {
    const gaps = gapsOf(repeats, sessionEase);
    const final = repeats[repeats.length - 1] as MeasuredRepeat;
    const total = final.from + final.distance;
    const warmUp = Math.min(WARM_UP.usual, total * WARM_UP.ofShortSwim);
    const edges: Edge[] = [];
    let merit = 0;
    for (let index = 0; index <= repeats.length; index++) {
        const next = repeats[index];
        const cut = next && index > 0 ? cutBefore(repeats, gaps, index, total) : CUT.mostWithin;
        if (cut > CUT.least) {
            const distance = next ? next.from : total;
            const through = Math.log1p(Math.exp(cut));
            const clear = CLAIM.clearEnds * (cut - through);
            edges.push({
                index,
                cut,
                through,
                asStart:
                    clear +
                    (index === 0 ? CLAIM.opensSwim : 0) +
                    CLAIM.startsEarly * Math.max(0, 1 - distance / warmUp) +
                    CLAIM.startsHard * (gaps[index]?.hard ?? 0),
                asEnd:
                    clear +
                    (next ? 0 : CLAIM.closesSwim) +
                    (index > 0
                        ? CLAIM.endsHard * (gaps[index - 1] as Gap).hard * (1 - (gaps[index - 1] as Gap).echo)
                        : 0),
                distance,
                merit,
            });
        }
        if (next) merit += meritOf(next, gaps[index] as Gap, warmUp);
    }
    return edges;
}

function claimOf(start: Edge, end: Edge, clearest: number): number {
    const distance = end.distance - start.distance;
    const count = end.index - start.index;
    return (
        start.asStart +
        end.asEnd +
        CLAIM.clearestWithin * clearest +
        CLAIM.size * Math.log(distance) +
        (count > 2 ? 0 : CLAIM.fewSwims) +
        (end.merit - start.merit) / distance
    );
}

/** The indexes of a first and a last repeat. */
export type Stretch = [number, number];

export interface Sets {
    /** The indexes of the repeats that begin a set, and last of all the end. */
    starts: number[];
    main: Stretch;
}

/** What a line at one end of a stretch costs it, by how little it belongs with the other lines. */
function strayness({ repeats: own }: Pattern, stretch: Repeats, first: number, end: number): number {
    const edge = own[0] as MeasuredRepeat;
    if (own.length === 1) return edge.distance < LONG_SWIM ? CLAIM.strayLine : 0;
    let nearest = 1;
    for (let index = first; index < end; index++) {
        const other = stretch[index] as MeasuredRepeat;
        if (other.lengthCount === edge.lengthCount)
            nearest = Math.min(nearest, Math.abs(other.ease - edge.ease) * 10);
    }
    return nearest * CLAIM.strayLine;
}

/** What a stretch loses by how it has to be written. It is written only until it has lost its `lead` over the others. */
function untidiness(repeats: Repeats, start: Edge, end: Edge, lead = Infinity): number {
    const stretch = repeats.slice(start.index, end.index);
    const mostLines = Math.exp(lead / Math.abs(CLAIM.lines));
    const patterns = roughPatterns(stretch, mostLines - 1);
    const first = patterns[0] as Pattern;
    const last = patterns[patterns.length - 1] as Pattern;
    if (last.repeats.at(-1) !== stretch.at(-1)) return -Infinity;
    if (first === last) return 0;
    return (
        CLAIM.lines * Math.log(patterns.length) +
        strayness(first, stretch, first.repeats.length, stretch.length) +
        strayness(last, stretch, 0, stretch.length - last.repeats.length)
    );
}

/** The stretches with the strongest claims, strongest first. */
function candidatesAmong(edges: readonly Edge[]) {
    const claims = [];
    let strongest = -Infinity;
    for (let first = 0; first < edges.length - 1; first++) {
        const start = edges[first] as Edge;
        if (start.asStart < HOPELESS_START && first > 0) continue;
        let within = 0;
        let clearest = 0;
        for (let last = first + 1; last < edges.length && within < CUT.mostWithin; last++) {
            const end = edges[last] as Edge;
            const claim = claimOf(start, end, clearest);
            if (claim > strongest - WRITTEN_OUT.within) claims.push({ start, end, claim });
            if (claim > strongest) strongest = claim;
            within += end.through;
            if (end.through > clearest) clearest = end.through;
        }
    }
    const least = strongest - WRITTEN_OUT.within;
    return claims
        .filter(({ claim }) => claim > least)
        .sort((a, b) => b.claim - a.claim)
        .slice(0, WRITTEN_OUT.most);
}

/** No warm-up goes on and on, so one that would be `length` long ends at its likeliest cut. */
function endOfLongWarmUp(edges: readonly Edge[], length: number): Edge | undefined {
    const { shortest, long, longest } = WARM_UP;
    if (length <= Math.min(longest, Math.max(long, (edges.at(-1)?.distance ?? 0) / 2))) return undefined;
    const early = edges.filter(
        ({ distance }) => distance >= shortest && distance <= Math.min(longest, length - shortest),
    );
    return maxBy(early, ({ cut }) => cut);
}

export function findSets(repeats: Repeats, sessionEase: number): Sets {
    const edges = edgesOf(repeats, sessionEase);
    let main: Stretch = [0, 0];
    let strongest = -Infinity;
    for (const { start, end, claim } of candidatesAmong(edges)) {
        if (claim <= strongest) break;
        const asWritten = claim + untidiness(repeats, start, end, claim - strongest);
        if (asWritten <= strongest) continue;
        strongest = asWritten;
        main = [start.index, end.index - 1];
    }

    const starts = edges.filter(({ cut }) => cut > CUT.sure).map(({ index }) => index);
    const secondSet = repeats[Math.min(starts[1] ?? Infinity, main[0])] as MeasuredRepeat;
    const earlier = endOfLongWarmUp(edges, secondSet.from);
    if (earlier) starts.splice(1, 0, earlier.index);
    return { starts, main };
}
