/** One large choice in a list of them. */
import { themedStyles } from '../../hooks/ui/useTheme';
import { radius, space } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Tap from '../common/Tap';

interface OptionProps {
    label: string;
    detail?: string;
    isChosen: boolean;
    onPress(): unknown;
}

export default function Option({ label, detail, isChosen, onPress }: OptionProps) {
    const styles = useStyles();
    return (
        <Tap
            role="radio"
            aria-checked={isChosen}
            onPress={onPress}
            style={[styles.option, isChosen && styles.chosen]}
        >
            <Stack grow>
                <AppText variant="strong">{label}</AppText>
                {detail ? (
                    <AppText variant="small" ink="secondary">
                        {detail}
                    </AppText>
                ) : null}
            </Stack>
            <Icon
                name={isChosen ? 'check-circle' : 'circle-outline'}
                size={24}
                ink={isChosen ? 'accent' : 'secondary'}
            />
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radius.card,
        borderWidth: 2,
        borderColor: colors.raised,
        backgroundColor: colors.card,
    },
    chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
