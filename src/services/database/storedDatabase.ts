/** The app's one database. It opens at its first job, mends itself when a job meets damage, and can be erased. */
import { createStore } from 'zustand/vanilla';
import type { Losses } from '../../models/backup';
import { createCheckpoint } from '../../utils/checkpoints';
import { salvage } from '../recovery/salvage';
import { Database, prepare } from './database';
import { formatOf } from './migrate';
import type { Connection } from './sql';
import { isDamage, showsDamage } from './storageFaults';

/** The spare is where a damaged log is saved to, until it takes the log's place. */
export type Slot = 'log' | 'spare';

/** Its calls are made one at a time. */
export interface DatabaseFiles {
    /** Gives the same connection until the file is removed. */
    open(slot: Slot): Promise<Connection>;
    remove(slot: Slot): Promise<void>;
    copy(from: Slot, to: Slot): Promise<void>;
    bytes(slot: Slot): Promise<Uint8Array<ArrayBuffer>>;
}

export type Recovery =
    | { stage: 'none' }
    | { stage: 'saving'; shareDone: number }
    | { stage: 'asking'; losses: Losses; agree(): void };

const UNNOTICED_MS = 1000;

export class StoredDatabase extends Database {
    readonly recovery = createStore<Recovery>(() => ({ stage: 'none' }));
    private isPrepared = false;
    private recoveryHelps = true;

    constructor(private readonly files: DatabaseFiles) {
        super(() => files.open('log'));
    }

    /** SQLite opens on a thread of its own, so it can do so while the app loads. After a failure, the first job tries again. */
    openAhead(): void {
        this.inTurn(() => this.files.open('log')).catch(console.warn);
    }

    /** Removes the files without reading or writing them, so neither damage nor full storage can stop it. */
    erase(): Promise<void> {
        return this.inTurn(async () => {
            await this.files.remove('spare');
            await this.removeLog();
        });
    }

    /** For while the swimmer is being asked, when no job runs. */
    damagedFile(): Promise<Uint8Array<ArrayBuffer>> {
        return this.files.bytes('log');
    }

    /** A job that meets damage waits for the recovery and runs again, so what it was saving isn't lost. */
    protected override async attempt<T>(job: (connection: Connection) => Promise<T>): Promise<T> {
        try {
            return await job(await this.preparedLog());
        } catch (error) {
            if (!this.recoveryHelps || !(await showsDamage(error, () => this.files.open('log')))) throw error;
            console.warn('The database is damaged.', error);
        }
        await this.recover();
        return job(await this.preparedLog()).catch((error: unknown) => {
            this.recoveryHelps = !isDamage(error);
            throw error;
        });
    }

    private async preparedLog(): Promise<Connection> {
        const { open, copy, remove } = this.files;
        if (this.isPrepared) return open('log');
        if ((await formatOf(await open('log'))) === 0) {
            // A spare beside an empty log is a recovery's last step, even if the app was killed before it.
            if ((await formatOf(await open('spare'))) > 0) await copy('spare', 'log');
            await remove('spare');
        }
        await prepare(await open('log'));
        this.isPrepared = true;
        return open('log');
    }

    private async recover(): Promise<void> {
        const show = (recovery: Recovery) => this.recovery.setState(recovery, true);
        const start = performance.now();
        const checkpoint = createCheckpoint((shareDone) => {
            if (performance.now() - start > UNNOTICED_MS) show({ stage: 'saving', shareDone });
        });
        try {
            await this.files.remove('spare');
            const [damaged, spare] = [await this.files.open('log'), await this.files.open('spare')];
            const losses = await salvage(damaged, spare, checkpoint);
            if (losses) await new Promise<void>((agree) => show({ stage: 'asking', losses, agree }));
        } catch (error) {
            await this.files.remove('spare');
            throw error;
        } finally {
            show({ stage: 'none' });
        }
        await this.removeLog();
    }

    private removeLog(): Promise<void> {
        this.isPrepared = false;
        return this.files.remove('log');
    }
}
