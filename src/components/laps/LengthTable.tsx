/** A lap's lengths. A timed one opens to be corrected. */
import { View } from 'react-native';
import { lengthsOrAverages } from '../../analysis/metrics/laps';
import { efficiencyOf } from '../../analysis/metrics/totals';
import { STROKE_WORDS } from '../../data/labels';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { CheckedLap } from '../../models/doubt';
import { radius, space } from '../../theme';
import { DASH, formatNumber, formatSplit } from '../../utils/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import { estimateMark } from '../session/blockWords';

interface LengthTableProps {
    lap: CheckedLap;
    onEditLap(): void;
    onEditLength(index: number): void;
}

export default function LengthTable({ lap, onEditLap, onEditLength }: LengthTableProps) {
    const styles = useStyles();
    const isTimed = lap.lengths.length > 0;
    const about = estimateMark([lap]);
    return (
        <View style={styles.table}>
            {!isTimed && (
                <AppText variant="caption" ink="secondary" style={styles.average}>
                    Averages: these lengths weren’t timed one by one.
                </AppText>
            )}
            {lengthsOrAverages(lap).map((length, index) => {
                const efficiency = efficiencyOf([length]);
                const figures = (
                    <Row gap="xs" wrap spread>
                        <Stack style={styles.name}>
                            <AppText
                                variant="caption"
                                ink={length.doubted ? 'gold' : 'secondary'}
                            >{`Length ${index + 1}`}</AppText>
                            {length.stroke !== lap.stroke && (
                                <AppText variant="caption">{STROKE_WORDS[length.stroke].label}</AppText>
                            )}
                        </Stack>
                        <AppText variant="badge" ink={length.doubted ? 'gold' : 'text'} tabular>
                            {about + formatSplit(length.timeSec)}
                        </AppText>
                        {lap.strokeCount !== null && (
                            <>
                                <AppText
                                    variant="caption"
                                    ink="secondary"
                                    tabular
                                    align="right"
                                    style={styles.strokes}
                                >{`${efficiency ? formatNumber(efficiency.strokesPerLength, 1) : DASH} strokes`}</AppText>
                                <AppText
                                    variant="caption"
                                    ink="secondary"
                                    tabular
                                >{`SWOLF ${efficiency ? about + formatNumber(efficiency.swolf) : DASH}`}</AppText>
                            </>
                        )}
                    </Row>
                );
                return isTimed ? (
                    <Tap key={index} onPress={() => onEditLength(index)}>
                        {figures}
                    </Tap>
                ) : (
                    <View key={index} style={styles.average}>
                        {figures}
                    </View>
                );
            })}
            <Button compact look="link" icon="pencil-outline" label="Correct this lap" onPress={onEditLap} />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    table: {
        marginBottom: space.sm,
        paddingHorizontal: space.md,
        borderRadius: radius.tile,
        backgroundColor: colors.page,
    },
    average: { paddingTop: space.md },
    name: { minWidth: 58 },
    strokes: { minWidth: 62 },
}));
