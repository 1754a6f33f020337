/** Holds the app back until it is ready, and explains when the swims can't be opened. */
import { hide } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { useLaunch } from '../../hooks/app/useLaunch';
import { ServicesContext } from '../../hooks/app/useServices';
import { Refusal } from '../../models/errors';
import type { Dependencies } from '../../services/dependencies';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Page from '../common/Page';
import ProgressBar from '../common/ProgressBar';

interface LaunchProps {
    dependencies: Dependencies;
    children: ReactNode;
}

const CANNOT_OPEN = Platform.select({
    web: 'Lanenote may be open in another tab, or still finishing a save. Close any other tab, then reload. Nothing has been deleted.',
    default: 'Check that the phone has some free storage, then try again. Nothing has been deleted.',
});

export default function Launch({ dependencies, children }: LaunchProps) {
    const { canShowText, services, error, shareRescored, retry } = useLaunch(dependencies);
    const hasSomethingToShow = canShowText && Boolean(services ?? error ?? shareRescored);
    useEffect(() => {
        if (hasSomethingToShow) hide();
    }, [hasSomethingToShow]);

    if (!hasSomethingToShow) return null;
    if (services) return <ServicesContext value={services}>{children}</ServicesContext>;
    return (
        <Page>
            {error ? (
                <EmptyState
                    icon="database-alert-outline"
                    ink="gold"
                    title="Your swims can’t be opened"
                    text={error instanceof Refusal ? error.message : CANNOT_OPEN}
                >
                    {Platform.OS === 'web' ? (
                        <Button label="Reload" onPress={() => location.reload()} />
                    ) : (
                        <Button label="Try again" onPress={retry} />
                    )}
                </EmptyState>
            ) : (
                <EmptyState
                    icon="swim"
                    title="Bringing your scores up to date"
                    text="This happens once after an update."
                >
                    <ProgressBar label="Swims scored" share={shareRescored ?? 0} />
                </EmptyState>
            )}
        </Page>
    );
}
