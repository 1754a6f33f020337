/** The system's file picker. */
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from '../dependencies';
import type { SwimFile } from '../import/readSwimFile';

/** iOS hands over temporary copies. Android hands over the swimmer's own files, which must never be deleted. */
const copies: File[] = [];

function swimFileOf({ name, uri, size, file: browserFile }: DocumentPickerAsset): SwimFile {
    if (Platform.OS === 'web' && browserFile) {
        return {
            name,
            size: browserFile.size,
            bytes: async () => new Uint8Array(await browserFile.arrayBuffer()),
        };
    }
    const file = new File(uri);
    if (Platform.OS === 'ios') copies.push(file);
    return { name, size: size ?? file.size, bytes: () => file.bytes() };
}

export const filePicker: FilePicker = {
    async pick() {
        const { assets } = await getDocumentAsync({
            // Phones know no type for FIT, so any filter would grey those files out.
            type: '*/*',
            multiple: true,
            // Either of these would read every file before its size could be checked.
            base64: false,
            copyToCacheDirectory: false,
        });
        return assets?.map(swimFileOf) ?? [];
    },

    forget() {
        for (const copy of copies.splice(0)) if (copy.exists) copy.delete();
    },
};
