/** What a workout says of its reference pace: that there is none, that it is too slow, or that a test gives one. */
import { isStillOffered } from '../../analysis/history/paceOffers';
import { useCurrentPaces } from '../../hooks/queries/useCurrentPaces';
import { useProfile } from '../../hooks/queries/useProfile';
import type { PaceOffer } from '../../models/pace';
import type { WorkoutDetail } from '../../models/views';
import { dayOfSwim } from '../../utils/days';
import SetPacePrompt from '../workout/SetPacePrompt';
import PaceOfferPanel from './PaceOfferPanel';

interface PacePromptProps {
    detail: Pick<WorkoutDetail, 'workout' | 'analysis'>;
}

function Offer({ detail: { workout, analysis }, offer }: PacePromptProps & { offer: PaceOffer }) {
    const profile = useProfile();
    const latest = useCurrentPaces().data?.recent.at(-1);
    const { reference } = analysis;
    const canTake = latest !== undefined && isStillOffered(offer, dayOfSwim(workout), latest.day, profile);
    const panel = (canTake || reference?.provisional) && (
        <PaceOfferPanel
            offer={offer}
            reference={reference}
            swim={{ workoutId: workout.id, unit: workout.pool.unit }}
            canTake={canTake}
        />
    );
    return reference ? panel : <SetPacePrompt>{panel}</SetPacePrompt>;
}

export default function PacePrompt({ detail }: PacePromptProps) {
    const { reference, paceOffer } = detail.analysis;
    if (paceOffer) return <Offer detail={detail} offer={paceOffer} />;
    return reference ? null : <SetPacePrompt />;
}
