/** The reference pace, and the five zones as this swimmer's own paces. */
import { StyleSheet } from 'react-native';
import { ZONE_FAST_EDGES } from '../../analysis/metrics/zones';
import { ZONE_NAMES } from '../../data/labels';
import { useCurrentPaces } from '../../hooks/queries/useCurrentPaces';
import { useProfile } from '../../hooks/queries/useProfile';
import type { PaceOffer, Reference } from '../../models/pace';
import type { Unit } from '../../models/swim';
import { type Zone, ZONES } from '../../models/zone';
import { space } from '../../theme';
import { formatMetricPaceIn } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Heading from '../common/Heading';
import HelpLabel from '../common/HelpLabel';
import Loaded from '../common/Loaded';
import Row from '../common/Row';
import ZoneBadge from '../common/ZoneBadge';
import PaceOfferPanel from '../paces/PaceOfferPanel';
import SetPacePrompt from '../workout/SetPacePrompt';
import ReferenceFigure from './ReferenceFigure';

function pacesOf(zone: Zone, { secPer100M }: Reference, unit: Unit): string {
    const edges = Object.values(ZONE_FAST_EDGES).map((edge) => formatMetricPaceIn(secPer100M * edge, unit));
    const [slow, fast] = [edges[zone - 2], edges[zone - 1]];
    if (!slow) return `slower than ${fast}`;
    return fast ? `${fast} – ${slow}` : `faster than ${slow}`;
}

function PaceAndZones({ reference, offer }: { reference: Reference | null; offer: PaceOffer | null }) {
    const { unit } = useProfile();
    const offerPanel = offer && <PaceOfferPanel offer={offer} reference={reference} />;
    return (
        <Card>
            <Heading title="Reference pace" term="reference-pace" />
            {reference ? (
                <>
                    <ReferenceFigure reference={reference} />
                    {offerPanel}
                    <Divider />
                    <HelpLabel term="zones">{`${reference.provisional ? 'Provisional zones' : 'Zones'}, per 100 ${unit}`}</HelpLabel>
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
                <SetPacePrompt>{offerPanel}</SetPacePrompt>
            )}
        </Card>
    );
}

export default function ReferenceCard() {
    return (
        <Loaded query={useCurrentPaces()}>
            {({ reference, offer }) => <PaceAndZones reference={reference} offer={offer} />}
        </Loaded>
    );
}

const styles = StyleSheet.create({ zone: { minHeight: space.xxl, alignContent: 'center' } });
