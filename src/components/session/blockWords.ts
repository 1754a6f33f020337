/** A block's figures in a few words. */
import { meanBy } from 'es-toolkit/math';
import { distanceOf, movingSecOf, paceOf } from '../../analysis/metrics/totals';
import { hasZone, zoneOf } from '../../analysis/metrics/zones';
import {
    alikeRepeats,
    heartRateOf,
    lapsOf,
    testOf,
    usualRestSec,
    workOf,
    workPaceOf,
} from '../../analysis/session/blocks';
import { repeatsLine } from '../../analysis/session/lines';
import { nameLine, PART_NAMES } from '../../analysis/session/notation';
import type { Reference } from '../../models/pace';
import type { Block, Repeat, SwumBlock } from '../../models/session';
import type { Lap, Pool, Stroke } from '../../models/swim';
import { type Zone, ZONES } from '../../models/zone';
import { formatClock, formatNumber, formatSplit } from '../../utils/format';
import { fromMetricPace } from '../../utils/units';

/** Goes before a time that is partly an estimate. */
export function estimateMark(laps: readonly Lap[]): string {
    return laps.some((lap) => lap.timeEstimated) ? '≈ ' : '';
}

/** The time of one swim: to the tenth if it was measured. */
export function timeOf(laps: readonly Lap[]): string {
    const mark = estimateMark(laps);
    return mark + (mark ? formatClock : formatSplit)(movingSecOf(laps));
}

/** What a send-off leaves of an estimated time is an estimate too. */
export function restWords(restSec: number, laps: readonly Lap[]): string {
    return `rest ${estimateMark(laps.filter((lap) => lap.sendOffSec))}${formatClock(restSec)}`;
}

export function dotted(facts: readonly (string | number | false | null | undefined)[]): string {
    return facts.filter(Boolean).join(' · ');
}

/** "200 free". */
export function nameSwim(distance: number, stroke: Stroke): string {
    return nameLine(repeatsLine(1, distance, stroke));
}

/** Without a main set every line is `other`, the first included, and there are no parts to name. */
export function partName({ part }: Block, blocks: readonly Block[]): string | null {
    return blocks.length > 1 && blocks[0]?.part !== 'other' ? PART_NAMES[part] : null;
}

/** Why a line with no doubt differs from its laps: "One 500 was recorded as 475". */
export function miscountWords({ repeats }: SwumBlock, pool: Pool): string | null {
    const miscounts = repeats
        .filter(({ trusted, swum }) => !trusted && !swum.some((lap) => lap.doubted))
        .map(({ distance, swum }) => ({
            written: formatNumber(distance),
            recorded: formatNumber(distanceOf({ laps: swum, pool })),
        }))
        .filter(({ written, recorded }) => written !== recorded);
    const [first, another] = miscounts;
    if (!first) return null;
    const example = `${first.written} was recorded as ${first.recorded}`;
    return another
        ? `${formatNumber(miscounts.length)} swims look miscounted: one ${example}`
        : `One ${example}`;
}

/** To the tenth under a minute, where a second is too coarse. */
export const repeatTime = (seconds: number) => (seconds < 60 ? formatSplit(seconds) : formatClock(seconds));

/** The average and the range of the times, where all the work is of one distance and stroke. */
export function repeatTimesOf(
    blocks: readonly SwumBlock[],
): { average: string; range: string | null } | null {
    const [alike, another] = alikeRepeats(blocks);
    if (!alike || alike.length < 2 || another) return null;
    const times = alike.map(({ timeSec }) => timeSec).sort((a, b) => a - b);
    const [quickest, slowest] = [repeatTime(times[0] ?? 0), repeatTime(times.at(-1) ?? 0)];
    return {
        average: repeatTime(meanBy(alike, ({ timeSec }) => timeSec)),
        range: quickest === slowest ? null : `${quickest} to ${slowest}`,
    };
}

/** "Average 1:40 · rest 0:20 · 149 bpm", or the pace per 100 where the swims differ. */
export function blockFacts(blocks: readonly SwumBlock[], pool: Pool): string {
    const [only, another] = blocks;
    const times = repeatTimesOf(blocks);
    const pace = workPaceOf(blocks, pool);
    const isAverageEnough = times && (only?.steps[0]?.distance ?? 0) <= 100;
    const restSec = only?.steps.length === 1 && !only.sendOffSec && !another && usualRestSec(only);
    const work = workOf(blocks);
    const trusted = work.filter((repeat) => repeat.trusted).length;
    const speed = testOf(blocks)
        ? work.map(({ distance, swum }) => `${formatNumber(distance)} in ${timeOf(swum)}`).join(', ')
        : dotted([
              times && `Average ${times.average}`,
              pace && !isAverageEnough && `${formatClock(pace)} per 100`,
          ]);
    const heartRate = heartRateOf(lapsOf(work));
    return dotted([
        speed && trusted < work.length ? `${speed}, from ${trusted} of ${work.length}` : speed,
        restSec && restWords(restSec, lapsOf(only.repeats)),
        heartRate && `${formatNumber(heartRate)} bpm`,
    ]);
}

/** A repeat that can't be trusted has none. */
export function zoneOfRepeat(
    { trusted, swum }: Repeat,
    pool: Pool,
    reference: Reference | null,
): Zone | null {
    if (!reference || !trusted || !swum.every(hasZone)) return null;
    return zoneOf(paceOf({ laps: swum, pool }), fromMetricPace(reference.secPer100M, pool.unit));
}

/** "Z3" or "Z3 to Z5, provisional", for the work. */
export function zonesOf(
    blocks: readonly SwumBlock[],
    pool: Pool,
    reference: Reference | null,
): string | null {
    const swum = new Set(workOf(blocks).map((repeat) => zoneOfRepeat(repeat, pool, reference)));
    const zones = ZONES.filter((zone) => swum.has(zone));
    if (zones.length === 0) return null;
    return `Z${zones[0]}${zones.length > 1 ? ` to Z${zones.at(-1)}` : ''}${reference?.provisional ? ', provisional' : ''}`;
}

/** A round's swimming time, without its rests. */
export function roundTime(round: readonly Repeat[]): string {
    const laps = lapsOf(round);
    return estimateMark(laps) + formatClock(movingSecOf(laps));
}
