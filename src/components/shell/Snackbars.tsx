/** Where short messages appear, above the tab bar and the pinned buttons. */
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { themedStyles } from '../../hooks/ui/useTheme';
import { hideToast, type ToastAction } from '../../services/device/toasts';
import { column, radius, space } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Row from '../common/Row';

const ABOVE_THE_BUTTONS = 148;

type SnackbarProps = ToastConfigParams<{ action?: ToastAction }>;

function Snackbar({ type, text1, isVisible, props: { action } }: SnackbarProps) {
    const styles = useStyles();
    // A hidden toast is only moved off screen, where a screen reader would still find it.
    if (!isVisible) return null;
    const isError = type === 'error';
    return (
        <View style={styles.column}>
            <Row
                collapsable={false}
                role="alert"
                aria-live="polite"
                style={[styles.bar, isError && styles.error]}
            >
                <Icon
                    name={isError ? 'alert-circle-outline' : 'check-circle-outline'}
                    ink={isError ? 'danger' : 'accent'}
                />
                <AppText variant="label" grow style={styles.text}>
                    {text1}
                </AppText>
                {action && (
                    <Button
                        label={action.label}
                        look="link"
                        compact
                        onPress={() => {
                            hideToast();
                            action.onPress();
                        }}
                    />
                )}
            </Row>
        </View>
    );
}

const snackbar = (props: SnackbarProps) => <Snackbar {...props} />;
const CONFIG = { info: snackbar, error: snackbar };

export default function Snackbars() {
    return (
        <Toast
            config={CONFIG}
            type="info"
            position="bottom"
            bottomOffset={useSafeAreaInsets().bottom + ABOVE_THE_BUTTONS}
        />
    );
}

const useStyles = themedStyles((colors) => ({
    column: { ...column, paddingHorizontal: space.lg },
    bar: {
        paddingLeft: space.lg,
        paddingRight: space.sm,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.accentMuted,
        backgroundColor: colors.raised,
    },
    error: { borderColor: colors.danger },
    text: { paddingVertical: space.lg },
}));
