/** A restore, from picking the backup to changing the log. Nothing is changed until `confirm`. */
import { useState } from 'react';
import { Refusal } from '../../models/errors';
import {
    previewRestore,
    type Replaceable,
    restore,
    type RestorePreview,
} from '../../services/backup/restore';
import { buzz } from '../../services/device/haptics';
import { showError, showToast } from '../../services/device/toasts';
import type { SwimFile } from '../../services/import/readSwimFile';
import { useProfileStore } from '../../stores/profileStore';
import { formatCount } from '../../utils/format';
import { useDependencies } from '../app/useDependencies';
import { useIncomingFile } from '../app/useIncomingFile';
import { useTask } from '../mutations/useTask';
import { useRoutes } from '../ui/useRoutes';

const UNOPENED = 'That file couldn’t be opened. Save a copy to this phone, and pick that.';

/** With no swims here yet, this phone's settings are only what onboarding asked for. */
function replacedAtFirst({ swims, differing }: RestorePreview): Replaceable[] {
    return swims.otherCount + swims.sameCount + swims.differing.length === 0 ? differing : [];
}

export function useRestore() {
    const { files } = useDependencies();
    const routes = useRoutes();
    const run = useTask();
    const [preview, setPreview] = useState<RestorePreview | null>(null);
    const [refusal, setRefusal] = useState<string | null>(null);
    const [replacing, setReplacing] = useState<readonly Replaceable[]>([]);

    const read = (file: SwimFile) =>
        run(
            'Reading the backup',
            async (tools) => {
                setRefusal(null);
                try {
                    const shown = await previewRestore(tools, file, tools.checkpoint);
                    setReplacing(replacedAtFirst(shown));
                    setPreview(shown);
                } catch (error) {
                    if (!(error instanceof Refusal)) throw error;
                    setRefusal(error.message);
                }
            },
            { cancellable: true, onFault: UNOPENED },
        );
    useIncomingFile(read);

    const confirm = ({ backup, swims }: RestorePreview) =>
        run(
            'Restoring',
            async (tools) => {
                const isOnboarded = useProfileStore.getState().profile !== null;
                useProfileStore.setState({
                    profile: await restore(tools, backup, replacing, tools.checkpoint),
                });
                const count =
                    swims.missing.length + (replacing.includes('swims') ? swims.differing.length : 0);
                buzz('save');
                // Otherwise the navigator leaves onboarding by itself, now that there is a profile.
                if (isOnboarded) routes.popTo('Tabs', { screen: 'Home' });
                showToast(count > 0 ? `${formatCount(count, 'swim')} restored` : 'Backup restored');
            },
            { cancellable: true },
        );

    return {
        preview,
        refusal,
        replacing,
        confirm,
        pick: () =>
            files.pick({ multiple: false }).then(
                ([file]) => file && read(file),
                (error: unknown) => showError(error, UNOPENED),
            ),
        setReplaces: (part: Replaceable, replaces: boolean) =>
            setReplacing((parts) => [
                ...parts.filter((other) => other !== part),
                ...(replaces ? [part] : []),
            ]),
    };
}
