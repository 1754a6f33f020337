/** One swim of many, opened to be checked, left out or put back. */
import type { Importer } from '../../hooks/forms/useImport';
import type { BatchSwim } from '../../services/import/batch';
import Button from '../common/Button';
import DuplicatePrompt from '../duplicates/DuplicatePrompt';
import SwimPreview from './SwimPreview';

interface OpenedSwimProps {
    importer: Importer;
    entry: BatchSwim;
    onClose(): void;
}

export default function OpenedSwim({ importer, entry, onClose }: OpenedSwimProps) {
    const { duplicate, choice = 'skip', isLeftOut } = entry;
    const switchLeftOut = () => {
        onClose();
        return importer.setLeftOut(entry, !isLeftOut);
    };
    return (
        <SwimPreview
            importer={importer}
            entry={entry}
            footer={<Button label="Done" onPress={onClose} />}
            needsNoDate={isLeftOut || (Boolean(duplicate) && choice === 'skip')}
            onBack={onClose}
        >
            {duplicate && (
                <DuplicatePrompt
                    duplicate={duplicate}
                    chosen={choice}
                    onChoose={(chosen) => importer.choose([entry], chosen)}
                />
            )}
            <Button
                compact
                look={isLeftOut ? 'link' : 'dangerLink'}
                label={isLeftOut ? 'Put this swim back' : 'Leave this swim out'}
                onPress={switchLeftOut}
            />
        </SwimPreview>
    );
}
