/** Keeps a phone's screen on for as long as it is rendered. Android stops an app's timers when its screen sleeps. */
import { useKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

function OnPhone() {
    useKeepAwake();
    return null;
}

/** A browser refuses the lock to a hidden page, and the library then rejects on releasing it. */
export default function KeepAwake() {
    return Platform.OS === 'web' ? null : <OnPhone />;
}
