/** How a sheet's strokes were taken, which opens the two ways of changing that. */
import { sumBy } from 'es-toolkit/math';
import { useMemo, useState } from 'react';
import { lengthCountOf } from '../../../analysis/metrics/totals';
import type { FileAnswers, StrokesPer } from '../../../models/fileReading';
import { STROKE_COUNTINGS, type StrokeCounting } from '../../../models/swim';
import type { FileOutcome } from '../../../services/import/readFiles';
import { formatNumber } from '../../../utils/format';
import Button from '../../common/Button';
import ListRow from '../../common/ListRow';
import Pills from '../../common/Pills';
import Section from '../../common/Section';
import Sheet from '../../common/Sheet';

interface StrokesQuestionProps {
    file: FileOutcome;
    onAnswer(answers: FileAnswers): unknown;
}

const PER: Record<StrokesPer, string> = { lap: 'Per lap', length: 'Per length' };
const COUNTING: Record<StrokeCounting, string> = { 'both-arms': 'Both arms', 'one-arm': 'One arm' };

export default function StrokesQuestion({ file: { swims, open }, onAnswer }: StrokesQuestionProps) {
    const [isOpen, setOpen] = useState(false);
    const { strokesPer, strokeCounting } = open;
    const title = useMemo(() => {
        const laps = swims.flatMap((swim) => swim.laps).filter((lap) => lap.strokeCount);
        return `${formatNumber(sumBy(laps, (lap) => lap.strokeCount ?? 0) / lengthCountOf(laps), 1)} strokes per length`;
    }, [swims]);
    const taken = [strokesPer && PER[strokesPer], strokeCounting && COUNTING[strokeCounting]];
    return (
        <>
            <ListRow
                icon="waves"
                label={title}
                detail={`Counted ${taken.filter(Boolean).join(', ').toLowerCase()}`}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <Sheet title={title} onClose={() => setOpen(false)}>
                    {strokesPer && (
                        <Section title="The sheet gives them">
                            <Pills<StrokesPer>
                                name="The sheet gives them"
                                choices={['lap', 'length']}
                                chosen={strokesPer}
                                labelOf={(per) => PER[per]}
                                onChoose={(per) => onAnswer({ strokesPer: per })}
                            />
                        </Section>
                    )}
                    {strokeCounting && (
                        <Section title="Watches count one arm">
                            <Pills
                                name="Arms counted"
                                choices={STROKE_COUNTINGS}
                                chosen={strokeCounting}
                                labelOf={(counting) => COUNTING[counting]}
                                onChoose={(counting) => onAnswer({ strokeCounting: counting })}
                            />
                        </Section>
                    )}
                    <Button label="Done" onPress={() => setOpen(false)} />
                </Sheet>
            )}
        </>
    );
}
