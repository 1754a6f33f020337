/** The heading over a week's workouts, with their distance, or over what a search found in a month. */
import { StyleSheet, View } from 'react-native';
import type { ListHeading } from '../../analysis/progress/listItems';
import { useProfile } from '../../hooks/queries/useProfile';
import { space } from '../../theme';
import { type Day, type DayRange, formatDayAs } from '../../utils/days';
import { formatMetresIn } from '../../utils/format';
import AppText from '../common/AppText';
import Heading from '../common/Heading';
import { formatDays } from '../progress/periodWords';

const nameOfWeek = (days: DayRange, today: Day) =>
    today >= days.from && today < days.to ? 'This week' : formatDays(days, today);

export default function GroupHeading({ heading, today }: { heading: ListHeading; today: Day }) {
    const { unit } = useProfile();
    return (
        <View style={styles.heading}>
            {heading.type === 'month' ? (
                <Heading title={formatDayAs(heading.days.from, 'MMMM yyyy')} ink="secondary" />
            ) : (
                <Heading title={nameOfWeek(heading.days, today)} ink="secondary">
                    <AppText variant="caption" ink="secondary">
                        {formatMetresIn(heading.metres, unit)}
                    </AppText>
                </Heading>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.lg, paddingBottom: space.sm } });
