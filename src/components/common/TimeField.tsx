/** A field for minutes and seconds. It adds the colon itself, as a phone's number keys have none. */
import { showTimeEntry } from '../../utils/padEntry';
import TextField, { type TextFieldProps } from './TextField';

interface TimeFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'problem'> {
    entry: string;
    onChange(entry: string): void;
}

const MOST_DIGITS = 4;

export default function TimeField({ entry, onChange, ...field }: TimeFieldProps) {
    return (
        <TextField
            {...field}
            inputMode="numeric"
            placeholder="m:ss"
            value={showTimeEntry(entry)}
            onChangeText={(text) =>
                onChange(text.replace(/\D/g, '').replace(/^0+/, '').slice(0, MOST_DIGITS))
            }
        />
    );
}
