/** Short messages at the foot of the screen. */
import Toast from 'react-native-toast-message';
import { Refusal } from '../models/errors';

export interface ToastAction {
    label: string;
    onPress(): void;
}

const SHORT_MS = 3500;
const LONG_MS = 7000;

export function showToast(text1: string, action?: ToastAction): void {
    Toast.show({ type: 'info', text1, props: { action }, visibilityTime: action ? LONG_MS : SHORT_MS });
}

/** A refusal speaks for itself. Anything else is a fault, whose details belong in the log and not on screen. */
export function showError(error: unknown, otherwise: string, action?: ToastAction): void {
    if (!(error instanceof Refusal)) console.error(error);
    Toast.show({
        type: 'error',
        text1: error instanceof Refusal ? error.message : otherwise,
        props: { action },
        visibilityTime: LONG_MS,
    });
}

export function hideToast(): void {
    Toast.hide();
}
