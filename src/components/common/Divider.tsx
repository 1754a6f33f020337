/** A line between the parts of a card. */
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

export default function Divider() {
    return <View style={styles.line} />;
}

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: colors.line } });
