/** Navigation, typed with the app's routes. */
import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../../navigation/routes';

export function useRoutes(): StackNavigation {
    return useNavigation<StackNavigation>();
}
