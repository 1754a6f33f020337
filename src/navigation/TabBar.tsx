/** The five tabs, under a line of the accent. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform, View } from 'react-native';
import AppText from '../components/common/AppText';
import Icon, { type IconName } from '../components/common/Icon';
import Tap from '../components/common/Tap';
import { themedStyles, useColors } from '../hooks/ui/useTheme';
import { column, space } from '../theme';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, { idle: IconName; current: IconName }> = {
    Home: { idle: 'home-variant-outline', current: 'home-variant' },
    Workouts: { idle: 'swim', current: 'swim' },
    Progress: { idle: 'chart-line', current: 'chart-line' },
    Insights: { idle: 'lightbulb-on-outline', current: 'lightbulb-on' },
    Settings: { idle: 'cog-outline', current: 'cog' },
};

// VoiceOver has no tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const colors = useColors();
    const styles = useStyles();
    return (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <LinearGradient
                colors={[colors.accent, colors.line, colors.accentEnd]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0 }}
                style={styles.line}
            />
            <View role="tablist" style={styles.tabs}>
                {state.routes.map(({ key, name }, index) => {
                    const isCurrent = index === state.index;
                    const ink = isCurrent ? 'accent' : 'secondary';
                    const icons = ICONS[name as keyof TabRoutes];
                    return (
                        <Tap
                            key={key}
                            role={TAB_ROLE}
                            aria-label={name}
                            aria-selected={isCurrent}
                            onPress={() => navigation.navigate(name)}
                            style={styles.tab}
                        >
                            <Icon name={isCurrent ? icons.current : icons.idle} size={24} ink={ink} />
                            <AppText
                                variant="caption"
                                ink={ink}
                                maxFontSizeMultiplier={1.1}
                                numberOfLines={1}
                            >
                                {name}
                            </AppText>
                        </Tap>
                    );
                })}
            </View>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    bar: { backgroundColor: colors.page },
    line: { height: 2 },
    tabs: { ...column, flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: space.md },
}));
