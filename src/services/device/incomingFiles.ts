/** Files that the swimmer picks, or opens with Lanenote from another app. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { SwimFile } from '../import/readSwimFile';

function phoneFile(uri: string, name?: string, size?: number): SwimFile {
    const file = new File(uri);
    return { name: name ?? file.name, size: size ?? file.size, bytes: () => file.bytes() };
}

export function browserFile(file: globalThis.File): SwimFile {
    return { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

export async function pickFiles({ multiple } = { multiple: true }): Promise<SwimFile[]> {
    const { assets } = await getDocumentAsync({
        // Phones know no type for FIT, so any filter would grey those files out.
        type: '*/*',
        multiple,
        // Either of these would read every file before its size could be checked.
        base64: false,
        copyToCacheDirectory: false,
    });
    return (assets ?? []).map(({ file, uri, name, size }) =>
        file ? browserFile(file) : phoneFile(uri, name, size),
    );
}

export function watchOpenedFiles(onFile: (file: SwimFile) => void): () => void {
    if (Platform.OS === 'web') return () => {};
    const scheme = Platform.OS === 'ios' ? 'file:' : 'content:';
    const take = (url: string | null) => {
        // Otherwise the same file would come again whenever the app is mounted.
        clearInitialURL();
        if (url?.startsWith(scheme)) onFile(phoneFile(url));
    };
    take(getLinkingURL());
    const links = addEventListener('url', ({ url }) => take(url));
    return () => links.remove();
}

/**
 * iOS hands over copies: of opened files in Documents/Inbox, and of picked ones in tmp/<bundle id>-Inbox.
 * Android hands over the swimmer's own files, which must never be deleted.
 */
export function forgetCopies(): void {
    if (Platform.OS !== 'ios') return;
    const parents = [Paths.document, new Directory(Paths.document.parentDirectory, 'tmp')];
    for (const entry of parents.flatMap((parent) => (parent.exists ? parent.list() : []))) {
        if (entry instanceof Directory && entry.name.endsWith('Inbox'))
            for (const copy of entry.list()) copy.delete();
    }
}
