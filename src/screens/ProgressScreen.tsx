/** Progress: trends, personal records, the reference pace and zones. */
import Card from '../components/common/Card';
import EmptyState from '../components/common/EmptyState';
import Loaded from '../components/common/Loaded';
import Pills from '../components/common/Pills';
import Screen from '../components/common/Screen';
import AddSwimButtons from '../components/home/AddSwimButtons';
import RecordsCard from '../components/progress/RecordsCard';
import ReferenceCard from '../components/progress/ReferenceCard';
import TrendCard from '../components/progress/TrendCard';
import { LEAST_SWIMS, trendCards } from '../components/progress/trendCards';
import { useCurrentPaces } from '../hooks/queries/useCurrentPaces';
import { useProfile } from '../hooks/queries/useProfile';
import { useRead } from '../hooks/queries/useRead';
import { TREND_RANGES, useTrends } from '../hooks/queries/useTrends';
import { standingRecords } from '../services/database/progressViews';

export default function ProgressScreen() {
    const { unit } = useProfile();
    const { query, chooseRange } = useTrends();
    const records = useRead(['records'], standingRecords);
    const paces = useCurrentPaces();
    return (
        <Screen isTab title="Progress">
            <Loaded query={query}>
                {({ range, trends }) => (
                    <>
                        <Pills
                            name="Trend range"
                            choices={TREND_RANGES}
                            chosen={range}
                            labelOf={(weeks) => `${weeks} weeks`}
                            onChoose={chooseRange}
                        />
                        {trends.swims < LEAST_SWIMS ? (
                            <Card>
                                <EmptyState
                                    icon="chart-line"
                                    title="Need more sessions"
                                    text={`Distance, pace, SWOLF and score are charted once the last ${range} weeks hold two swims.`}
                                />
                                <AddSwimButtons />
                            </Card>
                        ) : (
                            trendCards(trends, unit).map((trend) => (
                                <TrendCard
                                    key={`${trend.title} ${range}`}
                                    trend={trend}
                                    weeks={trends.weeks}
                                />
                            ))
                        )}
                        <Loaded query={records}>{(standing) => <RecordsCard records={standing} />}</Loaded>
                        <Loaded query={paces}>
                            {({ reference }) => <ReferenceCard reference={reference} />}
                        </Loaded>
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
