/** An icon from the one Material set. It is decoration: whatever holds it carries the label. */
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColors } from '../../hooks/ui/useTheme';
import { type Ink } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    ink?: Ink;
}

export default function Icon({ name, size = 20, ink = 'secondary' }: IconProps) {
    const colors = useColors();
    return <MaterialCommunityIcons name={name} size={size} color={colors[ink]} aria-hidden />;
}
