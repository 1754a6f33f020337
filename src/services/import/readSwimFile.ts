/** From a file's bytes to validated swims. The content decides what kind of file it is. */
import { Refusal } from '../../models/errors';
import type { FileReading, ReadOptions } from '../../models/fileReading';
import { MAX_FILE_BYTES, MAX_FILE_MB } from '../../models/limits';
import { validateSwim } from '../../models/validation';
import { readCsv } from './csv/readCsv';
import { isFit } from './fit/decode';
import { readFit } from './fit/readFit';
import { otherKindProblem } from './otherKinds';

/** A file that is not read until its size has been checked. */
export interface SwimFile {
    name: string;
    size: number;
    bytes(): Promise<Uint8Array>;
}

async function readByKind(bytes: Uint8Array, options: ReadOptions): Promise<FileReading> {
    if (isFit(bytes)) return { swims: readFit(bytes, options), strokesPer: null };
    const problem = otherKindProblem(bytes);
    if (problem) throw new Refusal(problem);
    return readCsv(new TextDecoder().decode(bytes), options);
}

export async function readSwimFile(file: SwimFile, options: ReadOptions): Promise<FileReading> {
    if (file.size > MAX_FILE_BYTES) {
        throw new Refusal(`This file is over ${MAX_FILE_MB} MB, which is more than Lanenote reads.`);
    }
    const reading = await readByKind(await file.bytes(), options);
    for (const swim of reading.swims) validateSwim(swim, options.now);
    reading.swims.sort((a, b) => (a.startAt ?? 0) - (b.startAt ?? 0));
    return reading;
}
