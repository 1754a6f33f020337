/** Saves a copy of a damaged database, for other tools to try. It is no task, as those wait for the recovery. */
import { useMutation } from '@tanstack/react-query';
import { Cancelled, Refusal } from '../../models/errors';
import { useServices } from '../app/useServices';

function problemOf(error: Error | null): string | null {
    if (!error || error instanceof Cancelled) return null;
    return error instanceof Refusal ? error.message : 'The file couldn’t be copied.';
}

export function useSaveDamagedFile() {
    const { database, files } = useServices();
    const { mutate, data, error } = useMutation({
        mutationFn: async () =>
            files.save({
                title: 'lanenote-damaged',
                extension: '.db',
                mimeType: 'application/octet-stream',
                bytes: await database.damagedFile(),
            }),
        onError: (cause) => console.warn(cause),
    });
    return { save: () => mutate(), result: data && `Saved as ${data.name}`, problem: problemOf(error) };
}
