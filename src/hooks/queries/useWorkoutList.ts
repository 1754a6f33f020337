/** The log, newest first and a few weeks at a time, and what it can be narrowed by. */
import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { listItemsOf } from '../../analysis/progress/listItems';
import { monthsOver } from '../../analysis/progress/periods';
import type { WorkoutFilter } from '../../models/views';
import { periodTotals } from '../../services/database/progressViews';
import {
    filterChoices,
    type LinePage,
    linesBefore,
    loggedDays,
    narrowsTheList,
    usefulFilters,
} from '../../services/database/workoutViews';
import { type Day, dayOnPhone } from '../../utils/days';
import { useDependencies } from '../app/useDependencies';
import { useRead } from './useRead';

/** A page keeps what it was read for, because it stays on screen until the next search has its answer. */
type Page = LinePage & { filter: WorkoutFilter; before: Day };

const NO_END = Number.MAX_SAFE_INTEGER;

function listOf({ pages }: InfiniteData<Page>) {
    const { filter = {}, before = NO_END } = pages[0] ?? {};
    const lines = pages.flatMap((page) => page.lines);
    return { filter, items: listItemsOf(lines, narrowsTheList(filter) ? 'month' : 'week', before) };
}

export function useWorkoutList(filter: WorkoutFilter, before: Day = NO_END) {
    const { database } = useDependencies();
    return useInfiniteQuery({
        queryKey: ['workouts', filter, before],
        queryFn: async ({ pageParam }): Promise<Page> => ({
            ...(await database.read((sql) => linesBefore(sql, pageParam, filter))),
            filter,
            before,
        }),
        initialPageParam: before,
        getNextPageParam: (page) => page.nextBefore,
        select: listOf,
        subscribed: useIsFocused(),
        placeholderData: keepPreviousData,
    });
}

/** The days that the log covers and the filters worth offering; null for an empty log. */
export function useLogOutline() {
    return useRead(['log outline'], async (sql) => {
        const days = await loggedDays(sql);
        return days && { days, filters: await usefulFilters(sql) };
    });
}

export function useFilterChoices<Name extends 'kind' | 'pool'>(name: Name) {
    return useRead(['filter choices', name], (sql) => filterChoices(sql, name));
}

/** January to December, each with its totals. */
export function useMonthsOfYear(year: number) {
    const newYear = (ofYear: number) => dayOnPhone(new Date(ofYear, 0, 1, 12));
    return useRead(['months', year], (sql) =>
        periodTotals(sql, monthsOver({ from: newYear(year), to: newYear(year + 1) })),
    );
}
