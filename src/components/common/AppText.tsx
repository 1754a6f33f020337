/** All of the app's text. */
import { Children } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { type Ink, typography } from '../../theme';
import { keepTogether } from '../../utils/keepTogether';

export interface AppTextProps extends TextProps {
    variant?: keyof typeof typography;
    ink?: Ink;
    align?: 'center' | 'right';
    /** Takes the spare width of its row. */
    grow?: boolean;
    /** Digits of equal width, for columns. */
    tabular?: boolean;
}

export default function AppText({
    variant = 'body',
    ink = 'text',
    align,
    grow,
    tabular,
    style,
    children,
    ...props
}: AppTextProps) {
    const colors = useColors();
    return (
        <Text
            maxFontSizeMultiplier={2}
            {...props}
            style={[
                styles.text,
                typography[variant],
                { color: colors[ink], textAlign: align },
                grow && styles.grow,
                tabular && styles.tabular,
                style,
            ]}
        >
            {Children.map(children, (child) => (typeof child === 'string' ? keepTogether(child) : child))}
        </Text>
    );
}

const styles = StyleSheet.create({
    text: { flexShrink: 1 },
    grow: { flexGrow: 1 },
    tabular: { fontVariant: ['tabular-nums'] },
});
