/** The trends of one range. A figure that this swimmer doesn't have gets no card. */
import { useState } from 'react';
import { LEAST_SWIMS, type RangeTrends, type SwolfSeries } from '../../analysis/progress/trends';
import { COUNTING_NAMES } from '../../data/labels';
import { useProfile } from '../../hooks/queries/useProfile';
import { fromMetricPace } from '../../utils/units';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import ChoiceChip from '../history/ChoiceChip';
import AddSwimButtons from '../home/AddSwimButtons';
import DistanceCard from './DistanceCard';
import LifetimeCard from './LifetimeCard';
import TrendCard from './TrendCard';

function SwolfCard({ trends }: { trends: RangeTrends }) {
    const { swolfs } = trends;
    const [chosen, setChosen] = useState<string>();
    const nameOf = ({ pool, strokeCounting }: SwolfSeries) =>
        swolfs.filter((other) => other.pool === pool).length > 1
            ? `${pool} pool, ${COUNTING_NAMES[strokeCounting].toLowerCase()}`
            : `${pool} pool`;
    const series = swolfs.find((one) => nameOf(one) === chosen) ?? swolfs[0];
    if (!series) return null;
    return (
        <TrendCard
            title="Average SWOLF"
            term="swolf"
            kind="lower-is-better"
            series={series}
            calendar={trends}
            caption="on average"
        >
            <ChoiceChip
                name="SWOLF for"
                choices={swolfs.map(nameOf)}
                chosen={nameOf(series)}
                labelOf={String}
                onChoose={setChosen}
            />
        </TrendCard>
    );
}

interface TrendChartsProps {
    trends: RangeTrends;
    onShowAll(): void;
}

export default function TrendCharts({ trends, onShowAll }: TrendChartsProps) {
    const { unit } = useProfile();
    const { range, periods, firstDay, totals, paceSecPer100M, score, referenceSecPer100M } = trends;
    if (totals.swims < LEAST_SWIMS) {
        const where = range === 'all' ? 'your log holds' : `the last ${range} weeks hold`;
        return (
            <Card>
                <EmptyState
                    icon="chart-line"
                    title="Need more sessions"
                    text={`Distance, pace, SWOLF and score are charted once ${where} two swims.`}
                />
                {periods.every(({ from }) => firstDay < from) ? (
                    <Button look="secondary" label="Show all time" onPress={onShowAll} />
                ) : (
                    <AddSwimButtons />
                )}
            </Card>
        );
    }

    const paceCard = {
        kind: 'time',
        calendar: trends,
        convert: (pace: number) => fromMetricPace(pace, unit),
    } as const;
    return (
        <>
            {range === 'all' && <LifetimeCard totals={totals} since={firstDay} />}
            <DistanceCard trends={trends} />
            {paceSecPer100M && (
                <TrendCard
                    {...paceCard}
                    title="Average pace"
                    term="pace"
                    series={paceSecPer100M}
                    caption={`/100 ${unit}`}
                />
            )}
            <SwolfCard trends={trends} />
            {score && (
                <TrendCard
                    title="Swim Score"
                    term="swim-score"
                    kind="higher-is-better"
                    series={score}
                    calendar={trends}
                    caption="on average"
                />
            )}
            {referenceSecPer100M?.values.some(
                (pace) => pace !== null && pace !== referenceSecPer100M.overall,
            ) && (
                <TrendCard
                    {...paceCard}
                    title="Reference over time"
                    term="reference-pace"
                    series={referenceSecPer100M}
                    caption={`/100 ${unit}, latest`}
                />
            )}
        </>
    );
}
