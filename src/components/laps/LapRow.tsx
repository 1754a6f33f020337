/** One lap. Tapping it shows or hides its lengths. */
import { StyleSheet, View } from 'react-native';
import { lapDistance } from '../../analysis/metrics/totals';
import { lapZone } from '../../analysis/metrics/zones';
import { KIT_NAMES } from '../../data/kit';
import type { CheckedLap } from '../../models/doubt';
import type { Reference } from '../../models/pace';
import type { Pool } from '../../models/swim';
import { fonts, space } from '../../theme';
import { formatNumber } from '../../utils/format';
import { capitalised } from '../../utils/words';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import ZoneBadge from '../common/ZoneBadge';
import { dotted, nameSwim, restWords, timeOf } from '../session/blockWords';

interface LapRowProps {
    lap: CheckedLap;
    number: number;
    pool: Pool;
    /** Null where the swim shows no zones. */
    reference: Reference | null;
    /** It is an easy swim between a set's work. */
    easy: boolean;
    isOpen: boolean;
    onToggle(): void;
}

export default function LapRow({ lap, number, pool, reference, easy, isOpen, onToggle }: LapRowProps) {
    const title = nameSwim(lapDistance(lap, pool), lap.stroke);
    const time = timeOf([lap]);
    const rest = lap.restSec === null ? '' : lap.restSec === 0 ? 'no rest' : restWords(lap.restSec, [lap]);
    const zone = reference && lapZone(lap, pool, reference.secPer100M);
    const marks = [
        lap.heartRate && `${formatNumber(lap.heartRate)} bpm`,
        easy && 'easy',
        lap.kit?.map((kit) => KIT_NAMES[kit].toLowerCase()).join(', '),
        lap.excluded && 'not counted',
        lap.doubted && 'in doubt',
    ];
    const spokenZone = zone && `Z${zone}${reference.provisional ? ' provisional' : ''}`;
    const spoken = [`Lap ${number}`, title, time, rest, spokenZone, ...marks];
    return (
        <Tap aria-label={spoken.filter(Boolean).join(', ')} aria-expanded={isOpen} onPress={onToggle}>
            <Row gap="xs">
                <AppText variant="caption" ink="secondary" tabular style={styles.number}>
                    {number}
                </AppText>
                <Row wrap gap="none" style={styles.figures}>
                    <Stack style={styles.name}>
                        <AppText variant="label" ink={lap.doubted ? 'gold' : easy ? 'secondary' : 'text'}>
                            {title}
                        </AppText>
                        {marks.some(Boolean) && (
                            <AppText variant="caption" ink="secondary">
                                {capitalised(dotted(marks))}
                            </AppText>
                        )}
                    </Stack>
                    <Stack>
                        <AppText variant="label" align="right" tabular style={styles.time}>
                            {time}
                        </AppText>
                        {rest ? (
                            <AppText variant="caption" ink="secondary" align="right" tabular>
                                {rest}
                            </AppText>
                        ) : null}
                    </Stack>
                </Row>
                {reference && <View style={styles.zone}>{zone && <ZoneBadge zone={zone} />}</View>}
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
            </Row>
        </Tap>
    );
}

const styles = StyleSheet.create({
    number: { minWidth: 20, flexShrink: 0 },
    figures: { flex: 1, justifyContent: 'flex-end', paddingRight: space.sm, paddingVertical: 6 },
    name: { flexGrow: 1, flexShrink: 1, flexBasis: 64 },
    time: { fontFamily: fonts.extrabold },
    zone: { minWidth: 28 },
});
