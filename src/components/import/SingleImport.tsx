/** Importing one swim: its preview, then Save, or what to do about a duplicate. */
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { DuplicateChoice } from '../../models/duplicate';
import { showToast } from '../../services/device/toasts';
import type { BatchSwim } from '../../services/import/batch';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import DuplicatePrompt from '../duplicates/DuplicatePrompt';
import { readingRows } from './files/fileRows';
import type { ImportStep } from './importStep';
import { passedOverLine } from './importWords';
import SwimPreview from './SwimPreview';

interface SingleImportProps extends ImportStep {
    entry: BatchSwim;
    onBack(): void;
}

export default function SingleImport({ entry, onBack, ...step }: SingleImportProps) {
    const { importer } = step;
    const routes = useRoutes();
    const passedOver = passedOverLine(importer.batch);
    const duplicate = entry.choice ? null : entry.duplicate;
    const choose = (choice: DuplicateChoice) => {
        if (choice !== 'skip')
            return entry.swim.startAt === null ? importer.choose([entry], choice) : importer.save(choice);
        routes.popToTop();
        showToast('Skipped. Nothing was added.');
    };
    return (
        <SwimPreview
            importer={importer}
            entry={entry}
            rows={readingRows(step, [entry.file])}
            footer={
                duplicate ? (
                    <DuplicatePrompt duplicate={duplicate} onChoose={choose} />
                ) : (
                    <Button label="Save workout" onPress={() => importer.save()} />
                )
            }
            needsNoDate={Boolean(duplicate)}
            onBack={onBack}
        >
            {passedOver && <FieldNote hint={passedOver} />}
        </SwimPreview>
    );
}
