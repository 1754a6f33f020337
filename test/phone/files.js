// The native sides of expo-file-system and expo-document-picker, on a disk in memory.
const { Platform } = require('react-native');

const isIos = Platform.OS === 'ios';

/** Where the swimmer's own files are. Android names them through its storage provider. */
const OWN_FOLDER = isIos
    ? 'file:///icloud/Swims/'
    : 'content://com.android.externalstorage.documents/tree/primary%3ASwims/';
const ownUri = (name) => OWN_FOLDER + (isIos ? name : `document/primary%3ASwims%2F${name}`);

const disk = {
    fullError: () =>
        new Error(
            isIos
                ? 'You can’t save the file because there isn’t enough space.'
                : 'write failed: ENOSPC (No space left on device)',
        ),
    reset() {
        Object.assign(disk, {
            /** Address to bytes. A folder exists for as long as it holds a file. */
            files: new Map(),
            isLocked: false,
            /** What a write really leaves in a file. It can throw. */
            onWrite: (bytes) => bytes,
            /** What the swimmer will do in the pickers. */
            namesToPick: [],
            cancelsFolderPicker: false,
        });
    },
};

class FileSystemFile {
    constructor(uri) {
        this.uri = uri;
    }
    validatePath() {}
    get exists() {
        return disk.files.has(this.uri);
    }
    /** A provider that doesn't know the size gives 0 (SAFDocumentFile.kt). */
    get size() {
        return isIos ? disk.files.get(this.uri)?.length : 0;
    }
    async bytes() {
        if (!this.exists) throw new Error(`No such file: ${this.uri}`);
        return disk.files.get(this.uri).slice();
    }
    write(bytes) {
        disk.files.set(this.uri, disk.onWrite(bytes.slice()));
    }
    delete() {
        if (!disk.files.delete(this.uri)) throw new Error('path does not exist');
    }
}

class FileSystemDirectory {
    constructor(uri) {
        this.uri = uri.replace(/\/?$/, '/');
    }
    validatePath() {}
    get exists() {
        return this.listAsRecords().length > 0;
    }
    listAsRecords() {
        const inside = [...disk.files.keys()].filter((uri) => uri.startsWith(this.uri));
        const children = isIos
            ? inside.map((uri) => this.uri + /[^/]+\/?/.exec(uri.slice(this.uri.length)))
            : inside;
        return [...new Set(children)].map((uri) => ({ uri, isDirectory: uri.endsWith('/') }));
    }
    /** iOS refuses a name that is taken (FileSystemPath.swift), and Android's provider numbers it. */
    createFile(name) {
        const isTaken = disk.files.has(ownUri(name));
        if (isTaken && isIos) throw new Error('File already exists');
        const uri = ownUri(isTaken ? `${name}%20(1)` : name);
        disk.files.set(uri, new Uint8Array());
        return { uri };
    }
}

const FileSystem = {
    documentDirectory: 'file:///app/Documents/',
    cacheDirectory: 'file:///app/Library/Caches/',
    FileSystemFile,
    FileSystemDirectory,
    async pickDirectoryAsync() {
        const code = isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
        if (disk.cancelsFolderPicker) throw Object.assign(new Error('Cancelled by the user'), { code });
        return { uri: OWN_FOLDER };
    },
};

/** The address under which the app gets one of the swimmer's files: on iOS, that of a copy. */
function handOver(name, inbox) {
    if (!isIos) return ownUri(name);
    const copy = `file:///app/${inbox}/${name}`;
    disk.files.set(copy, disk.files.get(ownUri(name)));
    return copy;
}

const ExpoDocumentPicker = {
    async getDocumentAsync() {
        const assets = disk.namesToPick.map((name) => ({
            name,
            uri: handOver(name, 'tmp/app.lanenote-Inbox'),
            size: isIos ? disk.files.get(ownUri(name)).length : null,
        }));
        return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
    },
};

module.exports = { disk, ExpoDocumentPicker, FileSystem, handOver, ownUri };
