/** Gives the app its palette: the phone's light or dark, unless the swimmer chose one. */
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance, Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { useFlagsIn } from '../../hooks/app/useFlag';
import { PaletteContext } from '../../hooks/ui/useTheme';
import type { KeyValueStore } from '../../services/dependencies';
import { PALETTES } from '../../theme';

export default function Theme({ store, children }: { store: KeyValueStore; children: ReactNode }) {
    const flags = useFlagsIn(store);
    const chosen = flags.theme === 'phone' ? null : flags.theme;
    const onPhone = useColorScheme() === 'light' ? 'light' : 'dark';
    const colors = PALETTES[chosen ?? onPhone];

    useEffect(() => {
        // What the system draws, such as its pickers and scroll bars, follows the choice too.
        if (Platform.OS === 'web') document.documentElement.style.colorScheme = chosen ?? 'light dark';
        else Appearance.setColorScheme(chosen ?? 'unspecified');
    }, [chosen]);

    useEffect(() => {
        setBackgroundColorAsync(colors.page).catch(console.error);
    }, [colors]);

    return (
        <PaletteContext value={colors}>
            <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
            <View style={[styles.app, { backgroundColor: colors.page }]}>{children}</View>
        </PaletteContext>
    );
}

const styles = StyleSheet.create({ app: { flex: 1, overflow: 'hidden' } });
