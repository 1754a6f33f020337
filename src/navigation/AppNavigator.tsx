/** Five tabs under one stack, once there is a profile. Onboarding until then. */
/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` loads a screen when it first opens. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import Boundary from '../components/shell/Boundary';
import { useOpenWith } from '../hooks/app/useIncomingFile';
import { useColors } from '../hooks/ui/useTheme';
import HomeScreen from '../screens/HomeScreen';
import WorkoutScreen from '../screens/WorkoutScreen';
import WorkoutsScreen from '../screens/WorkoutsScreen';
import { useProfileStore } from '../stores/profileStore';
import type { Palette } from '../theme';
import type { StackRoutes, TabRoutes } from './routes';
import TabBar from './TabBar';
import TabScene from './TabScene';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function navigationTheme(colors: Palette) {
    const base = colors.scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, primary: colors.accent } };
}

const OWN_HEADERS = { headerShown: false };

// Going back takes a swipe from the edge, as a drag across a chart reads its values.
const STACK_OPTIONS = { ...OWN_HEADERS, fullScreenGestureEnabled: false };

const inBoundary = ({ children }: { children: ReactNode }) => <Boundary>{children}</Boundary>;
const inTabScene = ({ children }: { children: ReactNode }) => <TabScene>{children}</TabScene>;

function Tabs() {
    useOpenWith();
    return (
        <Tab.Navigator
            screenOptions={OWN_HEADERS}
            screenLayout={inTabScene}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tab.Screen name="Home" component={HomeScreen} />
            <Tab.Screen name="Workouts" component={WorkoutsScreen} />
            <Tab.Screen name="Progress" getComponent={() => require('../screens/ProgressScreen').default} />
            <Tab.Screen name="Insights" getComponent={() => require('../screens/InsightsScreen').default} />
            <Tab.Screen name="Settings" getComponent={() => require('../screens/SettingsScreen').default} />
        </Tab.Navigator>
    );
}

export default function AppNavigator() {
    const colors = useColors();
    const hasProfile = useProfileStore((state) => state.profile !== null);
    return (
        <NavigationContainer theme={navigationTheme(colors)} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={inBoundary}>
                {hasProfile ? (
                    <>
                        <Stack.Screen name="Tabs" component={Tabs} />
                        <Stack.Screen name="Workout" component={WorkoutScreen} />
                        <Stack.Screen
                            name="Import"
                            getComponent={() => require('../screens/ImportScreen').default}
                        />
                        <Stack.Screen
                            name="Log"
                            getComponent={() => require('../screens/LogScreen').default}
                        />
                        <Stack.Screen
                            name="Planner"
                            getComponent={() => require('../screens/PlannerScreen').default}
                        />
                        <Stack.Screen
                            name="Goal"
                            getComponent={() => require('../screens/GoalScreen').default}
                        />
                        <Stack.Screen
                            name="Glossary"
                            getComponent={() => require('../screens/GlossaryScreen').default}
                        />
                        <Stack.Screen
                            name="ReferencePace"
                            getComponent={() => require('../screens/ReferencePaceScreen').default}
                        />
                        <Stack.Screen
                            name="Strava"
                            getComponent={() => require('../screens/StravaScreen').default}
                        />
                        <Stack.Screen
                            name="Privacy"
                            getComponent={() => require('../screens/PrivacyScreen').default}
                        />
                        <Stack.Screen
                            name="DeleteData"
                            getComponent={() => require('../screens/DeleteDataScreen').default}
                        />
                        <Stack.Screen
                            name="SetHistory"
                            getComponent={() => require('../screens/SetHistoryScreen').default}
                        />
                        <Stack.Screen
                            name="Record"
                            getComponent={() => require('../screens/RecordScreen').default}
                        />
                        <Stack.Screen
                            name="Poolside"
                            getComponent={() => require('../screens/PoolsideScreen').default}
                        />
                        <Stack.Screen
                            name="Backup"
                            getComponent={() => require('../screens/BackupScreen').default}
                        />
                    </>
                ) : (
                    <Stack.Screen
                        name="Onboarding"
                        getComponent={() => require('../screens/OnboardingScreen').default}
                    />
                )}
                <Stack.Screen
                    name="Restore"
                    getComponent={() => require('../screens/RestoreScreen').default}
                    navigationKey={String(hasProfile)}
                />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
