/** A labelled field for the system keyboard, with its hint or its error under it. */
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { themedStyles, useColors } from '../../hooks/ui/useTheme';
import type { Problem } from '../../models/validation';
import { fonts, radius, space } from '../../theme';
import AppText from './AppText';
import FieldNote from './FieldNote';
import { InSheet } from './Sheet';
import Stack from './Stack';

export interface TextFieldProps extends TextInputProps {
    label: string;
    hint?: string;
    problem?: Problem;
}

export default function TextField({ label, hint, problem, ...input }: TextFieldProps) {
    const colors = useColors();
    const styles = useStyles();
    // On a phone, a sheet rises above the keyboard only for its library's own field.
    const Input = use(InSheet) && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
    const [isFocused, setFocused] = useState(false);
    return (
        <Stack gap="xs">
            <AppText variant="label">{label}</AppText>
            <Input
                aria-label={label}
                autoCapitalize="none"
                autoCorrect={false}
                keyboardAppearance={colors.scheme}
                maxFontSizeMultiplier={2}
                placeholderTextColor={colors.secondary}
                selectionColor={colors.accent}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                {...input}
                style={[
                    styles.input,
                    input.multiline && styles.lines,
                    isFocused && styles.focused,
                    Boolean(problem) && styles.wrong,
                ]}
            />
            <FieldNote hint={hint} problem={problem} />
        </Stack>
    );
}

const useStyles = themedStyles((colors) => ({
    input: {
        minHeight: 52,
        paddingHorizontal: space.lg,
        borderRadius: radius.tile,
        borderWidth: 2,
        borderColor: colors.line,
        backgroundColor: colors.card,
        color: colors.text,
        fontFamily: fonts.semibold,
        fontSize: 16,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    lines: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
    focused: { borderColor: colors.accent },
    wrong: { borderColor: colors.danger },
}));
