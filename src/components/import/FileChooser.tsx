/** The Import screen while there is no swim to preview: the help, and why the last pick gave none. */
import type { Importer } from '../../hooks/forms/useImport';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import FileQuestions from './FileQuestions';
import ImportHelp from './ImportHelp';

export default function FileChooser({ importer }: { importer: Importer }) {
    const [outcome] = importer.outcomes;
    return (
        <Screen
            title="Import"
            footer={<Button label="Choose files" icon="folder-open-outline" onPress={importer.pick} />}
        >
            {outcome ? (
                <FileQuestions outcome={outcome} importer={importer} />
            ) : (
                <EmptyState
                    icon="tray-arrow-down"
                    title="One swim, or years of them"
                    text="Pick FIT or CSV files. They are read on this phone, and you see a preview before anything is kept."
                />
            )}
            <ImportHelp />
        </Screen>
    );
}
