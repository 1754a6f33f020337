/** Reads all that was picked, archives included, for one preview. One bad file doesn't stop the others. */
import { missingFields, type RememberedMatch } from '../../models/columnMatch';
import { Cancelled, Refusal } from '../../models/errors';
import {
    type FileAnswers,
    type FileReading,
    MatchNeeded,
    NotAPoolSwim,
    OtherKindOfFile,
    type ReadOptions,
} from '../../models/fileReading';
import { MAX_FILES_AT_ONCE } from '../../models/limits';
import { partOf } from '../../utils/checkpoints';
import { formatCount } from '../../utils/format';
import { unpack } from './archive/unpack';
import { isFit } from './fit/decode';
import type { OpenedFile } from './openedFile';
import { otherKindProblem, packingOf } from './otherKinds';
import { bytesOf, openFile, readOpened, type SwimFile } from './readSwimFile';

export interface FileOutcome extends FileReading {
    name: string;
    /** Null when it could not even be decoded. */
    opened: OpenedFile | null;
    answers: FileAnswers;
    /** Why it gave no swims. Some kinds are questions. */
    refusal: Refusal | null;
}

export interface PickedFiles {
    outcomes: readonly FileOutcome[];
    /** FIT files of other sports, which are only counted. */
    otherActivities: number;
    /** The same for whatever else an archive holds. */
    otherFiles: number;
}

const NO_SWIMS: FileReading = { swims: [], skippedRows: [], open: {} };

function asRefusal(error: unknown): Refusal {
    if (error instanceof Cancelled) throw error;
    if (error instanceof Refusal) return error;
    console.error(error);
    return new Refusal('This file could not be opened. Save a copy to this device, and pick that.');
}

const unopened = (name: string, error: unknown): FileOutcome => ({
    ...NO_SWIMS,
    name,
    opened: null,
    answers: {},
    refusal: asRefusal(error),
});

export async function outcomeOf(
    name: string,
    opened: OpenedFile,
    answers: FileAnswers,
    options: ReadOptions,
): Promise<FileOutcome> {
    try {
        return {
            ...(await readOpened(opened, { ...options, answers })),
            name,
            opened,
            answers,
            refusal: null,
        };
    } catch (error) {
        return { ...unopened(name, error), opened, answers };
    }
}

const isOtherActivity = ({ refusal }: FileOutcome) => refusal instanceof NotAPoolSwim;

/** An account's export holds dozens of sheets that have nothing to do with swimming. */
function isOtherFile({ refusal, opened }: FileOutcome): boolean {
    const guess = opened?.sheet?.guess;
    return (
        refusal instanceof OtherKindOfFile ||
        (refusal instanceof MatchNeeded && guess !== undefined && missingFields(guess).length > 0)
    );
}

export async function readFiles(
    files: readonly SwimFile[],
    options: ReadOptions,
    remembered: readonly RememberedMatch[] = [],
): Promise<PickedFiles> {
    if (files.length > MAX_FILES_AT_ONCE) {
        throw new Refusal(
            `Lanenote reads up to ${MAX_FILES_AT_ONCE} files at once, and that was ${files.length}. Pick fewer, or put them in a ZIP.`,
        );
    }
    const matches = new Map(remembered.map(({ header, match }) => [header, match]));
    const outcomes: FileOutcome[] = [];
    let otherFiles = 0;

    async function read(name: string, bytes: Uint8Array, own: ReadOptions): Promise<FileOutcome> {
        try {
            const opened = await openFile(bytes, own);
            return await outcomeOf(
                name,
                opened,
                { match: opened.sheet && matches.get(opened.likeness) },
                own,
            );
        } catch (error) {
            return unopened(name, error);
        }
    }

    async function readArchive(name: string, bytes: Uint8Array, own: ReadOptions): Promise<FileOutcome[]> {
        const inside: FileOutcome[] = [];
        // Sheets are slow to read, so they wait until the archive is known to be within its limits.
        const sheets: [string, Uint8Array][] = [];
        const take = async (entry: string, content: Uint8Array) => {
            if (isFit(content) || otherKindProblem(content)) inside.push(await read(entry, content, own));
            else sheets.push([entry, content]);
        };
        await unpack(name, bytes, take, partOf(own.checkpoint, 0, 0.8));
        const reading = partOf(own.checkpoint, 0.8, 1);
        for (const [index, [entry, content]] of sheets.entries()) {
            const checkpoint = partOf(reading, index / sheets.length, (index + 1) / sheets.length);
            inside.push(await read(entry, content, { ...own, checkpoint }));
            await checkpoint?.(1);
        }
        if (inside.length === 1) return inside;
        const kept = inside.filter((outcome) => !isOtherFile(outcome));
        if (kept.every(isOtherActivity)) {
            throw new Refusal(`This archive holds ${formatCount(inside.length, 'file')}, and no pool swim.`);
        }
        otherFiles += inside.length - kept.length;
        return kept;
    }

    for (const [index, file] of files.entries()) {
        const own = {
            ...options,
            checkpoint: partOf(options.checkpoint, index / files.length, (index + 1) / files.length),
        };
        try {
            const bytes = await bytesOf(file);
            outcomes.push(
                ...(packingOf(bytes)
                    ? await readArchive(file.name, bytes, own)
                    : [await read(file.name, bytes, own)]),
            );
        } catch (error) {
            outcomes.push(unopened(file.name, error));
        }
        await own.checkpoint?.(1);
    }
    const listed = outcomes.length === 1 ? outcomes : outcomes.filter((outcome) => !isOtherActivity(outcome));
    return { outcomes: listed, otherActivities: outcomes.length - listed.length, otherFiles };
}
