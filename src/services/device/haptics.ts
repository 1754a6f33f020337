/** What the phone does to the hand: a light touch for a key, a firmer one for a save or a record. */
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const TOUCHES = {
    key: () => Haptics.selectionAsync(),
    save: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    record: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function buzz(occasion: keyof typeof TOUCHES): void {
    if (Platform.OS !== 'web') TOUCHES[occasion]().catch(console.warn);
}
