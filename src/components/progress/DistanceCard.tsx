/** The distance of each week or month, under their average. */
import type { RangeTrends } from '../../analysis/progress/trends';
import { useProfile } from '../../hooks/queries/useProfile';
import { useDay } from '../../hooks/ui/useDay';
import { formatDistance, formatNumber } from '../../utils/format';
import { fromMetres } from '../../utils/units';
import BarChart from '../charts/BarChart';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Heading from '../common/Heading';
import { periodWords } from './periodWords';

export default function DistanceCard({ trends }: { trends: RangeTrends }) {
    const { unit } = useProfile();
    const { span, ends, readout } = periodWords(trends, useDay());
    const { step, distance } = trends;
    const title = step === 'week' ? 'Weekly distance' : 'Monthly distance';
    const amounts = distance.metres.map((metres) => fromMetres(metres, unit));
    const shown = (amount = 0) => formatDistance(amount, unit);
    return (
        <Card>
            <Heading title={title} term={step === 'week' ? 'weekly-distance' : 'distance'} />
            <Figure
                value={formatNumber(fromMetres(distance.average, unit))}
                unit={`${unit} on average${distance.isLastLeftOut ? `, before this ${step}` : ''}`}
            />
            <BarChart
                amounts={amounts}
                summary={`${title} over ${span}: at most ${shown(Math.max(...amounts))}, and ${shown(amounts.at(-1))} this ${step}.`}
                ends={ends}
                readoutOf={(index) => readout(index, shown(amounts[index]))}
            />
        </Card>
    );
}
