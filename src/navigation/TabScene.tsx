/** One tab's screen, inside its own error boundary. */
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Boundary from '../components/shell/Boundary';

export default function TabScene({ children }: { children: ReactNode }) {
    // A browser keeps the other tabs underneath, where the Tab key would still reach their buttons.
    const isCovered = !useIsFocused() && Platform.OS === 'web';
    return (
        <View style={isCovered ? styles.covered : styles.scene}>
            <Boundary>{children}</Boundary>
        </View>
    );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: { display: 'none' } });
