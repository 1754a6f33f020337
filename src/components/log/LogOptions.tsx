/** The questions that only some typed swims raise: how strokes were counted, and whether one lap is just the totals. */
import { COUNTING_NAMES } from '../../data/labels';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import type { Lap, StrokeCounting } from '../../models/swim';
import HelpLabel from '../common/HelpLabel';
import Pills from '../common/Pills';
import Stack from '../common/Stack';

interface LogOptionsProps {
    editor: LogEditor;
    laps: readonly Lap[];
}

export default function LogOptions({ editor: { form, change }, laps }: LogOptionsProps) {
    return (
        <>
            {laps.length === 1 && laps.some((lap) => lap.timeSec > 0) && (
                <Stack gap="sm">
                    <HelpLabel term="totals-only">This one lap was</HelpLabel>
                    <Pills
                        name="This one lap was"
                        choices={[false, true]}
                        chosen={form.totalsOnly}
                        labelOf={(isTotals) => (isTotals ? 'My total, with rests' : 'Non-stop')}
                        onChoose={(totalsOnly) => change({ ...form, totalsOnly })}
                    />
                </Stack>
            )}
            {laps.some((lap) => lap.strokeCount) && (
                <Stack gap="sm">
                    <HelpLabel term="stroke-count">Strokes were counted on</HelpLabel>
                    <Pills<StrokeCounting>
                        name="Strokes were counted on"
                        choices={['both-arms', 'one-arm']}
                        chosen={form.strokeCounting}
                        labelOf={(counting) => COUNTING_NAMES[counting]}
                        onChoose={(strokeCounting) => change({ ...form, strokeCounting })}
                    />
                </Stack>
            )}
        </>
    );
}
