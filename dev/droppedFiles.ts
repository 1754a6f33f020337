/** A browser has no "Open with", so a file that is dropped on the page stands in for it. */
import type { Files } from '../src/services/dependencies';
import { browserFile } from '../src/services/device/incomingFiles';

export const watchDroppedFiles: Files['watchOpened'] = (onFile) => {
    const watching = new AbortController();
    const take = (event: DragEvent) => {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (file && event.type === 'drop') onFile(browserFile(file));
    };
    addEventListener('dragover', take, { signal: watching.signal });
    addEventListener('drop', take, { signal: watching.signal });
    return () => watching.abort();
};
