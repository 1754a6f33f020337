/** One trend: a headline figure and its chart, week by week. */
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import type { WeeklyValues } from '../../analysis/progress/trends';
import type { TermKey } from '../../data/glossary';
import { useColors } from '../../hooks/ui/useTheme';
import { useToday } from '../../hooks/ui/useToday';
import { formatDate, type Week } from '../../utils/dates';
import { DASH } from '../../utils/format';
import Bars from '../charts/Bars';
import ChartFrame, { PLOT_HEIGHT } from '../charts/ChartFrame';
import TrendLine from '../charts/TrendLine';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Chip from '../common/Chip';
import FieldNote from '../common/FieldNote';
import Figure from '../common/Figure';
import Heading from '../common/Heading';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import Stack from '../common/Stack';

export interface Trend {
    title: string;
    term: TermKey;
    /** Bars start from zero. On a line, better is up. */
    shape: 'bars' | 'higher-is-up' | 'lower-is-up';
    values: WeeklyValues;
    show(value: number): string;
    unit: string;
    average: number;
    change?: { label: string; isGood: boolean };
    note?: string;
    /** What it takes for there to be a chart, while there are too few swims. */
    lacking?: string | null;
}

interface TrendCardProps {
    trend: Trend;
    weeks: readonly Week[];
}

const MARGIN = 10;

/** A line's scale spans at least this, so that a change of one point doesn't fill the chart. */
const LEAST_SPAN = 4;

function scaleFor({ shape }: Trend, known: readonly number[]) {
    const [least, most] = [Math.min(...known), Math.max(...known)];
    if (shape === 'bars') return scaleLinear([0, most], [PLOT_HEIGHT, MARGIN]);
    const padding = Math.max(0, LEAST_SPAN - (most - least)) / 2;
    const range = [PLOT_HEIGHT - 2 * MARGIN, MARGIN];
    return scaleLinear([least - padding, most + padding], shape === 'higher-is-up' ? range : range.reverse());
}

export default function TrendCard({ trend, weeks }: TrendCardProps) {
    const colors = useColors();
    const today = useToday();
    const [touched, setTouched] = useState<number | null>(null);
    const { title, term, shape, values, show, unit, average, change, note, lacking } = trend;
    if (lacking) {
        return (
            <Card>
                <Heading title={title} term={term} />
                <Row gap="md">
                    <IconTile name={shape === 'bars' ? 'chart-bar' : 'chart-line'} ink="secondary" />
                    <Stack grow>
                        <AppText variant="label">Need more sessions</AppText>
                        <FieldNote hint={lacking} />
                    </Stack>
                </Row>
            </Card>
        );
    }

    const known = values.filter((value) => value !== null);
    const topOf = scaleFor(trend, known);
    const tops = values.map((value) => (value === null ? null : topOf(value)));
    const weekName = (index: number) => formatDate(weeks[index]?.from ?? today, today);
    const value = touched === null ? average : (values[touched] ?? null);
    return (
        <Card>
            <Heading title={title} term={term} />
            <Row spread wrap>
                <Figure
                    value={value === null ? DASH : show(value)}
                    unit={`${unit} ${touched === null ? 'on average' : `in the week of ${weekName(touched)}`}`.trim()}
                />
                {change && <Chip label={change.label} ink={change.isGood ? 'accent' : 'secondary'} />}
            </Row>
            <ChartFrame
                summary={`${title} over ${weeks.length} weeks: between ${show(Math.min(...known))} and ${show(Math.max(...known))} ${unit}, and ${show(known.at(-1) ?? 0)} most recently.`}
                ticks={topOf.ticks(3).map((tick) => ({ y: topOf(tick), label: show(tick) }))}
                ends={[weekName(0), 'This week']}
                slots={weeks.length}
                touched={touched}
                onTouch={setTouched}
            >
                {(slotWidth) =>
                    shape === 'bars' ? (
                        <Bars
                            slotWidth={slotWidth}
                            bars={tops.map((top, index) => ({
                                top: top ?? PLOT_HEIGHT,
                                color:
                                    index === (touched ?? tops.length - 1)
                                        ? colors.accent
                                        : colors.accentMuted,
                            }))}
                        />
                    ) : (
                        <TrendLine tops={tops} slotWidth={slotWidth} />
                    )
                }
            </ChartFrame>
            <FieldNote hint={known.length === 1 ? 'A line starts with your second week.' : note} />
        </Card>
    );
}
