/** The app's parts, with the database open. */
import { createContext, use } from 'react';
import type { AppParts } from '../services/appParts';
import type { Database } from '../services/database/database';

export type Services = AppParts & { database: Database };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
    const services = use(ServicesContext);
    if (!services) throw new Error('Services are only available behind the start-up gate.');
    return services;
}
