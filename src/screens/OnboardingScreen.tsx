/** First launch: the usual pool and the unit, then an optional reference pace. Or a backup instead. */
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Mark from '../components/common/Mark';
import Notice from '../components/common/Notice';
import Page from '../components/common/Page';
import Row from '../components/common/Row';
import Stack from '../components/common/Stack';
import PaceStep from '../components/onboarding/PaceStep';
import PoolStep from '../components/onboarding/PoolStep';
import { useOpenWith } from '../hooks/app/useIncomingFile';
import { useSaveProfile } from '../hooks/mutations/useSaveProfile';
import { useRoutes } from '../hooks/ui/useRoutes';
import { themedStyles } from '../hooks/ui/useTheme';
import type { Profile } from '../models/profile';
import { referencePaceProblem } from '../models/validation';
import { useIncomingFileStore } from '../stores/incomingFileStore';
import { radius, space } from '../theme';
import { secondsOfEntry } from '../utils/padEntry';
import { toMetricPace } from '../utils/units';

const STEPS = [1, 2];

export default function OnboardingScreen() {
    const styles = useStyles();
    const routes = useRoutes();
    const isFileWaiting = useIncomingFileStore(({ incoming }) => incoming?.route === 'Import');
    useOpenWith();
    const saveProfile = useSaveProfile();
    const [step, setStep] = useState(1);
    const [place, setPlace] = useState<Pick<Profile, 'pool' | 'unit'>>({
        pool: { length: 25, unit: 'm' },
        unit: 'm',
    });
    const [paceEntry, setPaceEntry] = useState('');
    const [hasTried, setTried] = useState(false);

    const paceSec = paceEntry === '' ? null : secondsOfEntry(paceEntry);
    const problem = paceSec === null ? null : referencePaceProblem(paceSec);
    const finish = () =>
        problem
            ? setTried(true)
            : saveProfile({ ...place, manualPaceSecPer100M: paceSec && toMetricPace(paceSec, place.unit) });
    const footer =
        step === 1 ? (
            <Button label="Continue" onPress={() => setStep(2)} />
        ) : (
            <>
                <Button compact look="link" label="Back" onPress={() => setStep(1)} />
                <Button label="Get started" onPress={finish} />
            </>
        );
    return (
        <Page footer={footer}>
            <Row gap="md" style={styles.brand}>
                <Mark size={52} />
                <Stack grow>
                    <AppText variant="title">Lanenote</AppText>
                    <AppText variant="small" ink="secondary">
                        A score and a briefing for every swim
                    </AppText>
                </Stack>
            </Row>
            <Row accessible role="img" aria-label={`Step ${step} of ${STEPS.length}`} style={styles.steps}>
                {STEPS.map((number) => (
                    <View key={number} style={[styles.segment, number <= step && styles.reached]} />
                ))}
            </Row>
            {isFileWaiting && (
                <Notice
                    icon="file-clock-outline"
                    ink="accent"
                    title="Your file opens after these two steps"
                />
            )}
            {step === 1 ? (
                <>
                    <PoolStep {...place} onChange={setPlace} />
                    <View style={styles.restore}>
                        <Button
                            compact
                            look="link"
                            label="Restore a backup"
                            onPress={() => routes.navigate('Restore')}
                        />
                    </View>
                </>
            ) : (
                <PaceStep
                    unit={place.unit}
                    entry={paceEntry}
                    problem={hasTried ? problem : null}
                    onChange={setPaceEntry}
                    onBack={() => setStep(1)}
                />
            )}
        </Page>
    );
}

const useStyles = themedStyles((colors) => ({
    brand: { marginTop: space.xl },
    restore: { marginTop: 'auto' },
    steps: { marginVertical: space.sm },
    segment: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.line },
    reached: { backgroundColor: colors.accent },
}));
