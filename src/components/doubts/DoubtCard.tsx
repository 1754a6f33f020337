/** Offers a swim's open doubts one at a time, with a tap to fix and a tap to say that the watch was right. */
import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { dismissDoubts, fixDoubts, hasFix, isAboutTheLap, leaveOutLaps } from '../../analysis/doubts/fixes';
import { doubtWords } from '../../analysis/doubts/words';
import { distanceOf, lengthCountOf } from '../../analysis/metrics/totals';
import type { Doubt } from '../../models/doubt';
import type { Lap, Recording } from '../../models/swim';
import { space } from '../../theme';
import { formatDistance } from '../../utils/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Divider from '../common/Divider';
import Heading from '../common/Heading';
import Row from '../common/Row';
import type { CorrectionTarget } from '../corrections/corrections';
import DoubtBars from './DoubtBars';
import TimesCompared from './TimesCompared';

interface DoubtCardProps {
    swim: Recording;
    doubts: readonly Doubt[];
    onCorrect(laps: readonly Lap[]): unknown;
    onCorrectByHand(target: CorrectionTarget): void;
}

/** When most of a swim is too fast, the watch was set to the wrong pool. */
function likeliestCause(doubt: Doubt, doubts: readonly Doubt[], laps: readonly Lap[]): CorrectionTarget {
    const { kind, lap, first } = doubt;
    const tooFastLengths = sumBy(doubts, (other) => (other.kind === 'too-fast' ? other.count : 0));
    if (kind !== 'too-slow' && tooFastLengths * 2 > lengthCountOf(laps)) return { kind: 'pool' };

    const lengths = laps[lap]?.lengths.slice(first, first + doubt.count) ?? [];
    const oddest = minBy(lengths, ({ timeSec }) => (kind === 'too-slow' ? -timeSec : timeSec));
    return oddest ? { kind: 'length', lap, first: first + lengths.indexOf(oddest) } : { kind: 'lap', lap };
}

export default function DoubtCard({ swim, doubts, onCorrect, onCorrectByHand }: DoubtCardProps) {
    const [skipped, setSkipped] = useState(0);
    const position = skipped % doubts.length;
    const doubt = doubts[position];
    if (!doubt) return null;

    const { laps, pool } = swim;
    const { title, compared, detail, accept, dismiss } = doubtWords(doubt, swim);
    const fixable = doubts.filter(hasFix);
    const allFixed = fixDoubts(laps, fixable);
    const fixedDistance = distanceOf({ pool, laps: allFixed });
    const aboutLaps = doubts.filter((other) => isAboutTheLap(other, laps));
    const canLeaveOut = aboutLaps.includes(doubt) && !swim.totalsOnly;
    return (
        <Card look="gold">
            <Heading title="Check this swim" ink="gold" term="doubt">
                {doubts.length > 1 && (
                    <Chip
                        name="Next doubt"
                        label={`${position + 1} of ${doubts.length}`}
                        icon="arrow-right"
                        onPress={() => setSkipped(position + 1)}
                    />
                )}
            </Heading>
            <AppText variant="heading">{title}</AppText>
            {compared ? <TimesCompared times={compared} /> : <DoubtBars laps={laps} doubt={doubt} />}
            <AppText variant="small" ink="secondary">
                {detail}
            </AppText>
            <Row wrap>
                <Button
                    grow
                    compact
                    look="gold"
                    label={accept}
                    onPress={() =>
                        hasFix(doubt)
                            ? onCorrect(fixDoubts(laps, [doubt]))
                            : onCorrectByHand(likeliestCause(doubt, doubts, laps))
                    }
                />
                <Button
                    grow
                    compact
                    look="secondary"
                    label={dismiss}
                    onPress={() => onCorrect(dismissDoubts(laps, [doubt]))}
                />
            </Row>
            {(doubts.length > 1 || canLeaveOut) && (
                <>
                    <Divider />
                    <Row wrap style={styles.forAll}>
                        {fixable.length > 1 && (
                            <Button
                                grow
                                compact
                                look="link"
                                label={
                                    fixedDistance === distanceOf(swim)
                                        ? 'Fix all'
                                        : `Fix all (${formatDistance(fixedDistance, pool.unit)})`
                                }
                                onPress={() => onCorrect(allFixed)}
                            />
                        )}
                        {canLeaveOut && (
                            <Button
                                grow
                                compact
                                look="link"
                                label={
                                    aboutLaps.length > 1
                                        ? `Don’t count ${aboutLaps.length} laps`
                                        : 'Don’t count this lap'
                                }
                                onPress={() => onCorrect(leaveOutLaps(laps, aboutLaps))}
                            />
                        )}
                        {doubts.length > 1 && (
                            <Button
                                grow
                                compact
                                look="link"
                                label="All are right"
                                onPress={() => onCorrect(dismissDoubts(laps, doubts))}
                            />
                        )}
                    </Row>
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ forAll: { marginVertical: -space.sm } });
