/** The app's dependencies, with the database open. */
import { createContext, use } from 'react';
import type { Services } from '../../services/dependencies';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
    const services = use(ServicesContext);
    if (!services) throw new Error('Services are only available behind the start-up gate.');
    return services;
}
