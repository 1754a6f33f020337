/** The workouts that meet a filter, newest first, read as the list is scrolled. */
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ListItem } from '../../analysis/progress/listItems';
import { useWorkoutList } from '../../hooks/queries/useWorkoutList';
import { useDay } from '../../hooks/ui/useDay';
import type { WorkoutFilter } from '../../models/views';
import type { Day } from '../../utils/days';
import Button from '../common/Button';
import CardSlice from '../common/CardSlice';
import EmptyState from '../common/EmptyState';
import Loaded from '../common/Loaded';
import { pageContent } from '../common/Page';
import GroupHeading from './GroupHeading';
import WorkoutRow from './WorkoutRow';

interface WorkoutListProps {
    filter: WorkoutFilter;
    /** The list starts with the last swim before this day. */
    before: Day | undefined;
    onShowAll(): void;
}

export default memo(function WorkoutList({ filter, before, onShowAll }: WorkoutListProps) {
    const today = useDay();
    const isFocused = useIsFocused();
    const query = useWorkoutList(filter, before);
    const list = useRef<FlatList<ListItem>>(null);
    useScrollToTop(list);
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter, before]);
    // Fetching a page marks the whole list as fresh, which out of view it may not be.
    const readOn = () => query.hasNextPage && isFocused && void query.fetchNextPage({ cancelRefetch: false });
    return (
        <Loaded query={query}>
            {(shown) => (
                <FlatList
                    ref={list}
                    data={shown.items}
                    renderItem={({ item }) =>
                        item.type === 'swim' ? (
                            <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
                                <WorkoutRow line={item.line} today={today} query={shown.filter.text} />
                            </CardSlice>
                        ) : (
                            <GroupHeading heading={item} today={today} />
                        )
                    }
                    windowSize={5}
                    onEndReached={readOn}
                    onEndReachedThreshold={1}
                    keyboardDismissMode="on-drag"
                    keyboardShouldPersistTaps="handled"
                    ListEmptyComponent={
                        <EmptyState
                            icon="magnify"
                            title="No swims match"
                            text="Try a set such as 10x100, a stroke, a word from a note, or a month."
                        >
                            <Button look="secondary" label="Show all workouts" onPress={onShowAll} />
                        </EmptyState>
                    }
                    contentContainerStyle={styles.list}
                />
            )}
        </Loaded>
    );
});

const styles = StyleSheet.create({ list: { ...pageContent, gap: 0, paddingTop: 0 } });
