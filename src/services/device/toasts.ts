/** Short messages at the foot of the screen. */
import Toast from 'react-native-toast-message';
import { Refusal } from '../../models/errors';
import { announce } from './announce';

export interface ToastAction {
    label: string;
    onPress(): unknown;
}

const SHORT_MS = 3500;
const LONG_MS = 7000;

let offered: ToastAction | undefined;

/** The action of the toast that is showing. */
export function offeredAction(): ToastAction | undefined {
    return offered;
}

function show(type: 'info' | 'error', text1: string, action?: ToastAction): void {
    offered = action;
    Toast.show({
        onHide: () => (offered = undefined),
        type,
        text1,
        props: { action },
        visibilityTime: action || type === 'error' ? LONG_MS : SHORT_MS,
    });
    announce(text1);
}

export function showToast(message: string, action?: ToastAction): void {
    show('info', message, action);
}

/** A refusal speaks for itself. Anything else is a fault, whose details belong in the log and not on screen. */
export function showError(error: unknown, otherwise: string, action?: ToastAction): void {
    if (!(error instanceof Refusal)) console.error(error);
    show('error', error instanceof Refusal ? error.message : otherwise, action);
}

export function hideToast(): void {
    offered = undefined;
    Toast.hide();
}
