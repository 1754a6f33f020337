/** This time beside the last, repeat by repeat or round by round. A first time stands alone. */
import { StyleSheet } from 'react-native';
import {
    type Compared,
    isLikeEffort,
    type SetComparison,
    type SetHistory,
} from '../../analysis/progress/setHistory';
import type { TermKey } from '../../data/glossary';
import { STROKE_WORDS } from '../../data/labels';
import { useDay } from '../../hooks/ui/useDay';
import { DASH, formatClock, formatNumber, formatSplit } from '../../utils/format';
import { roundTo } from '../../utils/maths';
import { capitalised } from '../../utils/words';
import AppText, { type AppTextProps } from '../common/AppText';
import Card from '../common/Card';
import FieldNote from '../common/FieldNote';
import Heading from '../common/Heading';
import HelpLabel from '../common/HelpLabel';
import Row from '../common/Row';
import Stack from '../common/Stack';
import { dateOfOuting, howUnlike } from './outingWords';

interface ComparedRow extends Compared {
    label: string;
    term?: TermKey;
    decimals: number;
    show(value: number): string;
    /** Less of it is neither better nor worse. */
    isNeutral?: boolean;
}

function rowsOf(
    { by, times, restSec, strokesPerLength, heartRate }: SetComparison,
    pace: Compared,
): ComparedRow[] {
    const differ = (what: 'distance' | 'stroke') => times.some((time) => time[what] !== times[0]?.[what]);
    const [byDistance, byStroke] = [by === 'repeat' && differ('distance'), differ('stroke')];
    const labelOf = ({ distance, stroke }: SetComparison['times'][number], index: number) => {
        const place = times.length === 1 ? 'Time' : `${capitalised(by)} ${index + 1}`;
        const name = by === 'repeat' && (byDistance || byStroke) ? formatNumber(distance) : place;
        return byStroke ? `${name} ${STROKE_WORDS[stroke].word}` : name;
    };
    // Typed times are whole seconds, and tenths would claim more than is known.
    const hasTenths = by === 'repeat' && times.some(({ before, now }) => (before ?? 0) % 1 || (now ?? 0) % 1);
    const timeRows = times.map((time, index) => ({
        ...time,
        label: labelOf(time, index),
        decimals: hasTenths ? 1 : 0,
        show: hasTenths ? formatSplit : formatClock,
    }));
    const averages: ComparedRow[] = [
        { ...pace, label: 'Pace', term: 'pace', decimals: 0, show: formatClock },
        { ...restSec, label: 'Rest', term: 'rest', decimals: 0, show: formatClock, isNeutral: true },
        {
            ...strokesPerLength,
            label: 'Strokes /len',
            term: 'stroke-count',
            decimals: 1,
            show: (value) => value.toFixed(1),
        },
        { ...heartRate, label: 'Heart rate', term: 'heart-rate', decimals: 0, show: String },
    ];
    return [...timeRows, ...averages.filter(({ now }) => now !== null)];
}

/** Four columns leave no room for a time to grow as far as other text does. */
const GRID_TEXT = { maxFontSizeMultiplier: 1.2 };
const COLUMN_HEADING = {
    role: 'columnheader',
    variant: 'caption',
    ink: 'secondary',
    tabular: false,
} as const;

const Cell = (props: AppTextProps) => (
    <AppText
        {...GRID_TEXT}
        role="cell"
        variant="small"
        align="right"
        tabular
        style={styles.cell}
        {...props}
    />
);

function Figures({ row, isAlone }: { row: ComparedRow; isAlone: boolean }) {
    // The change is that of the figures as they are shown, so that each line adds up.
    const [before = null, now = null] = [row.before, row.now].map(
        (value) => value && roundTo(value, row.decimals),
    );
    const change = before === null || now === null ? null : roundTo(now - before, row.decimals);
    const nowCell = <Cell variant="label">{now === null ? DASH : row.show(now)}</Cell>;
    if (isAlone) return nowCell;
    return (
        <>
            <Cell ink="secondary">{before === null ? DASH : row.show(before)}</Cell>
            {nowCell}
            <Cell
                ink={change !== null && change < 0 && !row.isNeutral ? 'accent' : 'secondary'}
                style={styles.change}
            >
                {change ? `${change < 0 ? '−' : '+'}${Math.abs(change).toFixed(row.decimals)}` : change}
            </Cell>
        </>
    );
}

export default function AgainstLastTime({ history: { current, last, comparison } }: { history: SetHistory }) {
    const today = useDay();
    const rows = rowsOf(comparison, { before: last?.pace ?? null, now: current.pace });
    const hasGaps = comparison.times.some(({ before, now }) => now === null || (last && before === null));

    return (
        <Card>
            <Heading title={last ? 'Against last time' : 'This time'} />
            <Stack gap="md" role="table">
                {last && (
                    <Row gap="xs" role="row" style={styles.headings}>
                        <Stack grow role="cell" />
                        {[last, current].map((outing) => (
                            <Cell key={outing.workoutId} {...COLUMN_HEADING}>
                                {dateOfOuting(outing, today)}
                            </Cell>
                        ))}
                        <Cell {...COLUMN_HEADING} aria-label="Change" style={styles.change}>
                            ±
                        </Cell>
                    </Row>
                )}
                {rows.map((row, index) => (
                    <Row key={index} gap="xs" role="row">
                        <Stack grow role="rowheader">
                            <HelpLabel {...GRID_TEXT} term={row.term} variant="label" ink="text">
                                {row.label}
                            </HelpLabel>
                        </Stack>
                        <Figures row={row} isAlone={!last} />
                    </Row>
                ))}
            </Stack>
            {last && !isLikeEffort(last, current) && (
                <FieldNote hint={`Last time it was swum ${howUnlike(last, current)}.`} />
            )}
            {hasGaps && <FieldNote hint="A dash is a swim with no match, or no sure time." />}
        </Card>
    );
}

const styles = StyleSheet.create({
    headings: { justifyContent: 'flex-end', alignItems: 'flex-end' },
    cell: { width: '23%' },
    change: { width: '16%' },
});
