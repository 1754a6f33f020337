/** The usual pool, the unit, the reference pace and the weekly goal. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveProfile } from '../../hooks/mutations/useSaveProfile';
import { useGoal } from '../../hooks/queries/useGoal';
import { useProfile } from '../../hooks/queries/useProfile';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { formatGoal, formatMetricPaceIn, formatPool } from '../../utils/format';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import PoolSheet from '../pickers/PoolSheet';
import UnitPills from '../pickers/UnitPills';

export default function SwimmingSettings() {
    const routes = useRoutes();
    const profile = useProfile();
    const saveProfile = useSaveProfile();
    const { data: goal } = useGoal();
    const [isChoosingPool, setChoosingPool] = useState(false);
    const { pool, unit, manualPaceSecPer100M: pace } = profile;
    return (
        <>
            <ListGroup>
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
                    value={pace === null ? 'Automatic' : `${formatMetricPaceIn(pace, unit)} /100 ${unit}`}
                    onPress={() => routes.navigate('ReferencePace')}
                />
                <ListRow
                    icon="target"
                    label="Weekly goal"
                    value={goal === null ? 'None' : goal && formatGoal(goal, unit)}
                    onPress={() => routes.navigate('Goal')}
                />
            </ListGroup>
            {isChoosingPool && (
                <PoolSheet
                    pool={pool}
                    onChoose={(chosen) => saveProfile({ ...profile, pool: chosen })}
                    onClose={() => setChoosingPool(false)}
                />
            )}
        </>
    );
}

// On a phone, pills with no width of their own take a whole line.
const styles = StyleSheet.create({ units: { flexBasis: 140, flexGrow: 1 } });
