/** A set's name, average and verdict. The verdict opens its glossary entry. */
import { StyleSheet } from 'react-native';
import { pacePer100 } from '../../analysis/metrics/totals';
import { setName } from '../../analysis/sets/names';
import { isEven, rangeOf, ROUGHLY_EVEN } from '../../analysis/sets/pacing';
import type { SwimSet } from '../../models/set';
import { showTerm } from '../../stores/glossaryStore';
import { space } from '../../theme';
import { formatClock } from '../../utils/format';
import { capitalised } from '../../utils/words';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Row from '../common/Row';
import Stack from '../common/Stack';

interface SetHeadingProps {
    set: SwimSet;
    isMain: boolean;
}

export default function SetHeading({ set, isMain }: SetHeadingProps) {
    const { verdict, splits, averageSec, distance, repeats } = set;
    const { quickestSec, slowestSec } = rangeOf(splits);
    const isUneven = verdict === 'held' && !isEven(splits, ROUGHLY_EVEN);
    const facts = [
        isMain && 'main set',
        repeats.length > 1
            ? `average ${formatClock(averageSec)}`
            : `average ${formatClock(pacePer100(averageSec, distance))} per 100`,
        !isEven(splits) && `${formatClock(quickestSec)} to ${formatClock(slowestSec)}`,
    ];
    return (
        <Row wrap style={styles.heading}>
            <Stack style={styles.words}>
                <AppText variant="strong" role="heading" aria-level={3}>
                    {setName(set)}
                </AppText>
                <AppText variant="caption" ink="secondary">
                    {capitalised(facts.filter(Boolean).join(' · '))}
                </AppText>
            </Stack>
            {verdict && (
                <Chip
                    label={isUneven ? 'Held unevenly' : capitalised(verdict)}
                    name="Verdict"
                    ink={verdict === 'faded' ? 'gold' : isUneven ? 'secondary' : 'accent'}
                    onPress={() => showTerm(verdict)}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    heading: { paddingVertical: space.sm },
    words: { flexGrow: 1, flexBasis: 150 },
});
