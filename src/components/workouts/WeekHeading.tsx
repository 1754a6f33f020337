/** The heading over one week's workouts, with the week's distance. */
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/queries/useProfile';
import type { WeekLine } from '../../hooks/queries/useWorkoutList';
import { space } from '../../theme';
import { formatDate, weekOf } from '../../utils/dates';
import { formatMetresIn } from '../../utils/format';
import AppText from '../common/AppText';
import Heading from '../common/Heading';

interface WeekHeadingProps {
    week: WeekLine;
    today: number;
}

export default function WeekHeading({ week: { weekFrom, metres }, today }: WeekHeadingProps) {
    const { unit } = useProfile();
    const sunday = weekOf(weekFrom).to - 1;
    const title =
        weekFrom === weekOf(today).from
            ? 'This week'
            : `${formatDate(weekFrom, weekFrom)} – ${formatDate(sunday, today)}`;
    return (
        <View style={styles.heading}>
            <Heading title={title} ink="secondary">
                <AppText variant="caption" ink="secondary">
                    {formatMetresIn(metres, unit)}
                </AppText>
            </Heading>
        </View>
    );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });
