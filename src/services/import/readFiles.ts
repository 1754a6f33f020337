/** Reads many files for one preview. One bad file doesn't stop the others. */
import { Cancelled, Refusal } from '../../models/errors';
import {
    DateOrderNeeded,
    type DateOrder,
    type FileReading,
    type ReadOptions,
} from '../../models/fileReading';
import { MAX_FILES_AT_ONCE } from '../../models/limits';
import { partOf } from '../../utils/checkpoints';
import { readSwimFile, type SwimFile } from './readSwimFile';

export interface FileOutcome extends FileReading {
    file: SwimFile;
    /** As the swimmer gave it. */
    dateOrder: DateOrder | null;
    /** Why it gave no swims. */
    refusal: string | null;
    /** A date whose day and month order the swimmer must settle before the file can be read. */
    unclearDate: string | null;
}

export async function readOutcome(
    file: SwimFile,

    options: ReadOptions,
): Promise<FileOutcome> {
    const nothing = {
        file,
        dateOrder: options.dateOrder ?? null,
        swims: [],
        strokesPer: null,
        refusal: null,
        unclearDate: null,
    };
    try {
        return { ...nothing, ...(await readSwimFile(file, options)) };
    } catch (error) {
        if (error instanceof Cancelled) throw error;
        if (error instanceof DateOrderNeeded) return { ...nothing, unclearDate: error.example };
        if (error instanceof Refusal) return { ...nothing, refusal: error.message };
        console.error(error);
        return {
            ...nothing,
            refusal: 'This file could not be opened. Save a copy to this device, and pick that.',
        };
    }
}

export async function readFiles(files: readonly SwimFile[], options: ReadOptions): Promise<FileOutcome[]> {
    if (files.length > MAX_FILES_AT_ONCE) {
        throw new Refusal(
            `Lanenote reads up to ${MAX_FILES_AT_ONCE} files at once, and that was ${files.length}. Pick fewer.`,
        );
    }
    const outcomes: FileOutcome[] = [];
    for (const [index, file] of files.entries()) {
        const checkpoint = partOf(options.checkpoint, index / files.length, (index + 1) / files.length);
        outcomes.push(await readOutcome(file, { ...options, checkpoint }));
        await checkpoint?.(1);
    }
    return outcomes;
}
