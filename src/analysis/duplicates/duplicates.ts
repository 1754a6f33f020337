/** Tells which incoming swims repeat each other, or one that the log already has. */
import { sortBy } from 'es-toolkit/array';
import type { Duplicate, SwimIdentity } from '../../models/duplicate';
import {
    type Dated,
    OTHER_ZONE,
    OVERLAP,
    type Rule,
    SAME_DATE,
    SAME_DAY,
    SAME_START,
    type Shelf,
} from './rules';

/** A swim that another may repeat, and where it is. */
export type Candidate = Omit<Duplicate, 'reason'>;

/** Swims that a rule can't tell apart. However many there are, they cost one comparison. */
interface Pile {
    sample: Dated;
    candidates: Candidate[];
    /** How many of them have been matched. */
    taken: number;
}

const BEST_FIRST: readonly SwimIdentity['detail'][] = ['lengths', 'laps', 'totals'];

const isDated = (swim: SwimIdentity): swim is Dated => swim.startAt !== null;

class Shelves {
    private readonly shelves = new Map<Shelf, Map<string, Pile>>();

    constructor(private readonly rule: Rule) {}

    add(swim: Dated, candidate: Candidate): void {
        const likeness = this.rule.reads(swim).join();
        for (const name of this.rule.filesOn(swim)) {
            const shelf = this.shelves.get(name) ?? new Map<string, Pile>();
            const pile = shelf.get(likeness) ?? { sample: swim, candidates: [], taken: 0 };
            if (pile.candidates.at(-1) !== candidate) pile.candidates.push(candidate);
            this.shelves.set(name, shelf.set(likeness, pile));
        }
    }

    match(swim: Dated): Duplicate | null {
        const { reason, looksOn, matches } = this.rule;
        for (const name of this.shelves.size > 0 ? looksOn(swim) : []) {
            for (const pile of this.shelves.get(name)?.values() ?? []) {
                // Look-alikes pair off in order. One typed swim is not both of a day's two recordings.
                const next = pile.candidates[pile.taken] ?? (reason !== 'same-day' && pile.candidates[0]);
                if (!next || !matches(swim, pile.sample)) continue;
                pile.taken++;
                return { ...next, reason };
            }
        }
        return null;
    }
}

class KnownSwims {
    private readonly byId = new Map<string | null, Candidate>();
    private readonly byRule: Shelves[];

    /** The surest rule comes first. */
    constructor(...rules: Rule[]) {
        this.byRule = rules.map((rule) => new Shelves(rule));
    }

    add(candidate: Candidate): void {
        const swim = candidate.other;
        if (swim.externalId !== null) this.byId.set(swim.externalId, candidate);
        if (isDated(swim)) for (const shelves of this.byRule) shelves.add(swim, candidate);
    }

    match(swim: SwimIdentity): Duplicate | null {
        const namesake = this.byId.get(swim.externalId);
        if (namesake) return { ...namesake, reason: 'same-id' };
        if (!isDated(swim)) return null;
        for (const shelves of this.byRule) {
            const duplicate = shelves.match(swim);
            if (duplicate) return duplicate;
        }
        return null;
    }
}

/** For each incoming swim, what it repeats. Of copies in the list, the one with the most detail stands, or else the cleanest. */
export function matchDuplicates(
    incoming: readonly SwimIdentity[],
    stored: readonly Candidate[],
): (Duplicate | null)[] {
    const log = new KnownSwims(SAME_START, SAME_DATE, OVERLAP, OTHER_ZONE, SAME_DAY);
    for (const candidate of stored) log.add(candidate);
    // Two rows of one diary with the same date and distance are two swims.
    const list = new KnownSwims(SAME_START, OVERLAP, SAME_DAY);

    const duplicates = incoming.map((): Duplicate | null => null);
    const placed = incoming.map((swim, index) => ({ swim, index }));
    for (const { swim, index } of sortBy(placed, [
        ({ swim }) => BEST_FIRST.indexOf(swim.detail),
        ({ swim }) => swim.oddLengths,
    ])) {
        const copy = list.match(swim);
        if (!copy) list.add({ other: swim, keptIndex: index });
        duplicates[index] = copy ?? log.match(swim);
    }
    return duplicates;
}

/** Whether it can be skipped without asking. */
export function isCertain({ reason }: Duplicate): boolean {
    return reason === 'same-id' || reason === 'same-start';
}
