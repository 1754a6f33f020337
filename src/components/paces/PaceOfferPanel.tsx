/** A pace that a set or a test suggests, with the one tap that takes it. */
import { offerWords } from '../../analysis/history/paceWords';
import { useTakePace } from '../../hooks/mutations/useSaveProfile';
import { useProfile } from '../../hooks/queries/useProfile';
import { useDay } from '../../hooks/ui/useDay';
import type { PaceOffer, Reference } from '../../models/pace';
import type { Unit } from '../../models/swim';
import { formatMetricPaceIn } from '../../utils/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import HelpLabel from '../common/HelpLabel';
import Inset from '../common/Inset';

interface PaceOfferPanelProps {
    offer: PaceOffer;
    /** The pace that it would replace. */
    reference: Reference | null;
    /** The swim on the screen. */
    swim?: { workoutId: string; unit: Unit };
    /** False for an old swim, whose sets say nothing of the swimmer today. */
    canTake?: boolean;
}

function titleOf({ basis }: PaceOffer, reference: Reference | null, unit: Unit): string {
    if (basis === 'test') return 'Your test gives a pace';
    if (!reference) return 'Your set suggests a pace';
    const pace = formatMetricPaceIn(reference.secPer100M, unit);
    return reference.provisional ? `${pace} looks too slow for you` : `You have outgrown ${pace}`;
}

export default function PaceOfferPanel({ offer, reference, swim, canTake = true }: PaceOfferPanelProps) {
    const profile = useProfile();
    const takePace = useTakePace(profile);
    const reader = { unit: profile.unit, today: useDay(), ...swim };
    const pace = formatMetricPaceIn(offer.secPer100M, reader.unit);
    return (
        <Inset>
            <HelpLabel term={offer.basis === 'test' ? 'pace-test' : undefined} variant="label" ink="text">
                {titleOf(offer, reference, reader.unit)}
            </HelpLabel>
            <AppText variant="small" ink="secondary">
                {offerWords(offer, reader)}
            </AppText>
            {canTake && (
                <Button
                    compact
                    look="secondary"
                    label={`Use ${pace} as my pace`}
                    onPress={() => takePace(offer, `Your reference pace is now ${pace}`)}
                />
            )}
        </Inset>
    );
}
