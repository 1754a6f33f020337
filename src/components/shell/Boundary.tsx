/** Catches a fault while drawing, so that it takes down one screen at most and can be retried. */
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Page from '../common/Page';

function Fallback({ resetErrorBoundary }: FallbackProps) {
    const navigation = use(NavigationContext);
    return (
        <Page>
            <EmptyState
                icon="alert-circle-outline"
                ink="danger"
                title="Something went wrong"
                text="This screen couldn’t be shown. Your swims are safe."
            >
                <Button label="Try again" onPress={resetErrorBoundary} />
                {navigation?.canGoBack() && (
                    <Button label="Go back" look="link" onPress={navigation.goBack} />
                )}
            </EmptyState>
        </Page>
    );
}

export default function Boundary({ children }: { children: ReactNode }) {
    return <ErrorBoundary FallbackComponent={Fallback}>{children}</ErrorBoundary>;
}
