/** A plan at the poolside: very large type, one wide button, and the screen kept awake. */
import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { PLAN_GOAL_NAMES } from '../../data/labels';
import { useDependencies } from '../../hooks/app/useDependencies';
import { usePlanActions } from '../../hooks/mutations/usePlanActions';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { SavedPlan, Timed } from '../../models/plan';
import { totalDistance } from '../../planner/blocks';
import { afterBlockDone, doneBlocks, movedTo, stageOf } from '../../planner/poolside';
import { progressWords } from '../../planner/words';
import { column, space } from '../../theme';
import { formatDistance } from '../../utils/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import KeepAwake from '../common/KeepAwake';
import { pageContent } from '../common/Page';
import ProgressBar from '../common/ProgressBar';
import Screen from '../common/Screen';
import PoolsideBlock from './PoolsideBlock';
import PoolsideRow from './PoolsideRow';

/** Leaves the last line that was ticked in view, so that a stray tap can be taken back. */
const ABOVE_CURRENT = 72;

export default function Poolside({ plan }: { plan: Timed<SavedPlan> }) {
    const { blocks, place } = plan;
    const { now } = useDependencies();
    const routes = useRoutes();
    const { moveTo } = usePlanActions();
    const list = useRef<ScrollView>(null);
    const scrollTo = ({ nativeEvent }: LayoutChangeEvent) =>
        list.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - ABOVE_CURRENT), animated: false });

    const swum = totalDistance(doneBlocks(plan));
    const isOver = stageOf(plan) === 'over';
    const footer = isOver ? (
        <Button large label="Log this swim" onPress={() => routes.replace('Log', { kind: 'plan' })} />
    ) : (
        <Button large label="Set done" onPress={() => moveTo(afterBlockDone(plan, now()))} />
    );
    const progress = (
        <AppText variant="heading" tabular maxFontSizeMultiplier={1.2} style={styles.progress}>
            {progressWords(plan)}
        </AppText>
    );
    return (
        <Screen title={PLAN_GOAL_NAMES[plan.goal]} actions={progress} footer={footer} ownScrolling>
            {!isOver && <KeepAwake />}
            <View style={styles.bar}>
                <ProgressBar label="Distance swum" share={swum / totalDistance(blocks)} />
            </View>
            <ScrollView ref={list} contentContainerStyle={[pageContent, styles.list]}>
                {blocks.map((block, index) =>
                    index === place.current ? (
                        <View key={index} onLayout={scrollTo}>
                            <PoolsideBlock block={block} />
                        </View>
                    ) : (
                        <PoolsideRow
                            key={index}
                            block={block}
                            isDone={place.done.includes(index)}
                            onPress={() => moveTo(movedTo(index, place))}
                        />
                    ),
                )}
                {isOver && (
                    <View onLayout={scrollTo}>
                        <Card look="hero">
                            <AppText
                                variant="display"
                                role="heading"
                                aria-level={2}
                            >{`${formatDistance(swum, plan.pool.unit)} done`}</AppText>
                            <AppText ink="secondary">
                                Log it with the sets that you ticked. All it needs is your total time.
                            </AppText>
                            <Button
                                look="secondary"
                                icon="watch"
                                label="Import my watch’s file instead"
                                onPress={() => routes.replace('Import')}
                            />
                        </Card>
                    </View>
                )}
                {!isOver && swum > 0 && (
                    <Button
                        look="link"
                        label="Finish here"
                        onPress={() => moveTo({ ...place, current: blocks.length })}
                    />
                )}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    progress: { flexShrink: 0, paddingRight: space.sm },
    bar: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
    list: { gap: space.xs },
});
