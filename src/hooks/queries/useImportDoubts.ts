/** The doubts that an import's swims will have once they are saved together, and are each other's history. */
import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import type { KeptSwim } from '../../analysis/duplicates/choices';
import type { Doubt } from '../../models/doubt';
import { Cancelled } from '../../models/errors';
import type { ImportedSwim } from '../../models/fileReading';
import { doubtsOnceSaved } from '../../services/database/logChanges';
import { showError } from '../../services/device/toasts';
import { createCheckpoint } from '../../utils/checkpoints';
import { useDependencies } from '../app/useDependencies';

const isDated = (swim: ImportedSwim): swim is ImportedSwim & { startAt: number } => swim.startAt !== null;

/** The preview doesn't wait for them, and the search stops while `isPaused`, so that saving needn't either. */
export function useImportDoubts(
    kept: readonly KeptSwim<ImportedSwim>[],
    isPaused: boolean,
): ReadonlyMap<ImportedSwim, Doubt[]> {
    const { database } = useDependencies();
    const [doubts, setDoubts] = useState(new Map<ImportedSwim, Doubt[]>());
    useEffect(() => {
        const swims = kept.map(({ swim }) => swim).filter(isDated);
        if (isPaused || swims.length === 0) return;
        const replacedIds = kept.flatMap(({ replacesId }) => replacesId ?? []);
        const stop = new AbortController();
        database
            .read((sql) => doubtsOnceSaved(sql, swims, replacedIds, createCheckpoint(noop, stop.signal)))
            .then(
                (found) =>
                    stop.signal.aborted ||
                    setDoubts(new Map(swims.map((swim, index) => [swim, found[index] ?? []]))),
                (error: unknown) =>
                    error instanceof Cancelled || showError(error, 'The swims couldn’t be checked.'),
            );
        return () => stop.abort();
    }, [database, kept, isPaused]);
    return doubts;
}
