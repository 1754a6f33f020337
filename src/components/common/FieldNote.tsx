/** The line under a field: what is wrong with it, or else a hint. */
import type { Problem } from '../../models/validation';
import AppText from './AppText';

interface FieldNoteProps {
    hint?: string;
    problem?: Problem;
}

export default function FieldNote({ hint, problem }: FieldNoteProps) {
    if (problem) {
        return (
            <AppText variant="caption" ink="danger" role="alert">
                {problem}
            </AppText>
        );
    }
    return hint ? (
        <AppText variant="caption" ink="secondary">
            {hint}
        </AppText>
    ) : null;
}
