/** What stands where there is nothing yet, or something went wrong: an icon, a title, a sentence and the way on. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Ink, space } from '../../theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';

interface EmptyStateProps {
    icon: IconName;
    ink?: Ink;
    title: string;
    text: string;
    children?: ReactNode;
}

export default function EmptyState({ icon, ink, title, text, children }: EmptyStateProps) {
    return (
        <Stack gap="md" style={styles.state}>
            <IconTile name={icon} ink={ink} size={60} />
            <Stack gap="xs" style={styles.words}>
                <AppText variant="heading" align="center" role="heading" aria-level={2}>
                    {title}
                </AppText>
                <AppText variant="small" ink="secondary" align="center">
                    {text}
                </AppText>
            </Stack>
            {children && (
                <Stack gap="sm" style={styles.words}>
                    {children}
                </Stack>
            )}
        </Stack>
    );
}

const styles = StyleSheet.create({
    state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
    words: { width: '100%', maxWidth: 300 },
});
