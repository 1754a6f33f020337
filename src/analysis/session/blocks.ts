/** What can be asked of a swim's blocks. The screens, the briefing and a set's history all ask here. */
import { sumBy } from 'es-toolkit/math';
import type { Block, Repeat, SwumBlock } from '../../models/session';
import type { Lap, Pool } from '../../models/swim';
import { runsOf } from '../../utils/lists';
import { median } from '../../utils/maths';
import { paceOf } from '../metrics/totals';

/** The main set may span several lines, and a swim with no structure has none. */
export function mainSetOf<B extends Block>(blocks: readonly B[]): B[] {
    return blocks.filter((block) => block.part === 'main');
}

/** The repeats of some blocks, without the easy swims between. */
export function workOf(blocks: readonly SwumBlock[]): Repeat[] {
    const work: Repeat[] = [];
    blocks.forEach(({ repeats }) => repeats.forEach((repeat) => repeat.easy || work.push(repeat)));
    return work;
}

export function lapsOf(repeats: readonly Repeat[]): Repeat['swum'] {
    const laps = [];
    for (const { swum } of repeats) for (const lap of swum) laps.push(lap);
    return laps;
}

const areAlike = (a: Repeat, b: Repeat) =>
    a.distance === b.distance && a.stroke === b.stroke && a.swum[0]?.kit?.join() === b.swum[0]?.kit?.join();
const distanceIn = (alike: readonly Repeat[]) => alike.length * (alike[0]?.distance ?? 0);

/** Trusted work of one distance and stroke, such as the 300s of a ladder. The most swum come first. */
export function alikeRepeats(blocks: readonly SwumBlock[]): Repeat[][] {
    const groups: Repeat[][] = [];
    workOf(blocks).forEach((repeat) => {
        if (!repeat.trusted) return;
        const group = groups.find((like) => areAlike(like[0] as Repeat, repeat));
        if (group) group.push(repeat);
        else groups.push([repeat]);
    });
    return groups.sort((a, b) => distanceIn(b) - distanceIn(a));
}

export function roundsOf({ repeats }: SwumBlock): Repeat[][] {
    return runsOf(repeats, (a, b) => a.round === b.round);
}

/** The pace of the trusted work, per 100 of the pool's unit. Null where there is none. */
export function workPaceOf(blocks: readonly SwumBlock[], pool: Pool): number | null {
    const laps = lapsOf(workOf(blocks).filter((repeat) => repeat.trusted));
    return laps.length > 0 ? paceOf({ pool, laps }) : null;
}

/** The median rest between a block's repeats, where any is known. */
export function usualRestSec({ repeats }: SwumBlock): number | null {
    const rests = repeats.slice(0, -1).flatMap((repeat) => repeat.restSec ?? []);
    return rests.length > 0 ? median(rests) : null;
}

/** The mean over the time of the laps that have one. */
export function heartRateOf(laps: readonly Lap[]): number | null {
    const timeSec = sumBy(laps, (lap) => (lap.heartRate ? lap.timeSec : 0));
    return timeSec > 0 ? sumBy(laps, (lap) => (lap.heartRate ?? 0) * lap.timeSec) / timeSec : null;
}

/** The 400 and the 200 of a test, where both can be trusted. */
export function testOf(blocks: readonly SwumBlock[]): { long: Repeat; short: Repeat } | null {
    const [a, b] = workOf(blocks.filter((block) => block.shape === 'test'));
    if (!a?.trusted || !b?.trusted) return null;
    return a.distance > b.distance ? { long: a, short: b } : { long: b, short: a };
}

export function storedBlocks(blocks: readonly SwumBlock[]): Block[] {
    return blocks.map(({ repeats, ...block }) => block);
}
