/** An icon from the one Material set. It is decoration: whatever holds it carries the label. */
import { useColors } from '../../hooks/ui/useTheme';
import { type Ink } from '../../theme';
import { type IconName, IconSet } from '../../theme/icons';

export type { IconName };

interface IconProps {
    name: IconName;
    size?: number;
    ink?: Ink;
}

export default function Icon({ name, size = 20, ink = 'secondary' }: IconProps) {
    const colors = useColors();
    return <IconSet name={name} size={size} color={colors[ink]} aria-hidden />;
}
