/** One cell of the manual log. */
import { themedStyles } from '../../hooks/ui/useTheme';
import { fonts, radius } from '../../theme';
import AppText from '../common/AppText';
import Tap from '../common/Tap';

interface LogCellProps {
    name: string;
    text: string;
    weight: number;
    /** It shows the value of the row above. */
    isGhost: boolean;
    isFocused?: boolean;
    isWrong?: boolean;
    onPress(): void;
}

const LONG_TEXT = 5;

export default function LogCell({ name, text, weight, isGhost, isFocused, isWrong, onPress }: LogCellProps) {
    const styles = useStyles();
    return (
        <Tap
            aria-label={`${name}: ${text}`}
            onPress={onPress}
            style={[styles.cell, { flex: weight }, isWrong && styles.wrong, isFocused && styles.focused]}
        >
            <AppText
                variant={text.length > LONG_TEXT ? 'caption' : 'small'}
                ink={isGhost ? 'secondary' : 'text'}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={!isGhost && styles.typed}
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
    typed: { fontFamily: fonts.extrabold },
}));
