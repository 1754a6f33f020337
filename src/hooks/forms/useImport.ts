/** An import, from picking files to saving their swims. Nothing is kept until `save`. */
import { useEffect, useState } from 'react';
import { identityOf } from '../../analysis/duplicates/duplicates';
import type { DateOrder, ImportedSwim } from '../../models/fileReading';
import { findDuplicates } from '../../services/database/duplicates';
import { addSwims } from '../../services/database/logChanges';
import { buzz } from '../../services/device/haptics';
import { showError, showToast } from '../../services/device/toasts';
import { switchStrokesPer } from '../../services/import/csv/strokesPer';
import { type FileOutcome, readFiles, readOutcome } from '../../services/import/readFiles';
import { formatCount } from '../../utils/format';
import { useServices } from '../app/useServices';
import { useTask } from '../mutations/useTask';
import { useProfile } from '../queries/useProfile';
import { useRoutes } from '../ui/useRoutes';

export interface ImportBatch {
    outcomes: readonly FileOutcome[];
    swims: readonly ImportedSwim[];
    duplicates: ReadonlySet<ImportedSwim>;
}

const NOTHING_PICKED: ImportBatch = { outcomes: [], swims: [], duplicates: new Set() };
const CANCELLABLE = { cancellable: true };

export type Importer = ReturnType<typeof useImport>;

export function useImport() {
    const { files, database, now } = useServices();
    const { pool } = useProfile();
    const routes = useRoutes();
    const run = useTask();
    const [batch, setBatch] = useState(NOTHING_PICKED);
    useEffect(() => () => files.forget(), [files]);

    async function show(outcomes: readonly FileOutcome[]) {
        const swims = outcomes.flatMap((outcome) => outcome.swims);
        const repeats = await database.read((sql) => findDuplicates(sql, swims.map(identityOf)));
        setBatch({ outcomes, swims, duplicates: new Set(swims.filter((_, index) => repeats[index])) });
    }
    const showInPlaceOf = (before: FileOutcome, after: FileOutcome) =>
        show(batch.outcomes.map((outcome) => (outcome === before ? after : outcome)));

    async function pick() {
        const picked = await files.pick();
        if (picked.length === 0) return;
        await run(
            `Reading ${formatCount(picked.length, 'file')}`,
            async ({ checkpoint }) => show(await readFiles(picked, { pool, now: now(), checkpoint })),
            CANCELLABLE,
        );
    }

    const save = (keepDuplicates: boolean) =>
        run(
            'Saving and scoring',
            async ({ checkpoint }) => {
                const wanted = batch.swims.filter((swim) => keepDuplicates || !batch.duplicates.has(swim));
                const dated = wanted.map((swim) => ({ ...swim, startAt: swim.startAt ?? NaN }));
                const [id, ...otherIds] = await database.write((sql) =>
                    addSwims(sql, dated, now(), checkpoint),
                );
                buzz('save');
                if (id && otherIds.length === 0) return routes.replace('Workout', { id, justSaved: true });
                routes.popTo('Tabs', { screen: 'Workouts' });
                showToast(`${formatCount(wanted.length, 'workout')} imported`);
            },
            CANCELLABLE,
        );

    return {
        ...batch,
        save,
        pick: () =>
            pick().catch((error: unknown) => showError(error, 'The files couldn’t be opened. Try again.')),
        clear: () => setBatch(NOTHING_PICKED),
        setDateOrder: (outcome: FileOutcome, dateOrder: DateOrder) =>
            run(
                'Reading the file again',
                async ({ checkpoint }) =>
                    showInPlaceOf(
                        outcome,
                        await readOutcome(outcome.file, { pool, now: now(), dateOrder, checkpoint }),
                    ),
                CANCELLABLE,
            ),
        switchStrokes: (outcome: FileOutcome) =>
            run('Checking', async () => showInPlaceOf(outcome, switchStrokesPer(outcome))),
        changeSwims: (outcome: FileOutcome, swims: ImportedSwim[]) =>
            run('Checking', () => showInPlaceOf(outcome, { ...outcome, swims })),
    };
}
