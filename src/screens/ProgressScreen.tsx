/** Progress: personal records, trends, the reference pace and zones. */
import { TREND_RANGES } from '../analysis/progress/periods';
import Loaded from '../components/common/Loaded';
import Pills from '../components/common/Pills';
import Screen from '../components/common/Screen';
import RecordsCard from '../components/progress/RecordsCard';
import ReferenceCard from '../components/progress/ReferenceCard';
import TrendCharts from '../components/progress/TrendCharts';
import { useFlag } from '../hooks/app/useFlag';
import { together } from '../hooks/queries/together';
import { useRecords } from '../hooks/queries/useRecords';
import { useTrends } from '../hooks/queries/useTrends';

export default function ProgressScreen() {
    const [range, setRange] = useFlag('trendWeeks');
    const query = together(useRecords(), useTrends(range));
    return (
        <Screen isTab title="Progress">
            <Loaded query={query}>
                {([records, trends]) => (
                    <>
                        {records && <RecordsCard records={records} />}
                        <Pills
                            name="Trend range"
                            choices={TREND_RANGES}
                            chosen={range}
                            labelOf={(weeks) => (weeks === 'all' ? 'All' : `${weeks} weeks`)}
                            onChoose={setRange}
                        />
                        <TrendCharts key={trends.range} trends={trends} onShowAll={() => setRange('all')} />
                        <ReferenceCard />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
