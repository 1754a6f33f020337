/** What each part of the Import screen is given. */
import type { Importer } from '../../hooks/forms/useImport';
import type { FileGroup } from '../../services/import/batch';

export interface ImportStep {
    importer: Importer;
    /** Opens the matching step. */
    onMatch(files: FileGroup): void;
}
