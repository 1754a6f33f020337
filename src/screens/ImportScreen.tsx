/** Import: pick files, then preview one swim or many before anything is kept. */
import BatchImport from '../components/import/BatchImport';
import FileChooser from '../components/import/FileChooser';
import SingleImport from '../components/import/SingleImport';
import { useImport } from '../hooks/forms/useImport';

export default function ImportScreen() {
    const importer = useImport();
    const { outcomes, swims } = importer;
    if (outcomes.length > 1 || swims.length > 1) return <BatchImport importer={importer} />;
    if (outcomes[0] && swims[0])
        return <SingleImport importer={importer} outcome={outcomes[0]} swim={swims[0]} />;
    return <FileChooser importer={importer} />;
}
