/** Settings: the profile, the goal, Strava, help, and the swimmer's data. */
import Constants from 'expo-constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import ListRow from '../components/common/ListRow';
import Loaded from '../components/common/Loaded';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import PoolSheet from '../components/pickers/PoolSheet';
import UnitPills from '../components/pickers/UnitPills';
import { lastSyncWords } from '../components/strava/lastSyncWords';
import { useProfile, useSaveProfile } from '../hooks/queries/useProfile';
import { useRead } from '../hooks/queries/useRead';
import { useRoutes } from '../hooks/ui/useRoutes';
import { useToday } from '../hooks/ui/useToday';
import { loadGoal } from '../services/database/goals';
import { loadStravaLink } from '../services/database/stravaLink';
import { formatGoal, formatMetricPaceIn, formatPool } from '../utils/format';

export default function SettingsScreen() {
    const routes = useRoutes();
    const today = useToday();
    const profile = useProfile();
    const saveProfile = useSaveProfile();
    const [isChoosingPool, setChoosingPool] = useState(false);
    const query = useRead(['settings'], async (sql) => ({
        goal: await loadGoal(sql),
        link: await loadStravaLink(sql),
    }));
    const { pool, unit, manualPaceSecPer100M: pace } = profile;
    return (
        <Screen isTab title="Settings">
            <Loaded query={query}>
                {({ goal, link }) => (
                    <>
                        <Section title="Swimming">
                            <ListRow
                                icon="pool"
                                label="Usual pool"
                                value={formatPool(pool)}
                                onPress={() => setChoosingPool(true)}
                            />
                            <ListRow icon="ruler" label="Unit">
                                <View style={styles.units}>
                                    <UnitPills
                                        unit={unit}
                                        onChoose={(chosen) => saveProfile({ ...profile, unit: chosen })}
                                    />
                                </View>
                            </ListRow>
                            <ListRow
                                icon="timer-outline"
                                label="Reference pace"
                                value={
                                    pace === null
                                        ? 'Automatic'
                                        : `${formatMetricPaceIn(pace, unit)} /100 ${unit}`
                                }
                                onPress={() => routes.navigate('ReferencePace')}
                            />
                            <ListRow
                                icon="target"
                                label="Weekly goal"
                                value={goal ? formatGoal(goal, unit) : 'None'}
                                onPress={() => routes.navigate('Goal')}
                            />
                        </Section>
                        <Section title="Sync">
                            <ListRow
                                icon="sync"
                                label="Strava"
                                detail={link ? lastSyncWords(link, today) : undefined}
                                value={link ? 'Connected' : 'Not connected'}
                                onPress={() => routes.navigate('Strava')}
                            />
                        </Section>
                        <Section title="About">
                            <ListRow
                                icon="book-open-variant"
                                label="Glossary"
                                onPress={() => routes.navigate('Glossary')}
                            />
                            <ListRow
                                icon="lock-outline"
                                label="Privacy"
                                detail="Your swims stay on this phone"
                                onPress={() => routes.navigate('Privacy')}
                            />
                        </Section>
                        <Section title="Your data">
                            <ListRow
                                icon="trash-can-outline"
                                ink="danger"
                                label="Delete all data"
                                onPress={() => routes.navigate('DeleteData')}
                            />
                        </Section>
                        <AppText
                            variant="caption"
                            ink="secondary"
                            align="center"
                        >{`Lanenote ${Constants.expoConfig?.version ?? ''}`}</AppText>
                    </>
                )}
            </Loaded>
            {isChoosingPool && (
                <PoolSheet
                    pool={pool}
                    onChoose={(chosen) => saveProfile({ ...profile, pool: chosen })}
                    onClose={() => setChoosingPool(false)}
                />
            )}
        </Screen>
    );
}

// On a phone, pills with no width of their own take a whole line.
const styles = StyleSheet.create({ units: { flexBasis: 140, flexGrow: 1 } });
