/** What Skip, Keep both and Replace come to. */
import { uniq } from 'es-toolkit/array';
import type { NewSwim } from '../../models/duplicate';
import type { Swim } from '../../models/swim';
import { amendedLike } from '../corrections/amend';

export interface KeptSwim<S> extends NewSwim<S> {
    /** The workout whose place it takes. */
    replacesId?: string;
    /** The copies of it in the same list that are left out. */
    copies: S[];
}

/** The swims to save, in order, from the list that was checked for duplicates. */
export function keptSwims<S>(list: readonly NewSwim<S>[]): KeptSwim<S>[] {
    const kept = list.map((entry): KeptSwim<S> | null => {
        const { duplicate, choice } = entry;
        if (!duplicate || choice === 'keep-both') return { ...entry, copies: [] };
        const replacesId = choice === 'replace' && duplicate.workoutId;
        return replacesId ? { ...entry, replacesId, copies: [] } : null;
    });

    for (const { swim, duplicate, choice } of list) {
        const index = duplicate?.keptIndex;
        if (index === undefined || choice === 'keep-both') continue;
        const other = kept[index];
        if (choice !== 'replace') other?.copies.push(swim);
        else if (other) kept[index] = { ...other, swim, copies: [...other.copies, other.swim] };
        // The other copy was skipped as being in the log, so that is where this one takes its place.
        else kept[index] = { swim, replacesId: list[index]?.duplicate?.workoutId, copies: [] };
    }
    return kept.filter((entry) => entry !== null);
}

/** A swim with what the swimmer said of the copies whose place it takes. No note is lost, nor any fix to this very recording. */
export function inheriting(swim: Swim, copies: readonly Swim[]): Swim {
    // An effort that has just been typed is the latest word. One in a file is older than the log's.
    const all = swim.source === 'manual' ? [swim, ...copies] : [...copies, swim];
    const notes = uniq(all.flatMap(({ note }) => note ?? []));
    const note = notes
        .filter((one) => !notes.some((other) => other !== one && other.includes(one)))
        .join('\n');
    const effort = all.find((one) => one.effort !== undefined)?.effort;
    const same = copies.find(({ externalId }) => externalId !== null && externalId === swim.externalId);
    return { ...(same ? amendedLike(swim, same) : swim), ...(note && { note }), ...(effort && { effort }) };
}
