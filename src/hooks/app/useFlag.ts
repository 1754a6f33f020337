/** A small remembered choice, and the way to change it. */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { KeyValueStore } from '../../services/dependencies';
import { showError } from '../../services/device/toasts';
import { type FlagName, type Flags, flagsOf, loadFlags, saveFlags } from '../../services/flags';
import { useDependencies } from './useDependencies';

const QUERY_KEY = ['flags'];
const DEFAULTS = flagsOf({});

/** The defaults stand in while the flags are being read, or if they can't be. */
export function useFlagsIn(store: KeyValueStore): Flags {
    const { data = DEFAULTS } = useQuery({ queryKey: QUERY_KEY, queryFn: () => loadFlags(store) });
    return data;
}

export function useFlag<Name extends FlagName>(name: Name): [Flags[Name], (value: Flags[Name]) => void] {
    const store = useDependencies().flags;
    const queries = useQueryClient();
    const { mutate } = useMutation({
        mutationFn: (value: Flags[Name]) => saveFlags(store, { [name]: value }),
        onMutate: (value) =>
            queries.setQueryData<Flags>(QUERY_KEY, (flags = DEFAULTS) => ({ ...flags, [name]: value })),
        onError: (error) => showError(error, 'That choice couldn’t be remembered.'),
    });
    return [useFlagsIn(store)[name], mutate];
}
