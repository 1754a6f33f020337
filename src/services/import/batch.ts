/** An import while it is previewed: what the files gave, and all that the swimmer has said of it since. */
import { isEqual } from 'es-toolkit/predicate';
import { amend, answerPool, answerStart } from '../../analysis/corrections/amend';
import { withRemarks } from '../../analysis/corrections/marks';
import { keptSwims } from '../../analysis/duplicates/choices';
import { lapInPool } from '../../analysis/metrics/pools';
import type { RememberedMatch } from '../../models/columnMatch';
import type { NewSwim } from '../../models/duplicate';
import { Refusal } from '../../models/errors';
import {
    BadRows,
    DateAnswerNeeded,
    type FileAnswers,
    type ImportedSwim,
    MatchNeeded,
    type ReadOptions,
} from '../../models/fileReading';
import { isSamePool } from '../../models/swim';
import { recordingProblem, startProblem } from '../../models/validation';
import { partOf } from '../../utils/checkpoints';
import { dayOnPhone, formatStart } from '../../utils/days';
import { groupBy, type NonEmpty } from '../../utils/lists';
import { type FileOutcome, outcomeOf, type PickedFiles } from './readFiles';

export interface BatchSwim extends NewSwim<ImportedSwim> {
    key: string;
    file: FileOutcome;
    /** Before any fix or answer of its own. */
    asRead: ImportedSwim;
    isLeftOut: boolean;
}

export interface Batch extends PickedFiles {
    swims: readonly BatchSwim[];
}

export type FileGroup = Readonly<NonEmpty<FileOutcome>>;

export const NOTHING_PICKED: Batch = { outcomes: [], otherActivities: 0, otherFiles: 0, swims: [] };

/** More files of one kind than this are asked about together. */
const FILES_ASKED_APART = 3;

function swimsOf(file: FileOutcome, place: number): BatchSwim[] {
    return file.swims.map((swim) => ({
        key: `${place} ${swim.placeInFile}`,
        file,
        asRead: swim,
        swim,
        isLeftOut: false,
    }));
}

export function batchOf(picked: PickedFiles): Batch {
    return { ...picked, swims: picked.outcomes.flatMap(swimsOf) };
}

/** It gives swims once the swimmer has answered. */
export function isWaiting({ refusal }: FileOutcome): boolean {
    return (
        refusal instanceof DateAnswerNeeded ||
        refusal instanceof MatchNeeded ||
        (refusal instanceof BadRows && refusal.canBeSkipped)
    );
}

/** Files that share their questions. */
export function groupsOf(files: readonly FileOutcome[]): FileGroup[] {
    const kinds = groupBy(
        files,
        ({ opened, refusal }) => `${opened?.likeness} ${refusal instanceof BadRows}`,
    );
    return [...kinds.values()].flatMap(([first, ...others]): FileGroup[] => {
        if (!first) return [];
        return others.length >= FILES_ASKED_APART
            ? [[first, ...others]]
            : [first, ...others].map((file) => [file]);
    });
}

/** Does to a swim that was read again what the swimmer had done to it before. */
function carryOver({ asRead, swim }: BatchSwim, reread: ImportedSwim): ImportedSwim {
    if (swim === asRead) return reread;
    const { startAt, utcOffsetMin, hasClockTime, pool, recorded } = swim;
    let next = reread;
    if (startAt !== null && startAt !== asRead.startAt)
        next = answerStart(next, { startAt, utcOffsetMin, hasClockTime });
    if (swim.poolAssumed !== asRead.poolAssumed || !isSamePool(pool, asRead.pool)) {
        next = { ...answerPool(next, pool), poolAssumed: false };
    }
    if (swim.note !== asRead.note || swim.effort !== asRead.effort) next = withRemarks(next, swim);
    if (!recorded) return next;

    // Laps that no fix touched are still in the recording's order.
    let place = 0;
    const laps = swim.laps.map((lap) => {
        const found = recorded.laps.findIndex((before, index) => index >= place && isEqual(before, lap));
        if (found >= 0) place = found + 1;
        return next.laps[found] ?? lapInPool(lap, next.pool);
    });
    return amend(next, { laps, totalsOnly: swim.totalsOnly });
}

/** Reads the files again with more answers. Fixes, choices and the swims left out stay as they were. */
export async function withAnswers(
    batch: Batch,
    group: FileGroup,
    answers: FileAnswers,
    options: ReadOptions,
): Promise<Batch> {
    const asked = new Set(group);
    const before = new Map(batch.swims.map((entry) => [entry.key, entry]));
    const outcomes: FileOutcome[] = [];
    for (const [index, file] of batch.outcomes.entries()) {
        const { name, opened } = file;
        // A match is the header's, whichever file it was given for.
        const shared = answers.match &&
            opened?.likeness === group[0].opened?.likeness && { match: answers.match };
        const added = asked.has(file) ? answers : shared;
        const checkpoint = partOf(
            options.checkpoint,
            index / batch.outcomes.length,
            (index + 1) / batch.outcomes.length,
        );
        const reread =
            opened && added
                ? await outcomeOf(name, opened, { ...file.answers, ...added }, { ...options, checkpoint })
                : file;
        if (reread.refusal && !file.refusal && !answers.match) throw reread.refusal;
        outcomes.push(reread);
        await checkpoint?.(1);
    }
    const swims = batchOf({ ...batch, outcomes }).swims.map((entry) => {
        const old = before.get(entry.key);
        const isSameSwim = old?.asRead.laps.length === entry.asRead.laps.length;
        return old && isSameSwim
            ? { ...old, ...entry, isLeftOut: old.isLeftOut, swim: carryOver(old, entry.asRead) }
            : entry;
    });
    return { ...batch, outcomes, swims };
}

/** The files keep their places, which the swims' keys go by. */
export function withFilesLeftOut(batch: Batch, group: FileGroup): Batch {
    const asked = new Set(group);
    const leftOut = { opened: null, refusal: new Refusal('You left this file out.') };
    return {
        ...batch,
        outcomes: batch.outcomes.map((file) => (asked.has(file) ? { ...file, ...leftOut } : file)),
    };
}

export function withSwims(batch: Batch, entries: readonly BatchSwim[], change: Partial<BatchSwim>): Batch {
    const keys = new Set(entries.map(({ key }) => key));
    return {
        ...batch,
        swims: batch.swims.map((entry) => (keys.has(entry.key) ? { ...entry, ...change } : entry)),
    };
}

/** The list that duplicates are looked for in, and that is saved. */
export const wantedOf = ({ swims }: Batch) => swims.filter(({ isLeftOut }) => !isLeftOut);

/** Refuses, naming the swim, when one that is to be saved can't be. */
export function swimsToSave(batch: Batch, now: number): NewSwim[] {
    const wanted = wantedOf(batch);
    const kept = new Set(keptSwims(wanted).map(({ swim }) => swim));
    return wanted.map(({ swim, file, duplicate, choice }) => {
        const dated = { ...swim, startAt: swim.startAt ?? NaN };
        const problem = kept.has(swim) && (startProblem(dated.startAt, now) ?? recordingProblem(swim));
        if (!problem) return { swim: dated, duplicate, choice };
        const when = swim.startAt === null ? '' : ` of ${formatStart(dated, dayOnPhone(now))}`;
        throw new Refusal(`The swim${when} in ${file.name} can’t be saved. ${problem}`);
    });
}

/** A sheet with no header has nothing to be known by. */
export function matchesToRemember({ outcomes }: Batch): RememberedMatch[] {
    const byHeader = new Map<string, RememberedMatch>();
    for (const { opened, answers, swims } of outcomes) {
        if (answers.match && swims.length > 0 && opened?.sheet?.table.header.cells.some(Boolean)) {
            byHeader.set(opened.likeness, { header: opened.likeness, match: answers.match });
        }
    }
    return [...byHeader.values()];
}
