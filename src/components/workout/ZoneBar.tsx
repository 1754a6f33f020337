/** Each zone's share of the time spent in any zone. */
import { sumBy } from 'es-toolkit/math';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors } from '../../hooks/ui/useTheme';
import { type Zone, ZONES } from '../../models/zone';
import { roundToTotal } from '../../utils/maths';
import AppText from '../common/AppText';
import HelpLabel from '../common/HelpLabel';
import Row from '../common/Row';
import Stack from '../common/Stack';

const HEIGHT = 14;

interface ZoneBarProps {
    shares: Record<Zone, number>;
    provisional: boolean;
}

export default function ZoneBar({ shares, provisional }: ZoneBarProps) {
    const colors = useColors();
    const before = (zone: Zone) => sumBy(ZONES, (other) => (other < zone ? shares[other] : 0));
    const percents = roundToTotal(Object.fromEntries(ZONES.map((zone) => [zone, shares[zone] * 100])), 100);
    const summary = ZONES.map((zone) => `Z${zone} ${percents[zone]}%`).join(', ');
    return (
        <Stack gap="sm">
            <Row spread wrap>
                <HelpLabel term="zones">Time in zones</HelpLabel>
                {provisional && (
                    <HelpLabel term="provisional" ink="gold">
                        Provisional
                    </HelpLabel>
                )}
            </Row>
            <View accessible role="img" aria-label={`Time in zones: ${summary}`}>
                <Svg width="100%" height={HEIGHT}>
                    {ZONES.map((zone) => (
                        <Rect
                            key={zone}
                            x={`${before(zone) * 100}%`}
                            width={`${shares[zone] * 100}%`}
                            height={HEIGHT}
                            rx={5}
                            fill={colors.zones[zone]}
                            stroke={colors.card}
                            strokeWidth={2}
                        />
                    ))}
                </Svg>
            </View>
            <Row spread wrap gap="xs" aria-hidden>
                {ZONES.map((zone) => (
                    <AppText key={zone} variant="caption">
                        <AppText variant="badge" style={{ color: colors.zones[zone] }}>{`Z${zone} `}</AppText>
                        {`${percents[zone]}%`}
                    </AppText>
                ))}
            </Row>
        </Stack>
    );
}
