/** Celebrates the records that a swim broke. */
import { useEffect } from 'react';
import { View } from 'react-native';
import { isBroken } from '../../analysis/history/records';
import { writeSet } from '../../analysis/sets/names';
import { useGrowth } from '../../hooks/ui/useGrowth';
import type { RecordSet } from '../../models/record';
import { buzz } from '../../services/device/haptics';
import { formatEffort, formatSplit } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import Stack from '../common/Stack';

interface RecordsBannerProps {
    records: readonly RecordSet[];
    justSaved: boolean;
}

export default function RecordsBanner({ records, justSaved }: RecordsBannerProps) {
    const broken = records.filter(isBroken);
    const celebrates = justSaved && broken.length > 0;
    const growth = useGrowth(celebrates);
    useEffect(() => {
        if (celebrates) buzz('record');
    }, [celebrates]);
    if (broken.length === 0) return null;

    return (
        <Card look="gold">
            <Row gap="lg">
                <View style={{ transform: [{ scale: growth }, { rotate: `${(growth - 1) * 40}deg` }] }}>
                    <IconTile name="trophy" ink="gold" size={52} />
                </View>
                <Stack grow gap="xs">
                    <Heading
                        title={broken.length > 1 ? `${broken.length} new records` : 'New record'}
                        ink="gold"
                        term="personal-record"
                    />
                    {broken.map((record) => (
                        <Row key={`${record.distance}${record.stroke}`} spread wrap gap="none">
                            <AppText variant="label">{`${writeSet(1, record.distance, record.stroke)} in ${formatEffort(record)}`}</AppText>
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
