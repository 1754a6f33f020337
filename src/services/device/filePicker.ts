/** The system's file picker. */
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from '../appParts';
import type { SwimFile } from '../import/readSwimFile';

/** Where expo-document-picker puts its copies, on iOS and on Android. */
const COPIES_FOLDER = 'DocumentPicker';

function swimFileOf({ name, uri, file: browserFile }: DocumentPickerAsset): SwimFile {
    if (Platform.OS === 'web' && browserFile) {
        return {
            name,
            size: browserFile.size,
            bytes: async () => new Uint8Array(await browserFile.arrayBuffer()),
        };
    }
    const file = new File(uri);
    return { name, size: file.size, bytes: () => file.bytes() };
}

export const filePicker: FilePicker = {
    async pick() {
        // Phones know no type for FIT, so any filter would grey those files out. Unless `base64` is off, a
        // browser reads every file before its size can be checked.
        const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
        return assets?.map(swimFileOf) ?? [];
    },

    forget() {
        if (Platform.OS === 'web') return;
        const copies = new Directory(Paths.cache, COPIES_FOLDER);
        if (copies.exists) copies.delete();
    },
};
