/** A button that is only an icon. */
import { themedStyles } from '../../hooks/ui/useTheme';
import { type Ink, radius } from '../../theme';
import Icon, { type IconName } from './Icon';
import Tap from './Tap';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress(): unknown;
    ink?: Ink;
    raised?: boolean;
    repeatable?: boolean;
    disabled?: boolean;
}

export default function IconButton({ icon, label, ink = 'text', raised, ...props }: IconButtonProps) {
    const styles = useStyles();
    return (
        <Tap {...props} aria-label={label} style={[styles.button, raised && styles.raised]}>
            <Icon name={icon} size={24} ink={ink} />
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    button: { alignItems: 'center', borderRadius: radius.tile },
    raised: { backgroundColor: colors.raised },
}));
