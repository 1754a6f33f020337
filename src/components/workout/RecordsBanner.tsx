/** Celebrates the records that a swim broke. */
import { useEffect } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { isBroken } from '../../analysis/history/records';
import { useEntrance } from '../../hooks/ui/useEntrance';
import type { RecordSet } from '../../models/record';
import { buzz } from '../../services/device/haptics';
import { formatEffort, formatSplit } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import Stack from '../common/Stack';
import { nameSwim } from '../session/blockWords';

interface RecordsBannerProps {
    records: readonly RecordSet[];
    justSaved: boolean;
}

export default function RecordsBanner({ records, justSaved }: RecordsBannerProps) {
    const broken = records.filter(isBroken);
    const celebrates = justSaved && broken.length > 0;
    const entrance = useEntrance(celebrates);
    const arriving = useAnimatedStyle(() => ({
        transform: [{ scale: entrance.get() }, { rotate: `${(entrance.get() - 1) * 40}deg` }],
    }));
    useEffect(() => {
        if (celebrates) buzz('record');
    }, [celebrates]);
    if (broken.length === 0) return null;

    return (
        <Card look="gold">
            <Row gap="lg">
                <Animated.View style={arriving}>
                    <IconTile name="trophy" ink="gold" size={44} />
                </Animated.View>
                <Stack grow gap="xs">
                    <Heading
                        title={broken.length > 1 ? `${broken.length} new records` : 'New record'}
                        ink="gold"
                        term="personal-record"
                    />
                    {broken.map((record) => (
                        <Row key={`${record.distance}${record.stroke}`} spread wrap gap="none">
                            <AppText variant="label">{`${nameSwim(record.distance, record.stroke)} in ${formatEffort(record)}`}</AppText>
                            <AppText
                                variant="caption"
                                ink="secondary"
                            >{`was ${formatSplit(record.previousSec)}`}</AppText>
                        </Row>
                    ))}
                </Stack>
            </Row>
        </Card>
    );
}
