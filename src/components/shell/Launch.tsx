/** Holds the app back behind the splash screen until its log is open. */
import { hide } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useOpenedFiles } from '../../hooks/app/useIncomingFile';
import { useLaunch } from '../../hooks/app/useLaunch';
import { useRecovery } from '../../hooks/app/useRecovery';
import type { Dependencies } from '../../services/dependencies';
import Rescoring from '../backup/Rescoring';
import LaunchFailure from './LaunchFailure';

interface LaunchProps {
    dependencies: Dependencies;
    children: ReactNode;
}

export default function Launch({ dependencies, children }: LaunchProps) {
    const { canShowText, isOpen, error, shareRescored, retry } = useLaunch(dependencies);
    const isRecovering = useRecovery().stage !== 'none';
    useOpenedFiles(dependencies.files);

    const hasSomethingToShow = canShowText && (isOpen || isRecovering || Boolean(error ?? shareRescored));
    useEffect(() => {
        if (hasSomethingToShow) hide();
    }, [hasSomethingToShow]);

    if (!hasSomethingToShow) return null;
    if (isOpen) return children;
    return error ? (
        <LaunchFailure error={error} onRetry={retry} />
    ) : (
        <Rescoring shareDone={shareRescored ?? 1} />
    );
}
