/** Leads a file that was opened with Lanenote, or a backup that was picked in Import, to the screen that reads it. */
import { useRoute } from '@react-navigation/native';
import { attempt, attemptAsync } from 'es-toolkit/util';
import { useEffect, useEffectEvent } from 'react';
import { isBackupFile } from '../../services/backup/isBackup';
import type { Files } from '../../services/dependencies';
import type { SwimFile } from '../../services/import/readSwimFile';
import { type FileRoute, useIncomingFileStore } from '../../stores/incomingFileStore';
import { useProfileStore } from '../../stores/profileStore';
import { useRoutes } from '../ui/useRoutes';
import { useDependencies } from './useDependencies';

/** The screens that may still read a picked or opened file. */
let readers = 0;

/** A file that can't be read goes to Import, which says so. */
async function routeOf(file: SwimFile): Promise<FileRoute> {
    const [, isBackup] = await attemptAsync(() => isBackupFile(file));
    return isBackup ? 'Restore' : 'Import';
}

/** Copies that can't be removed now are removed next time, so a failure stops nothing. */
function tidyUp(files: Files): void {
    const [error] = attempt(() => files.forget());
    if (error) console.error(error);
}

/** Sends a backup that was picked by itself on to Restore, and says whether it did. */
export async function divertBackup([file, ...others]: readonly SwimFile[]): Promise<boolean> {
    if (!file || others.length > 0 || (await routeOf(file)) !== 'Restore') return false;
    useIncomingFileStore.setState({ incoming: { file, route: 'Restore' } });
    return true;
}

/** Listens from launch, so that a file waits through onboarding. It also clears the copies that a kill left. */
export function useOpenedFiles(files: Files): void {
    useEffect(() => {
        let wasLaunchedByFile = false;
        const stop = files.watchOpened((file) => {
            wasLaunchedByFile = true;
            routeOf(file).then(
                (route) => useIncomingFileStore.setState({ incoming: { file, route } }),
                console.error,
            );
        });
        if (!wasLaunchedByFile) tidyUp(files);
        return stop;
    }, [files]);
}

/** For the screen at the foot of the stack. An import waits until there is a profile. */
export function useOpenWith(): void {
    const routes = useRoutes();
    const { incoming } = useIncomingFileStore();
    const open = useEffectEvent((route: FileRoute) => {
        if (route === 'Restore' || useProfileStore.getState().profile) routes.push(route);
    });
    useEffect(() => {
        if (incoming) open(incoming.route);
    }, [incoming]);
}

/** For a screen that reads files: gives it the one that it was opened for, and removes the copies after it. */
export function useIncomingFile(onFile: (file: SwimFile) => unknown): void {
    const { files } = useDependencies();
    const route = useRoute().name;
    const take = useEffectEvent(onFile);
    useEffect(() => {
        const { incoming } = useIncomingFileStore.getState();
        if (incoming?.route === route) {
            useIncomingFileStore.setState({ incoming: null });
            take(incoming.file);
        }
        readers++;
        return () => {
            if (--readers === 0 && !useIncomingFileStore.getState().incoming) tidyUp(files);
        };
    }, [files, route]);
}
