/** A line between the parts of a card. */
import { View } from 'react-native';
import { themedStyles } from '../../hooks/ui/useTheme';

export default function Divider() {
    const styles = useStyles();
    return <View style={styles.line} />;
}

const useStyles = themedStyles((colors) => ({ line: { height: 1, backgroundColor: colors.raised } }));
