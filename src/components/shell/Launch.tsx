/** Holds the app back behind the splash screen until its log is open. */
import { hide } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { useOpenedFiles } from '../../hooks/app/useIncomingFile';
import { useLaunch } from '../../hooks/app/useLaunch';
import { ServicesContext } from '../../hooks/app/useServices';
import type { Dependencies } from '../../services/dependencies';
import Rescoring from '../backup/Rescoring';
import LaunchFailure from './LaunchFailure';

interface LaunchProps {
    dependencies: Dependencies;
    children: ReactNode;
}

export default function Launch({ dependencies, children }: LaunchProps) {
    const { canShowText, isOpen, error, shareRescored, retry } = useLaunch(dependencies);
    const isRecovering = useStore(dependencies.database.recovery, ({ stage }) => stage !== 'none');
    useOpenedFiles(dependencies.files);

    const hasSomethingToShow = canShowText && (isOpen || isRecovering || Boolean(error ?? shareRescored));
    useEffect(() => {
        if (hasSomethingToShow) hide();
    }, [hasSomethingToShow]);

    if (!hasSomethingToShow) return null;
    const meanwhile = error ? (
        <LaunchFailure error={error} onRetry={retry} />
    ) : (
        <Rescoring shareDone={shareRescored ?? 1} />
    );
    return <ServicesContext value={dependencies}>{isOpen ? children : meanwhile}</ServicesContext>;
}
