/** What the entry point handed to App: the database, files, flags, Strava and the clock. */
import { createContext, use } from 'react';
import type { Dependencies } from '../../services/dependencies';

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
    const dependencies = use(DependenciesContext);
    if (!dependencies) throw new Error('Dependencies are only available inside App.');
    return dependencies;
}
