/** Settings: the profile, the goal, the look, the swimmer's data, and help. */
import Constants from 'expo-constants';
import BackupRow from '../components/backup/BackupRow';
import AppText from '../components/common/AppText';
import ListGroup from '../components/common/ListGroup';
import ListRow from '../components/common/ListRow';
import Pills from '../components/common/Pills';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import SwimmingSettings from '../components/settings/SwimmingSettings';
import { lastSyncWords } from '../components/strava/lastSyncWords';
import { useFlag } from '../hooks/app/useFlag';
import { useStravaStatus } from '../hooks/queries/useStravaStatus';
import { useDay } from '../hooks/ui/useDay';
import { useRoutes } from '../hooks/ui/useRoutes';
import { FLAGS } from '../services/flags';

const THEME_NAMES = { phone: 'As the phone', light: 'Light', dark: 'Dark' };

/** It waits for no read, so that the way to restore or delete is there when the database is damaged. */
export default function SettingsScreen() {
    const routes = useRoutes();
    const today = useDay();
    const [theme, setTheme] = useFlag('theme');
    const { data: strava } = useStravaStatus();

    return (
        <Screen isTab title="Settings">
            <Section title="Swimming">
                <SwimmingSettings />
            </Section>
            <Section title="Theme">
                <Pills
                    name="Theme"
                    choices={FLAGS.theme}
                    chosen={theme}
                    labelOf={(choice) => THEME_NAMES[choice]}
                    onChoose={setTheme}
                />
            </Section>
            <Section title="Your data">
                <ListGroup>
                    <BackupRow />
                    <ListRow
                        icon="sync"
                        label="Strava"
                        detail={strava?.link ? lastSyncWords(strava.link, today) : undefined}
                        value={strava && (strava.link ? 'Connected' : 'Not connected')}
                        onPress={() => routes.navigate('Strava')}
                    />
                    <ListRow
                        icon="trash-can-outline"
                        ink="danger"
                        label="Delete all data"
                        onPress={() => routes.navigate('DeleteData')}
                    />
                </ListGroup>
            </Section>
            <Section title="About">
                <ListGroup>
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
                </ListGroup>
            </Section>
            <AppText
                variant="caption"
                ink="secondary"
                align="center"
            >{`Lanenote ${Constants.expoConfig?.version ?? ''}`}</AppText>
        </Screen>
    );
}
