/** A file on disk, as the importer takes it. */
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { SwimFile } from '../src/services/import/readSwimFile';

export async function diskFile(path: string): Promise<SwimFile> {
    return { name: basename(path), size: (await stat(path)).size, bytes: () => readFile(path) };
}
