/** A reference pace and where it came from. The swim that set it is a tap away. */
import { repeatsLine } from '../../analysis/session/lines';
import { nameLine } from '../../analysis/session/notation';
import { useProfile } from '../../hooks/queries/useProfile';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { useDay } from '../../hooks/ui/useDay';
import type { Reference } from '../../models/analysis';
import { formatDate } from '../../utils/days';
import { formatMetricPaceIn } from '../../utils/format';
import AppText from '../common/AppText';
import Figure from '../common/Figure';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tap from '../common/Tap';

export default function ReferenceFigure({ reference: { secPer100M, from } }: { reference: Reference }) {
    const { unit } = useProfile();
    const routes = useRoutes();
    const today = useDay();
    const figure = (
        <Figure
            value={formatMetricPaceIn(secPer100M, unit)}
            unit={`/100 ${unit} · ${from ? 'automatic' : 'set by you'}`}
        />
    );
    if (!from) return figure;
    return (
        <Tap onPress={() => routes.push('Workout', { id: from.workoutId })}>
            <Row>
                <Stack grow>
                    {figure}
                    <AppText
                        variant="caption"
                        ink="secondary"
                    >{`From your ${nameLine(repeatsLine(1, from.distance, from.stroke))} on ${formatDate(from.day, today)}`}</AppText>
                </Stack>
                <Icon name="chevron-right" />
            </Row>
        </Tap>
    );
}
