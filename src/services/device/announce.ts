/** Has VoiceOver read out something that has just appeared. Android and browsers have live regions for that. */
import { AccessibilityInfo, Platform } from 'react-native';

export function announce(message: string | null | undefined): void {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
