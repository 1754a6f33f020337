/** An import, from picking files to saving their swims. Nothing is kept until `save`. */
import { useMemo, useState } from 'react';
import { keptSwims } from '../../analysis/duplicates/choices';
import { identityOf } from '../../analysis/duplicates/identity';
import type { DuplicateChoice } from '../../models/duplicate';
import { Refusal } from '../../models/errors';
import type { FileAnswers, ImportedSwim } from '../../models/fileReading';
import { recordingProblem } from '../../models/validation';
import { loadColumnMatches, saveColumnMatches } from '../../services/database/columnMatches';
import { findDuplicates } from '../../services/database/duplicates';
import { saveNewSwims } from '../../services/database/newSwims';
import { buzz } from '../../services/device/haptics';
import { showError, showToast } from '../../services/device/toasts';
import {
    type Batch,
    batchOf,
    type BatchSwim,
    type FileGroup,
    matchesToRemember,
    NOTHING_PICKED,
    swimsToSave,
    wantedOf,
    withAnswers,
    withFilesLeftOut,
    withSwims,
} from '../../services/import/batch';
import { readFiles } from '../../services/import/readFiles';
import type { SwimFile } from '../../services/import/readSwimFile';
import { formatCount } from '../../utils/format';
import { useDependencies } from '../app/useDependencies';
import { useFlag } from '../app/useFlag';
import { divertBackup, useIncomingFile } from '../app/useIncomingFile';
import { useTask } from '../mutations/useTask';
import { useImportDoubts } from '../queries/useImportDoubts';
import { useProfile } from '../queries/useProfile';
import { useRoutes } from '../ui/useRoutes';

const CANCELLABLE = { cancellable: true };

export type Importer = ReturnType<typeof useImport>;

export function useImport() {
    const { files, database, now } = useDependencies();
    const { pool } = useProfile();
    const routes = useRoutes();
    const run = useTask();
    const [hasImported, setHasImported] = useFlag('hasImported');
    const [{ batch, isChanged }, setState] = useState({ batch: NOTHING_PICKED, isChanged: false });
    const [isSavingMany, setSavingMany] = useState(false);
    const kept = useMemo(() => keptSwims(wantedOf(batch)), [batch]);
    const doubts = useImportDoubts(kept, isSavingMany);

    async function show(next: Batch, isChange = true) {
        const wanted = wantedOf(next);
        const identities = wanted.map(({ swim }) => identityOf(swim));
        const found = await database.read((sql) => findDuplicates(sql, identities));
        const duplicates = new Map(wanted.map((entry, index) => [entry, found[index]]));
        const swims = next.swims.map((entry) => ({ ...entry, duplicate: duplicates.get(entry) }));
        setState({ batch: { ...next, swims }, isChanged: isChange });
    }

    const read = (picked: readonly SwimFile[]) =>
        run(
            `Reading ${formatCount(picked.length, 'file')}`,
            async ({ checkpoint }) => {
                const remembered = await database.read(loadColumnMatches);
                await show(
                    batchOf(await readFiles(picked, { pool, now: now(), checkpoint }, remembered)),
                    false,
                );
            },
            CANCELLABLE,
        );
    useIncomingFile((file) => read([file]));

    async function pick() {
        const picked = await files.pick();
        if (picked.length > 0 && !(await divertBackup(picked))) await read(picked);
    }

    async function save(final: Batch) {
        // One swim's doubts are found sooner than its preview could be drawn again.
        setSavingMany(final.swims.length > 1);
        await run(
            'Saving and scoring',
            async ({ checkpoint }) => {
                const swims = swimsToSave(final, now());
                const ids = await database.write(async (sql) => {
                    await saveColumnMatches(sql, matchesToRemember(final));
                    return saveNewSwims(sql, swims, now(), checkpoint);
                });
                buzz('save');
                if (!hasImported) setHasImported(true);
                if (ids[0] && ids.length === 1)
                    return routes.replace('Workout', { id: ids[0], justSaved: true });
                routes.popTo('Tabs', { screen: 'Workouts' });
                showToast(`${formatCount(ids.length, 'workout')} imported`);
            },
            CANCELLABLE,
        );
        setSavingMany(false);
    }

    return {
        batch,
        /** What Save would add. */
        kept,
        doubts,
        /** Going back would lose more than the picking of one file. */
        isWorthKeeping: isChanged || batch.swims.length > 1,
        pick: () =>
            pick().catch((error: unknown) => showError(error, 'The files couldn’t be opened. Try again.')),
        discard: () => setState({ batch: NOTHING_PICKED, isChanged: false }),
        answer: (group: FileGroup, answers: FileAnswers) =>
            run(
                'Reading again',
                async ({ checkpoint }) =>
                    show(await withAnswers(batch, group, answers, { pool, now: now(), checkpoint })),
                CANCELLABLE,
            ),
        leaveFilesOut: (group: FileGroup) =>
            setState({ batch: withFilesLeftOut(batch, group), isChanged: true }),
        changeSwim: (entry: BatchSwim, swim: ImportedSwim) =>
            run('Checking', async () => {
                const problem = recordingProblem(swim);
                if (problem) throw new Refusal(problem);
                await show(withSwims(batch, [entry], { swim }));
            }),
        setLeftOut: (entry: BatchSwim, isLeftOut: boolean) =>
            run('Checking', () => show(withSwims(batch, [entry], { isLeftOut }))),
        choose: (entries: readonly BatchSwim[], choice: DuplicateChoice) =>
            setState({ batch: withSwims(batch, entries, { choice }), isChanged: true }),
        /** With a choice, for all its duplicates. */
        save: (choice?: DuplicateChoice) => save(choice ? withSwims(batch, batch.swims, { choice }) : batch),
    };
}
