/** The one way into SQLite: a queue that runs a job at a time, and each write as one transaction. */
import { migrate } from './migrate';
import type { Connection, Sql } from './sql';

export type Job<T> = (sql: Sql) => Promise<T>;

export class Database {
    private queue: Promise<unknown> = Promise.resolve();

    private constructor(private readonly connection: Connection) {}

    static async open(connection: Connection): Promise<Database> {
        // SQLite forgets these whenever it is closed.
        await connection.execAsync(
            'PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000',
        );
        await migrate(connection);
        return new Database(connection);
    }

    /** Reads wait their turn too, so that they never see half of a write. */
    read<T>(job: Job<T>): Promise<T> {
        return this.enqueue(job);
    }

    private enqueue<T>(job: Job<T>): Promise<T> {
        const result = this.queue.then(() => job(this.connection));
        this.queue = Promise.allSettled([result]).then(() => undefined);
        return result;
    }

    write<T>(job: Job<T>): Promise<T> {
        return this.enqueue(async (sql) => {
            let result: T | undefined;
            await this.connection.withTransactionAsync(async () => {
                result = await job(sql);
            });
            return result as T;
        });
    }

    /** Drops every table and starts afresh, leaving nothing to recover from the file. */
    erase(): Promise<void> {
        return this.enqueue(async (sql) => {
            await sql.execAsync('PRAGMA secure_delete = ON');
            await migrate(this.connection, { afresh: true });
            await sql.execAsync('VACUUM');
        });
    }
}
