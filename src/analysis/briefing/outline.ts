/** A set of many lines is named by what its work was: "built around three 500s free, with 150s and 100s mixed in". */
import { maxBy } from 'es-toolkit/array';
import { sum, sumBy } from 'es-toolkit/math';
import { STROKE_WORDS } from '../../data/labels';
import type { Outline, SetSubject } from '../../models/briefing';
import type { Line } from '../../models/session';
import { inWords, listed, withArticle } from '../../utils/words';
import type { Focus } from '../insights/focus';
import { wasRejoined } from '../insights/likeSwims';
import { aSet, MOST_COUNTED_IN_WORDS, plural } from '../insights/setPhrases';
import { lineDistance } from '../session/lines';
import { writeReps } from '../session/notation';

type Swims = Outline[number];

/** Beside the key swims, others are work too if they are nearly as hard, or much of the set and not plainly easy. */
const WORK = { leastWeight: 0.15, easier: 0.055, share: 0.22, easy: 0.13, most: 0.4, inRounds: 0.75 };
const MOST_NAMED = { work: 5, others: 3, groups: 4 };
const LONGEST_NAME = { plain: 72, withRounds: 50 };

export function outlineOf({ blocks, likes, strands: [lead] }: Focus, total: number): Outline {
    const key = likes[0];
    const outline: Outline = [];
    let last: Swims | undefined;
    for (const { repeats } of blocks) {
        repeats.forEach(({ distance, trusted }) => {
            if (distance === last?.distance) return last.runs.push((last.runs.pop() ?? 0) + 1);
            if (!trusted) return (last = undefined);
            last = outline.find((swims) => swims.distance === distance);
            if (last) last.runs.push(1);
            else outline.push((last = { distance, runs: [1], isWork: false, stroke: null }));
        });
    }
    for (const swims of outline) {
        const like = likes.find((each) => each.swims[0].distance === swims.distance);
        swims.isWork = !lead;
        if (!like || !lead || !key) continue;
        const count = sum(swims.runs);
        const share = (count * swims.distance) / total;
        const easier = like.ease - lead.ease;
        swims.isWork =
            lead.rungs?.includes(like) ||
            (easier <= WORK.easier && like.weight >= key.weight * WORK.leastWeight) ||
            share >= (easier < WORK.easy || like.hard > 0 ? WORK.share : WORK.most);
        if (like.swims.length === count && !like.swims.some(wasRejoined)) swims.stroke = like.swims[0].stroke;
    }
    return outline;
}

function some({ runs, distance }: Swims): string {
    return sum(runs) > 1 ? plural(distance, 2) : withArticle(plural(distance, 1));
}

/** "4 × 100", "three lots of 3 × 150", "three 500s", or only "100s" where a count would take in unlike swims. */
function counted(swims: Swims, isKey: boolean): string {
    const { runs, distance, stroke } = swims;
    const [reps = 0] = runs;
    const count = sum(runs);
    if (count === 1) return some(swims);
    if (runs.length === 1) return writeReps(reps, distance);
    if (reps > 1 && runs.every((run) => run === reps))
        return `${inWords(runs.length)} lots of ${writeReps(reps, distance)}`;
    if (isKey && !runs.includes(1) && runs.length <= MOST_NAMED.groups)
        return `${inWords(runs.length)} groups of ${some(swims)}`;
    return stroke && count <= MOST_COUNTED_IN_WORDS ? `${inWords(count)} ${some(swims)}` : some(swims);
}

function nameWork(work: Outline, keyDistance?: number): string {
    const stroke = work[0]?.stroke;
    const inStroke =
        stroke && work.every((swims) => swims.stroke === stroke) ? ` ${STROKE_WORDS[stroke].word}` : '';
    if (work.length <= MOST_NAMED.work)
        return listed(work.map((swims) => counted(swims, swims.distance === keyDistance))) + inStroke;
    const distances = work.map(({ distance }) => distance);
    return `swims from ${plural(Math.min(...distances), 1)} to ${plural(Math.max(...distances), 1)}${inStroke}`;
}

function nameOthers(others: Outline): string {
    if (others.length === 0) return '';
    const names = others.map((swims) => (swims.runs.length === 1 ? counted(swims, false) : some(swims)));
    return `, with ${others.length > MOST_NAMED.others ? 'other swims' : listed(names)} mixed in`;
}

const sizeOf = ({ runs, distance }: Swims) => sum(runs) * distance;

/** "in two rounds of a 200 and 8 × 25", where most of the set is distances that came round equally often. */
function nameRounds(outline: Outline, total: number): string | null {
    const rounds = maxBy(outline, (swims) => (swims.runs.length > 1 ? sizeOf(swims) : 0))?.runs.length ?? 0;
    const slack = rounds > 2 ? 1 : 0;
    const inEach = outline.filter(
        ({ runs }) =>
            runs.length <= rounds &&
            runs.length >= rounds - slack &&
            Math.max(...runs) <= Math.min(...runs) * 2,
    );
    if (
        rounds < 2 ||
        inEach.length < 2 ||
        inEach.length > MOST_NAMED.work ||
        sumBy(inEach, sizeOf) < total * WORK.inRounds
    )
        return null;
    const isRegular = ({ runs }: Swims) => runs.length === rounds && runs.every((run) => run === runs[0]);
    if (!inEach.some(isRegular)) return null;
    if (rounds === 2 && !(inEach.every(isRegular) && inEach.some(({ runs }) => sum(runs) > rounds)))
        return null;
    const names = inEach.map((swims) =>
        isRegular(swims) ? counted({ ...swims, runs: swims.runs.slice(0, 1) }, false) : some(swims),
    );
    const others = outline.filter((swims) => !inEach.includes(swims));
    return `in ${inWords(rounds)} ${inEach.every(isRegular) ? '' : 'loose '}rounds of ${listed(names)}${nameOthers(others)}`;
}

/** Null where the set's lines are short enough to be written out. */
export function outlineInWords({ lines, outline, key, mainDistance }: SetSubject): string | null {
    const longest =
        lines.length > 2 && lines.some(({ rounds }) => rounds > 1)
            ? LONGEST_NAME.withRounds
            : LONGEST_NAME.plain;
    if (!outline || aSet(lines).length <= longest) return null;
    const largest = maxBy(lines, lineDistance) as Line;
    const isASetInItself =
        largest.shape === 'pyramid' &&
        largest.steps.filter(({ between }) => !between).length > 3 &&
        largest.steps.some(({ distance }) => distance === key?.distance);
    if (isASetInItself && lineDistance(largest) >= mainDistance * WORK.most)
        return `built around ${aSet([largest])}`;
    const inRounds = nameRounds(outline, mainDistance);
    if (inRounds) return inRounds;
    const work = nameWork(
        outline.filter(({ isWork }) => isWork),
        key?.distance,
    );
    const others = outline.filter(({ isWork }) => !isWork);
    return `${others.length > 0 || sumBy(outline, sizeOf) < mainDistance ? 'built around' : 'made up of'} ${work}${nameOthers(others)}`;
}
