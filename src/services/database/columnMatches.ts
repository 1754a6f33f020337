/** How the swimmer matched the columns of each header, so that the same sheet needs no matching again. */
import { type RememberedMatch, rememberedMatchSchema } from '../../models/columnMatch';
import type { Sql } from './sql';

export async function loadColumnMatches(sql: Sql): Promise<RememberedMatch[]> {
    const rows = await sql.getAllAsync<{ header: string; columns: string }>(
        'SELECT header, columns FROM column_matches ORDER BY header',
        [],
    );
    return rows.map(({ header, columns }) =>
        rememberedMatchSchema.parse({ header, match: JSON.parse(columns) as unknown }),
    );
}

export async function saveColumnMatches(sql: Sql, matches: readonly RememberedMatch[]): Promise<void> {
    for (const { header, match } of matches) {
        await sql.runAsync('INSERT OR REPLACE INTO column_matches VALUES (?, ?)', [
            header,
            JSON.stringify(match),
        ]);
    }
}
