/** A zone's colour, always with its label. */
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import type { Zone } from '../../models/zone';
import { radius, space } from '../../theme';
import AppText from './AppText';

export default function ZoneBadge({ zone }: { zone: Zone }) {
    const colors = useColors();
    return (
        <View style={[styles.badge, { backgroundColor: colors.zones[zone] }]}>
            <AppText variant="badge" ink="onAccent" align="center">{`Z${zone}`}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { minWidth: 28, paddingHorizontal: space.xs, paddingVertical: 2, borderRadius: radius.small },
});
