/** The app: its providers, the start-up gate and navigation. */
import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import TermSheet from './src/components/glossary/TermSheet';
import Boundary from './src/components/shell/Boundary';
import Snackbars from './src/components/shell/Snackbars';
import Launch from './src/components/shell/Launch';
import TaskOverlay from './src/components/shell/TaskOverlay';
import AppNavigator from './src/navigation/AppNavigator';
import type { Dependencies } from './src/services/dependencies';
import { colors } from './src/theme';

preventAutoHideAsync().catch(console.warn);

/** Reads are local: they need no network, and go stale only when a task changes something. */
function createQueries(): QueryClient {
    return new QueryClient({
        queryCache: new QueryCache({ onError: (error) => console.error(error) }),
        defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
    });
}

export default function App({ dependencies }: { dependencies: Dependencies }) {
    const [queries] = useState(createQueries);
    return (
        <GestureHandlerRootView style={styles.app}>
            <SafeAreaProvider>
                <StatusBar style="light" />
                <QueryClientProvider client={queries}>
                    <Boundary>
                        <Launch dependencies={dependencies}>
                            <AppNavigator />
                            <TermSheet />
                            <Snackbars />
                            <TaskOverlay />
                        </Launch>
                    </Boundary>
                </QueryClientProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ app: { flex: 1, overflow: 'hidden', backgroundColor: colors.page } });
