/** The app's routes, and what each is opened with. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FocusSet } from '../models/focusSet';
import type { LogSubject } from '../models/logForm';
import type { RecordEvent, SetInWorkout } from '../models/views';

export type TabRoutes = Record<'Home' | 'Workouts' | 'Progress' | 'Insights' | 'Settings', undefined>;

export type StackRoutes = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabRoutes>;
    Workout: { id: string; justSaved?: boolean };
    Import: undefined;
    Log: LogSubject;
    Planner: { focusSet: FocusSet } | undefined;
    SetHistory: SetInWorkout;
    Record: RecordEvent;
    Poolside: undefined;
    Backup: undefined;
    Restore: undefined;
    Goal: undefined;
    Glossary: undefined;
    ReferencePace: { toType: boolean } | undefined;
    Strava: undefined;
    Privacy: undefined;
    DeleteData: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;
export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
