/** Insights: what holds across weeks, the next workout, and what stood out in each recent swim. */
import AppText from '../components/common/AppText';
import EmptyState from '../components/common/EmptyState';
import Heading from '../components/common/Heading';
import ListGroup from '../components/common/ListGroup';
import Loaded from '../components/common/Loaded';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import Stack from '../components/common/Stack';
import PatternRow from '../components/history/PatternRow';
import SwimInsights from '../components/history/SwimInsights';
import AddSwimButtons from '../components/home/AddSwimButtons';
import NextWorkoutCard from '../components/insights/NextWorkoutCard';
import { useInsights } from '../hooks/queries/useInsights';
import { useDay } from '../hooks/ui/useDay';
import { dayOfSwim, formatDate } from '../utils/days';

/** After this long without a swim, the patterns say when they are from. */
const STALE_DAYS = 7;

export default function InsightsScreen() {
    const today = useDay();
    const query = useInsights();
    return (
        <Screen isTab title="Insights">
            <Loaded query={query}>
                {({ patterns, swims }) => {
                    const lastDay = swims[0] ? dayOfSwim(swims[0].detail.workout) : today;
                    const telling = swims.filter(({ insights }) => insights.length > 0);
                    return (
                        <>
                            {patterns.length > 0 && (
                                <Stack gap="sm">
                                    <Heading title="Across the weeks" ink="secondary">
                                        {today - lastDay > STALE_DAYS && (
                                            <AppText
                                                variant="caption"
                                                ink="secondary"
                                            >{`Up to ${formatDate(lastDay, today)}`}</AppText>
                                        )}
                                    </Heading>
                                    <ListGroup>
                                        {patterns.map((pattern, rank) => (
                                            <PatternRow key={rank} pattern={pattern} />
                                        ))}
                                    </ListGroup>
                                </Stack>
                            )}
                            <NextWorkoutCard />
                            {telling.length > 0 ? (
                                <Section title="Recent swims">
                                    {telling.map((swim) => (
                                        <SwimInsights key={swim.detail.workout.id} {...swim} />
                                    ))}
                                </Section>
                            ) : (
                                <EmptyState
                                    icon="lightbulb-on-outline"
                                    title="No insights yet"
                                    text="Records, pacing and changes in your training show here as you add swims."
                                >
                                    <AddSwimButtons />
                                </EmptyState>
                            )}
                        </>
                    );
                }}
            </Loaded>
        </Screen>
    );
}
