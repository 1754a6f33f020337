/** While a task runs, keeps the screen awake and other taps out. Once it has taken a moment, shows its progress too. */
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { type Task, useRunningTasks } from '../../hooks/mutations/useTask';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { themedStyles, useColors } from '../../hooks/ui/useTheme';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import KeepAwake from '../common/KeepAwake';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

const UNNOTICED_MS = 400;

function Running({ label, shareDone, cancellable, stop }: Task) {
    const share = useStore(shareDone);
    const cancel = cancellable ? () => stop.abort() : null;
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
            testID="running-task"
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
                    <ProgressBar label={label} share={share} />
                    {cancel && <Button label="Cancel" look="secondary" compact onPress={cancel} />}
                </Card>
            )}
        </View>
    );
}

export default function TaskOverlay() {
    const tasks = useRunningTasks();
    const inFront = tasks.find(({ background }) => !background);
    return (
        <>
            {tasks.length > 0 && <KeepAwake />}
            {inFront && <Running {...inFront} />}
        </>
    );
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
