/** What ties the swims on the two sides of each gap into one set. Each tie is from 0 to 1. */
import type { MeasuredRepeat, Repeats } from './repeats';

/** Neighbouring swims of one distance. */
interface Run {
    start: number;
    end: number;
    count: number;
    lengthCount: number;
    /** The counts of the runs that start and end as it does in another round, or 0. */
    startsLike: number;
    endsLike: number;
}

/** The gap just before a repeat. */
export interface Gap {
    /** The run that the repeat is in. */
    run: Run;
    /** How much harder than the session the repeat was, in tenths. */
    hard: number;
    /** Up to and with the repeat: the lengths, and the sum of how hard each was. */
    lengthsSoFar: number;
    effortSoFar: number;
    /** It and the next two step evenly in distance. */
    climbs: boolean;
    /** How like the repeat is to the one before, whatever their distances. */
    neighbour: number;
    /** It has a like swim before it, and after it. */
    fellowBefore: number;
    fellowAfter: number;
    /** Like swims that were hard lie on both sides of the gap. */
    spannedHard: number;
    /** The same two swims meet again elsewhere. */
    echo: number;
    /** It lies within runs that come again in the same counts. */
    inRounds: number;
    /** Runs of like size and effort, or long swims of one stroke and effort, lie on both sides. */
    bridged: number;
    spacedRung: number;
    mirrored: number;
}

const ALIKE = { pace: 0.12, otherStroke: 0.6, plainly: 0.7, fadesOver: 1600 };

/** How far back swims of one distance and runs are compared. This keeps the work linear in the laps. */
const VIEW = { swims: 4, runs: 8, bridge: 3 };
const LONG_SWIM = 200;

/** In pace and stroke. */
function likeness(a: MeasuredRepeat, b: MeasuredRepeat): number {
    const isOneStroke = a.stroke === b.stroke;
    let gap = Math.abs(a.ease - b.ease);
    if (!isOneStroke || a.lengthCount !== b.lengthCount) gap = Math.min(gap, Math.abs(a.logPace - b.logPace));
    const like = (isOneStroke ? 1 : ALIKE.otherStroke) - gap / ALIKE.pace;
    return like > 0 ? like : 0;
}

function tieLikeSwims(repeats: Repeats, gaps: readonly Gap[]): void {
    const lastOfCount: number[] = [];
    const earlier: number[] = [];
    for (let index = 0; index < repeats.length; index++) {
        const repeat = repeats[index] as MeasuredRepeat;
        const gap = gaps[index] as Gap;
        let other = lastOfCount[repeat.lengthCount] ?? -1;
        earlier.push(other);
        lastOfCount[repeat.lengthCount] = index;

        let fellow = index;
        for (let step = 0; other >= 0 && step < VIEW.swims; step++, other = earlier[other] as number) {
            const like = repeats[other] as MeasuredRepeat;
            const itsGap = gaps[other] as Gap;
            const near = 1 - (repeat.from - like.from - like.distance) / ALIKE.fadesOver;
            const tie = other === index - 1 ? gap.neighbour : likeness(like, repeat) * near;
            if (tie > itsGap.fellowAfter) itsGap.fellowAfter = tie;
            if (tie <= gap.fellowBefore) continue;
            gap.fellowBefore = tie;
            fellow = other;
            if (tie > ALIKE.plainly) break;
        }
        if (fellow === index) continue;

        const tie = gap.fellowBefore;
        const itsGap = gaps[fellow] as Gap;
        const hardTie = tie * (gap.hard < itsGap.hard ? gap.hard : itsGap.hard);
        for (let between = fellow + 1; between <= index && hardTie > 0; between++) {
            const spanned = gaps[between] as Gap;
            if (hardTie > spanned.spannedHard) spanned.spannedHard = hardTie;
        }
        // Strokes or efforts that take turns within a run.
        if (fellow < index - 1 && index > gap.run.start && fellow > itsGap.run.start) {
            gap.echo =
                tie * likeness(repeats[fellow - 1] as MeasuredRepeat, repeats[index - 1] as MeasuredRepeat);
            if (gap.echo > itsGap.echo) itsGap.echo = gap.echo;
        }
    }
}

function raise(
    gaps: readonly Gap[],
    first: number,
    last: number,
    tie: 'inRounds' | 'bridged' | 'spacedRung' | 'mirrored',
    to: number,
) {
    for (let index = first; index <= last; index++) {
        const gap = gaps[index] as Gap;
        if (to > gap[tie]) gap[tie] = to;
    }
}

/** Two runs of one distance, each of which follows a run of one other distance. */
function tieRounds(repeats: Repeats, gaps: readonly Gap[], a: Run, b: Run): void {
    const first = repeats[a.start] as MeasuredRepeat;
    const second = repeats[b.start] as MeasuredRepeat;
    const before = likeness(repeats[a.start - 1] as MeasuredRepeat, repeats[b.start - 1] as MeasuredRepeat);
    const echo =
        ((likeness(first, second) + before) / 2) *
        (1 - (second.from - first.from - first.distance) / ALIKE.fadesOver);
    const gapA = gaps[a.start] as Gap;
    const gapB = gaps[b.start] as Gap;
    if (echo > gapA.echo) gapA.echo = echo;
    if (echo > gapB.echo) gapB.echo = echo;
    const runBefore = (gaps[a.start - 1] as Gap).run;
    const otherBefore = (gaps[b.start - 1] as Gap).run;
    runBefore.endsLike = otherBefore.count;
    b.startsLike = a.count;
    if (a.count === b.count && runBefore.count === otherBefore.count)
        raise(gaps, runBefore.start + 1, b.end - 1, 'inRounds', (1 + echo) / 2);
}

const ratio = (a: number, b: number) => (a < b ? a / b : b / a);

function bridge(repeats: Repeats, gaps: readonly Gap[], a: Run, b: Run): void {
    const last = repeats[a.end - 1] as MeasuredRepeat;
    const next = repeats[b.start] as MeasuredRepeat;
    const areLong = last.stroke === next.stroke && last.distance + next.distance > LONG_SWIM;
    if (!areLong && (a.count === 1 || b.count === 1)) return;
    const alike = likeness(last, next);
    if (alike === 0) return;
    const sizeA = a.count * last.distance;
    const sizeB = b.count * next.distance;
    const fit = a.count === 1 || b.count === 1 ? 1 : Math.max(ratio(a.count, b.count), ratio(sizeA, sizeB));
    const between = next.from - last.from - last.distance;
    const near = Math.min(1, Math.max(sizeA, sizeB) / between);
    raise(gaps, a.end, b.start, 'bridged', alike * fit * near);
}

const likenessAt = (repeats: Repeats, a: number, b: number) =>
    likeness(repeats[a] as MeasuredRepeat, repeats[b] as MeasuredRepeat);

/** Three runs that step evenly, with another run between each two. */
function tieSpacedRungs(repeats: Repeats, gaps: readonly Gap[], a: Run, b: Run, c: Run): void {
    const tie = Math.min(likenessAt(repeats, a.end - 1, b.start), likenessAt(repeats, b.start, c.start));
    raise(gaps, a.end, c.start, 'spacedRung', tie);
}

/** Two runs of one distance whose inner neighbours match too, as in a pyramid. */
function tieMirrored(repeats: Repeats, gaps: readonly Gap[], a: Run, b: Run): void {
    const tie = Math.min(likenessAt(repeats, a.end - 1, b.start), likenessAt(repeats, a.end, b.start - 1));
    raise(gaps, a.end, b.start, 'mirrored', tie);
}

function tieRuns(repeats: Repeats, gaps: readonly Gap[], runs: readonly Run[]): void {
    for (let index = 1; index < runs.length; index++) {
        const run = runs[index] as Run;
        const own = run.lengthCount;
        const before = (runs[index - 1] as Run).lengthCount;
        for (let back = 1; back <= index && back <= VIEW.runs; back++) {
            const other = runs[index - back] as Run;
            const count = other.lengthCount;
            if (back <= VIEW.bridge && count <= 2 * own && own <= 2 * count)
                bridge(repeats, gaps, other, run);
            if (back === 2 && index > 3 && runs[index - 4]?.lengthCount === 2 * count - own)
                tieSpacedRungs(repeats, gaps, runs[index - 4] as Run, other, run);
            if (count !== own) continue;
            if (back > 3 && runs[index - back + 1]?.lengthCount === before)
                tieMirrored(repeats, gaps, other, run);
            if (back < index && runs[index - back - 1]?.lengthCount === before) {
                tieRounds(repeats, gaps, other, run);
                break;
            }
        }
    }
}

export function gapsOf(repeats: Repeats, sessionEase: number): Gap[] {
    const runs: Run[] = [];
    let run: Run | undefined;
    let lengthsSoFar = 0;
    let effortSoFar = 0;
    const gaps = repeats.map((repeat, index): Gap => {
        if (run?.lengthCount !== repeat.lengthCount)
            runs.push(
                (run = {
                    start: index,
                    end: 0,
                    count: 0,
                    lengthCount: repeat.lengthCount,
                    startsLike: 0,
                    endsLike: 0,
                }),
            );
        run.end = index + 1;
        run.count++;
        const step = (repeats[index + 1]?.lengthCount ?? 0) - repeat.lengthCount;
        const climbs = step !== 0 && repeats[index + 2]?.lengthCount === repeat.lengthCount + 2 * step;
        const tenths = (sessionEase - repeat.ease) * 10;
        const hard = tenths > 2 ? 2 : tenths < -2 ? -2 : tenths;
        return {
            run,
            hard,
            lengthsSoFar: (lengthsSoFar += repeat.lengthCount),
            effortSoFar: (effortSoFar += hard * repeat.lengthCount),
            climbs,
            neighbour: index > 0 ? likeness(repeats[index - 1] as MeasuredRepeat, repeat) : 0,
            fellowBefore: 0,
            fellowAfter: 0,
            spannedHard: 0,
            echo: 0,
            inRounds: 0,
            bridged: 0,
            spacedRung: 0,
            mirrored: 0,
        };
    });
    tieLikeSwims(repeats, gaps);
    tieRuns(repeats, gaps, runs);
    return gaps;
}
