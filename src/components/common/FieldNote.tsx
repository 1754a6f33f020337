/** The line under a field: what is wrong with it, or else a hint. */
import { useEffect } from 'react';
import type { Problem } from '../../models/validation';
import { announce } from '../../services/device/announce';
import AppText from './AppText';

interface FieldNoteProps {
    hint?: string;
    problem?: Problem;
}

export default function FieldNote({ hint, problem }: FieldNoteProps) {
    useEffect(() => announce(problem), [problem]);
    if (problem) {
        return (
            <AppText variant="caption" ink="danger" role="alert" accessibilityLiveRegion="polite">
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
