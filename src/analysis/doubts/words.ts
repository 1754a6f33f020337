/** A doubt in plain words, with the names of its two answers. */
import type { Doubt } from '../../models/doubt';
import type { Recording } from '../../models/swim';
import { formatCount, formatDistance } from '../../utils/format';
import { sumBy } from '../../utils/maths';
import { capitalised, inWords, listed, spokenTime } from '../../utils/words';
import { lengthsOrAverages } from '../metrics/laps';
import { distanceOf, distanceOfLengths } from '../metrics/totals';
import { lengthsGainedBy } from './fixes';

export interface DoubtWords {
    title: string;
    detail: string;
    accept: string;
    dismiss: string;
}

export function doubtWords(doubt: Doubt, swim: Recording): DoubtWords {
    const { pool } = swim;
    const lap = swim.laps[doubt.lap];
    const lengths = lap ? lengthsOrAverages(lap).slice(doubt.first, doubt.first + doubt.count) : [];
    const time = spokenTime(sumBy(lengths, (length) => length.timeSec));
    const strokes = formatCount(
        sumBy(lengths, (length) => length.strokeCount ?? 0),
        'stroke',
    );
    const which = `Length ${doubt.first + 1} of lap ${doubt.lap + 1}`;
    const fixedDistance = formatDistance(
        distanceOf(swim) + distanceOfLengths(lengthsGainedBy(doubt), pool),
        pool.unit,
    );
    const dismiss = 'It’s right';

    switch (doubt.kind) {
        case 'false-turn':
            return {
                title: `Your watch may have counted one length ${doubt.count === 2 ? 'twice' : 'three times'}`,
                detail: `${capitalised(inWords(doubt.count))} lengths in lap ${doubt.lap + 1} took ${listed(lengths.map((length) => spokenTime(length.timeSec)))}. Your others take about ${spokenTime(doubt.usualSec)}. Joined, the swim is ${fixedDistance}.`,
                accept: 'Join them',
                dismiss: 'They’re right',
            };
        case 'missed-turn':
            return {
                title: `Your watch may have missed ${doubt.parts === 2 ? 'a turn' : `${inWords(doubt.parts - 1)} turns`}`,
                detail: `${which} took ${time} and ${strokes}. Your others take about ${spokenTime(doubt.usualSec)}. Split in ${inWords(doubt.parts)}, the swim is ${fixedDistance}.`,
                accept: 'Split it',
                dismiss,
            };
        case 'rest-inside':
            return {
                title: 'One length may have a rest inside it',
                detail: `${which} took ${time}, where your others take about ${spokenTime(doubt.usualSec)}. The extra time counts as swimming, which slows your pace.`,
                accept: 'Make it a rest',
                dismiss,
            };
        case 'too-many-strokes':
            return {
                title: 'One stroke count looks too high',
                detail: `${which} has ${strokes}, which pushes your SWOLF up.`,
                accept: 'Drop the count',
                dismiss,
            };
        case 'too-fast': {
            const what = doubt.count === lap?.lengthCount ? `Lap ${doubt.lap + 1}` : which;
            const usual =
                doubt.usualSec === null
                    ? ''
                    : `, where you usually take about ${spokenTime(doubt.usualSec * doubt.count)}`;
            return {
                title: 'This looks too fast to be true',
                detail: `${what} covers ${formatDistance(distanceOfLengths(doubt.count, pool), pool.unit)} in ${time}${usual}. Check the pool length, the lengths and the time.`,
                accept: 'Correct it',
                dismiss,
            };
        }
    }
}
