/** A screen's title: large on a tab, and beside a Back button above the tabs. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { column, space } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';

export interface ScreenHeaderProps {
    title: string;
    /** A small line above the title. */
    eyebrow?: string;
    /** A small line across from the title. */
    aside?: string;
    isTab?: boolean;
    actions?: ReactNode;
    /** A step back within the screen, which Android's Back and the iOS swipe then take too. */
    onBack?: () => void;
}

export default function ScreenHeader({ title, eyebrow, aside, isTab, actions, onBack }: ScreenHeaderProps) {
    const navigation = useNavigation();
    usePreventRemove(onBack !== undefined, ({ data: { action } }) =>
        action.type === 'GO_BACK' || action.type === 'POP' ? onBack?.() : navigation.dispatch(action),
    );
    return (
        <Row gap="xs" style={[styles.header, isTab && styles.onTab]}>
            {!isTab && <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
            <Stack grow>
                {eyebrow ? (
                    <AppText variant="small" ink="secondary" maxFontSizeMultiplier={1.4}>
                        {eyebrow}
                    </AppText>
                ) : null}
                <Row spread wrap gap="xs" style={styles.titles}>
                    <AppText
                        variant={isTab ? 'display' : 'heading'}
                        role="heading"
                        aria-level={1}
                        maxFontSizeMultiplier={1.4}
                    >
                        {title}
                    </AppText>
                    {aside ? (
                        <AppText variant="small" ink="secondary" maxFontSizeMultiplier={1.4}>
                            {aside}
                        </AppText>
                    ) : null}
                </Row>
            </Stack>
            {actions}
        </Row>
    );
}

const styles = StyleSheet.create({
    header: { ...column, paddingHorizontal: space.sm, paddingVertical: space.sm },
    titles: { alignItems: 'baseline' },
    onTab: { minHeight: 68, paddingHorizontal: space.lg, paddingTop: space.lg },
});
