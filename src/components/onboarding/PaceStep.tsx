/** Onboarding's second step: a reference pace, for swimmers who know theirs. */
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import type { Unit } from '../../models/swim';
import type { Problem } from '../../models/validation';
import AppText from '../common/AppText';
import HelpLabel from '../common/HelpLabel';
import ListRow from '../common/ListRow';
import Stack from '../common/Stack';
import TimeField from '../common/TimeField';

interface PaceStepProps {
    unit: Unit;
    entry: string;
    problem: Problem;
    onChange(entry: string): void;
    onBack(): void;
}

export default function PaceStep({ unit, onBack, ...field }: PaceStepProps) {
    useAndroidBack(onBack);
    return (
        <>
            <AppText variant="display" role="heading" aria-level={1}>
                Do you know your pace?
            </AppText>
            <AppText ink="secondary">
                Your zones are measured against a reference pace. Leave this empty, and it sets itself from
                your first lap of 200 or more.
            </AppText>
            <TimeField {...field} label={`Pace per 100 ${unit} (optional)`} hint="Type 150 for 1:50." />
            <HelpLabel term="reference-pace">What is a reference pace?</HelpLabel>
            <Stack grow />
            <ListRow
                icon="lock-outline"
                label="No account, and no server"
                detail="Your swims stay on this phone."
            />
        </>
    );
}
