/** What can be asked of a swim's blocks. The screens, the briefing and a set's history all ask here. */
import { sumBy } from 'es-toolkit/math';
import type { Block, Repeat, SwumBlock } from '../../models/session';
import type { Lap, Pool } from '../../models/swim';
import { joined, type NonEmpty, runsOf } from '../../utils/lists';
import { median } from '../../utils/maths';
import { paceOf } from '../metrics/totals';

/** The main set may span several lines, and a swim with no structure has none. */
export function mainSetOf<B extends Block>(blocks: readonly B[]): B[] {
    return blocks.filter((block) => block.part === 'main');
}

export function repeatsIn(blocks: readonly SwumBlock[]): readonly Repeat[] {
    return blocks.length === 1
        ? (blocks[0] as SwumBlock).repeats
        : joined(blocks.map((block) => block.repeats));
}

/** The repeats of some blocks, without the easy swims between. */
export function workOf(blocks: readonly SwumBlock[]): Repeat[] {
    return repeatsIn(blocks).filter((repeat) => !repeat.easy);
}

export function lapsOf(repeats: readonly Repeat[]): Repeat['swum'] {
    const laps = [];
    for (const { swum } of repeats) for (const lap of swum) laps.push(lap);
    return laps;
}

export function distanceIn(swims: readonly { distance: number }[]): number {
    return swims.reduce((sum, swim) => sum + swim.distance, 0);
}

/** The distances read the same from either end. */
export function isMirrored(swims: readonly { distance: number }[]): boolean {
    return swims.every(({ distance }, index) => distance === swims.at(-1 - index)?.distance);
}

export function haveOneKit(a: Repeat, b: Repeat): boolean {
    const { kit } = a.swum[0] as Lap;
    const other = (b.swum[0] as Lap).kit;
    return kit === other || kit?.join() === other?.join();
}

/** Trusted work of one distance and stroke, such as the 300s of a ladder. The most swum come first. */
export function alikeRepeats(blocks: readonly SwumBlock[], shortest = 0): Repeat[][] {
    const groups: NonEmpty<Repeat>[] = [];
    repeatsIn(blocks).forEach((repeat) => {
        const { distance, stroke } = repeat;
        if (distance < shortest || !repeat.trusted || repeat.easy) return;
        const group = groups.find(
            ({ 0: first }) =>
                first.distance === distance && first.stroke === stroke && haveOneKit(first, repeat),
        );
        if (group) group.push(repeat);
        else groups.push([repeat]);
    });
    return groups.sort((a, b) => b.length * b[0].distance - a.length * a[0].distance);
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
