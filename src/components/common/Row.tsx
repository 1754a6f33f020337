/** Lays its children side by side. */
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '../../theme';

interface RowProps extends ViewProps {
    gap?: Space;
    /** Children that don't fit move to another line. */
    wrap?: boolean;
    /** Pushes the first and last child to the ends. */
    spread?: boolean;
}

export default function Row({ gap = 'sm', wrap, spread, style, ...props }: RowProps) {
    return (
        <View
            {...props}
            style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, spread && styles.spread, style]}
        />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wrap: { flexWrap: 'wrap' },
    spread: { justifyContent: 'space-between' },
});
