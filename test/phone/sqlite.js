// expo-sqlite's native side, on real SQLite. It follows SQLiteModule.swift and SQLiteModule.kt.
const { Platform } = require('react-native');
const initSqlJs = require('sql.js');
const { disk } = require('./files');

/** Path to connection. A second open of a path shares the first one's. */
const connections = new Map();

const uriOf = (path) => `file://${path}`;

function sqliteOf({ connection }) {
    if (connection.isClosed) throw new Error('Access to closed resource');
    return connection.sqlite;
}

function close(path) {
    const connection = connections.get(path);
    connections.delete(path);
    connection.isClosed = true;
    disk.files.set(uriOf(path), connection.sqlite.export());
}

class NativeDatabase {
    constructor(path) {
        if (disk.isLocked) throw new Error(`Could not open database '${path}'`);
        if (!connections.has(path)) connections.set(path, { handles: 0 });
        this.path = path;
        this.connection = connections.get(path);
        this.connection.handles++;
    }
    async initAsync() {
        const { Database } = await initSqlJs();
        this.connection.sqlite ??= new Database(disk.files.get(uriOf(this.path))?.slice());
    }
    async execAsync(source) {
        sqliteOf(this).run(source);
    }
    async prepareAsync(statement, source) {
        statement.prepared = sqliteOf(this).prepare(source);
    }
    async isInTransactionAsync() {
        const [{ status }] = await Promise.allSettled([this.execAsync('BEGIN; ROLLBACK')]);
        return status === 'rejected';
    }
    async closeAsync() {
        if (--this.connection.handles === 0) close(this.path);
    }
}

class NativeStatement {
    nextRow() {
        try {
            return this.prepared.step() ? this.prepared.get() : null;
        } catch (error) {
            throw (this.failure = error);
        }
    }
    async runAsync(_database, params) {
        this.prepared.bind(Object.values(params));
        return { firstRowValues: this.nextRow() ?? [] };
    }
    async getAllAsync() {
        const rows = [];
        for (let row; (row = this.nextRow());) rows.push(row);
        return rows;
    }
    async getColumnNamesAsync() {
        return this.prepared.getColumnNames();
    }
    async finalizeAsync() {
        this.prepared.free();
        if (this.failure) throw this.failure;
    }
}

const ExpoSQLite = {
    defaultDatabaseDirectory: '/app/Documents/SQLite',
    NativeDatabase,
    NativeStatement,
    async ensureDatabasePathExistsAsync() {},
    async deleteDatabaseAsync(path) {
        if (connections.has(path))
            throw new Error(`Unable to delete database '${path}' that is currently open.`);
        if (!disk.files.delete(uriOf(path))) throw new Error(`Database '${path}' not found`);
    },
    async backupDatabaseAsync(to, _toName, from) {
        to.connection.sqlite = new (await initSqlJs()).Database(sqliteOf(from).export());
    },
};

const databases = {
    closeAll: () => [...connections.keys()].forEach(close),

    /** On Android, collecting any handle closes the connection that it shares (NativeDatabase.kt). */
    collectOldHandles() {
        if (Platform.OS !== 'android') return;
        for (const connection of connections.values()) connection.isClosed ||= connection.handles > 1;
    },

    /** Stops the open files from growing, or lets them again. */
    setFull(isFull) {
        for (const { sqlite } of connections.values())
            sqlite.run(`PRAGMA max_page_count = ${isFull ? 1 : 1e9}`);
    },
};

module.exports = { databases, ExpoSQLite };
