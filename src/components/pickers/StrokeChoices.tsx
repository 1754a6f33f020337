/** All eight strokes, to pick one from. */
import { chunk } from 'es-toolkit/array';
import { STROKE_WORDS } from '../../data/labels';
import { type Stroke, STROKES } from '../../models/swim';
import Pills from '../common/Pills';
import Stack from '../common/Stack';

interface StrokeChoicesProps {
    stroke: Stroke;
    /** One length can't be a medley. */
    withMedley?: boolean;
    onChoose(stroke: Stroke): unknown;
}

export default function StrokeChoices({ stroke, withMedley = true, onChoose }: StrokeChoicesProps) {
    return (
        <Stack gap="sm">
            {chunk(STROKES, 4).map((strokes, row) => (
                <Pills
                    key={row}
                    name={row === 0 ? 'Stroke' : 'Other kinds of swimming'}
                    choices={strokes.filter((choice) => withMedley || choice !== 'im')}
                    chosen={stroke}
                    labelOf={(choice) => STROKE_WORDS[choice].label}
                    onChoose={onChoose}
                />
            ))}
        </Stack>
    );
}
