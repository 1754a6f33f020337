/** Where a reference pace came from, and why another is offered, in plain words. */
import { UNIT_NAMES } from '../../data/labels';
import type { PaceOffer, Reference } from '../../models/pace';
import type { Unit } from '../../models/swim';
import { type Day, formatDate } from '../../utils/days';
import { formatMetricPaceIn, formatNumber } from '../../utils/format';
import { spokenSplit, spokenTime, withArticle } from '../../utils/words';
import { repeatsLine } from '../session/lines';
import { nameLine } from '../session/notation';

interface Reader {
    unit: Unit;
    today: Day;
    /** The swim on the screen, whose day needs no saying. */
    workoutId?: string;
}

type Origin = NonNullable<Reference['from']>;

function when({ workoutId, day }: Pick<Origin, 'workoutId' | 'day'>, reader: Reader): string {
    return workoutId === reader.workoutId ? '' : ` on ${formatDate(day, reader.today)}`;
}

function swumName(
    reps: number,
    swum: Pick<Origin, 'distance' | 'stroke' | 'unit'>,
    { unit }: Reader,
): string {
    const name = nameLine(repeatsLine(reps, swum.distance, swum.stroke));
    return swum.unit === unit ? name : `${name} (${UNIT_NAMES[swum.unit].toLowerCase()})`;
}

export function originWords(from: Origin, reader: Reader): string {
    return `From your ${swumName(1, from, reader)} in ${spokenSplit(from.timeSec)}${when(from, reader)}.`;
}

/** Why the records may show another time for that day. */
export function originNote({ inDoubt, quickerSplit, stroke }: Origin): string | null {
    if (inDoubt) return 'That lap is still to be checked, so it counts at its slower reading.';
    if (quickerSplit) {
        const { timeSec, within } = quickerSplit;
        return `Your best 200 that day, ${spokenSplit(timeSec)}, was inside ${withArticle(formatNumber(within))}. Part of a lap can be a record, but only a whole lap sets the pace.`;
    }
    return stroke === 'mixed' ? 'A lap of mixed strokes can set the pace, but not a record.' : null;
}

export function offerWords(offer: PaceOffer, reader: Reader): string {
    const pace = `${formatMetricPaceIn(offer.secPer100M, reader.unit)} per 100 ${reader.unit}`;
    return offer.basis === 'test'
        ? `Your 400 in ${spokenSplit(offer.sec400)} and 200 in ${spokenSplit(offer.sec200)}${when(offer, reader)} give ${pace}.`
        : `Your ${swumName(offer.reps, offer, reader)}${when(offer, reader)} averaged ${spokenTime(offer.timeSec)}, which suggests ${pace} for a long swim.`;
}
