/** The app's dependencies, with the database open. */
import { createContext, use } from 'react';
import type { Dependencies } from '../../services/dependencies';

export const ServicesContext = createContext<Dependencies | null>(null);

export function useServices(): Dependencies {
    const services = use(ServicesContext);
    if (!services) throw new Error('Dependencies are only available behind the start-up gate.');
    return services;
}
