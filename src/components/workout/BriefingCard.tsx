/** The briefing, its insight chips, and the next step. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { briefingOf } from '../../analysis/briefing/briefingOf';
import { useProfile } from '../../hooks/queries/useProfile';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { WordedInsight } from '../../models/briefing';
import type { WorkoutDetail } from '../../models/views';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Heading from '../common/Heading';
import Icon from '../common/Icon';
import Inset from '../common/Inset';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import EvidenceSheet from '../insights/EvidenceSheet';
import { insightLook } from '../insights/insightLook';
import PlanDoneNote from '../planner/PlanDoneNote';

export default function BriefingCard({ workout, analysis }: WorkoutDetail) {
    const routes = useRoutes();
    const [opened, setOpened] = useState<WordedInsight | null>(null);
    const { paragraph, nextStepParts, keySet, focusSet, insights } = briefingOf(
        workout,
        analysis,
        useProfile().unit,
    );
    return (
        <Card>
            <Heading title="Briefing" />
            <AppText>{paragraph}</AppText>
            {insights.length > 0 && (
                <Row wrap style={styles.chips}>
                    {insights.map((insight) => {
                        const { icon, ink } = insightLook(insight);
                        return (
                            <Chip
                                key={insight.kind}
                                label={insight.chip}
                                icon={icon}
                                iconInk={ink}
                                onPress={() => setOpened(insight)}
                            />
                        );
                    })}
                </Row>
            )}
            <Inset tinted>
                <Heading title="Next step" term={keySet.drill ?? `z${keySet.zone}`} />
                <Stack gap="xs">
                    <AppText variant="small">{nextStepParts.why}</AppText>
                    <AppText variant="lead">{nextStepParts.what}</AppText>
                </Stack>
                <Tap onPress={() => routes.navigate('Planner', { focusSet })} style={styles.link}>
                    <Row gap="xs">
                        <AppText variant="label" ink="accent">
                            Plan this workout
                        </AppText>
                        <Icon name="chevron-right" ink="accent" />
                    </Row>
                </Tap>
            </Inset>
            <PlanDoneNote workout={workout} />
            {opened && <EvidenceSheet insight={opened} onClose={() => setOpened(null)} />}
        </Card>
    );
}

const styles = StyleSheet.create({ chips: { rowGap: 10 }, link: { marginVertical: -space.sm } });
