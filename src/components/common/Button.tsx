/** The app's one button, in its few looks. */
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, fonts, type Ink, radius, space } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Tap from './Tap';

const LOOKS = {
    primary: { fill: colors.accent, ink: 'onAccent' },
    secondary: { fill: colors.raised, ink: 'text' },
    gold: { fill: colors.gold, ink: 'onAccent' },
    danger: { fill: colors.danger, ink: 'onAccent' },
    link: { fill: 'transparent', ink: 'accent' },
    dangerLink: { fill: 'transparent', ink: 'danger' },
} satisfies Record<string, { fill: string; ink: Ink }>;

interface ButtonProps {
    label: string;
    onPress(): unknown;
    look?: keyof typeof LOOKS;
    icon?: IconName;
    /** For use inside a card. */
    compact?: boolean;
    /** Shares its row with the other buttons in it. */
    grow?: boolean;
    disabled?: boolean;
}

export default function Button({ label, look = 'primary', icon, compact, grow, ...props }: ButtonProps) {
    const { fill, ink } = LOOKS[look];
    return (
        <Tap
            {...props}
            aria-label={label}
            style={[
                styles.button,
                { backgroundColor: fill },
                !compact && styles.tall,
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
                variant={compact ? 'label' : 'strong'}
                ink={ink}
                align="center"
                style={fill !== 'transparent' && styles.filledLabel}
            >
                {label}
            </AppText>
        </Tap>
    );
}

const styles = StyleSheet.create({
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
    tall: { minHeight: 54 },
    grow: { flexGrow: 1, minWidth: '42%' },
});
