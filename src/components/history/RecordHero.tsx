/** A standing record: its time, its swim, the best of each month, and "Don't count this". */
import { monthsOver } from '../../analysis/progress/periods';
import { useCountEffort } from '../../hooks/mutations/useCountEffort';
import { useDay } from '../../hooks/ui/useDay';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { DatedEffort, RecordHistory } from '../../models/views';
import { type DayRange, formatDayAs } from '../../utils/days';
import { formatClock, formatEffort, formatPool } from '../../utils/format';
import LineChart from '../charts/LineChart';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Row from '../common/Row';
import Stack from '../common/Stack';
import { whenSwum } from '../progress/recordWords';

const monthName = (day: number) => formatDayAs(day, 'MMM yyyy');

function MonthlyBests({ progression, monthlyBests }: RecordHistory) {
    const [first, latest] = [monthlyBests[0], monthlyBests.at(-1)];
    if (!first || !latest || first === latest) return null;
    const months = monthsOver({ from: first.day, to: latest.day + 1 });
    const isIn =
        ({ from, to }: DayRange) =>
        ({ day }: DatedEffort) =>
            day >= from && day < to;
    const bests = months.map((month) => monthlyBests.find(isIn(month)));
    return (
        <Card>
            <Heading title="Best of each month">
                <AppText variant="caption" ink="gold">
                    ● Record
                </AppText>
            </Heading>
            <LineChart
                points={months.map((month, index) => {
                    const mark = progression.some(isIn(month)) ? 'record' : undefined;
                    return bests[index] ? { value: bests[index].timeSec, mark } : null;
                })}
                better="lower"
                summary={`Best time of each month: ${formatEffort(first)} in ${monthName(first.day)}, and ${formatEffort(latest)} in ${monthName(latest.day)}.`}
                ends={[monthName(first.day), monthName(latest.day)]}
                show={formatClock}
                readoutOf={(index) =>
                    `${monthName(months[index]?.from ?? latest.day)}: ${bests[index] ? formatEffort(bests[index]) : 'not swum'}`
                }
            />
        </Card>
    );
}

export default function RecordHero({ record, history }: { record: DatedEffort; history: RecordHistory }) {
    const routes = useRoutes();
    const today = useDay();
    const setCounted = useCountEffort();
    const { first, last } = record.laps;
    return (
        <>
            <Card look="hero">
                <Heading title="Your best" term="personal-record">
                    <AppText variant="caption" ink="secondary">{`${formatPool(record.pool)} pool`}</AppText>
                </Heading>
                <Stack>
                    <AppText variant="display">{formatEffort(record)}</AppText>
                    <AppText variant="small" ink="secondary">
                        {`${whenSwum(record, today)} · ${first === last ? `lap ${first + 1}` : `laps ${first + 1} to ${last + 1}`}`}
                    </AppText>
                </Stack>
                <Row wrap>
                    <Button
                        compact
                        grow
                        label="Open the swim"
                        onPress={() => routes.push('Workout', { id: record.workoutId })}
                    />
                    <Button
                        compact
                        grow
                        look="secondary"
                        label="Don’t count this"
                        onPress={() => setCounted(record, false)}
                    />
                </Row>
            </Card>
            <MonthlyBests {...history} />
        </>
    );
}
