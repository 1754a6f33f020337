/** Takes over Android's Back button for as long as a component is on screen. */
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useAndroidBack(onBack: () => void): void {
    const handle = useEffectEvent(onBack);
    useEffect(() => {
        if (Platform.OS !== 'android') return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handle();
            return true;
        });
        return () => subscription.remove();
    }, []);
}
