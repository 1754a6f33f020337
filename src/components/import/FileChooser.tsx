/** The Import screen while there is no swim to preview: the help, and why the last pick gave none. */
import { isWaiting } from '../../services/import/batch';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import StoppedFile from './files/StoppedFile';
import ImportHelp from './ImportHelp';
import type { ImportStep } from './importStep';
import { passedOverLine } from './importWords';

export default function FileChooser(step: ImportStep) {
    const { batch, pick } = step.importer;
    const [file] = batch.outcomes;
    const passedOver = passedOverLine(batch);
    const isAsking = file !== undefined && isWaiting(file);
    return (
        <Screen
            title="Import"
            footer={
                <Button
                    label="Choose files"
                    look={isAsking ? 'secondary' : 'primary'}
                    icon="folder-open-outline"
                    onPress={pick}
                />
            }
        >
            {file && <StoppedFile {...step} files={[file]} />}
            {passedOver && (
                <Notice
                    icon="run"
                    ink="accent"
                    title={file ? 'The other files' : 'No pool swims'}
                    text={passedOver}
                />
            )}
            {!file && !passedOver && (
                <EmptyState
                    icon="tray-arrow-down"
                    title="One swim, or years of them"
                    text="Pick FIT, CSV or ZIP files. They are read on this phone, and you see a preview before anything is kept."
                />
            )}
            {!isAsking && <ImportHelp />}
        </Screen>
    );
}
