/** What stood out in one swim, under a row that opens the swim. Each insight opens its evidence. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceOf } from '../../analysis/metrics/totals';
import { mainSetOf } from '../../analysis/session/blocks';
import { shortNameOfSet } from '../../analysis/session/notation';
import { useDay } from '../../hooks/ui/useDay';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { Briefing } from '../../models/briefing';
import type { WorkoutDetail } from '../../models/views';
import { space } from '../../theme';
import { dayOfSwim, formatRecentDay } from '../../utils/days';
import { formatDistance } from '../../utils/format';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ListGroup from '../common/ListGroup';
import ScoreRing from '../common/ScoreRing';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import EvidenceSheet from '../insights/EvidenceSheet';
import { insightLook } from '../insights/insightLook';

export interface SwimInsightsProps {
    detail: WorkoutDetail;
    insights: Briefing['insights'];
}

const MOST_INSIGHTS = 3;
const RING = 38;

export default function SwimInsights({ detail: { workout, analysis }, insights }: SwimInsightsProps) {
    const routes = useRoutes();
    const day = formatRecentDay(dayOfSwim(workout), useDay());
    const [openedKind, setOpenedKind] = useState<string>();
    const opened = insights.find(({ kind }) => kind === openedKind);
    const gist = [
        shortNameOfSet(mainSetOf(analysis.session.blocks)),
        formatDistance(distanceOf(workout), workout.pool.unit),
    ];
    return (
        <>
            <ListGroup>
                <Tap
                    style={[styles.row, styles.swim]}
                    onPress={() => routes.navigate('Workout', { id: workout.id })}
                >
                    <ScoreRing score={analysis.score.total} size={RING} />
                    <Stack grow>
                        <AppText variant="strong">{day}</AppText>
                        <AppText variant="caption" ink="secondary">
                            {gist.filter(Boolean).join(' · ')}
                        </AppText>
                    </Stack>
                    <Icon name="chevron-right" />
                </Tap>
                <View style={styles.insights}>
                    {insights.slice(0, MOST_INSIGHTS).map((insight) => {
                        const { icon, ink } = insightLook(insight);
                        return (
                            <Tap
                                key={insight.kind}
                                style={styles.row}
                                onPress={() => setOpenedKind(insight.kind)}
                            >
                                <View style={styles.icon}>
                                    <Icon name={icon} ink={ink} />
                                </View>
                                <AppText variant="small" grow>
                                    {insight.text}
                                </AppText>
                            </Tap>
                        );
                    })}
                </View>
            </ListGroup>
            {opened && <EvidenceSheet insight={opened} onClose={() => setOpenedKind(undefined)} />}
        </>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
    },
    swim: { paddingVertical: space.md },
    insights: { paddingVertical: space.xs },
    icon: { width: RING, alignItems: 'center' },
});
