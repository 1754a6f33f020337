/** One lap. Tapping it shows or hides its lengths. */
import { StyleSheet } from 'react-native';
import { distanceOfLengths } from '../../analysis/metrics/totals';
import { writeSet } from '../../analysis/sets/names';
import type { CheckedLap } from '../../models/doubt';
import type { Pool } from '../../models/swim';
import type { Zone } from '../../models/zone';
import { fonts, space } from '../../theme';
import { formatClock, formatSplit } from '../../utils/format';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Tap from '../common/Tap';
import ZoneBadge from '../common/ZoneBadge';

interface LapRowProps {
    lap: CheckedLap;
    number: number;
    pool: Pool;
    zone: Zone | null;
    isOpen: boolean;
    onToggle(): void;
}

export default function LapRow({ lap, number, pool, zone, isOpen, onToggle }: LapRowProps) {
    const title = writeSet(1, distanceOfLengths(lap.lengthCount, pool), lap.stroke);
    const time = formatSplit(lap.timeSec);
    const rest =
        lap.restSec === null ? '' : lap.restSec === 0 ? 'no rest' : `rest ${formatClock(lap.restSec)}`;
    const spoken = [`Lap ${number}`, title, time, rest, zone && `Z${zone}`, lap.doubted && 'in doubt'];
    return (
        <Tap aria-label={spoken.filter(Boolean).join(', ')} aria-expanded={isOpen} onPress={onToggle}>
            <Row gap="xs">
                <AppText variant="caption" ink="secondary" tabular style={styles.number}>
                    {number}
                </AppText>
                <Row wrap gap="none" style={styles.figures}>
                    <AppText variant="label" ink={lap.doubted ? 'gold' : 'text'} grow>
                        {title}
                    </AppText>
                    <AppText variant="label" tabular style={styles.time}>
                        {time}
                    </AppText>
                    <AppText variant="caption" ink="secondary" align="right" tabular style={styles.rest}>
                        {rest}
                    </AppText>
                </Row>
                {zone && <ZoneBadge zone={zone} />}
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
            </Row>
        </Tap>
    );
}

const styles = StyleSheet.create({
    number: { minWidth: 18, flexShrink: 0 },
    figures: { flex: 1, justifyContent: 'flex-end', paddingRight: space.xs },
    time: { fontFamily: fonts.extrabold },
    rest: { minWidth: 62 },
});
