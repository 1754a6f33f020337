/** What holds across weeks, on one card. */
import type { Pattern } from '../../analysis/progress/patterns';
import { useDay } from '../../hooks/ui/useDay';
import { type Day, formatDate } from '../../utils/days';
import AppText from '../common/AppText';
import Heading from '../common/Heading';
import ListGroup from '../common/ListGroup';
import Stack from '../common/Stack';
import PatternRow from './PatternRow';

/** After this long without a swim, the patterns say when they are from. */
const STALE_DAYS = 7;

export default function AcrossTheWeeks({ patterns, upTo }: { patterns: readonly Pattern[]; upTo: Day }) {
    const today = useDay();
    if (patterns.length === 0) return null;
    return (
        <Stack gap="sm">
            <Heading title="Across the weeks" ink="secondary">
                {today - upTo > STALE_DAYS && (
                    <AppText variant="caption" ink="secondary">{`Up to ${formatDate(upTo, today)}`}</AppText>
                )}
            </Heading>
            <ListGroup>
                {patterns.map((pattern, rank) => (
                    <PatternRow key={rank} pattern={pattern} />
                ))}
            </ListGroup>
        </Stack>
    );
}
