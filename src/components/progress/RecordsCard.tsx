/** Personal records by pool, stroke and distance. Each opens the swim that set it. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RECORD_DISTANCES } from '../../analysis/history/records';
import { STROKE_WORDS } from '../../data/labels';
import { useProfile } from '../../hooks/queries/useProfile';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { useToday } from '../../hooks/ui/useToday';
import { isSamePool, type Pool, RACE_STROKES, type RaceStroke } from '../../models/swim';
import type { PersonalRecord } from '../../models/views';
import { TOUCH_TARGET } from '../../theme';
import { DAY_MS, formatDate } from '../../utils/dates';
import { DASH, formatEffort, formatPool } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Heading from '../common/Heading';
import Pills from '../common/Pills';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import Option from '../pickers/Option';

const STILL_NEW_MS = 28 * DAY_MS;

export default function RecordsCard({ records }: { records: readonly PersonalRecord[] }) {
    const routes = useRoutes();
    const today = useToday();
    const usualPool = useProfile().pool;
    const [chosen, setChosen] = useState<{ pool?: Pool; stroke?: RaceStroke }>({});
    const [isChoosingPool, setChoosingPool] = useState(false);

    const pools = [...new Map(records.map(({ pool }) => [formatPool(pool), pool])).values()];
    const pool = pools.find((one) => isSamePool(one, chosen.pool ?? usualPool)) ?? pools[0] ?? usualPool;
    const inPool = records.filter((record) => isSamePool(record.pool, pool));
    const stroke =
        chosen.stroke ?? RACE_STROKES.find((one) => inPool.some((record) => record.stroke === one)) ?? 'free';

    const lineFor = (distance: number) => {
        const record = inPool.find((one) => one.stroke === stroke && one.distance === distance);
        const line = (
            <Row key={distance} wrap style={styles.line}>
                <AppText variant="label" grow>{`${distance} ${pool.unit}`}</AppText>
                <AppText variant="caption" ink="secondary">
                    {record ? formatDate(record.achievedAt, today) : 'No time yet'}
                </AppText>
                <AppText
                    variant="strong"
                    ink={record && today - record.achievedAt < STILL_NEW_MS ? 'gold' : 'text'}
                    align="right"
                    tabular
                    style={styles.time}
                >
                    {record ? formatEffort(record) : DASH}
                </AppText>
            </Row>
        );
        return record ? (
            <Tap key={distance} onPress={() => routes.navigate('Workout', { id: record.workoutId })}>
                {line}
            </Tap>
        ) : (
            line
        );
    };
    return (
        <Card>
            <Heading title="Personal records" term="personal-record">
                <Chip
                    name="Records for"
                    label={`${formatPool(pool)} pool`}
                    opens={pools.length > 1}
                    onPress={pools.length > 1 ? () => setChoosingPool(true) : undefined}
                />
            </Heading>
            <Pills
                name="Stroke"
                choices={RACE_STROKES}
                chosen={stroke}
                labelOf={(one) => STROKE_WORDS[one].label}
                onChoose={(one) => setChosen({ pool, stroke: one })}
            />
            <View>{RECORD_DISTANCES[pool.unit].map(lineFor)}</View>
            {isChoosingPool && (
                <Sheet title="Records for" onClose={() => setChoosingPool(false)}>
                    <Stack gap="sm" role="radiogroup" aria-label="Pool">
                        {pools.map((one) => (
                            <Option
                                key={formatPool(one)}
                                label={`${formatPool(one)} pool`}
                                isChosen={one === pool}
                                onPress={() => {
                                    setChosen({ pool: one });
                                    setChoosingPool(false);
                                }}
                            />
                        ))}
                    </Stack>
                </Sheet>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    line: { minHeight: TOUCH_TARGET, alignContent: 'center' },
    time: { minWidth: 72 },
});
