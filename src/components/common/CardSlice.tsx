/** One row's share of a card, for lists too long to draw as one `ListGroup`. */
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../../hooks/ui/useTheme';
import { radius, space } from '../../theme';
import Divider from './Divider';

export interface PlaceOnCard {
    isFirst: boolean;
    isLast: boolean;
}

interface CardSliceProps extends PlaceOnCard {
    /** Whether a line parts it from the row above. */
    hasLine?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export default function CardSlice({ isFirst, isLast, hasLine = !isFirst, style, children }: CardSliceProps) {
    const styles = useStyles();
    return (
        <View style={[styles.slice, isFirst && styles.first, isLast && styles.last, style]}>
            {hasLine && (
                <View style={styles.between}>
                    <Divider />
                </View>
            )}
            {children}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    slice: {
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.raised,
        backgroundColor: colors.card,
        overflow: 'hidden',
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
    between: { paddingHorizontal: space.md },
}));
