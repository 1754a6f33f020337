/** The app's one card. With `onPress`, all of it is a button. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { themedStyles, useColors } from '../../hooks/ui/useTheme';
import { radius, space } from '../../theme';
import Tap from './Tap';

interface CardProps {
    children: ReactNode;
    look?: 'plain' | 'hero' | 'gold';
    onPress?: () => unknown;
    style?: StyleProp<ViewStyle>;
}

export default function Card({ children, look = 'plain', onPress, style }: CardProps) {
    const colors = useColors();
    const styles = useStyles();
    const cardStyle = [styles.card, look === 'gold' && styles.gold, style];
    const content = (
        <>
            {look === 'hero' && (
                <LinearGradient
                    colors={[colors.accentTint, colors.card]}
                    start={{ x: 0.2, y: 0 }}
                    end={{ x: 0.6, y: 0.9 }}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {children}
        </>
    );
    return onPress ? (
        <Tap onPress={onPress} style={cardStyle}>
            {content}
        </Tap>
    ) : (
        <View style={cardStyle}>{content}</View>
    );
}

const useStyles = themedStyles((colors) => ({
    card: {
        gap: space.md,
        padding: space.lg,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.raised,
        backgroundColor: colors.card,
        overflow: 'hidden',
    },
    gold: { borderColor: colors.goldMuted },
}));
