/** The heading of the lap list, with what holds for all of its laps. */
import { StyleSheet } from 'react-native';
import { movingSecOf } from '../../analysis/metrics/totals';
import type { Reference } from '../../models/pace';
import type { Recording } from '../../models/swim';
import { space } from '../../theme';
import { formatClock } from '../../utils/format';
import AppText from '../common/AppText';
import Heading from '../common/Heading';
import HelpLabel from '../common/HelpLabel';
import Stack from '../common/Stack';

interface LapsHeadingProps {
    swim: Recording;
    /** Null where the swim shows no zones. */
    reference: Reference | null;
}

export default function LapsHeading({
    swim: { laps, totalsOnly, durationSec },
    reference,
}: LapsHeadingProps) {
    const hasRests = Math.round(durationSec) > Math.round(movingSecOf(laps));
    return (
        <Stack gap="xs" style={styles.section}>
            <Heading title="Laps and sets" ink="secondary" term="set">
                {totalsOnly && (
                    <HelpLabel term="totals-only" ink="gold">
                        Totals only
                    </HelpLabel>
                )}
                {!totalsOnly && hasRests && (
                    <AppText
                        variant="caption"
                        ink="secondary"
                    >{`${formatClock(durationSec)} with rests`}</AppText>
                )}
            </Heading>
            {reference?.provisional && (
                <HelpLabel term="provisional" ink="gold">
                    These zones are provisional.
                </HelpLabel>
            )}
        </Stack>
    );
}

const styles = StyleSheet.create({ section: { paddingTop: space.sm } });
