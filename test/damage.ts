/** Damages a database file as failing storage does. */
import initSqlJs from 'sql.js';

export const pageSizeOf = (bytes) => bytes[16] * 256 + bytes[17];

export const withPageRuined = (bytes, page) =>
    new Uint8Array(bytes).fill(0xa5, (page - 1) * pageSizeOf(bytes), page * pageSizeOf(bytes));

const INTERIOR_PAGE_TYPES = [2, 5];

/** Ruins the page that holds the last rows of a table or an index, which is where new ones go. */
export async function withEndRuined(bytes, name) {
    const sqlite = new (await initSqlJs()).Database(new Uint8Array(bytes));
    let [[page]] = sqlite.exec('SELECT rootpage FROM sqlite_master WHERE name = ?', [name])[0].values;
    const file = Buffer.from(bytes);
    // An interior page names its last child at byte 8.
    while (INTERIOR_PAGE_TYPES.includes(file[(page - 1) * pageSizeOf(bytes)]))
        page = file.readUInt32BE((page - 1) * pageSizeOf(bytes) + 8);
    return withPageRuined(bytes, page);
}

/** For damage that SQLite can't see. */
export async function afterStatement(bytes, statement) {
    return new (await initSqlJs()).Database(new Uint8Array(bytes)).run(statement).export();
}
