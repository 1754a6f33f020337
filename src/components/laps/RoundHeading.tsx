/** The start of a round among a block's laps, with its swimming time. */
import { StyleSheet, View } from 'react-native';
import type { Repeat } from '../../models/session';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import Row from '../common/Row';
import { roundTime } from '../session/blockWords';

export default function RoundHeading({ round }: { round: readonly Repeat[] }) {
    return (
        <Row style={styles.heading}>
            <AppText variant="badge" ink="secondary">{`Round ${(round[0]?.round ?? 0) + 1}`}</AppText>
            <View style={styles.rule}>
                <Divider />
            </View>
            <AppText variant="caption" ink="secondary" tabular>
                {roundTime(round)}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({ heading: { paddingVertical: space.xs }, rule: { flex: 1 } });
