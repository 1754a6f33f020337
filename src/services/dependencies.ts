/** What the app needs from the world around it. An entry point builds these and hands them to App. */
import type { AxiosInstance } from 'axios';
import type { StoredDatabase } from './database/storedDatabase';
import type { SwimFile } from './import/readSwimFile';

export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface OutgoingFile {
    title: string;
    /** With its dot. */
    extension: string;
    mimeType: string;
    bytes: Uint8Array<ArrayBuffer>;
}

export interface SavedFile {
    name: string;
    /** A browser doesn't say where, or whether, it kept the file. */
    isDownload: boolean;
}

export interface Files {
    /** None when the swimmer cancels. */
    pick(options?: { multiple: boolean }): Promise<SwimFile[]>;
    /** Tells of each file that is opened with Lanenote, the one that launched it included. Gives the way to stop. */
    watchOpened(onFile: (file: SwimFile) => void): () => void;
    /** Removes the copies that picking and opening made. */
    forget(): void;
    /** Asks where, writes the file and reads it back. Rejects with `Cancelled` when no place is chosen. */
    save(file: OutgoingFile): Promise<SavedFile>;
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
    /** One for the process, however often App is mounted. */
    database: StoredDatabase;
    files: Files;
    /** For small choices that are not data, such as the trend range. */
    flags: KeyValueStore;
    /** Null where there is no secure storage to keep its tokens in. */
    strava: StravaDependencies | null;
    now(): number;
}
