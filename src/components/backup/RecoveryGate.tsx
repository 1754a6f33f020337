/** Covers the app while a damaged log is recovered. The app stays mounted, so that nothing typed is lost. */
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useRecovery } from '../../hooks/app/useRecovery';
import DamageReport from './DamageReport';
import Rescoring from './Rescoring';

export default function RecoveryGate({ children }: { children: ReactNode }) {
    const recovery = useRecovery();
    const isCovered = recovery.stage !== 'none';
    return (
        <>
            <View
                collapsable={false}
                aria-hidden={isCovered}
                style={[styles.app, isCovered && styles.covered]}
            >
                {children}
            </View>
            {isCovered && (
                <View style={StyleSheet.absoluteFill}>
                    {recovery.stage === 'asking' ? (
                        <DamageReport losses={recovery.losses} onAgree={recovery.agree} />
                    ) : (
                        <Rescoring shareDone={recovery.shareDone} />
                    )}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    app: { flex: 1 },
    // A browser's Tab key would still reach what is only covered.
    covered: { display: Platform.OS === 'web' ? 'none' : 'flex' },
});
