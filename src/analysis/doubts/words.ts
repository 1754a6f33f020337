/** A doubt in plain words, with the names of its two answers. */
import { sumBy } from 'es-toolkit/math';
import type { Doubt } from '../../models/doubt';
import type { Lap, Pool, Recording } from '../../models/swim';
import { formatCount, formatDistance, formatPercent } from '../../utils/format';
import { capitalised, inWords, listed, spokenSplit, spokenTime } from '../../utils/words';
import { lengthsOrAverages } from '../metrics/laps';
import { distanceOf, distanceOfLengths, lapDistance, lapMetres } from '../metrics/totals';
import { repeatsLine } from '../session/lines';
import { nameLine } from '../session/notation';
import { lengthsGainedBy } from './fixes';

export interface ComparedTime {
    label: string;
    timeSec: number;
    shown: string;
}

export interface DoubtWords {
    title: string;
    /** For a doubt about a lap's pace: its time, and the one that it was held against. */
    compared?: ComparedTime[];
    detail: string;
    accept: string;
    dismiss: string;
}

const dismiss = 'It’s right';
const BY_HAND = { accept: 'Correct it', dismiss };

const BESTS = {
    stroke: {
        label: 'At your best pace',
        phrase: 'any lap of that stroke that you have swum, this long or longer',
    },
    'any-stroke': {
        label: 'At your best in any stroke',
        phrase: 'any lap that you have swum, this long or longer',
    },
    'recent-form': {
        label: 'At your recent best',
        phrase: 'any recent lap of 200 or more in a single stroke',
    },
};

function lapBeside(index: number, lap: Lap, pool: Pool, other: ComparedTime): ComparedTime[] {
    const name = nameLine(repeatsLine(1, lapDistance(lap, pool), lap.stroke));
    return [
        { label: `Lap ${index + 1}, ${name}`, timeSec: lap.timeSec, shown: spokenSplit(lap.timeSec) },
        other,
    ];
}

function beatsBestWords(doubt: Extract<Doubt, { kind: 'beats-best' }>, lap: Lap, pool: Pool): DoubtWords {
    const timeSec = (doubt.bestSecPer100M * lapMetres(lap, pool)) / 100;
    const { label, phrase } = BESTS[doubt.against];
    return {
        title:
            lap.stroke === 'mixed' && doubt.against !== 'stroke'
                ? 'This is very quick for mixed strokes'
                : `This beats your best by ${formatPercent(1 - lap.timeSec / timeSec)}`,
        compared: lapBeside(doubt.lap, lap, pool, { label, timeSec, shown: spokenSplit(timeSec) }),
        detail: `It is quicker than ${phrase}. It sets no record or pace until you say that it’s right.`,
        ...BY_HAND,
    };
}

export function doubtWords(doubt: Doubt, swim: Recording): DoubtWords {
    const { pool } = swim;
    const lap = swim.laps[doubt.lap] as Lap;
    const lengths = lengthsOrAverages(lap).slice(doubt.first, doubt.first + doubt.count);
    const times = lengths.map((length) => length.timeSec);
    const time = spokenTime(sumBy(lengths, (length) => length.timeSec));
    const strokes = formatCount(
        sumBy(lengths, (length) => length.strokeCount ?? 0),
        'stroke',
    );
    const isWholeLap = doubt.count === lap.lengthCount;
    const theLap = swim.totalsOnly ? 'The swim' : `Lap ${doubt.lap + 1}`;
    const which = isWholeLap ? theLap : `Length ${doubt.first + 1} of lap ${doubt.lap + 1}`;
    const fixedDistance = formatDistance(
        distanceOf(swim) + distanceOfLengths(lengthsGainedBy(doubt), pool),
        pool.unit,
    );
    const ofPace = (title: string, usualSec: number | null, advice: string): DoubtWords => {
        const timeSec = (usualSec ?? 0) * doubt.count;
        const usual = { label: 'At your usual pace', timeSec, shown: spokenTime(timeSec) };
        if (usualSec && isWholeLap && !swim.totalsOnly) {
            return { title, compared: lapBeside(doubt.lap, lap, pool, usual), detail: advice, ...BY_HAND };
        }
        const distance = isWholeLap ? lapDistance(lap, pool) : distanceOfLengths(doubt.count, pool);
        const against = usualSec ? `, where you usually take about ${usual.shown}` : '';
        const detail = `${which} covers ${formatDistance(distance, pool.unit)} in ${time}${against}. ${advice}`;
        return { title, detail, ...BY_HAND };
    };

    switch (doubt.kind) {
        case 'false-turn':
            return {
                title: `Your watch may have counted one length ${doubt.count === 2 ? 'twice' : 'three times'}`,
                detail: `${capitalised(inWords(doubt.count))} lengths in lap ${doubt.lap + 1} took ${listed(times.map(spokenTime))}. A whole length takes you about ${spokenTime(doubt.usualSec)}. Joined, the swim is ${fixedDistance}.`,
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
        case 'phantom':
            return {
                title: 'Your watch may have counted a rest as a length',
                detail: `${isWholeLap ? theLap : `The last length of lap ${doubt.lap + 1}`} has ${strokes}, where your others have about ${Math.round(doubt.usualStrokes)}. As a rest, the swim is ${fixedDistance}.`,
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
        case 'scrambled':
            return {
                title: 'Your watch may have lost count',
                detail: `The lengths of lap ${doubt.lap + 1} took anything from ${spokenTime(Math.min(...times))} to ${spokenTime(Math.max(...times))}, so its distance may be wrong.`,
                ...BY_HAND,
            };
        case 'too-fast':
            return ofPace(
                'This looks too fast to be true',
                doubt.usualSec,
                'Check the pool length, the lengths and the time.',
            );
        case 'too-slow':
            return ofPace(
                'This looks too slow to be swimming',
                doubt.usualSec,
                'The time may be mistyped, or the watch left running.',
            );
        case 'beats-best':
            return beatsBestWords(doubt, lap, pool);
    }
}
