/** The app's one button, in its few looks. */
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { themedStyles, useColors } from '../../hooks/ui/useTheme';
import { fonts, type Ink, type Palette, radius, space } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Tap from './Tap';

const LOOKS = {
    primary: { fill: 'accent', ink: 'onAccent' },
    secondary: { fill: 'raised', ink: 'text' },
    gold: { fill: 'gold', ink: 'onAccent' },
    danger: { fill: 'danger', ink: 'onAccent' },
    link: { fill: null, ink: 'accent' },
    dangerLink: { fill: null, ink: 'danger' },
} as const satisfies Record<string, { fill: keyof Palette | null; ink: Ink }>;

interface ButtonProps {
    label: string;
    onPress(): unknown;
    look?: keyof typeof LOOKS;
    icon?: IconName;
    /** For use inside a card. */
    compact?: boolean;
    /** For a wet hand at the poolside. */
    large?: boolean;
    /** Shares its row with the other buttons in it. */
    grow?: boolean;
    disabled?: boolean;
}

export default function Button({
    label,
    look = 'primary',
    icon,
    compact,
    large,
    grow,
    ...props
}: ButtonProps) {
    const colors = useColors();
    const styles = useStyles();
    const { fill, ink } = LOOKS[look];
    return (
        <Tap
            {...props}
            aria-label={label}
            style={[
                styles.button,
                fill && { backgroundColor: colors[fill] },
                !compact && styles.tall,
                large && styles.large,
                look === 'primary' && styles.glow,
                grow && styles.grow,
            ]}
        >
            {look === 'primary' && (
                <LinearGradient
                    colors={[colors.accent, colors.accentEnd]}
                    start={{ x: 0, y: 0 }}
                    end={{ x: 1, y: 0 }}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {icon && <Icon name={icon} ink={ink} size={compact ? 18 : 20} />}
            <AppText
                variant={compact ? 'label' : large ? 'title' : 'strong'}
                ink={ink}
                align="center"
                style={fill && styles.filledLabel}
            >
                {label}
            </AppText>
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        maxWidth: '100%',
        borderRadius: radius.button,
        overflow: 'hidden',
    },
    glow: { boxShadow: `0 4px 14px ${colors.glow}` },
    filledLabel: { fontFamily: fonts.extrabold },
    large: { minHeight: 76 },
    tall: { minHeight: 54 },
    grow: { flexGrow: 1, minWidth: '42%' },
}));
