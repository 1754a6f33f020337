/** A calendar of months, each with what was swum in it, for jumping to one. */
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../hooks/queries/useProfile';
import { useMonthsOfYear } from '../../hooks/queries/useWorkoutList';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { Totals } from '../../models/views';
import { radius, space } from '../../theme';
import { dateOfDay, type Day, type DayRange, formatDayAs } from '../../utils/days';
import { DASH, formatCount, formatMetresIn } from '../../utils/format';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Loaded from '../common/Loaded';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import Tap from '../common/Tap';

interface MonthTileProps {
    month: DayRange & Totals;
    mostMetres: number;
    onPress(): void;
}

function MonthTile({ month: { from, swims, metres }, mostMetres, onPress }: MonthTileProps) {
    const styles = useStyles();
    const distance = formatMetresIn(metres, useProfile().unit);
    const swum = swims > 0 ? `${formatCount(swims, 'swim')}, ${distance}` : 'no swims';
    return (
        <Tap
            aria-label={`${formatDayAs(from, 'MMMM yyyy')}: ${swum}`}
            disabled={swims === 0}
            onPress={onPress}
            style={styles.month}
        >
            <AppText variant="strong">{formatDayAs(from, 'MMM')}</AppText>
            <AppText variant="caption" ink="secondary">
                {swims > 0 ? distance : DASH}
            </AppText>
            {swims > 0 && <View style={[styles.amount, { width: `${(100 * metres) / mostMetres}%` }]} />}
        </Tap>
    );
}

interface MonthSheetProps {
    /** From the first swim to the last. */
    logged: DayRange;
    /** A day of the year to start on. */
    startsAt: Day;
    onChoose(month: DayRange): void;
    onClose(): void;
}

const yearOf = (day: Day) => dateOfDay(day).getFullYear();

export default function MonthSheet({ logged, startsAt, onChoose, onClose }: MonthSheetProps) {
    const styles = useStyles();
    const [year, setYear] = useState(yearOf(startsAt));
    const query = useMonthsOfYear(year);
    // A sheet that grew once its months came would move them from under a finger.
    if (query.isPending) return null;
    return (
        <Sheet title="Go to a month" onClose={onClose}>
            <Row wrap style={styles.years}>
                {range(yearOf(logged.from), yearOf(logged.to - 1) + 1).map((one) => (
                    <Chip
                        key={one}
                        label={String(one)}
                        selected={one === year}
                        onPress={() => setYear(one)}
                    />
                ))}
            </Row>
            <Loaded query={query}>
                {(months) => (
                    <Stack gap="sm">
                        {chunk(months, 3).map((quarter, index) => (
                            <Row key={index} style={styles.quarter}>
                                {quarter.map((month) => (
                                    <MonthTile
                                        key={month.from}
                                        month={month}
                                        mostMetres={Math.max(...months.map(({ metres }) => metres))}
                                        onPress={() => {
                                            onChoose(month);
                                            onClose();
                                        }}
                                    />
                                ))}
                            </Row>
                        ))}
                    </Stack>
                )}
            </Loaded>
        </Sheet>
    );
}

const useStyles = themedStyles((colors) => ({
    years: { rowGap: space.md, paddingBottom: space.xs },
    quarter: { alignItems: 'stretch' },
    month: {
        flex: 1,
        padding: space.md,
        paddingRight: space.xs,
        borderRadius: radius.tile,
        backgroundColor: colors.raised,
        overflow: 'hidden',
    },
    amount: { position: 'absolute', left: 0, bottom: 0, height: space.xs, backgroundColor: colors.accent },
}));
