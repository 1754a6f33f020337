/** Saves the log to a file: all of it as a backup, or its laps for a spreadsheet. */
import { backUp } from '../../services/backup/backUp';
import { exportLaps } from '../../services/backup/exportLaps';
import { buzz } from '../../services/device/haptics';
import { showToast } from '../../services/device/toasts';
import { useTask } from './useTask';

export function useSaveToFile() {
    const run = useTask();
    const save = (label: string, write: typeof backUp) =>
        run(
            label,
            async (tools) => {
                const { name, isDownload } = await write(tools, tools.checkpoint);
                buzz('save');
                showToast(isDownload ? `Downloaded ${name}` : `Saved and checked ${name}`);
            },
            {
                cancellable: true,
                onFault: 'The file couldn’t be saved. Try again, or choose another folder.',
            },
        );
    return {
        backUp: () => save('Backing up', backUp),
        exportLaps: () => save('Exporting laps', exportLaps),
    };
}
