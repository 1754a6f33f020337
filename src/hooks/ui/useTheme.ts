/** The palette in use, and styles that follow it. */
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, PALETTES } from '../../theme';

export const PaletteContext = createContext(PALETTES.dark);

export function useColors(): Palette {
    return use(PaletteContext);
}

/** Gives a hook for a style sheet, which is made once for each palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(stylesOf: (colors: Palette) => T): () => T {
    const sheets: Partial<Record<Palette['scheme'], T>> = {};
    return function useStyles() {
        const colors = useColors();
        return (sheets[colors.scheme] ??= StyleSheet.create(stylesOf(colors)));
    };
}
