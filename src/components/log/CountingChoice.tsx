/** How a typed swim's strokes were counted. */
import { COUNTING_NAMES } from '../../data/labels';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { STROKE_COUNTINGS } from '../../models/swim';
import HelpLabel from '../common/HelpLabel';
import Pills from '../common/Pills';
import Stack from '../common/Stack';

const QUESTION = 'Strokes were counted on';

export default function CountingChoice({ editor: { form, change } }: { editor: LogEditor }) {
    return (
        <Stack gap="sm">
            <HelpLabel term="stroke-count">{QUESTION}</HelpLabel>
            <Pills
                name={QUESTION}
                choices={STROKE_COUNTINGS}
                chosen={form.strokeCounting}
                labelOf={(counting) => COUNTING_NAMES[counting]}
                onChoose={(strokeCounting) => change({ ...form, strokeCounting })}
            />
        </Stack>
    );
}
