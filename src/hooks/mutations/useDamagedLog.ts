/** The two things to do about a damaged log: save a copy of its file for other tools, and go on without it. */
import { useMutation } from '@tanstack/react-query';
import { Cancelled, Refusal } from '../../models/errors';
import { loadProfile } from '../../services/database/profile';
import { useProfileStore } from '../../stores/profileStore';
import { useDependencies } from '../app/useDependencies';
import { useTask } from './useTask';

function problemOf(error: Error | null): string | null {
    if (!error || error instanceof Cancelled) return null;
    return error instanceof Refusal ? error.message : 'The file couldn’t be copied.';
}

export function useDamagedLog(agree: () => void) {
    const { database, files } = useDependencies();
    const run = useTask();
    // No task: its messages would be covered, and its end would wait for the recovery.
    const copy = useMutation({
        mutationFn: async () =>
            files.save({
                title: 'lanenote-damaged',
                extension: '.db',
                mimeType: 'application/octet-stream',
                bytes: await database.damagedFile(),
            }),
        onError: (cause) => console.warn(cause),
    });
    return {
        saveCopy: () => copy.mutate(),
        result: copy.data && `Saved as ${copy.data.name}`,
        problem: problemOf(copy.error),
        goOn: () =>
            run('Opening the new log', async () => {
                agree();
                useProfileStore.setState({ profile: await database.read(loadProfile) });
            }),
    };
}
