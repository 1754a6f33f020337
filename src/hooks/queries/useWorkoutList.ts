/** The log, newest first, read a few weeks at a time. */
import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';
import type { WorkoutLine } from '../../models/views';
import { type LinePage, linesBefore } from '../../services/database/workoutViews';
import { weekOf } from '../../utils/dates';
import { groupBy } from '../../utils/lists';
import { sumBy } from '../../utils/maths';
import { useServices } from '../app/useServices';

export interface WeekLine {
    id: string;
    weekFrom: number;
    metres: number;
}

function underWeeks({ pages }: InfiniteData<LinePage>): (WeekLine | WorkoutLine)[] {
    const weeks = groupBy(
        pages.flatMap((page) => page.lines),
        (line) => weekOf(line.startAt).from,
    );
    return [...weeks].flatMap(([weekFrom, lines]) => [
        { id: String(weekFrom), weekFrom, metres: sumBy(lines, (line) => line.metres) },
        ...lines,
    ]);
}

export function useWorkoutList() {
    const { database } = useServices();
    return useInfiniteQuery({
        queryKey: ['workouts'],
        queryFn: ({ pageParam }) => database.read((sql) => linesBefore(sql, pageParam)),
        initialPageParam: Number.MAX_SAFE_INTEGER,
        getNextPageParam: (page) => page.nextBefore,
        select: underWeeks,
        subscribed: useIsFocused(),
    });
}
