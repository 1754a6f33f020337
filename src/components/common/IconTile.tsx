/** An icon on a raised square. */
import { StyleSheet, View } from 'react-native';
import { colors, type Ink } from '../../theme';
import Icon, { type IconName } from './Icon';

interface IconTileProps {
    name: IconName;
    ink?: Ink;
    size?: number;
}

export default function IconTile({ name, ink = 'accent', size = 38 }: IconTileProps) {
    return (
        <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
            <Icon name={name} ink={ink} size={Math.round(size * 0.53)} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised },
});
