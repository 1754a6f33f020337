/** What a restore would add, and a choice for each thing that this phone has in another version. */
import { StyleSheet, View } from 'react-native';
import { UNIT_NAMES } from '../../data/labels';
import { useDay } from '../../hooks/ui/useDay';
import type { Unit } from '../../models/swim';
import { planTitle } from '../../planner/words';
import { SHELVES, type StoredBelongings } from '../../services/backup/belongings';
import type { Setting } from '../../services/backup/compare';
import type { Replaceable, RestorePreview } from '../../services/backup/restore';
import { type Day, dayOfSwim, dayOnPhone, formatDate } from '../../utils/days';
import { formatCount, formatGoal, formatMetricPaceIn, formatPool } from '../../utils/format';
import AppText from '../common/AppText';
import type { IconName } from '../common/Icon';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Pills from '../common/Pills';
import Section from '../common/Section';
import { listOfDates } from './backupWords';

interface RestoreChangesProps {
    preview: RestorePreview;
    replacing: readonly Replaceable[];
    onChoose(part: Replaceable, replaces: boolean): void;
}

const ROWS: Record<Setting, { icon: IconName; label: string }> = {
    profile: { icon: 'pool', label: SHELVES.profile.name },
    goal: { icon: 'target', label: SHELVES.goal.name },
    plan: { icon: 'clipboard-text-outline', label: SHELVES.plan.name },
    choices: { icon: 'tune-variant', label: 'Theme and other choices' },
};

function gistOf(setting: Setting, { profile, goal, plan }: StoredBelongings, unit: Unit, today: Day) {
    if (setting === 'goal' && goal) return formatGoal(goal, unit);
    if (setting === 'plan' && plan)
        return `${planTitle(plan)}, saved ${formatDate(dayOnPhone(plan.savedAt), today)}`;
    if (setting !== 'profile' || !profile) return undefined;
    const { manualPaceSecPer100M: pace } = profile;
    const paceWords = pace === null ? 'automatic pace' : `pace ${formatMetricPaceIn(pace, profile.unit)}`;
    return `${formatPool(profile.pool)} pool, ${UNIT_NAMES[profile.unit].toLowerCase()}, ${paceWords}`;
}

export default function RestoreChanges({ preview, replacing, onChoose }: RestoreChangesProps) {
    const { backup, stored, swims, missing, differing, addsAnswers } = preview;
    const today = useDay();
    const { unit } = stored.profile ?? backup.belongings.profile;
    const adds = addsAnswers || swims.missing.length + missing.length > 0;
    const asks = swims.differing.length + differing.length > 0;

    const bothVersions = (setting: Setting) => {
        const [here, there] = [stored, backup.belongings].map((side) => gistOf(setting, side, unit, today));
        return here === there ? here : `Here: ${here}\nBackup: ${there}`;
    };
    const choice = (part: Replaceable, name: string) => (
        <View style={styles.choice}>
            <Pills
                name={name}
                choices={[false, true]}
                chosen={replacing.includes(part)}
                labelOf={(replaces) => (replaces ? 'Replace' : 'Keep')}
                onChoose={(replaces) => onChoose(part, replaces)}
            />
        </View>
    );

    if (!adds && !asks)
        return (
            <Notice
                icon="check-circle-outline"
                ink="accent"
                title="Nothing to restore"
                text="This phone already has all that the backup holds."
            />
        );
    return (
        <>
            {adds && (
                <Section title="Will be added">
                    <ListGroup>
                        {swims.missing.length > 0 && (
                            <ListRow
                                icon="swim"
                                label={formatCount(swims.missing.length, 'swim')}
                                detail={
                                    swims.missing.length < backup.workouts.length
                                        ? listOfDates(swims.missing.map(dayOfSwim), today)
                                        : 'With their notes and fixes'
                                }
                            />
                        )}
                        {missing.map((setting) => (
                            <ListRow
                                key={setting}
                                {...ROWS[setting]}
                                detail={gistOf(setting, backup.belongings, unit, today)}
                            />
                        ))}
                        {addsAnswers && (
                            <ListRow icon="pencil-outline" label="Drafts and remembered answers" />
                        )}
                    </ListGroup>
                </Section>
            )}
            {asks && (
                <Section title="Different on this phone">
                    <AppText variant="small" ink="secondary">
                        Keep what is here, or replace it with the backup’s.
                    </AppText>
                    <ListGroup>
                        {swims.differing.length > 0 && (
                            <ListRow
                                icon="swim"
                                label={formatCount(swims.differing.length, 'swim')}
                                detail={listOfDates(
                                    swims.differing.map(({ workout }) => dayOfSwim(workout)),
                                    today,
                                )}
                            >
                                {choice('swims', 'Swims')}
                            </ListRow>
                        )}
                        {differing.map((setting) => (
                            <ListRow key={setting} {...ROWS[setting]} detail={bothVersions(setting)}>
                                {choice(setting, ROWS[setting].label)}
                            </ListRow>
                        ))}
                    </ListGroup>
                </Section>
            )}
            {swims.sameCount + swims.otherCount > 0 && (
                <AppText variant="caption" ink="secondary" align="center">
                    {`${formatCount(swims.sameCount + swims.otherCount, 'other swim on this phone stays as it is', 'other swims on this phone stay as they are')}.`}
                </AppText>
            )}
        </>
    );
}

const styles = StyleSheet.create({ choice: { flexBasis: '100%' } });
