/** Personal records by pool, stroke and distance, for all time or the last 12 months. Each opens its history. */
import { countBy, uniqBy } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STROKE_WORDS } from '../../data/labels';
import { useFlag } from '../../hooks/app/useFlag';
import { useProfile } from '../../hooks/queries/useProfile';
import { useDay } from '../../hooks/ui/useDay';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { isSamePool, type Pool, RACE_STROKES, type RaceStroke } from '../../models/swim';
import type { DatedEffort } from '../../models/views';
import { FLAGS } from '../../services/flags';
import { space } from '../../theme';
import { formatDistance, formatEffort, formatPool } from '../../utils/format';
import { capitalised } from '../../utils/words';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Icon from '../common/Icon';
import Pills from '../common/Pills';
import Row from '../common/Row';
import Tap from '../common/Tap';
import ChoiceChip from '../history/ChoiceChip';
import { PERIOD_NAMES, whenSwum } from './recordWords';

const STILL_NEW_DAYS = 28;

function RecordRow({ record }: { record: DatedEffort }) {
    const routes = useRoutes();
    const today = useDay();
    const { pool, stroke, distance, day } = record;
    return (
        <Tap onPress={() => routes.navigate('Record', { pool, stroke, distance })}>
            <Row wrap>
                <AppText variant="label" style={styles.distance}>
                    {formatDistance(distance, pool.unit)}
                </AppText>
                <AppText variant="caption" ink="secondary" style={styles.when}>
                    {whenSwum(record, today)}
                </AppText>
                <AppText variant="strong" ink={today - day < STILL_NEW_DAYS ? 'gold' : 'text'} tabular>
                    {formatEffort(record)}
                </AppText>
                <Icon name="chevron-right" />
            </Row>
        </Tap>
    );
}

/** The pool with the most records is first. */
function poolsOf(records: readonly DatedEffort[]): Pool[] {
    const pools = records.map(({ pool }) => pool);
    const counts = countBy(pools, formatPool);
    const countOf = (pool: Pool) => counts[formatPool(pool)] ?? 0;
    return uniqBy(pools, formatPool).sort((a, b) => countOf(b) - countOf(a));
}

export default function RecordsCard({ records }: { records: readonly DatedEffort[] }) {
    const usualPool = useProfile().pool;
    const [period, setPeriod] = useFlag('recordsPeriod');
    const [chosen, setChosen] = useState<{ pool: Pool; stroke: RaceStroke }>({
        pool: usualPool,
        stroke: 'free',
    });

    const pools = poolsOf(records);
    const pool = pools.find((one) => isSamePool(one, chosen.pool)) ?? pools[0];
    const inPool = records.filter((record) => pool && isSamePool(record.pool, pool));
    const strokes = RACE_STROKES.filter((one) => inPool.some((record) => record.stroke === one));
    const stroke = strokes.find((one) => one === chosen.stroke) ?? strokes[0];
    const shown = inPool.filter((record) => record.stroke === stroke).sort((a, b) => a.distance - b.distance);
    return (
        <Card>
            <Heading title="Personal records" term="personal-record">
                {stroke && strokes.length === 1 && (
                    <AppText variant="caption" ink="secondary">
                        {capitalised(STROKE_WORDS[stroke].name)}
                    </AppText>
                )}
            </Heading>
            <Row wrap>
                <ChoiceChip
                    name="Period"
                    choices={FLAGS.recordsPeriod}
                    chosen={period}
                    labelOf={(one) => PERIOD_NAMES[one]}
                    onChoose={setPeriod}
                />
                {pool && (
                    <ChoiceChip
                        name="Records for"
                        choices={pools}
                        chosen={pool}
                        labelOf={(one) => `${formatPool(one)} pool`}
                        onChoose={(one) => setChosen({ ...chosen, pool: one })}
                    />
                )}
            </Row>
            {stroke && strokes.length > 1 && (
                <Pills
                    name="Stroke"
                    choices={strokes}
                    chosen={stroke}
                    labelOf={(one) => STROKE_WORDS[one].label}
                    onChoose={(one) => setChosen({ ...chosen, stroke: one })}
                />
            )}
            {shown.length > 0 ? (
                <View style={styles.rows}>
                    {shown.map((record) => (
                        <RecordRow key={record.distance} record={record} />
                    ))}
                </View>
            ) : (
                <AppText variant="small" ink="secondary">
                    You have no timed swim of a record distance in the last 12 months.
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    rows: { marginVertical: -space.sm },
    distance: { minWidth: 66 },
    when: { flexGrow: 1, flexBasis: 64 },
});
