/** Laps written in a few characters each, and sessions read back as text. */
import { writeLine } from '../src/analysis/session/notation';
import { blocksOf } from '../src/analysis/session/readBlocks';
import { swimOf, typedLap } from './swims';

/** "4x100@90r20 200back@110": an optional count, the distance, a stroke, the pace per 100 and the rest after each. */
export function swimFrom(text, fields = {}) {
    const poolLength = fields.pool?.length ?? 25;
    const laps = text.split(/\s+/).flatMap((word) => {
        const [, count = 1, distance, stroke, pace, rest] =
            /^(?:(\d+)x)?(\d+)([a-z]*)@([\d.]+)(?:r([\d.]+))?$/.exec(word);
        return Array.from({ length: count }, () =>
            typedLap(Math.round(distance / poolLength), (distance * pace) / 100, {
                stroke: stroke || 'free',
                restSec: rest === undefined ? null : Number(rest),
            }),
        );
    });
    return swimOf(laps, { source: 'csv', ...fields });
}

export const withMarks = (swim, first, last, marks) => ({
    ...swim,
    laps: swim.laps.map((lap, index) => (index >= first && index <= last ? { ...lap, ...marks } : lap)),
});

const blocksIn = (swim, doubts = []) => blocksOf(typeof swim === 'string' ? swimFrom(swim) : swim, doubts);

export const boardOf = (swim, doubts) =>
    blocksIn(swim, doubts).map((block) => `${block.part}: ${writeLine(block)}`);
export const mainOf = (swim, doubts) => blocksIn(swim, doubts).filter(({ part }) => part === 'main');
export const mainText = (swim, doubts) => mainOf(swim, doubts).map(writeLine).join(' + ');
