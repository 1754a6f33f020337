/** From one file's bytes to valid swims. The content decides what kind of file it is. */
import { Refusal } from '../../models/errors';
import { type FileReading, OtherKindOfFile, type ReadOptions } from '../../models/fileReading';
import { MAX_FILE_BYTES, MAX_FILE_MB } from '../../models/limits';
import { recordingProblem, startProblem } from '../../models/validation';
import { partOf } from '../../utils/checkpoints';
import { isFit } from './fit/decode';
import { openFit } from './fit/readFit';
import { openCsv } from './openCsv';
import type { OpenedFile } from './openedFile';
import { otherKindProblem } from './otherKinds';

/** A file that is not read until its size has been checked. */
export interface SwimFile {
    name: string;
    size: number;
    bytes(): Promise<Uint8Array>;
}

/** The share of the work that goes into opening a file, as against reading it. */
const OPENING_SHARE = 0.4;

export async function bytesOf(file: SwimFile): Promise<Uint8Array> {
    // Android gives a size that it doesn't know as 0.
    const bytes = file.size > MAX_FILE_BYTES ? null : await file.bytes();
    if (bytes && bytes.length <= MAX_FILE_BYTES) return bytes;
    throw new Refusal(`This file is over ${MAX_FILE_MB} MB, which is more than Lanenote reads.`);
}

export async function openFile(bytes: Uint8Array, options: ReadOptions): Promise<OpenedFile> {
    if (isFit(bytes)) return openFit(bytes);
    const problem = otherKindProblem(bytes);
    if (problem) throw new OtherKindOfFile(problem);
    return openCsv(new TextDecoder().decode(bytes), {
        ...options,
        checkpoint: partOf(options.checkpoint, 0, OPENING_SHARE),
    });
}

export async function readOpened(opened: OpenedFile, options: ReadOptions): Promise<FileReading> {
    const reading = await opened.read({
        ...options,
        checkpoint: partOf(options.checkpoint, OPENING_SHARE, 1),
    });
    for (const swim of reading.swims) {
        const problem = recordingProblem(swim) ?? startProblem(swim.startAt ?? options.now, options.now);
        if (problem) throw new Refusal(problem);
    }
    reading.swims.sort((a, b) => (a.startAt ?? 0) - (b.startAt ?? 0));
    return reading;
}

/** All three steps, for a file that is no archive. */
export async function readSwimFile(file: SwimFile, options: ReadOptions): Promise<FileReading> {
    return readOpened(await openFile(await bytesOf(file), options), options);
}
