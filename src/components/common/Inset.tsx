/** A panel set into a card. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/ui/useTheme';
import { radius, space } from '../../theme';

interface InsetProps {
    tinted?: boolean;
    children: ReactNode;
}

export default function Inset({ tinted, children }: InsetProps) {
    const styles = useStyles();
    return <View style={[styles.panel, tinted && styles.tinted]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
    panel: { gap: space.sm, padding: space.md, borderRadius: radius.tile, backgroundColor: colors.page },
    tinted: { backgroundColor: colors.accentTint },
}));
