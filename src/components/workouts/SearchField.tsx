/** The field that searches the log. */
import { useState } from 'react';
import { TextInput } from 'react-native';
import { themedStyles, useColors } from '../../hooks/ui/useTheme';
import { fonts, radius, space, TOUCH_TARGET } from '../../theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

interface SearchFieldProps {
    text: string;
    onChange(text: string): void;
}

const LONGEST_QUERY = 200;

export default function SearchField({ text, onChange }: SearchFieldProps) {
    const colors = useColors();
    const styles = useStyles();
    const [isFocused, setFocused] = useState(false);
    return (
        <Row style={[styles.field, isFocused && styles.focused]}>
            <Icon name="magnify" />
            <TextInput
                aria-label="Search workouts"
                placeholder="A set, a note or a month"
                value={text}
                onChangeText={onChange}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                maxLength={LONGEST_QUERY}
                maxFontSizeMultiplier={1.4}
                keyboardAppearance={colors.scheme}
                placeholderTextColor={colors.secondary}
                selectionColor={colors.accent}
                style={styles.input}
            />
            {text !== '' && (
                <IconButton icon="close" ink="secondary" label="Clear search" onPress={() => onChange('')} />
            )}
        </Row>
    );
}

const useStyles = themedStyles((colors) => ({
    field: {
        paddingLeft: space.md,
        borderRadius: radius.tile,
        borderWidth: 2,
        borderColor: colors.raised,
        backgroundColor: colors.raised,
    },
    focused: { borderColor: colors.accent },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        color: colors.text,
        fontFamily: fonts.medium,
        fontSize: 16,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
}));
