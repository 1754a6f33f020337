/** How far a figure has moved, and since when: "5 s faster since August". A gain is picked out. */
import { View } from 'react-native';
import { useDay } from '../../hooks/ui/useDay';
import { themedStyles } from '../../hooks/ui/useTheme';
import { radius, space } from '../../theme';
import { type Day, formatDayAs } from '../../utils/days';
import { formatNumber } from '../../utils/format';
import AppText from '../common/AppText';

const WAYS = {
    time: { down: ' s faster', up: ' s slower', gain: -1 },
    'lower-is-better': { down: ' lower', up: ' higher', gain: -1 },
    'higher-is-better': { down: ' lower', up: ' higher', gain: 1 },
};

export type FigureKind = keyof typeof WAYS;

interface ChangeBadgeProps {
    change: number;
    kind: FigureKind;
    since: Day;
}

function patternFor(daysAgo: number): string {
    if (daysAgo < 60) return 'd MMM';
    return daysAgo < 300 ? 'MMMM' : 'MMM yyyy';
}

export default function ChangeBadge({ change, kind, since }: ChangeBadgeProps) {
    const styles = useStyles();
    const when = formatDayAs(since, patternFor(useDay() - since));
    const { down, up, gain } = WAYS[kind];
    const size = Math.round(Math.abs(change));
    const isGain = size > 0 && Math.sign(change) === gain;
    return (
        <View style={[styles.badge, isGain && styles.gain]}>
            <AppText variant="badge" ink={isGain ? 'accent' : 'secondary'}>
                {`${size === 0 ? 'Level' : formatNumber(size) + (change < 0 ? down : up)} since ${when}`}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    badge: {
        maxWidth: '100%',
        paddingHorizontal: space.md,
        paddingVertical: 6,
        borderRadius: radius.card,
        backgroundColor: colors.raised,
    },
    gain: { backgroundColor: colors.accentTint },
}));
