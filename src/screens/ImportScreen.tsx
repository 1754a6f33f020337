/** Import: pick files, match a sheet's columns where need be, and preview one swim or many before anything is kept. */
import { useState } from 'react';
import BatchImport from '../components/import/BatchImport';
import DiscardSheet from '../components/import/DiscardSheet';
import FileChooser from '../components/import/FileChooser';
import MatchStep from '../components/import/matching/MatchStep';
import SingleImport from '../components/import/SingleImport';
import { useImport } from '../hooks/forms/useImport';
import { MatchNeeded } from '../models/fileReading';
import type { FileGroup } from '../services/import/batch';
import { isSheet } from '../services/import/openedFile';

export default function ImportScreen() {
    const importer = useImport();
    const [chosenToMatch, setChosenToMatch] = useState<FileGroup | null>(null);
    const [isLeaving, setLeaving] = useState(false);
    const { outcomes, swims } = importer.batch;
    const onlyFile = outcomes.length === 1 ? outcomes[0] : undefined;

    const toMatch =
        chosenToMatch ?? (onlyFile?.refusal instanceof MatchNeeded ? ([onlyFile] as const) : null);
    if (toMatch && isSheet(toMatch[0].opened)) {
        return (
            <MatchStep
                file={toMatch[0]}
                opened={toMatch[0].opened}
                onDone={(answers) => importer.answer(toMatch, answers).then(() => setChosenToMatch(null))}
                onBack={chosenToMatch ? () => setChosenToMatch(null) : importer.discard}
            />
        );
    }
    const step = { importer, onMatch: setChosenToMatch };
    if (outcomes.length <= 1 && swims.length === 0) return <FileChooser {...step} />;

    const onBack = importer.isWorthKeeping ? () => setLeaving(true) : importer.discard;
    return (
        <>
            {onlyFile && swims[0] && swims.length === 1 ? (
                <SingleImport {...step} entry={swims[0]} onBack={onBack} />
            ) : (
                <BatchImport {...step} onBack={onBack} />
            )}
            {isLeaving && (
                <DiscardSheet
                    title="Discard this import?"
                    text="Nothing has been saved yet. Its swims will go, with your answers and fixes."
                    onDiscard={importer.discard}
                    onClose={() => setLeaving(false)}
                />
            )}
        </>
    );
}
