/** One row's share of a card, for lists too long to draw as one `ListGroup`. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/ui/useTheme';
import { radius, space } from '../../theme';
import Divider from '../common/Divider';

export interface PlaceOnCard {
    isFirst: boolean;
    isLast: boolean;
}

export default function CardSlice({ isFirst, isLast, children }: PlaceOnCard & { children: ReactNode }) {
    const styles = useStyles();
    return (
        <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && (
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
