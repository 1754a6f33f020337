/** Rows under a small capital heading. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Heading from './Heading';
import Stack from './Stack';

interface SectionProps {
    title: string;
    children: ReactNode;
}

export default function Section({ title, children }: SectionProps) {
    return (
        <Stack gap="sm" style={styles.section}>
            <Heading title={title} ink="secondary" />
            {children}
        </Stack>
    );
}

const styles = StyleSheet.create({ section: { paddingTop: space.sm } });
