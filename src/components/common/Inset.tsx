/** A panel set into a card. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';

interface InsetProps {
    tinted?: boolean;
    children: ReactNode;
}

export default function Inset({ tinted, children }: InsetProps) {
    return <View style={[styles.panel, tinted && styles.tinted]}>{children}</View>;
}

const styles = StyleSheet.create({
    panel: { gap: space.sm, padding: space.md, borderRadius: radius.tile, backgroundColor: colors.page },
    tinted: { backgroundColor: colors.accentTint },
});
