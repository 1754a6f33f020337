/** Shows what was read, or else that it is loading or couldn't be read. */
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { space } from '../../theme';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

interface LoadedProps<T> {
    query: { data: T | undefined; isError: boolean; refetch(): unknown };
    /** Where the children are a whole screen: its title, so that there is a way back meanwhile. */
    screenTitle?: string;
    children(data: T): ReactNode;
}

export default function Loaded<T>({
    query: { data, isError, refetch },
    screenTitle,
    children,
}: LoadedProps<T>) {
    const colors = useColors();
    if (data !== undefined && !isError) return children(data);
    const state = isError ? (
        <EmptyState
            icon="alert-circle-outline"
            ink="danger"
            title="This couldn’t be loaded"
            text="Your swims are safe."
        >
            <Button label="Try again" look="secondary" onPress={refetch} />
        </EmptyState>
    ) : (
        <ActivityIndicator aria-label="Loading" color={colors.accent} size="large" style={styles.spinner} />
    );
    return screenTitle ? <Screen title={screenTitle}>{state}</Screen> : state;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
