/** Opens a web page outside the app. */
import { Linking } from 'react-native';
import { showError } from './toasts';

export function openAddress(address: string): Promise<void> {
    return Linking.openURL(address).catch((error: unknown) =>
        showError(error, 'That page couldn’t be opened.'),
    );
}
