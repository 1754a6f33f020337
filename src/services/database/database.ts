/** The one way into SQLite: a queue that runs a job at a time, and each write as one transaction. */
import { migrate } from './migrate';
import { type Connection, inTransaction, type Sql } from './sql';
import { withStorageNamed } from './storageFaults';

export type Job<T> = (sql: Sql) => Promise<T>;

/** Makes a newly opened connection ready for jobs. */
export async function prepare(connection: Connection): Promise<void> {
    // SQLite forgets these whenever it is closed.
    await connection.execAsync(
        'PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000',
    );
    await migrate(connection);
}

export class Database {
    private queue: Promise<unknown> = Promise.resolve();

    protected constructor(private readonly connect: () => Promise<Connection>) {}

    static async open(connection: Connection): Promise<Database> {
        await prepare(connection);
        return new Database(async () => connection);
    }

    /** Reads wait their turn too, so that they never see half of a write. */
    read<T>(job: Job<T>): Promise<T> {
        return this.inTurn(() => this.attempt(job));
    }

    write<T>(job: Job<T>): Promise<T> {
        return this.inTurn(() => this.attempt((connection) => inTransaction(connection, job)));
    }

    protected async attempt<T>(job: (connection: Connection) => Promise<T>): Promise<T> {
        return job(await this.connect());
    }

    protected inTurn<T>(work: () => Promise<T>): Promise<T> {
        const result = this.queue.then(work).catch((error: unknown) => {
            throw withStorageNamed(error);
        });
        this.queue = Promise.allSettled([result]).then(() => undefined);
        return result;
    }
}
