/** Restore: pick a backup, then see what it would change before anything does. */
import BackupCard from '../components/backup/BackupCard';
import RestoreChanges from '../components/backup/RestoreChanges';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import { useRestore } from '../hooks/forms/useRestore';
import { useRoutes } from '../hooks/ui/useRoutes';

export default function RestoreScreen() {
    const routes = useRoutes();
    const { preview, refusal, replacing, setReplaces, pick, confirm } = useRestore();
    if (!preview) {
        return (
            <Screen
                title="Restore"
                footer={<Button icon="folder-open-outline" label="Choose a backup" onPress={pick} />}
            >
                {refusal && (
                    <Notice
                        icon="alert-circle-outline"
                        ink="danger"
                        title="That can’t be restored"
                        text={refusal}
                    />
                )}
                <EmptyState
                    icon="backup-restore"
                    title="Bring your swims back"
                    text="Choose the file that Lanenote saved. Its name ends in “.lanenote”. You see what it holds before anything changes."
                />
            </Screen>
        );
    }

    const { swims, missing, addsAnswers } = preview;
    const changesSomething = addsAnswers || swims.missing.length + missing.length + replacing.length > 0;
    const footer = changesSomething ? (
        <Button
            label={replacing.length > 0 ? 'Restore and replace' : 'Restore'}
            onPress={() => confirm(preview)}
        />
    ) : (
        <Button look="secondary" label="Done" onPress={routes.goBack} />
    );
    return (
        <Screen title="Restore" footer={footer}>
            <BackupCard backup={preview.backup} />
            <RestoreChanges preview={preview} replacing={replacing} onChoose={setReplaces} />
        </Screen>
    );
}
