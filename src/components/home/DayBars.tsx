/** Monday to Sunday as bars of distance, with a piece for each swim, in gold where it broke a record. */
import { useState } from 'react';
import { View } from 'react-native';
import type { WeekDay } from '../../analysis/progress/week';
import { useProfile } from '../../hooks/queries/useProfile';
import { useDay } from '../../hooks/ui/useDay';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { WorkoutLine } from '../../models/views';
import { formatDayAs } from '../../utils/days';
import { formatClock, formatDistance, formatNumber } from '../../utils/format';
import { fromMetres } from '../../utils/units';
import { listed } from '../../utils/words';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import Tap from '../common/Tap';

const HEIGHT = { least: 6, forATrophy: 22, most: 56 };
const hasRecord = (line: WorkoutLine) => line.recordsBroken > 0;

function DayBar({
    day,
    lines,
    metres,
    mostMetres,
    onOpen,
}: WeekDay & { mostMetres: number; onOpen(): void }) {
    const styles = useStyles();
    const { unit } = useProfile();
    const isToday = day === useDay();
    const name = formatDayAs(day, 'EEEE');
    const swims = lines.map(
        (line) => formatDistance(line.distance, line.unit) + (hasRecord(line) ? ' with a record' : ''),
    );
    const label = `${name}${isToday ? ', today' : ''}: ${listed(swims) || 'no swim'}`;
    const face = (
        <>
            {lines.length > 0 ? (
                <AppText variant="caption" ink="secondary" maxFontSizeMultiplier={1.1} numberOfLines={1}>
                    {formatNumber(fromMetres(metres, unit))}
                </AppText>
            ) : (
                <View style={[styles.piece, styles.noSwim]} />
            )}
            {[...lines].reverse().map((line) => (
                <View
                    key={line.id}
                    style={[
                        styles.piece,
                        hasRecord(line) && styles.record,
                        { height: (HEIGHT.most * line.metres) / mostMetres },
                    ]}
                >
                    {hasRecord(line) && <Icon name="trophy" size={16} ink="onAccent" />}
                </View>
            ))}
            <AppText
                variant={isToday ? 'badge' : 'caption'}
                ink={isToday ? 'text' : 'secondary'}
                maxFontSizeMultiplier={1.4}
            >
                {name[0]}
            </AppText>
        </>
    );
    return lines.length > 0 ? (
        <Tap aria-label={label} style={styles.day} onPress={onOpen}>
            {face}
        </Tap>
    ) : (
        <View accessible role="img" aria-label={label} style={styles.day}>
            {face}
        </View>
    );
}

export default function DayBars({ days }: { days: readonly WeekDay[] }) {
    const styles = useStyles();
    const routes = useRoutes();
    const [choice, setChoice] = useState<WeekDay | null>(null);
    const mostMetres = Math.max(...days.map(({ metres }) => metres));
    const openSwim = ({ id }: WorkoutLine) => {
        setChoice(null);
        routes.navigate('Workout', { id });
    };
    const openDay = (day: WeekDay) => {
        const [first, second] = day.lines;
        if (first && !second) openSwim(first);
        else setChoice(day);
    };
    return (
        <View style={styles.week}>
            {days.map((day) => (
                <DayBar key={day.day} {...day} mostMetres={mostMetres} onOpen={() => openDay(day)} />
            ))}
            {choice && (
                <Sheet title={formatDayAs(choice.day, 'EEEE d MMMM')} onClose={() => setChoice(null)}>
                    <ListGroup>
                        {choice.lines.map((line) => (
                            <ListRow
                                key={line.id}
                                {...(hasRecord(line) ? { icon: 'trophy', ink: 'gold' } : { icon: 'swim' })}
                                label={formatDistance(line.distance, line.unit)}
                                detail={`${formatClock(line.durationSec)} · Swim Score ${line.score}`}
                                onPress={() => openSwim(line)}
                            />
                        ))}
                    </ListGroup>
                </Sheet>
            )}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    week: { flexDirection: 'row', marginHorizontal: -6 },
    // On a small phone, seven thumb-sized targets have to overlap a little.
    day: { flex: 1, marginHorizontal: -3, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
    piece: {
        width: '72%',
        maxWidth: 40,
        minHeight: HEIGHT.least,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 7,
        backgroundColor: colors.accent,
    },
    record: { minHeight: HEIGHT.forATrophy, backgroundColor: colors.gold },
    noSwim: { backgroundColor: colors.raised },
}));
