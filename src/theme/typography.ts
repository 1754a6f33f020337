/** The text styles, all in Plus Jakarta Sans. */
import type { TextStyle } from 'react-native';

export const fonts = { medium: 'Jakarta500', semibold: 'Jakarta600', extrabold: 'Jakarta800' } as const;

const textStyle = (fontSize: number, fontFamily: string, leading = 1.35): TextStyle => ({
    fontSize,
    fontFamily,
    lineHeight: Math.round(fontSize * leading),
});

export const typography = {
    display: textStyle(28, fonts.extrabold, 1.25),
    title: textStyle(22, fonts.extrabold, 1.28),
    heading: textStyle(19, fonts.extrabold),
    strong: textStyle(16, fonts.extrabold),
    lead: textStyle(16, fonts.semibold),
    body: textStyle(16, fonts.medium, 1.5),
    label: textStyle(14, fonts.semibold),
    small: textStyle(14, fonts.medium, 1.45),
    caption: textStyle(12, fonts.medium, 1.4),
    badge: textStyle(12, fonts.extrabold),
    overline: { ...textStyle(12, fonts.extrabold), letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
