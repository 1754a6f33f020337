/** An icon on a raised square. */
import { View } from 'react-native';
import { themedStyles } from '../../hooks/ui/useTheme';
import { type Ink } from '../../theme';
import Icon, { type IconName } from './Icon';

interface IconTileProps {
    name: IconName;
    ink?: Ink;
    size?: number;
}

export default function IconTile({ name, ink = 'accent', size = 38 }: IconTileProps) {
    const styles = useStyles();
    return (
        <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
            <Icon name={name} ink={ink} size={Math.round(size * 0.53)} />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised },
}));
