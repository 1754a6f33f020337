/** Covers the spot of a tap for a moment, so that a double tap can't press whatever the first tap brought there. */
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP, useTapStore } from '../../stores/tapStore';

export default function DoubleTapShield() {
    const { lastTap } = useTapStore();
    useEffect(() => {
        if (!lastTap) return;
        const timer = setTimeout(() => useTapStore.setState({ lastTap: null }), DOUBLE_TAP.ms);
        return () => clearTimeout(timer);
    }, [lastTap]);

    return (
        lastTap && (
            <View
                aria-hidden
                collapsable={false}
                style={[styles.shield, { left: lastTap.x, top: lastTap.y }]}
            />
        )
    );
}

const styles = StyleSheet.create({
    shield: { position: 'absolute', padding: DOUBLE_TAP.reach + 1, margin: -DOUBLE_TAP.reach - 1 },
});
