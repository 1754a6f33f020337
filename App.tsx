/** The app: its providers, the launch and navigation. */
import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import RecoveryGate from './src/components/backup/RecoveryGate';
import TermSheet from './src/components/glossary/TermSheet';
import Boundary from './src/components/shell/Boundary';
import DoubleTapShield from './src/components/shell/DoubleTapShield';
import Launch from './src/components/shell/Launch';
import SheetHost from './src/components/shell/SheetHost';
import Snackbars from './src/components/shell/Snackbars';
import TaskOverlay from './src/components/shell/TaskOverlay';
import Theme from './src/components/shell/Theme';
import { DependenciesContext } from './src/hooks/app/useDependencies';
import AppNavigator from './src/navigation/AppNavigator';
import type { Dependencies } from './src/services/dependencies';

preventAutoHideAsync().catch(console.warn);

/** Reads are local: they need no network, and go stale only when a task changes something. */
function createQueries(): QueryClient {
    return new QueryClient({
        queryCache: new QueryCache({ onError: (error) => console.error(error) }),
        defaultOptions: {
            queries: { networkMode: 'always', staleTime: Infinity, retry: false },
            mutations: { networkMode: 'always' },
        },
    });
}

export default function App({ dependencies }: { dependencies: Dependencies }) {
    const [queries] = useState(createQueries);
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <QueryClientProvider client={queries}>
                    <Theme store={dependencies.flags}>
                        <Boundary>
                            <DependenciesContext value={dependencies}>
                                <RecoveryGate>
                                    <SheetHost>
                                        <Launch dependencies={dependencies}>
                                            <AppNavigator />
                                            <TermSheet />
                                        </Launch>
                                    </SheetHost>
                                    <Snackbars />
                                    <TaskOverlay />
                                    <DoubleTapShield />
                                </RecoveryGate>
                            </DependenciesContext>
                        </Boundary>
                    </Theme>
                </QueryClientProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
