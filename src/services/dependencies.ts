/** What the app needs from the world around it. An entry point builds these and hands them to App. */
import type { AxiosInstance } from 'axios';
import type { Database } from './database/database';
import type { Connection } from './database/sql';
import type { SwimFile } from './import/readSwimFile';

export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface FilePicker {
    /** None when the swimmer cancels. */
    pick(): Promise<SwimFile[]>;
    /** Removes the copies that picking made. */
    forget(): void;
}

export interface Authorization {
    sentState: string;
    /** The parameters that Strava sent back; null when the swimmer closed the page. */
    reply: Partial<Record<string, string>> | null;
}

export interface StravaDependencies {
    secrets: KeyValueStore;
    http: AxiosInstance;
    /** The step in the browser, where the swimmer signs in to Strava and agrees. */
    authorize(clientId: string, scope: string): Promise<Authorization>;
}

export interface Dependencies {
    openDatabase(): Promise<Connection>;
    files: FilePicker;
    /** For small choices that are not data, such as the trend range. */
    flags: KeyValueStore;
    /** Null where there is no secure storage to keep its tokens in. */
    strava: StravaDependencies | null;
    now(): number;
}

/** The dependencies, once the database is open. */
export type Services = Dependencies & { database: Database };
