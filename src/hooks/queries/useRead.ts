/** Reads from the database for a screen. After a change, only the screen in view reads again. */
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { Job } from '../../services/database/database';
import { useDependencies } from '../app/useDependencies';

export function useRead<T>(queryKey: QueryKey, job: Job<T>): UseQueryResult<T> {
    const { database } = useDependencies();
    return useQuery({
        queryKey,
        queryFn: () => database.read(job),
        subscribed: useIsFocused(),
        placeholderData: keepPreviousData,
    });
}

/** For a form's starting values, which must be fresh when it opens and must not change under it. */
export function useReadOnce<T>(job: Job<T>): UseQueryResult<T> {
    const { database } = useDependencies();
    return useQuery({
        queryKey: [useId()],
        queryFn: () => database.read(job),
        staleTime: 'static',
        gcTime: 0,
    });
}
