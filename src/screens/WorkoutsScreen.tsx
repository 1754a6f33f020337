/** Every workout, newest first, with search, filters and a jump to any month. */
import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../components/common/Chip';
import IconButton from '../components/common/IconButton';
import Loaded from '../components/common/Loaded';
import Row from '../components/common/Row';
import Screen from '../components/common/Screen';
import Sheet from '../components/common/Sheet';
import Stack from '../components/common/Stack';
import AddSwimButtons from '../components/home/AddSwimButtons';
import NoWorkouts from '../components/home/NoWorkouts';
import FilterChips from '../components/workouts/FilterChips';
import MonthSheet from '../components/workouts/MonthSheet';
import SearchField from '../components/workouts/SearchField';
import WorkoutList from '../components/workouts/WorkoutList';
import { useLogOutline } from '../hooks/queries/useWorkoutList';
import type { WorkoutFilter } from '../models/views';
import { column, space } from '../theme';
import { type DayRange, formatDayAs } from '../utils/days';

export default function WorkoutsScreen() {
    const outline = useLogOutline();
    const [filter, setFilter] = useState<WorkoutFilter>({});
    const [month, setMonth] = useState<DayRange>();
    const [sheet, setSheet] = useState<'add' | 'month'>();
    // The list follows a moment behind, so that it never holds up a key.
    const listFilter = useDeferredValue(filter);
    const closeSheet = () => setSheet(undefined);
    const showAll = useCallback(() => {
        setFilter({});
        setMonth(undefined);
    }, []);

    const actions = (
        <Row>
            <IconButton
                raised
                icon="calendar-month-outline"
                ink="accent"
                label="Go to a month"
                onPress={() => setSheet('month')}
            />
            <IconButton
                raised
                icon="plus"
                ink="accent"
                label="Add a workout"
                onPress={() => setSheet('add')}
            />
        </Row>
    );
    const isEmpty = outline.data === null;
    return (
        <Screen
            isTab
            ownScrolling={!isEmpty}
            title="Workouts"
            actions={outline.data && actions}
            footer={isEmpty && <AddSwimButtons />}
        >
            <Loaded query={outline}>
                {(log) =>
                    log ? (
                        <>
                            <Stack gap="md" style={styles.tools}>
                                <SearchField
                                    text={filter.text ?? ''}
                                    onChange={(text) => setFilter({ ...filter, text })}
                                />
                                <FilterChips filter={filter} useful={log.filters} onChange={setFilter}>
                                    {month && (
                                        <Chip
                                            selected
                                            icon="close"
                                            label={`Up to ${formatDayAs(month.from, 'MMM yyyy')}`}
                                            onPress={() => setMonth(undefined)}
                                        />
                                    )}
                                </FilterChips>
                            </Stack>
                            <WorkoutList filter={listFilter} before={month?.to} onShowAll={showAll} />
                            {sheet === 'month' && (
                                <MonthSheet
                                    logged={log.days}
                                    startsAt={(month ?? log.days).to - 1}
                                    onChoose={(chosen) => {
                                        setFilter({});
                                        setMonth(chosen);
                                    }}
                                    onClose={closeSheet}
                                />
                            )}
                        </>
                    ) : (
                        <NoWorkouts />
                    )
                }
            </Loaded>
            {sheet === 'add' && (
                <Sheet title="Add a workout" onClose={closeSheet}>
                    <AddSwimButtons onLeave={closeSheet} />
                </Sheet>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    tools: { ...column, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: 6 },
});
