/** A set's history: its pace each time in this pool, this time against the last, and a way to each swim. */
import { minBy } from 'es-toolkit/array';
import { FlatList, StyleSheet } from 'react-native';
import { isTimed, isWhollyTimed, type SetHistory } from '../analysis/progress/setHistory';
import { nameSet } from '../analysis/session/notation';
import AppText from '../components/common/AppText';
import CardSlice from '../components/common/CardSlice';
import EmptyState from '../components/common/EmptyState';
import Heading from '../components/common/Heading';
import Loaded from '../components/common/Loaded';
import { pageContent } from '../components/common/Page';
import Screen from '../components/common/Screen';
import Stack from '../components/common/Stack';
import AgainstLastTime from '../components/history/AgainstLastTime';
import { dateOfOuting, paceOfOuting, roleOfOuting, shareTimed } from '../components/history/outingWords';
import SetPaceCard from '../components/history/SetPaceCard';
import TimeRow from '../components/history/TimeRow';
import { useSetHistory } from '../hooks/queries/useSetHistory';
import { useDay } from '../hooks/ui/useDay';
import type { SetOuting } from '../models/views';
import type { RouteProps } from '../navigation/routes';
import { space } from '../theme';
import { formatPool } from '../utils/format';

function Outings({ history }: { history: SetHistory }) {
    const today = useDay();
    const { outings, current, pool } = history;
    const timed = outings.filter(isTimed).filter(isWhollyTimed);
    const quickest = timed.length > 1 && minBy(timed, ({ pace }) => pace);
    const remarkOf = (outing: SetOuting) =>
        [
            outing === current && 'This time',
            outing === quickest &&
                (timed.length < outings.filter(isTimed).length ? 'Quickest in full' : 'Quickest'),
            roleOfOuting(outing) || (outing.strokeMix !== current.strokeMix && 'Other mix'),
            shareTimed(outing),
        ]
            .filter(Boolean)
            .join(' · ');
    return (
        <FlatList
            data={[...outings].reverse()}
            keyExtractor={({ workoutId, block }) => `${workoutId} ${block}`}
            ListHeaderComponent={
                <Stack gap="md" style={styles.header}>
                    <SetPaceCard history={history} />
                    {isTimed(current) && <AgainstLastTime history={history} />}
                    <Stack style={styles.listTitle}>
                        <Heading title="Every time" ink="secondary">
                            <AppText variant="caption" ink="secondary">{`${formatPool(pool)} pool`}</AppText>
                        </Heading>
                    </Stack>
                </Stack>
            }
            renderItem={({ item, index }) => (
                <CardSlice isFirst={index === 0} isLast={index === outings.length - 1}>
                    <TimeRow
                        workoutId={item.workoutId}
                        when={dateOfOuting(item, today)}
                        remark={remarkOf(item)}
                        time={paceOfOuting(item)}
                        ink={item === quickest ? 'gold' : 'text'}
                    />
                </CardSlice>
            )}
            windowSize={5}
            contentContainerStyle={styles.list}
        />
    );
}

export default function SetHistoryScreen({ route }: RouteProps<'SetHistory'>) {
    const query = useSetHistory(route.params);
    return (
        <Screen ownScrolling title={query.data ? nameSet(query.data.lines) : 'Set history'}>
            <Loaded query={query}>
                {(history) =>
                    history ? (
                        <Outings history={history} />
                    ) : (
                        <EmptyState
                            icon="history"
                            title="This set has changed"
                            text="Its swim was edited or deleted. Go back, and open the set from any swim that has it."
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { ...pageContent, gap: 0 },
    header: { paddingBottom: space.sm },
    listTitle: { paddingTop: space.sm },
});
