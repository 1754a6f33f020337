/** Every workout, newest first, under its week. */
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import IconButton from '../components/common/IconButton';
import Loaded from '../components/common/Loaded';
import { pageContent } from '../components/common/Page';
import Screen from '../components/common/Screen';
import Sheet from '../components/common/Sheet';
import AddSwimButtons from '../components/home/AddSwimButtons';
import NoWorkouts from '../components/home/NoWorkouts';
import WeekHeading from '../components/workouts/WeekHeading';
import WorkoutRow from '../components/workouts/WorkoutRow';
import { useWorkoutList } from '../hooks/queries/useWorkoutList';
import { useToday } from '../hooks/ui/useToday';
import { space } from '../theme';

export default function WorkoutsScreen() {
    const today = useToday();
    const isFocused = useIsFocused();
    const list = useWorkoutList();
    const [isAdding, setAdding] = useState(false);
    const isEmpty = list.data?.length === 0;
    return (
        <Screen
            isTab
            ownScrolling
            title="Workouts"
            actions={
                !isEmpty && (
                    <IconButton
                        raised
                        icon="plus"
                        ink="accent"
                        label="Add a workout"
                        onPress={() => setAdding(true)}
                    />
                )
            }
            footer={isEmpty && <AddSwimButtons />}
        >
            <Loaded query={list}>
                {(items) => (
                    <FlatList
                        data={items}
                        renderItem={({ item }) =>
                            'weekFrom' in item ? (
                                <WeekHeading week={item} today={today} />
                            ) : (
                                <WorkoutRow line={item} today={today} />
                            )
                        }
                        windowSize={5}
                        // Fetching a page marks the whole list as fresh, which out of view it may not be.
                        onEndReached={() =>
                            list.hasNextPage && isFocused && list.fetchNextPage({ cancelRefetch: false })
                        }
                        onEndReachedThreshold={1}
                        ListEmptyComponent={NoWorkouts}
                        contentContainerStyle={[pageContent, styles.list]}
                    />
                )}
            </Loaded>
            {isAdding && (
                <Sheet title="Add a workout" onClose={() => setAdding(false)}>
                    <AddSwimButtons onLeave={() => setAdding(false)} />
                </Sheet>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
