/** The reference pace, and the five zones as this swimmer's own paces. */
import { StyleSheet } from 'react-native';
import { ZONE_FAST_EDGES } from '../../analysis/metrics/zones';
import { ZONE_NAMES } from '../../data/labels';
import { useProfile } from '../../hooks/queries/useProfile';
import type { Reference } from '../../models/analysis';
import type { Unit } from '../../models/swim';
import { type Zone, ZONES } from '../../models/zone';
import { space } from '../../theme';
import { formatMetricPaceIn } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Heading from '../common/Heading';
import HelpLabel from '../common/HelpLabel';
import Row from '../common/Row';
import ZoneBadge from '../common/ZoneBadge';
import SetPacePrompt from '../workout/SetPacePrompt';
import ReferenceFigure from './ReferenceFigure';

function pacesOf(zone: Zone, { secPer100M }: Reference, unit: Unit): string {
    const edges = Object.values(ZONE_FAST_EDGES).map((edge) => formatMetricPaceIn(secPer100M * edge, unit));
    const [slow, fast] = [edges[zone - 2], edges[zone - 1]];
    if (!slow) return `slower than ${fast}`;
    return fast ? `${fast} – ${slow}` : `faster than ${slow}`;
}

export default function ReferenceCard({ reference }: { reference: Reference | null }) {
    const { unit } = useProfile();
    return (
        <Card>
            <Heading title="Reference pace" term="reference-pace" />
            {reference ? (
                <>
                    <ReferenceFigure reference={reference} />
                    <Divider />
                    <HelpLabel term="zones">{`Zones, per 100 ${unit}`}</HelpLabel>
                    {ZONES.map((zone) => (
                        <Row key={zone} wrap style={styles.zone}>
                            <ZoneBadge zone={zone} />
                            <HelpLabel term={`z${zone}`} variant="label" ink="text">
                                {ZONE_NAMES[zone]}
                            </HelpLabel>
                            <AppText variant="small" ink="secondary" align="right" grow tabular>
                                {pacesOf(zone, reference, unit)}
                            </AppText>
                        </Row>
                    ))}
                </>
            ) : (
                <SetPacePrompt />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ zone: { minHeight: space.xxl, alignContent: 'center' } });
