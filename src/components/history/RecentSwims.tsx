/** The last few swims, each with what stood out in it. */
import { useDeferredValue } from 'react';
import Section from '../common/Section';
import SwimInsights, { type SwimInsightsProps } from './SwimInsights';

const SWIMS_IN_VIEW = 3;

export default function RecentSwims({ swims }: { swims: readonly SwimInsightsProps[] }) {
    // The first render draws only the top of the page, so that the tab opens at once.
    const showsAll = useDeferredValue(true, false);
    const shown = showsAll ? swims : swims.slice(0, SWIMS_IN_VIEW);
    return (
        <Section title="Recent swims">
            {shown.map((swim) => (
                <SwimInsights key={swim.detail.workout.id} {...swim} />
            ))}
        </Section>
    );
}
