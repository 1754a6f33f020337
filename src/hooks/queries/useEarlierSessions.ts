/** Recent sessions, for the log to start from. One that was swum several times is there once. */
import { uniqBy } from 'es-toolkit/array';
import { writeLine } from '../../analysis/session/notation';
import { blocksOf } from '../../analysis/session/readBlocks';
import { loadEarlierSessions } from '../../services/database/earlierSessions';
import { formatPool } from '../../utils/format';
import { useReadOnce } from './useRead';

export function useEarlierSessions() {
    return useReadOnce(async (sql) => {
        const sessions = (await loadEarlierSessions(sql)).map(({ workout, analysis: { doubts } }) => ({
            workout,
            blocks: blocksOf(workout, doubts),
        }));
        return uniqBy(sessions, ({ workout, blocks }) =>
            [formatPool(workout.pool), ...blocks.map(writeLine)].join(),
        );
    });
}
