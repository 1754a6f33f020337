/** Monday to Sunday, with the days that have a swim filled in. Each of those opens its swim. */
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { WorkoutLine } from '../../models/views';
import { radius, space, TOUCH_TARGET } from '../../theme';
import { weekOf } from '../../utils/dates';
import { formatDistance } from '../../utils/format';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Tap from '../common/Tap';

interface WeekStripProps {
    today: number;
    swims: readonly WorkoutLine[];
}

export default function WeekStrip({ today, swims }: WeekStripProps) {
    const styles = useStyles();
    const routes = useRoutes();
    const days = Array.from({ length: 7 }, (_, index) => addDays(weekOf(today).from, index));
    return (
        <Row spread gap="none" style={styles.strip}>
            {days.map((day) => {
                const swim = swims.find(({ startAt }) => isSameDay(startAt, day));
                const isToday = isSameDay(day, today);
                const name = format(day, 'EEEE');
                const label = `${name}${isToday ? ', today' : ''}: ${swim ? formatDistance(swim.distance, swim.unit) : 'no swim'}`;
                const face = (
                    <>
                        <AppText
                            variant={isToday ? 'badge' : 'caption'}
                            ink={isToday ? 'text' : swim ? 'accent' : 'secondary'}
                        >
                            {name[0]}
                        </AppText>
                        <View style={[styles.circle, isToday && styles.today, swim && styles.swum]}>
                            {swim && <Icon name="swim" ink="onAccent" />}
                        </View>
                    </>
                );
                return swim ? (
                    <Tap
                        key={name}
                        aria-label={label}
                        style={styles.day}
                        onPress={() => routes.navigate('Workout', { id: swim.id })}
                    >
                        {face}
                    </Tap>
                ) : (
                    <View key={name} accessible role="img" aria-label={label} style={styles.day}>
                        {face}
                    </View>
                );
            })}
        </Row>
    );
}

const CIRCLE = 36;

const useStyles = themedStyles((colors) => ({
    strip: { marginHorizontal: -10, marginBottom: space.xs },
    day: { flex: 1, minWidth: TOUCH_TARGET, alignItems: 'center', gap: space.xs },
    circle: {
        width: CIRCLE,
        height: CIRCLE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        borderWidth: 2,
        borderColor: colors.line,
    },
    today: { borderColor: colors.accent },
    swum: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
