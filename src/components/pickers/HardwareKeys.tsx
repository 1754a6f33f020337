/** Lets a real keyboard drive the number pad. */
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import type { PadKey } from '../../utils/padEntry';

interface HardwareKeysProps {
    onKey(key: PadKey): void;
    onEnter(): void;
}

function padKeyOf(key: string): PadKey | null {
    if (key === 'Backspace' || key === 'Delete') return 'delete';
    if (key === '.' || key === ',') return '.';
    return /^\d$/.test(key) ? (key as PadKey) : null;
}

export default function HardwareKeys({ onKey, onEnter }: HardwareKeysProps) {
    const press = (key: string) => {
        const padKey = padKeyOf(key);
        if (padKey) onKey(padKey);
    };

    const onBrowserKey = useEffectEvent((event: KeyboardEvent) => {
        if (event.ctrlKey || event.metaKey || event.altKey) return;
        const button = document.activeElement?.closest('button');
        // Typing takes the focus off a button. Otherwise Enter and Tab belong to that button.
        if (padKeyOf(event.key)) button?.blur();
        else if ((event.key === 'Enter' || (event.key === 'Tab' && !event.shiftKey)) && !button) onEnter();
        press(event.key);
    });
    useEffect(() => {
        if (Platform.OS !== 'web') return;
        const listener = (event: KeyboardEvent) => onBrowserKey(event);
        window.addEventListener('keydown', listener, true);
        return () => window.removeEventListener('keydown', listener, true);
    }, []);
    if (Platform.OS === 'web') return null;

    // On a phone only a focused field hears a keyboard. Android reports digits as text, and never as key presses.
    return (
        <TextInput
            autoFocus
            aria-hidden
            caretHidden
            showSoftInputOnFocus={false}
            submitBehavior="submit"
            value=" "
            onChangeText={(text) => press(text.at(-1) ?? 'Backspace')}
            onSubmitEditing={onEnter}
            style={styles.unseen}
        />
    );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
