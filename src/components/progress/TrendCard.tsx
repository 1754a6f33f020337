/** One trend: its figure for the whole range, how that has moved, and its line. */
import type { ReactNode } from 'react';
import type { Calendar } from '../../analysis/progress/periods';
import type { Series } from '../../analysis/progress/trends';
import type { TermKey } from '../../data/glossary';
import { useDay } from '../../hooks/ui/useDay';
import { formatClock, formatNumber } from '../../utils/format';
import ChangeBadge, { type FigureKind } from '../charts/ChangeBadge';
import LineChart from '../charts/LineChart';
import Card from '../common/Card';
import FieldNote from '../common/FieldNote';
import Figure from '../common/Figure';
import Heading from '../common/Heading';
import Row from '../common/Row';
import { periodWords } from './periodWords';

interface TrendCardProps {
    title: string;
    term: TermKey;
    kind: FigureKind;
    series: Series;
    calendar: Calendar;
    /** What follows the headline figure. */
    caption: string;
    /** From the series' unit to the one that is shown. */
    convert?(value: number): number;
    /** Goes beside the title. */
    children?: ReactNode;
}

export default function TrendCard(props: TrendCardProps) {
    const { title, term, kind, series, calendar, caption, convert = (value) => value, children } = props;
    const { span, ends, readout } = periodWords(calendar, useDay());
    const show = kind === 'time' ? formatClock : (value: number) => formatNumber(value);
    const values = series.values.map((value) => (value === null ? null : convert(value)));
    const known = values.filter((value) => value !== null);
    const [least, most, latest] = [Math.min(...known), Math.max(...known), ...known.slice(-1)].map(show);
    const first = calendar.periods[values.findIndex((value) => value !== null)];
    return (
        <Card>
            <Heading title={title} term={term}>
                {children}
            </Heading>
            <Row spread wrap>
                <Figure value={show(convert(series.overall))} unit={caption} />
                {known.length > 1 && first && (
                    <ChangeBadge
                        change={Math.round(known.at(-1) ?? 0) - Math.round(known[0] ?? 0)}
                        kind={kind}
                        since={first.from}
                    />
                )}
            </Row>
            <LineChart
                points={values.map((value) => (value === null ? null : { value }))}
                better={kind === 'higher-is-better' ? 'higher' : 'lower'}
                summary={`${title} over ${span}: between ${least} and ${most}, and ${latest} most recently.`}
                ends={ends}
                show={show}
                readoutOf={(index) => {
                    const value = values[index] ?? null;
                    return readout(index, value === null ? 'none' : show(value));
                }}
            />
            {known.length === 1 && <FieldNote hint={`A line starts with a second ${calendar.step}.`} />}
        </Card>
    );
}
