/** Where the swimmer's own word starts a new line: by kit, a send-off, or a typed row. */
import { haveOneKit } from '../blocks';
import type { Pattern } from './findPatterns';
import type { MeasuredRepeat, Repeats } from './repeats';

/** Typed rows of three or more, each with its own rest. */
function changesRest(repeats: Repeats, index: number): boolean {
    if (index < 3 || repeats.length - index < 3) return false;
    const [a, b, c, d, e] = repeats.slice(index - 3, index + 2).map(({ restSec }) => restSec);
    return a === b && b === c && c !== d && d === e;
}

const VIEW = 4;

/** Strokes that take turns are one line. A watch's labels part only drill and kick from swimming. */
function changesStroke(repeats: Repeats, index: number): boolean {
    const last = repeats[index - 1] as MeasuredRepeat;
    const next = repeats[index] as MeasuredRepeat;
    if (last.stroke === next.stroke || (!last.typed && last.isTechnique === next.isTechnique)) return false;
    const before = repeats.slice(Math.max(0, index - VIEW), index).map(({ stroke }) => stroke);
    const after = repeats.slice(index, index + VIEW).map(({ stroke }) => stroke);
    if (before.includes(next.stroke) || after.includes(last.stroke)) return false;
    return before.at(-2) === last.stroke || after[1] === next.stroke || repeats.length < VIEW;
}

export function isMarkedApart(a: MeasuredRepeat, b: MeasuredRepeat): boolean {
    return a.swum[0].sendOffSec !== b.swum[0].sendOffSec || !haveOneKit(a, b);
}

export const isMarked = ({ typed, isTechnique, swum }: MeasuredRepeat) =>
    typed || isTechnique || swum[0].kit || swum[0].sendOffSec;

const areOneSort = (a: MeasuredRepeat, b: MeasuredRepeat) =>
    a.isTechnique === b.isTechnique && haveOneKit(a, b);

/** A pattern's name must not lose the kit, the drills or a typed stroke. */
export function keepsTheSwimmersWord({ repeats, period, runs }: Pattern): boolean {
    const first = repeats[0] as MeasuredRepeat;
    if (runs || !repeats.some(isMarked)) return true;
    if (!period)
        return repeats.every(
            (repeat) => areOneSort(first, repeat) && (!first.typed || repeat.stroke === first.stroke),
        );
    const changesByRound =
        !first.typed || repeats.slice(0, period).every(({ stroke }) => stroke === first.stroke);
    return repeats.slice(period).every((repeat, index) => {
        const before = repeats[index] as MeasuredRepeat;
        return (
            areOneSort(before, repeat) &&
            (changesByRound || !repeat.isTechnique || repeat.stroke === before.stroke)
        );
    });
}

export function rowsOf(repeats: MeasuredRepeat[]): MeasuredRepeat[][] {
    if (!repeats.some(isMarked)) return [repeats];
    const rows: MeasuredRepeat[][] = [];
    let start = 0;
    for (let index = 1; index < repeats.length; index++) {
        const last = repeats[index - 1] as MeasuredRepeat;
        const next = repeats[index] as MeasuredRepeat;
        if (
            isMarkedApart(last, next) ||
            changesStroke(repeats, index) ||
            (last.typed && !last.swum[0].sendOffSec && changesRest(repeats, index))
        )
            rows.push(repeats.slice(start, (start = index)));
    }
    rows.push(start > 0 ? repeats.slice(start) : repeats);
    return rows;
}
