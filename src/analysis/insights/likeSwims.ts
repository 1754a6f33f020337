/** What can be asked of some swims of a set, and the facts that are stored of like ones. */
import { mean } from 'es-toolkit/math';
import type { Alike, Series } from '../../models/insight';
import type { LapRange, Line, Repeat, SwumBlock } from '../../models/session';
import { isTechniqueWork } from '../../models/swim';
import type { NonEmpty } from '../../utils/lists';
import { median, roundFloatError } from '../../utils/maths';
import { movingSecOf } from '../metrics/totals';
import { distanceIn, repeatsIn, workOf } from '../session/blocks';
import { paced, pacingOf } from './pacing';
import type { Strand } from './strands';
import { areAllOne, firstOf, isEven, isSlower, lastOf } from './times';

export type Group = NonEmpty<Repeat>;

/** A swim that is left out was a like one if its time is this near theirs. */
const NEARLY_ALIKE = 0.06;
const MOST_SCATTERED = 6;
const NEARLY_ALL = 0.85;

/** Full-stroke work, measured, in no doubt and without kit. */
export function isTelling({ trusted, easy, stroke, swum }: Repeat): boolean {
    if (!trusted || easy || isTechniqueWork(stroke)) return false;
    return swum.length === 1 ? !swum[0]?.kit : swum.every(({ kit }) => !kit);
}

/** The watch recorded it as two laps. */
export const wasRejoined = ({ swum }: Repeat) => swum.length > 1 && swum[0]?.restSec !== 0;

export function paceIn(swims: readonly Pick<Repeat, 'distance' | 'timeSec'>[]): number {
    return roundFloatError((movingSecOf(swims) * 100) / distanceIn(swims));
}

/** The mean ease of all their swimming. */
export function easeOf(blocks: readonly SwumBlock[]): number {
    const swims = repeatsIn(blocks);
    return swims.reduce((sum, swim) => sum + swim.ease * swim.distance, 0) / distanceIn(swims);
}

export function lapsSpanning(parts: readonly { laps: LapRange }[]): LapRange {
    return { first: parts[0]?.laps.first ?? 0, last: parts[parts.length - 1]?.laps.last ?? 0 };
}

/** The known rests after some repeats of these blocks, but for the one that follows the blocks. */
export function restsAfter(repeats: readonly Repeat[], blocks: readonly SwumBlock[]): number[] {
    const { last } = lapsSpanning(blocks);
    return repeats
        .filter(({ restSec, laps }) => restSec && laps.last < last)
        .map(({ restSec }) => restSec as number);
}

export function usualRestAfter(repeats: readonly Repeat[], blocks: readonly SwumBlock[]): number | null {
    const rests = restsAfter(repeats, blocks);
    if (rests.length === 0) return null;
    // Of only two rests the shorter is taken, as the other may have been a break.
    return rests.length === 2 ? Math.min(...rests) : median(rests);
}

export function seriesOf(swims: Group, toldBy: Series['toldBy']): Series {
    const { distance, stroke } = swims[0];
    return {
        distance,
        stroke,
        times: swims.map(({ timeSec, swum }) => (swum.length > 1 ? roundFloatError(timeSec) : timeSec)),
        laps: swims.map(({ laps }) => laps.first),
        toldBy,
        hasStrayLabels: swims.some(({ swum }) => swum[0]?.stroke !== stroke),
    };
}

/** A verdict must also hold with any like swim put back that a miscount or a doubt took out. */
function standsWithAll(
    { distance, stroke, times, pacing }: Alike,
    swims: Group,
    blocks: readonly SwumBlock[],
) {
    if (repeatsIn(blocks).every((swim) => swim.trusted)) return true;
    const meanSec = mean(times);
    const all = workOf(blocks).filter((swim) =>
        swim.trusted
            ? swims.some(({ laps }) => laps === swim.laps)
            : swim.distance === distance &&
              swim.stroke === stroke &&
              Math.abs(swim.timeSec / meanSec - 1) <= NEARLY_ALIKE,
    );
    return all.length === swims.length || pacingOf(all.map(({ timeSec }) => timeSec)).pacing === pacing;
}

export const areSpacedEvenly = (laps: readonly number[]) =>
    laps.every(
        (lap, index) =>
            index < 2 || Math.abs(lap - 2 * (laps[index - 1] as number) + (laps[index - 2] as number)) <= 1,
    );

function fellAtOnce(times: readonly number[]): boolean {
    const dropSec = lastOf(times) - firstOf(times);
    return (
        isSlower(lastOf(times), firstOf(times), NEARLY_ALIKE) &&
        times.some((timeSec, index) => (times[index + 1] ?? 0) - timeSec >= dropSec * NEARLY_ALL)
    );
}

/** The key swims with their verdict. Mixed laps may each be another mix, so a slow one here or there is no fault in them. */
export function judged({ swims, toldBy, paced: known }: Strand, blocks: readonly SwumBlock[]): Alike {
    const alike = paced(seriesOf(swims, toldBy), known);
    const { times, pacing } = alike;
    if (pacing === null || pacing === 'uneven') return alike;
    // One time typed for a whole row says nothing of the pacing.
    if (pacing === 'held')
        return areAllOne(times) && swims[0].swum[0]?.lengths.length === 0
            ? { ...alike, pacing: null }
            : alike;
    const isUnsure =
        alike.stroke === 'mixed' &&
        (pacing === 'faded-in-groups' ||
            pacing === 'held-but-one' ||
            (pacing === 'faded' && fellAtOnce(times)));
    // A few swims scattered over several lines, or among steadier ones, may have had different aims.
    const areScattered =
        (toldBy === 'speed'
            ? pacing === 'faded' || pacing === 'descended'
            : pacing === 'faded' && blocks.length > 2) &&
        !alike.groups &&
        times.length <= MOST_SCATTERED &&
        !areSpacedEvenly(alike.laps);
    if (!isUnsure && !areScattered && (alike.groups || standsWithAll(alike, swims, blocks))) return alike;
    return { ...seriesOf(swims, toldBy), pacing: isEven(times) ? 'held' : 'uneven' };
}

export function lineOfBlock({ shape, rounds, steps, strokes, fast, sendOffSec, kit }: SwumBlock): Line {
    const line: Line = { shape, rounds, steps, strokes };
    if (fast) line.fast = fast;
    if (sendOffSec) line.sendOffSec = sendOffSec;
    if (kit) line.kit = kit;
    return line;
}
