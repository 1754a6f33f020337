/** Five tabs under one stack, once there is a profile. Onboarding until then. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import Boundary from '../components/shell/Boundary';
import { useOpenWith } from '../hooks/app/useIncomingFile';
import { useColors } from '../hooks/ui/useTheme';
import BackupScreen from '../screens/BackupScreen';
import DeleteDataScreen from '../screens/DeleteDataScreen';
import GlossaryScreen from '../screens/GlossaryScreen';
import GoalScreen from '../screens/GoalScreen';
import HomeScreen from '../screens/HomeScreen';
import ImportScreen from '../screens/ImportScreen';
import InsightsScreen from '../screens/InsightsScreen';
import LogScreen from '../screens/LogScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import PlannerScreen from '../screens/PlannerScreen';
import PoolsideScreen from '../screens/PoolsideScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import ProgressScreen from '../screens/ProgressScreen';
import RecordScreen from '../screens/RecordScreen';
import ReferencePaceScreen from '../screens/ReferencePaceScreen';
import RestoreScreen from '../screens/RestoreScreen';
import SetHistoryScreen from '../screens/SetHistoryScreen';
import SettingsScreen from '../screens/SettingsScreen';
import StravaScreen from '../screens/StravaScreen';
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
            <Tab.Screen name="Progress" component={ProgressScreen} />
            <Tab.Screen name="Insights" component={InsightsScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} />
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
                        <Stack.Screen name="Import" component={ImportScreen} />
                        <Stack.Screen name="Log" component={LogScreen} />
                        <Stack.Screen name="Planner" component={PlannerScreen} />
                        <Stack.Screen name="Goal" component={GoalScreen} />
                        <Stack.Screen name="Glossary" component={GlossaryScreen} />
                        <Stack.Screen name="ReferencePace" component={ReferencePaceScreen} />
                        <Stack.Screen name="Strava" component={StravaScreen} />
                        <Stack.Screen name="Privacy" component={PrivacyScreen} />
                        <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
                        <Stack.Screen name="SetHistory" component={SetHistoryScreen} />
                        <Stack.Screen name="Record" component={RecordScreen} />
                        <Stack.Screen name="Poolside" component={PoolsideScreen} />
                        <Stack.Screen name="Backup" component={BackupScreen} />
                    </>
                ) : (
                    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
                )}
                <Stack.Screen name="Restore" component={RestoreScreen} navigationKey={String(hasProfile)} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
