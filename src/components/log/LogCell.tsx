/** One cell of the manual log. */
import { themedStyles } from '../../hooks/ui/useTheme';
import { fonts, radius } from '../../theme';
import AppText from '../common/AppText';
import Tap from '../common/Tap';

interface LogCellProps {
    name: string;
    text: string;
    /** A small word above the text, such as the "on" of a send-off. */
    prefix?: string;
    weight: number;
    /** The swimmer didn't give it: it is a default, an estimate or a suggestion. */
    isFaint: boolean;
    isFocused?: boolean;
    isWrong?: boolean;
    onPress(): void;
}

const LONG_TEXT = 5;

export default function LogCell({
    name,
    text,
    prefix,
    weight,
    isFaint,
    isFocused,
    isWrong,
    onPress,
}: LogCellProps) {
    const styles = useStyles();
    return (
        <Tap
            aria-label={`${name}: ${text}`}
            onPress={onPress}
            style={[styles.cell, { flex: weight }, isFocused && styles.focused, isWrong && styles.wrong]}
        >
            {prefix && (
                <AppText variant="caption" ink="secondary" maxFontSizeMultiplier={1} style={styles.prefix}>
                    {prefix}
                </AppText>
            )}
            <AppText
                variant={text.length > LONG_TEXT ? 'caption' : 'small'}
                ink={isFaint ? 'secondary' : 'text'}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={!isFaint && styles.typed}
            >
                {text}
            </AppText>
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    cell: {
        alignItems: 'center',
        borderRadius: radius.tile,
        borderWidth: 2,
        borderColor: colors.page,
        backgroundColor: colors.page,
    },
    focused: { borderColor: colors.accent },
    wrong: { borderColor: colors.danger },
    prefix: { lineHeight: 13, marginBottom: -2 },
    typed: { fontFamily: fonts.extrabold },
}));
