/** One record: the time that stands, how it came down, and the times that don't count. */
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import ListGroup from '../components/common/ListGroup';
import ListRow from '../components/common/ListRow';
import Loaded from '../components/common/Loaded';
import Pills from '../components/common/Pills';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import RecordHero from '../components/history/RecordHero';
import TimeRow from '../components/history/TimeRow';
import { nameEvent, PERIOD_NAMES, whenSwum } from '../components/progress/recordWords';
import { useFlag } from '../hooks/app/useFlag';
import { useCountEffort } from '../hooks/mutations/useCountEffort';
import { useRecordHistory } from '../hooks/queries/useRecords';
import { useDay } from '../hooks/ui/useDay';
import type { DatedEffort } from '../models/views';
import type { RouteProps } from '../navigation/routes';
import { FLAGS } from '../services/flags';
import { formatDate } from '../utils/days';
import { formatEffort } from '../utils/format';
import { spokenSplit } from '../utils/words';

/** From the times as they are shown, so that the list adds up. */
function gainOn(previous: DatedEffort | undefined, { timeSec }: DatedEffort): string {
    if (!previous) return 'First time';
    const tenths = Math.round(previous.timeSec * 10) - Math.round(timeSec * 10);
    return tenths > 0 ? `${spokenSplit(tenths / 10)} faster` : 'A shade faster';
}

function Progression({ records }: { records: readonly DatedEffort[] }) {
    const today = useDay();
    const rows = records.map((record, index) => (
        <TimeRow
            key={record.workoutId}
            workoutId={record.workoutId}
            when={formatDate(record.day, today)}
            remark={gainOn(records[index - 1], record)}
            time={formatEffort(record)}
            ink={record === records.at(-1) ? 'gold' : 'text'}
        />
    ));
    return (
        <Section title="Progression">
            <ListGroup>{rows.reverse()}</ListGroup>
        </Section>
    );
}

function Uncounted({ efforts }: { efforts: readonly DatedEffort[] }) {
    const today = useDay();
    const setCounted = useCountEffort();
    return (
        <Section title="Not counted">
            <ListGroup>
                {efforts.map((effort) => (
                    <ListRow
                        key={effort.workoutId}
                        icon="cancel"
                        ink="secondary"
                        label={formatEffort(effort)}
                        detail={whenSwum(effort, today)}
                    >
                        <Button
                            compact
                            look="link"
                            label="Count it again"
                            onPress={() => setCounted(effort, true)}
                        />
                    </ListRow>
                ))}
            </ListGroup>
        </Section>
    );
}

export default function RecordScreen({ route: { params: event } }: RouteProps<'Record'>) {
    const [period, setPeriod] = useFlag('recordsPeriod');
    const query = useRecordHistory(event);
    return (
        <Screen title={nameEvent(event)}>
            <Pills
                name="Period"
                choices={FLAGS.recordsPeriod}
                chosen={period}
                labelOf={(one) => PERIOD_NAMES[one]}
                onChoose={setPeriod}
            />
            <Loaded query={query}>
                {({ uncounted, ...history }) => {
                    const record = history.progression.at(-1);
                    return (
                        <>
                            {record ? (
                                <RecordHero key={period} record={record} history={history} />
                            ) : (
                                <EmptyState
                                    icon="trophy-outline"
                                    title={
                                        period === 'all' ? 'No time counts' : 'No time in the last 12 months'
                                    }
                                    text={`Your next timed ${nameEvent(event)} in this pool will show here.`}
                                />
                            )}
                            {uncounted.length > 0 && <Uncounted efforts={uncounted} />}
                            {history.progression.length > 1 && <Progression records={history.progression} />}
                        </>
                    );
                }}
            </Loaded>
        </Screen>
    );
}
