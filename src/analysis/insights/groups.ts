/** Sorts a set's swims by distance and stroke. A swim is counted under a stroke's name only if it was recorded so. */
import type { Repeat, SwumBlock } from '../../models/session';
import type { Lap } from '../../models/swim';
import { copyOf } from '../session/reading/repeats';
import { type Group, isTelling, paceIn } from './likeSwims';
import { belongingTogether, type Part } from './together';

/** The pace of misread swims against that of the others. */
const MISREAD = { quickest: 0.95, slowest: 1.022, slowestOfAny: 1.033 };

const isSprintLabel = ({ stroke }: Repeat) => stroke === 'free' || stroke === 'fly' || stroke === 'mixed';

/** All of one group came first, and they are too many or too far from the other to be strays among it. */
function areApart(first: Group, second: Group): boolean {
    const between = second[0].laps.first - (first[first.length - 1] as Repeat).laps.last - 1;
    return between >= 0 && Math.min(first.length, second.length) > (between > 1 ? 1 : 2);
}

/** A watch calls freestyle mixed, or fly if it is sprinted. Two such groups at one pace, shuffled together, are one. */
function areMisread(a: Group, b: Group): boolean {
    if (!isSprintLabel(a[0]) || !isSprintLabel(b[0]) || areApart(a, b) || areApart(b, a)) return false;
    const [plain, odd] = b[0].stroke === 'free' ? [b, a] : [a, b];
    const ratio = paceIn(odd) / paceIn(plain);
    const slowestSec = Math.max(...plain.map(({ timeSec }) => timeSec));
    const mayBeQuicker =
        plain[0].stroke === 'free' && odd[0].stroke === 'mixed' && odd.length <= plain.length;
    return (
        ratio <= MISREAD.slowest &&
        (mayBeQuicker || ratio >= MISREAD.quickest) &&
        odd.every(({ timeSec }) => timeSec <= slowestSec * MISREAD.slowestOfAny)
    );
}

/** To give its stroke to both. */
const claimOf = (group: Group) =>
    group[0].stroke === 'mixed' ? 0 : group.length + (group[0].stroke === 'free' ? 1.5 : 0);

function joinMisread(groups: Group[]): void {
    for (let index = groups.length - 1; index > 0; index--) {
        const group = groups[index] as Group;
        const { distance } = group[0];
        const { 0: other, length } = groups.filter((each) => each[0].distance === distance && each !== group);
        if (!other || length > 1 || !areMisread(other, group)) continue;
        const { stroke } = (claimOf(group) > claimOf(other) ? group : other)[0];
        groups[groups.indexOf(other)] = [...other, ...group]
            .sort((a, b) => a.laps.first - b.laps.first)
            .map((swim) => copyOf(swim, stroke)) as Group;
        groups.splice(index, 1);
    }
}

export function groupsIn(blocks: readonly SwumBlock[]): Part[] {
    const only = blocks.length === 1 ? (blocks[0] as SwumBlock) : null;
    if (only?.steps.length === 1 && only.strokes.length === 1 && only.repeats.every(isTelling))
        return [{ swims: only.repeats as Group, toldBy: 'nothing' }];

    const groups: Group[] = [];
    const easyDistances: number[] = [];
    let count = 0;
    for (const { repeats, strokes } of blocks) {
        for (let index = 0; index < repeats.length; index++, count++) {
            let swim = repeats[index] as Repeat;
            if (swim.easy) easyDistances.push(swim.distance);
            if (!isTelling(swim)) continue;
            const { stroke } = swim.swum[0] as Lap;
            if (
                stroke !== swim.stroke &&
                strokes.length > 1 &&
                swim.swum.length === 1 &&
                swim.stroke !== 'im'
            )
                swim = copyOf(swim, stroke);
            let place = groups.length - 1;
            while (
                place >= 0 &&
                (groups[place]?.[0].distance !== swim.distance || groups[place]?.[0].stroke !== swim.stroke)
            )
                place--;
            if (place < 0) groups.push([swim]);
            else groups[place]?.push(swim);
        }
    }
    if (groups.length > 1 && !groups[0]?.[0].typed) joinMisread(groups);

    const parts: Part[] = [];
    groups.forEach((swims) => {
        const apart = blocks.length > 1 && swims.length > 3 && belongingTogether(swims, blocks);
        if (apart) return parts.push(...apart);
        const { distance, stroke } = swims[0];
        let asFar = 0;
        let hasOtherStrokes = false;
        for (let index = 0; index < groups.length; index++) {
            const other = (groups[index] as Group)[0];
            if (other.distance === distance) asFar++;
            if (other.stroke !== stroke) hasOtherStrokes = true;
        }
        // Freestyle goes without saying, unless another stroke has its distance.
        const isOneOfStrokes =
            asFar > 1 || ((hasOtherStrokes || easyDistances.includes(distance)) && stroke !== 'free');
        const isFast = groups.length < 3 && easyDistances.includes(distance);
        parts.push({
            swims,
            toldBy: isOneOfStrokes
                ? 'stroke'
                : isFast
                  ? 'speed'
                  : swims.length < count
                    ? 'distance'
                    : 'nothing',
        });
    });
    return parts;
}
