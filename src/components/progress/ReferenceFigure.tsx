/** Today's reference pace and where it came from. The swim that set it is a tap away. */
import { paceSetOn } from '../../analysis/history/manualPaces';
import { originNote, originWords } from '../../analysis/history/paceWords';
import { useProfile } from '../../hooks/queries/useProfile';
import { useDay } from '../../hooks/ui/useDay';
import { useRoutes } from '../../hooks/ui/useRoutes';
import type { Reference } from '../../models/pace';
import { formatDate } from '../../utils/days';
import { formatMetricPaceIn } from '../../utils/format';
import AppText from '../common/AppText';
import Figure from '../common/Figure';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tap from '../common/Tap';

export default function ReferenceFigure({ reference }: { reference: Reference }) {
    const { secPer100M, from, provisional } = reference;
    const profile = useProfile();
    const routes = useRoutes();
    const today = useDay();
    const { unit } = profile;

    const figure = (how: string, origin: string) => (
        <Stack grow>
            <Figure value={formatMetricPaceIn(secPer100M, unit)} unit={`/100 ${unit} · ${how}`} />
            <AppText variant="small" ink="secondary">
                {origin}
            </AppText>
        </Stack>
    );
    if (!from) {
        const setOn = paceSetOn(profile);
        const holds =
            setOn === null ? 'For all your swims.' : `For swims from ${formatDate(setOn, today)} on.`;
        return <Row>{figure('set by you', holds)}</Row>;
    }

    const note = originNote(from);
    return (
        <Stack gap="sm">
            <Tap onPress={() => routes.push('Workout', { id: from.workoutId })}>
                <Row>
                    {figure(provisional ? 'provisional' : 'automatic', originWords(from, { unit, today }))}
                    <Icon name="chevron-right" />
                </Row>
            </Tap>
            {note !== null && (
                <AppText variant="caption" ink="secondary">
                    {note}
                </AppText>
            )}
        </Stack>
    );
}
