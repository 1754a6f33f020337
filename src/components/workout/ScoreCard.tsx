/** The Swim Score, the kind of day and the headline, then the score's three parts and what each stands on. */
import { StyleSheet, useWindowDimensions } from 'react-native';
import { briefingOf } from '../../analysis/briefing/briefingOf';
import { explainScore } from '../../analysis/metrics/scoreWords';
import { KIND_NAMES } from '../../analysis/session/notation';
import { SOURCE_NAMES } from '../../data/labels';
import { useProfile } from '../../hooks/queries/useProfile';
import type { SessionKind } from '../../models/session';
import type { WorkoutDetail } from '../../models/views';
import { showTerm } from '../../stores/glossaryStore';
import { formatPool } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Heading from '../common/Heading';
import HelpLabel from '../common/HelpLabel';
import type { IconName } from '../common/Icon';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import ScoreRing from '../common/ScoreRing';
import Stack from '../common/Stack';

const KIND_ICONS: Record<SessionKind, IconName> = {
    endurance: 'waves',
    threshold: 'speedometer',
    sprint: 'lightning-bolt-outline',
    technique: 'target',
    recovery: 'leaf',
    test: 'timer-outline',
};

/** The room that each needs at the usual text size. With less, it wraps to a row of its own. */
const LEAST_WIDTH = { verdict: 140, part: 68, partWithHelp: 92 };

export default function ScoreCard(detail: WorkoutDetail) {
    const { workout, analysis } = detail;
    const { unit } = useProfile();
    const { parts, standing, caveat } = explainScore(detail, unit);
    const { fontScale } = useWindowDimensions();
    const { kind } = analysis.session;
    return (
        <Card look="hero">
            <Heading title="Swim Score" term="swim-score">
                <AppText
                    variant="caption"
                    ink="secondary"
                >{`${formatPool(workout.pool)} pool · ${workout.device ?? SOURCE_NAMES[workout.source]}`}</AppText>
            </Heading>
            <Row gap="lg" wrap>
                <ScoreRing score={analysis.score.total} size={96} animated />
                <Stack gap="xs" style={[styles.verdict, { flexBasis: LEAST_WIDTH.verdict * fontScale }]}>
                    {kind && (
                        <Chip
                            label={`${KIND_NAMES[kind]} day`}
                            icon={KIND_ICONS[kind]}
                            onPress={() => showTerm('kind')}
                        />
                    )}
                    <AppText variant="heading">{briefingOf(workout, analysis, unit).headline}</AppText>
                    {standing && (
                        <AppText variant="caption" ink="secondary">
                            {standing}
                        </AppText>
                    )}
                </Stack>
            </Row>
            <Row gap="md" wrap style={styles.parts}>
                {parts.map(({ part, name, points, outOf, basis }) => {
                    const term = part === 'consistency' ? part : undefined;
                    const minWidth = LEAST_WIDTH[term ? 'partWithHelp' : 'part'] * fontScale;
                    return (
                        <Stack key={part} style={[styles.part, { minWidth }]}>
                            <HelpLabel term={term} ink="text">
                                {name}
                            </HelpLabel>
                            <AppText variant="caption" ink="secondary">
                                <AppText variant="strong">{points}</AppText>
                                {` / ${outOf}`}
                            </AppText>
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
                    );
                })}
            </Row>
            {caveat && (
                <HelpLabel term={workout.totalsOnly ? 'totals-only' : 'estimate'} ink="gold">
                    {caveat}
                </HelpLabel>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    verdict: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
    parts: { alignItems: 'flex-start' },
    part: { flex: 1, gap: 2 },
});
