/** Importing one swim: its preview, then Save, or the choice to skip a duplicate. */
import { useState } from 'react';
import type { Importer } from '../../hooks/forms/useImport';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { ImportedSwim } from '../../models/fileReading';
import { showToast } from '../../services/device/toasts';
import type { FileOutcome } from '../../services/import/readFiles';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Row from '../common/Row';
import FileQuestions from './FileQuestions';
import SwimPreview from './SwimPreview';

interface SingleImportProps {
    importer: Importer;
    outcome: FileOutcome;
    swim: ImportedSwim;
}

export default function SingleImport({ importer, outcome, swim }: SingleImportProps) {
    const routes = useRoutes();
    const [keepsBoth, setKeepsBoth] = useState(false);
    const asksAboutDuplicate = importer.duplicates.has(swim) && !keepsBoth;
    const save = () => importer.save(true);
    const skip = () => {
        routes.popToTop();
        showToast('Skipped. Nothing was added.');
    };
    const footer = asksAboutDuplicate ? (
        <Notice
            icon="content-copy"
            title="Possible duplicate"
            text="This swim seems to be in your log already."
        >
            <Row wrap>
                <Button grow compact look="gold" label="Skip" onPress={skip} />
                <Button
                    grow
                    compact
                    look="secondary"
                    label="Keep both"
                    onPress={swim.startAt === null ? () => setKeepsBoth(true) : save}
                />
            </Row>
        </Notice>
    ) : (
        <Button label="Save workout" onPress={save} />
    );
    return (
        <SwimPreview
            swim={swim}
            fileName={outcome.file.name}
            questions={<FileQuestions outcome={outcome} importer={importer} />}
            footer={footer}
            needsNoDate={asksAboutDuplicate}
            onChange={(changed) => importer.changeSwims(outcome, [changed])}
            onBack={importer.clear}
        />
    );
}
