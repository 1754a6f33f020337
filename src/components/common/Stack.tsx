/** Lays its children one above the other. */
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '../../theme';

interface StackProps extends ViewProps {
    gap?: Space;
    /** Takes the space that its siblings leave. */
    grow?: boolean;
}

export default function Stack({ gap = 'none', grow, style, ...props }: StackProps) {
    return <View {...props} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
