/** While a task runs, keeps other taps out. Once it has taken a moment, shows its progress too. */
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { themedStyles, useColors } from '../../hooks/ui/useTheme';
import { type RunningTask, useTaskStore } from '../../stores/taskStore';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

const UNNOTICED_MS = 400;

function Running({ label, shareDone, cancel }: RunningTask) {
    const colors = useColors();
    const styles = useStyles();
    const [isSlow, setSlow] = useState(false);
    useAndroidBack(() => cancel?.());
    useEffect(() => {
        const timer = setTimeout(() => setSlow(true), UNNOTICED_MS);
        return () => clearTimeout(timer);
    }, []);
    return (
        // On a phone, a view with nothing to draw is otherwise left out, and would block no taps.
        <View
            aria-busy
            accessibilityViewIsModal={isSlow}
            collapsable={false}
            style={[StyleSheet.absoluteFill, isSlow && styles.scrim]}
        >
            {isSlow && (
                <Card style={styles.card}>
                    <Row gap="md" role="status">
                        <ActivityIndicator aria-hidden color={colors.accent} />
                        <AppText variant="strong">{label}</AppText>
                    </Row>
                    <ProgressBar label={label} share={shareDone} />
                    {cancel && <Button label="Cancel" look="secondary" compact onPress={cancel} />}
                </Card>
            )}
        </View>
    );
}

export default function TaskOverlay() {
    const { task } = useTaskStore();
    return task && <Running {...task} />;
}

const useStyles = themedStyles((colors) => ({
    scrim: {
        alignItems: 'center',
        justifyContent: 'center',
        padding: space.xl,
        backgroundColor: colors.scrim,
    },
    card: { width: '100%', maxWidth: 360, gap: space.lg, padding: space.xl },
}));
