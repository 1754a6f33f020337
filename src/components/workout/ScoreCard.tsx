/** The Swim Score, its three parts, and what each part stands on. */
import { StyleSheet } from 'react-native';
import { explainScore } from '../../analysis/metrics/scoreWords';
import { SOURCE_NAMES } from '../../data/labels';
import { useProfile } from '../../hooks/queries/useProfile';
import type { WorkoutDetail } from '../../models/views';
import { formatPool } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import ScoreRing from '../common/ScoreRing';
import Stack from '../common/Stack';

export default function ScoreCard({ workout, analysis }: WorkoutDetail) {
    const { parts, againstUsual } = explainScore(workout, analysis, useProfile().unit);
    return (
        <Card look="hero">
            <Heading title="Swim Score" term="swim-score">
                <AppText
                    variant="caption"
                    ink="secondary"
                >{`${formatPool(workout.pool)} pool · ${workout.device ?? SOURCE_NAMES[workout.source]}`}</AppText>
            </Heading>
            <Row gap="lg" wrap style={styles.body}>
                <Stack gap="sm" style={styles.ring}>
                    <ScoreRing score={analysis.score.total} size={116} animated />
                    {againstUsual !== null && (
                        <AppText
                            variant="caption"
                            ink={analysis.score.total > (analysis.usualScore ?? 0) ? 'accent' : 'secondary'}
                        >
                            {againstUsual}
                        </AppText>
                    )}
                </Stack>
                <Stack gap="sm" style={styles.parts}>
                    {parts.map(({ name, points, outOf, basis }) => (
                        <Stack key={name} style={styles.part}>
                            <Row spread wrap gap="none">
                                <AppText variant="label">{name}</AppText>
                                <AppText variant="caption" ink="secondary">
                                    <AppText variant="label">{points}</AppText>
                                    {` / ${outOf}`}
                                </AppText>
                            </Row>
                            <ProgressBar
                                label={`${name} points`}
                                share={points / outOf}
                                height={5}
                                animated
                            />
                            <AppText variant="caption" ink="secondary">
                                {basis}
                            </AppText>
                        </Stack>
                    ))}
                </Stack>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    body: { justifyContent: 'center' },
    ring: { alignItems: 'center' },
    parts: { flexGrow: 1, flexBasis: 160 },
    part: { gap: 2 },
});
