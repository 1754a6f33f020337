/** Saves a file where the swimmer chooses: in a folder on a phone, and as a download in a browser. */
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { Cancelled, Refusal } from '../../models/errors';
import { isStorageFull } from '../database/storageFaults';
import type { OutgoingFile, SavedFile } from '../dependencies';

/** What iOS and Android reject with when the folder picker is closed. */
const CANCELLED_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

const NO_ROOM = 'Storage is full there, so the file wasn’t saved. Free some space, or choose another folder.';
const NOT_KEPT = 'That folder didn’t keep the file whole, so it wasn’t saved. Choose another folder.';

const DOWNLOAD_GRACE_MS = 60_000;

function download({ title, extension, mimeType, bytes }: OutgoingFile): SavedFile {
    const link = document.createElement('a');
    link.download = title + extension;
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
    return { name: link.download, isDownload: true };
}

function pickFolder(): Promise<Directory> {
    return Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
        throw CANCELLED_CODES.includes(error.code) ? new Cancelled() : error;
    });
}

/** An earlier file is never overwritten. iOS refuses a name that is taken, and Android spoils its extension. */
function freeName(folder: Directory, { title, extension }: OutgoingFile): string {
    const taken = new Set(folder.list().map(({ name }) => name));
    let name = title + extension;
    for (let copy = 2; taken.has(name); copy++) name = `${title}-${copy}${extension}`;
    return name;
}

async function writeInto(folder: Directory, outgoing: OutgoingFile): Promise<SavedFile> {
    const name = freeName(folder, outgoing);
    const file = folder.createFile(name, outgoing.mimeType);
    try {
        file.write(outgoing.bytes);
        const kept = await file.bytes();
        if (kept.length !== outgoing.bytes.length || kept.some((byte, at) => byte !== outgoing.bytes[at]))
            throw new Refusal(NOT_KEPT);
    } catch (error) {
        if (file.exists) file.delete();
        throw error;
    }
    return { name, isDownload: false };
}

export async function saveFile(outgoing: OutgoingFile): Promise<SavedFile> {
    if (Platform.OS === 'web') return download(outgoing);
    return writeInto(await pickFolder(), outgoing).catch((error: unknown) => {
        throw isStorageFull(error) ? new Refusal(NO_ROOM, { cause: error }) : error;
    });
}
