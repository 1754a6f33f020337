/** The length that a swim's other lengths are held against. */
import { isTechniqueWork, type Length, type Stroke } from '../../models/swim';
import { groupBy } from '../../utils/lists';
import { median } from '../../utils/maths';

export interface UsualLength {
    timeSec: number;
    /** NaN when no strokes were counted. */
    strokeCount: number;
}

export interface Yardstick {
    /** The swum lengths that it was made from. */
    lengths: readonly Length[];
    usualFor(stroke: Stroke): UsualLength;
    /** The stroke has a usual length of its own, not that of the swim as a whole. */
    knows(stroke: Stroke): boolean;
    /** Enough lengths are near the usual one for a departure from it to mean something. */
    agreed: boolean;
    /** They don't agree, yet the stroke rate is steady: they differ in how far they went, not in effort. */
    inPieces: boolean;
}

const LENGTHS_FOR_OWN_USUAL = 5;
const NEAR = 0.2;
const SHARE_THAT_MUST_AGREE = 0.5;

/** A length under this share of the median time is only a piece of one. */
export const FRAGMENT = 0.6;

export function isNear(timeSec: number, otherSec: number): boolean {
    return Math.abs(timeSec / otherSec - 1) <= NEAR;
}

/** The pieces that false turns leave would drag a median down. */
function withoutFragments(lengths: readonly Length[]): Length[] {
    const roughSec = median(lengths.map((length) => length.timeSec));
    return lengths.filter((length) => length.timeSec >= roughSec * FRAGMENT);
}

function usualOf(lengths: readonly Length[]): UsualLength {
    const whole = withoutFragments(lengths);
    return {
        timeSec: median(whole.map((length) => length.timeSec)),
        strokeCount: median(whole.map((length) => length.strokeCount ?? 0).filter(Boolean)),
    };
}

function usualByStroke(lengths: readonly Length[]): Map<Stroke, UsualLength> {
    const own = new Map<Stroke, UsualLength>();
    for (const [stroke, ofStroke] of groupBy(lengths, (length) => length.stroke)) {
        if (ofStroke.length >= LENGTHS_FOR_OWN_USUAL) own.set(stroke, usualOf(ofStroke));
    }
    return own;
}

/** A long lap that was swum easily takes more time and strokes a length than the swim as a whole. */
export function usualWithin(lapLengths: readonly Length[], { usualFor }: Yardstick): Yardstick['usualFor'] {
    const own = usualByStroke(lapLengths);
    return (stroke) => {
        const inLap = own.get(stroke);
        return inLap && inLap.timeSec > usualFor(stroke).timeSec ? inLap : usualFor(stroke);
    };
}

function hasSteadyRate(lengths: readonly Length[]): boolean {
    const rates = lengths.map(({ timeSec, strokeCount }) => (strokeCount ?? 0) / timeSec);
    const usualRate = median(rates);
    return lengths.length > LENGTHS_FOR_OWN_USUAL && rates.every((rate) => isNear(rate, usualRate));
}

const NO_LENGTHS: Yardstick = {
    lengths: [],
    usualFor: () => ({ timeSec: NaN, strokeCount: NaN }),
    knows: () => false,
    agreed: false,
    inPieces: false,
};

export function yardstickOf(allLengths: readonly Length[]): Yardstick {
    if (allLengths.length === 0) return NO_LENGTHS;
    const lengths = allLengths.filter((length) => !isTechniqueWork(length.stroke));
    const own = usualByStroke(lengths);
    let overall: UsualLength | undefined;
    const usualFor = (stroke: Stroke) => own.get(stroke) ?? (overall ??= usualOf(lengths));
    const near = lengths.filter((length) => isNear(length.timeSec, usualFor(length.stroke).timeSec));
    const agreed = near.length >= Math.max(3, lengths.length * SHARE_THAT_MUST_AGREE);
    return {
        lengths,
        usualFor,
        knows: (stroke) => own.has(stroke),
        agreed,
        inPieces: !agreed && hasSteadyRate(lengths),
    };
}
