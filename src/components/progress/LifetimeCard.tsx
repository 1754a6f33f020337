/** Everything in the log, added up. */
import { useProfile } from '../../hooks/queries/useProfile';
import type { Totals } from '../../models/views';
import { type Day, formatDayAs } from '../../utils/days';
import { formatMetresIn, formatMinutes, formatNumber } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import HelpLabel from '../common/HelpLabel';
import Row from '../common/Row';
import Stack from '../common/Stack';

export default function LifetimeCard({ totals, since }: { totals: Totals; since: Day }) {
    const { unit } = useProfile();
    const figures = [
        { label: 'Swims', value: formatNumber(totals.swims), term: undefined },
        { label: 'Distance', value: formatMetresIn(totals.metres, unit), term: 'distance' },
        { label: 'Moving time', value: formatMinutes(totals.movingSec), term: 'moving-time' },
    ] as const;
    return (
        <Card look="hero">
            <Heading title="Lifetime">
                <AppText
                    variant="caption"
                    ink="secondary"
                >{`Since ${formatDayAs(since, 'd MMMM yyyy')}`}</AppText>
            </Heading>
            <Row spread wrap gap="md">
                {figures.map(({ label, value, term }) => (
                    <Stack key={label}>
                        <HelpLabel term={term}>{label}</HelpLabel>
                        <AppText variant="strong">{value}</AppText>
                    </Stack>
                ))}
            </Row>
        </Card>
    );
}
