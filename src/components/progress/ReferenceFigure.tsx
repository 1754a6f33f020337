/** A reference pace and where it came from. The swim that set it is a tap away. */
import { writeSet } from '../../analysis/sets/names';
import { useProfile } from '../../hooks/queries/useProfile';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { useToday } from '../../hooks/ui/useToday';
import type { Reference } from '../../models/analysis';
import { formatMetricPaceIn } from '../../utils/format';
import { spokenDate } from '../../utils/words';
import AppText from '../common/AppText';
import Figure from '../common/Figure';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tap from '../common/Tap';

export default function ReferenceFigure({ reference: { secPer100M, from } }: { reference: Reference }) {
    const { unit } = useProfile();
    const routes = useRoutes();
    const today = useToday();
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
                    >{`From your ${writeSet(1, from.distance, from.stroke)} on ${spokenDate(from.startAt, today)}`}</AppText>
                </Stack>
                <Icon name="chevron-right" />
            </Row>
        </Tap>
    );
}
