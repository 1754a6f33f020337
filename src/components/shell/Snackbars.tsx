/** Where short messages appear, above the tab bar and the pinned buttons. */
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { hideToast, type ToastAction } from '../../services/device/toasts';
import { useTaskStore } from '../../stores/taskStore';
import { colors, column, radius, space } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Row from '../common/Row';

const ABOVE_THE_BUTTONS = 148;

function snackbar({
    type,
    text1,
    isVisible,
    props: { action },
}: ToastConfigParams<{ action?: ToastAction }>) {
    // A hidden toast is only moved off screen, where a screen reader would still find it.
    if (!isVisible) return null;
    const isError = type === 'error';
    return (
        <View style={styles.column}>
            <Row role="alert" aria-live="polite" style={[styles.bar, isError && styles.error]}>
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
                            // It would be ignored during another task, and then the offer would be gone.
                            if (useTaskStore.getState().task) return;
                            hideToast();
                            action.onPress();
                        }}
                    />
                )}
            </Row>
        </View>
    );
}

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

const styles = StyleSheet.create({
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
});
